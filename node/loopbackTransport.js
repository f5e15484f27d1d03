import { isLocalhostName } from './lookup.js';
import { transport } from './transport.js';

const isLoopback = (hostname) => isLocalhostName(hostname) || /^(127(\.\d+){3}|\[::1\])$/.test(hostname);

/**
 * The real transport, kept to this computer, for tests and benchmarks. `publicHosts` maps a host name to
 * the loopback server that plays it, such as `{ 'blog.example': 'http://127.0.0.1:4001' }`: that host
 * counts as public, on http and https. Every other outside host fails as it would with no network.
 */
export function loopbackTransport(publicHosts = {}) {
  return async (url, options = {}) => {
    const { host, hostname, pathname, search } = new URL(url);
    if (Object.hasOwn(publicHosts, hostname)) {
      return transport(new URL(publicHosts[hostname]).origin + pathname + search, {
        ...options,
        headers: { ...options.headers, host },
        allowPrivate: true,
      });
    }
    if (isLoopback(hostname)) return transport(url, options);
    throw Object.assign(new Error(`getaddrinfo ENOTFOUND ${hostname}`), { code: 'ENOTFOUND' });
  };
}

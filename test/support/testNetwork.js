import { loopbackTransport } from '../../node/loopbackTransport.js';

/** The network as the relay or a stand-in phone sees it: this computer only, recorded, and able to fail. */
export function createTestNetwork() {
  const network = {
    /** Host name to the loopback server that plays it as a public site. */
    publicHosts: {},
    /** Every `{ method, url, headers }` asked for, answered or not. */
    requests: [],
    isOffline: false,
    async transport(url, options = {}) {
      network.requests.push({ method: options.method ?? 'GET', url, headers: options.headers ?? {} });
      if (network.isOffline) throw Object.assign(new Error('connect ENETUNREACH'), { code: 'ENETUNREACH' });
      return loopbackTransport(network.publicHosts)(url, options);
    },
  };
  return network;
}

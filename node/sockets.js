import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

/**
 * Sockets for Node, and through the relay for the browser. `connect(host, port)` gives
 * `{ read, write, startTls, close }`; `read` resolves to null at the end of the stream.
 * `extraCertificates` (PEM) are trusted besides the usual authorities, for the demo and tests.
 */
export function createSockets({ extraCertificates = [] } = {}) {
  const secureContext = extraCertificates.length
    ? tls.createSecureContext({ ca: [...tls.rootCertificates, ...extraCertificates] })
    : undefined;

  async function connect(host, port) {
    let socket = net.connect({ host, port, noDelay: true });
    let chunks;

    async function ready(event) {
      // Failures reach the caller through the read or write that they interrupt.
      socket.on('error', () => {});
      await once(socket, event);
      chunks = socket.iterator({ destroyOnReturn: false });
    }

    await ready('connect');
    return {
      read: async () => (await chunks.next()).value ?? null,
      write: (bytes) =>
        new Promise((resolve, reject) => {
          socket.write(bytes, (error) => (error ? reject(error) : resolve()));
        }),
      async startTls() {
        await chunks.return();
        const servername = net.isIP(host) ? undefined : host;
        // Stated outright so that NODE_TLS_REJECT_UNAUTHORIZED cannot switch the check off.
        socket = tls.connect({ socket, host, servername, secureContext, rejectUnauthorized: true });
        await ready('secureConnect');
      },
      close: () => socket.destroy(),
    };
  }

  return { connect };
}

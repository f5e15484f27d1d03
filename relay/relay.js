import { once } from 'node:events';
import { createServer } from 'node:http';
import { transport as nodeTransport } from '../node/transport.js';
import { FETCH_PATH } from '../src/platform/relayProtocol.js';
import { createFetchRelay } from './fetches.js';
import { servePages } from './pages.js';
import { createSocketRelay } from './sockets.js';

const LOOPBACK = '127.0.0.1';

/** Serves the browser build in `folder` and passes its requests along. Port 0 takes a free one. */
export async function startRelay({ folder, port = 0, transport = nodeTransport, extraCertificates }) {
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');

  const ownAddresses = [LOOPBACK, 'localhost'].map(
    (name) => new URL(`http://${name}:${server.address().port}`),
  );
  const [{ origin }] = ownAddresses;
  // Any other Host is a site that has pointed its own name at this computer.
  const addressOf = (request) => ownAddresses.find(({ host }) => host === request.headers.host);
  const servePage = servePages(folder);
  const tunnels = new Map([
    [FETCH_PATH, createFetchRelay({ transport })],
    ['/relay/socket', createSocketRelay({ extraCertificates })],
  ]);

  server.on('request', (request, response) => {
    const address = addressOf(request);
    const sender = request.headers.origin;
    if (!address || (sender && sender !== address.origin)) {
      return response.writeHead(403, { 'content-type': 'text/plain' }).end(`Open ${origin} instead.\n`);
    }
    // The browser keeps data by origin, so `localhost` would open a second, empty library.
    if (address.origin !== origin && request.headers['sec-fetch-dest'] === 'document') {
      return response.writeHead(307, { location: origin + request.url }).end();
    }
    servePage(request, response);
  });

  server.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    const address = addressOf(request);
    const tunnel = tunnels.get(request.url);
    if (!address || request.headers.origin !== address.origin || !tunnel) {
      return connection.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
    tunnel.handleUpgrade(request, connection, head);
  });

  return {
    url: origin,
    async close() {
      tunnels.forEach((tunnel) => tunnel.close());
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}

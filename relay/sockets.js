import { WebSocketServer } from 'ws';

import { createSockets } from '../node/sockets.js';

const MAX_FRAME_BYTES = 1024 * 1024;

/**
 * Lends the page one mail socket for each WebSocket; src/platform/sockets.web.js is the other end.
 * A binary frame is bytes to write or bytes that were read. A text frame is a command as JSON,
 * answered by `{}` or `{ error }`. TLS is made, and its certificate checked, here.
 */
export function createSocketRelay({ extraCertificates } = {}) {
  const sockets = createSockets({ extraCertificates });
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });

  function serve(page) {
    let connecting;

    async function obey({ command, host, port }) {
      if (command === 'connect' && !connecting) {
        connecting = sockets.connect(String(host), Number(port));
        await connecting;
        page.send('{}');
      } else if (command === 'startTls') {
        await (await connecting).startTls();
        page.send('{}');
      } else if (command === 'read') {
        const bytes = await (await connecting).read();
        if (bytes) page.send(bytes);
        else page.close();
      } else {
        throw new Error('Unknown socket command');
      }
    }

    page.on('message', async (data, isBinary) => {
      try {
        await (isBinary ? (await connecting).write(data) : obey(JSON.parse(data)));
      } catch (error) {
        page.send(JSON.stringify({ error: error.reason || error.message || error.code }));
        page.close();
      }
    });
    page.on('error', () => page.terminate());
    page.on('close', () =>
      connecting?.then(
        (socket) => socket.close(),
        () => {},
      ),
    );
  }

  return {
    handleUpgrade: (request, socket, head) => server.handleUpgrade(request, socket, head, serve),
    close: () => server.clients.forEach((page) => page.terminate()),
  };
}

import { WebSocketServer } from 'ws';
import { packBytes, unpackBytes, WINDOW_BYTES } from '../src/platform/relayProtocol.js';

const LARGEST_UPLOAD_BYTES = 100 * 1024 * 1024;

function serve(socket, transport) {
  const exchanges = new Map();
  let upload;

  const tell = (message) => socket.send(JSON.stringify(message));

  async function pass({ id, url, method, headers, allowPrivate }) {
    const request = new AbortController();
    const { signal } = request;
    let unread = 0;
    let wake = () => {};
    exchanges.set(id, {
      read({ bytes }) {
        unread -= bytes;
        wake();
      },
      cancel() {
        request.abort();
        wake();
      },
    });
    const body = upload?.id === id ? upload.bytes : undefined;
    upload = undefined;

    try {
      const options = { method, headers, body, signal, allowPrivate: allowPrivate === true };
      const response = await transport(url, options);
      tell({ type: 'response', id, status: response.status, headers: response.headers });
      for await (const chunk of response.body) {
        socket.send(packBytes(id, chunk));
        unread += chunk.length;
        while (unread >= WINDOW_BYTES && !signal.aborted) await new Promise((resume) => (wake = resume));
        if (signal.aborted) return;
      }
      tell({ type: 'end', id });
    } catch ({ message, code }) {
      tell({ type: 'error', id, message: message || code, code });
    } finally {
      exchanges.delete(id);
    }
  }

  function receive(data, isBinary) {
    if (isBinary) return void (upload = unpackBytes(data));
    const message = JSON.parse(data);
    if (message.type === 'request') pass(message);
    else exchanges.get(message.id)?.[message.type](message);
  }

  socket.on('message', (data, isBinary) => {
    try {
      receive(data, isBinary);
    } catch {
      socket.close(1002, 'Not a relay message');
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => exchanges.forEach((exchange) => exchange.cancel()));
}

/** Makes each page's HTTP requests for it, over the page's WebSocket. */
export function createFetchRelay({ transport }) {
  const server = new WebSocketServer({ noServer: true, maxPayload: LARGEST_UPLOAD_BYTES });
  return {
    handleUpgrade: (request, connection, head) =>
      server.handleUpgrade(request, connection, head, (socket) => serve(socket, transport)),
    close: () => server.clients.forEach((socket) => socket.terminate()),
  };
}

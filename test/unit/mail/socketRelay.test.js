import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { WebSocket } from 'ws';

import { startMailbox } from '../../../demo/mail/mailbox.js';
import { createSocketRelay } from '../../../relay/sockets.js';
import { sockets } from '../../../src/platform/sockets.web.js';

/** The browser's sockets, in Node, joined to a relay that trusts `trusted`. */
async function startRelay(t, trusted = []) {
  const relay = createSocketRelay({ extraCertificates: trusted });
  const server = http.createServer().on('upgrade', relay.handleUpgrade).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => (relay.close(), server.close()));
  Object.assign(globalThis, { WebSocket, location: { origin: `http://127.0.0.1:${server.address().port}` } });
  return relay;
}

async function openMailbox(t) {
  const mailbox = await startMailbox();
  t.after(mailbox.close);
  return { ...mailbox, connect: () => sockets.connect(mailbox.imap.host, mailbox.imap.port) };
}

test('bytes pass both ways after TLS, and the stream ends when the server hangs up', async (t) => {
  const mailbox = await openMailbox(t);
  await startRelay(t, [mailbox.certificate]);
  const socket = await mailbox.connect();
  await socket.startTls();
  await socket.write(Buffer.from('A LOGOUT\r\n'));
  let heard = '';
  for (let bytes; (bytes = await socket.read());) heard += Buffer.from(bytes);
  assert.match(heard, /^\* OK .*\r\n\* BYE\r\nA OK done\r\n$/);
});

test('neither a bad certificate nor a relay that has gone passes for a handshake', async (t) => {
  const mailbox = await openMailbox(t);
  const relay = await startRelay(t);
  await assert.rejects((await mailbox.connect()).startTls(), /self-signed certificate/);
  const socket = await mailbox.connect();
  relay.close();
  await assert.rejects(socket.startTls(), /launcher .* is not running/);
});

test('a closed port, a bad port and a malformed command each get an error', async (t) => {
  const mailbox = await openMailbox(t);
  await startRelay(t);
  await mailbox.close();
  await assert.rejects(mailbox.connect(), /ECONNREFUSED/);
  await assert.rejects(sockets.connect('127.0.0.1', 70_000), /port/i);

  for (const frame of ['not JSON', 'null', '{"command":"read"}', Buffer.from('early bytes')]) {
    const page = new WebSocket(globalThis.location.origin);
    await once(page, 'open');
    page.send(frame);
    assert.ok(JSON.parse((await once(page, 'message'))[0]).error);
  }
});

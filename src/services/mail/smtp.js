import SMTPConnection from 'nodemailer/lib/smtp-connection';
import streams from 'readable-stream';

import { connectionFailed, refusedByServer, signInRefused } from './failures.js';
import { IDLE_TIMEOUT_MS, openSecureStream } from './secureStream.js';

function explain(error, host) {
  if (error.code === 'EAUTH' && error.permanent) return signInRefused(error.response);
  if (error.responseCode >= 400) return refusedByServer(error.response);
  return connectionFailed(`Lost the connection to ${host}`, error);
}

/** Signs in, runs `work(call)`, and hangs up. `call(method, ...values)` is one nodemailer step. */
export async function withSmtp({ sockets, server, password }, work) {
  const stream = await openSecureStream(sockets, 'smtp', server);
  const smtp = new SMTPConnection({
    connection: stream,
    host: server.host,
    secure: true,
    secured: true,
    // The device's own name is nobody's business.
    name: '[127.0.0.1]',
    greetingTimeout: IDLE_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
  });
  let interrupt;
  smtp.on('error', (error) => interrupt(error));
  const call = (method, ...values) =>
    new Promise((resolve, reject) => {
      interrupt = (error) => reject(explain(error, server.host));
      smtp[method](...values, (error) => (error ? interrupt(error) : resolve()));
    });

  try {
    await call('connect');
    await call('login', { user: server.user, pass: password });
    const result = await work(call);
    smtp.quit();
    return result;
  } finally {
    smtp.close();
  }
}

/** `beforeData` is awaited once the server has taken the addresses, before any of the message. */
export function submit(connection, { envelope, bytes }, beforeData) {
  const message = streams.Readable.from(
    (async function* whenAskedFor() {
      await beforeData?.();
      yield bytes;
    })(),
  );
  return withSmtp(connection, (call) => call('send', envelope, message));
}

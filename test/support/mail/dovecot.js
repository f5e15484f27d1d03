import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';

import { makeCertificate } from '../../../demo/mail/certificate.js';
import { mailBytes } from '../../../demo/mail/mailbox.js';
import { dovecotConfig } from './dovecotConfig.js';

const PASSWORD = 'pässword "with" \\ marks';
const LISTENERS = ['imap', 'imaps', 'submission', 'submissions', 'lmtp'];

async function freePorts(names) {
  const servers = names.map(() => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = Object.fromEntries(names.map((name, i) => [name, servers[i].address().port]));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function waitForPort(port, dovecot) {
  while (dovecot.exitCode === null) {
    const socket = net.connect(port, '127.0.0.1');
    const isOpen = await once(socket, 'connect').catch(() => false);
    socket.destroy();
    if (isOpen) return;
    await sleep(50);
  }
  throw new Error('Dovecot did not start');
}

/** Debian's Dovecot on loopback, with a mailbox `NAME@mail.test` for each of `users`. */
export async function startDovecot(users) {
  const root = await fs.mkdtemp(path.join(os.tmpdir(), 'dovecot-'));
  const { key, cert } = await makeCertificate();
  const ports = await freePorts(LISTENERS);
  const lmtp = nodemailer.createTransport({
    host: '127.0.0.1',
    port: ports.lmtp,
    lmtp: true,
    ignoreTLS: true,
  });
  const deliverBytes = (from, to, raw) => lmtp.sendMail({ envelope: { from, to }, raw });

  // Dovecot's submission service only relays, so this passes its mail back to Dovecot's LMTP.
  const relay = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, done) =>
      buffer(stream)
        .then((raw) => deliverBytes(envelope.mailFrom.address, envelope.rcptTo[0].address, raw))
        .then(
          () => done(),
          (error) => done(Object.assign(new Error(error.response), { responseCode: 550 })),
        ),
  }).on('error', () => {});
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const files = {
    'key.pem': key,
    'cert.pem': cert,
    users: users.map((name) => `${name}@mail.test:{PLAIN}${PASSWORD}::::::\n`).join(''),
    'dovecot.conf': dovecotConfig(root, { ...ports, relay: relay.server.address().port }),
  };
  await fs.chmod(root, 0o777);
  for (const [name, text] of Object.entries(files)) await fs.writeFile(path.join(root, name), text);
  const dovecot = spawn('/usr/sbin/dovecot', ['-F', '-c', path.join(root, 'dovecot.conf')], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(dovecot, 'spawn');
  await waitForPort(ports.imaps, dovecot);

  return {
    certificate: cert,
    password: PASSWORD,

    /** The settings of one user's mailbox, with `security` 'tls' or 'starttls'. */
    mailbox(name, security) {
      const address = `${name}@mail.test`;
      const server = (service) => {
        const port = ports[security === 'tls' ? `${service}s` : service];
        return { host: 'localhost', port, security, user: address };
      };
      return { address, name: '', imap: server('imap'), smtp: server('submission') };
    },

    deliver: async (to, mail) => deliverBytes('sender@mail.test', to, await mailBytes(mail)),

    /** What is on disk in a folder: `[{ flags, bytes }]`. Maildir keeps flags in the file name. */
    async stored(name, folder = '') {
      const maildir = path.join(root, 'home', name, 'Maildir', folder && `.${folder}`);
      const messages = [];
      for (const part of ['cur', 'new']) {
        for (const file of await fs.readdir(path.join(maildir, part)).catch(() => [])) {
          const bytes = await fs.readFile(path.join(maildir, part, file));
          messages.push({ flags: file.split(':2,')[1] ?? '', bytes });
        }
      }
      return messages;
    },

    async close() {
      dovecot.kill();
      await Promise.all([once(dovecot, 'exit'), new Promise((done) => relay.close(done))]);
      await fs.rm(root, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

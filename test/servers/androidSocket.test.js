import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { makeCertificate } from '../../demo/mail/certificate.js';
import { startMailbox } from '../../demo/mail/mailbox.js';

const SOURCE = 'modules/mail-socket/android/src/main/java/expo/modules/mailsocket/CheckedSocket.java';
const run = promisify(execFile);

const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'checked-socket-'));
const store = path.join(folder, 'trusted.p12');
const right = await startMailbox();
const wrongName = await startMailbox({ certificate: await makeCertificate('other.test') });
const untrusted = await startMailbox();
after(() =>
  Promise.all([right.close(), wrongName.close(), untrusted.close(), fs.rm(folder, { recursive: true })]),
);

await run('javac', ['--release', '8', '-d', folder, SOURCE, 'test/support/mail/CheckedSocketTrial.java']);
for (const [alias, { certificate }] of Object.entries({ right, wrongName })) {
  const file = path.join(folder, `${alias}.pem`);
  await fs.writeFile(file, certificate);
  const where = ['-keystore', store, '-storepass', 'changeit'];
  await run('keytool', ['-importcert', '-noprompt', '-alias', alias, '-file', file, ...where]);
}

async function attempt({ host, port }, steps) {
  const trust = [`-Djavax.net.ssl.trustStore=${store}`, '-Djavax.net.ssl.trustStorePassword=changeit'];
  return (await run('java', [...trust, '-cp', folder, 'CheckedSocketTrial', host, port, ...steps])).stdout;
}

const SIGN_INS = {
  TLS: ({ imap, address, password }) =>
    attempt(imap, ['tls', 'read', `A LOGIN ${address} ${password}`, 'read']),
  STARTTLS: ({ smtp, address, password }) =>
    attempt(smtp, [
      ...['read', 'EHLO a', 'read', 'STARTTLS', 'read', 'tls', 'EHLO a', 'read'],
      ...[`AUTH PLAIN ${btoa(`\0${address}\0${password}`)}`, 'read'],
    ]),
};

for (const [mode, signIn] of Object.entries(SIGN_INS)) {
  test(`Android's socket signs in by ${mode} when the certificate is right`, async () => {
    assert.match(await signIn(right), /^(A OK|235 )/m);
  });

  test(`Android's socket refuses a wrong name and an unknown authority by ${mode}`, async (t) => {
    const signIns = [wrongName, untrusted].map((mailbox) => t.mock.method(mailbox, 'accepts'));
    assert.match(await signIn(wrongName), /SSLHandshakeException: No subject alternative DNS name/);
    assert.match(await signIn(untrusted), /SSLHandshakeException: PKIX path/);
    assert.deepEqual(
      signIns.map(({ mock }) => mock.callCount()),
      [0, 0],
    );
  });
}

test('the checking class imports nothing but the JDK', async () => {
  assert.doesNotMatch(await fs.readFile(SOURCE, 'utf8'), /^import (?!javax?\.)/m);
});

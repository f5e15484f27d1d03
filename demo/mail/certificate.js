import selfsigned from 'selfsigned';

const DNS_NAME = 2;
const IP_ADDRESS = 7;
const LOOPBACK_NAMES = [
  { type: DNS_NAME, value: 'localhost' },
  { type: IP_ADDRESS, ip: '127.0.0.1' },
];

/** A fresh self-signed `{ key, cert }` for this computer, or for the one `name` given. */
export async function makeCertificate(name) {
  const altNames = name ? [{ type: DNS_NAME, value: name }] : LOOPBACK_NAMES;
  const made = await selfsigned.generate([{ name: 'commonName', value: name ?? 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  return { key: made.private, cert: made.cert };
}

import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const quoted = (name) => `"${name.replace(/["\r\n]/g, encodeURIComponent)}"`;

/**
 * A multipart/form-data request as `{ headers, body }`, since React Native's FormData takes no bytes.
 * `fields` is `[[name, value], ...]`, where a value is text or a file: `{ bytes, type, name }`.
 */
export function multipart(fields, randomBytes) {
  const boundary = bytesToHex(randomBytes(16));
  const parts = fields.flatMap(([name, value]) => {
    const file = value.bytes ? `; filename=${quoted(value.name)}\r\nContent-Type: ${value.type}` : '';
    const head = `--${boundary}\r\nContent-Disposition: form-data; name=${quoted(name)}${file}\r\n\r\n`;
    return [utf8ToBytes(head), value.bytes ?? utf8ToBytes(String(value)), utf8ToBytes('\r\n')];
  });
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    body: concatBytes(...parts, utf8ToBytes(`--${boundary}--\r\n`)),
  };
}

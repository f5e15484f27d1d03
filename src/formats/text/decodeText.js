import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

/** Decodes a document by its byte order mark, Content-Type, XML declaration or meta tag, else as UTF-8. */
export function decodeText(bytes, contentType) {
  const charset = /charset\s*=\s*["']?([\w.:-]+)/i.exec(contentType ?? '')?.[1];
  const encoding = getEncoding(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
  return new TextDecoder(encoding).decode(bytes);
}

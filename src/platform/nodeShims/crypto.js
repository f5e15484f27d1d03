import { md5 } from '@noble/hashes/legacy.js';
import { Buffer } from 'buffer';

import { randomBytes } from '../digest';

/** imapflow labels each fetched message with an MD5 of its folder and number. */
export const createHash = () => ({
  update: (text) => ({
    digest: (encoding) => Buffer.from(md5(Buffer.from(text))).toString(encoding),
  }),
});

export default { randomBytes: (length) => Buffer.from(randomBytes(length)) };

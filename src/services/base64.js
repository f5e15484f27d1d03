import { utf8ToBytes } from '@noble/hashes/utils.js';

/** For short values. Files go through @exodus/bytes, which is too large for the browser's first load. */
export const base64 = (bytes) => btoa(String.fromCharCode(...bytes));

/** The value of an Authorization header for `name:password` (RFC 7617). */
export const basicAuthorization = (credentials) => `Basic ${base64(utf8ToBytes(credentials))}`;

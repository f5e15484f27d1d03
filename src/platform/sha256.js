import { bytesToHex } from '@noble/hashes/utils.js';

/** Builds `digest` on a function shaped like Web Crypto's. */
export const sha256With = (nativeDigest) => async (stringOrBytes) => {
  const bytes = typeof stringOrBytes === 'string' ? new TextEncoder().encode(stringOrBytes) : stringOrBytes;
  return bytesToHex(new Uint8Array(await nativeDigest('SHA-256', bytes)));
};

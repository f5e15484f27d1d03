const toHex = (byte) => byte.toString(16).padStart(2, '0');

/** Builds `digest` on a function shaped like Web Crypto's. */
export const sha256With = (nativeDigest) => async (stringOrBytes) => {
  const bytes = typeof stringOrBytes === 'string' ? new TextEncoder().encode(stringOrBytes) : stringOrBytes;
  return Array.from(new Uint8Array(await nativeDigest('SHA-256', bytes)), toHex).join('');
};

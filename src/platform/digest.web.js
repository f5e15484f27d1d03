import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { sha256With } from './sha256';

// Below this, the trip to the browser's crypto thread costs more than the hashing.
const SHORT_TEXT = 8192;

const nativeDigest = sha256With((algorithm, bytes) => crypto.subtle.digest(algorithm, bytes));

export const digest = async (input) =>
  typeof input === 'string' && input.length < SHORT_TEXT
    ? bytesToHex(sha256(utf8ToBytes(input)))
    : nativeDigest(input);

export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

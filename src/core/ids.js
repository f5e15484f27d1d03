import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const ID_LENGTH = 16;

export const shortId = (hexDigest) => hexDigest.slice(0, ID_LENGTH);

/** The same text gives the same id on every device. */
export const idFrom = (text) => shortId(bytesToHex(sha256(utf8ToBytes(text))));

export const randomId = (randomBytes) => bytesToHex(randomBytes(ID_LENGTH));

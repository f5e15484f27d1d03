import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { sha256With } from './sha256';

// Below this, the trip to the browser's crypto thread costs more than the hashing.
const SHORT_TEXT = 8192;

const nativeDigest = sha256With((algorithm, bytes) => crypto.subtle.digest(algorithm, bytes));

// One buffer serves every short text: a new one for each cost more than its hash.
const encoder = new TextEncoder();
const room = new Uint8Array(3 * SHORT_TEXT);
const shortDigest = (text) => bytesToHex(sha256(room.subarray(0, encoder.encodeInto(text, room).written)));

export const digest = async (input) =>
  typeof input === 'string' && input.length < SHORT_TEXT ? shortDigest(input) : nativeDigest(input);

export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { UserError } from '../formats/UserError.js';
import { base64 } from './base64.js';

const base64Url = (bytes) => base64(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

/** The one-time values of an OAuth sign-in, with an S256 challenge (RFC 7636). */
export async function createPkce({ digest, randomBytes }) {
  const verifier = base64Url(randomBytes(32));
  return {
    verifier,
    challenge: base64Url(hexToBytes(await digest(verifier))),
    state: bytesToHex(randomBytes(16)),
  };
}

/** What the browser brought back from a sign-in, once it is known to answer the one that `state` began. */
export function readCallback(callbackUrl, state) {
  const answer = Object.fromEntries(new URL(callbackUrl).searchParams);
  if (answer.state !== state) throw new UserError('That answer belongs to another sign-in. Try again.');
  if (answer.error) {
    throw new UserError(`The sign-in was refused: ${answer.error_description ?? answer.error}`, {
      code: answer.error,
    });
  }
  return answer;
}

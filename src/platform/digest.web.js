import { sha256With } from './sha256';

export const digest = sha256With((algorithm, bytes) => crypto.subtle.digest(algorithm, bytes));

export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

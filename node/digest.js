import crypto from 'node:crypto';

export const digest = async (stringOrBytes) => crypto.hash('sha256', stringOrBytes);

export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

import { digest as nativeDigest, getRandomValues } from 'expo-crypto';
import { sha256With } from './sha256';

export const digest = sha256With(nativeDigest);

export const randomBytes = (count) => getRandomValues(new Uint8Array(count));

import { launchImageLibraryAsync } from 'expo-image-picker';

import { UserError } from '../formats/UserError';
import { encodeJpeg } from './encodeJpeg';

// The lowest limit among the places that a note goes to.
const MOST_BYTES = 1_000_000;
const ATTEMPTS = [
  { longestSide: 2000, quality: 0.85 },
  { longestSide: 1600, quality: 0.75 },
  { longestSide: 1200, quality: 0.7 },
  { longestSide: 800, quality: 0.6 },
];

/** Opens the system's photo picker, which needs no permission. Resolves with the chosen addresses. */
export async function pickPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
  });
  return (assets ?? []).map((asset) => asset.uri);
}

/** A JPEG small enough to post. It is drawn afresh from the pixels, so no location or other metadata is left. */
export async function preparePhoto(uri) {
  for (const { longestSide, quality } of ATTEMPTS) {
    const fit = ({ width, height }) => {
      const scale = Math.min(1, longestSide / Math.max(width, height));
      return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
    };
    const bytes = await encodeJpeg(uri, { fit, quality }).catch((cause) => {
      throw new UserError("Couldn't read this photo. Try a JPEG or PNG.", { cause });
    });
    if (bytes.length < MOST_BYTES) return bytes;
  }
  throw new UserError("Couldn't make this photo small enough to post.");
}

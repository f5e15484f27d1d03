import { File } from 'expo-file-system';

/** A stored image in a form that a web view can show: it may not read the app's files on every phone. */
export async function inlineImage(uri) {
  // Browsers tell every other image format from its bytes.
  const type = uri.endsWith('.svg') ? 'image/svg+xml' : 'image/jpeg';
  return uri.startsWith('file:') ? `data:${type};base64,${await new File(uri).base64()}` : uri;
}

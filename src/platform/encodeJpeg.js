import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** The picture at `uri`, upright and at the size that `fit` gives for its own, as JPEG bytes. */
export async function encodeJpeg(uri, { fit, quality }) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(fit(original)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  for (const held of [context, original, resized]) held.release();

  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

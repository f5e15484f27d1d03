// A note's photos exist nowhere else until it is published, so they travel in the same file as the note.
import { toBase64 } from '@exodus/bytes/base64.js';
import { parseOrNull } from '../transfer/checkContent.js';
import { bytesOrNull, isBackedUpPath } from '../transfer/storedFiles.js';

const isPhotoPath = (path) => isBackedUpPath(path) && path.startsWith('notes/');

export function photoPathsOf(table, record) {
  const photos = table === 'site_posts' && !record.deleted && parseOrNull(record.content)?.photos;
  return Array.isArray(photos) ? photos.map((photo) => photo?.path).filter(isPhotoPath) : [];
}

export const areValidPhotos = (photos) =>
  Array.isArray(photos) && photos.every((photo) => isPhotoPath(photo?.path) && bytesOrNull(photo.base64));

export async function loadPhotos({ files }, entries) {
  const photos = [];
  for (const path of entries.flatMap(({ table, record }) => photoPathsOf(table, record))) {
    const bytes = await files.read(path);
    if (bytes) photos.push({ path, base64: toBase64(bytes) });
  }
  return photos;
}

export async function storePhotos({ files }, photos) {
  for (const { path, base64 } of photos)
    if (!(await files.read(path))) await files.write(path, bytesOrNull(base64));
}

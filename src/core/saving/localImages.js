import { selectCopy } from '../../db/savedPages.js';

/** The stored images of an item, as `{ web address: what an image can load }`. */
export async function offlineImages(app, id) {
  const images = Object.entries((await selectCopy(app.db, id))?.images ?? {});
  const located = await Promise.all(
    images.map(async ([address, { path, type }]) => [address, await app.files.uri(path, type)]),
  );
  return Object.fromEntries(located.filter(([, uri]) => uri));
}

/** A saved item's lead image as it is stored on the device, or null while it is not. */
export async function thumbnailOf(app, id) {
  const [post, copy] = await Promise.all([app.posts.get(id), selectCopy(app.db, id)]);
  const image = copy?.file?.type.startsWith('image/') ? copy.file : copy?.images[post?.imageUrl];
  return image ? app.files.uri(image.path, image.type) : null;
}

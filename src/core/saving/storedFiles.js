const EXTENSIONS = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/gif': ['gif'],
  'image/webp': ['webp'],
  'image/avif': ['avif'],
  'image/heic': ['heic', 'heif'],
  'image/svg+xml': ['svg'],
  'image/bmp': ['bmp'],
  'image/tiff': ['tiff', 'tif'],
};
const TYPES = new Map(
  Object.entries(EXTENSIONS).flatMap(([type, names]) => names.map((name) => [name, type])),
);
const UNSPECIFIC = /^$|octet-stream|download|\*$/;

export const mediaTypeOf = (contentType) => (contentType ?? '').split(';')[0].trim().toLowerCase();

/** The type of a PDF or image, by its stated type or, when that says nothing, its name. Null for the rest. */
export function keepableType(contentType, name) {
  const stated = mediaTypeOf(contentType);
  if (UNSPECIFIC.test(stated))
    return (
      TYPES.get(/\.(\w+)(?:[?#"]|$)/.exec(name.replace(/^\w+:\/\/[^/]*/, ''))?.[1].toLowerCase()) ?? null
    );
  return TYPES.get(/^(?:image\/|application\/(?:x-)?)(\w+)/.exec(stated)?.[1]) ?? null;
}

// An id can arrive by sync or from a backup, so it never goes into a path as it is.
export const folderOf = (itemId) => `pages/${itemId.replace(/[^\w-]/g, '_')}`;

export const pathOf = (itemId, name, type) => `${folderOf(itemId)}/${name}.${EXTENSIONS[type][0]}`;

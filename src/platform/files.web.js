import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import { createBlobWriter, readInChunks } from './fileChunks.web';

const store = createStore('files', 'files');
const objectUrls = new Map();

function forgetUrl(path) {
  URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
}

async function put(path, blob) {
  await set(path, blob, store);
  forgetUrl(path);
}

function list(folder) {
  const prefix = folder && folder.replace(/\/?$/, '/');
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return store('readonly', async (table) => {
    const requests = [table.getAllKeys(range), table.getAll(range)];
    const [paths, blobs] = await Promise.all(requests.map(promisifyRequest));
    return paths.map((path, index) => ({ path, size: blobs[index].size }));
  });
}

export const storedBlob = (path) => get(path, store);

export const files = {
  list,
  write: (path, bytes) => put(path, new Blob([bytes])),
  createWriter: async (path) => createBlobWriter((blob) => put(path, blob)),
  async read(path) {
    const blob = await storedBlob(path);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  async *stream(path) {
    yield* readInChunks(await storedBlob(path));
  },
  async remove(path) {
    const paths = [path, ...(await list(path)).map((file) => file.path)];
    await delMany(paths, store);
    paths.forEach(forgetUrl);
  },
  async uri(path, mimeType = '') {
    const blob = await storedBlob(path);
    if (!blob) return null;
    // A blob address has the app's origin, so nothing that can hold a script may get one.
    if (mimeType.startsWith('image/svg'))
      return `data:image/svg+xml,${encodeURIComponent(await blob.text())}`;
    const isInert = /^((image|audio|video)\/[\w.-]+|application\/pdf)$/.test(mimeType);
    const type = isInert ? mimeType : 'application/octet-stream';
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(new Blob([blob], { type })));
    return objectUrls.get(path);
  },
};

import { createReadStream, statSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { dirname, join, relative, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

const UNFINISHED = '.unfinished';

const ifMissing = (fallback) => (error) => {
  if (error.code !== 'ENOENT') throw error;
  return fallback;
};

/** The app's file store, kept in a folder on disk. */
export function createFiles(root) {
  async function createWriter(path) {
    const draft = join(root, UNFINISHED, randomUUID());
    await mkdir(dirname(draft), { recursive: true });
    const handle = await open(draft, 'w');
    return {
      write: (chunk) => handle.writeFile(chunk),
      async close() {
        await handle.close();
        await mkdir(dirname(join(root, path)), { recursive: true });
        await rename(draft, join(root, path));
      },
      async abort() {
        await handle.close();
        await rm(draft, { force: true });
      },
    };
  }

  return {
    createWriter,
    async write(path, bytes) {
      const writer = await createWriter(path);
      try {
        await writer.write(bytes);
      } catch (error) {
        await writer.abort();
        throw error;
      }
      await writer.close();
    },
    read: (path) => readFile(join(root, path)).then((buffer) => new Uint8Array(buffer), ifMissing(null)),
    stream: (path) => createReadStream(join(root, path)),
    async list(folder) {
      const options = { recursive: true, withFileTypes: true };
      const entries = await readdir(join(root, folder), options).catch(ifMissing([]));
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .map((file) => ({ path: relative(root, file).split(sep).join('/'), size: statSync(file).size }))
        .filter(({ path }) => !path.startsWith(UNFINISHED));
    },
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
    uri: async (path) => pathToFileURL(join(root, path)).href,
  };
}

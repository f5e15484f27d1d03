import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

const CHUNK_BYTES = 256 * 1024;
export const UNFINISHED = 'unfinished';

export async function* readInChunks(file) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let chunk; (chunk = handle.readBytes(CHUNK_BYTES)).length > 0;) yield chunk;
  } finally {
    handle.close();
  }
}

/** Writes to the cache and moves the result into place, so a crash or a full disk leaves no half file. */
export function createFileWriter(target) {
  const draft = new File(Paths.cache, UNFINISHED, randomUUID());
  draft.create({ intermediates: true });
  const handle = draft.open(FileMode.WriteOnly);
  let isOpen = true;

  async function abort() {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
    draft.delete();
  }

  return {
    abort,
    async write(chunk) {
      try {
        handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk);
      } catch (error) {
        await abort();
        throw error;
      }
    },
    async close() {
      isOpen = false;
      handle.close();
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await draft.move(target, { overwrite: true });
    },
  };
}

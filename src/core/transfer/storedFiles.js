import { fromBase64 } from '@exodus/bytes/base64.js';

/** The folders of `app.files` that hold what the user keeps. The rest can be downloaded again. */
const BACKED_UP_FOLDERS = ['pages', 'notes', 'epubs'];

const SAFE_PATH = new RegExp(`^(${BACKED_UP_FOLDERS.join('|')})(/[\\w-][\\w.-]{0,200}){1,8}$`);

/** A path from a backup must not lead out of those folders. */
export const isBackedUpPath = (path) => typeof path === 'string' && SAFE_PATH.test(path);

export async function listBackedUpFiles(files) {
  const folders = await Promise.all(BACKED_UP_FOLDERS.map((folder) => files.list(folder)));
  return folders.flat().filter((file) => isBackedUpPath(file.path));
}

export function bytesOrNull(base64) {
  try {
    return fromBase64(base64);
  } catch {
    return null;
  }
}

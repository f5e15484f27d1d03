import { Directory, File, Paths } from 'expo-file-system';

import { createFileWriter, readInChunks } from './fileChunks';

// The document folder moves when iOS updates the app, so only relative paths are ever stored.
const fileAt = (path) => new File(Paths.document, 'files', path);
const folderAt = (path) => new Directory(Paths.document, 'files', path);

function listDeep(folder, prefix) {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listDeep(entry, `${prefix}${entry.name}/`)
        : [{ path: prefix + entry.name, size: entry.size }],
    );
}

export const files = {
  createWriter: async (path) => createFileWriter(fileAt(path)),
  async write(path, bytes) {
    const writer = createFileWriter(fileAt(path));
    await writer.write(bytes);
    await writer.close();
  },
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  stream: (path) => readInChunks(fileAt(path)),
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? listDeep(folder, path && path.replace(/\/?$/, '/')) : [];
  },
  async remove(path) {
    const folder = folderAt(path);
    const entry = folder.exists ? folder : fileAt(path);
    if (entry.exists) entry.delete();
  },
  uri: async (path) => fileAt(path).uri,
};

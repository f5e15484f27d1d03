import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

/** A drive whose picker always answers with `chosenFolder`, a folder on disk. */
export const createCloudDrive = (chosenFolder) => ({
  isSupported: true,
  pick: async () => ({ reference: chosenFolder, name: basename(chosenFolder) }),
  open: async (folder) => ({
    list: async () => (await readdir(folder)).map((name) => ({ id: name, name })),
    read: (id) => readFile(join(folder, id), 'utf8'),
    create: (name, text) => writeFile(join(folder, name), text).then(() => name),
    remove: (id) => rm(join(folder, id)),
  }),
  async forget() {},
});

import { Directory, File } from 'expo-file-system';

import { lastSegment } from './lastSegment';

const JSON_TYPE = 'application/json';

/** Cloud providers give a file an address that hides its name; then all we can know is that it is JSON. */
function describe(file) {
  const name = lastSegment(file.uri);
  const isNameHidden = !name.endsWith('.json') && file.type === JSON_TYPE;
  return { id: file.uri, name: isNameHidden ? null : name };
}

/** Android's Storage Access Framework. Expo's picker takes a grant that lasts across restarts. */
export const cloudDrive = {
  isSupported: true,
  async pick() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      return { reference: uri, name: lastSegment(uri) };
    } catch (error) {
      if (error.code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },
  async open(uri) {
    const folder = new Directory(uri);
    // A folder that is gone would otherwise list as empty.
    if (!folder.exists) throw new Error('The folder is gone.');
    return {
      list: async () =>
        folder
          .list()
          .filter((entry) => entry instanceof File)
          .map(describe),
      read: (id) => new File(id).text(),
      async create(name, text) {
        const file = folder.createFile(name, JSON_TYPE);
        try {
          file.write(text);
        } catch (error) {
          file.delete();
          throw error;
        }
        return file.uri;
      },
      remove: async (id) => new File(id).delete(),
    };
  },
  async forget() {},
};

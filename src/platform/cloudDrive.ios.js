import { errorCodes, pickDirectory } from '@react-native-documents/picker';
import { requireNativeModule } from 'expo';

import { lastSegment } from './lastSegment';

// iCloud Drive lists a file that is not downloaded yet as ".name.icloud".
const withoutPlaceholder = (name) => name.replace(/^\.(.+)\.icloud$/, '$1');

/** Expo's picker forgets a folder at the next launch. This one gives a bookmark, which modules/cloud-folder opens. */
export const cloudDrive = {
  isSupported: true,
  async pick() {
    try {
      const { uri, bookmark, bookmarkError } = await pickDirectory({ requestLongTermAccess: true });
      if (!bookmark) throw new Error(bookmarkError);
      return { reference: bookmark, name: lastSegment(uri) };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
  async open(bookmark) {
    const native = requireNativeModule('CloudFolder');
    return {
      list: async () =>
        (await native.list(bookmark)).map(withoutPlaceholder).map((name) => ({ id: name, name })),
      read: (id) => native.read(bookmark, id),
      create: (name, text) => native.write(bookmark, name, text).then(() => name),
      remove: (id) => native.remove(bookmark, id),
    };
  },
  async forget() {},
};

import { clear, createStore, get, set } from 'idb-keyval';

import { UserError } from '../formats/UserError';

const handles = createStore('cloud-drive', 'handles');
const REFERENCE = 'folder';
const ACCESS = { mode: 'readwrite' };

/** The browser may ask again after a restart, and only in answer to a tap. */
async function ensureAccess(folder) {
  const canAsk = navigator.userActivation?.isActive;
  const state = await (canAsk ? folder.requestPermission(ACCESS) : folder.queryPermission(ACCESS));
  if (state !== 'granted') {
    throw new UserError(
      'The browser wants your permission to use the folder again. Choose Sync now, and allow it on every visit.',
    );
  }
}

export const cloudDrive = {
  isSupported: 'showDirectoryPicker' in globalThis,
  async pick() {
    try {
      const folder = await globalThis.showDirectoryPicker({ id: 'sync', ...ACCESS });
      await set(REFERENCE, folder, handles);
      return { reference: REFERENCE, name: folder.name };
    } catch (error) {
      if (error.name === 'AbortError') return null;
      throw error;
    }
  },
  async open(reference) {
    const folder = await get(reference, handles);
    await ensureAccess(folder);
    return {
      async list() {
        const entries = [];
        for await (const { kind, name } of folder.values())
          if (kind === 'file') entries.push({ id: name, name });
        return entries;
      },
      read: async (id) => (await (await folder.getFileHandle(id)).getFile()).text(),
      async create(name, text) {
        const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
        await stream.write(text);
        await stream.close();
        return name;
      },
      remove: (id) => folder.removeEntry(id),
    };
  },
  forget: () => clear(handles),
};

import { explainedIfFull } from '../db/storageFull.js';

/** `store`, with its methods of these `names` saying so when storage is full, as the database does. */
export function explainFullStorage(store, ...names) {
  const explaining =
    (name) =>
    async (...inputs) => {
      try {
        return await store[name](...inputs);
      } catch (error) {
        throw explainedIfFull(error);
      }
    };
  return { ...store, ...Object.fromEntries(names.map((name) => [name, explaining(name)])) };
}

export function explainFullFiles(files) {
  const explained = explainFullStorage(files, 'write', 'createWriter');
  return {
    ...explained,
    createWriter: async (path) => explainFullStorage(await explained.createWriter(path), 'write', 'close'),
  };
}

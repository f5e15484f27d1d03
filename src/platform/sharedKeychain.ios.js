import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// expo-secure-store never marks an item as synchronisable, so iCloud Keychain needs this second library.
const itemFor = (name) => ({ service: `blog-rss-reader.${name}`, cloudSync: true });

export const sharedKeychain = {
  get: async (name) => (await getGenericPassword(itemFor(name))).password ?? null,
  set: (name, text) =>
    setGenericPassword(name, text, { ...itemFor(name), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK }),
  remove: (name) => resetGenericPassword(itemFor(name)),
};

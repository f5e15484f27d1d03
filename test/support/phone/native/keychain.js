// The device's own keychain, under expo-secure-store's JavaScript, and iCloud Keychain.
const local = new Map();

globalThis.expo.modules.ExpoSecureStore = {
  items: local,
  getValueWithKeyAsync: async (key) => local.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void local.set(key, value),
  deleteValueWithKeyAsync: async (key) => void local.delete(key),
};

jest.mock('react-native-keychain', () => {
  const items = new Map();
  const keyOf = ({ service, cloudSync }) => `${cloudSync ? 'icloud' : 'device'}:${service}`;
  return {
    items,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
    getGenericPassword: async (options) => items.get(keyOf(options)) ?? false,
    setGenericPassword: async (username, password, options) =>
      void items.set(keyOf(options), { username, password }),
    resetGenericPassword: async (options) => items.delete(keyOf(options)),
  };
});

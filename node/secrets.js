/**
 * Secrets that last as long as the process.
 * Devices given the same `sharedKeychain` (a Map) behave like two iPhones on one iCloud Keychain.
 */
export function createMemorySecrets({ sharedKeychain = null } = {}) {
  const local = new Map();
  let shared = null;
  return {
    canShare: sharedKeychain !== null,
    get: async (key) => shared?.get(key) ?? local.get(key) ?? null,
    async set(key, text) {
      local.set(key, text);
      shared?.set(key, text);
    },
    async remove(key) {
      local.delete(key);
      shared?.delete(key);
    },
    clear: async () => local.clear(),
    async setSharing(isOn) {
      shared = isOn ? sharedKeychain : null;
      for (const [key, text] of local) if (shared && !shared.has(key)) shared.set(key, text);
    },
  };
}

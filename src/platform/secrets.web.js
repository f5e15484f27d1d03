import { clear, createStore, del, get, set, update } from 'idb-keyval';

const store = createStore('secrets', 'secrets');
const KEY_ENTRY = 0; // A number, so no secret's name can collide with it.
const CIPHER = 'AES-GCM';

/** The key is made once and cannot be exported: the browser will use it, and never hand it to a script. */
async function encryptionKey() {
  const fresh = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, ['encrypt', 'decrypt']);
  await update(KEY_ENTRY, (existing) => existing ?? fresh, store);
  return get(KEY_ENTRY, store);
}

export const secrets = {
  canShare: false,
  async get(name) {
    const sealed = await get(name, store);
    if (!sealed) return null;
    const key = await get(KEY_ENTRY, store);
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: CIPHER, iv: sealed.iv }, key, sealed.data),
    );
  },
  async set(name, text) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const data = await crypto.subtle.encrypt(
      { name: CIPHER, iv },
      await encryptionKey(),
      new TextEncoder().encode(text),
    );
    await set(name, { iv, data }, store);
  },
  remove: (name) => del(name, store),
  clear: () => clear(store),
  async setSharing() {},
};

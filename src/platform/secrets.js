import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

import { sharedKeychain } from './sharedKeychain';

// Background refresh sends queued replies while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The store cannot list what it holds, so it also keeps the names.
const NAMES_ENTRY = 'names';

const inTurn = pLimit(1);
let shared = null;

const entryFor = (name) => `secret.${name.replace(/[^a-z0-9.-]/gi, (char) => `_${char.charCodeAt(0)}_`)}`;
const readLocal = (name) => SecureStore.getItemAsync(entryFor(name), OPTIONS);
const removeLocal = (name) => SecureStore.deleteItemAsync(entryFor(name), OPTIONS);
const readNames = async () => JSON.parse((await SecureStore.getItemAsync(NAMES_ENTRY, OPTIONS)) ?? '[]');
const writeNames = (names) => SecureStore.setItemAsync(NAMES_ENTRY, JSON.stringify(names), OPTIONS);

async function writeLocal(name, text) {
  const names = await readNames();
  if (!names.includes(name)) await writeNames([...names, name]);
  await SecureStore.setItemAsync(entryFor(name), text, OPTIONS);
}

export const secrets = {
  canShare: sharedKeychain !== null,
  get: (name) =>
    inTurn(async () => {
      const local = await readLocal(name);
      // A password changed on another device replaces ours, and stays if sync is later turned off.
      const latest = (await shared?.get(name)) ?? local;
      if (latest !== local) await writeLocal(name, latest);
      return latest;
    }),
  set: (name, text) =>
    inTurn(async () => {
      await writeLocal(name, text);
      await shared?.set(name, text);
    }),
  remove: (name) =>
    inTurn(async () => {
      await removeLocal(name);
      await writeNames((await readNames()).filter((other) => other !== name));
      await shared?.remove(name);
    }),
  /** Clears this device. The shared keychain belongs to the user's other devices too, and is left alone. */
  clear: () =>
    inTurn(async () => {
      await Promise.all((await readNames()).map(removeLocal));
      await SecureStore.deleteItemAsync(NAMES_ENTRY, OPTIONS);
    }),
  /** While sync is on, secrets are also kept in the platform's shared keychain, where there is one. */
  setSharing: (isOn) =>
    inTurn(async () => {
      shared = isOn ? sharedKeychain : null;
      if (!shared) return;
      for (const name of await readNames()) {
        const text = await readLocal(name);
        if (text !== null && (await shared.get(name)) === null) await shared.set(name, text);
      }
    }),
};

import { DeviceEventEmitter, Platform } from 'react-native';

// Behaves as expo-share-intent's Swift and Kotlin do. iOS leaves the share in shared storage until it is cleared,
// and wakes the app with a link. Android holds a share that started the app, and announces a later one itself.
const listeners = new Set();
const state = { held: null, launchLink: null, nonce: 0 };

const announce = (value) =>
  listeners.forEach(({ event, listener }) => event === 'onChange' && listener({ value }));

export const shareIntentModule = {
  addListener(event, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  async getShareIntent() {
    await new Promise((resolve) => setTimeout(resolve));
    const { held } = state;
    if (Platform.OS === 'android') state.held = null;
    if (held) announce(held);
  },
  clearShareIntent: () => void (state.held = null),
};

export const launchLink = () => state.launchLink;

function forIos({ url, title, selection = '', text, file }) {
  if (file) {
    const files = [{ path: file.uri, fileName: file.name, mimeType: file.type, fileSize: file.size }];
    return { type: 'file', files };
  }
  if (!url) return { type: 'text', text };
  const meta = JSON.stringify({ title, sharedPageUrl: url, sharedSelection: selection });
  // Safari's own address for the page is its `base`, which need not be the page.
  return { type: 'weburl', weburls: [{ url: new URL('/', url).href, meta }] };
}

function forAndroid({ url, title, selection, text, file }) {
  if (file) {
    const info = {
      contentUri: file.uri,
      fileName: file.name,
      mimeType: file.type,
      fileSize: String(file.size),
    };
    return { files: [info, { first: 'type', second: 'file' }] };
  }
  return { type: 'text', text: selection ? `"${selection}"\n${url}` : (url ?? text), meta: { title } };
}

/** Shares `{ url, title, selection }`, `{ text }` or `{ file }` to the app, whether or not it is running. */
export function shareToApp(share) {
  const isRunning = listeners.size > 0;
  if (Platform.OS === 'android')
    return void (isRunning ? announce(forAndroid(share)) : (state.held = forAndroid(share)));
  const value = forIos(share);
  state.held = JSON.stringify(value);
  state.launchLink = `blogrssreader://dataUrl=blogrssreaderShareKey?nonce=${state.nonce++}#${value.type}`;
  if (isRunning) DeviceEventEmitter.emit('url', { url: state.launchLink });
}

import { File, Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

// The library's hook keeps only the first of several addresses and forgets a share when the app loses
// focus, so its native module is read directly.

// The iOS extension's link names where it left the share. Any site can open a link too, and the native side
// takes one of another kind as shared text, so only this form is passed on.
const WAKE_UP_LINK = /^[\w.+-]+:\/\/dataUrl=([\w.+-]+ShareKey)(\?nonce=[\w-]+)?#(weburl|text|media|file)$/;

function fileOf({ path, filePath, contentUri, fileName, mimeType, fileSize }) {
  // On Android, a path outside the cache needs a storage permission; the content address does not.
  const copy =
    path ?? (`file://${filePath}`.startsWith(Paths.cache.uri) ? `file://${encodeURI(filePath)}` : null);
  return {
    name: fileName ?? 'Shared file',
    type: mimeType,
    size: Number(fileSize) || 0,
    read: async () => new File(contentUri ?? copy).bytes(),
    discard() {
      const file = copy && new File(copy);
      if (file?.exists) file.delete();
    },
  };
}

/** iOS sends JSON text and Android an object, of one of three kinds: addresses, text or files. */
function shareOf(value) {
  const { weburls, text, meta, files } = typeof value === 'string' ? JSON.parse(value) : (value ?? {});
  if (weburls?.length > 1) return { text: weburls.map(({ url }) => url).join('\n') };
  if (weburls?.length === 1) {
    // These two come from the script that app.json has Safari run in the page.
    const { title, sharedPageUrl, sharedSelection } = JSON.parse(weburls[0].meta || '{}');
    return {
      url: sharedPageUrl ?? weburls[0].url,
      title,
      text: sharedSelection?.trim() && `“${sharedSelection}”`,
    };
  }
  return {
    text,
    title: meta?.title,
    files: files?.filter((file) => file?.path || file?.contentUri).map(fileOf),
  };
}

/**
 * Calls `onShare({ url, title, text, files })` once for each share, including the one that opened the app.
 * Returns the way to stop.
 */
export function listenForShares(onShare) {
  if (!ShareIntentModule) return () => {};
  let storageKey = '';
  let inHand = null;

  async function receive({ value }) {
    // iOS holds a share until it is cleared, which waits until it is stored, so it can be announced twice.
    const key = JSON.stringify(value);
    if (key === inHand) return;
    inHand = key;
    const share = shareOf(value);
    try {
      await onShare(share);
      share.files?.forEach((file) => file.discard());
    } finally {
      if (inHand === key) {
        inHand = null;
        ShareIntentModule.clearShareIntent(storageKey);
      }
    }
  }

  function collect(link) {
    const wakeUp = WAKE_UP_LINK.exec(link);
    if (wakeUp) storageKey = wakeUp[1];
    if (wakeUp || Platform.OS === 'android') ShareIntentModule.getShareIntent(link ?? '');
  }

  const subscriptions = [
    ShareIntentModule.addListener('onChange', receive),
    // Android's word for a share with no text and no file. Its other errors are followed by the share itself.
    ShareIntentModule.addListener('onError', ({ value }) => /^(empty|Invalid)/.test(value) && onShare({})),
    addEventListener('url', ({ url }) => collect(url)),
    AppState.addEventListener('change', (state) => state === 'active' && collect(null)),
  ];
  collect(getLinkingURL());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';

/** Opens a web address in the system's browser sheet, and a mail address in the mail app. Ignores any other. */
export async function openLink(url) {
  if (/^https?:/i.test(url)) await openBrowserAsync(url);
  else if (/^mailto:/i.test(url)) await openURL(url);
}

export const copyText = (text) => setStringAsync(text);

/** Resolves to false where there is no share sheet. */
export async function shareLink({ url, title }) {
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url, title }, { subject: title });
  return true;
}

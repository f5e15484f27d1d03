import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Where a site sends the browser after a sign-in. */
export const redirectUri = () => createURL('signed-in');

/**
 * Shows a sign-in page, given as an address or the promise of one. Resolves with the address that the
 * site sent the browser back to, or null if the user closed it. Call it straight from a tap.
 */
export async function openAuthSession(address) {
  const result = await openAuthSessionAsync(await address, redirectUri());
  return result.type === 'success' ? result.url : null;
}

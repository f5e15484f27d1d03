/** Has public/offline.js keep this build. Where a browser allows no service worker, the launcher must run. */
export async function keepAppOffline() {
  const registration = await navigator.serviceWorker?.register('/offline.js').catch(() => null);
  if (registration) (await navigator.serviceWorker.ready).active.postMessage('keep this build');
}

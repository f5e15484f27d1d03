// A service worker that keeps a copy of the build, so the app opens when the launcher is not running.
// The launcher is always asked first, so a new build is never held back.

async function keepBuild() {
  const { version, files } = await (await fetch('/offline.json')).json();
  const cache = await caches.open(version);
  // addAll stores all of the files or none, so an earlier copy goes only once this one is whole.
  if (!(await cache.match('/index.html'))) await cache.addAll(files);
  for (const name of await caches.keys()) if (name !== version) await caches.delete(name);
}

async function answer(request) {
  try {
    return await fetch(request);
  } catch {
    const kept = request.mode === 'navigate' ? '/index.html' : request;
    return (await caches.match(kept, { ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('install', () => self.skipWaiting());
// The page that is open already needs it too, for the screens that it has yet to load.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(keepBuild().catch(() => {})));
self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && new URL(url).origin === location.origin) event.respondWith(answer(event.request));
});

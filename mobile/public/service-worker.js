// Keeps the app's own files, so that it reopens with no network. The build puts `BUILD` in front of this script.
/* global BUILD */
const { version, files } = BUILD;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(version)
      .then((cache) => cache.addAll(files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOthers = (names) =>
    Promise.all(names.filter((name) => name !== version).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOthers)
      .then(() => self.clients.claim()),
  );
});

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  const file = /^\/(app(\/|$)|$)/.test(pathname) ? '/index.html' : pathname;
  if (!files.includes(file)) return;
  event.respondWith(
    caches.match(file, { cacheName: version, ignoreVary: true }).then((kept) => kept ?? fetch(event.request)),
  );
});

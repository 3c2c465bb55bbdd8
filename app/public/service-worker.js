/* global self, caches, BUILD */

// Keeps the app's own files, so that it opens offline. The server's data is kept by the app itself.
// scripts/build-web.js defines BUILD, `{id, files}`, at the top of the built copy of this file.

const PAGE = '/index.html';

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(BUILD.id).then((cache) => cache.addAll(BUILD.files)));
});

async function dropEarlierBuilds() {
  for (const id of await caches.keys()) if (id !== BUILD.id) await caches.delete(id);
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(dropEarlierBuilds()));

const kept = (path) => caches.match(path, { ignoreVary: true });

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  // A mail's answer page is not the app, whose page would only say that there is no such screen.
  if (pathname.startsWith('/answer/')) return;
  if (request.destination === 'document') {
    // The server's page comes first, so that an update arrives with the next reload.
    if (request.method === 'GET') event.respondWith(fetch(request).catch(() => kept(PAGE)));
  } else if (BUILD.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});

/* global APP */
// Keeps a copy of the app's own files, so that it opens with the server gone. It never sees or
// keeps an answer of the API. The export puts `APP`, its version and files, above these lines.

const PAGE = '/index.html';
const PAGE_TIMEOUT_MS = 4000;
const HASHED_FILES = /^\/(_expo\/static|assets)\//;
const SERVER_PAGES = /^\/console\b/;

async function keepFiles() {
  const cache = await caches.open(APP.version);
  await cache.addAll(APP.files);
  await self.skipWaiting();
}

// The version before this one stays, for tabs that are still running it.
async function dropOldVersions() {
  const oldestFirst = (await caches.keys()).filter((version) => version !== APP.version);
  await Promise.all(oldestFirst.slice(0, -1).map((version) => caches.delete(version)));
  await self.clients.claim();
}

/** The server's page when it gives one, so that a reload always brings the newest version. */
async function openPage(request) {
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const fresh = await Promise.race([fetch(request), timeout]).catch(() => null);
  return fresh && fresh.status < 500 ? fresh : caches.match(PAGE, { cacheName: APP.version });
}

async function openFile(request) {
  return (await caches.match(request)) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldVersions()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const isScreen = request.mode === 'navigate' && !SERVER_PAGES.test(pathname);

  if (HASHED_FILES.test(pathname)) event.respondWith(openFile(request));
  else if (isScreen) event.respondWith(openPage(request));
});

// The web app's service worker. It keeps the page, its code and its fonts, and never anyone's data.
// The build puts `SHELL` in front of it: `{ version, files }`, so each release is a new worker.
/* global SHELL */

const PAGE = '/index.html';
/** On a train the network can be there and carry nothing. */
const PAGE_PATIENCE = 3000;

const kept = (path) => caches.match(path, { cacheName: SHELL.version, ignoreVary: true });

/** The server's page if it comes in time, so that a new release is taken up at once. */
async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE));
  const answer = await Promise.race([fresh.catch(() => null), late]);
  return answer?.ok ? answer : ((await kept(PAGE)) ?? fresh);
}

self.addEventListener('install', (event) => {
  const stored = caches.open(SHELL.version).then((cache) => cache.addAll(SHELL.files));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

async function takeOver() {
  const older = (await caches.keys()).filter((name) => name !== SHELL.version);
  await Promise.all([...older.map((name) => caches.delete(name)), self.clients.claim()]);
}

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && /^\/(app(\/|$)|$)/.test(pathname)) {
    event.respondWith(page(request));
  } else if (SHELL.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});

/** Brings the app forward, or opens it, and has it show what the notification was about. */
async function openNotification({ data }) {
  const [open] = await self.clients.matchAll({ type: 'window' });
  open?.postMessage(data);
  if (open) await open.focus();
  else (await self.clients.openWindow('/app/'))?.postMessage(data);
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotification(event.notification));
});

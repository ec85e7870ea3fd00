// Lets the web app start without a connection. It keeps the app's own files, and never the API's answers.

// scripts/export-web.mjs fills this line in.
const RELEASE = { id: "development", files: [] };

/** How long a start waits for the server, which may have a newer release, before it uses the kept one. */
const PATIENCE = 1500;

self.addEventListener("install", (event) => {
  const kept = caches.open(RELEASE.id).then((cache) => cache.addAll(RELEASE.files));
  event.waitUntil(kept.then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => {
  const removeOlder = (ids) => Promise.all(ids.filter((id) => id !== RELEASE.id).map((id) => caches.delete(id)));
  event.waitUntil(
    caches
      .keys()
      .then(removeOlder)
      .then(() => self.clients.claim()),
  );
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (pathname.startsWith("/api/")) return;
  if (request.mode === "navigate") event.respondWith(newestPage(request));
  else if (RELEASE.files.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});

const kept = (path) => caches.match(path, { cacheName: RELEASE.id, ignoreVary: true });

async function newestPage(request) {
  const fetching = fetch(request);
  const tooLate = new Promise((resolve) => setTimeout(resolve, PATIENCE));
  const page = await Promise.race([fetching.catch(() => {}), tooLate]);
  return page && page.status < 500 ? page : ((await kept("/index.html")) ?? fetching);
}

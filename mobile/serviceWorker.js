/* global self, caches, BUILD_VERSION, BUILD_FILES */
// Keeps the web app itself on the device, so that it opens with no connection. It never touches
// the API: the app keeps its own data.

/** How long a page waits for a newer build before it opens the one that it has. */
const PATIENCE_MS = 500;

self.addEventListener("install", (event) => {
  const stored = caches.open(BUILD_VERSION).then((cache) => cache.addAll(["/", ...BUILD_FILES]));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => {
  const removeOthers = (names) =>
    Promise.all(names.filter((name) => name !== BUILD_VERSION).map((name) => caches.delete(name)));
  event.waitUntil(caches.keys().then(removeOthers));
});

const fromCache = (path) => caches.match(path, { ignoreVary: true });

async function openPage(request) {
  const fresh = fetch(request);
  const prompt = await Promise.race([
    fresh.catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return prompt?.ok ? prompt : ((await fromCache("/")) ?? fresh);
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (BUILD_FILES.includes(pathname)) {
    event.respondWith(fromCache(pathname).then((stored) => stored ?? fetch(request)));
  } else if (request.mode === "navigate" && !pathname.startsWith("/api/")) {
    event.respondWith(openPage(request));
  }
});

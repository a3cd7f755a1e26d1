// The part of the service worker that opens the app's page. A stored page carries the Content-Security-Policy of the
// day it was stored, which knows nothing of a chat server or Stripe account set up since. So the server is asked first.

const PAGE = '/app/index.html';
const GUIDE = '/app/guide.html';
const POLICY = 'content-security-policy';
const POLICY_CACHE = 'copro-policy';
const LAST_POLICY = '/app/policy';
const SIGN_IN_RETURN = '/app/auth';
const PATIENCE_MS = 1000;

async function fetchPage() {
  const page = await fetch(PAGE, { cache: 'no-store' });
  const policy = page.headers.get(POLICY);
  // Not the portal speaking: a proxy's error page, or a Wi-Fi network's log-in page.
  if (!page.ok || page.redirected || !policy) return undefined;
  await (await caches.open(POLICY_CACHE)).put(LAST_POLICY, new Response(policy));
  return page;
}

/** The page whose scripts are all stored, under the last policy heard of. */
async function storedPage() {
  const [page, policy] = await Promise.all([caches.match(PAGE, { ignoreSearch: true }), caches.match(LAST_POLICY)]);
  if (!page || !policy) return page;
  const headers = new Headers(page.headers);
  headers.set(POLICY, await policy.text());
  return new Response(page.body, { headers });
}

self.addEventListener('fetch', (event) => {
  // The guide is a page of its own, stored with the app's other files.
  if (event.request.mode !== 'navigate' || new URL(event.request.url).pathname === GUIDE) return;
  const fetching = fetchPage().catch(() => undefined);
  const givingUp = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  // A late answer still gives the next load its policy.
  event.waitUntil(fetching);
  event.respondWith(
    Promise.race([fetching, givingUp]).then(async (page) => page ?? (await storedPage()) ?? fetch(event.request)),
  );
});

// The worker of 1.0.0 answers a reload with the old app, and only then is replaced. So its successor loads the tabs
// in sight again. The browser asks first wherever something typed would be lost.
let isReplacingFirstWorker = false;

self.addEventListener('install', (event) => {
  if (self.registration.active)
    event.waitUntil(caches.has(POLICY_CACHE).then((isKnown) => (isReplacingFirstWorker = !isKnown)));
});

async function reloadTabs() {
  const tabs = await self.clients.matchAll();
  for (const tab of tabs.filter(({ visibilityState }) => visibilityState === 'visible')) {
    // A return from sign-in can be used only once.
    const url = new URL(tab.url).pathname === SIGN_IN_RETURN ? '/app/' : tab.url;
    // Not awaited: a page is fetched only once this worker is active.
    tab.navigate(url).catch(() => {});
  }
}

self.addEventListener('activate', (event) => {
  event.waitUntil(caches.open(POLICY_CACHE).then(() => isReplacingFirstWorker && reloadTabs()));
});

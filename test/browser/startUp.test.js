import { readFile } from 'node:fs/promises';
import { WEB_APP_DIRECTORY } from '#server/http/webApp.js';
import { check, eventually, expect } from '#test/harness/check.js';
import { seeSaved } from '#test/harness/saved.js';
import { letAppSave } from '#test/harness/tab.js';

const HOME_BUDGET_BYTES = 340_000;
const LATER_CODE = /\/assets\/(pages|words|staff)-/;
const VISIT_MS = 4000;
const isApiCall = (request) => request.resourceType() === 'fetch' || request.resourceType() === 'xhr';
const pathOf = (request) => new URL(request.url()).pathname;

/** Without the service worker, which would answer for the server. */
async function openHome({ server, openApp }) {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, profile: { serviceWorkers: 'block' } });
  await app.see('Total à régler');
  return app;
}

check('Home takes one request and at most 340 kB, fonts included', async (setting) => {
  const app = await openHome(setting);
  const page = app.page();
  const address = page.url();
  await page.goto('about:blank');
  await page.addInitScript(() => localStorage.clear());
  const requests = [];
  // Routing turns the cache off. Home has to show without the other pages' code, and with one answer from the API.
  await page.route('**/*', (route, request) => {
    const isSpareCall = isApiCall(request) && (pathOf(request) !== '/home' || requests.some(isApiCall));
    if (isSpareCall || LATER_CODE.test(request.url())) return undefined;
    requests.push(request);
    return route.continue();
  });
  await page.goto(address);
  await app.see('Total à régler');

  expect(requests.filter(isApiCall).map(pathOf)).toEqual(['/home']);
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const total = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
  expect(total).toBeGreaterThan(HOME_BUDGET_BYTES / 2);
  expect(total).toBeLessThanOrEqual(HOME_BUDGET_BYTES);
  const typefaces = await page.evaluate(async () =>
    [...(await document.fonts.ready)].filter(({ status }) => status === 'loaded').map(({ family }) => family),
  );
  expect(typefaces.sort()).toEqual(['Barlow', 'BarlowSemiBold', 'BarlowSemiCondensed']);
});

check('Sign-in shows without the code of an account’s pages', async ({ openApp }) => {
  const app = await openApp({ profile: { serviceWorkers: 'block' } });
  await app.page().route(/\/assets\/home-/, (route) => route.abort());
  await app.page().route(LATER_CODE, (route) => route.abort());
  await app.page().reload();
  await app.see('Se connecter avec');
});

check('pages whose code could not be fetched open once the connection is back', async (setting) => {
  const app = await openHome(setting);
  await app.page().route(LATER_CODE, (route) => route.abort());
  await app.page().reload();
  await app.see('Total à régler');
  await app.page().context().setOffline(true);
  await app.tap('Profil');
  await app.see('Réessayer');
  await app.page().unroute(LATER_CODE);
  await app.page().context().setOffline(false);
  await app.see('Mes coordonnées');
});

check('a cached Home waits for no request', async (setting) => {
  const app = await openHome(setting);
  await letAppSave(app.page());
  await app.page().route('**/*', (route, request) => isApiCall(request) || route.continue());
  await app.page().reload();
  await app.see('Total à régler');
});

check('a start refreshes each saved list once', async (setting) => {
  const app = await openHome(setting);
  const page = app.page();
  const lists = [
    '/balances',
    '/calls?unpaid=true',
    '/incidents',
    '/meetings?when=upcoming',
    '/home',
    '/payments',
    '/shared-incidents',
  ];
  for (const endpoint of [
    'getBalances',
    'getMyCalls',
    'getMyIncidents',
    'getMyMeetings',
    'getMyPayments',
    'getSharedIncidents',
  ])
    await seeSaved(app, endpoint);
  const address = page.url();
  await page.goto('about:blank');

  const asked = [];
  page.on('request', (request) => isApiCall(request) && asked.push(pathOf(request) + new URL(request.url()).search));
  await page.goto(address);
  await eventually(() => expect(asked).toEqual(expect.arrayContaining(lists)));
  await page.waitForTimeout(VISIT_MS);
  expect(asked.filter((path) => lists.includes(path)).sort()).toEqual(lists.sort());
});

check('pages have addresses and titles, and the browser’s Back and reload work', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, width: 'desk' });
  const page = app.page();
  const seePath = (path) => eventually(() => expect(page.url()).toBe(`${server.url}/app${path}`));

  await app.tap(`Lot ${owner.lot.number}`);
  await seePath(`/lots/${owner.lot.id}`);
  await eventually(async () => expect(await page.title()).toBe('Détail du lot · Cabinet Exemple'));
  await page.goBack();
  await app.see('Total à régler');
  await app.tap('Profil');
  await seePath('/profile');
  await page.reload();
  await app.see('Mes coordonnées');
  await app.tap('Paiements', { role: 'button' });
  await seePath('/payments');
});

/** Has this portal serve a changed page and the service worker that names it, as after an upgrade. */
async function publishNewVersion(server) {
  const release = 'nextRelease';
  const read = (name) => readFile(`${WEB_APP_DIRECTORY}/${name}`, 'utf8');
  const page = (await read('index.html')).replace('</head>', `<meta name="release" content="${release}"></head>`);
  const worker = (await read('service-worker.js')).replace(/("index\.html",revision:")\w+/, `$1${release}`);
  const replaced = { '/app/index.html': ['text/html', page], '/app/service-worker.js': ['text/javascript', worker] };

  server.intercept((request, response) => {
    const [type, body] = replaced[request.url] ?? [];
    if (body) response.writeHead(200, { 'content-type': type, 'cache-control': 'no-cache' }).end(body);
  });
  return release;
}

check('the app reopens offline at any address, and picks up a new version', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  await letAppSave(app.page());
  await app.goOffline();
  await app.page().reload();
  await app.see('Total à régler');
  await app.openLink('profile');
  await app.see('Mes coordonnées');
  await app.goOnline();

  const release = await publishNewVersion(server);
  // One visit fetches the new version, and a later one runs it. The browser decides which, and needs time for it.
  await eventually(async () => {
    await app.restart();
    await app.see('Total à régler');
    await app.page().waitForTimeout(VISIT_MS);
    expect(await app.page().locator('meta[name=release]').getAttribute('content', { timeout: 100 })).toBe(release);
  });
});

check('signing out in one tab signs out the others, even offline', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  await app.goOffline();
  const other = await app.page().context().newPage();
  await other.goto(`${server.url}/app/profile`);
  await other.getByRole('button', { name: 'Se déconnecter' }).click();
  await app.see('Bienvenue');
  await other.getByText('Bienvenue').waitFor();
});

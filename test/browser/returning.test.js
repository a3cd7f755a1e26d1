import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { WEB_APP_DIRECTORY } from '#server/http/webApp.js';
import { check, eventually, expect } from '#test/harness/check.js';
import { letAppSave } from '#test/harness/tab.js';

const POLICY = 'content-security-policy';

/** Has the portal's pages carry a policy that knows of no chat server, as before its address was set. */
function serveWithoutChat(server) {
  const serving = { isOn: true };
  server.intercept((_request, response) => {
    const setHeader = response.setHeader.bind(response);
    response.setHeader = (name, value) =>
      setHeader(name, serving.isOn && name.toLowerCase() === POLICY ? value.replace(/ (http|ws):[^ ;]+/g, '') : value);
  });
  return serving;
}

/** The worker of release 1.0.0, which answers every page from its store. */
async function buildFirstWorker() {
  const folder = await mkdtemp(join(tmpdir(), 'copro-worker-'));
  const swDest = join(folder, 'service-worker.js');
  await generateSW({
    globDirectory: WEB_APP_DIRECTORY,
    globPatterns: ['index.html'],
    swDest,
    navigateFallback: '/app/index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'development',
    skipWaiting: true,
    clientsClaim: true,
  });
  const worker = await readFile(swDest);
  await rm(folder, { recursive: true });
  return worker;
}

async function openWithWorkers({ server, openApp }) {
  const app = await openApp({ as: (await server.createOwner()).user.email });
  await app.see('Total à régler');
  await eventually(async () => {
    const states = await app
      .page()
      .evaluate(async () => (await navigator.serviceWorker.getRegistrations()).map(({ active }) => active?.state));
    expect(states).toEqual(['activated', 'activated']);
  });
  await letAppSave(app.page());
  return app;
}

async function policyAfterReload(app) {
  const response = await app.page().reload();
  await app.see('Total à régler');
  return response.headers()[POLICY];
}

check('a returning browser takes the server’s present policy, and opens / offline', async (setting) => {
  const { server } = setting;
  const chatHost = new URL(server.portal.settings.chat.url).host;
  const withoutChat = serveWithoutChat(server);
  const app = await openWithWorkers(setting);
  expect(await policyAfterReload(app)).not.toContain(chatHost);

  withoutChat.isOn = false;
  // On a machine too slow for the worker's patience, it is the next load that has it.
  await eventually(async () => expect(await policyAfterReload(app)).toContain(chatHost));

  await app.goOffline();
  server.intercept((request) => request.socket.destroy());
  expect(await policyAfterReload(app)).toContain(chatHost);
  await app.page().goto(server.url);
  await app.see('Total à régler');
  expect(app.page().url()).toBe(`${server.url}/app/`);
});

check('with the worker of 1.0.0, one reload is enough, and a form half typed is kept', async (setting) => {
  const { server } = setting;
  const chatHost = new URL(server.portal.settings.chat.url).host;
  const firstWorker = await buildFirstWorker();
  const beforeUpgrade = serveWithoutChat(server);
  server.intercept((request, response) => {
    if (beforeUpgrade.isOn && request.url === '/app/service-worker.js')
      response.writeHead(200, { 'content-type': 'text/javascript', 'cache-control': 'no-cache' }).end(firstWorker);
  });
  const app = await openWithWorkers(setting);

  const page = app.page();
  const policies = [];
  page.on(
    'response',
    (response) => response.request().isNavigationRequest() && policies.push(response.headers()[POLICY]),
  );
  const other = await page.context().newPage();
  await other.goto(`${server.url}/app/incidents/new`);
  await other.getByLabel('Description').pressSequentially('Pas fini');
  const asked = other.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  beforeUpgrade.isOn = false;
  await page.reload({ waitUntil: 'commit' });
  await eventually(() => expect(policies).toHaveLength(2));
  expect(policies[0]).not.toContain(chatHost);
  await app.see('Total à régler');
  await asked;
  expect(await other.getByLabel('Description').inputValue()).toBe('Pas fini');
  // On a machine too slow for the worker's patience, it is the next load that has it.
  await eventually(async () => expect(await policyAfterReload(app)).toContain(chatHost));
});

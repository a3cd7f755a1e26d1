import { setTimeout as sleep } from 'node:timers/promises';
import { startDemo } from '#demo/launch.js';
import { USERS } from '#demo/sampleFirm/property.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { createSession } from '#server/features/users/signIn/sessions.js';
import { createClient } from '#test/support/client.js';
import { createTestInstallation } from '#test/support/database.js';
import { launchChromium } from './chromium.js';
import { createDriver, eventually } from './driver.js';
import { openTab, VIEWPORTS } from './tab.js';
import { SERVER_FAILURE } from './tabNetwork.js';

const QUIET_MS = 300;
/** An address of the app's own that runs nothing. */
const BLANK = 'favicon.svg';
const REQUEST_ENDS = ['requestfinished', 'requestfailed'];

/** Returns what waits until the tab has asked for nothing for a moment. */
function watchTraffic(page) {
  const pending = new Set();
  let changes = 0;
  page.on('request', (request) => (changes += pending.add(request).size));
  for (const end of REQUEST_ENDS) page.on(end, (request) => pending.delete(request));
  return () =>
    eventually(async () => {
      const before = changes;
      await sleep(QUIET_MS);
      if (changes !== before || pending.size > 0) throw new Error(`Still loading ${[...pending].map((r) => r.url())}`);
    });
}

/** Runs in the page, and does what the browser's font-size setting does. */
function doubleFontSize() {
  const sheet = new window.CSSStyleSheet();
  sheet.replaceSync('html { font-size: 32px }');
  document.adoptedStyleSheets = [sheet];
}

/** Leaves a tab as a new one is, with nothing stored and nobody signed in. */
async function wipe(page, url, width) {
  const context = page.context();
  for (const event of ['request', ...REQUEST_ENDS]) page.removeAllListeners(event);
  await context.setOffline(false);
  await page.goto(`${url}/app/${BLANK}`);
  await context.clearCookies();
  await page.evaluate(() => sessionStorage.clear());
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: url, storageTypes: 'all' });
  await devTools.detach();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(VIEWPORTS[width]);
  await page.mouse.move(-1, -1);
}

/** A fresh demo and a browser, in which any entry of test/screens can be put on show. */
export async function openShowroom() {
  const browser = await launchChromium();
  const { env, remove } = await createTestInstallation({ isMigrated: true });
  const demo = await startDemo({ env, port: await reservePort(), dataDir: env.COPRO_DATA });
  const { url, portal } = demo;

  async function locate(screen) {
    const token = screen.as && (await createSession(portal.db, USERS[screen.as].id, portal.now()));
    const path =
      typeof screen.path === 'function' ? await screen.path(createClient(url, { token }).ok, demo) : screen.path;
    return { token, path };
  }

  /** Tabs between two views, by their settings. A used tab has the app's code compiled already. */
  const idleTabs = new Map();

  /** A tab that needs `intercept(context)` is a new one: Chromium sometimes ignores an interception begun late. */
  async function takeTab({ locale, width, hasLargeText }, intercept) {
    const key = [locale, width, !!hasLargeText].join();
    if (!idleTabs.has(key)) idleTabs.set(key, []);
    const idle = idleTabs.get(key);
    async function prepare(context) {
      if (hasLargeText) await context.addInitScript(doubleFontSize);
      if (intercept) await intercept(context);
    }
    const profile = { serviceWorkers: 'block', reducedMotion: 'reduce' };
    const tab =
      (!intercept && idle.pop()) || (await openTab(browser, { url, locale, width, path: BLANK, profile, prepare }));
    return { tab, giveBack: () => wipe(tab.actions.page(), url, width).then(() => idle.push(tab)) };
  }

  /** `isFailing` makes the server answer the page's own requests with an error. */
  async function show(screen, { isFailing, ...setting }, look) {
    const { token, path } = await locate(screen);
    // No signed-in page is shown before Home's first answer, so Home itself can only fail on a later visit.
    const isHome = !!token && path === '';
    let spared = token ? /^\/(app\/|home$)/ : /^\/app\//;
    const isHit = ({ origin, pathname }) => origin === url && !spared.test(pathname);
    const fail = (context) => context.route(isHit, (route) => route.fulfill({ status: 500, json: SERVER_FAILURE }));
    const { tab, giveBack } = await takeTab(setting, isFailing && fail);
    try {
      const app = createDriver(tab);
      const untilQuiet = watchTraffic(app.page());
      if (token)
        await app
          .page()
          .context()
          .addCookies([{ name: 'copro_session', value: token, url }]);
      await app.page().goto(`${url}/app/${path}`);
      await untilQuiet();
      if (isFailing && isHome) {
        spared = /^\/app\//;
        await app.page().reload();
        await untilQuiet();
      }
      await screen.steps?.(app);
      const settle = async () => {
        // On a busy machine, the network can fall quiet before anything is drawn.
        await app.page().locator('h1:visible').first().waitFor();
        await untilQuiet();
        await app
          .page()
          .locator('[role=progressbar]:not([aria-valuenow]):visible')
          .first()
          .waitFor({ state: 'hidden' });
        await app.page().evaluate(async () => void (await document.fonts.ready));
      };
      await settle();
      await look({ page: app.page(), path, settle });
      if (tab.crashes.length > 0) throw tab.crashes[0];
    } catch (error) {
      await tab.close();
      throw error;
    }
    await (isFailing ? tab.close() : giveBack());
  }

  return {
    locate,
    show,
    /** A signed-in person's language is the one in their profile. */
    setLanguage: (locale) => portal.db.updateTable('users').set({ locale }).execute(),
    async close() {
      await browser.close();
      await demo.stop();
      await remove();
    },
  };
}

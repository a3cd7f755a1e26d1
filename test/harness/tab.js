import { readFile } from 'node:fs/promises';
import { SAVE_MS } from './driver.js';
import { cpuSlowdown } from './pace.js';
import { tabNetwork } from './tabNetwork.js';
import { tabScreen } from './tabScreen.js';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  desk: { width: 1280, height: 800 },
  /** The narrowest that WCAG asks for: a small phone, or a desk zoomed four times. */
  narrow: { width: 320, height: 568 },
};
const BROWSER_LOCALES = { fr: 'fr-FR', en: 'en-GB' };

/** What a calendar program would take from a downloaded .ics file. */
function eventOf({ buffer }) {
  const lines = buffer.toString().replace(/\r\n[ \t]/g, '');
  const field = (name) => lines.match(new RegExp(`^${name}:(.*)`, 'm'))?.[1].replace(/\\([,;\\])/g, '$1');
  const startsAt = field('DTSTART').replace(/^(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:');
  return { title: field('SUMMARY'), startsAt: new Date(startsAt).toISOString(), location: field('LOCATION') };
}

export const letAppSave = (page) => page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), SAVE_MS);

/**
 * The web build in a browser profile of its own, as a device for the driver.
 * `profile` adds to Playwright's context options, and `prepare(context)` runs before the first page opens.
 */
export async function openTab(browser, { url, now, locale, width = 'phone', path = '', profile, prepare }) {
  const context = await browser.newContext({
    viewport: VIEWPORTS[width],
    locale: BROWSER_LOCALES[locale],
    timezoneId: 'Europe/Paris',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...profile,
  });
  if (now) await context.clock.install({ time: now });
  await prepare?.(context);
  const crashes = [];
  const openedUrls = [];
  const downloads = [];
  const network = tabNetwork(context);
  let page;

  async function launch(startPath) {
    page = await context.newPage();
    page.on('pageerror', (error) => crashes.push(error));
    page.on('download', (download) => downloads.push(download));
    const devTools = await context.newCDPSession(page);
    devTools.on('Page.windowOpen', (event) => openedUrls.push(event.url));
    devTools.on('Page.frameRequestedNavigation', (event) => /^http/.test(event.url) || openedUrls.push(event.url));
    await devTools.send('Page.enable');
    if (cpuSlowdown) await devTools.send('Emulation.setCPUThrottlingRate', { rate: cpuSlowdown });
    await network.watch(devTools);
    await page.goto(`${url}/app/${startPath}`);
  }

  const openedFiles = () =>
    Promise.all(
      downloads.map(async (file) => ({ name: file.suggestedFilename(), buffer: await readFile(await file.path()) })),
    );

  await launch(path);
  return {
    ...tabScreen(() => page),
    crashes,
    close: () => context.close(),

    async answerProvider({ email, isVerified = true }, start) {
      await start();
      await page.locator('input[name=email]').fill(email);
      await page.locator('input[name=unverified]').setChecked(!isVerified);
      await page.locator('input[name=email]').press('Enter');
      await page.waitForURL(`${url}/app/**`);
    },
    async answerPicker(files, open) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
      await chooser.setFiles(files);
    },
    addCut: network.addCut,

    actions: {
      platform: 'web',
      page: () => page,
      async restart({ afterMs = 0, at = '', saved } = {}) {
        await letAppSave(page);
        const time = await page.evaluate(() => Date.now());
        if (saved) await page.evaluate((text) => localStorage.setItem('persist:copro', text), saved);
        await page.close();
        if (afterMs) await context.clock.setSystemTime(time + afterMs);
        await launch(at);
      },
      async openLink(linkPath) {
        await letAppSave(page);
        await page.goto(`${url}/app/${linkPath}`);
      },
      async goOffline() {
        await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 0 });
        await network.setOffline(true);
      },
      goOnline: () => network.setOffline(false),
      failRequests: network.failRequests,
      wait: (ms) => context.clock.fastForward(ms),
      openedUrls: async () => [...openedUrls],
      openedFiles,
      calendarEvents: async () => (await openedFiles()).filter(({ name }) => name.endsWith('.ics')).map(eventOf),
      clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    },
  };
}

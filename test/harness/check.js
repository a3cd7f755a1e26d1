import { after, test } from 'node:test';
import { startTestPortal } from '#test/support/portal.js';
import { launchChromium } from './chromium.js';
import { CHECK_TIMEOUT_MS, runScenario } from './scenario.js';
import { isChosen } from './selection.js';
import { openTab } from './tab.js';

export { expect } from 'expect';
export { eventually } from './driver.js';

let launching;
after(async () => (await launching)?.close());

/** Runs a scenario in Chromium. Jest maps this file to test/jest/check.js, which runs the same one as a phone. */
export function check(title, scenario) {
  test(title, { timeout: CHECK_TIMEOUT_MS, skip: !isChosen(process.argv[1], title) }, async () => {
    const browser = await (launching ??= launchChromium());
    await runScenario(scenario, { startPortal: startTestPortal, openDevice: (options) => openTab(browser, options) });
  });
}

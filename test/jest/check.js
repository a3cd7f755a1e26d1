import { CHECK_TIMEOUT_MS, runScenario } from '#test/harness/scenario.js';
import { isChosen } from '#test/harness/selection.js';
import { openPhone } from './phone.js';

export { eventually } from '#test/harness/driver.js';
export const { expect } = globalThis;

/** Runs a scenario under Jest's ios or android preset. It stands for test/harness/check.js, which uses Chromium. */
export function check(title, scenario) {
  if (!isChosen(expect.getState().testPath, title)) return test.skip(title, scenario);
  const startPortal = globalThis.outside.startTestPortal;
  test(title, () => runScenario(scenario, { startPortal, openDevice: openPhone }), CHECK_TIMEOUT_MS);
}

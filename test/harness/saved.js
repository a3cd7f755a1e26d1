// By this path, Jest swaps in its own.
import { eventually, expect } from '#test/harness/check.js';

/** All that the app has written to the device. */
export const savedBy = (app) =>
  app.platform === 'web'
    ? app.page().evaluate(() => JSON.stringify(localStorage))
    : [...app.device.storage.values()].join();

/** For what the app fetches without showing it. */
export const seeSaved = (app, text) => eventually(async () => expect(await savedBy(app)).toMatch(text));

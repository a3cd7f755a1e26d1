import { buildWebIfStale } from '#scripts/bootstrap.js';
import { findChromium } from './chromium.js';

/** Ends the process with a plain message if there is no Chromium, and otherwise brings the web build up to date. */
export function prepareBrowserRun({ build = true } = {}) {
  try {
    findChromium();
  } catch (error) {
    console.error(/** @type {Error} */ (error).message);
    process.exit(1);
  }
  if (build) buildWebIfStale();
}

import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { findChromium } from './chromium.js';

/** Ends the process with a plain message if there is no Chromium, and otherwise brings the web build up to date. */
export function prepareBrowserRun({ build = true } = {}) {
  try {
    findChromium();
  } catch (error) {
    console.error(/** @type {Error} */ (error).message);
    process.exit(1);
  }
  if (!build) return;
  const script = fileURLToPath(new URL('../../scripts/buildWeb.js', import.meta.url));
  const { status } = spawnSync(process.execPath, [script], { stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(1);
}

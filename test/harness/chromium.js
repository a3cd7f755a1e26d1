import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = PROGRAMS.flatMap((program) => folders.map((folder) => join(folder, program)));
  const found = (chosen ? [chosen] : [...onPath, MAC_CHROME]).find(existsSync);
  if (found) return found;
  throw new Error('Chromium was not found. Install it (Debian: apt install chromium), or set CHROMIUM_PATH to it.');
}

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    // A link to an outside site can be followed in a test, and must lead nowhere.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--disable-quic'],
  });

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Chromium heeds only the last --disable-features, so Playwright's own list is repeated here. */
const OFF_FOR_PLAYWRIGHT = `
  AimEnabled AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync DestroyProfileOnBrowserClose
  HttpsFirstBalancedModeAutoEnable HttpsUpgrades LensOverlay MediaRouter NetworkTimeServiceQuerying OptimizationHints
  PaintHolding PreconnectToSearch SuppressFullscreenFromUnfocusedView TcpPortRandomizationWin
  ThirdPartyStoragePartitioning`;
/** For each profile, Chromium would load its address bar's pages and a spare process: half the cost of opening one. */
const OFF_FOR_SPEED = `
  InitialWebUI PreloadTopChromeWebUI SpareRendererForSitePerProcess WebUIOmniboxAimPopup WebUIOmniboxFullPopup
  WebUIOmniboxPopup WebUIReloadButton`;
const DISABLED_FEATURES = (OFF_FOR_PLAYWRIGHT + OFF_FOR_SPEED).trim().split(/\s+/);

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
    args: [
      // A link to an outside site can be followed in a test, and must lead nowhere.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES}`,
    ],
  });

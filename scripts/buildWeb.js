// Builds the web app into dist/web: exported by Expo under /app, with its service worker, and compressed ahead of time.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';
import { finishPage, startUpScriptsOf } from './web/page.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const BASE_URL = '/app';
const COMPRESSIBLE = /\.(js|html|json|svg|ttf)$/;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** @param {string} folder */
const filesIn = async (folder) =>
  (await readdir(folder, { recursive: true })).map((path) => path.replaceAll('\\', '/'));

/** @param {string} folder */
function exportApp(folder) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: ROOT,
    // Expo's list of chunks is of no use here, and `npm pack --json` needs stdout to itself.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      COPRO_WEB_BASE_URL: BASE_URL,
    },
  });
}

/** @param {string} folder */
async function adjustPage(folder) {
  const page = join(folder, 'index.html');
  const fontUrls = (await filesIn(folder)).filter((path) => path.endsWith('.ttf')).map((path) => `${BASE_URL}/${path}`);
  await writeFile(page, finishPage(await readFile(page, 'utf8'), fontUrls));
  await rm(join(folder, 'metadata.json'));
}

/**
 * The worker keeps the app's own files and never an API reply. A new version installs in the background, and the next
 * load runs it.
 * @param {string} folder
 */
async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{js,html,ttf,svg}'],
    globIgnores: ['*-worker.js'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    swDest: join(folder, 'service-worker.js'),
    importScripts: ['page-worker.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** @param {string} folder */
async function compress(folder) {
  const files = (await filesIn(folder)).filter((path) => COMPRESSIBLE.test(path)).map((path) => join(folder, path));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await brotli(content));
      await writeFile(`${file}.gz`, await gzip(content, { level: 9 }));
    }),
  );
}

/** @param {string} folder */
async function measureStartUp(folder) {
  const scripts = startUpScriptsOf(await readFile(join(folder, 'index.html'), 'utf8'));
  const files = await Promise.all(scripts.map((url) => stat(join(folder, `${url.slice(BASE_URL.length)}.br`))));
  return files.reduce((total, { size }) => total + size, 0);
}

// Built aside and swapped in, so that a failed build leaves the last good one in place.
await mkdir(join(ROOT, 'dist'), { recursive: true });
const draft = await mkdtemp(join(ROOT, 'dist', 'web-'));
const target = join(ROOT, 'dist', 'web');
try {
  exportApp(draft);
  await adjustPage(draft);
  await writeServiceWorker(draft);
  await compress(draft);
  await rm(target, { recursive: true, force: true });
  await rename(draft, target);
} finally {
  await rm(draft, { recursive: true, force: true });
}
console.error(`Web app built. Home loads ${Math.round((await measureStartUp(target)) / 1000)} kB of JavaScript.`);

// Builds the web app into dist/web: bundled under /app, with its service worker, and compressed ahead of time.
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';
import { ROOT } from './bootstrap.js';
import { writeBundle } from './web/bundle.js';
import { writeFonts } from './web/fonts.js';
import { writeGuide } from './web/guide.js';

const BASE_URL = '/app';
const COMPRESSIBLE = /\.(js|html|json|svg)$/;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** @param {string} folder */
async function writeApp(folder) {
  await cp(join(ROOT, 'public'), folder, { recursive: true });
  const { entry, imports } = await writeBundle(folder);
  const fontTags = await writeFonts(folder, BASE_URL);
  await writeGuide(folder, fontTags);
  const tags = [
    `<script type="module" src="${BASE_URL}/${entry}"></script>`,
    ...imports.map((file) => `<link rel="modulepreload" href="${BASE_URL}/${file}" />`),
    ...fontTags,
  ];
  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags.join('')}</head>`));
}

/**
 * The worker keeps the app's own files and never an API reply. A new version installs in the background, and the next
 * load runs it.
 * @param {string} folder
 */
async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{js,html,woff2,svg}'],
    globIgnores: ['*-worker.js'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /^assets\//,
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
  const files = (await readdir(folder, { recursive: true }))
    .filter((path) => COMPRESSIBLE.test(path))
    .map((path) => join(folder, path));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await brotli(content));
      await writeFile(`${file}.gz`, await gzip(content, { level: 9 }));
    }),
  );
}

// Built aside and swapped in, so that a failed build leaves the last good one in place.
await mkdir(join(ROOT, 'dist'), { recursive: true });
const draft = await mkdtemp(join(ROOT, 'dist', 'web-'));
const target = join(ROOT, 'dist', 'web');
try {
  await writeApp(draft);
  await writeServiceWorker(draft);
  await compress(draft);
  await rm(target, { recursive: true, force: true });
  await rename(draft, target);
} finally {
  await rm(draft, { recursive: true, force: true });
}

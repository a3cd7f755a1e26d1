// Draws the app's icons: a Paris building on an enamel plate. Run it after changing the drawing, and commit the result.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PLATE = '#12336E';

const opening = (/** @type {number} */ x, /** @type {number} */ y, /** @type {number} */ height) =>
  `M${x - 3.5} ${y + height}v${3.5 - height}a3.5 3.5 0 0 1 7 0v${height - 3.5}z`;
const BAYS = [38, 50, 62];
const BUILDING = [
  'M27 39l5-14h5v-4h6v4h14v-4h6v4h5l5 14z',
  ...BAYS.map((x) => opening(x, 29, 7.5)),
  'M25 41h50v2.5h-2V77H55.5V68.5a5.5 5.5 0 0 0-11 0V77H27V43.5h-2z',
  ...BAYS.map((x) => `M${x - 3.5} 47.5h7v11h-7z`),
  ...[36, 64].map((x) => `M${x - 3.5} 64h7v9h-7z`),
].join('');

const building = (/** @type {number} */ scale) =>
  `<path transform="translate(50 50) scale(${scale}) translate(-50 -49)" fill="#fff" fill-rule="evenodd" d="${BUILDING}"/>`;
const plate = (/** @type {number} */ radius) => `<rect width="100" height="100" rx="${radius}" fill="${PLATE}"/>`;
const INSET_LINE = '<rect x="8" y="8" width="84" height="84" rx="15" fill="none" stroke="#fff" stroke-width="2"/>';
const svg = (/** @type {string} */ shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
const fileAt = (/** @type {string} */ path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** @type {[path: string, pixels: number, shapes: string][]} */
const ICONS = [
  ['assets/icon.png', 1024, plate(0) + INSET_LINE + building(1)],
  // Android masks all but the middle two thirds.
  ['assets/adaptive-icon.png', 1024, building(0.8)],
  ['assets/notification-icon.png', 96, building(1.6)],
  ['public/icon.png', 512, plate(0) + INSET_LINE + building(1)],
];

for (const [path, pixels, shapes] of ICONS) {
  await sharp(Buffer.from(svg(shapes)), { density: pixels })
    .resize(pixels)
    .png({ palette: true })
    .toFile(fileAt(path));
}
await writeFile(fileAt('public/favicon.svg'), svg(plate(18) + building(1.3)));

import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import lodash from 'lodash';
// @ts-expect-error It comes without types.
import subsetFont from 'subset-font';

/** By the names that the theme gives them. */
const FILES = {
  Barlow: 'barlow/400Regular/Barlow_400Regular.ttf',
  BarlowSemiBold: 'barlow/600SemiBold/Barlow_600SemiBold.ttf',
  BarlowSemiCondensed: 'barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf',
};

/** A browser fetches a part only for a text that needs it, and prefers the last. */
const PARTS = [
  { ranges: [[0x20, 0xfb02]], isPreloaded: false },
  {
    // French and English, with their punctuation, the euro and the minus sign.
    ranges: [
      [0x20, 0xff],
      [0x152, 0x153],
      [0x2000, 0x206f],
      [0x20ac, 0x20ac],
      [0x2212, 0x2212],
    ],
    isPreloaded: true,
  },
];

/**
 * Writes each part of each typeface as WOFF2, and gives the tags that declare them.
 * @param {string} folder
 * @param {string} baseUrl
 */
export async function writeFonts(folder, baseUrl) {
  const tags = [];
  for (const [family, file] of Object.entries(FILES)) {
    const font = await readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`));
    for (const { ranges, isPreloaded } of PARTS) {
      const characters = ranges.flatMap(([first, last]) => lodash.range(first, last + 1));
      const content = await subsetFont(font, characters.map((code) => String.fromCharCode(code)).join(''), {
        targetFormat: 'woff2',
        noHinting: true,
        keepFeatures: ['kern', 'liga', 'ccmp', 'mark', 'tnum'],
      });
      const path = `assets/${family}-${createHash('sha256').update(content).digest('hex').slice(0, 8)}.woff2`;
      await writeFile(join(folder, path), content);
      const url = `${baseUrl}/${path}`;
      const unicodeRange = ranges.map((range) => `U+${range.map((code) => code.toString(16)).join('-')}`);
      tags.push(`<style>@font-face{font-family:${family};src:url(${url});unicode-range:${unicodeRange}}</style>`);
      if (isPreloaded) tags.push(`<link rel="preload" as="font" href="${url}" crossorigin />`);
    }
  }
  return tags;
}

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

const between = (/** @type {number} */ first, /** @type {number} */ last) =>
  lodash.range(first, last + 1).map((code) => String.fromCharCode(code));

const FRENCH = 'àâçéèêëîïôœùûü';
const COMMON = [...between(0x20, 0x7e), ...FRENCH, ...FRENCH.toUpperCase(), ...'\u00a0\u202f«»°²·×‘’“”–—•…€−'];

/** A browser fetches the whole face only for a text that needs it, and otherwise prefers the last that is declared. */
const PARTS = [
  { characters: between(0x20, 0xfb02), range: 'U+20-fb02', isPreloaded: false },
  { characters: COMMON, range: COMMON.map((sign) => `U+${sign.charCodeAt(0).toString(16)}`), isPreloaded: true },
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
    for (const { characters, range, isPreloaded } of PARTS) {
      const content = await subsetFont(font, characters.join(''), {
        targetFormat: 'woff2',
        noHinting: true,
        keepFeatures: ['kern', 'liga', 'ccmp', 'mark', 'tnum'],
      });
      const path = `assets/${family}-${createHash('sha256').update(content).digest('hex').slice(0, 8)}.woff2`;
      await writeFile(join(folder, path), content);
      const url = `${baseUrl}/${path}`;
      tags.push(`<style>@font-face{font-family:${family};src:url(${url});unicode-range:${range}}</style>`);
      if (isPreloaded) tags.push(`<link rel="preload" as="font" href="${url}" crossorigin />`);
    }
  }
  return tags;
}

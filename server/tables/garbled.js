/** Signs that people do write against a letter: apostrophes, quotes, dashes, "n°", "m²", "élu·e", the cross of an estate. */
const STRAY = '[^\\p{L}\\p{M}\\s\\x00-\\x7f’‘´“”«»‐‑–—…°˚·²³†®™]';

const SIGNS = [
  // Bytes that mean nothing in the character set that they were read in.
  '[\\ufffd\\u0080-\\u009f\\u2500-\\u259f]',
  // "HÃ©lÃ¨ne"
  'Ã[\\u00a0-\\u00bf]|[‚ƒ]',
  // "FRAN€OIS", "N¡ lot", "No‘l". "Montant€" is a heading.
  `\\p{L}${STRAY}+\\p{L}|\\p{L}(?![€£‰])${STRAY}|\\p{Ll}[‘“”]\\p{Ll}`,
  // "HÈlËne", "MarchŽ". "NumÉtage" is a heading.
  '\\p{Ll}(?![A-ZÉ])\\p{Lu}|\\p{Lu}[À-ÞŠŽŸ]\\p{Ll}',
  // "MšLLER", "RENâ". Older programs leave the commonest accents small among capitals: "ANDRé".
  '(?:\\p{Lu}{2}|(?<!\\p{Ll})(?=.\\p{Lu}))(?![a-zéèêëçîïôüßºª])\\p{Ll}',
  // "GAÓLLE", "LOØC": the capitals with a diaeresis of DOS, read in Windows.
  '[AO][ÓØ]',
];
const GARBLED = new RegExp(SIGNS.join('|'), 'u');

/**
 * Whether words bear the marks of a wrong character set, applied here or by an earlier program.
 * @param {string} text
 */
export const isGarbled = (text) => GARBLED.test(text);

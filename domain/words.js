/** Letters that Unicode does not split into a base letter and an accent. */
const JOINED_LETTERS = /** @type {Record<string, string>} */ ({ œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd' });

/**
 * Drops case and accents, so that "Hélène" and "HELENE" compare equal.
 * @param {string} text
 */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[œæßøłđ]/g, (letter) => JOINED_LETTERS[letter]);
}

/**
 * The folded words of a text, without its punctuation.
 * @param {string} text
 * @returns {string[]}
 */
export function wordsOf(text) {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

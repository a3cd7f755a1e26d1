/** "1.480" and "1,480" are 1480 in one country and 1.48 in the next. */
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN = /^(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;

const tidy = (/** @type {string} */ text) => text.trim().replace(/^\+/, '').replace(/\s+/g, ' ');

/**
 * The mark of a figure that could have thousands or decimals, such as "1.000". Such a figure is never guessed.
 * @param {string} text
 * @returns {string | undefined}
 */
export const doubtfulMarkOf = (text) => EITHER_WAY.exec(tidy(text))?.[1];

/**
 * Reads a figure with no sign as people write it: "1 480", "245,5", "1.234,50".
 * @param {string} text
 * @param {'thousands' | 'decimals'} [doubtfulMark] What something else has shown that the mark of "1.480" sets off.
 * @returns {number} NaN when it is no figure, or could be two.
 */
export function parseFigure(text, doubtfulMark) {
  const figure = tidy(text);
  if (EITHER_WAY.test(figure)) {
    return doubtfulMark ? Number(figure.replace(/[.,]/, doubtfulMark === 'thousands' ? '' : '.')) : NaN;
  }
  const grouped = GROUPED.exec(figure);
  if (grouped) return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  return PLAIN.test(figure) ? Number(Number(figure.replace(',', '.')).toPrecision(13)) : NaN;
}

/**
 * Writes a figure for a form, so that `parseFigure` reads it back: 245.125 gets a fourth decimal.
 * @param {number} figure
 * @param {string} language
 */
export function writeFigure(figure, language) {
  const text = figure.toLocaleString(language, { useGrouping: false, maximumFractionDigits: 4 });
  return EITHER_WAY.test(text) ? `${text}0` : text;
}

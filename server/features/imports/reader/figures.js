import { LOT_LIMITS } from '#domain/buildings.js';
import { foldText } from '#domain/words.js';
import { Unreadable } from '#server/tables/findings.js';

/** @import { Cell } from '#server/tables/cells.js' */

const MAX_FIGURE_LENGTH = 60;
/** "1.480" and "1,480" are 1480 in one country and 1.48 in the next. */
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;
const SHARES =
  /^\+?([\d.,][\d .,'’]*(?:e[+-]?\d+)?) ?(?:(?:\/|sur|out of) ?(\d[\d .,'’]*))?(?:i?e(?:mes?)?s?|°|ths?|(?:dix[- ])?mill(?:iemes?|\.)?|‰|tant(?:iemes?|\.)?|parts?|shares?)?$/;
const SURFACE = /^\+?([\d.,][\d .,'’]*(?:e[+-]?\d+)?) ?(?:m\^?2|m|sq\.? ?m|metres? carres?)?$/;

/**
 * @param {Cell} cell
 * @param {RegExp} pattern
 * @returns {(string | undefined)[]} The pattern's groups, or nothing.
 */
function partsOf(cell, pattern) {
  if (typeof cell !== 'string' || cell.length > MAX_FIGURE_LENGTH) return [];
  const [, ...groups] = pattern.exec(foldText(cell)) ?? [];
  return groups.map((group) => group?.trim());
}

/**
 * @param {string} figure
 * @param {boolean} isGrouped Settles a figure that reads either way.
 * @returns {number} NaN when it is no number.
 */
function toNumber(figure, isGrouped) {
  if (EITHER_WAY.test(figure)) return Number(figure.replace(/[.,]/, isGrouped ? '' : '.'));
  const grouped = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(figure);
  if (grouped) return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  return Number(Number(figure.replace(',', '.')).toPrecision(12));
}

/**
 * Makes the reader of one column of shares. They are whole numbers, so "1.480" beside a plain "760" is 1480; in a
 * column where every figure has three decimals it could be either, and is refused.
 * @param {Cell[]} values
 * @returns {(cell: Cell) => { shares: number, base: number | null }} `base` is the 10000 of "760/10000".
 */
export function sharesReader(values) {
  const figures = values.map((cell) => partsOf(cell, SHARES)[0] ?? '');
  const hasPlainFigure = figures.some((figure, index) => /^[1-9]\d*$/.test(figure || String(values[index])));
  const marksOf = (/** @type {RegExp} */ pattern) => new Set(figures.map((figure) => pattern.exec(figure)?.[1]));
  const decimalMarks = marksOf(/^(?:0(?=[.,])|[\d .,]*\d(?=[.,](?:\d{1,2}|\d{4,})$))([.,])\d+$/);

  return (cell) => {
    if (typeof cell === 'string' && cell.endsWith('%')) throw new Unreadable('percentShares');
    const [figure, base] = partsOf(cell, SHARES);
    const mark = EITHER_WAY.exec(figure ?? '')?.[1];
    const isGrouped = mark !== undefined && !decimalMarks.has(mark);
    if (isGrouped && !hasPlainFigure && !base) throw new Unreadable('ambiguousFigure');
    const shares = typeof cell === 'number' ? cell : toNumber(figure ?? 'none', isGrouped);
    if (!(shares >= 0)) throw new Unreadable('badShares');
    if (!Number.isInteger(shares)) throw new Unreadable('fractionalShares');
    if (shares > LOT_LIMITS.shares) throw new Unreadable('tooLarge', { max: LOT_LIMITS.shares });
    const total = base ? toNumber(base, true) : null;
    if (total !== null && !(shares <= total)) throw new Unreadable('badShares');
    return { shares, base: total };
  };
}

/**
 * Makes the reader of one column of surfaces. The column's other figures say which mark is the decimal one.
 * @param {Cell[]} values
 * @returns {(cell: Cell) => number | null}
 */
export function surfaceReader(values) {
  const figures = values.map((cell) => partsOf(cell, SURFACE)[0] ?? '');
  const decimalMarks = new Set(
    figures
      .filter((figure) => !EITHER_WAY.test(figure) || /^\d{2}/.test(figure))
      .flatMap((figure) => /([.,])\d+$/.exec(figure)?.[1] ?? []),
  );

  return (cell) => {
    const [figure = 'none'] = partsOf(cell, SURFACE);
    const mark = EITHER_WAY.exec(figure)?.[1];
    if (mark && decimalMarks.size !== 1) throw new Unreadable('ambiguousFigure');
    const surface = typeof cell === 'number' ? cell : toNumber(figure, !decimalMarks.has(mark ?? ''));
    if (!(surface >= 0)) throw new Unreadable('badSurface');
    if (surface > LOT_LIMITS.surfaceM2) throw new Unreadable('tooLarge', { max: LOT_LIMITS.surfaceM2 });
    // Exports write 0 for a surface that nobody measured.
    return Math.round(surface * 100) / 100 || null;
  };
}

import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { doubtfulMarkOf, parseFigure } from '#domain/figures.js';
import { LOT_LIMITS } from '#domain/property/buildings.js';
import { hasTooManyDecimals, SHARE_DECIMALS } from '#domain/shares.js';
import { foldText } from '#domain/words.js';
import { Unreadable } from '#server/tables/findings.js';

/** @import { Cell } from '#server/tables/cells.js' */

const MAX_FIGURE_LENGTH = 60;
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
 * What the rest of a column shows that the mark of "1.480" sets off, if it does.
 * @param {(string | undefined)[][]} written Each cell's figure and denominator.
 * @param {string} mark
 * @returns {'thousands' | 'decimals' | undefined}
 */
function meaningOfMark(written, mark) {
  const figures = written.map(([figure = '']) => figure);
  const bases = written.flatMap(([, base]) => base ?? []);
  const sure = figures.filter((figure) => !doubtfulMarkOf(figure));
  const some = (/** @type {string[]} */ texts, /** @type {string} */ pattern) => {
    const expression = new RegExp(pattern.replaceAll('M', `[${mark}]`));
    return texts.some((text) => expression.test(text));
  };
  if (some([...sure, ...bases], 'M\\d{3}[.,]') || bases.some((base) => doubtfulMarkOf(base) === mark))
    return 'thousands';

  const base = parseFigure(bases[0] ?? '', 'thousands');
  const fitting = /** @type {const} */ (['thousands', 'decimals']).filter((meaning) => {
    const sum = round(
      sumBy(figures, (figure) => parseFigure(figure, meaning) || 0),
      SHARE_DECIMALS,
    );
    // A row of totals doubles the sum.
    return [sum, sum / 2].some((total) => (base ? total === base : /^10+$/.test(String(total))));
  });
  if (fitting.length === 1 && (base || sure.some((figure) => parseFigure(figure) > 0))) return fitting[0];

  // Software writes three decimals on every figure of a column, or drops trailing zeros on all of them.
  if (some(sure, '^(?:0|\\d{4,}|\\d+ \\d{3})M\\d{3}$')) return 'decimals';
  const hasTrailingZero = figures.some((figure) => doubtfulMarkOf(figure) === mark && figure.endsWith('0'));
  const hasDecimals = some(sure, 'M\\d+$');
  if (!hasDecimals && some(sure, '[.,](?:\\d\\d?|\\d{4})$')) return 'thousands';
  if (hasDecimals) return hasTrailingZero ? undefined : 'decimals';
  return hasTrailingZero && some(sure, '^[1-9]\\d*$') ? 'thousands' : undefined;
}

/**
 * Makes the reader of one column of shares. "1.480" is refused unless the column shows what it is.
 * @param {Cell[]} values
 * @returns {(cell: Cell) => { shares: number, base: number | null }} `base` is the 10000 of "760/10000".
 */
export function sharesReader(values) {
  const written = values.map((cell) => partsOf(typeof cell === 'number' ? String(cell) : cell, SHARES));
  const meaningOf = memoize((/** @type {string} */ mark) => meaningOfMark(written, mark));

  return (cell) => {
    if (typeof cell === 'string' && cell.endsWith('%')) throw new Unreadable('percentShares');
    const [figure = '', base] = partsOf(cell, SHARES);
    const mark = doubtfulMarkOf(figure);
    const meaning = mark ? meaningOf(mark) : undefined;
    if (mark && !meaning) throw new Unreadable('ambiguousFigure');
    const shares = typeof cell === 'number' ? cell : parseFigure(figure, meaning);
    if (!(shares >= 0)) throw new Unreadable('badShares');
    if (shares > LOT_LIMITS.shares) throw new Unreadable('tooLarge', { max: LOT_LIMITS.shares });
    if (hasTooManyDecimals(shares)) throw new Unreadable('tooManyDecimals', { max: SHARE_DECIMALS });
    const total = base ? parseFigure(base, 'thousands') : null;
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
      .filter((figure) => !doubtfulMarkOf(figure) || /^\d{2}/.test(figure))
      .flatMap((figure) => /([.,])\d+$/.exec(figure)?.[1] ?? []),
  );

  return (cell) => {
    const [figure = 'none'] = partsOf(cell, SURFACE);
    const mark = doubtfulMarkOf(figure);
    if (mark && decimalMarks.size !== 1) throw new Unreadable('ambiguousFigure');
    const surface =
      typeof cell === 'number' ? cell : parseFigure(figure, decimalMarks.has(mark ?? '') ? 'decimals' : 'thousands');
    if (!(surface >= 0)) throw new Unreadable('badSurface');
    if (surface > LOT_LIMITS.surfaceM2) throw new Unreadable('tooLarge', { max: LOT_LIMITS.surfaceM2 });
    // Exports write 0 for a surface that nobody measured.
    return Math.round(surface * 100) / 100 || null;
  };
}

// Which of a file's lines an earlier export has already brought. Banks give a movement no lasting id, so lines of one
// day and amount are paired off one to one. Nothing is dropped on a guess: a doubtful line is kept, with its twin.
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { daysApart } from '#domain/accounting/bankLines.js';
import { periodOf } from '#server/features/bank/period.js';
import { areContradictory, compareWordings, wordingOf } from './wordings.js';

/** @import { Worded, Wording } from './wordings.js' */

/** @typedef {Worded & { date: string, amountCents: number }} Movement */
/** @typedef {Movement & { id: string, format: string }} Stored */
/** @typedef {{ knownId: string | null, twinId: string | null }} Overlap */
/** @typedef {Stored & Wording} Earlier */
/** @typedef {Movement & Wording & Overlap} Later */

/** One format may give the day of the operation, and another its value date. */
export const SHIFT_DAYS = 3;
/** Keeps the work in proportion to the file, however many lines are alike. */
const MAX_CANDIDATES = 30;
/** With this many lines in common, the file is another export of the same period. */
const PROOF_OF_OVERLAP = 2;

const slotOf = (/** @type {Movement} */ { date, amountCents }) => `${date} ${amountCents}`;

/**
 * The earlier lines that are still unpaired, by any number of keys each.
 * @param {Earlier[]} lines
 * @param {(line: Earlier | Later) => string[]} keysOf
 */
function createPool(lines, keysOf) {
  /** @type {Map<string, Set<Earlier>>} */
  const index = new Map();
  for (const line of lines) for (const key of keysOf(line)) index.set(key, (index.get(key) ?? new Set()).add(line));
  return {
    /** Those under its rarest keys come first. @param {Later} line */
    candidatesFor(line) {
      /** @type {Set<Earlier>} */
      const found = new Set();
      const sets = keysOf(line).flatMap((key) => index.get(key) ?? []);
      for (const set of sortBy(sets, 'size')) {
        for (const earlier of set) if (found.add(earlier).size >= MAX_CANDIDATES) return [...found];
      }
      return [...found];
    },
    remove: (/** @type {Earlier} */ line) => keysOf(line).forEach((key) => index.get(key)?.delete(line)),
  };
}

/** @typedef {(earlier: Earlier, later: Later, likeness: ReturnType<typeof compareWordings>) => unknown} Test */

/**
 * @param {Stored[]} stored The building's lines of the file's period, and of `SHIFT_DAYS` on either side.
 * @param {Movement[]} lines
 * @param {string} format
 * @returns {Overlap[]} For each line, the stored line that it is, or else the one that it may be.
 */
export function findOverlap(stored, lines, format) {
  if (stored.length === 0) return lines.map(() => ({ knownId: null, twinId: null }));
  const unpaired = new Set(stored.map((line) => ({ ...line, ...wordingOf(line) })));
  /** @type {Later[]} */
  const incoming = lines.map((line) => ({ ...line, ...wordingOf(line), knownId: null, twinId: null }));
  // A full wording chooses before a cut one, which would fit several.
  const inTurn = sortBy(incoming, ({ words }) => -words.length);

  /**
   * @param {keyof Overlap} verdict
   * @param {(line: Earlier | Later) => string[]} keysOf
   * @param {Test} [fits]
   */
  function pair(verdict, keysOf, fits) {
    const pool = createPool([...unpaired], keysOf);
    for (const later of inTurn.filter(({ knownId, twinId }) => !knownId && !twinId)) {
      const candidates = pool.candidatesFor(later).filter((earlier) => !areContradictory(earlier, later));
      const fitting = (fits ? candidates : candidates.slice(0, 1))
        .map((earlier) => ({ earlier, likeness: compareWordings(earlier, later) }))
        .filter(({ earlier, likeness }) => fits?.(earlier, later, likeness) ?? true);
      const best = maxBy(fitting, ({ likeness }) => likeness.score)?.earlier;
      if (!best) continue;
      later[verdict] = best.id;
      pool.remove(best);
      unpaired.delete(best);
    }
  }
  const inSlot = (/** @type {Earlier | Later} */ line) => ['', ...line.words].map((word) => `${slotOf(line)} ${word}`);
  const ofAmount = (/** @type {Earlier | Later} */ line) => line.words.map((word) => `${line.amountCents} ${word}`);

  pair('knownId', (line) => [`${slotOf(line)} ${line.whole} ${line.iban} ${line.endToEndId}`]);
  pair('knownId', (line) => [`${slotOf(line)} ${line.whole}`]);
  pair('knownId', (line) => [`${slotOf(line)} ${line.unbroken}`]);
  pair('knownId', (line) => (line.words.length > 0 ? [`${slotOf(line)} ${line.words.toSorted()}`] : []));
  pair('knownId', inSlot, (earlier, _, { isCut, isContained }) => isCut || (isContained && earlier.format !== format));

  // Where the file repeats a whole day, counting is enough, unless the names say otherwise.
  const isOverlapping = incoming.filter(({ knownId }) => knownId).length >= PROOF_OF_OVERLAP;
  const inFile = countBy(lines, slotOf);
  const storedByDay = groupBy(stored, 'date');
  const isWhole = (/** @type {string} */ date) =>
    Object.entries(countBy(storedByDay[date], slotOf)).every(([slot, count]) => inFile[slot] >= count);
  const wholeDays = new Set(Object.keys(storedByDay).filter(isWhole));
  const isRepeated = (/** @type {string} */ date) => isOverlapping && wholeDays.has(date);
  // An erased line has no words left to tell by.
  pair('knownId', inSlot, ({ date, text }, _, { namesDiffer }) =>
    text === null ? wholeDays.has(date) : isRepeated(date) && !namesDiffer,
  );

  const { firstDate, lastDate } = periodOf(lines);
  /** @type {Test} */
  const isShifted = (earlier, later, { isContained }) =>
    isContained && earlier.format !== format && daysApart(earlier.date, later.date) <= SHIFT_DAYS;
  const shouldBeInFile = (/** @type {Earlier} */ { date }) => date > firstDate && date < lastDate;
  pair('knownId', ofAmount, (earlier, ...rest) => shouldBeInFile(earlier) && isShifted(earlier, ...rest));

  pair('twinId', inSlot, ({ date }, _, { namesDiffer, sharesName }) => isRepeated(date) || sharesName || !namesDiffer);
  pair('twinId', ofAmount, isShifted);
  return incoming.map(({ knownId, twinId }) => ({ knownId, twinId }));
}

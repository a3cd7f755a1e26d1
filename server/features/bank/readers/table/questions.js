// What a table can leave open: the order of day and month, and which way the money goes.
import uniq from 'lodash/uniq.js';
import { foldText } from '#domain/words.js';
import { textOf } from '#server/tables/cells.js';
import { dateReader } from '#server/tables/dates.js';
import { orNull } from './cells.js';

/** @import { Cell } from '#server/tables/cells.js' */
/** @import { Line, Question } from '#server/features/bank/readers/statement.js' */

/** @typedef {(question: Question) => string | undefined} Ask Gives the answer, or notes that there is none yet. */

const ORDERS = /** @type {const} */ (['dayFirst', 'monthFirst']);
const MONEY_OUT =
  /^(?:prlv|prelevement|prelvt|cb|carte|paiement (?:par )?(?:carte|cb)|achat|retrait|frais|commission|cotis\w*|vir\w* (?:\w+ )?(?:emis|vers)|rejet|direct debit)\b(?!.*\b(?:emis|remise|rembours\w*)\b)/;
const MONEY_IN =
  /^(?:vir\w* (?:\w+ )?(?:recu|de|en votre faveur)|remise|rem chq|vir\w* (?:sepa |inst )?(?:m|mr|mme|mlle))\b/;

/** @param {(string | null)[]} dates */
function daysSpanned(dates) {
  const times = dates.map((date) => Date.parse(date ?? '')).filter(Number.isFinite);
  return times.reduce((a, b) => Math.max(a, b), -Infinity) - times.reduce((a, b) => Math.min(a, b), Infinity);
}

/**
 * A day past the 12th settles the order. Without one, a French file has the day first, unless its dates would lie
 * closer together the other way, as they do once an American spreadsheet has saved it.
 * @param {Cell[]} cells
 * @param {boolean} isFrench
 * @param {Ask} ask
 */
export function findDateOrder(cells, isFrench, ask) {
  const values = uniq(cells);
  const [dayFirst, monthFirst] = ORDERS.map((order) => dateReader([], order)).map((read) =>
    values.map((cell) => orNull(() => read(cell))),
  );
  if (dayFirst.some((date, index) => date && !monthFirst[index])) return 'dayFirst';
  if (monthFirst.some((date, index) => date && !dayFirst[index])) return 'monthFirst';
  const doubtful = dayFirst.findIndex((date, index) => date !== monthFirst[index]);
  if (doubtful < 0 || (isFrench && daysSpanned(dayFirst) <= daysSpanned(monthFirst))) return 'dayFirst';
  const answer = ask({
    id: 'dateOrder',
    example: textOf(values[doubtful]),
    choices: ORDERS.map((value, index) => ({ value, example: String([dayFirst, monthFirst][index][doubtful]) })),
  });
  return answer === 'monthFirst' ? answer : 'dayFirst';
}

/**
 * A lone column of amounts has money in positive. That is in doubt when the wordings say otherwise: the bank may have
 * dropped the signs, or accounting software turned them round.
 * @param {Line[]} lines
 * @param {Ask} ask
 * @returns {(line: Line) => number} The line's true amount.
 */
export function findSigns(lines, ask) {
  const readsAsOut = (/** @type {Line} */ { text }) =>
    MONEY_OUT.test(foldText(text)) || /^vir\w* (?:\w+ )?emis/i.test(text);
  const readsAsIn = (/** @type {Line} */ { text }) => MONEY_IN.test(foldText(text));
  const contrary = lines.filter((line) => (line.amountCents > 0 ? readsAsOut : readsAsIn)(line));
  const agreeing = lines.filter((line) => (line.amountCents > 0 ? readsAsIn : readsAsOut)(line));
  const isUnsigned = lines.every(({ amountCents }) => amountCents > 0);
  if (contrary.length <= (isUnsigned ? 0 : agreeing.length)) return ({ amountCents }) => amountCents;

  const [{ text, amountCents: cents }] = contrary;
  const figure = (/** @type {number} */ amount) => `${amount > 0 ? '+' : ''}${(amount / 100).toFixed(2)}`;
  const answer = ask({
    id: 'sign',
    example: `${text.slice(0, 60)} ${(cents / 100).toFixed(2)}`,
    choices: [
      { value: 'asWritten', example: figure(cents) },
      { value: isUnsigned ? 'byWording' : 'reversed', example: figure(-cents) },
    ],
  });
  return (line) => (answer === 'reversed' || (answer === 'byWording' && readsAsOut(line)) ? -1 : 1) * line.amountCents;
}

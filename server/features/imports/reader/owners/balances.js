import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { readAmount, readSide } from '#server/tables/amounts.js';
import { finding, Unreadable } from '#server/tables/findings.js';

/**
 * @import { Cell } from '#server/tables/cells.js'
 * @import { Notes, RowReader } from '#server/features/imports/reader/rowReader.js'
 * @import { Corrections } from '#server/features/imports/reader/reading.js'
 * @import { Holder } from './holders.js'
 */

/** @param {Cell} cell */
function readBoundedAmount(cell) {
  if (typeof cell === 'string' && /^(?:[àa] jour|sold[ée]|- ?€)$/i.test(cell)) return { cents: 0, side: null };
  const amount = readAmount(cell);
  if (Math.abs(amount.cents) > MAX_AMOUNT_CENTS) throw new Unreadable('tooLarge', { max: MAX_AMOUNT_CENTS / 100 });
  return amount;
}

/**
 * A row's balance, owed being positive. A sign that the file does not explain is asked about, once.
 * @param {RowReader} reader
 * @param {Corrections} corrections
 * @returns {number | null}
 */
export function readBalance({ one, columnsOf, ask }, { positiveBalance }) {
  const signed = (/** @type {'debit' | 'credit'} */ side, /** @type {number} */ cents) =>
    side === 'debit' ? cents : 0 - cents;

  const sided = /** @type {const} */ (['debit', 'credit']).map((role) =>
    one(role, (cell) => {
      const { cents, side } = readBoundedAmount(cell);
      // Under a lone "Solde dû", a minus is a credit. Elsewhere it may repeat the heading or reverse it.
      if (cents < 0 && (side || role === 'credit' || columnsOf('credit').length > 0))
        throw new Unreadable('negativeBalance');
      return signed(side ?? role, cents);
    }),
  );
  const balance = one('balance', (cell) => {
    const amount = readBoundedAmount(cell);
    const side = amount.side ?? one('balanceSide', readSide);
    if (side || amount.cents === 0) return signed(side ?? 'debit', Math.abs(amount.cents));
    ask('positiveBalance', 'balanceSign', { column: columnsOf('balance')[0].heading, value: String(cell) });
    return positiveBalance ? signed(positiveBalance === 'owed' ? 'debit' : 'credit', amount.cents) : null;
  });
  if (balance !== null) return balance;
  return sided.every((cents) => cents === null) ? null : sum(sided.map((cents) => cents ?? 0));
}

const amountsOf = (/** @type {Holder[]} */ holders) => holders.flatMap(({ balanceCents }) => balanceCents || []);

/**
 * Lists repeat an owner's balance on each of their rows, so it counts once. Amounts that differ may be each lot's.
 * @param {Holder[][]} lots The rows of each of an owner's lots.
 * @param {string} name
 * @param {Notes} notes
 * @param {Corrections} corrections
 */
export function balanceOf(lots, name, { problems, ask }, { balancesPerLot }) {
  const isShared = (/** @type {Holder[]} */ holders) =>
    uniq(amountsOf(holders)).length > 1 ||
    (amountsOf(holders).length > 0 && uniq(holders.flatMap(({ code }) => code ?? [])).length > 1);
  const shared = lots.find(isShared);
  if (shared) problems.push(finding('jointBalances', { row: shared[0].row, value: name }));

  const amounts = lots.flatMap((holders) => amountsOf(holders)[0] ?? []);
  if (uniq(amounts).length > 1) ask('balancesPerLot', 'balancesDiffer', { row: lots[0][0].row, value: name });
  return balancesPerLot ? sum(amounts) : (amounts[0] ?? 0);
}

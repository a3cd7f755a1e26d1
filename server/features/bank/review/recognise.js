// Which lines staff have already entered by hand. A receipt is offered to one line at most.
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import { daysApart, isNear } from '#domain/accounting/bankLines.js';
import { totalOf } from '#domain/accounting/calls.js';

/** @import { EnteredReceipt } from '#domain/schemas/money/bankLines.js' */

/**
 * @typedef {object} MatchedLine
 * @property {string} date
 * @property {number} amountCents
 * @property {boolean} isTaken It is something else, and gets no offer.
 * @property {{ kind: string, ownerAccountId: string | null, isSure: boolean, otherIds: string[] }} match
 */

/** Further apart, it may be the same owner's payment of another week. */
const SURE_DAYS = 4;

/**
 * @param {MatchedLine[]} lines
 * @param {EnteredReceipt[]} receipts
 * @returns {({ receiptIds: string[], isSure: boolean } | undefined)[]}
 */
export function recogniseReceipts(lines, receipts) {
  const free = new Set(receipts);
  const byAmount = groupBy(receipts, 'amountCents');
  const byOwnerAndAmount = groupBy(
    receipts.flatMap((receipt) =>
      receipt.ownerAccountIds.map((id) => ({ key: `${id} ${receipt.amountCents}`, receipt })),
    ),
    'key',
  );
  /** @type {Map<MatchedLine, { receiptIds: string[], isSure: boolean }>} */
  const offers = new Map();

  /** @param {(line: MatchedLine) => EnteredReceipt[]} choose @param {boolean} [canBeSure] */
  function offer(choose, canBeSure = false) {
    for (const line of lines) {
      if (line.isTaken || offers.has(line) || line.amountCents <= 0 || line.match.kind === 'payout' || free.size === 0)
        continue;
      const chosen = choose(line);
      if (chosen.length === 0) continue;
      for (const receipt of chosen) free.delete(receipt);
      const isSure = canBeSure && line.match.isSure && chosen[0].method === 'transfer';
      offers.set(line, { receiptIds: chosen.map(({ id }) => id), isSure });
    }
  }
  /** @param {MatchedLine} line @param {EnteredReceipt[]} among */
  function closest(line, among, days = Infinity) {
    const gap = (/** @type {EnteredReceipt} */ { date }) => daysApart(date, line.date);
    const found = minBy(
      among.filter((receipt) => free.has(receipt) && isNear(receipt, line) && gap(receipt) <= days),
      gap,
    );
    return found ? [found] : [];
  }
  /** @param {MatchedLine} line @param {(string | null)[]} ids */
  const ofOwners = ({ amountCents }, ids) =>
    ids.flatMap((id) => byOwnerAndAmount[`${id} ${amountCents}`] ?? []).map(({ receipt }) => receipt);

  // The closest in time first, so that a line does not take the receipt of the same owner's next one.
  for (const days of [0, 1, SURE_DAYS, Infinity]) {
    offer((line) => closest(line, ofOwners(line, [line.match.ownerAccountId]), days), days <= SURE_DAYS);
  }
  offer((line) => (line.match.isSure ? [] : closest(line, ofOwners(line, line.match.otherIds))));

  const cheques = receipts.filter(({ method }) => method === 'cheque');
  offer((line) => {
    if (line.match.kind !== 'cheques') return [];
    const near = cheques.filter((cheque) => free.has(cheque) && isNear(cheque, line));
    const earlier = near.filter(({ date }) => date <= line.date);
    const deposits = [earlier, near, ...Object.values(groupBy(near, 'date')).reverse()];
    return deposits.find((deposit) => totalOf(deposit) === line.amountCents) ?? [];
  });
  offer((line) => {
    const { ownerAccountId, kind } = line.match;
    if (ownerAccountId) return [];
    const method = kind === 'cheques' ? 'cheque' : 'transfer';
    return closest(
      line,
      (byAmount[line.amountCents] ?? []).filter((receipt) => receipt.method === method),
    );
  });
  return lines.map((line) => offers.get(line));
}

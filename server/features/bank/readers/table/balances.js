import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { looseEndsOf } from '#server/features/bank/readers/accounts.js';

/** @import { Line } from '#server/features/bank/readers/statement.js' */

/** @typedef {{ row: number, line: Line, balanceCents: number | null }} Entry */
/** @typedef {{ kind: string, cents: number, date: string | null }} Stated A balance on a row of its own. */

/** @param {Entry[][]} groups Each ends on one balance. */
function follow(groups) {
  const steps = [];
  for (const group of groups) {
    const balances = uniq(group.flatMap(({ balanceCents }) => balanceCents ?? []));
    if (balances.length !== 1) return null;
    steps.push({ row: group[0].row, before: balances[0] - sumBy(group, 'line.amountCents'), after: balances[0] });
  }
  return looseEndsOf(steps);
}

/**
 * Follows a column of balances, which banks fill for each line or for each day. One that never moves is the balance on
 * the day of the export, and proves nothing.
 * @param {Entry[]} entries
 * @returns {{ openingCents?: number, closingCents?: number, brokenRow?: number } | null} Null with no such column.
 */
export function followBalances(entries) {
  if (uniq(entries.flatMap(({ balanceCents }) => balanceCents ?? [])).length < 2) return null;
  const chains = [entries.map((entry) => [entry]), Object.values(groupBy(entries, 'line.date'))].flatMap(
    (groups) => follow(groups) ?? [],
  );
  const [best] = sortBy(chains, 'starts.length');
  if (!best) return null;
  if (best.starts.length < 2) return { openingCents: best.starts[0]?.before, closingCents: best.ends[0]?.after };
  const isNewestFirst = entries[0].line.date > entries[entries.length - 1].line.date;
  return { brokenRow: best.starts[isNewestFirst ? 0 : 1].row };
}

/**
 * Two rows that only say "Solde au…" are told apart by their dates.
 * @param {Stated[]} stated
 */
export function statedBalances(stated) {
  const inOrder = sortBy(stated, 'date');
  const plain = inOrder.filter(({ kind }) => kind === 'balance');
  const closing = inOrder.findLast(({ kind }) => kind === 'closing') ?? plain.at(-1);
  const isEarlier = (/** @type {Stated} */ { date }) => date && closing?.date && date < closing.date;
  const opening = inOrder.find(({ kind }) => kind === 'opening') ?? plain.find(isEarlier);
  return { opening, closing };
}

// Which debits a line of the building's bank statement could be about.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { totalOf } from '#domain/accounting/calls.js';
import { REJECTION_CODES } from '#domain/accounting/debits.js';
import { addDays } from '#domain/dates.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { selectDebits } from './queries.js';
import { endToEndIdOf } from './references.js';

/** @import { Db } from '#server/db/database.js' */

/** @typedef {Awaited<ReturnType<typeof findSentDebits>>} SentDebits */

const DAYS_EARLY = 3;
const DAYS_LATE = 10;
/** A debit can be disputed for 13 months. */
const DAYS_TO_RETURN = 430;

/** Banks drop punctuation and change case. @param {string} text */
const squeeze = (text) => text.replace(/[^a-z\d]/gi, '').toUpperCase();

/**
 * Read once for a statement, whose lines are then matched with no query.
 * @param {Db} db
 * @param {{ buildingId: string, from: string, to: string }} statement
 */
export async function findSentDebits(db, { buildingId, from, to }) {
  const debits = await selectDebits(db)
    .select(['isFirst', 'debitRuns.id as sentIn'])
    .where('debits.buildingId', '=', buildingId)
    .where('debitRuns.date', '>=', addDays(from, -DAYS_TO_RETURN))
    .where('debitRuns.date', '<=', addDays(to, DAYS_EARLY))
    .orderBy('debitRuns.date', 'desc')
    .orderBy('debits.id')
    .execute();

  // A bank credits a whole run, or its first and its recurring debits apart, with or without those already rejected.
  const sets = Object.values(groupBy(debits, 'sentIn')).flatMap((run) => {
    const blocks = [run, ...partition(run, 'isFirst')];
    const sums = [...blocks, ...blocks.map((block) => block.filter(({ status }) => status !== 'rejected'))];
    const all = [...sums, ...run.map((debit) => [debit])].filter((set) => set.length > 0);
    return uniqBy(all, (set) => idsOf(set).join()).map((set) => ({ set, isRun: sums.includes(set) }));
  });
  const credits = sets.map(({ set, isRun }) => ({
    kind: /** @type {'run' | 'debit'} */ (isRun ? 'run' : 'debit'),
    runId: String(set[0].runId),
    date: set[0].date,
    debitIds: idsOf(set),
    amountCents: totalOf(set),
    isConfirmed: set.every(({ status }) => status !== 'running'),
    debit: set.length === 1 ? set[0] : null,
  }));
  return { credits: groupBy(credits, 'amountCents'), debits: groupBy(debits, 'amountCents') };
}

/** @param {string} text @param {{ id: string, mandateReference: string }} debit */
function namedBy(text, debit) {
  if (squeeze(text).includes(endToEndIdOf(debit))) return /** @type {const} */ ('endToEndId');
  const reference = [...squeeze(debit.mandateReference)].join('[^a-z\\d]?');
  return reference && new RegExp(`(?<![a-z\\d])${reference}(?![a-z\\d])`, 'i').test(text)
    ? /** @type {const} */ ('mandateReference')
    : null;
}

/**
 * The runs, then the single debits, that money in could be. An owner's transfer can have the same amount as a debit.
 * @param {SentDebits} sent
 * @param {{ amountCents: number, date: string, text?: string }} line
 */
export const matchDebitCredit = ({ credits }, { amountCents, date, text = '' }) =>
  (credits[amountCents] ?? [])
    .filter((credit) => addDays(credit.date, -DAYS_EARLY) <= date && date <= addDays(credit.date, DAYS_LATE))
    .map((credit) => {
      const evidence = credit.debit && namedBy(text, credit.debit);
      return { ...credit, evidence, isNamed: Boolean(evidence) };
    })
    .sort((a, b) => Number(b.kind === 'run') - Number(a.kind === 'run'));

/**
 * The debits that money out could be the return of, on the strongest evidence that any has, the latest first.
 * @param {SentDebits} sent
 * @param {{ amountCents: number, date: string, text: string, ownerAccountId?: string | null }} line Of either sign.
 */
export function matchReturnedDebit({ debits }, { amountCents, date, text, ownerAccountId }) {
  const alike = (debits[Math.abs(amountCents)] ?? []).filter((debit) => addDays(debit.date, -DAYS_EARLY) <= date);
  const found = groupBy(
    alike,
    (debit) => namedBy(text, debit) ?? (debit.ownerAccountId === ownerAccountId ? 'owner' : 'amount'),
  );
  const evidence = /** @type {const} */ (['endToEndId', 'mandateReference', 'owner', 'amount']).find((by) => found[by]);
  if (!evidence) return null;
  const reason = REJECTION_CODES.find((code) => new RegExp(`\\b${code}\\b`, 'i').test(text)) ?? null;
  return { evidence, debits: found[evidence], reason };
}

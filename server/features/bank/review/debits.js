// Lines that pay direct debits, or return one. The debits' own functions move the money.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { totalOf } from '#domain/accounting/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { periodOf } from '#server/features/bank/period.js';
import {
  confirmDebits,
  findSentDebits,
  matchDebitCredit,
  matchReturnedDebit,
  rejectDebit,
  unconfirmDebits,
  unrejectDebit,
} from '#server/features/money/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Act } from '#server/features/bank/telling.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Accepted } from './confirm.js' */
/** @import { DebitCandidate } from './debitProposals.js' */

/** @typedef {Pick<import('./proposals.js').Line, 'date' | 'amountCents' | 'text' | 'endToEndId' | 'mandateReference' | 'returnReason'> & { kind: string }} Line */

const MAX_CANDIDATES = 200;

/**
 * The building's debits around these lines, and which of them a line already pays or returns.
 * @param {Db} db
 * @param {string} buildingId
 * @param {{ date: string }[]} lines
 */
async function findDebits(db, buildingId, lines) {
  const { firstDate: from, lastDate: to } = periodOf(lines);
  const sent = await findSentDebits(db, { buildingId, from, to });
  const byId = keyBy(Object.values(sent.debits).flat(), 'id');
  const links = await db
    .selectFrom('bankLineDebits')
    .selectAll()
    .where('debitId', '=', anyOf(Object.keys(byId)))
    .execute();
  const [returned, paid] = partition(links, 'isReturn').map((some) => new Set(some.map(({ debitId }) => debitId)));
  return { sent, byId, takenFor: (/** @type {Line} */ { amountCents }) => (amountCents < 0 ? returned : paid) };
}

/** @param {Line} line */
const withReferences = ({ date, amountCents, text, endToEndId, mandateReference, returnReason }) => ({
  date,
  amountCents,
  text: [returnReason, text, endToEndId, mandateReference].filter(Boolean).join(' '),
});

/**
 * @param {Awaited<ReturnType<typeof findSentDebits>>} sent
 * @param {Line} line
 * @returns {DebitCandidate[]}
 */
function candidatesOf(sent, line) {
  if (line.kind === 'payout' || line.kind === 'cheques') return [];
  if (line.amountCents > 0) {
    return matchDebitCredit(sent, withReferences(line)).map(
      ({ debitIds, date, debit, evidence, isNamed, isConfirmed }) => ({
        debitIds,
        date,
        ownerAccountId: debit?.ownerAccountId ?? null,
        ownerName: debit?.ownerName ?? '',
        isNamed,
        hasOwnId: evidence === 'endToEndId',
        isRecorded: isConfirmed,
        isRejected: debit?.status === 'rejected',
      }),
    );
  }
  const found = matchReturnedDebit(sent, withReferences(line));
  const isNamed = found?.evidence === 'endToEndId' || found?.evidence === 'mandateReference';
  // A supplier's bill may happen to have a debit's amount.
  if (!found || !(isNamed || line.kind === 'debitReturn')) return [];
  return found.debits.map(({ id, date, ownerAccountId, ownerName, status }) => ({
    debitIds: [id],
    date,
    ownerAccountId,
    ownerName,
    isNamed,
    hasOwnId: found.evidence === 'endToEndId',
    isRecorded: status === 'rejected',
    isRejected: status === 'rejected',
  }));
}

/**
 * For each line, the debits that it could be.
 * @param {Db} db
 * @param {string} buildingId
 * @param {Line[]} lines
 */
export async function findDebitCandidates(db, buildingId, lines) {
  if (lines.length === 0) return [];
  const { sent, takenFor } = await findDebits(db, buildingId, lines);
  const found = [];
  for (const line of lines) {
    const all = candidatesOf(sent, line);
    // One that is named rules out the others, even if another line has it.
    const likely = all.some(({ isNamed }) => isNamed) ? all.filter(({ isNamed }) => isNamed) : all;
    found.push(
      likely.filter(({ debitIds }) => !debitIds.some((id) => takenFor(line).has(id))).slice(0, MAX_CANDIDATES),
    );
    if (all.length > 0) await letRequestsIn();
  }
  return found;
}

/**
 * Confirms or rejects each line's debits, unless staff already have: the line then only stands for them.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Act} act
 * @param {Accepted[]} decisions
 * @returns {Promise<Accepted[]>} Those whose debits are as they were seen.
 */
export async function applyDebitLines(trx, portal, { staffId }, decisions) {
  if (decisions.length === 0) return [];
  const lines = decisions.map(({ line }) => line);
  const { sent, byId, takenFor } = await findDebits(trx, lines[0].buildingId, lines);
  const today = parisDateOf(portal.now());
  const done = [];
  for (const decision of decisions) {
    const { line, debitIds } = decision;
    const taken = takenFor(line);
    const debits = debitIds.flatMap((id) => (taken.has(id) ? [] : (byId[id] ?? [])));
    if (debits.length < debitIds.length || totalOf(debits) !== Math.abs(line.amountCents)) continue;
    const isReturn = line.amountCents < 0;
    const date = line.date < today ? line.date : today;
    const appliedIds = isReturn ? [] : await confirmDebits(trx, portal, { debitIds, date, staffId });
    for (const debitId of isReturn ? debitIds : []) {
      const reason = matchReturnedDebit(sent, withReferences(line))?.reason;
      if (await rejectDebit(trx, portal, { debitId, reason, date, staffId })) appliedIds.push(debitId);
    }
    await sql`
      insert into bank_line_debits (line_id, debit_id, is_return, is_applied)
      select ${line.id}, id, ${isReturn}, id in (select unnest(${appliedIds}::uuid[]))
      from unnest(${debitIds}::uuid[]) as id`.execute(trx);
    for (const id of debitIds) taken.add(id);
    done.push(decision);
  }
  return done;
}

/**
 * Takes back what these lines did to debits, and nothing that staff had done before.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Act} act
 * @param {string[]} lineIds
 */
export async function undoDebitLines(trx, portal, { staffId }, lineIds) {
  const links = await trx.deleteFrom('bankLineDebits').where('lineId', '=', anyOf(lineIds)).returningAll().execute();
  const applied = links.filter(({ isApplied }) => isApplied);
  const [returns, credits] = partition(applied, 'isReturn').map((some) => some.map(({ debitId }) => debitId));
  for (const debitId of returns) await unrejectDebit(trx, portal, { debitId, staffId });
  if (credits.length > 0) await unconfirmDebits(trx, portal, { debitIds: credits, staffId });
}

import { sql } from 'kysely';
import { totalOf } from '#domain/accounting/calls.js';
import { anyOf } from '#server/db/anyOf.js';
import { freePartsOf } from '#server/features/money/ledger/parts.js';
import { passToHolders } from './handOver.js';
import { alreadyProcessing, assertInNoRun, idsOf, lockCallsWhere, moveCalls } from './status.js';
import { IS_UNPAID } from './summary.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * @template {{ dueDate: CalendarDate }} UnpaidCall
 * @param {UnpaidCall[]} calls
 * @param {CalendarDate} saleDate
 */
const divideAt = (calls, saleDate) => ({
  passing: calls.filter((call) => call.dueDate >= saleDate),
  staying: calls.filter((call) => call.dueDate < saleDate),
});

/** @param {Db} db @param {string[]} holdingIds */
const selectCallLines = (db, holdingIds) =>
  db
    .selectFrom('calls')
    .innerJoin('holdings', 'holdings.id', 'calls.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select(['calls.id', 'label', 'number as lotNumber', 'amountCents', 'dueDate'])
    .where('holdingId', '=', anyOf(holdingIds))
    .orderBy('dueDate')
    .orderBy('position')
    .orderBy('calls.id');

/**
 * The unpaid calls that would pass to the buyer, and those that would stay the seller's debt.
 * @param {Db} db
 * @param {string[]} holdingIds
 * @param {CalendarDate} saleDate
 */
export async function previewCallHandOver(db, holdingIds, saleDate) {
  const lines = selectCallLines(db, holdingIds);
  const parts = divideAt(await lines.where(IS_UNPAID).execute(), saleDate);
  const underWay = await lines.select('debitId').where('status', '=', 'processing').execute();
  const isProcessing = underWay.some(({ debitId, dueDate }) => !debitId || dueDate >= saleDate);
  return { ...parts, passingCents: totalOf(parts.passing), stayingCents: totalOf(parts.staying), isProcessing };
}

/** @param {Db} trx @param {string[]} holdingIds */
export const lockCallsOf = (trx, holdingIds) =>
  lockCallsWhere(trx, (eb) => eb.and([eb('holdingId', '=', anyOf(holdingIds)), IS_UNPAID]));

/**
 * Locks the seller's unpaid calls, and gives those that pass to the buyer.
 * @param {Db} trx
 * @param {string[]} holdingIds
 * @param {CalendarDate} saleDate
 */
export async function lockPassingCalls(trx, holdingIds, saleDate) {
  const calls = await lockCallsOf(trx, holdingIds);
  if (calls.some((call) => call.status === 'processing' && !call.debitId)) throw alreadyProcessing();
  const { passing } = divideAt(calls, saleDate);
  assertInNoRun(passing);
  return passing;
}

/**
 * What the seller would owe again if a sale were cancelled.
 * @param {Db} db
 * @param {string[]} boughtIds
 */
export const findCallsToReturn = (db, boughtIds) =>
  selectCallLines(db, boughtIds).where('status', '<>', 'cancelled').execute();

/**
 * Leaves no money on the buyer's holdings. Call it once the seller's are current again. Credit that had settled a call
 * is the buyer's again, and so are their failed and reversed payments.
 * @param {Db} trx
 * @param {import('#server/portal.js').Portal} portal
 * @param {{ soldId: string, boughtId: string }[]} pairs
 */
export async function returnCalls(trx, portal, pairs) {
  const boughtIds = pairs.map(({ boughtId }) => boughtId);
  const callIds = idsOf(await findCallsToReturn(trx, boughtIds));
  await freePartsOf(trx, callIds);
  await moveCalls(trx, callIds, 'open');
  await passToHolders(trx, portal, callIds);
  await trx
    .updateTable('payments')
    .set({ callId: null, holdingId: null })
    .where('holdingId', '=', anyOf(boughtIds))
    .execute();
  // Withdrawn calls, which count in no balance.
  await sql`
    update calls set holding_id = holdings.id, owner_account_id = holdings.owner_account_id
    from jsonb_to_recordset(${JSON.stringify(pairs)}::jsonb) as pairs ("soldId" uuid, "boughtId" uuid)
    join holdings on holdings.id = "soldId" where holding_id = "boughtId"`.execute(trx);
}

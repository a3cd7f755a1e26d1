import { totalOf } from '#domain/calls.js';
import { alreadyProcessing, lockCallsWhere } from './status.js';
import { IS_UNPAID } from './summary.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * @template {{ status: string, dueDate: CalendarDate }} UnpaidCall
 * @param {UnpaidCall[]} calls
 * @param {CalendarDate} saleDate
 */
const divideAt = (calls, saleDate) => ({
  passing: calls.filter((call) => call.dueDate >= saleDate),
  staying: calls.filter((call) => call.dueDate < saleDate),
  isProcessing: calls.some((call) => call.status === 'processing'),
});

/**
 * The unpaid calls that would pass to the buyer, and those that would stay the seller's debt.
 * @param {Db} db
 * @param {string} holdingId
 * @param {CalendarDate} saleDate
 */
export async function previewCallHandOver(db, holdingId, saleDate) {
  const calls = await db
    .selectFrom('calls')
    .select(['id', 'label', 'amountCents', 'dueDate', 'status'])
    .where('holdingId', '=', holdingId)
    .where(IS_UNPAID)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
  const parts = divideAt(calls, saleDate);
  return { ...parts, passingCents: totalOf(parts.passing), stayingCents: totalOf(parts.staying) };
}

/**
 * Locks the seller's unpaid calls, and gives those that pass to the buyer.
 * @param {Db} trx
 * @param {string} holdingId
 * @param {CalendarDate} saleDate
 */
export async function lockPassingCalls(trx, holdingId, saleDate) {
  const calls = await lockCallsWhere(trx, (eb) => eb.and([eb('holdingId', '=', holdingId), IS_UNPAID]));
  const { passing, isProcessing } = divideAt(calls, saleDate);
  if (isProcessing) throw alreadyProcessing();
  return passing;
}

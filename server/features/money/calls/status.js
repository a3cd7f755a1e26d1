import { sql } from 'kysely';
import { isPayable, statusesLeadingTo } from '#domain/accounting/calls.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { moneyVisibleTo } from '#server/features/money/visibility.js';
import { ApiError, notFound } from '#server/http/errors.js';

/** @import { ExpressionOrFactory, SqlBool, Updateable } from 'kysely' */
/** @import { StoredCallStatus } from '#domain/accounting/calls.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { CallsTable } from '#server/db/tables/calls.js' */
/** @import { Tables } from '#server/db/tables/index.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */

/** @typedef {ExpressionOrFactory<Tables, 'calls', SqlBool>} CallFilter */
/** @typedef {Awaited<ReturnType<typeof lockCalls>>[number]} LockedCall */

/** @param {{ id: string }[]} rows */
export const idsOf = (rows) => rows.map((row) => row.id);

/**
 * Every change of a call or a payment starts here, or with its building's lock taken in another way.
 * @param {Db} trx
 * @param {CallFilter} which
 */
export async function lockCallsWhere(trx, which) {
  const calls = trx.selectFrom('calls').where(which);
  await lockBuildings(trx, calls.select('buildingId').distinct());
  return calls
    .select([
      'id',
      'ownerAccountId',
      'holdingId',
      'buildingId',
      'label',
      'amountCents',
      'dueDate',
      'status',
      'attemptId',
      'debitId',
    ])
    .orderBy('id')
    .execute();
}

/** @param {Db} trx @param {string[]} ids */
export const lockCalls = (trx, ids) => lockCallsWhere(trx, (eb) => eb('calls.id', '=', anyOf(ids)));

/**
 * Locks the calls that a request names, and refuses it unless the user may see every one.
 * @param {Db} trx
 * @param {SignedInUser} user
 * @param {string[]} ids
 */
export async function lockVisibleCalls(trx, user, ids) {
  const calls = await lockCallsWhere(trx, (eb) =>
    eb.and([eb('calls.id', '=', anyOf(ids)), moneyVisibleTo(user, 'calls')]),
  );
  if (calls.length < new Set(ids.map((id) => id.toLowerCase())).size) throw notFound('call');
  return calls;
}

/**
 * Moves those of the locked calls that the status table allows, and resolves to their ids.
 * @param {Db} trx
 * @param {string[]} ids
 * @param {StoredCallStatus} status
 * @param {Updateable<CallsTable>} [changes]
 */
export async function moveCalls(trx, ids, status, changes) {
  const moved = await trx
    .updateTable('calls')
    .set({ status, decline: null, paidAt: null, debitId: null, debitOn: null, ...changes })
    .where('id', '=', anyOf(ids))
    .where('status', '=', anyOf(statusesLeadingTo(status)))
    .returning('id')
    .execute();
  return idsOf(moved);
}

/**
 * Frees the locked calls from an attempt that can no longer be charged. A declined call keeps its status and reason.
 * @param {Db} trx
 * @param {string} attemptId
 */
export const detachAttempt = (trx, attemptId) =>
  trx
    .updateTable('calls')
    .set({ attemptId: null, heldCents: 0, status: sql`case status when 'processing' then 'open' else status end` })
    .where('attemptId', '=', attemptId)
    .execute();

export const alreadyProcessing = () =>
  new ApiError(409, 'already_processing', 'A card payment is under way for this call.');

const debitUnderWay = () => new ApiError(409, 'debit_under_way', 'A direct debit is under way for this call.');

/** The bank will take what its file says, whatever is done here. @param {LockedCall[]} calls */
export function assertInNoRun(calls) {
  if (calls.some(({ status, debitId }) => debitId && status === 'processing')) throw debitUnderWay();
}

/** @param {LockedCall[]} calls */
export function assertUnsettled(calls) {
  if (calls.some((call) => call.status === 'paid'))
    throw new ApiError(409, 'already_paid', 'This call is already paid.');
  if (calls.some((call) => call.status === 'cancelled'))
    throw new ApiError(409, 'call_withdrawn', 'This call was withdrawn.');
}

/** @param {LockedCall[]} calls */
export function assertPayable(calls) {
  assertUnsettled(calls);
  if (calls.some((call) => call.debitId)) throw new ApiError(409, 'paid_by_debit', 'This call will be debited.');
  if (!calls.every((call) => isPayable(call.status))) throw alreadyProcessing();
}

/** Each co-ownership has its own bank account. @param {LockedCall[]} calls */
export function assertOneBuilding(calls) {
  if (calls.some((call) => call.buildingId !== calls[0].buildingId)) {
    throw new ApiError(400, 'several_buildings', 'One payment settles calls of one building only.');
  }
}

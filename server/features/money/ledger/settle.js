import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { totalOf } from '#domain/accounting/calls.js';
import { allocate, callsSettledBy } from '#domain/accounting/settlement.js';
import { parisDateOf, parisInstant } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { idsOf, moveCalls } from '#server/features/money/calls/status.js';
import { IS_UNPAID } from '#server/features/money/calls/summary.js';
import { cutParts, findWaitingParts, IS_WAITING } from './parts.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} db
 * @param {string[]} accountIds
 */
export const findUnpaidCalls = (db, accountIds) =>
  db
    .selectFrom('calls')
    .select(['id', 'ownerAccountId', 'amountCents', 'dueDate', 'status', 'attemptId', 'debitId', 'heldCents'])
    .where('ownerAccountId', '=', anyOf(accountIds))
    .where(IS_UNPAID)
    .execute();

/**
 * Credit that no card payment or debit is counting on.
 * @param {{ amountCents: number }[]} parts
 * @param {{ heldCents: number }[]} unpaid
 */
export const freeCreditOf = (parts, unpaid) => Math.max(0, totalOf(parts) - sumBy(unpaid, 'heldCents'));

/**
 * @param {Db} db
 * @param {string} accountId
 */
export const findFreeCredit = async (db, accountId) =>
  freeCreditOf(await findWaitingParts(db, [accountId]), await findUnpaidCalls(db, [accountId]));

/**
 * Spends the accounts' credit on their unpaid calls. Whatever adds credit or a call ends with it, under the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} accountIds
 * @param {object} [options]
 * @param {{ id: string, callId: string | null }[]} [options.arrived] Parts that have just come, with the call that each
 *   is meant for.
 * @param {string[]} [options.namedIds] Calls to settle first.
 * @param {string} [options.date] The day on which the money came.
 * @returns {Promise<string[]>} The calls that it settled.
 */
export async function settleAccounts(trx, portal, accountIds, { arrived = [], namedIds = [], date } = {}) {
  const partsByAccount = groupBy(await findWaitingParts(trx, accountIds), 'ownerAccountId');
  const creditors = Object.keys(partsByAccount);
  if (creditors.length === 0) return [];
  const callsByAccount = groupBy(await findUnpaidCalls(trx, creditors), 'ownerAccountId');
  const meantFor = new Map(arrived.map(({ id, callId }) => [id, callId]));
  const named = new Set([...namedIds, ...meantFor.values()]);

  const plans = Object.entries(callsByAccount).map(([accountId, unpaid]) => {
    const parts = partsByAccount[accountId].map((part) => ({ ...part, useId: meantFor.get(part.id) }));
    const fresh = parts.filter(({ id }) => meantFor.has(id));
    const earlier = parts.filter(({ id }) => !meantFor.has(id));
    const ownNamed = idsOf(unpaid).filter((id) => named.has(id));
    const settled = callsSettledBy(totalOf(fresh) + freeCreditOf(earlier, unpaid), unpaid, ownNamed);
    return { settled, pieces: allocate(parts, settled) };
  });
  const callIds = plans.flatMap(({ settled }) => idsOf(settled));
  if (callIds.length === 0) return [];

  const pieces = plans.flatMap((plan) => plan.pieces);
  await cutParts(trx, pieces, 'call');
  const now = portal.now();
  return moveCalls(trx, callIds, 'paid', {
    paidAt: date && date < parisDateOf(now) ? parisInstant(date, '12:00') : now,
  });
}

/**
 * An upgrade turns surplus money into credit and leaves every status as it was. This lets that credit settle its calls.
 * @param {Portal} portal
 */
export async function settleIdleCredit(portal) {
  const accounts = await portal.db
    .selectFrom('payments')
    .select(['ownerAccountId', 'buildingId'])
    .where(IS_WAITING)
    .groupBy(['ownerAccountId', 'buildingId'])
    .having((eb) =>
      eb(
        eb.fn.sum('amountCents'),
        '>=',
        eb
          .selectFrom('calls')
          .select('calls.amountCents')
          .whereRef('calls.ownerAccountId', '=', 'payments.ownerAccountId')
          .where(IS_UNPAID)
          .orderBy('dueDate')
          .orderBy('calls.amountCents')
          .limit(1),
      ),
    )
    .execute();
  for (const { ownerAccountId, buildingId } of accounts) {
    await portal.db.transaction().execute(async (trx) => {
      await lockBuildings(trx, [buildingId]);
      await settleAccounts(trx, portal, [ownerAccountId]);
    });
  }
}

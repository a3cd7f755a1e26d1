// A long act takes several transactions, and each person must still hear of it once.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { notify } from '#server/features/notifications/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ id: string, staffId: string, isScheduled: boolean }} Act */

export const TELLING_JOB = 'bank.tell';
/** The job is for an act that was cut off. It finds nothing to do after one that ended. */
const LONGEST_ACT_MS = 10 * 60_000;

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Act} act
 * @param {{ paymentIds: string[], isReversal: boolean }} news
 */
export async function noteUntold(trx, portal, act, { paymentIds, isReversal }) {
  if (paymentIds.length === 0) return;
  await sql`
    insert into bank_untold (act_id, payment_id, group_id, is_reversal)
    select ${act.id}, id, group_id, ${isReversal} from payments where id = any(${paymentIds}::uuid[])`.execute(trx);
  if (act.isScheduled) return;
  const startAfter = new Date(portal.now().getTime() + LONGEST_ACT_MS);
  await portal.jobs.enqueue(trx, TELLING_JOB, { actId: act.id }, { startAfter });
  act.isScheduled = true;
}

/**
 * Drops the news of receipts that are about to be taken back.
 * @param {Db} trx
 * @param {string[]} groupIds
 * @returns {Promise<Set<string>>} Those of which nobody was told.
 */
export async function forgetUntold(trx, groupIds) {
  const dropped = await trx
    .deleteFrom('bankUntold')
    .where('groupId', '=', anyOf(groupIds))
    .where('isReversal', '=', false)
    .returning('groupId')
    .execute();
  return new Set(dropped.map(({ groupId }) => groupId));
}

/**
 * @param {Portal} portal
 * @param {{ actId: string }} payload
 */
export async function tellOfAct(portal, { actId }) {
  await portal.db.transaction().execute(async (trx) => {
    const untold = await trx.deleteFrom('bankUntold').where('actId', '=', actId).returningAll().execute();
    if (untold.length === 0) return;
    const [{ isReversal, paymentId }] = untold;
    const parts = isReversal
      ? trx.selectFrom('payments').where('id', '=', anyOf(untold.map((row) => row.paymentId)))
      : trx
          .selectFrom('payments')
          .where('groupId', '=', anyOf(untold.map((row) => row.groupId)))
          .where('status', '=', 'succeeded');
    /** @type {import('kysely').RawBuilder<null>} */
    const none = sql`null::uuid`;
    const dues = parts.select([none.as('callId'), 'holdingId', 'ownerAccountId', 'buildingId', 'amountCents']);
    const { buildingId } = await trx
      .selectFrom('payments')
      .select('buildingId')
      .where('id', '=', paymentId)
      .executeTakeFirstOrThrow();
    const kind = isReversal ? 'paymentReversed' : 'paymentReceived';
    await notify(trx, portal, { kind, to: { dues }, targetType: 'balance', targetId: buildingId, params: {} });
  });
}

/**
 * Runs an act, then tells the owners what it did, even if it failed midway.
 * @template Result
 * @param {Portal} portal
 * @param {string} staffId
 * @param {(act: Act) => Promise<Result>} work
 */
export async function actThenTell(portal, staffId, work) {
  const act = { id: randomUUID(), staffId, isScheduled: false };
  try {
    return await work(act);
  } finally {
    if (act.isScheduled) await tellOfAct(portal, { actId: act.id });
  }
}

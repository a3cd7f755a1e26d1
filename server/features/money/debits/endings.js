// How a mandate ends, and comes back. The caller of each holds the building's lock.
import { sql } from 'kysely';
import { lapseDateOf } from '#domain/accounting/debits.js';
import { parisDateOf } from '#domain/dates.js';
import { announceUpcoming, dropStaleDebits } from './drop.js';
import { mailAbout } from './mail.js';
import { hasLot, LAST_USED_ON } from './queries.js';

/** @import { Mandate } from '#domain/schemas/money/debits.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {NonNullable<Mandate['ending']>} Ending */

/** @param {Db} db @param {string} accountId */
export const selectInForce = (db, accountId) =>
  db.selectFrom('mandates').select('id').where('ownerAccountId', '=', accountId).where('endedAt', 'is', null);

/** Resolves to nothing if it had ended already. @param {Db} trx @param {Portal} portal @param {string} id @param {Ending} ending */
export const markEnded = (trx, portal, id, ending) =>
  trx
    .updateTable('mandates')
    .set({ endedAt: portal.now(), ending })
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .returning('ownerAccountId')
    .executeTakeFirst();

/**
 * Its announced debits go with it. One that is with the bank cannot be stopped from here, and the e-mail says so.
 * @type {(...args: Parameters<typeof markEnded>) => Promise<void>}
 */
export async function endMandate(trx, portal, id, ending) {
  const ended = await markEnded(trx, portal, id, ending);
  if (!ended) return;
  await dropStaleDebits(trx, portal, { accountIds: [ended.ownerAccountId] });
  await mailAbout(trx, portal, { event: 'ended', mandateId: id });
}

/**
 * Brings back the account's last mandate, if it ended for a reason that turned out to be a mistake.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} accountId
 * @param {{ ending: Ending, since?: Date, mandateId?: string }} mistake
 */
export async function reviveMandate(trx, portal, accountId, { ending, since, mandateId }) {
  const last = await trx
    .selectFrom('mandates')
    .select(['id', 'ending', 'endedAt', LAST_USED_ON.as('lastUsedOn'), 'isToErase'])
    .where('ownerAccountId', '=', accountId)
    .where(hasLot(sql.val(accountId)))
    .orderBy(sql`ended_at desc nulls first`)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  if (!last?.endedAt || last.ending !== ending || last.isToErase) return;
  if ((since && last.endedAt < since) || (mandateId && last.id !== mandateId)) return;
  if (lapseDateOf(last.lastUsedOn) <= parisDateOf(portal.now())) return;
  await trx.updateTable('mandates').set({ endedAt: null, ending: null }).where('id', '=', last.id).execute();
  await mailAbout(trx, portal, { event: 'revived', mandateId: last.id });
}

/**
 * Call it once lots and their calls have gone from one account to another.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ fromId: string, intoId: string, undoesSaleOf?: Date }} change With when the sale was recorded, if it is undone.
 */
export async function followLots(trx, portal, { fromId, intoId, undoesSaleOf }) {
  const idle = await selectInForce(trx, fromId)
    .where(hasLot(sql.val(fromId)), '=', false)
    .executeTakeFirst();
  if (idle) await endMandate(trx, portal, idle.id, 'noLot');
  else await dropStaleDebits(trx, portal, { accountIds: [fromId] });
  if (undoesSaleOf) await reviveMandate(trx, portal, intoId, { ending: 'noLot', since: undoesSaleOf });
  await announceUpcoming(trx, portal, intoId);
}

/**
 * An account has one mandate: its own, or else that of the account which it takes in. Call it once the calls have moved.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ fromId: string, intoId: string }} accounts
 */
export async function mergeMandates(trx, portal, { fromId, intoId }) {
  const spare =
    (await selectInForce(trx, intoId).executeTakeFirst()) && (await selectInForce(trx, fromId).executeTakeFirst());
  if (spare) await markEnded(trx, portal, spare.id, 'merged');
  for (const table of /** @type {const} */ (['mandates', 'debits'])) {
    await trx.updateTable(table).set({ ownerAccountId: intoId }).where('ownerAccountId', '=', fromId).execute();
  }
  if (spare) await mailAbout(trx, portal, { event: 'ended', mandateId: spare.id });
  await dropStaleDebits(trx, portal, { accountIds: [intoId] });
  await announceUpcoming(trx, portal, intoId);
}

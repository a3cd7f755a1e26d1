import { sql } from 'kysely';
import { lapseDateOf } from '#domain/accounting/debits.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { dropStaleDebits } from './drop.js';
import { endMandate } from './endings.js';
import { wipeErasedMandates } from './personalData.js';
import { hasLot, LAST_USED_ON } from './queries.js';

/** No 36 months are shorter. */
const FEWEST_UNUSED_DAYS = 1092;

/**
 * Ends the mandates that have lapsed or whose last lot was deleted, and tells owners of the debits that will not go as announced.
 * @param {import('#server/portal.js').Portal} portal
 */
export async function sweepDebits(portal) {
  const { db } = portal;
  const today = parisDateOf(portal.now());
  /** @param {import('#server/db/database.js').Db} reader */
  const selectIdle = (reader) =>
    reader
      .selectFrom('mandates')
      .where('endedAt', 'is', null)
      .where(LAST_USED_ON, '<=', addDays(today, -FEWEST_UNUSED_DAYS));
  /** @param {import('#server/db/database.js').Db} reader */
  const selectWithoutLot = (reader) =>
    reader
      .selectFrom('mandates')
      .where('endedAt', 'is', null)
      .where((eb) => eb.not(hasLot(sql.ref('mandates.ownerAccountId'))));
  const buildings = await db
    .selectFrom('debits')
    .select('buildingId')
    .where('status', '=', sql.lit('announced'))
    .union(selectIdle(db).select('buildingId'))
    .union(selectWithoutLot(db).select('buildingId'))
    .execute();

  for (const { buildingId } of buildings) {
    await db.transaction().execute(async (trx) => {
      await lockBuildings(trx, [buildingId]);
      for (const { id } of await selectWithoutLot(trx).where('buildingId', '=', buildingId).select('id').execute()) {
        await endMandate(trx, portal, id, 'noLot');
      }
      const idle = selectIdle(trx).where('buildingId', '=', buildingId);
      for (const { id, lastUsedOn } of await idle.select(['id', LAST_USED_ON.as('lastUsedOn')]).execute()) {
        if (lapseDateOf(lastUsedOn) <= today) await endMandate(trx, portal, id, 'unused');
      }
      await dropStaleDebits(trx, portal, { buildingId });
    });
  }
  await wipeErasedMandates(db, portal.now());
}

import { randomUUID } from 'node:crypto';
import { parisDateOf } from '#domain/dates.js';
import { defaultTermEnd, seatRules } from '#domain/property/council.js';
import { lockBuildings } from '#server/features/buildings/locks.js';
import { selectHeldLots } from '#server/features/buildings/lots/ownership.js';
import { requireBuilding } from '#server/features/buildings/queries.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid, invalidFields } from '#server/http/errors.js';
import { requireSeat } from './queries.js';

/** @import { NewSeat } from '#domain/schemas/building/council.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ staffId: string, buildingId: string }} context
 * @param {NewSeat} seat
 */
export async function addSeat(trx, portal, { staffId, buildingId }, { id = randomUUID(), ...asked }) {
  const today = parisDateOf(portal.now());
  const { userId, startsOn = today, endsOn = defaultTermEnd(startsOn), isChair = false } = asked;
  const read = () => requireSeat(trx, id, today);
  const content = { ...asked, buildingId };
  if (await isAlreadyCreated(trx, { table: 'councilSeats', id, userId: staffId, content, read })) return read();

  await lockBuildings(trx, [buildingId]);
  await requireBuilding(trx, buildingId);
  const seat = { id, buildingId, userId, startsOn, endsOn, isChair };
  assertValid(seat, seatRules);
  const lot = await selectHeldLots(trx, { id: userId, role: 'coowner' })
    .select('lots.id')
    .where('lots.buildingId', '=', buildingId)
    .executeTakeFirst();
  if (!lot) throw invalidFields({ userId: 'not_an_owner' });
  await trx.insertInto('councilSeats').values(seat).execute();
  return read();
}

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import isMatch from 'lodash/isMatch.js';
import { parisDateOf } from '#domain/dates.js';
import { defaultTermEnd, isSeatOver, seatRules } from '#domain/property/council.js';
import { lockBuildings } from '#server/features/buildings/locks.js';
import { selectHeldLots } from '#server/features/buildings/lots/ownership.js';
import { requireBuilding } from '#server/features/buildings/queries.js';
import { notify } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, invalidFields } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { requireSeat } from './queries.js';

/** @import { NewSeat, Seat, SeatChanges } from '#domain/schemas/building/council.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Pick<Seat, 'id' | 'buildingId' | 'userId' | 'startsOn' | 'endsOn' | 'isChair'>} Term */

/**
 * The building's other seats that share a day with this one.
 * @param {Db} trx
 * @param {Term} seat
 */
const findOverlapping = (trx, { id, buildingId, startsOn, endsOn }) =>
  trx
    .selectFrom('councilSeats')
    .select(['userId', 'isChair'])
    .where('buildingId', '=', buildingId)
    .where('id', '<>', id)
    .where('cutShortBy', 'is', null)
    .where('startsOn', '<=', endsOn)
    .where('endsOn', '>=', startsOn)
    .execute();

/** @param {Db} trx @param {Term} seat */
async function assertFits(trx, seat) {
  assertValid(seat, seatRules);
  const others = await findOverlapping(trx, seat);
  if (others.some(({ userId }) => userId === seat.userId.toLowerCase()))
    throw new ApiError(409, 'already_seated', 'This person already has a seat on some of these days.');
  if (seat.isChair && others.some(({ isChair }) => isChair))
    throw new ApiError(409, 'chair_taken', 'Someone else chairs the council on some of these days.');
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Seat} seat
 * @param {'councilSeated' | 'councilSeatChanged' | 'councilSeatEnded' | 'councilSeatRemoved'} kind
 */
async function tell(trx, portal, { userId, buildingId, startsOn, endsOn, isChair }, kind) {
  const { name: buildingName } = await requireBuilding(trx, buildingId);
  await notify(trx, portal, {
    kind,
    to: { userIds: [userId] },
    targetType: 'building',
    targetId: buildingId,
    params: { buildingName, startsOn, endsOn, status: isChair ? 'chair' : undefined },
  });
}

/**
 * Reads a seat under its building's lock, which whatever takes a lot away holds too.
 * @param {Db} trx
 * @param {string} id
 * @param {string} today
 */
async function lockSeat(trx, id, today) {
  await lockBuildings(trx, trx.selectFrom('councilSeats').select('buildingId').where('id', '=', id));
  return requireSeat(trx, id, today);
}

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
  const lot = await selectHeldLots(trx, { id: userId, role: 'coowner' })
    .select('lots.id')
    .where('lots.buildingId', '=', buildingId)
    .executeTakeFirst();
  if (!lot) throw invalidFields({ userId: 'not_an_owner' });
  const term = { id, buildingId, userId, startsOn, endsOn, isChair };
  await assertFits(trx, term);
  await trx.insertInto('councilSeats').values(term).execute();
  const seat = await read();
  if (!isSeatOver(seat)) await tell(trx, portal, seat, 'councilSeated');
  return seat;
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} id
 * @param {SeatChanges} changes
 */
export async function changeSeat(trx, portal, id, { seen, ...changes }) {
  const today = parisDateOf(portal.now());
  const before = await lockSeat(trx, id, today);
  if (before.isCutShort) throw new ApiError(409, 'seat_ended', 'This seat was ended. Seat the person again instead.');
  assertAsSeen(before, seen, { wanted: changes });
  if (isMatch(before, changes)) return before;
  const { startsOn, endsOn, isChair } = { ...before, ...changes };
  await assertFits(trx, { ...before, startsOn, endsOn, isChair });
  await trx.updateTable('councilSeats').set({ startsOn, endsOn, isChair }).where('id', '=', id).execute();
  const seat = await requireSeat(trx, id, today);
  if (!isSeatOver(seat)) await tell(trx, portal, seat, 'councilSeatChanged');
  else if (!isSeatOver(before)) await tell(trx, portal, seat, 'councilSeatEnded');
  return seat;
}

/**
 * Ends a seat at once, as on a resignation. Its record stays. Ending it again does nothing.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} id
 */
export async function endSeat(trx, portal, id) {
  const today = parisDateOf(portal.now());
  const seat = await lockSeat(trx, id, today);
  if (seat.status === 'ended') return seat;
  await trx
    .updateTable('councilSeats')
    .set({ cutShortBy: 'staff', endsOn: sql`greatest(starts_on, ${today}::date)` })
    .where('id', '=', id)
    .execute();
  if (!isSeatOver(seat)) await tell(trx, portal, seat, 'councilSeatEnded');
  return requireSeat(trx, id, today);
}

/**
 * For a seat that was given by mistake: no record of it stays.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} id
 */
export async function removeSeat(trx, portal, id) {
  const seat = await lockSeat(trx, id, parisDateOf(portal.now()));
  await trx.deleteFrom('councilSeats').where('id', '=', id).execute();
  if (!isSeatOver(seat)) await tell(trx, portal, seat, 'councilSeatRemoved');
}

/**
 * Once a cancelled sale has given these holdings back, restores the seats that their owners would never have lost. A seat
 * given since stands, and so does a new chair. The caller holds the building's lock.
 * @param {Db} trx
 * @param {string} buildingId
 * @param {string[]} holdingIds
 */
export async function restoreSeats(trx, buildingId, holdingIds) {
  const seats = await trx
    .selectFrom('councilSeats')
    .selectAll()
    .where('buildingId', '=', buildingId)
    .where('cutShortBy', '=', 'lastLot')
    .where(
      /** @type {import('kysely').RawBuilder<boolean>} */ (
        sql`exists (select from holding_owners where holding_owners.user_id = council_seats.user_id
          and holding_id = any(${holdingIds}::uuid[]) and holding_id = any(sold_holding_ids))`
      ),
    )
    .execute();
  for (const seat of seats) {
    const others = await findOverlapping(trx, seat);
    if (others.some(({ userId }) => userId === seat.userId)) continue;
    const isChair = seat.isChair && !others.some((other) => other.isChair);
    await trx
      .updateTable('councilSeats')
      .set({ cutShortBy: null, soldHoldingIds: [], isChair })
      .where('id', '=', seat.id)
      .execute();
  }
}

import { sql } from 'kysely';
import { accountMatches } from '#server/features/buildings/matching.js';
import { requireBuilding } from '#server/features/buildings/queries.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { isSitting } from './sitting.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Seat } from '#domain/schemas/building/council.js' */
/** @import { SearchedPageQuery } from '#domain/schemas/buildings.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * @param {string} today
 * @returns {RawBuilder<Seat['status']>}
 */
const statusOn = (today) => sql`case
  when ${isSitting(today)} then 'sitting'
  when cut_short_by = 'staff' or ends_on < ${today} then 'ended'
  when cut_short_by = 'lastLot' then 'left'
  else 'upcoming' end`;

/**
 * @param {Db} db
 * @param {string} today
 */
const selectSeats = (db, today) =>
  db
    .selectFrom('councilSeats')
    .innerJoin('users', 'users.id', 'userId')
    .select(['councilSeats.id', 'buildingId', 'userId', 'displayName as name', 'email'])
    .select(['startsOn', 'endsOn', 'isChair', statusOn(today).as('status')])
    .select(/** @type {RawBuilder<boolean>} */ (sql`cut_short_by is not null`).as('isCutShort'));

/**
 * @param {Db} db
 * @param {string} id
 * @param {string} today
 */
export const requireSeat = (db, id, today) =>
  selectSeats(db, today)
    .where('councilSeats.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('seat'));

/**
 * Seats that are not over come first, then the others, the latest first.
 * @param {Db} db
 * @param {string} buildingId
 * @param {{ cursor?: string, limit?: number }} page
 * @param {string} today
 */
export async function listSeats(db, buildingId, page, today) {
  await requireBuilding(db, buildingId);
  const isOpen = sql`(cut_short_by is null and ends_on >= ${today})::int`;
  return paginate(selectSeats(db, today).where('buildingId', '=', buildingId), page, {
    by: [isOpen, 'startsOn', sql`is_chair::int`, 'councilSeats.id'],
    direction: 'desc',
  });
}

/**
 * Those who may be seated: whoever has signed in and has a lot in the building.
 * @param {Db} db
 * @param {string} buildingId
 * @param {SearchedPageQuery} query
 */
export async function listCandidates(db, buildingId, { q, ...page }) {
  await requireBuilding(db, buildingId);
  /** @type {RawBuilder<string[]>} */
  const lotNumbers = sql`array_agg(lots.number order by lots.position)`;
  const owners = db
    .selectFrom('lots')
    .innerJoin('holdings', 'holdings.lotId', 'lots.id')
    .innerJoin('holdingOwners', 'holdingId', 'holdings.id')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id as userId', 'displayName as name', 'users.email', lotNumbers.as('lotNumbers')])
    .where('lots.buildingId', '=', buildingId)
    .$if(!!q?.trim(), (all) => all.where(accountMatches(String(q))))
    .groupBy('users.id');
  return paginate(owners, page, { by: ['displayName', 'users.id'] });
}

/**
 * What owners know of the council. Someone who has given no name has their address in its place, which is not for the
 * neighbours, so they go by the name of their owner account.
 * @param {Db} db
 * @param {string} buildingId
 * @param {string} today
 */
export function findSittingMembers(db, buildingId, today) {
  /** @type {RawBuilder<string>} */
  const name = sql`case when position('@' in display_name) = 0 then display_name else (
    select min(owner_accounts.name) from holding_owners
    join holdings on holdings.id = holding_id
    join owner_accounts on owner_accounts.id = holdings.owner_account_id
    where holding_owners.user_id = users.id and owner_accounts.building_id = ${buildingId}) end`;
  return db
    .selectFrom('councilSeats')
    .innerJoin('users', 'users.id', 'userId')
    .select([name.as('name'), 'isChair', 'userId', 'endsOn'])
    .where('buildingId', '=', buildingId)
    .where(isSitting(today))
    .orderBy('isChair', 'desc')
    .orderBy('name')
    .execute();
}

/**
 * For a person's export. Erasing them takes their seats along.
 * @param {Db} db
 * @param {string} userId
 * @param {string} today
 */
export const findSeatsOf = (db, userId, today) =>
  db
    .selectFrom('councilSeats')
    .innerJoin('buildings', 'buildings.id', 'buildingId')
    .select(['buildings.name as buildingName', 'startsOn', 'endsOn', 'isChair', statusOn(today).as('status')])
    .where('userId', '=', userId)
    .orderBy('startsOn')
    .execute();

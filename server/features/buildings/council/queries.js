import { sql } from 'kysely';
import { notFound } from '#server/http/errors.js';
import { isSitting } from './sitting.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Seat } from '#domain/schemas/building/council.js' */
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
    .select(['startsOn', 'endsOn', 'isChair', statusOn(today).as('status')]);

/**
 * @param {Db} db
 * @param {string} id
 * @param {string} today
 */
export const requireSeat = (db, id, today) =>
  selectSeats(db, today)
    .where('councilSeats.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('seat'));

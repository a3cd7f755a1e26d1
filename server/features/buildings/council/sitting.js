import { sql } from 'kysely';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Reader } from '#server/features/buildings/lots/ownership.js' */

/**
 * The one definition of who sits on a council, as a condition on `council_seats`. Every other filter is built on it.
 * The database itself cuts a seat short when its member loses their last lot in the building (migration 039).
 * @param {unknown} today A day in Paris, or an expression that gives one.
 * @returns {RawBuilder<SqlBool>}
 */
export const isSitting = (today) =>
  sql`(council_seats.cut_short_by is null and ${today}::date between council_seats.starts_on and council_seats.ends_on)`;

/**
 * Staff see what is for any council; a co-owner, what is for those on which they sit.
 * @param {Reader} user
 * @param {string} column Holds a building's id.
 * @param {unknown} today
 * @returns {RawBuilder<SqlBool>}
 */
export const councilVisibleTo = (user, column, today) =>
  user.role === 'staff'
    ? sql`true`
    : sql`${sql.ref(column)} = any(array(
        select council_seats.building_id from council_seats
        where council_seats.user_id = ${user.id} and ${isSitting(today)}))`;

/**
 * A row `(buildingId, userId)` for each member of any council. Narrow it, then run it or use it as a subquery.
 * @param {Db} db
 * @param {unknown} today
 */
export const selectCouncilMembers = (db, today) =>
  db.selectFrom('councilSeats').select(['councilSeats.buildingId', 'councilSeats.userId']).where(isSitting(today));

/**
 * A user's seats as Home's grants. Each ends in its last day, so that a device which is offline then can drop its copies.
 * @param {unknown} userId
 * @param {unknown} today
 * @returns {RawBuilder<string[]>}
 */
export const seatGrantsOf = (userId, today) => sql`array(
  select building_id::text || to_char(ends_on, '"@"YYYY-MM-DD') from council_seats
  where council_seats.user_id = ${userId} and ${isSitting(today)})`;

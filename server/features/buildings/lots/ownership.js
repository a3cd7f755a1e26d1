import { sql } from 'kysely';
import { notFound } from '#server/http/errors.js';

/** @import { RawBuilder, SelectQueryBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Tables } from '#server/db/tables/index.js' */
/**
 * @typedef {object} Reader
 * @property {string | RawBuilder<unknown>} id It may be a column.
 * @property {import('#server/http/fastify.js').SignedInUser['role']} role
 * @property {RawBuilder<unknown>} [holdingIds] `holdingsOwnedBy(id)`, where the statement has it already.
 * @property {RawBuilder<unknown>} [accountIds] The same for `accountsOfMember(id)`.
 */
/** @typedef {Pick<import('#server/http/fastify.js').SignedInUser, 'id' | 'role'>} Viewer */

/**
 * The one definition of what a co-owner owns. Every other filter is built on it.
 * @param {unknown} userId
 * @returns {RawBuilder<string[]>}
 */
export const holdingsOwnedBy = (userId) => sql`array(select holding_id from holding_owners where user_id = ${userId})`;

/**
 * Staff see every holding; a co-owner sees their own.
 * @param {Reader} user
 * @param {string} column Holds a holding's id.
 * @returns {RawBuilder<SqlBool>}
 */
export const holdingVisibleTo = (user, column) =>
  user.role === 'staff' ? sql`true` : sql`${sql.ref(column)} = any(${user.holdingIds ?? holdingsOwnedBy(user.id)})`;

/**
 * Staff see every building; a co-owner sees those where they hold a lot.
 * @param {Viewer} user
 * @param {string} column Holds a building's id.
 * @returns {RawBuilder<SqlBool>}
 */
export const buildingVisibleTo = (user, column) =>
  user.role === 'staff'
    ? sql`true`
    : sql`${sql.ref(column)} = any(array(
        select distinct lots.building_id from holdings join lots on lots.id = holdings.lot_id
        where holdings.id = any(${holdingsOwnedBy(user.id)})))`;

/**
 * Every holding that a lot has had.
 * @param {string} column Holds a holding's id.
 * @param {string} lotId
 * @returns {RawBuilder<SqlBool>}
 */
export const isOfLot = (column, lotId) => sql`${sql.ref(column)} in (select id from holdings where lot_id = ${lotId})`;

/**
 * The id of a lot's holding on a day. The day of a sale is the buyer's.
 * @param {import('kysely').Expression<unknown>} lotId
 * @param {import('kysely').Expression<unknown>} date
 * @returns {RawBuilder<string>}
 */
export const holdingOn = (lotId, date) => sql`(
  select held.id from holdings as held where held.lot_id = ${lotId} and (held.ended_on is null or held.ended_on > ${date})
  order by held.ended_on, held.started_on nulls first limit 1)`;

/**
 * The rows that no other owner shares: all of a holding that the user owns alone, and those that they made on a holding
 * which has no owner left, as after a sale.
 * @param {{ userId: string, soleHoldingIds: string[] }} account
 * @param {{ table: string, authorColumn: string }} rows
 * @returns {RawBuilder<SqlBool>}
 */
export const isUnshared = ({ userId, soleHoldingIds }, { table, authorColumn }) => sql`(
  holding_id = any(${soleHoldingIds}) or (${sql.ref(authorColumn)} = ${userId}
    and not exists (select from holding_owners where holding_id = ${sql.table(table)}.holding_id)))`;

/**
 * Lots with their current holding, as far as this user may see them.
 * @param {Db} db
 * @param {Viewer} user
 */
export const selectHeldLots = (db, user) =>
  db
    .selectFrom('lots')
    .innerJoin('holdings', (join) => join.onRef('holdings.lotId', '=', 'lots.id').on('holdings.endedOn', 'is', null))
    .where(holdingVisibleTo(user, 'holdings.id'));

/**
 * The lot's current holding, or 404. Inside a transaction it also keeps a sale waiting until the commit, so that
 * nothing is added to a holding that has just ended.
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} lotId
 */
export async function requireHolding(db, user, lotId) {
  const holding = await selectHeldLots(db, user)
    .select(['holdings.id as holdingId', 'lots.id as lotId', 'lots.buildingId'])
    .where('lots.id', '=', lotId)
    .$if(db.isTransaction, (query) => query.forKeyShare('holdings'))
    .executeTakeFirst();
  if (!holding) throw notFound('lot');
  return holding;
}

/**
 * Waits for any sale of these holdings that is under way, and keeps the next one waiting until the commit.
 * @template {keyof Tables} From
 * @param {Db} trx
 * @param {SelectQueryBuilder<Tables, From, { holdingId: string }>} holdingIds A subquery.
 */
export const lockAgainstSale = (trx, holdingIds) =>
  trx.selectFrom('holdings').select('id').where('id', 'in', holdingIds).orderBy('id').forKeyShare().execute();

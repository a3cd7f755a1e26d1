import { sql } from 'kysely';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/**
 * Spelt out rather than bound, so that prepared statements still use the partial indexes.
 * @type {RawBuilder<boolean>}
 */
export const isOpenRequest = sql`document_requests.status in ('submitted', 'in_progress')`;

/**
 * @param {Expression<unknown>} holdingId
 * @returns {RawBuilder<number>}
 */
export const openRequestCountOf = (holdingId) =>
  sql`(select count(*)::int from document_requests
       where document_requests.holding_id = ${holdingId} and ${isOpenRequest})`;

/** @param {Db} db */
export async function countOpenRequests(db) {
  const { count } = await db
    .selectFrom('documentRequests')
    .select((eb) => eb.fn.countAll().as('count'))
    .where(isOpenRequest)
    .executeTakeFirstOrThrow();
  return Number(count);
}

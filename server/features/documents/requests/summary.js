import { sql } from 'kysely';
import { WHOLE_FIRM } from '#server/features/buildings/index.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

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

/** @param {Db} db @param {Scope} [inScope] */
export async function countOpenRequests(db, inScope = WHOLE_FIRM) {
  const { count } = await db
    .selectFrom('documentRequests')
    .innerJoin('holdings', 'holdings.id', 'documentRequests.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select((eb) => eb.fn.countAll().as('count'))
    .where(isOpenRequest)
    .where(inScope('lots.buildingId'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

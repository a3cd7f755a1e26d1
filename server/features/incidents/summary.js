import { sql } from 'kysely';
import { PENDING_STATUSES } from '#domain/incidents.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/**
 * Spelt out rather than bound, so that prepared statements still use the partial indexes.
 * @type {RawBuilder<boolean>}
 */
export const isPending = sql`incidents.status in (${sql.join(PENDING_STATUSES.map((status) => sql.lit(status)))})`;

/**
 * @param {Expression<unknown>} holdingId
 * @returns {RawBuilder<number>}
 */
export const openIncidentCountOf = (holdingId) =>
  sql`(select count(*)::int from incidents where incidents.holding_id = ${holdingId} and ${isPending})`;

/** @param {Db} db */
export async function countOpenIncidents(db) {
  const { total, urgent } = await db
    .selectFrom('incidents')
    .select(({ fn }) => [fn.countAll().as('total'), fn.countAll().filterWhere('urgency', '=', 'urgent').as('urgent')])
    .where(isPending)
    .executeTakeFirstOrThrow();
  return { total: Number(total), urgent: Number(urgent) };
}

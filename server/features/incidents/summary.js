import { sql } from 'kysely';
import { PENDING_STATUSES } from '#domain/incidents.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/**
 * Spelt out rather than bound, so that prepared statements still use the partial indexes.
 * @type {RawBuilder<boolean>}
 */
export const isPending = sql`incidents.status in (${sql.join(PENDING_STATUSES.map((status) => sql.lit(status)))})`;

/** @type {RawBuilder<boolean>} */
export const isUnanswered = sql`(${isPending} and coalesce((
  select author_role = 'coowner' from messages where incident_id = incidents.id order by sent_at desc, id desc limit 1
), false))`;

/**
 * A shared incident stands in the queue for those attached to it, unless one awaits a reply or has outlived it.
 * @type {RawBuilder<boolean>}
 */
export const isQueued = sql`(${isPending} and (incidents.shared_incident_id is null or ${isUnanswered} or (
  select status in ('resolved', 'closed') from incidents as shared where shared.id = incidents.shared_incident_id)))`;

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
    .where(isQueued)
    .executeTakeFirstOrThrow();
  return { total: Number(total), urgent: Number(urgent) };
}

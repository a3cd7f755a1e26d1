import { sql } from 'kysely';
import { PENDING_STATUSES } from '#domain/incidents.js';
import { WHOLE_FIRM } from '#server/features/buildings/index.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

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
export const standsForItself = sql`(incidents.shared_incident_id is null or ${isUnanswered} or (
  select status in ('resolved', 'closed') from incidents as shared where shared.id = incidents.shared_incident_id))`;

/** Whoever was given it, or the shared incident to which it is attached. @type {RawBuilder<string | null>} */
export const ASSIGNEE = sql`coalesce(incidents.assignee_id,
  (select assignee_id from incidents as shared where shared.id = incidents.shared_incident_id))`;

/**
 * @param {Expression<unknown>} holdingId
 * @returns {RawBuilder<number>}
 */
export const openIncidentCountOf = (holdingId) =>
  sql`(select count(*)::int from incidents where incidents.holding_id = ${holdingId} and ${isPending})`;

/** @param {Db} db @param {Scope} [inScope] */
export async function countOpenIncidents(db, inScope = WHOLE_FIRM) {
  const { total, urgent, unanswered } = await db
    .selectFrom('incidents')
    .select(({ fn }) => [fn.countAll().as('total'), fn.countAll().filterWhere('urgency', '=', 'urgent').as('urgent')])
    .select(({ fn }) => fn.countAll().filterWhere(isUnanswered).as('unanswered'))
    .where(isPending)
    .where(standsForItself)
    .where(inScope('incidents.buildingId', ASSIGNEE))
    .executeTakeFirstOrThrow();
  return { total: Number(total), urgent: Number(urgent), unanswered: Number(unanswered) };
}

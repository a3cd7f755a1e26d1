import { sql } from 'kysely';
import { DAYS_LISTED_AFTER_RESOLVING } from '#domain/incidents.js';
import { buildingVisibleTo, holdingsOwnedBy } from '#server/features/buildings/index.js';
import { isPending } from '#server/features/incidents/summary.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { IncidentUpdate, SharedIncidentQuery } from '#domain/schemas/building/sharedIncidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

const DAY_MS = 86_400_000;
/** @type {RawBuilder<string>} */
const TITLE = sql`incidents.title`;
const AS_INSTANT = sql.lit('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

/** @type {RawBuilder<IncidentUpdate[]>} */
export const updatesOfIncident = sql`coalesce((
  select json_agg(json_build_object(
    'id', id, 'body', body, 'createdAt', to_char(created_at at time zone 'UTC', ${AS_INSTANT}),
    'correctedAt', to_char(corrected_at at time zone 'UTC', ${AS_INSTANT})
  ) order by created_at desc, id)
  from incident_updates where incident_id = incidents.id
), '[]')`;

/**
 * The columns are named one by one: a shared incident's own description and reporter are for staff.
 * @param {Db} db
 * @param {Viewer} user
 */
function selectShared(db, user) {
  /** @type {RawBuilder<string | null>} */
  const ownIncidentId = sql`(
    select own.id from incidents as own
    where own.shared_incident_id = incidents.id and own.holding_id = any(${holdingsOwnedBy(user.id)})
    order by own.created_at desc limit 1)`;
  /** @type {RawBuilder<boolean>} */
  const isFollowing = sql`(${ownIncidentId} is not null
    or exists (select from incident_followers where incident_id = incidents.id and user_id = ${user.id}))`;
  return db
    .selectFrom('incidents')
    .innerJoin('buildings', 'buildings.id', 'incidents.buildingId')
    .select(['incidents.id', 'buildingId', 'buildings.name as buildingName', TITLE.as('title'), 'category', 'status'])
    .select(['incidents.createdAt', 'incidents.updatedAt', updatesOfIncident.as('updates')])
    .select([ownIncidentId.as('ownIncidentId'), isFollowing.as('isFollowing')])
    .where('title', 'is not', null)
    .where(buildingVisibleTo(user, 'incidents.buildingId'));
}

/**
 * Those under way, then those resolved in the last days.
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {SharedIncidentQuery} query
 */
export function listShared({ db, now }, user, { buildingId, ...page }) {
  const since = new Date(now().getTime() - DAYS_LISTED_AFTER_RESOLVING * DAY_MS);
  let query = selectShared(db, user).where((eb) =>
    eb.or([isPending, eb('status', '=', sql.lit('resolved')).and('incidents.updatedAt', '>', since)]),
  );
  if (buildingId) query = query.where('buildingId', '=', buildingId);
  return paginate(query, page, { by: [sql`(${isPending})`, 'incidents.updatedAt', 'incidents.id'], direction: 'desc' });
}

/** @param {Db} db @param {Viewer} user @param {string} id */
export const requireShared = (db, user, id) =>
  selectShared(db, user)
    .where('incidents.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('shared incident'));

/** @typedef {Pick<Awaited<ReturnType<typeof requireShared>>, 'id' | 'buildingId' | 'buildingName' | 'title' | 'status'>} Shared */

/**
 * Holds it until the transaction ends. A shared incident is always locked before those attached to it.
 * @param {Db} trx
 * @param {Viewer} user
 * @param {string} id
 */
export async function lockShared(trx, user, id) {
  await trx.selectFrom('incidents').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return requireShared(trx, user, id);
}

import { sql } from 'kysely';
import { PENDING_STATUSES } from '../../../domain/incidents.js';
import { formatPhone } from '../../../domain/phone.js';
import { notFound } from '../../http/errors.js';
import { paginate } from '../../http/paging.js';
import { holdingVisibleTo } from '../lots/ownership.js';
import { isPending } from './summary.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { IncidentQuery } from '../../../domain/schemas/incidents.js' */
/** @import { Db } from '../../db/database.js' */
/** @import { SignedInUser } from '../../http/fastify.js' */

/** @type {RawBuilder<string[]>} */
export const photoIdsOfIncident = sql`array(select id::text from incident_photos where incident_id = incidents.id order by position)`;

const ORDERS = /** @satisfies {Record<string, Parameters<typeof paginate>[2]>} */ ({
  urgentAndOldest: { by: [sql`(incidents.urgency = 'normal')`, 'incidents.createdAt', 'incidents.id'] },
  lastChanged: { by: ['incidents.updatedAt', 'incidents.id'], direction: 'desc' },
  unclosedAndNewest: {
    by: [sql`(incidents.status <> 'closed')`, 'incidents.createdAt', 'incidents.id'],
    direction: 'desc',
  },
});

/** @param {Db} db @param {SignedInUser} user */
function selectIncidents(db, user) {
  return db
    .selectFrom('incidents')
    .innerJoin('holdings', 'holdings.id', 'incidents.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'incidents.buildingId')
    .leftJoin('users as reporters', 'reporters.id', 'incidents.userId')
    .selectAll('incidents')
    .select([
      'holdings.lotId',
      'holdings.ownerName',
      'lots.number as lotNumber',
      'buildings.name as buildingName',
      'reporters.displayName as reporterName',
      'reporters.phone as reporterPhone',
      photoIdsOfIncident.as('photoIds'),
    ])
    .where(holdingVisibleTo(user, 'incidents.holdingId'));
}

/** @template {{ id: string, photoIds: string[] }} Row @param {Row} row */
export function withPhotoUrls(row) {
  const photoUrls = row.photoIds.map((photoId) => `/incidents/${row.id}/photos/${photoId}`);
  return { ...row, photoUrls, thumbnailUrls: photoUrls.map((url) => `${url}?size=thumbnail`) };
}

/** @template {{ id: string, photoIds: string[], reporterPhone: string | null }} Row @param {Row} row */
const toIncident = (row) => ({
  ...withPhotoUrls(row),
  reporterDisplayPhone: row.reporterPhone && formatPhone(row.reporterPhone),
});

/**
 * A co-owner gets all of theirs. Staff get the queue: what is still to do, unless they ask for a status.
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {IncidentQuery} filters
 */
export async function listIncidents(db, user, { status, buildingId, lotId, ...page }) {
  const isQueue = user.role === 'staff' && (!status || PENDING_STATUSES.includes(status));
  let query = selectIncidents(db, user);
  if (isQueue) query = query.where(isPending);
  if (status) query = query.where('incidents.status', '=', sql.lit(status));
  if (buildingId) query = query.where('incidents.buildingId', '=', buildingId);
  if (lotId) query = query.where('holdings.lotId', '=', lotId);

  const staffOrder = isQueue ? ORDERS.urgentAndOldest : ORDERS.lastChanged;
  const { items, next } = await paginate(query, page, user.role === 'staff' ? staffOrder : ORDERS.unclosedAndNewest);
  return { items: items.map(toIncident), next };
}

/** @param {Db} db @param {SignedInUser} user @param {string} id */
export async function requireIncident(db, user, id) {
  const row = await selectIncidents(db, user).where('incidents.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('incident');
  return toIncident(row);
}

/** Holds the incident until the transaction ends. @param {Db} trx @param {SignedInUser} user @param {string} id */
export async function lockIncident(trx, user, id) {
  await trx.selectFrom('incidents').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return requireIncident(trx, user, id);
}

/** What a notice about the incident needs. @param {Db} db @param {string} id */
export const findIncidentSubject = (db, id) =>
  db.selectFrom('incidents').select(['holdingId', 'category']).where('id', '=', id).executeTakeFirstOrThrow();

import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { PENDING_STATUSES } from '#domain/incidents.js';
import { formatPhone } from '#domain/phone.js';
import { anyOf } from '#server/db/anyOf.js';
import { holdingVisibleTo, isOfAccount, isOfLot, OWNER_NAME } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { ASSIGNEE, isPending, isUnanswered, standsForItself } from './summary.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { IncidentQuery } from '#domain/schemas/incidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/** @type {RawBuilder<string[]>} */
export const photoIdsOfIncident = sql`array(select id::text from incident_photos where incident_id = incidents.id order by position)`;

/** @type {RawBuilder<number>} */
const noteCount = sql`(select count(*)::int from incident_notes where incident_id = incidents.id)`;

/** The phone is the reporter's of today, and they may have left the lot since. */
const HIDDEN_FROM_OWNERS = {
  reporterPhone: null,
  reportedBy: null,
  enteredByName: null,
  assigneeId: null,
  assigneeName: null,
  noteCount: null,
};

const ORDERS = /** @satisfies {Record<string, Parameters<typeof paginate>[2]>} */ ({
  urgentAndOldest: { by: [sql`(incidents.urgency = 'normal')`, 'incidents.createdAt', 'incidents.id'] },
  lastChanged: { by: ['incidents.updatedAt', 'incidents.id'], direction: 'desc' },
  unclosedAndNewest: {
    by: [sql`(incidents.status <> 'closed')`, 'incidents.createdAt', 'incidents.id'],
    direction: 'desc',
  },
});

/** @param {Db} db */
export function selectIncidents(db) {
  return db
    .selectFrom('incidents')
    .leftJoin('holdings', 'holdings.id', 'incidents.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'incidents.buildingId')
    .leftJoin('users as reporters', 'reporters.id', 'incidents.userId')
    .leftJoin('users as typists', 'typists.id', 'incidents.enteredBy')
    .leftJoin('users as assignees', 'assignees.id', 'incidents.assigneeId')
    .leftJoin('incidents as shared', 'shared.id', 'incidents.sharedIncidentId')
    .selectAll('incidents')
    .select([
      'holdings.lotId',
      'holdings.ownerAccountId',
      OWNER_NAME.as('ownerName'),
      'lots.number as lotNumber',
      'buildings.name as buildingName',
      'reporters.displayName as reporterName',
      'reporters.phone as reporterPhone',
      'typists.displayName as enteredByName',
      'assignees.displayName as assigneeName',
      'shared.title as sharedTitle',
      noteCount.as('noteCount'),
      photoIdsOfIncident.as('photoIds'),
      isUnanswered.as('isUnanswered'),
    ]);
}

/** @template {{ id: string, photoIds: string[] }} Row @param {Row} row */
export function withPhotoUrls(row) {
  const photoUrls = row.photoIds.map((photoId) => `/incidents/${row.id}/photos/${photoId}`);
  return { ...row, photoUrls, thumbnailUrls: photoUrls.map((url) => `${url}?size=thumbnail`) };
}

/**
 * @template {{ id: string, photoIds: string[], reporterPhone: string | null }} Row
 * @param {SignedInUser} user
 * @param {Row} row
 */
function toIncident(user, row) {
  /** @type {Row} */
  const shown = user.role === 'staff' ? row : { ...row, ...HIDDEN_FROM_OWNERS };
  return { ...withPhotoUrls(shown), reporterDisplayPhone: shown.reporterPhone && formatPhone(shown.reporterPhone) };
}

/**
 * A co-owner gets all of theirs. Staff get the queue: what is still to do, unless they ask for a status or for
 * those attached to a shared incident.
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {IncidentQuery} filters
 * @param {Scope} inScope
 */
export async function listIncidents(db, user, filters, inScope) {
  const { status, buildingId, lotId, ownerAccountId, sharedIncidentId, assigneeId, unanswered, ...page } = filters;
  const isQueue = user.role === 'staff' && (status ? PENDING_STATUSES.includes(status) : !sharedIncidentId);
  // The page is chosen on ids alone, so that names and photos are looked up for its rows only.
  let query = db.selectFrom('incidents').select('id').where(holdingVisibleTo(user, 'holdingId'));
  query = query.where(inScope('incidents.buildingId', ASSIGNEE));
  if (unanswered) query = query.where(isUnanswered);
  // Beside a status, this would make the planner expect too few rows, and sort the whole queue.
  if (isQueue && !status) query = query.where(isPending);
  if (isQueue && !(lotId || ownerAccountId || sharedIncidentId || assigneeId)) query = query.where(standsForItself);
  if (sharedIncidentId) query = query.where('sharedIncidentId', '=', sharedIncidentId);
  if (assigneeId && user.role === 'staff') query = query.where('assigneeId', '=', assigneeId);
  if (status) query = query.where('status', '=', sql.lit(status));
  if (buildingId) query = query.where('buildingId', '=', buildingId);
  if (lotId) query = query.where(isOfLot('holdingId', lotId));
  if (ownerAccountId) query = query.where(isOfAccount('holdingId', ownerAccountId));

  const staffOrder = isQueue ? ORDERS.urgentAndOldest : ORDERS.lastChanged;
  const { items, next } = await paginate(query, page, user.role === 'staff' ? staffOrder : ORDERS.unclosedAndNewest);
  const ids = items.map(({ id }) => id);
  const rows = await selectIncidents(db).where('incidents.id', '=', anyOf(ids)).execute();
  return { items: sortBy(rows, ({ id }) => ids.indexOf(id)).map((row) => toIncident(user, row)), next };
}

/** @param {Db} db @param {SignedInUser} user @param {string} id */
export async function requireIncident(db, user, id) {
  const row = await selectIncidents(db)
    .where('incidents.id', '=', id)
    .where(holdingVisibleTo(user, 'incidents.holdingId'))
    .executeTakeFirst();
  if (!row) throw notFound('incident');
  return toIncident(user, row);
}

/** @typedef {Awaited<ReturnType<typeof requireIncident>>} IncidentRecord */

/** Holds the incident until the transaction ends. @param {Db} trx @param {SignedInUser} user @param {string} id */
export async function lockIncident(trx, user, id) {
  await trx.selectFrom('incidents').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return requireIncident(trx, user, id);
}

/** Holds the incident of a chat room, if it has one, until the transaction ends. @param {Db} trx @param {string} roomId */
export const lockIncidentOfRoom = (trx, roomId) =>
  selectIncidents(trx)
    .where('incidents.id', '=', trx.selectFrom('chatRooms').select('incidentId').where('roomId', '=', roomId))
    .forNoKeyUpdate('incidents')
    .executeTakeFirst();

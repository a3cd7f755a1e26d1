import { sql } from 'kysely';
import { requestAllows } from '#domain/documents.js';
import { holdingVisibleTo, isOfAccount, OWNER_NAME } from '#server/features/buildings/index.js';
import { documentFileOf } from '#server/features/documents/queries.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { isOpenRequest } from './summary.js';

/** @import { RequestAction, RequestStatus } from '#domain/documents.js' */
/** @import { DocumentRequestQuery } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Scope, Viewer } from '#server/features/buildings/index.js' */

/**
 * @param {Db} db
 * @param {Viewer} user
 */
const selectRequests = (db, user) =>
  db
    .selectFrom('documentRequests')
    .innerJoin('holdings', 'holdings.id', 'documentRequests.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'lots.buildingId')
    .selectAll('documentRequests')
    .select(['holdings.lotId', 'holdings.ownerAccountId', OWNER_NAME.as('ownerName'), 'holdings.endedOn as soldOn'])
    .select(['lots.number as lotNumber', 'lots.buildingId', 'buildings.name as buildingName'])
    .select(documentFileOf(sql.ref('documentRequests.documentId')).as('document'))
    .where(holdingVisibleTo(user, 'documentRequests.holdingId'));

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {DocumentRequestQuery} query
 * @param {Scope} inScope
 */
export function listRequests(db, user, { open, lotId, ownerAccountId, ...page }, inScope) {
  let requests = selectRequests(db, user).where(inScope('lots.buildingId'));
  if (open !== undefined) requests = requests.where((eb) => (open ? isOpenRequest : eb.not(isOpenRequest)));
  if (lotId) requests = requests.where('holdings.lotId', '=', lotId);
  if (ownerAccountId) requests = requests.where(isOfAccount('documentRequests.holdingId', ownerAccountId));
  return paginate(requests, page, {
    by: ['documentRequests.createdAt', 'documentRequests.id'],
    direction: open ? 'asc' : 'desc',
  });
}

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 * @param {{ lock?: boolean }} [options]
 */
export const requireRequest = (db, user, id, { lock = false } = {}) =>
  selectRequests(db, user)
    .where('documentRequests.id', '=', id)
    .$if(lock, (query) => query.forUpdate('documentRequests'))
    .executeTakeFirstOrThrow(() => notFound('request'));

/**
 * @param {{ status: RequestStatus }} request
 * @param {RequestAction} action
 */
export function assertRequestAllows(request, action) {
  if (!requestAllows(request, action)) {
    throw new ApiError(409, 'request_moved_on', `Cannot ${action} a request that is ${request.status}.`);
  }
}

/**
 * Holds the request until the transaction ends, if its status allows the action.
 * @param {Db} trx
 * @param {Viewer} user
 * @param {string} id
 * @param {RequestAction} action
 */
export async function lockRequestFor(trx, user, id, action) {
  const request = await requireRequest(trx, user, id, { lock: true });
  assertRequestAllows(request, action);
  return request;
}

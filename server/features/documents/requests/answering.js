import { rejectionRules } from '#domain/documents.js';
import { receiveDocument } from '#server/features/documents/upload.js';
import { notify, withdrawNotices } from '#server/features/notifications/index.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { assertRequestAllows, requireRequest } from './queries.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { RequestAction, RequestStatus } from '#domain/documents.js' */
/** @import { Delivery, Rejection, Taking } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {{ status: RequestStatus }} request
 * @param {RequestAction} action
 * @param {Taking['seen']} seen
 */
function assertAnswerable(request, action, seen) {
  assertRequestAllows(request, action);
  assertAsSeen(request, seen, { code: 'request_edited' });
}

/** @param {{ soldOn: string | null }} request */
function assertNotSold({ soldOn }) {
  if (soldOn) throw new ApiError(409, 'request_lot_sold', 'The lot was sold: nobody would see the answer.');
}

/**
 * Every change of status goes through here, so that the lot's owners hear of each.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string, status: RequestStatus, documentId?: string | null, staffMessage?: string | null }} change
 * @param {string} [news] What owners are told, where the status does not say it all.
 */
async function changeStatus(trx, portal, user, { id, ...change }, news = change.status) {
  await trx
    .updateTable('documentRequests')
    .set({ ...change, updatedAt: portal.now() })
    .where('id', '=', id)
    .execute();
  const { holdingId, type, buildingName, lotNumber } = await requireRequest(trx, user, id);
  await notify(trx, portal, {
    kind: 'requestStatusChanged',
    to: { holdingIds: [holdingId] },
    exceptUserId: user.id,
    targetType: 'documentRequest',
    targetId: id,
    params: { type, buildingName, lotNumber, status: news },
  });
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string } & Taking} taking
 */
export async function takeRequest(trx, portal, user, { id, seen }) {
  const request = await requireRequest(trx, user, id, { lock: true });
  if (seen?.revision === request.revision && request.status === 'in_progress') return request;
  assertAnswerable(request, 'take', seen);
  await changeStatus(trx, portal, user, { id, status: 'in_progress' });
  return requireRequest(trx, user, id);
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string } & Rejection} rejection
 */
export async function rejectRequest(trx, portal, user, { id, message, seen }) {
  assertValid({ message }, rejectionRules);
  const request = await requireRequest(trx, user, id, { lock: true });
  // Sent again after a lost reply.
  if (seen && request.status === 'rejected' && request.staffMessage === message) return request;
  assertAnswerable(request, 'reject', seen);
  await changeStatus(trx, portal, user, { id, status: 'rejected', staffMessage: message });
  return requireRequest(trx, user, id);
}

/**
 * Delivers words in place of a file.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string } & Rejection} answer
 */
export async function answerRequest(trx, portal, user, { id, message, seen }) {
  assertValid({ message }, rejectionRules);
  const request = await requireRequest(trx, user, id, { lock: true });
  if (request.status === 'delivered' && request.staffMessage === message) return request;
  assertAnswerable(request, 'deliver', seen);
  assertNotSold(request);
  await changeStatus(trx, portal, user, { id, status: 'delivered', staffMessage: message }, 'answered');
  return requireRequest(trx, user, id);
}

/**
 * Takes back an answer in words, which puts the request back in the queue.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export async function withdrawAnswer(trx, portal, user, id) {
  const request = await requireRequest(trx, user, id, { lock: true });
  if (request.status === 'in_progress') return request;
  if (request.status !== 'delivered' || request.staffMessage === null) {
    throw new ApiError(409, 'request_moved_on', 'This request has no answer in words.');
  }
  await withdrawNotices(trx, { targetType: 'documentRequest', targetId: id }, 'answered');
  await changeStatus(trx, portal, user, { id, status: 'in_progress', staffMessage: null }, 'answerWithdrawn');
  return requireRequest(trx, user, id);
}

/**
 * The request is checked before the upload, to spare it, and again after, since it may have changed meanwhile.
 * @param {Portal} portal
 * @param {FastifyRequest} upload
 * @param {string} id
 * @param {Delivery} details
 */
export async function deliverRequest(portal, upload, id, { seenRevision, ...details }) {
  const seen = { revision: seenRevision };
  const { user } = upload;
  const request = await requireRequest(portal.db, user, id);
  const isRepeat = request.documentId === details.id?.toLowerCase();
  if (!isRepeat) assertAnswerable(request, 'deliver', seen);
  assertNotSold(request);

  const { buildingId, holdingId, type } = request;
  const read = (/** @type {Db} */ db) => requireRequest(db, user, id);
  const delivery = { kind: type, ...details, buildingId, holdingId, requestId: id, read };
  await receiveDocument(portal, upload, delivery, async (trx, document) => {
    assertAnswerable(await requireRequest(trx, user, id, { lock: true }), 'deliver', seen);
    await changeStatus(trx, portal, user, { id, status: 'delivered', documentId: document.id });
  });
  return requireRequest(portal.db, user, id);
}

/**
 * Puts a request back in the queue when its answer is withdrawn. The quota does not apply: it bounds what owners ask.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} documentId
 */
export async function reopenRequestAnsweredBy(trx, portal, user, documentId) {
  const request = await trx
    .selectFrom('documentRequests')
    .select('id')
    .where('documentId', '=', documentId)
    .forUpdate()
    .executeTakeFirst();
  if (!request) return;
  await withdrawNotices(trx, { targetType: 'documentRequest', targetId: request.id }, 'delivered');
  await changeStatus(trx, portal, user, { id: request.id, status: 'in_progress', documentId: null }, 'reopened');
}

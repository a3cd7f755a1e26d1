import { requireBuilding, requireHolding } from '#server/features/buildings/index.js';
import { notify, withdrawNotices } from '#server/features/notifications/index.js';
import { REMOVE_JOB } from '#server/features/operations/index.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { reopenRequestAnsweredBy } from './requests/answering.js';
import { receiveDocument } from './upload.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { NewDocument } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Destination } from './upload.js' */

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {NewDocument} document
 * @returns {Promise<Destination>}
 */
async function findDestination(db, user, { lotId, buildingId }) {
  if (lotId) return requireHolding(db, user, lotId);
  if (!buildingId)
    throw new ApiError(400, 'invalid', 'Give a buildingId or a lotId in the query string.', { buildingId: 'required' });
  await requireBuilding(db, buildingId);
  return { buildingId };
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string, title: string, to: import('#server/features/notifications/index.js').Audience }} document
 */
export const announceDocument = (trx, portal, user, { id, title, to }) =>
  notify(trx, portal, {
    kind: 'documentPublished',
    to,
    exceptUserId: user.id,
    targetType: 'document',
    targetId: id,
    params: { title },
  });

/**
 * Publishes the request's file, unasked, to a lot if one is named and otherwise to the whole building.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {NewDocument} document
 */
export async function publishDocument(portal, request, document) {
  const { buildingId, holdingId } = await findDestination(portal.db, request.user, document);
  const to = holdingId ? { holdingIds: [holdingId] } : { buildingId };
  return receiveDocument(portal, request, { ...document, buildingId, holdingId }, (trx, stored) =>
    announceDocument(trx, portal, request.user, { ...stored, to }),
  );
}

/**
 * Leaves no trace for those who should not have had it, not even its title in a notice.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export async function withdrawDocument(trx, portal, user, id) {
  await reopenRequestAnsweredBy(trx, portal, user, id);
  const { fileKey } = await trx
    .deleteFrom('documents')
    .where('id', '=', id)
    .returning('fileKey')
    .executeTakeFirstOrThrow(() => notFound('document'));
  await withdrawNotices(trx, { targetType: 'document', targetId: id });
  await portal.jobs.enqueue(trx, REMOVE_JOB, { key: fileKey });
}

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

/** @param {Db} db @param {string} id */
const buildingNameOf = async (db, id) =>
  (await db.selectFrom('buildings').select('name').where('id', '=', id).executeTakeFirstOrThrow()).name;

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string, title: string, buildingId: string, holdingId?: string | null }} document
 */
export const announceDocument = async (trx, portal, user, { id, title, buildingId, holdingId }) =>
  notify(trx, portal, {
    kind: 'documentPublished',
    to: holdingId ? { holdingIds: [holdingId] } : { buildingId },
    exceptUserId: user.id,
    targetType: 'document',
    targetId: id,
    params: { title, buildingName: await buildingNameOf(trx, buildingId) },
  });

/**
 * Publishes the request's file, unasked, to a lot if one is named and otherwise to the whole building.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {NewDocument} document
 */
export async function publishDocument(portal, request, document) {
  const { buildingId, holdingId } = await findDestination(portal.db, request.user, document);
  return receiveDocument(portal, request, { ...document, buildingId, holdingId }, (trx, stored) =>
    announceDocument(trx, portal, request.user, { ...stored, buildingId, holdingId }),
  );
}

/**
 * Tells those who were told of it, by its date and kind: they may not have been meant to read even its title.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export async function withdrawDocument(trx, portal, user, id) {
  await reopenRequestAnsweredBy(trx, portal, user, id);
  const { fileKey, buildingId, kind, publishedAt } = await trx
    .deleteFrom('documents')
    .where('id', '=', id)
    .returning(['fileKey', 'buildingId', 'kind', 'publishedAt'])
    .executeTakeFirstOrThrow(() => notFound('document'));
  const target = /** @type {const} */ ({ targetType: 'document', targetId: id });
  await notify(trx, portal, {
    kind: 'documentWithdrawn',
    to: { toldOf: target },
    targetType: 'documentList',
    targetId: buildingId,
    params: { type: kind, publishedAt, buildingName: await buildingNameOf(trx, buildingId) },
  });
  await withdrawNotices(trx, target);
  await portal.jobs.enqueue(trx, REMOVE_JOB, { key: fileKey });
}

import { randomUUID } from 'node:crypto';
import isMatch from 'lodash/isMatch.js';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { withdrawNotices } from '#server/features/notifications/index.js';
import { REMOVE_JOB } from '#server/features/operations/index.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { findPlace } from './placing.js';
import { selectWithPlace } from './queries.js';
import { findReaders } from './readers.js';
import { reopenRequestAnsweredBy } from './requests/answering.js';
import { describeDocuments, tellOfPublication, tellOfWithdrawal } from './telling.js';
import { receiveDocument } from './upload.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { NewDocument, Publication } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Holds those that exist until the transaction ends.
 * @param {Db} trx
 * @param {string[]} ids
 */
export const lockDocuments = (trx, ids) =>
  trx.selectFrom('documents').selectAll().where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate().execute();

/**
 * Tells their readers of documents that were just published.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} ids
 */
export async function announceDocuments(trx, portal, ids) {
  const publicationId = randomUUID();
  await trx.updateTable('documents').set({ publicationId }).where('id', '=', anyOf(ids)).execute();
  const readers = await findReaders(trx, portal, ids);
  await tellOfPublication(trx, portal, {
    readers,
    documents: await describeDocuments(trx, portal, ids),
    publicationId,
  });
}

/**
 * Files the request's file, unasked, and publishes it unless it is a draft.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {NewDocument} document
 */
export async function publishDocument(portal, request, { draft = false, notify = true, ...document }) {
  const place = await findPlace(portal.db, request.user, document);
  return receiveDocument(portal, request, { ...document, ...place, isDraft: draft }, async (trx, { id }) => {
    if (notify && !draft) await announceDocuments(trx, portal, [id]);
  });
}

/** @param {Db} trx @param {NonNullable<Publication['seen']>} seen */
async function assertSameReaders(trx, seen) {
  const found = selectWithPlace(trx).where('documents.id', '=', anyOf(seen.map(({ id }) => id)));
  const byId = keyBy(await found.execute(), 'id');
  if (seen.every((place) => isMatch(byId[place.id], place))) return;
  throw new ApiError(409, 'drafts_changed', 'One of these has been moved or withdrawn since it was read.');
}

/**
 * Publishes all the drafts or none. One that is published already is left alone, so a second sending tells nobody.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Publication} publication
 */
export async function publishDrafts(trx, portal, { documentIds, notify = true, seen }) {
  const documents = await lockDocuments(trx, documentIds);
  if (seen) await assertSameReaders(trx, seen);
  if (documents.length < uniq(documentIds.map((id) => id.toLowerCase())).length) throw notFound('document');
  const ids = documents.filter(({ isDraft }) => isDraft).map(({ id }) => id);
  const published = { isDraft: false, publishedAt: portal.now() };
  await trx.updateTable('documents').set(published).where('id', '=', anyOf(ids)).execute();
  if (notify) await announceDocuments(trx, portal, ids);
  return { count: ids.length };
}

/**
 * Takes back the notices of documents that have left their readers, and that of a publication of which nothing is left.
 * @param {Db} trx
 * @param {{ id: string, publicationId: string | null }[]} documents As they were.
 */
export async function withdrawNoticesOf(trx, documents) {
  for (const { id } of documents) await withdrawNotices(trx, { targetType: 'document', targetId: id });
  for (const id of uniq(documents.flatMap(({ publicationId }) => publicationId ?? []))) {
    const left = await trx.selectFrom('documents').select('id').where('publicationId', '=', id).limit(1).execute();
    if (left.length === 0) await withdrawNotices(trx, { targetType: 'documentGroup', targetId: id });
  }
}

/**
 * Deletes those that still exist, with one notice for each person who was told of any.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string[]} documentIds
 */
export async function withdrawDocuments(trx, portal, user, documentIds) {
  const documents = await lockDocuments(trx, documentIds);
  const ids = documents.map(({ id }) => id);
  for (const { id, holdingId } of documents) if (holdingId) await reopenRequestAnsweredBy(trx, portal, user, id);
  const readers = await findReaders(trx, portal, ids);
  await tellOfWithdrawal(trx, portal, { readers, documents: await describeDocuments(trx, portal, ids) });
  await trx.deleteFrom('documents').where('id', '=', anyOf(ids)).execute();
  await withdrawNoticesOf(trx, documents);
  await portal.jobs.enqueueMany(
    trx,
    REMOVE_JOB,
    documents.map(({ fileKey }) => ({ key: fileKey })),
  );
  return { count: ids.length };
}

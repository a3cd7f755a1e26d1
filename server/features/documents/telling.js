import partition from 'lodash/partition.js';
import { anyOf } from '#server/db/anyOf.js';
import { notify } from '#server/features/notifications/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Reading } from './readers.js' */

/** @typedef {Awaited<ReturnType<typeof describeDocuments>>} Described */

/**
 * What notices say of documents, by id. Read it before a withdrawal or a move.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} ids
 */
export async function describeDocuments(trx, portal, ids) {
  const rows = await trx
    .selectFrom('documents')
    .leftJoin('buildings', 'buildings.id', 'documents.buildingId')
    .select(['documents.id', 'title', 'kind', 'audience', 'publishedAt', 'buildingId', 'buildings.name'])
    .where('documents.id', '=', anyOf(ids))
    .execute();
  return Object.fromEntries(
    rows.map((row) => [row.id, { ...row, buildingName: row.name ?? portal.settings.firmName }]),
  );
}

/**
 * One notice a person, which counts only what they read. A council's document is never named: a notice outlives a seat.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ readers: Reading[], documents: Described, publicationId: string }} publication
 */
export async function tellOfPublication(trx, portal, { readers, documents, publicationId }) {
  const [ofOne, ofSeveral] = partition(readers, ({ count }) => count === 1);
  const people = ofOne.map(({ userId, holdingId, documentId }) => {
    const { title, audience, buildingName } = documents[documentId];
    const params = audience === 'council' ? { buildingName, status: 'council' } : { buildingName, title };
    return { userId, holdingId, targetId: documentId, params };
  });
  await notify(trx, portal, { kind: 'documentPublished', to: { people }, targetType: 'document', params: {} });
  await notify(trx, portal, {
    kind: 'documentsPublished',
    to: { people: ofSeveral.map(({ userId, holdingId, count }) => ({ userId, holdingId, params: { count } })) },
    targetType: 'documentGroup',
    targetId: publicationId,
    params: {},
  });
}

/**
 * By its date and kind: they may not have been meant to read even its title.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ readers: Reading[], documents: Described }} withdrawal
 */
export function tellOfWithdrawal(trx, portal, { readers, documents }) {
  const people = readers
    .filter(({ wasTold }) => wasTold)
    .map(({ userId, holdingId, documentId, count }) => {
      const { buildingId, buildingName, kind, publishedAt } = documents[documentId];
      const params = count > 1 ? { status: 'several', count } : { type: kind, buildingName, publishedAt };
      return { userId, holdingId, targetId: buildingId ?? holdingId, params };
    });
  return notify(trx, portal, { kind: 'documentWithdrawn', to: { people }, targetType: 'documentList', params: {} });
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ readers: Reading[], document: Described[string], status: 'moved' | 'replaced' }} change
 */
export const tellOfChange = (trx, portal, { readers, document: { id, buildingName, publishedAt }, status }) =>
  notify(trx, portal, {
    kind: 'documentChanged',
    to: { people: readers.filter(({ wasTold }) => wasTold).map(({ userId, holdingId }) => ({ userId, holdingId })) },
    targetType: 'document',
    targetId: id,
    params: { status, buildingName, publishedAt },
  });

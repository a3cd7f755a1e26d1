import { sql } from 'kysely';
import { buildingVisibleTo, holdingVisibleTo, isListedFor, requireHolding } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { DocumentFile, DocumentQuery } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/** @type {RawBuilder<string>} */
const fileUrl = sql`'/documents/' || documents.id || '/file'`;

const documentFile = sql`json_build_object(
  'id', documents.id, 'title', documents.title, 'kind', documents.kind, 'fileUrl', ${fileUrl},
  'fileName', documents.file_name, 'contentType', documents.content_type, 'sizeBytes', documents.size_bytes)`;

/**
 * @param {Expression<unknown>} documentId
 * @returns {RawBuilder<DocumentFile | null>}
 */
export const documentFileOf = (documentId) =>
  sql`(select ${documentFile} from documents where documents.id = ${documentId})`;

/**
 * @param {Expression<unknown>} meetingId
 * @returns {RawBuilder<DocumentFile[]>}
 */
export const attachmentsOf = (meetingId) => sql`(
  select coalesce(json_agg(${documentFile} order by documents.published_at, documents.id), '[]')
  from documents where documents.meeting_id = ${meetingId})`;

/**
 * @param {Db} db
 * @param {Viewer} user
 */
const selectDocuments = (db, user) =>
  db
    .selectFrom('documents')
    .innerJoin('buildings', 'buildings.id', 'documents.buildingId')
    .leftJoin('holdings', 'holdings.id', 'documents.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .selectAll('documents')
    .select([fileUrl.as('fileUrl'), 'buildings.name as buildingName', 'holdings.lotId', 'lots.number as lotNumber'])
    .where((eb) =>
      eb.or([
        eb('documents.holdingId', 'is', null).and(buildingVisibleTo(user, 'documents.buildingId')),
        holdingVisibleTo(user, 'documents.holdingId'),
      ]),
    );

/**
 * Newest first. A lot's list includes the documents of its whole building.
 * @param {Db} db
 * @param {Viewer} user
 * @param {DocumentQuery} query
 */
export async function listDocuments(db, user, { kind, buildingId, lotId, ...page }) {
  let documents = selectDocuments(db, user);
  if (kind) documents = documents.where('documents.kind', '=', kind);
  if (buildingId) documents = documents.where('documents.buildingId', '=', buildingId);
  else if (!lotId) documents = documents.where(isListedFor(user, 'documents.buildingId'));
  if (lotId) {
    const holding = await requireHolding(db, user, lotId);
    documents = documents.where((eb) =>
      eb.or([
        eb('documents.holdingId', 'is', null).and('documents.buildingId', '=', holding.buildingId),
        eb('documents.holdingId', '=', holding.holdingId),
      ]),
    );
  }
  return paginate(documents, page, { by: ['documents.publishedAt', 'documents.id'], direction: 'desc' });
}

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 */
export const requireDocument = (db, user, id) =>
  selectDocuments(db, user)
    .where('documents.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('document'));

import { sql } from 'kysely';
import { newSince } from '#domain/filing/headings.js';
import { councilVisibleTo, hasWords, isListedFor, requireHolding } from '#server/features/buildings/index.js';
import { invalidFields, notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { isReadBy } from './readers.js';

/** @import { Expression, RawBuilder, SqlBool } from 'kysely' */
/** @import { DocumentFile, DocumentQuery } from '#domain/schemas/documents.js' */
/** @import { ShelfQuery } from '#domain/schemas/filing.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Visitor } from './readers.js' */

export const NEWEST_SEARCHED_FIRST = 3000;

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
 * @param {Visitor} user
 */
const selectDocuments = (db, user) => selectWithPlace(db).select(fileUrl.as('fileUrl')).where(isReadBy(db, user));

/** @param {Db} db */
export const selectWithPlace = (db) =>
  db
    .selectFrom('documents')
    .leftJoin('buildings', 'buildings.id', 'documents.buildingId')
    .leftJoin('holdings', 'holdings.id', 'documents.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .selectAll('documents')
    .select(['buildings.name as buildingName', 'holdings.lotId', 'lots.number as lotNumber']);

/**
 * Every document of a building, for staff: drafts, the council's and sellers' too, each with its stored `fileKey`.
 * The firm's own papers are no building's. Page it by `documents.publishedAt` and `documents.id`.
 * @param {Db} db
 * @param {string} buildingId
 */
export const selectFilesOfBuilding = (db, buildingId) =>
  selectWithPlace(db).where('documents.buildingId', '=', buildingId);

/**
 * A lot's documents include those of its whole building, and a building's include the firm's own papers.
 * @param {Db} db
 * @param {Visitor} user
 * @param {ShelfQuery} place
 * @returns {Promise<RawBuilder<SqlBool>>}
 */
async function isWithin(db, user, { buildingId, lotId }) {
  if (!buildingId && !lotId)
    return sql`(documents.building_id is null or ${isListedFor(user, 'documents.buildingId')})`;
  const holding = lotId ? await requireHolding(db, user, lotId) : undefined;
  const id = buildingId ?? holding?.buildingId;
  const isOwn = holding
    ? sql`((documents.holding_id is null and documents.building_id = ${holding.buildingId})
        or documents.holding_id = ${holding.holdingId}) and documents.building_id = ${id}`
    : sql`documents.building_id = ${id}`;
  return sql`(${isOwn} or (documents.building_id is null and exists (
    select from buildings as asked where asked.id = ${id} and ${councilVisibleTo(user, 'asked.id', user.today)})))`;
}

/**
 * Newest first.
 * @param {Db} db
 * @param {Visitor} user
 * @param {DocumentQuery} query
 */
export async function listDocuments(db, user, query) {
  const { year, q, draft, order = 'publishedAt' } = query;
  let documents = selectDocuments(db, user).where(await isWithin(db, user, query));
  for (const name of /** @type {const} */ (['kind', 'audience', 'heading', 'publicationId'])) {
    const value = query[name];
    if (value) documents = documents.where(`documents.${name}`, '=', value);
  }
  if (draft !== undefined) documents = documents.where('documents.isDraft', '=', sql.lit(draft));
  if (year) documents = documents.where((eb) => eb.between('documents.datedOn', `${year}-01-01`, `${year}-12-31`));
  /** @param {typeof documents} found */
  const pageOf = (found) => paginate(found, query, { by: [`documents.${order}`, 'documents.id'], direction: 'desc' });
  if (!q) return pageOf(documents);

  const titled = documents.where(sql`documents.title_words`, '@@', sql`search_query(${q})`);
  if (user.role !== 'staff' || query.buildingId || query.lotId) return pageOf(titled);
  // Across the firm, a common word fills its page from the newest documents, and a rare one has few in the index.
  const dates = db.selectFrom('documents').select(order).orderBy(order, 'desc');
  const since = dates.offset(sql.lit(NEWEST_SEARCHED_FIRST)).limit(sql.lit(1));
  const newest = await pageOf(titled.where(`documents.${order}`, '>=', since));
  return newest.next ? newest : pageOf(documents.where(hasWords(sql`documents.title`, q)));
}

/**
 * Counts what is published. Staff name a building or a lot, since the whole firm's count grows with the firm.
 * @param {Db} db
 * @param {Visitor} user
 * @param {ShelfQuery} place
 */
export async function listShelves(db, user, place) {
  if (user.role === 'staff' && !place.buildingId && !place.lotId) throw invalidFields({ buildingId: 'required' });
  /** @type {RawBuilder<number>[]} */
  const [year, count, newCount] = [
    sql`extract(year from dated_on)::int`,
    sql`count(*)::int`,
    sql`count(*) filter (where published_at >= ${newSince(user.today)})::int`,
  ];
  const items = await db
    .selectFrom('documents')
    .select(['audience', 'heading', year.as('year'), count.as('count'), newCount.as('newCount')])
    .where(isReadBy(db, user))
    .where(await isWithin(db, user, place))
    .where('isDraft', '=', false)
    .groupBy(['audience', 'heading', year])
    .orderBy('year', 'desc')
    .execute();
  return { items };
}

/**
 * @param {Db} db
 * @param {Visitor} user
 * @param {string} id
 */
export const requireDocument = (db, user, id) =>
  selectDocuments(db, user)
    .where('documents.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('document'));

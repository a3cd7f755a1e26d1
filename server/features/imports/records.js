import { sql } from 'kysely';
import { requireBuilding } from '#server/features/buildings/index.js';
import { findObstacle } from './undo/obstacles.js';

/** @import { ImportCounts, ImportRecord } from '#domain/schemas/imports.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

const IMPORTS_LISTED = 20;
const FILE_NAME_LENGTH = 200;
const JOURNAL_DAYS = 365;

/**
 * The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {import('./plan.js').Upload} upload
 * @param {{ id: string, counts: ImportCounts, date: string | null, entryIds: string[], journal: object }} done
 */
export const recordImport = (trx, portal, { buildingId, fileName, fileDigest, options }, { journal, ...done }) =>
  trx
    .insertInto('imports')
    .values({
      ...done,
      buildingId,
      position: sql`(select count(*) from imports where building_id = ${buildingId})`,
      kind: options.kind ?? 'lots',
      fileName: fileName.slice(0, FILE_NAME_LENGTH).toWellFormed(),
      fileDigest,
      journal: JSON.stringify(journal),
      createdAt: portal.now(),
    })
    .execute();

/**
 * @param {Db} db
 * @param {string} id
 */
export async function findResult(db, id) {
  const record = await db.selectFrom('imports').select(['id', 'counts']).where('id', '=', id).executeTakeFirstOrThrow();
  return { id: record.id, ...record.counts };
}

/**
 * A building's latest imports, each with what keeps it from being undone.
 * @param {Db} db
 * @param {string} buildingId
 * @returns {Promise<ImportRecord[]>}
 */
export async function listImports(db, buildingId) {
  await requireBuilding(db, buildingId);
  const records = await db
    .selectFrom('imports')
    .select(['id', 'kind', 'fileName', 'createdAt', 'undoneAt', 'counts'])
    .where('buildingId', '=', buildingId)
    .orderBy('position', 'desc')
    .limit(IMPORTS_LISTED)
    .execute();
  const latest = records.find(({ undoneAt }) => !undoneAt);
  const obstacle = latest ? await findObstacle(db, latest.id) : null;
  return records.map(({ counts, createdAt, undoneAt, ...record }) => ({
    ...record,
    ...counts,
    createdAt: createdAt.toISOString(),
    undoneAt: undoneAt?.toISOString() ?? null,
    obstacle: undoneAt ? null : record.id === latest?.id ? obstacle : 'laterImport',
  }));
}

/**
 * The day of the latest balances that the building took from the firm's books.
 * @param {Db} db
 * @param {string} buildingId
 */
export async function findLastBalancesDate(db, buildingId) {
  const { date } = await db
    .selectFrom('imports')
    .select((eb) => eb.fn.max('date').as('date'))
    .where('buildingId', '=', buildingId)
    .where('kind', '<>', 'adjustment')
    .where('undoneAt', 'is', null)
    .executeTakeFirstOrThrow();
  return date;
}

/**
 * A journal holds the addresses that its import replaced, so it is not kept for ever.
 * @param {Portal} portal
 */
export async function forgetOldJournals({ db, now }) {
  await db
    .updateTable('imports')
    .set({ journal: null })
    .where('journal', 'is not', null)
    .where('createdAt', '<', new Date(now().getTime() - JOURNAL_DAYS * 86_400_000))
    .execute();
}

/**
 * A backup is a gzipped tar archive of, in this order:
 *
 *   manifest.json     a Manifest
 *   database.ndjson   one DumpPart a line, every value in PostgreSQL's text form, all from one snapshot
 *   files/<key>       each stored file that those rows refer to
 *   summary.json      a Summary, whose presence proves that the backup was finished
 *
 * @typedef {{ format: string, version: number, release: string, migration: string, isDemo: boolean, createdAt: string }} Manifest
 * @typedef {{ rows: number, files: number, missingFiles: string[] }} Summary
 *
 * @typedef {{ table: string, columns: string[], rows: (string | null)[][] }} RowsPart
 * @typedef {{ sequences: { name: string, value: string }[] }} SequencesPart
 * @typedef {{ jobs: { name: string, data: object, retryLimit: number, startAfter: string }[] }} JobsPart
 * @typedef {RowsPart | SequencesPart | JobsPart} DumpPart
 */

export const FORMAT = 'copro-backup';
export const FORMAT_VERSION = 1;
export const ENTRIES = { manifest: 'manifest.json', dump: 'database.ndjson', files: 'files/', summary: 'summary.json' };

/** These describe one database rather than the firm's data. */
export const LOCAL_TABLES = ['kysely_migration', 'kysely_migration_lock', 'backup_runs'];

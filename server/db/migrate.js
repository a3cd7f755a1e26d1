import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { OperatorError } from '#server/operatorError.js';

/** @import { Db } from './database.js' */

const FOLDER = new URL('migrations/', import.meta.url);

/** The names of this release's migrations, in order. */
export async function listMigrations() {
  const files = await readdir(FOLDER);
  return files.flatMap((file) => /^(\d{3}-[\w-]+)\.js$/.exec(file)?.[1] ?? []).sort();
}

async function getMigrations() {
  const load = async (/** @type {string} */ name) => [name, await import(new URL(`${name}.js`, FOLDER).href)];
  return Object.fromEntries(await Promise.all((await listMigrations()).map(load)));
}

/**
 * Applies the pending migrations in one transaction.
 * @param {Db} db
 * @param {{ target?: string, isInTransaction?: boolean }} [options] `target` is the last one to apply.
 */
export async function migrate(db, { target, isInTransaction = false } = {}) {
  const migrator = new Migrator({ db, provider: { getMigrations }, disableTransactions: isInTransaction });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new OperatorError('This database was last opened by a newer release. Install that release to open it.');
  }
  if (error) throw error;
}

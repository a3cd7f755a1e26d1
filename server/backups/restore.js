import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { connectDatabase, databaseFolderOf, isInUseElsewhere } from '#server/db/database.js';
import { lockFolder } from '#server/db/embedded/folderLock.js';
import { holdsPortalData } from '#server/db/installation.js';
import { createJobQueue } from '#server/db/jobQueue.js';
import { listCompletedDeletions, reopenDeletions } from '#server/features/privacy/completedDeletions.js';
import { createStorage, filesFolderOf } from '#server/gateways/storage.js';
import { OperatorError } from '#server/operatorError.js';
import { loadBackup } from './load.js';
import { backupsFolderOf } from './nightly.js';
import { checkBackup } from './read.js';
import { backUpTo } from './write.js';

/** @import { Logger } from 'pino' */
/** @import { Database, Db } from '#server/db/database.js' */
/** @import { DataSettings } from '#server/settings.js' */
/** @import { Manifest } from './format.js' */

/** @param {string} dataDir */
async function nameForReplaced(dataDir) {
  await mkdir(backupsFolderOf(dataDir), { recursive: true, mode: 0o700 });
  return join(backupsFolderOf(dataDir), `replaced-${new Date().toISOString().replaceAll(':', '-')}`);
}

/**
 * For an embedded database too damaged to be backed up: moves it out of the way, with its files.
 * @param {string} dataDir
 */
async function setAside(dataDir) {
  const lock = await lockFolder(dataDir);
  try {
    const aside = await nameForReplaced(dataDir);
    await mkdir(aside);
    for (const folderOf of [databaseFolderOf, filesFolderOf]) {
      if (existsSync(folderOf(dataDir))) await rename(folderOf(dataDir), folderOf(aside));
    }
    return aside;
  } finally {
    await lock.release();
  }
}

/** @param {Database} database */
async function assertAlone(database) {
  if (await isInUseElsewhere(database)) {
    throw new OperatorError('Another copro process is using this database. Stop every one first.');
  }
}

/**
 * Whether there is anything to replace. Throws if it must not be replaced.
 * @param {Db} db
 * @param {Manifest} manifest
 */
async function inspectTarget(db, manifest) {
  if (!(await holdsPortalData(db))) return false;
  const current = await db.selectFrom('installation').select('isDemo').executeTakeFirst();
  if (current && current.isDemo !== manifest.isDemo) {
    throw new OperatorError('A demo’s data and a real firm’s cannot replace one another.');
  }
  return true;
}

/**
 * Kysely's migrator refuses to run in one of Kysely's own transactions.
 * @template T
 * @param {Db} db
 * @param {(trx: Db) => Promise<T>} work
 */
const inPlainTransaction = (db, work) =>
  db.connection().execute(async (connection) => {
    await sql`begin`.execute(connection);
    try {
      const result = await work(connection);
      await sql`commit`.execute(connection);
      return result;
    } catch (error) {
      await sql`rollback`.execute(connection);
      throw error;
    }
  });

/**
 * Checks a backup, saves the present data as another, then replaces it in one transaction.
 * @param {string} path
 * @param {DataSettings} settings
 * @param {{ log: Logger, isDamaged?: boolean }} options
 */
export async function restoreBackup(path, settings, { log, isDamaged = false }) {
  const { manifest, summary, jobNames } = await checkBackup(path);
  let replacedPath = isDamaged ? await setAside(settings.dataDir) : undefined;

  const database = await connectDatabase({ ...settings, log });
  const { db } = database;
  const storage = createStorage(settings);
  const queue = createJobQueue({ database, log, isWorking: false });
  try {
    return await database.exclusively(async () => {
      await assertAlone(database);
      const hasData = await inspectTarget(db, manifest);
      await queue.start(jobNames);
      if (hasData) {
        replacedPath = `${await nameForReplaced(settings.dataDir)}.tar.gz`;
        await backUpTo({ db, storage, now: () => new Date() }, replacedPath);
      }
      const deletions = hasData ? await listCompletedDeletions(db) : undefined;

      return inPlainTransaction(db, async (trx) => {
        const foreignTables = await loadBackup(trx, { path, migration: manifest.migration, storage, queue });
        const deletionsToRepeat = deletions && (await reopenDeletions(trx, deletions));
        return { manifest, summary, replacedPath, foreignTables, deletionsToRepeat };
      });
    });
  } finally {
    await queue.boss.stop({ graceful: false });
    await database.close();
  }
}

import { existsSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { backUpThroughServer } from '#server/backups/live.js';
import { backUpTo } from '#server/backups/write.js';
import { connectDatabase, databaseFolderOf } from '#server/db/database.js';
import { FolderInUseError } from '#server/db/embedded/folderLock.js';
import { holdsPortalData } from '#server/db/installation.js';
import { createStorage } from '#server/gateways/storage.js';
import { createLog } from '#server/log.js';
import { OperatorError } from '#server/operatorError.js';
import { readDataSettings } from '#server/settings.js';
import { leaveDataToItsOwner } from './dataOwner.js';

/** @import { DataSettings } from '#server/settings.js' */

/** @param {import('#server/backups/format.js').Summary} summary */
export const describeContents = ({ rows, files }) => `${rows} rows and ${files} files`;

/**
 * It does not migrate: a backup taken before an upgrade must hold the data as it was.
 * @param {DataSettings} settings
 * @param {string} path
 */
async function backUpDirectly(settings, path) {
  if (!settings.databaseUrl && !existsSync(databaseFolderOf(settings.dataDir))) {
    throw new OperatorError(`There is no database in ${settings.dataDir}. Set COPRO_DATA or DATABASE_URL.`);
  }
  const { db, close } = await connectDatabase({ ...settings, log: createLog({ logLevel: 'silent' }) });
  try {
    if (!(await holdsPortalData(db))) throw new OperatorError('This database holds no portal data.');
    return await backUpTo({ db, storage: createStorage(settings), now: () => new Date() }, path);
  } finally {
    await close();
  }
}

/**
 * @param {import('#server/settingsReader.js').Environment} env
 * @param {string} file
 */
export async function backup(env, file) {
  const settings = readDataSettings(env);
  leaveDataToItsOwner(settings.dataDir);
  const path = resolve(file);
  if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)}.`);
  if (statSync(path, { throwIfNoEntry: false })?.isFile() === false) {
    throw new OperatorError(`${path} is not a plain file. Give the name of the archive to write.`);
  }

  const summary = await backUpDirectly(settings, path).catch((error) => {
    if (error instanceof FolderInUseError) return backUpThroughServer(settings.dataDir, path);
    throw error;
  });
  console.log(`Saved ${describeContents(summary)} in ${path}`);
  if (summary.missingFiles.length > 0) {
    throw new OperatorError(
      `The backup lacks ${summary.missingFiles.length} files that are missing from storage (summary.json in the ` +
        'archive lists them). Check that COPRO_DATA and the S3 settings are the server’s.',
    );
  }
}

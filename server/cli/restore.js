import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { checkBackup } from '#server/backups/read.js';
import { restoreBackup } from '#server/backups/restore.js';
import { createLog } from '#server/log.js';
import { OperatorError } from '#server/operatorError.js';
import { readDataSettings } from '#server/settings.js';
import { describeContents } from './backup.js';
import { leaveDataToItsOwner } from './dataOwner.js';

/** @param {Awaited<ReturnType<typeof restoreBackup>>['deletionsToRepeat']} deletions */
function describeDeletions(deletions) {
  if (!deletions) return ['There was no earlier data here, so deletions completed since the backup cannot be listed.'];
  if (deletions.length === 0) return ['No data deletion was completed since the backup.'];
  return [
    'These accounts were deleted after the backup was made. They are back in the staff’s deletion queue:',
    ...deletions.map(({ userId, completedAt }) => `  ${userId}  deleted ${completedAt.toISOString()}`),
    'Have staff complete each deletion again.',
  ];
}

/** A folder that root has just made gives no hint of the server's user. @param {string} dataDir */
const describeOwner = (dataDir) =>
  statSync(dataDir, { throwIfNoEntry: false })?.uid === 0
    ? [`${dataDir} belongs to root. If the server runs as another user: chown -R USER: ${dataDir}`]
    : [];

/**
 * @param {import('#server/settingsReader.js').Environment} env
 * @param {string} file
 * @param {{ check?: boolean, damaged?: boolean }} options
 */
export async function restore(env, file, { check, damaged }) {
  const path = resolve(file);
  if (check) {
    const { manifest, summary } = await checkBackup(path);
    console.log(`This backup of ${manifest.createdAt} is whole: ${describeContents(summary)}.`);
    return;
  }

  const settings = readDataSettings(env);
  leaveDataToItsOwner(settings.dataDir);
  if (damaged && settings.databaseUrl) {
    throw new OperatorError('--damaged is for the embedded database. On PostgreSQL, restore into a new database.');
  }
  const { manifest, summary, replacedPath, foreignTables, deletionsToRepeat } = await restoreBackup(path, settings, {
    log: createLog({ logLevel: 'error' }),
    isDamaged: damaged,
  });
  console.log(
    [
      `Restored ${describeContents(summary)} from the backup of ${manifest.createdAt}.`,
      ...(summary.missingFiles.length > 0 ? [`${summary.missingFiles.length} files were already missing then.`] : []),
      ...foreignTables.map((name) => `The table ${name} is not the portal’s: its rows stay in the archive only.`),
      ...(replacedPath ? [`What it replaced is kept in ${replacedPath}`] : []),
      ...describeDeletions(deletionsToRepeat),
      ...describeOwner(resolve(settings.dataDir)),
    ].join('\n'),
  );
}

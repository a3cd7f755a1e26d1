import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import partition from 'lodash/partition.js';
import { addDays, inParis, parisDateOf } from '#domain/dates.js';
import { openBackupBucket } from './bucket.js';
import { backUpTo, UNFINISHED } from './write.js';

/** @import { Portal } from '#server/portal.js' */

export const NIGHTLY_BACKUPS_KEPT = 14;
const FIRST_HOUR = 3;
const NIGHTLY_NAME = /^nightly-\d{4}-\d\d-\d\d\.tar\.gz$/;

/** @param {string} dataDir */
export const backupsFolderOf = (dataDir) => resolve(dataDir, 'backups');

/** @param {Portal} portal */
export const hasNightlyBackups = ({ settings }) => settings.wantsNightlyBackups && !settings.isDemo;

/** @param {string} date */
const nameOn = (date) => `nightly-${date}.tar.gz`;

/**
 * Those that make way for the day's backup.
 * @param {string[]} names
 * @param {string} date
 */
function findSpare(names, date) {
  const [today, tomorrow] = [date, addDays(date, 1)].map(nameOn);
  const earlier = names.filter((name) => NIGHTLY_NAME.test(name) && name !== tomorrow).sort();
  // Those named by a clock that ran ahead go first, and none may pass for tomorrow's.
  const misdatedFirst = partition(earlier, (name) => name > today).flat();
  return [...misdatedFirst.slice(0, 1 - NIGHTLY_BACKUPS_KEPT), ...names.filter((name) => name === tomorrow)];
}

/**
 * @param {Portal} portal
 * @param {string} date
 */
async function backUpToFolder(portal, date) {
  const folder = backupsFolderOf(portal.settings.dataDir);
  const path = join(folder, nameOn(date));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  if (names.includes(nameOn(date))) return path;

  const remove = (/** @type {string[]} */ list) => Promise.all(list.map((name) => rm(join(folder, name))));
  await remove(names.filter((name) => name.startsWith('nightly-') && name.endsWith(UNFINISHED)));
  const { rows, files, missingFiles } = await backUpTo(portal, path);
  portal.log[missingFiles.length > 0 ? 'error' : 'info']({ rows, files, missingFiles }, 'nightly backup made');
  // Only now, so that a run of failures cannot leave the folder empty.
  await remove(findSpare(names, date));
  return path;
}

/**
 * Makes the day's backup unless it exists, and copies it to the bucket unless it is there. It is called every hour, so
 * a night missed or failed is made up for.
 * @param {Portal} portal
 */
export async function backUpNightly(portal) {
  if (!hasNightlyBackups(portal) || inParis(portal.now()).hour() < FIRST_HOUR) return;
  const date = parisDateOf(portal.now());
  // First, so that a bucket that is away does not cost the night's backup too.
  const path = await backUpToFolder(portal, date);
  if (!portal.settings.backupS3) return;

  const bucket = await openBackupBucket(portal.settings.backupS3);
  const names = await bucket.listNames();
  if (names.includes(nameOn(date))) return;
  await bucket.putFile(nameOn(date), path);
  for (const name of findSpare(names, date)) await bucket.remove(name);
}

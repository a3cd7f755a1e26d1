import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import partition from 'lodash/partition.js';
import { addDays, inParis, parisDateOf } from '#domain/dates.js';
import { backUpTo, UNFINISHED } from './write.js';

/** @import { Portal } from '#server/portal.js' */

export const NIGHTLY_BACKUPS_KEPT = 14;
const FIRST_HOUR = 3;
const NIGHTLY_NAME = /^nightly-\d{4}-\d\d-\d\d\.tar\.gz$/;

/** @param {string} dataDir */
export const backupsFolderOf = (dataDir) => resolve(dataDir, 'backups');

/** @param {Portal} portal */
export const hasNightlyBackups = ({ database, settings }) => database.isEmbedded && !settings.isDemo;

/**
 * Makes the day's backup unless it exists. It is called every hour, so a night missed or failed is made up for.
 * @param {Portal} portal
 */
export async function backUpNightly(portal) {
  if (!hasNightlyBackups(portal) || inParis(portal.now()).hour() < FIRST_HOUR) return;
  const folder = backupsFolderOf(portal.settings.dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = await readdir(folder);
  const date = parisDateOf(portal.now());
  const [today, tomorrow] = [date, addDays(date, 1)].map((day) => `nightly-${day}.tar.gz`);
  if (names.includes(today)) return;

  const remove = (/** @type {string[]} */ list) => Promise.all(list.map((name) => rm(join(folder, name))));
  await remove(names.filter((name) => name.startsWith('nightly-') && name.endsWith(UNFINISHED)));
  const { rows, files, missingFiles } = await backUpTo(portal, join(folder, today));
  portal.log[missingFiles.length > 0 ? 'error' : 'info']({ rows, files, missingFiles }, 'nightly backup made');

  // Only now, so that a run of failures cannot leave the folder empty.
  const earlier = names.filter((name) => NIGHTLY_NAME.test(name) && name !== tomorrow).sort();
  // Those named by a clock that ran ahead go first, and none may pass for tomorrow's.
  const misdatedFirst = partition(earlier, (name) => name > today).flat();
  await remove([...misdatedFirst.slice(0, 1 - NIGHTLY_BACKUPS_KEPT), ...names.filter((name) => name === tomorrow)]);
}

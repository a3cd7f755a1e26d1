import { areFilesHeld } from '#server/backups/runs.js';
import { listFileKeys } from '#server/db/catalog.js';

/** @import { Portal } from '#server/portal.js' */

export const REMOVE_JOB = 'storage.remove';
const WAIT_FOR_BACKUP_MS = 60_000;
/** A file is saved before its row is committed, so a young one may still be claimed. */
const ORPHAN_AGE_MS = 86_400_000;

/**
 * @param {Portal} portal
 * @param {{ key: string }} data
 */
export async function removeFile(portal, { key }) {
  if (!(await areFilesHeld(portal))) return portal.storage.remove(key);
  const startAfter = new Date(Date.now() + WAIT_FOR_BACKUP_MS);
  return portal.jobs.enqueue(portal.db, REMOVE_JOB, { key }, { startAfter });
}

/**
 * Removes the files that no row refers to: uploads cut short by a crash, and what a restore left behind.
 * @param {Portal} portal
 */
export async function sweepFiles({ db, jobs, storage, now }) {
  const { createdAt } = await db.selectFrom('installation').select('createdAt').executeTakeFirstOrThrow();
  const referenced = new Set(await listFileKeys(db));
  const orphans = [];
  for await (const { key, savedAt } of storage.list()) {
    // A file older than the database is another's: a server started on an empty one by mistake must destroy nothing.
    const isOurs = savedAt >= createdAt;
    if (isOurs && !referenced.has(key) && now().getTime() - savedAt.getTime() > ORPHAN_AGE_MS) orphans.push({ key });
  }
  await jobs.enqueueMany(db, REMOVE_JOB, orphans);
}

/** @import { Db } from '#server/db/database.js' */

const HOLD_MS = 5 * 60_000;

/**
 * Records a backup, and keeps stored files from being removed while it copies them.
 * @template T
 * @param {{ db: Db, now: () => Date }} context
 * @param {() => Promise<T>} work
 */
export async function recordingRun({ db, now }, work) {
  const hold = () => ({ holdsFilesUntil: new Date(now().getTime() + HOLD_MS) });
  const { id } = await db.insertInto('backupRuns').values(hold()).returning('id').executeTakeFirstOrThrow();
  const run = db.updateTable('backupRuns').where('id', '=', id);
  const renew = () => run.set(hold()).execute();
  const renewal = setInterval(() => renew().catch(() => {}), HOLD_MS / 5);
  let finishedAt = null;
  try {
    const result = await work();
    finishedAt = now();
    return result;
  } finally {
    clearInterval(renewal);
    await run.set({ holdsFilesUntil: null, finishedAt }).execute();
  }
}

/**
 * A mark beyond this was made by a clock that ran ahead.
 * @param {Date} now
 */
const latestBelievable = (now) => new Date(now.getTime() + 2 * HOLD_MS);

/** @param {{ db: Db, now: () => Date }} context */
export async function areFilesHeld({ db, now }) {
  const hold = await db
    .selectFrom('backupRuns')
    .select('id')
    .where('holdsFilesUntil', '>', now())
    .where('holdsFilesUntil', '<', latestBelievable(now()))
    .executeTakeFirst();
  return Boolean(hold);
}

/** @param {{ db: Db, now: () => Date }} context */
export async function findLastBackupTime({ db, now }) {
  const { finishedAt } = await db
    .selectFrom('backupRuns')
    .select(({ fn }) => fn.max('finishedAt').as('finishedAt'))
    .where('finishedAt', '<', latestBelievable(now()))
    .executeTakeFirstOrThrow();
  return finishedAt;
}

import { ApiError } from '#server/http/errors.js';
import { runInWorker, WorkerLimitError } from '#server/worker.js';
import { getRun } from './runs.js';

/** @import { Db } from '#server/db/database.js' */
/** @typedef {Awaited<ReturnType<typeof findLines>>[number]} Line */

/** @param {Db} db @param {string} runId */
const findLines = (db, runId) =>
  db
    .selectFrom('debits')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .innerJoin('notices', 'notices.id', 'debits.noticeId')
    .select([
      'debits.id',
      'debits.amountCents',
      'isFirst',
      'formerCreditorId',
      'reference',
      'signedOn',
      'label',
      'debtor',
    ])
    .where('runId', '=', runId)
    .orderBy('debits.id')
    .execute();

/**
 * A run's `pain.008.001.08`. Nothing that it is made from can change, so it is the same each time, message id included.
 * @param {Db} db
 * @param {string} id
 */
export async function writeBankFile(db, id) {
  const { status, date, createdAt, buildingName } = await getRun(db, id);
  if (status !== 'prepared') throw new ApiError(409, 'run_closed', 'This run is confirmed or cancelled.');
  const { creditor } = await db
    .selectFrom('debitRuns')
    .select('creditor')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const args = [{ id, date, createdAt, buildingName }, creditor, await findLines(db, id)];
  const task = { module: import.meta.resolve('./pain008.js'), name: 'writePain008', args };
  const { bytes, fileName } = await runInWorker(task).catch((error) => {
    const isBusy = error instanceof WorkerLimitError && error.limit === 'busy';
    throw isBusy ? new ApiError(429, 'too_fast', 'Too many files are waiting to be made.') : error;
  });
  return { body: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), fileName, contentType: 'application/xml' };
}

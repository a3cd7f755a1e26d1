import { runInWorker, WorkerLimitError } from '#server/worker.js';
import { finding } from './findings.js';

/**
 * Runs a reader of files in a worker. A file that takes too long or too much memory gives a problem like any other.
 * @template {{ problems: import('./findings.js').Finding[] }} Reading
 * @param {import('#server/worker.js').Task} task
 * @param {Reading} emptyReading What to answer, with that problem, when the reader was stopped.
 * @returns {Promise<Reading>}
 */
export async function readUploadInWorker(task, emptyReading) {
  try {
    return await runInWorker(task);
  } catch (error) {
    if (!(error instanceof WorkerLimitError)) throw error;
    return { ...emptyReading, problems: [finding(error.limit === 'busy' ? 'readerBusy' : 'fileTooHeavy')] };
  }
}

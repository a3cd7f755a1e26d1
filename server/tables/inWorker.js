import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import once from 'lodash/once.js';
import pLimit from 'p-limit';
import { ApiError } from '#server/http/errors.js';
import { runInWorker, WorkerLimitError } from '#server/worker.js';
import { finding } from './findings.js';

/** A few thousand rows. */
export const LARGE_FILE_BYTES = 200 * 1024;
export const MAX_LARGE_FILES_WAITING = 5;
const oneByOne = pLimit(1);

/** @type {() => (options: object) => Promise<void>} */
const garbageCollector = once(() => {
  setFlagsFromString('--expose-gc');
  return runInNewContext('gc');
});

/**
 * What is made of a large file takes a hundred times its size in memory until the reply, so they go one at a time.
 * @template {{ content: Buffer }} Upload
 * @template Result
 * @param {Upload} upload
 * @param {(upload: Upload) => Promise<Result>} work
 */
export async function inTurnIfLarge(upload, work) {
  if (upload.content.length < LARGE_FILE_BYTES) return work(upload);
  if (oneByOne.pendingCount >= MAX_LARGE_FILES_WAITING) {
    throw new ApiError(429, 'too_fast', 'Too many large files are waiting to be read.');
  }
  return oneByOne(() =>
    // V8 would keep this file's garbage until the heap next grows, and the next file's worker would come on top of it.
    work(upload).finally(() => garbageCollector()({ type: 'major', execution: 'async' })),
  );
}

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

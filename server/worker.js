import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';

const AT_ONCE = 2;
const MAX_WAITING = 20;
const DEFAULT_LIMITS = { seconds: 30, heapMb: 256 };
const inTurn = pLimit(AT_ONCE);

/** The work was stopped, or never started. */
export class WorkerLimitError extends Error {
  /** @param {'time' | 'memory' | 'busy'} limit */
  constructor(limit) {
    super(`A worker's limit was reached: ${limit}.`);
    this.limit = limit;
  }
}

/** @typedef {{ module: string, name: string, args: unknown[] }} Task `module` is a file URL, and `name` its export. */

/**
 * @param {Task} task
 * @param {typeof DEFAULT_LIMITS} limits
 */
async function run(task, { seconds, heapMb }) {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { task },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
  });
  let timer;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(new WorkerLimitError('time')), seconds * 1000);
      worker.once('message', resolve);
      worker.on('error', (/** @type {NodeJS.ErrnoException} */ error) =>
        reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new WorkerLimitError('memory') : error),
      );
      worker.once('exit', () => reject(new Error(`${task.name} ended with no result.`)));
    });
  } finally {
    clearTimeout(timer);
    await worker.terminate();
  }
}

/**
 * Calls a function in a thread of its own, so that what a user sent can neither freeze the server nor exhaust its
 * memory. Arguments and result are copied as by `structuredClone`: a Buffer arrives as a Uint8Array.
 * @param {Task} task
 * @param {Partial<typeof DEFAULT_LIMITS>} [limits]
 * @returns {Promise<any>}
 */
export async function runInWorker(task, limits) {
  if (inTurn.activeCount + inTurn.pendingCount >= AT_ONCE + MAX_WAITING) throw new WorkerLimitError('busy');
  return inTurn(run, task, { ...DEFAULT_LIMITS, ...limits });
}

// Not awaited: the task's module may import this one.
if (!isMainThread && workerData?.task) {
  const { module, name, args } = workerData.task;
  import(module).then(async (exported) => parentPort?.postMessage(await exported[name](...args)));
}

import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';
import { slice, unslice } from './slices.js';

export const AT_ONCE = 2;
export const MAX_WAITING = 20;
export const DEFAULT_LIMITS = { seconds: 30, heapMb: 256 };
const KEPT_IDLE_MS = 10_000;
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

/** A thread that takes one task at a time. @param {number} heapMb */
function startThread(heapMb) {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { takesTasks: true },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
  });
  let isAlive = true;
  /** @type {(error: Error) => void} */
  let fail = () => {};
  /** @param {Error} error */
  function die(error) {
    isAlive = false;
    fail(error);
  }
  worker.on('error', (/** @type {NodeJS.ErrnoException} */ error) =>
    die(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new WorkerLimitError('memory') : error),
  );
  worker.once('exit', () => die(new Error('A worker ended with no result.')));

  function stop() {
    isAlive = false;
    return worker.terminate();
  }

  /** @param {Task} task @param {number} seconds */
  async function run(task, seconds) {
    let timer;
    try {
      const { result, error } = await new Promise((resolve, reject) => {
        fail = reject;
        timer = setTimeout(() => {
          die(new WorkerLimitError('time'));
          stop();
        }, seconds * 1000);
        worker.once('message', resolve).postMessage(task);
      });
      if (error) throw error;
      return result;
    } finally {
      clearTimeout(timer);
      // The timer alone keeps the process alive during a task.
      worker.removeAllListeners('message').unref();
    }
  }
  return { run, stop, isAlive: () => isAlive };
}

/**
 * @param {Task} task
 * @param {typeof DEFAULT_LIMITS} limits
 */
async function runAlone(task, { seconds, heapMb }) {
  const sliced = await slice(task);
  const thread = startThread(heapMb);
  return unslice(await thread.run(sliced, seconds).finally(thread.stop));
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
  return inTurn(runAlone, task, { ...DEFAULT_LIMITS, ...limits });
}

/**
 * One thread for many short calls to a module that is slow to load. It starts when it is needed, and gives its memory
 * back once nobody has held it for a while. The module keeps its state between calls, unless a limit stops the thread.
 * @param {string} module
 */
export function keepWorker(module) {
  const oneByOne = pLimit(1);
  /** @type {ReturnType<typeof startThread> | undefined} */
  let thread;
  let holders = 0;
  /** @type {NodeJS.Timeout | undefined} */
  let idle;
  return {
    /** Call only between this and its release. @returns {() => void} */
    hold() {
      holders += 1;
      clearTimeout(idle);
      return () => {
        holders -= 1;
        if (holders === 0) idle = setTimeout(() => thread?.stop(), KEPT_IDLE_MS).unref();
      };
    },
    /** @type {(name: string, ...args: unknown[]) => Promise<any>} */
    call: (name, ...args) =>
      oneByOne(async () => {
        if (!thread?.isAlive()) thread = startThread(DEFAULT_LIMITS.heapMb);
        return unslice(await thread.run({ module, name, args }, DEFAULT_LIMITS.seconds));
      }),
  };
}

/** @param {Task} sliced */
async function answer(sliced) {
  try {
    const { module, name, args } = await unslice(sliced);
    parentPort?.postMessage({ result: await slice(await (await import(module))[name](...args)) });
  } catch (error) {
    parentPort?.postMessage({ error });
  }
}

if (!isMainThread && workerData?.takesTasks) parentPort?.on('message', answer);

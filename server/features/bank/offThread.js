import { ApiError } from '#server/http/errors.js';
import { runInWorker, WorkerLimitError } from '#server/worker.js';

/** Below this, starting a thread costs more than the work. */
const LARGE_FROM = 500;

/**
 * Calls a pure function, in a worker if its input is large enough to hold up other requests.
 * @template {unknown[]} Args
 * @template Result
 * @param {{ run: (...args: Args) => Result, module: string, size: number }} task `module` exports `run` by its name.
 * @param {Args} args
 * @returns {Promise<Result>}
 */
export async function offThreadIfLarge({ run, module, size }, ...args) {
  if (size < LARGE_FROM) return run(...args);
  try {
    return await runInWorker({ module, name: run.name, args });
  } catch (error) {
    if (!(error instanceof WorkerLimitError)) throw error;
    throw new ApiError(
      503,
      'statement_too_heavy',
      'The server is too busy for this many lines. Try again, or with fewer.',
    );
  }
}

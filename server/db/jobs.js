import { createJobQueue } from './jobQueue.js';
import { createJobRunner } from './jobRunner.js';

/** @import { Logger } from 'pino' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Database, Db } from './database.js' */

/**
 * A job runs at least once: after a crash it may run again, so it must be safe to repeat.
 * @typedef {object} JobDefinition
 * @property {string} name
 * @property {string} [cron] In Paris time. One process runs each round; a round missed while all are down is skipped.
 * @property {number} [retryLimit] Retries back off from 2 s to 15 min, or wait for the error's `retryAfterSeconds`.
 * @property {number} [concurrency] How many one process runs at once: 4, or 1 for a cron job.
 * @property {(portal: Portal, data: any) => unknown} run
 *
 * @typedef {object} Jobs
 * @property {(trx: Db, name: string, data?: object, options?: { startAfter?: Date }) => Promise<void>} enqueue
 * @property {(trx: Db, name: string, dataList: object[], options?: { startAfter?: Date }) => Promise<void>} enqueueMany
 * @property {(portal: Portal, definitions: JobDefinition[], options?: { work?: boolean }) => Promise<void>} start
 * @property {() => Promise<{ name: string, error: unknown }[]>} drain Tries every queued job once, due or not, then the
 *   jobs that those queued. Resolves to the failures.
 * @property {(name: string, data?: object) => Promise<unknown>} run Runs a job here and now, outside the queue.
 * @property {() => ReturnType<import('./jobQueue.js').JobQueue['listFailing']>} listFailing
 * @property {(name: string) => Promise<number>} retryNow
 * @property {() => Promise<void>} stop
 */

/** About a day of attempts. A cron job needs few, since its next round comes anyway. */
export const DEFAULT_RETRY_LIMIT = 100;
const CRON_RETRY_LIMIT = 2;
export const ATTEMPTS_BEFORE_SHOWN = 3;

/** @param {JobDefinition} definition */
const retryLimitOf = ({ retryLimit, cron }) => retryLimit ?? (cron ? CRON_RETRY_LIMIT : DEFAULT_RETRY_LIMIT);

/**
 * @param {import('pg-boss')} boss
 * @param {Map<string, JobDefinition>} definitions
 */
async function declareSchedules(boss, definitions) {
  for (const { name } of await boss.getSchedules()) {
    if (!definitions.get(name)?.cron) await boss.unschedule(name);
  }
  for (const definition of definitions.values()) {
    if (!definition.cron) continue;
    const options = { tz: 'Europe/Paris', retryLimit: retryLimitOf(definition) };
    await boss.schedule(definition.name, definition.cron, undefined, options);
  }
}

/**
 * @param {{ database: Database, log: Logger }} options
 * @returns {Jobs}
 */
export function createJobs({ database, log }) {
  /** @type {Map<string, JobDefinition>} */
  const definitions = new Map();
  /** @type {{ portal: Portal, queue: ReturnType<typeof createJobQueue>, runner: ReturnType<typeof createJobRunner> }} */
  let started;

  /** @param {string} name */
  function definitionOf(name) {
    const definition = definitions.get(name);
    // pg-boss would drop the job without a word.
    if (!definition) throw new Error(`No job is named ${name}, or the jobs were not started.`);
    return definition;
  }

  /** @type {Jobs['enqueueMany']} */
  async function enqueueMany(trx, name, dataList, { startAfter } = {}) {
    const retryLimit = retryLimitOf(definitionOf(name));
    if (dataList.length === 0) return;
    const jobs = dataList.map((data) => ({ name, data, retryLimit, startAfter }));
    await started.queue.insert(trx, jobs);
    started.runner.wake();
  }

  return {
    enqueue: (trx, name, data = {}, options = {}) => enqueueMany(trx, name, [data], options),
    enqueueMany,

    async start(portal, list, { work = true } = {}) {
      for (const definition of list) definitions.set(definition.name, definition);
      const queue = createJobQueue({ database, log, isWorking: work });
      started = { portal, queue, runner: createJobRunner({ queue, portal, definitions, log }) };
      await database.exclusively(async () => {
        await queue.start([...definitions.keys()]);
        if (work) await declareSchedules(queue.boss, definitions);
      });
      if (database.isEmbedded) await queue.requeueInterrupted();
      if (work) await started.runner.work();
    },

    drain: () => started.runner.drain(),
    run: async (name, data = {}) => definitionOf(name).run(started.portal, data),
    listFailing: () => started.queue.listFailing(ATTEMPTS_BEFORE_SHOWN),
    retryNow: (name) => started.queue.retryNow(name),

    async stop() {
      await started?.runner.stop();
      await started?.queue.boss.stop({ graceful: false });
    },
  };
}

import { setImmediate as letRequestsIn, setTimeout as delay } from 'node:timers/promises';
import { LEASE_SECONDS } from './jobQueue.js';

/** @import { Logger } from 'pino' */
/** @import { Job } from 'pg-boss' */
/** @import { Portal } from '#server/portal.js' */
/** @import { JobQueue } from './jobQueue.js' */
/** @import { JobDefinition } from './jobs.js' */

const POLL_INTERVAL_MS = 1000;
/** Long enough for most transactions that queued a job to commit. */
const WAKE_DELAY_MS = 50;
const DEFAULT_CONCURRENCY = 4;
const CLOCK_CHECK_INTERVAL_MS = 15_000;
export const STOP_WAIT_MS = 15_000;
const DRAIN_RETRY_DELAY_SECONDS = 3600;

/**
 * Runs queued jobs. Each name has its own lane, so a slow service holds up only its own jobs.
 * @param {{ queue: JobQueue, portal: Portal, definitions: Map<string, JobDefinition>, log: Logger }} options
 */
export function createJobRunner({ queue, portal, definitions, log }) {
  /** @type {Map<string, Promise<void>>} */
  const lanes = new Map();
  /** @type {Set<string>} */
  const runningIds = new Set();
  /** @type {NodeJS.Timeout[]} */
  const intervals = [];
  /** @type {NodeJS.Timeout | undefined} */
  let wakeTimer;
  /** @type {Promise<void> | undefined} */
  let polling;
  let isStopped = false;

  const warn = (/** @type {unknown} */ err) => log.warn({ err }, 'job queue unreachable');

  /**
   * @param {JobDefinition} definition
   * @param {Job<unknown>} job
   * @param {number} leastDelaySeconds
   */
  async function attempt({ name, cron, run }, job, leastDelaySeconds) {
    runningIds.add(job.id);
    try {
      if (cron) await queue.noteRound(name);
      await run(portal, job.data ?? {});
    } catch (err) {
      log.warn({ err, job: name, jobId: job.id }, 'job failed');
      const asked = Number(Object(err).retryAfterSeconds) || 0;
      await queue.recordFailure(job, err, Math.max(asked, leastDelaySeconds));
      return [{ name, error: err }];
    } finally {
      runningIds.delete(job.id);
    }
    await queue.boss.deleteJob(name, job.id);
    if (cron) await queue.forgetFailedRounds(name);
    return [];
  }

  /** @param {JobDefinition} definition */
  async function runLane(definition) {
    const batchSize = definition.concurrency ?? (definition.cron ? 1 : DEFAULT_CONCURRENCY);
    while (!isStopped) {
      const batch = await queue.boss.fetch(definition.name, { batchSize });
      if (batch.length === 0) return;
      await Promise.all(batch.map((job) => attempt(definition, job, 0).catch(warn)));
      // The embedded database answers without yielding to the network.
      await letRequestsIn();
    }
  }

  const findDue = async () => (await queue.findDueNames()).flatMap((name) => definitions.get(name) ?? []);

  async function openLanes() {
    for (const definition of await findDue()) {
      if (lanes.has(definition.name)) continue;
      const lane = runLane(definition).finally(() => lanes.delete(definition.name));
      lanes.set(definition.name, lane);
    }
  }

  function poll() {
    polling ??= openLanes()
      .catch(warn)
      .finally(() => (polling = undefined));
  }

  function renewLeases() {
    if (runningIds.size > 0) queue.renewLeases([...runningIds]).catch(warn);
  }

  async function checkClock() {
    if (!(await queue.rewindFutureMarks()) || isStopped) return;
    log.warn('the clock was set back: jobs were rescheduled');
    await queue.restartRoundRelay();
  }

  return {
    async work() {
      await checkClock();
      // Timers count elapsed time, whatever the clock says.
      intervals.push(
        setInterval(poll, POLL_INTERVAL_MS),
        setInterval(renewLeases, (LEASE_SECONDS * 1000) / 4),
        setInterval(() => checkClock().catch(warn), CLOCK_CHECK_INTERVAL_MS),
      );
      poll();
    },

    wake() {
      if (intervals.length === 0 || isStopped) return;
      wakeTimer ??= setTimeout(() => {
        wakeTimer = undefined;
        poll();
      }, WAKE_DELAY_MS);
    },

    async drain() {
      await queue.makeAllDue();
      const failures = [];
      for (let due = await findDue(); due.length > 0; due = await findDue()) {
        for (const definition of due) {
          for (const job of await queue.boss.fetch(definition.name, { batchSize: 100 })) {
            failures.push(...(await attempt(definition, job, DRAIN_RETRY_DELAY_SECONDS)));
          }
        }
      }
      return failures;
    },

    /** A job still running after the wait loses its lease and is run again later. */
    async stop() {
      isStopped = true;
      clearTimeout(wakeTimer);
      intervals.forEach(clearInterval);
      await polling;
      await Promise.race([Promise.all(lanes.values()), delay(STOP_WAIT_MS, undefined, { ref: false })]);
    },
  };
}

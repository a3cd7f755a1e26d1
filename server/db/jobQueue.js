import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import { describeError } from '#server/log.js';
import { withConnection } from './pool.js';

/** @import { Logger } from 'pino' */
/** @import { Database, Db } from './database.js' */

/** @typedef {ReturnType<typeof createJobQueue>} JobQueue */

/** A running job's lease. One that is not renewed belonged to a process that died, and is run again. */
export const LEASE_SECONDS = 30;
export const LONGEST_BACK_OFF_SECONDS = 15 * 60;
const DAY_SECONDS = 86_400;
/** Where pg-boss puts a round that is due, before passing it to the job's own queue. */
const ROUNDS_QUEUE = '__pgboss__send-it';
const ROUNDS_POLL_SECONDS = 5;
/** Later than any mark that a transaction beside this one could have made. */
const FUTURE = `now() + interval '10s'`;

/**
 * Whether five minutes have passed with no scheduled round, though one is due each minute. A schedule is dated when a
 * server starts and at each of its rounds.
 * @param {Db} db
 */
export async function isSchedulerSilent(db) {
  /** @type {import('kysely').RawBuilder<{ isSilent: boolean | null }>} */
  const query = sql`
    select bool_and(updated_on not between now() - interval '5 min' and now() + interval '5 min') as is_silent
    from pgboss.schedule`;
  return Boolean((await query.execute(db)).rows[0].isSilent);
}

/**
 * pg-boss, and the few statements on its tables that its interface lacks.
 * @param {{ database: Database, log: Logger, isWorking: boolean }} options
 */
export function createJobQueue({ database, log, isWorking }) {
  /** @type {(text: string, values?: unknown[]) => Promise<import('pg').QueryResult>} */
  const executeSql = (text, values) => withConnection(database.pool, (client) => client.query(text, values));

  const boss = new PgBoss({
    db: { executeSql },
    schedule: isWorking,
    supervise: isWorking,
    maintenanceIntervalSeconds: 15,
    cronMonitorIntervalSeconds: 20,
    cronWorkerIntervalSeconds: ROUNDS_POLL_SECONDS,
    clockMonitorIntervalSeconds: 60,
    expireInSeconds: LEASE_SECONDS,
    retryDelay: 2,
    retryBackoff: true,
    retentionDays: 365,
    archiveCompletedAfterSeconds: 3600,
    archiveFailedAfterSeconds: 90 * DAY_SECONDS,
    deleteAfterHours: 1,
  });
  boss.on('error', (err) => log.warn({ err }, 'job queue upkeep failed'));

  return {
    boss,

    /** @param {string[]} names the queues that must exist */
    async start(names) {
      await boss.start();
      const existing = new Set((await boss.getQueues()).map(({ name }) => name));
      for (const name of names) if (!existing.has(name)) await boss.createQueue(name);
    },

    /**
     * @param {Db} trx
     * @param {PgBoss.JobInsert[]} jobs
     */
    insert: (trx, jobs) =>
      boss.insert(jobs, { db: { executeSql: (text, values) => trx.executeQuery(CompiledQuery.raw(text, values)) } }),

    /** One query for all queues, where pg-boss's workers would each poll their own. */
    async findDueNames() {
      const { rows } = await executeSql(`
        select name from pgboss.queue where exists (
          select from pgboss.job where job.name = queue.name and state < 'active' and start_after <= now())`);
      return rows.map(({ name }) => String(name));
    },

    /** @param {string[]} ids */
    renewLeases: (ids) =>
      executeSql(`update pgboss.job set started_on = now() where state = 'active' and id = any($1)`, [ids]),

    /** For when no other process can be running them. */
    requeueInterrupted: () => executeSql(`update pgboss.job set state = 'retry' where state = 'active'`),

    /**
     * Once a clock that ran ahead is put right, its marks would hold back every schedule, retry and lease until their
     * date came round again. A job keeps the delay that it was given.
     * @returns {Promise<boolean>} whether there were any
     */
    async rewindFutureMarks() {
      const { rows } = await executeSql(`
        with timers as (
          update pgboss.version set cron_on = null, maintained_on = null
          where greatest(cron_on, maintained_on) > ${FUTURE} returning true
        ), rounds as (
          delete from pgboss.job where state = 'completed' and completed_on > ${FUTURE} returning true
        ), jobs as (
          update pgboss.job
          set start_after = start_after - (greatest(created_on, started_on) - now()),
            created_on = least(created_on, now()),
            started_on = case when started_on > now() then now() else started_on end
          where state <> 'completed' and greatest(created_on, started_on) > ${FUTURE} returning true
        )
        select from timers union select from rounds union select from jobs`);
      return rows.length > 0;
    },

    /** pg-boss's worker for rounds sleeps for as long as the clock was set back, if that happens during a poll. */
    async restartRoundRelay() {
      await boss.offWork(ROUNDS_QUEUE);
      await boss.work(ROUNDS_QUEUE, { pollingIntervalSeconds: ROUNDS_POLL_SECONDS, batchSize: 50 }, (rounds) =>
        boss.insert(rounds.map(({ data }) => /** @type {PgBoss.JobInsert} */ (data))),
      );
    },

    /** See `isSchedulerSilent`. @param {string} name */
    noteRound: (name) => executeSql(`update pgboss.schedule set updated_on = now() where name = $1`, [name]),

    makeAllDue: () =>
      executeSql(`update pgboss.job set start_after = now() where state < 'active' and start_after > now()`),

    /**
     * @param {{ name: string, id: string }} job
     * @param {unknown} error
     * @param {number} leastDelaySeconds
     */
    async recordFailure({ name, id }, error, leastDelaySeconds) {
      await boss.fail(name, id, { message: describeError(error).message });
      await executeSql(
        `update pgboss.job
         set start_after = greatest(least(start_after, now() + $3 * interval '1s'), now() + $4 * interval '1s')
         where name = $1 and id = $2 and state = 'retry'`,
        [name, id, LONGEST_BACK_OFF_SECONDS, Math.min(leastDelaySeconds, DAY_SECONDS)],
      );
    },

    /** @param {string} name */
    forgetFailedRounds: (name) =>
      executeSql(`delete from pgboss.job where name = $1 and state = 'failed' and data is null`, [name]),

    /**
     * Scheduled rounds, which have no data, count their attempts together.
     * @param {number} leastAttempts
     * @returns {Promise<{ name: string, retrying: number, abandoned: number, since: Date, lastError: string }[]>}
     */
    async listFailing(leastAttempts) {
      const { rows } = await executeSql(
        `select name, count(*) filter (where state <> 'failed') as retrying,
           count(*) filter (where state = 'failed') as abandoned, min(created_on) as since,
           (array_agg(coalesce(output->>'message', 'Interrupted') order by started_on desc))[1] as "lastError"
         from pgboss.job
         where state = 'failed' or (state in ('retry', 'active') and retry_count + (state = 'retry')::int >= $1)
         group by name
         having bool_or(data is not null) or sum(retry_count + 1) >= $1
         order by name`,
        [leastAttempts],
      );
      return rows;
    },

    /** @param {string} name */
    async retryNow(name) {
      const { rowCount } = await executeSql(
        `update pgboss.job set state = 'retry', start_after = now(), completed_on = null,
           retry_limit = greatest(retry_limit, retry_count + 1)
         where name = $1 and state in ('retry', 'failed')`,
        [name],
      );
      return rowCount ?? 0;
    },
  };
}

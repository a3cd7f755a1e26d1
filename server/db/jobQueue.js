import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { describeError } from '#server/log.js';
import { withConnection } from './pool.js';

/** @import { Logger } from 'pino' */
/** @import { Database, Db } from './database.js' */

/** @typedef {ReturnType<typeof createJobQueue>} JobQueue */

/** A running job's lease. One that is not renewed belonged to a process that died, and is run again. */
export const LEASE_SECONDS = 30;
const LONGEST_BACK_OFF_SECONDS = 15 * 60;
const DAY_SECONDS = 86_400;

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
    cronWorkerIntervalSeconds: 5,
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

import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { NoContent } from '#domain/schemas/common.js';
import { Health, JobParams, PortalStatus } from '#domain/schemas/operations.js';
import { offerBackups } from '#server/backups/live.js';
import { hasNightlyBackups } from '#server/backups/nightly.js';
import { findLastBackupTime } from '#server/backups/runs.js';
import { ApiError } from '#server/http/errors.js';
import { VERSION } from '#server/version.js';

/** @import { Portal } from '#server/portal.js' */

const HEALTH_TIMEOUT_MS = 3000;

/**
 * Callers at the same moment share one query, so that this open route cannot use up the database's connections.
 * @param {Portal['db']} db
 */
function createHealthCheck(db) {
  /** @type {Promise<boolean> | undefined} */
  let answer;
  const ask = () => sql`select 1`.execute(db).then(Boolean, () => false);
  return () =>
    (answer ??= Promise.race([ask(), delay(HEALTH_TIMEOUT_MS, false, { ref: false })]).finally(() => {
      answer = undefined;
    }));
}

/** @param {Portal} portal */
async function readStatus(portal) {
  const { db, jobs, stripe, chat, push, mail } = portal;
  return {
    version: VERSION,
    services: { stripe: Boolean(stripe), chat: Boolean(chat), push: Boolean(push), mail: Boolean(mail) },
    failingJobs: await jobs.listFailing(),
    hasNightlyBackups: hasNightlyBackups(portal),
    lastBackupAt: await findLastBackupTime(db),
  };
}

/** @type {import('#server/features/index.js').Routes} */
export function statusRoutes(app, portal) {
  const config = /** @type {const} */ ({ access: 'staff' });
  const isHealthy = createHealthCheck(portal.db);
  app.addHook('onReady', async () => offerBackups(portal));

  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Whether the server can reach its database (503 if not)', response: { 200: Health } },
    },
    async () => {
      if (!(await isHealthy())) throw new ApiError(503, 'unavailable', 'The database does not answer.');
      return /** @type {const} */ ({ status: 'ok' });
    },
  );

  app.get(
    '/staff/status',
    {
      config,
      schema: {
        summary: 'Services that are off, jobs that keep failing, last backup',
        response: { 200: PortalStatus },
      },
    },
    () => readStatus(portal),
  );

  app.post(
    '/staff/jobs/:name/retry',
    { config, schema: { summary: 'Try failing jobs again now', params: JobParams, response: { 204: NoContent } } },
    async ({ params }, reply) => {
      await portal.jobs.retryNow(params.name);
      return reply.status(204).send(null);
    },
  );
}

import { setTimeout as delay } from 'node:timers/promises';
import { NoContent } from '#domain/schemas/common.js';
import { Health, JobParams, PortalStatus } from '#domain/schemas/operations.js';
import { offerBackups } from '#server/backups/live.js';
import { hasNightlyBackups } from '#server/backups/nightly.js';
import { findLastBackupTime } from '#server/backups/runs.js';
import { ApiError } from '#server/http/errors.js';
import { VERSION } from '#server/version.js';
import { findProblems, offerProblems } from './problems.js';

/** @import { Static } from 'typebox' */
/** @import { ServerProblem } from '#domain/schemas/operations.js' */
/** @import { Portal } from '#server/portal.js' */

const HEALTH_TIMEOUT_MS = 3000;

/**
 * Callers at the same moment share one query, so that this open route cannot use up the database's connections.
 * The answer is null if the database gives none.
 * @param {Portal} portal
 */
function createHealthCheck(portal) {
  /** @type {Promise<ServerProblem[] | null> | undefined} */
  let answer;
  const ask = () => findProblems(portal).catch(() => null);
  return () =>
    (answer ??= Promise.race([ask(), delay(HEALTH_TIMEOUT_MS, null, { ref: false })]).finally(() => {
      answer = undefined;
    }));
}

/** @param {Portal} portal */
async function readStatus(portal) {
  const { jobs, stripe, chat, push, mail } = portal;
  return {
    version: VERSION,
    services: { stripe: Boolean(stripe), chat: Boolean(chat), push: Boolean(push), mail: Boolean(mail) },
    problems: await findProblems(portal),
    failingJobs: await jobs.listFailing(),
    hasNightlyBackups: hasNightlyBackups(portal),
    hasBackupBucket: Boolean(portal.settings.backupS3),
    lastBackupAt: await findLastBackupTime(portal),
  };
}

/** @type {import('#server/features/index.js').Routes} */
export function statusRoutes(app, portal) {
  const config = /** @type {const} */ ({ access: 'staff' });
  const checkHealth = createHealthCheck(portal);
  app.addHook('onReady', async () => {
    offerBackups(portal);
    offerProblems(portal);
  });

  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Whether all is well; 503 if the database cannot be reached', response: { 200: Health } },
    },
    async () => {
      const problems = await checkHealth();
      if (!problems) throw new ApiError(503, 'unavailable', 'The database does not answer.');
      // Still 200: a balancer, or the app, would cut everyone off from a server that can record their payments.
      return /** @type {Static<typeof Health>} */ (
        problems.length > 0 ? { status: 'degraded', problems } : { status: 'ok' }
      );
    },
  );

  app.get(
    '/staff/status',
    {
      config,
      schema: {
        summary: 'Problems, services that are off, jobs that keep failing, last backup',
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

import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildApp } from '#server/app.js';
import { hasCode } from '#server/disk.js';
import { WEB_APP_DIRECTORY } from '#server/http/webApp.js';
import { createLog } from '#server/log.js';
import { OperatorError } from '#server/operatorError.js';
import { openPortal } from '#server/portal.js';
import { readSettings } from '#server/settings.js';
import { VERSION } from '#server/version.js';
import { findAdvice } from './advice.js';
import { leaveDataToItsOwner } from './dataOwner.js';
import { stopOnSignal } from './shutdown.js';

/** @import { Environment } from '#server/settingsReader.js' */

export const REQUEST_GRACE_MS = 20_000;

/**
 * Stops listening and lets the requests under way finish, for a while.
 * @param {import('#server/http/fastify.js').App} app
 */
async function finishRequests(app) {
  // A kept-alive connection would otherwise stay open after its last reply.
  const idle = setInterval(() => app.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => app.server.closeAllConnections(), REQUEST_GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(deadline);
}

/** @param {Environment} env */
export async function serve(env) {
  const settings = readSettings(env);
  const { host, port, publicUrl } = settings;
  const log = createLog(settings);
  // pg-boss leaves a few queries unawaited, which fail when PostgreSQL restarts.
  process.on('unhandledRejection', (err) => log.error({ err }, 'background work failed'));
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });

  const dataDir = resolve(settings.dataDir);
  const places = { database: settings.databaseUrl ? 'PostgreSQL' : 'embedded', files: settings.s3 ? 'S3' : 'folder' };
  log.info({ dataDir, ...places }, 'starting');
  leaveDataToItsOwner(dataDir, { handlesSignals: true });
  const portal = await openPortal(settings, { log });
  const app = await buildApp(portal);
  await app.listen({ host, port }).catch(async (cause) => {
    await portal.close();
    if (!hasCode(cause, 'EADDRINUSE', 'EADDRNOTAVAIL', 'EACCES', 'ENOTFOUND')) throw cause;
    throw new OperatorError(`Cannot listen on ${host}:${port} (${cause.code}). Check HOST and PORT.`, { cause });
  });

  stopOnSignal(
    async () => {
      log.info('stopping');
      await finishRequests(app);
      await portal.close();
      log.info('stopped');
    },
    (err) => log.error({ err }, 'failed to stop'),
  );
  for (const advice of findAdvice(settings)) log.warn(advice);
  if (!existsSync(WEB_APP_DIRECTORY)) log.warn('The web app is not built: run "npm run build:web".');
  log.info({ version: VERSION, publicUrl }, 'ready');
}

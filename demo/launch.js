import { writeFile } from 'node:fs/promises';
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import pick from 'lodash/pick.js';
import { buildApp } from '#server/app.js';
import { hasCode } from '#server/disk.js';
import { setUpWorkspace } from '#server/features/incidents/chat/setup.js';
import { createLog } from '#server/log.js';
import { openPortal } from '#server/portal.js';
import { readSettings } from '#server/settings.js';
import { holdPort } from './holdPort.js';
import { makeSampleStatement, STATEMENT_FILE_NAME } from './sampleFirm/bankStatement.js';
import { seedSampleFirm } from './sampleFirm/index.js';
import { FIRM_NAME } from './sampleFirm/property.js';
import { SAMPLE_ACCOUNTS } from './sampleFirm/users.js';
import { startStandIns } from './standIns/index.js';
import { LOOPBACK } from './standIns/standInServer.js';

/** @import { App } from '#server/http/fastify.js' */

/** Any other setting may be a real firm's. In its bucket, the demo's sweep would take every new file for a stray one. */
const HEEDED = ['DATABASE_URL', 'LOG_LEVEL', 'TRUST_PROXY'];

/** The name by which another device reaches a server that listens on `host`. @param {string} host */
function reachableName(host) {
  if (host !== '0.0.0.0' && host !== '::') return isIPv6(host) ? `[${host}]` : host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? LOOPBACK;
}

/**
 * Sign-in only comes back to the public address, so someone who types "localhost" is taken there first.
 * @param {App} app
 * @param {string} url
 */
function keepPagesAt(app, url) {
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/app') && request.host !== new URL(url).host) return reply.redirect(url + request.url);
  });
}

/**
 * Runs the real server with a stand-in for every outside service, and fills it with the sample firm the first time.
 * @param {object} options
 * @param {Record<string, string | undefined>} [options.env] Settings; those of outside services are replaced.
 * @param {string} [options.host]
 * @param {number} options.port
 * @param {string} options.dataDir
 */
export async function startDemo({ env = {}, host = LOOPBACK, port, dataDir }) {
  /** @type {(() => unknown)[]} */
  const started = [];
  async function stop() {
    for (const undo of started.splice(0).reverse()) await undo();
  }

  try {
    const held = await holdPort(host, port);
    started.push(held.release);
    const url = new URL(env.PUBLIC_URL || `http://${reachableName(host)}:${held.port}`).origin;
    const standIns = await startStandIns({ portalUrl: url, host, stateDir: join(dataDir, 'stand-ins') });
    started.push(standIns.stop);

    const address = { PUBLIC_URL: url, HOST: host, PORT: String(held.port), COPRO_DATA: dataDir };
    const defaults = { FIRM_NAME, FIRM_PHONE: '01 99 00 10 00', FIRM_EMAIL: 'accueil@example.com', LOG_LEVEL: 'warn' };
    const settings = readSettings({ ...defaults, ...pick(env, HEEDED), ...standIns.env, ...address }, { isDemo: true });
    const portal = await openPortal(settings, { log: createLog(settings) });
    started.push(portal.close);
    if (portal.chat) await setUpWorkspace(portal.chat, settings);
    await seedSampleFirm(portal);
    const statementPath = join(dataDir, STATEMENT_FILE_NAME);
    // Written once: with new dates, its lines would be new ones.
    await writeFile(statementPath, await makeSampleStatement(portal), { flag: 'wx' }).catch((error) => {
      if (!hasCode(error, 'EEXIST')) throw error;
    });

    const app = await buildApp(portal);
    if (!env.PUBLIC_URL) keepPagesAt(app, url);
    await app.ready();
    held.release();
    await app.listen({ host, port: held.port });
    started.push(() => Promise.all([app.close(), app.server.closeAllConnections()]));

    const accounts = Object.values(SAMPLE_ACCOUNTS).map(({ email, description }) => ({
      email,
      description: description.en,
    }));
    return { url, mailboxUrl: standIns.mail.url, accounts, statementPath, app, portal, standIns, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

import { openDatabase } from './db/database.js';
import { createJobs } from './db/jobs.js';
import { features } from './features/index.js';
import { createChat } from './gateways/chat.js';
import { createMail } from './gateways/mail.js';
import { createOpenId } from './gateways/openId.js';
import { createPush } from './gateways/push.js';
import { createStorage } from './gateways/storage.js';
import { createStripe } from './gateways/stripe.js';

/** @import { Settings } from './settings.js' */

/**
 * What every feature works with. A service that is not configured is null.
 * @typedef {object} Portal
 * @property {Settings} settings
 * @property {import('pino').Logger} log
 * @property {() => Date} now
 * @property {import('./db/database.js').Database} database
 * @property {import('./db/database.js').Db} db
 * @property {import('./db/jobs.js').Jobs} jobs
 * @property {import('./gateways/storage.js').Storage} storage
 * @property {ReturnType<typeof createOpenId>} openId
 * @property {ReturnType<typeof createMail> | null} mail
 * @property {ReturnType<typeof createStripe> | null} stripe
 * @property {ReturnType<typeof createChat> | null} chat
 * @property {ReturnType<typeof createPush> | null} push
 * @property {() => Promise<void>} close
 */

/**
 * Opens and migrates the database, and starts the job queue.
 * @param {Settings} settings
 * @param {{ log: Portal['log'], now?: () => Date, work?: boolean }} options Without `work`, jobs wait for `drain()`.
 * @returns {Promise<Portal>}
 */
export async function openPortal(settings, { log, now = () => new Date(), work = true }) {
  const database = await openDatabase({ ...settings, log });
  const jobs = createJobs({ database, log });

  /** @type {Portal} */
  const portal = {
    settings,
    log,
    now,
    database,
    db: database.db,
    jobs,
    storage: createStorage(settings),
    openId: createOpenId(settings),
    mail: settings.mail && createMail(settings.mail),
    stripe: settings.stripe && createStripe(settings.stripe),
    chat: settings.chat && createChat(settings.chat),
    push: settings.push && createPush(settings.push),
    async close() {
      await jobs.stop();
      await database.close();
    },
  };
  const definitions = features.flatMap((feature) => feature.jobs ?? []);
  await jobs.start(portal, definitions, { work }).catch(async (error) => {
    await portal.close();
    throw error;
  });
  return portal;
}

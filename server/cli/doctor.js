import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { openBackupBucket } from '#server/backups/bucket.js';
import { connectDatabase, databaseFolderOf, isInUseElsewhere } from '#server/db/database.js';
import { FolderInUseError } from '#server/db/embedded/folderLock.js';
import { assertOwnKind, holdsPortalData } from '#server/db/installation.js';
import { askForCardPayees, listCardPayees } from '#server/features/buildings/cardAccounts.js';
import { checkWorkspace } from '#server/features/incidents/chat/setup.js';
import { askForProblems, findProblems } from '#server/features/operations/problems.js';
import { createChat } from '#server/gateways/chat.js';
import { createMail } from '#server/gateways/mail.js';
import { createOpenId } from '#server/gateways/openId.js';
import { createPush } from '#server/gateways/push.js';
import { createStorage } from '#server/gateways/storage.js';
import { WEB_APP_DIRECTORY } from '#server/http/webApp.js';
import { createLog } from '#server/log.js';
import { readSettings } from '#server/settings.js';
import { findAdvice } from './advice.js';
import { checkCards } from './checkCards.js';
import { leaveDataToItsOwner } from './dataOwner.js';

/** @import { ServerProblem } from '#domain/schemas/operations.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { CardPayees } from '#server/features/buildings/cardAccounts.js' */
/** @import { Settings } from '#server/settings.js' */

/** @typedef {Awaited<ReturnType<typeof inspectInstallation>>} Installation */

const OLDEST_POSTGRES = 15;

/** @param {Db} db */
async function assertSuitable(db) {
  /** @type {import('kysely').RawBuilder<{ version: number, encoding: string, mayCreate: boolean }>} */
  const query = sql`
    select current_setting('server_version_num')::int / 10000 as version, getdatabaseencoding() as encoding,
      has_database_privilege(current_database(), 'create') and has_schema_privilege('public', 'create') as may_create`;
  const [{ version, encoding, mayCreate }] = (await query.execute(db)).rows;
  if (version < OLDEST_POSTGRES) throw new Error(`This is PostgreSQL ${version}. Use ${OLDEST_POSTGRES} or later.`);
  if (encoding !== 'UTF8') throw new Error(`Its encoding is ${encoding}. Create the database with UTF8.`);
  if (!mayCreate) throw new Error('This role cannot create tables. Make it the owner of the database.');
}

/**
 * @param {Db} db
 * @returns {Promise<boolean>} whether it has a staff member
 */
async function inspectData(db) {
  await assertSuitable(db);
  if (!(await holdsPortalData(db))) return false;
  await assertOwnKind(db, false);
  return Boolean(await db.selectFrom('users').select('id').where('role', '=', 'staff').executeTakeFirst());
}

/**
 * @param {Settings} settings
 * @returns {Promise<{ hasStaff?: boolean, problems?: ServerProblem[], payees?: CardPayees }>} `problems` only while a
 *   server runs, and no `hasStaff` if it holds the embedded database.
 */
async function inspectInstallation(settings) {
  if (!settings.databaseUrl && !existsSync(databaseFolderOf(settings.dataDir))) return { hasStaff: false };
  const database = await connectDatabase({ ...settings, log: createLog({ logLevel: 'silent' }) }).catch((error) => {
    if (!(error instanceof FolderInUseError)) throw error;
  });
  if (!database)
    return { problems: await askForProblems(settings.dataDir), payees: await askForCardPayees(settings.dataDir) };
  try {
    const { db } = database;
    const hasStaff = await inspectData(db);
    if (!(await holdsPortalData(db))) return { hasStaff };
    const isServing = await isInUseElsewhere(database);
    return {
      hasStaff,
      payees: await listCardPayees(db),
      problems: isServing ? await findProblems({ db, settings }) : undefined,
    };
  } finally {
    await database.close();
  }
}

/**
 * @param {Settings} settings
 * @param {Installation} installation
 */
function checkDatabase(settings, { hasStaff }) {
  if (hasStaff === undefined) return 'in use by the running server';
  if (!hasStaff && settings.staffEmails.length === 0) {
    throw new Error('There is no staff member yet. Set STAFF_EMAILS to invite the first.');
  }
  return undefined;
}

/** @param {Installation} installation */
function checkScheduler({ problems }) {
  if (!problems) return 'no server is running';
  if (!problems.includes('scheduler_silent')) return undefined;
  throw new Error('No scheduled job has run for 5 minutes. Check the clock and the log, then restart the server.');
}

async function checkWebApp() {
  if (!existsSync(WEB_APP_DIRECTORY)) throw new Error('It is not built. Run "npm run build:web".');
}

/**
 * @param {Settings} settings
 * @returns {Record<string, (() => Promise<unknown>) | null>}
 */
function listChecks(settings) {
  const { mail, stripe, chat, push, backupS3 } = settings;
  const installation = inspectInstallation(settings);
  return {
    Database: async () => checkDatabase(settings, await installation),
    Scheduler: () => installation.then(checkScheduler, () => Promise.reject(new Error('Mend the database first.'))),
    Files: () => createStorage(settings).check(),
    'Backup bucket': backupS3 && (async () => (await openBackupBucket(backupS3)).check()),
    'Web app': checkWebApp,
    'Sign-in': async () => (settings.openId.length > 0 ? createOpenId(settings).check() : 'by e-mail code only'),
    Mail: mail && (() => createMail(mail).check()),
    Stripe:
      stripe &&
      (() =>
        checkCards(
          stripe,
          installation.then(
            ({ payees = [] }) => payees,
            () => [],
          ),
        )),
    'Rocket.Chat': chat && (() => checkWorkspace(createChat(chat), settings)),
    Push: push && (() => createPush(push).check()),
  };
}

/** @param {import('#server/settingsReader.js').Environment} env */
export async function doctor(env) {
  const settings = readSettings(env);
  leaveDataToItsOwner(settings.dataDir);
  const results = await Promise.all(
    Object.entries(listChecks(settings)).map(async ([name, check]) => {
      if (!check) return { state: 'off', line: name };
      try {
        const remark = await check();
        return { state: 'ok', line: typeof remark === 'string' ? `${name}: ${remark}` : name };
      } catch (error) {
        return { state: 'FAILED', line: `${name}: ${Object(error).message}` };
      }
    }),
  );
  for (const { state, line } of [{ state: 'ok', line: 'Settings' }, ...results]) console.log(state.padEnd(8) + line);
  for (const advice of findAdvice(settings)) console.log('note'.padEnd(8) + advice);
  if (results.some(({ state }) => state === 'FAILED')) process.exitCode = 1;
}

// Databases made once and then copied, which is much quicker than initialising and migrating one for each test.
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pino from 'pino';
import { ROOT } from '#scripts/bootstrap.js';
import { connectDatabase, databaseFolderOf } from '#server/db/database.js';
import { createJobQueue } from '#server/db/jobQueue.js';
import { migrate } from '#server/db/migrate.js';

const CACHE = join(ROOT, '.cache/databases');
const MIGRATIONS = join(ROOT, 'server/db/migrations');
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
/** Clearing the default 128 MB takes a third of a start. */
const SMALL_CACHE = `alter system set shared_buffers = '16MB'`;
const LONGEST_WAIT_SECONDS = 30;
const log = pino({ level: 'silent' });

/** A template's `key` changes with all that its content depends on. */
export const emptyTemplate = () => ({ key: `empty_${dependencies['@electric-sql/pglite']}`, fill: async () => {} });

/** As a server leaves it at its first start, but not yet marked as a demo's or a firm's. */
export async function migratedTemplate() {
  const { features } = await import('#server/features/index.js');
  const queues = features.flatMap(({ jobs = [] }) => jobs.map(({ name }) => name));
  const sources = readdirSync(MIGRATIONS).map((name) => [name, readFileSync(join(MIGRATIONS, name), 'utf8')]);
  const content = JSON.stringify([
    dependencies['@electric-sql/pglite'],
    dependencies['pg-boss'],
    sources,
    queues,
    SMALL_CACHE,
  ]);
  return {
    key: `migrated_${createHash('sha256').update(content).digest('hex').slice(0, 16)}`,
    async fill(database) {
      if (database.isEmbedded) await database.pool.query(SMALL_CACHE);
      await migrate(database.db);
      const queue = createJobQueue({ database, log, isWorking: false });
      await queue.start(queues);
      await queue.boss.stop({ graceful: false });
    },
  };
}

async function build({ fill }, place) {
  const database = await connectDatabase({ ...place, log });
  await fill(database).finally(database.close);
}

/** Takes a fifth of the time of `fs.cp`, which checks each of the thousand files several times. */
function copyFolder(from, to) {
  mkdirSync(to, { recursive: true });
  for (const entry of readdirSync(from, { withFileTypes: true }))
    (entry.isDirectory() ? copyFolder : copyFileSync)(join(from, entry.name), join(to, entry.name));
}

/** In a fresh clone every process wants the same template at once. The first to ask builds it, and the others wait. */
async function waitIfBeingBuilt(folder) {
  for (let seconds = 0; seconds < LONGEST_WAIT_SECONDS && !existsSync(folder); seconds += 0.25) {
    // This gives a path only to the process that made the folder.
    if (await mkdir(`${folder}.lock`, { recursive: true })) return;
    await sleep(250);
  }
}

/** Puts an embedded database in a data folder. */
export async function copyEmbedded(template, dataDir) {
  const folder = join(CACHE, template.key);
  await waitIfBeingBuilt(folder);
  if (!existsSync(folder)) {
    const scratch = await mkdtemp(`${folder}-`);
    try {
      await build(template, { dataDir: scratch });
      // Another test file may have got there first.
      await rename(databaseFolderOf(scratch), folder).catch((error) => existsSync(folder) || Promise.reject(error));
    } finally {
      for (const made of [scratch, `${folder}.lock`]) await rm(made, { recursive: true, force: true });
    }
  }
  copyFolder(folder, databaseFolderOf(dataDir));
}

/** Creates the database `name` on the PostgreSQL server at `serverUrl`, to which `client` is connected. */
export async function copyOnServer(template, name, { client, serverUrl }) {
  const source = `copro_${template.key}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [source]);
  if ((await client.query('select from pg_database where datname = $1', [source])).rowCount === 0) {
    await client.query(`drop database if exists ${source}_draft with (force)`);
    await client.query(`create database ${source}_draft`);
    await build(template, { databaseUrl: new URL(`/${source}_draft`, serverUrl).href });
    await client.query(`alter database ${source}_draft rename to ${source}`);
  }
  await client.query('select pg_advisory_unlock_all()');
  await client.query(`create database ${name} template ${source}`);
}

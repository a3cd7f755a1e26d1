import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { OperatorError } from '#server/operatorError.js';
import { mapInTurns } from '#server/pace.js';
import { lockFolder } from './embedded/folderLock.js';
import { scheduleUpkeep } from './embedded/upkeep.js';
import { assertOwnKind, claimData, holdsPortalData } from './installation.js';
import { migrate } from './migrate.js';
import { createPool, withConnection, withPreparedSelects } from './pool.js';

/** @import { Logger } from 'pino' */
/** @import { Pool } from 'pg' */
/** @import { Tables } from './tables/index.js' */

/**
 * @typedef {Kysely<Tables>} Db A transaction is one too.
 *
 * @typedef {object} Database
 * @property {Db} db
 * @property {Pool} pool Borrow from it with `withConnection`.
 * @property {boolean} isEmbedded
 * @property {<T>(work: () => Promise<T>) => Promise<T>} exclusively Runs set-up work in one process at a time.
 * @property {(path: string, listener: import('node:http').RequestListener) => void} answerCommands See `askHolder`.
 * @property {() => Promise<void>} close
 *
 * @typedef {{ databaseUrl?: string | null, dataDir: string, log: Logger }} DatabaseOptions
 */

/** How PostgreSQL lists this program's connections. */
const APPLICATION_NAME = `copro ${randomUUID()}`;
const SET_UP_LOCK = 0x636f70726f;

/** @param {string} dataDir */
export const databaseFolderOf = (dataDir) => resolve(dataDir, 'database');

/** Renaming the columns of a long result takes longer than the query. */
class PacedCamelCasePlugin extends CamelCasePlugin {
  /** @type {CamelCasePlugin['transformResult']} */
  async transformResult({ result }) {
    return { ...result, rows: await mapInTurns(result.rows, (row) => this.mapRow(row)) };
  }
}

/**
 * @param {Pool} pool
 * @returns {Db}
 */
const createDb = (pool) =>
  new Kysely({
    dialect: new PostgresDialect({ pool: withPreparedSelects(pool) }),
    plugins: [new PacedCamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

/**
 * @param {string} connectionString
 * @param {Logger} log
 * @returns {Promise<Database>}
 */
async function connectToServer(connectionString, log) {
  const pool = createPool(
    {
      connectionString,
      application_name: APPLICATION_NAME,
      // Compiling costs more than any of these queries.
      options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
      max: 10,
      idleTimeoutMillis: 300_000,
      connectionTimeoutMillis: 15_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    },
    log,
  );
  try {
    (await pool.connect()).release();
  } catch (cause) {
    await pool.end();
    const { message, code } = /** @type {NodeJS.ErrnoException} */ (cause);
    throw new OperatorError(`Cannot connect to PostgreSQL (${message || code}). Check DATABASE_URL.`, { cause });
  }
  return {
    db: createDb(pool),
    pool,
    isEmbedded: false,
    exclusively: (work) =>
      withConnection(pool, async (client) => {
        await client.query(`begin; select pg_advisory_xact_lock(${SET_UP_LOCK})`);
        const result = await work();
        await client.query('commit');
        return result;
      }),
    answerCommands() {},
    close: () => pool.end(),
  };
}

/**
 * @param {string} dataDir
 * @param {Logger} log
 * @returns {Promise<Database>}
 */
async function startEmbedded(dataDir, log) {
  const lock = await lockFolder(dataDir);
  // Loaded here, so that a server on PostgreSQL spends no memory on it.
  const { startEngine } = await import('./embedded/engine.js');
  const engine = await startEngine(databaseFolderOf(dataDir), log).catch(async (error) => {
    await lock.release();
    throw error;
  });
  const pool = createPool(engine.poolConfig, log);
  const db = createDb(pool);
  const stopUpkeep = scheduleUpkeep(db, log);
  return {
    db,
    pool,
    isEmbedded: true,
    exclusively: (work) => work(),
    answerCommands: lock.answerWith,
    async close() {
      await stopUpkeep();
      await pool.end();
      await engine.stop();
      await lock.release();
    },
  };
}

/**
 * Connects to PostgreSQL or starts the embedded database, and changes nothing in it.
 * @param {DatabaseOptions} options
 */
export const connectDatabase = ({ databaseUrl, dataDir, log }) =>
  databaseUrl ? connectToServer(databaseUrl, log) : startEmbedded(dataDir, log);

/**
 * Whether another copro process is connected. None can be, to an embedded database that this one has opened.
 * @param {Database} database
 */
export async function isInUseElsewhere({ db, isEmbedded }) {
  if (isEmbedded) return false;
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and application_name like 'copro %' and application_name <> ${APPLICATION_NAME}
  `.execute(db);
  return rows.length > 0;
}

/**
 * Connects and migrates. Given `isDemo`, it also refuses data of the other kind.
 * @param {DatabaseOptions & { isDemo?: boolean }} options
 */
export async function openDatabase({ isDemo, ...options }) {
  const database = await connectDatabase(options);
  const { db } = database;
  try {
    await database.exclusively(async () => {
      // Before migrating, so that data which is refused is left as it was.
      if ((await holdsPortalData(db)) && isDemo !== undefined) await assertOwnKind(db, isDemo);
      await migrate(db);
    });
    if (isDemo !== undefined) await claimData(db, isDemo);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

import { OperatorError } from '#server/operatorError.js';
import { listTables } from './catalog.js';

/** @import { Db } from './database.js' */

const REFUSAL_OF_DEMO_DATA =
  'This is a demo’s data, with sample accounts and payments. Point COPRO_DATA or DATABASE_URL somewhere else.';
const REFUSAL_OF_REAL_DATA =
  'This is a real firm’s data, and the demo lets anyone sign in as anyone. Point COPRO_DATA or DATABASE_URL somewhere else.';

/**
 * False for an empty database. One with another program's tables is refused, since a restore would drop them.
 * @param {Db} db
 */
export async function holdsPortalData(db) {
  const names = (await listTables(db)).map(({ name }) => name);
  if (names.includes('installation')) return true;
  if (names.every((name) => name.startsWith('kysely_'))) return false;
  throw new OperatorError('This database holds another program’s tables. Give the portal a database of its own.');
}

/**
 * @param {Db} db
 * @param {boolean} isDemo
 */
export async function assertOwnKind(db, isDemo) {
  const other = await db.selectFrom('installation').select('isDemo').where('isDemo', '<>', isDemo).executeTakeFirst();
  if (other) throw new OperatorError(isDemo ? REFUSAL_OF_REAL_DATA : REFUSAL_OF_DEMO_DATA);
}

/**
 * Marks new data as a demo's or a real firm's, and refuses data of the other kind.
 * @param {Db} db
 * @param {boolean} isDemo
 */
export async function claimData(db, isDemo) {
  await db
    .insertInto('installation')
    .values({ isDemo })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await assertOwnKind(db, isDemo);
}

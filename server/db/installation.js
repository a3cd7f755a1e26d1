import { OperatorError } from '../operatorError.js';

/** @import { Db } from './database.js' */

const REFUSAL_OF_DEMO_DATA =
  'This is a demo’s data, with sample accounts and payments. Point COPRO_DATA or DATABASE_URL somewhere else.';
const REFUSAL_OF_REAL_DATA =
  'This is a real firm’s data, and the demo lets anyone sign in as anyone. Point COPRO_DATA or DATABASE_URL somewhere else.';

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

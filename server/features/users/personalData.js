import { markSessionsDeleted } from './signIn/sessions.js';
import { dismiss } from './team.js';
import { getUser } from './users.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Runs last: sessions and links to lots go with the account.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ userId: string }} who
 */
export async function erasePersonalData(trx, portal, { userId }) {
  await markSessionsDeleted(trx, userId, portal.now());
  await dismiss(trx, portal, userId);
  await trx.deleteFrom('users').where('id', '=', userId).execute();
}

/**
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  const sessions = await db.selectFrom('sessions').select('lastUsedAt').where('userId', '=', userId).execute();
  const provider = await db
    .selectFrom('users')
    .select(['issuer', 'subject'])
    .where('id', '=', userId)
    .executeTakeFirst();
  return { ...(await getUser(db, userId)), provider, sessions };
}

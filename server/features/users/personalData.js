import { hashEmail } from './secrets.js';
import { queueRevocation } from './signIn/providerTokens.js';
import { markSessionsEnded } from './signIn/sessions.js';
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
  await markSessionsEnded(trx, userId, { reason: 'deleted', now: portal.now() });
  await dismiss(trx, portal, userId);
  await queueRevocation(trx, portal, userId);
  const { email } = await trx.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirstOrThrow();
  await trx.deleteFrom('emailCodes').where('emailHash', '=', hashEmail(email)).execute();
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

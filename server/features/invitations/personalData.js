/** @import { Db } from '../../db/database.js' */
/** @import { Portal } from '../../portal.js' */

/**
 * Also those that the person never accepted, under each address at which they were invited.
 * @param {Db} trx
 * @param {Portal} _portal
 * @param {{ userId: string }} who
 */
export async function erasePersonalData(trx, _portal, { userId }) {
  const addresses = trx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .union(trx.selectFrom('invitations').select('email').where('acceptedBy', '=', userId));
  await trx
    .deleteFrom('invitations')
    .where('email', 'in', addresses)
    .where((eb) => eb.or([eb('acceptedBy', 'is', null), eb('acceptedBy', '=', userId)]))
    .execute();
}

/**
 * @param {Db} db
 * @param {string} userId
 */
export const exportPersonalData = (db, userId) =>
  db.selectFrom('invitations').select(['email', 'createdAt', 'acceptedAt']).where('acceptedBy', '=', userId).execute();

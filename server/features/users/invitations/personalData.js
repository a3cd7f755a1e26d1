import { noteErasedAddresses } from './erasedAddresses.js';

export { withoutErasedAddresses } from './erasedAddresses.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Those sent to the account's proven address, whoever used their link, and those that it accepted or that were revoked
 * under any address at which it was invited. One that waits there stays: it may be a spouse's, who shares the mailbox.
 * @param {Db} trx
 * @param {Portal} _portal
 * @param {{ userId: string }} who
 */
export async function erasePersonalData(trx, _portal, { userId }) {
  const address = trx.selectFrom('users').select('email').where('id', '=', userId);
  const addresses = address.union(trx.selectFrom('invitations').select('email').where('acceptedBy', '=', userId));
  const unshared = await addresses
    .except(trx.selectFrom('users').select('email').where('id', '<>', userId).where('email', 'in', addresses))
    .execute();
  await noteErasedAddresses(
    trx,
    unshared.map(({ email }) => email),
  );
  await trx
    .deleteFrom('invitations')
    .where('email', 'in', addresses)
    .where((eb) =>
      eb.or([
        eb('status', '=', 'revoked'),
        eb('acceptedBy', '=', userId),
        eb('email', 'in', address.where('isEmailVerified', '=', true)),
      ]),
    )
    .execute();
}

/**
 * @param {Db} db
 * @param {string} userId
 */
export const exportPersonalData = (db, userId) =>
  db.selectFrom('invitations').select(['email', 'createdAt', 'acceptedAt']).where('acceptedBy', '=', userId).execute();

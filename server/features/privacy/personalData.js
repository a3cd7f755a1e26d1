import { notFound } from '../../http/errors.js';
import * as accounts from '../accounts/personalData.js';
import * as documents from '../documents/personalData.js';
import * as incidents from '../incidents/personalData.js';
import * as invitations from '../invitations/personalData.js';
import * as notifications from '../notifications/personalData.js';
import * as payments from '../payments/personalData.js';
import * as tenants from '../tenants/personalData.js';

/** @import { Db } from '../../db/database.js' */
/** @import { Portal } from '../../portal.js' */

/** The account comes last, because the others find their rows through it. */
const ERASED_IN_ORDER = [incidents, documents, tenants, payments, invitations, accounts];

/**
 * Erases an account that asked for it, all or nothing. Files and the chat server follow through
 * jobs that retry. Completing a request a second time does nothing.
 * @param {Portal} portal
 * @param {string} userId
 */
export function completeDeletion(portal, userId) {
  return portal.db.transaction().execute(async (trx) => {
    const soleHoldingIds = await lockHoldings(trx, userId);
    const user = await trx
      .selectFrom('users')
      .select('deletionRequestedAt')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user && (await wasDeleted(trx, userId))) return;
    if (!user?.deletionRequestedAt) throw notFound('deletion request');

    for (const feature of ERASED_IN_ORDER) await feature.erasePersonalData(trx, portal, { userId, soleHoldingIds });
    const dates = { requestedAt: user.deletionRequestedAt, completedAt: portal.now() };
    await trx
      .insertInto('completedDeletions')
      .values({ userId, ...dates })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(dates))
      .execute();
  });
}

/**
 * Without the lock, two joint owners deleted at once would each leave their tenants to the other.
 * Holdings, then owners, then the user is the order in which sales and notices lock them too.
 * @param {Db} trx
 * @param {string} userId
 * @returns {Promise<string[]>} The holdings that the user owns alone.
 */
async function lockHoldings(trx, userId) {
  const owned = trx.selectFrom('holdingOwners').select('holdingId').where('userId', '=', userId);
  await trx.selectFrom('holdings').select('id').where('id', 'in', owned).orderBy('id').forNoKeyUpdate().execute();
  const holdings = await owned
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('holdingOwners as others')
          .select('others.userId')
          .whereRef('others.holdingId', '=', 'holdingOwners.holdingId')
          .where('others.userId', '<>', userId),
      ).as('isShared'),
    )
    .forUpdate()
    .execute();
  return holdings.filter(({ isShared }) => !isShared).map(({ holdingId }) => holdingId);
}

/**
 * @param {Db} db
 * @param {string} userId
 */
function wasDeleted(db, userId) {
  return db.selectFrom('completedDeletions').select('userId').where('userId', '=', userId).executeTakeFirst();
}

/**
 * All that the portal holds about a user.
 * @param {Portal} portal
 * @param {string} userId
 */
export async function exportOwnData({ db, settings, now }, userId) {
  return {
    exportedAt: now(),
    firmName: settings.firmName,
    account: await accounts.exportPersonalData(db, userId),
    invitations: await invitations.exportPersonalData(db, userId),
    lots: await findOwnedLots(db, userId),
    ...(await payments.exportPersonalData(db, userId)),
    ...(await tenants.exportPersonalData(db, userId)),
    ...(await documents.exportPersonalData(db, userId)),
    ...(await incidents.exportPersonalData(db, userId)),
    ...(await notifications.exportPersonalData(db, userId)),
  };
}

/**
 * @param {Db} db
 * @param {string} userId
 */
function findOwnedLots(db, userId) {
  return db
    .selectFrom('holdingOwners')
    .innerJoin('holdings', 'holdings.id', 'holdingOwners.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'lots.buildingId')
    .select(['lots.id', 'buildings.name as buildingName', 'address', 'number', 'type', 'shares', 'ownerName'])
    .where('userId', '=', userId)
    .orderBy('buildings.name')
    .orderBy('position')
    .execute();
}

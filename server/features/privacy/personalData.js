import { bankData } from '#server/features/bank/index.js';
import { parisDateOf } from '#domain/dates.js';
import { findAbsencesOf, findSeatsOf, lockBuildings, OWNER_NAME } from '#server/features/buildings/index.js';
import { documentData } from '#server/features/documents/index.js';
import { importData } from '#server/features/imports/index.js';
import { incidentData } from '#server/features/incidents/index.js';
import { paymentData } from '#server/features/money/index.js';
import { notificationData } from '#server/features/notifications/index.js';
import { ownerData } from '#server/features/owners/index.js';
import { tenantData } from '#server/features/tenants/index.js';
import { invitationData, userData } from '#server/features/users/index.js';
import { notFound } from '#server/http/errors.js';
import { forgetCreations } from './creations.js';
import { findHoldingsEverOwned, IS_SHARED, selectBuildingsOf } from './holdings.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** The account comes last, because the others find their rows through it. */
const ERASED_IN_ORDER = [
  incidentData,
  documentData,
  tenantData,
  bankData,
  paymentData,
  ownerData,
  importData,
  invitationData,
  userData,
];

/**
 * Erases an account that asked for it, all or nothing. Files and the chat server follow through
 * jobs that retry. Completing a request a second time does nothing.
 * @param {Portal} portal
 * @param {string} userId
 */
export function completeDeletion(portal, userId) {
  return portal.db.transaction().execute(async (trx) => {
    await lockBuildings(trx, selectBuildingsOf(trx, userId));
    const soleHoldingIds = await lockHoldings(trx, userId);
    const user = await trx
      .selectFrom('users')
      .select('deletionRequestedAt')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user && (await wasDeleted(trx, userId))) return;
    if (!user?.deletionRequestedAt) throw notFound('deletion request');

    const account = { userId, soleHoldingIds, pastAndPresentHoldingIds: await findHoldingsEverOwned(trx, userId) };
    for (const feature of ERASED_IN_ORDER) await feature.erasePersonalData(trx, portal, account);
    await forgetCreations(trx, userId);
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
 * Buildings, holdings, owners, then the user is the order in which sales and notices lock them too.
 * @param {Db} trx
 * @param {string} userId
 * @returns {Promise<string[]>} The holdings that the user owns alone.
 */
async function lockHoldings(trx, userId) {
  const owned = trx.selectFrom('holdingOwners').select('holdingId').where('userId', '=', userId);
  await trx.selectFrom('holdings').select('id').where('id', 'in', owned).orderBy('id').forNoKeyUpdate().execute();
  const holdings = await owned.select(IS_SHARED.as('isShared')).forUpdate().execute();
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
    account: await userData.exportPersonalData(db, userId),
    invitations: await invitationData.exportPersonalData(db, userId),
    lots: await findOwnedLots(db, userId),
    absences: await findAbsencesOf(db, userId),
    councilSeats: await findSeatsOf(db, userId, parisDateOf(now())),
    ...(await ownerData.exportPersonalData(db, userId)),
    ...(await paymentData.exportPersonalData(db, userId)),
    ...(await bankData.exportPersonalData(db, userId)),
    ...(await tenantData.exportPersonalData(db, userId)),
    ...(await documentData.exportPersonalData(db, userId)),
    ...(await incidentData.exportPersonalData(db, userId)),
    ...(await notificationData.exportPersonalData(db, userId)),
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
    .select([
      'lots.id',
      'buildings.name as buildingName',
      'address',
      'number',
      'type',
      'shares',
      OWNER_NAME.as('ownerName'),
    ])
    .where('userId', '=', userId)
    .orderBy('buildings.name')
    .orderBy('position')
    .execute();
}

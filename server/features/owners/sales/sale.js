import { randomUUID } from 'node:crypto';
import { parisDateOf } from '#domain/dates.js';
import { normalizeEmail } from '#domain/email.js';
import { saleRules } from '#domain/sales.js';
import { getStaffLot, insertOwnerAccounts, lockLot, requireCurrentHolding } from '#server/features/buildings/index.js';
import { syncRoomMembers } from '#server/features/incidents/index.js';
import {
  lockPassingCalls,
  passToHolders,
  previewCallHandOver,
  withoutOpenAttempts,
} from '#server/features/money/index.js';
import { handOverTenants, previewTenantHandOver } from '#server/features/tenants/index.js';
import { findUsersByEmail, inviteOwners, revokeInvitationsOf } from '#server/features/users/index.js';
import { idTaken, isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { NewSale } from '#domain/schemas/sales.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} db
 * @param {string} lotId
 * @param {string} saleDate
 */
export async function previewSale(db, lotId, saleDate) {
  const holding = await requireCurrentHolding(db, lotId);
  return {
    ...(await previewCallHandOver(db, holding.id, saleDate)),
    tenants: await previewTenantHandOver(db, holding.id, saleDate),
  };
}

/**
 * A sale's id is that of the holding which it starts.
 * @param {Db} trx
 * @param {{ id: string, userId: string, content: { lotId: string } }} sale
 */
async function isAlreadyRecorded(trx, sale) {
  const { lotId } = sale.content;
  if (!(await isAlreadyCreated(trx, { table: 'holdings', ...sale, read: () => getStaffLot(trx, lotId) }))) return false;
  // A lot's first holding, or one that 1.0.0 made, has no content to compare with.
  await trx
    .selectFrom('holdings')
    .select('id')
    .where((eb) => eb.and({ id: sale.id, lotId }).and('startedOn', 'is not', null))
    .executeTakeFirstOrThrow(idTaken);
  return true;
}

/**
 * Ends the seller's holding and starts the buyer's. All that is not handed over stays on the old holding, which then
 * has no owner: only staff can still see it.
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} lotId
 * @param {NewSale} sale
 */
export async function recordSale(portal, staffId, lotId, { id = randomUUID(), seen, ...sale }) {
  const { saleDate } = sale;
  const email = normalizeEmail(sale.email ?? '');
  const creation = { id, userId: staffId, content: { ...sale, email, lotId } };

  /** @param {Db} trx */
  async function lock(trx) {
    const sold = await lockLot(trx, lotId);
    if (await isAlreadyRecorded(trx, creation)) return [];
    assertAsSeen({ holdingId: sold.id }, seen, { code: 'lot_sold_meanwhile' });
    assertValid(sale, saleRules({ today: parisDateOf(portal.now()), ownedSince: sold.startedOn }));
    if ((await findUsersByEmail(trx, [email])).some(({ role }) => role === 'staff')) {
      throw new ApiError(409, 'already_staff', "This address is a staff member's.");
    }

    // Waits for whatever is being added to the holding this instant; a plain update would not.
    await trx.selectFrom('holdings').select('id').where('id', '=', sold.id).forUpdate().execute();
    return lockPassingCalls(trx, sold.id, saleDate);
  }

  // A sheet that the seller left open after a decline could otherwise still pay the buyer's call.
  await withoutOpenAttempts(portal, lock, async (trx, calls) => {
    const sold = await requireCurrentHolding(trx, lotId);
    if (await isAlreadyRecorded(trx, creation)) return;
    await trx.updateTable('holdings').set({ endedOn: saleDate }).where('id', '=', sold.id).execute();
    const ownerAccountId = randomUUID();
    await insertOwnerAccounts(trx, sold.buildingId, [{ id: ownerAccountId, name: sale.ownerName.trim() }]);
    await trx.insertInto('holdings').values({ id, lotId, ownerAccountId, startedOn: saleDate }).execute();

    await passToHolders(
      trx,
      portal,
      calls.map((call) => call.id),
    );
    await handOverTenants(trx, { fromHoldingId: sold.id, toHoldingId: id, saleDate });
    await trx.deleteFrom('holdingOwners').where('holdingId', '=', sold.id).execute();
    await revokeInvitationsOf(trx, [sold.id]);
    await syncRoomMembers(trx, portal, { holdingIds: [sold.id] });
    if (email) await inviteOwners(trx, portal, { createdBy: staffId, invitations: [{ email, holdingIds: [id] }] });
  });
}

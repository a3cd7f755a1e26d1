import { sql } from 'kysely';
import { deleteCostKeys, giveLotsToMembers, insertLots, updateLots } from '#server/features/buildings/index.js';
import { saveOwnerRecords } from '#server/features/imports/accounts.js';
import { deleteEmptyAccounts, deleteLots } from '#server/features/removals/index.js';
import { inviteOwners, revokeAccess } from '#server/features/users/index.js';
import { invalidFields } from '#server/http/errors.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { HeldLot } from '#server/features/buildings/index.js' */

/** @typedef {{ holdingId: string, fromId: string, intoId: string }} Move */

/**
 * Gives lots that had no owner to theirs, and deletes the nameless accounts that stood in.
 * @param {Db} trx
 * @param {Move[]} moves
 */
async function giveToOwners(trx, moves) {
  if (moves.length === 0) return;
  await sql`
    update holdings set owner_account_id = "intoId"
    from jsonb_to_recordset(${JSON.stringify(moves)}::jsonb) as moves ("holdingId" uuid, "intoId" uuid)
    where id = "holdingId"`.execute(trx);
  await deleteEmptyAccounts(
    trx,
    moves.map(({ fromId }) => fromId),
  );
  await giveLotsToMembers(
    trx,
    moves.map(({ intoId }) => intoId),
  );
}

/**
 * The caller holds the building's lock.
 * @param {Db} trx
 * @param {import('#server/portal.js').Portal} portal
 * @param {object} writes
 * @param {string} writes.buildingId
 * @param {string} writes.staffId
 * @param {import('#server/features/imports/accounts.js').OwnerRecord[]} writes.records
 * @param {(Omit<HeldLot, 'type'> & { type: HeldLot['type'] | undefined })[]} writes.created
 * @param {HeldLot[]} writes.updated
 * @param {HeldLot[]} writes.deleted
 * @param {string[]} writes.droppedKeyIds
 * @param {Move[]} writes.moves
 * @param {import('./building.js').Building['access']} writes.revoked
 * @param {{ email: string, holdingIds: string[] }[]} writes.invitations
 */
export async function writeLots(trx, portal, { buildingId, staffId, ...writes }) {
  const lots = writes.created.map(({ type, ...lot }) => {
    if (!type) throw invalidFields({ defaultType: 'required' });
    return { ...lot, type };
  });
  // First, so that whoever loses a lot is not given the owner's new ones.
  await revokeAccess(trx, portal, writes.revoked);
  await saveOwnerRecords(trx, buildingId, writes.records);
  await giveToOwners(trx, writes.moves);
  await updateLots(trx, writes.updated);
  await insertLots(trx, { buildingId, createdBy: staffId, lots });
  // After the new lots, so that an owner whose only lot was renumbered keeps their account.
  if (writes.deleted.length > 0)
    await deleteLots(
      trx,
      writes.deleted.map(({ id }) => id),
    );
  if (writes.droppedKeyIds.length > 0) await deleteCostKeys(trx, buildingId, writes.droppedKeyIds);
  await inviteOwners(trx, portal, { createdBy: staffId, invitations: writes.invitations });
}

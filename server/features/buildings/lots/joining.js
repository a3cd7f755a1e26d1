import { sql } from 'kysely';
import { lockOwnerAccounts } from '#server/features/buildings/owners/members.js';
import { invalidFields } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { insertLots } from './lotStore.js';

/** @import { NewLot } from '#domain/schemas/buildings.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { HeldLot } from './lotStore.js' */

/**
 * The pending invitations to every lot of an account. They are held, so that none is accepted meanwhile.
 * @param {Db} trx
 * @param {string} accountId
 */
async function lockWholeInvitations(trx, accountId) {
  const held = sql`array(select id from holdings where owner_account_id = ${accountId} and ended_on is null)`;
  const rows = await trx
    .selectFrom('invitations')
    .select('id')
    .where('status', '=', 'pending')
    .where(
      sql`id`,
      '=',
      sql`any(array(
        select invitation_id from invitation_holdings where holding_id = any(${held})
        group by 1 having count(*) = cardinality(${held})))`,
    )
    .orderBy('id')
    .forUpdate()
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Adds a lot to an existing owner. Whoever has all its lots, or is invited to them, gets this one too and so keeps
 * the whole account. The caller holds the building's lock.
 * @param {Db} trx
 * @param {{ buildingId: string, createdBy: string, lot: HeldLot & { ownerName: string }, seen: NewLot['seen'] }} addition
 */
export async function addLotToOwner(trx, { buildingId, createdBy, lot, seen }) {
  const { ownerAccountId, holdingId } = lot;
  if (lot.ownerName) throw invalidFields({ ownerName: 'owner_given_twice' });
  // Before the account, in the order in which accepting one locks them.
  const invitationIds = await lockWholeInvitations(trx, ownerAccountId);
  const [account] = await lockOwnerAccounts(trx, [ownerAccountId]);
  if (account?.buildingId !== buildingId.toLowerCase() || account.mergedInto) {
    throw invalidFields({ ownerAccountId: 'not_a_choice' });
  }
  const members = await trx
    .selectFrom('accountMembers')
    .select('userId')
    .where('ownerAccountId', '=', ownerAccountId)
    .orderBy('userId')
    .execute();
  assertAsSeen(
    { memberIds: members.map(({ userId }) => userId), invitationIds },
    { memberIds: seen?.memberIds?.toSorted(), invitationIds: seen?.invitationIds?.toSorted() },
  );

  await insertLots(trx, { buildingId, createdBy, lots: [lot] });
  await sql`
    insert into invitation_holdings (invitation_id, holding_id)
    select unnest(${invitationIds}::uuid[]), ${holdingId}::uuid`.execute(trx);
}

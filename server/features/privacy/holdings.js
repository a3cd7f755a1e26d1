import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */

/**
 * Whether someone else has the lot of the `holding_owners` row in scope, or is invited to it.
 * @type {import('kysely').RawBuilder<boolean>}
 */
export const IS_SHARED = sql`(
  exists (
    select from holding_owners as other
    where other.holding_id = holding_owners.holding_id and other.user_id <> holding_owners.user_id)
  or exists (
    select from invitation_holdings join invitations on invitations.id = invitation_id
    where invitation_holdings.holding_id = holding_owners.holding_id and invitations.status = 'pending'))`;

/**
 * The user's holdings, and those that they had until a sale.
 * @param {Db} db
 * @param {string} userId
 */
export async function findHoldingsEverOwned(db, userId) {
  const sold = db
    .selectFrom('invitations')
    .innerJoin('invitationHoldings', 'invitationHoldings.invitationId', 'invitations.id')
    .innerJoin('holdings', 'holdings.id', 'invitationHoldings.holdingId')
    .select('invitationHoldings.holdingId')
    .where('acceptedBy', '=', userId)
    .where('endedOn', 'is not', null);
  const rows = await db
    .selectFrom('holdingOwners')
    .select('holdingId')
    .where('userId', '=', userId)
    .union(sold)
    .execute();
  return rows.map(({ holdingId }) => holdingId);
}

/**
 * The buildings in which the user has a lot or an account, or has paid.
 * @param {Db} db
 * @param {string} userId
 */
export const selectBuildingsOf = (db, userId) =>
  db
    .selectFrom('holdingOwners')
    .innerJoin('holdings', 'holdings.id', 'holdingOwners.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select('buildingId')
    .where('userId', '=', userId)
    .union(
      db
        .selectFrom('accountMembers')
        .innerJoin('ownerAccounts', 'id', 'ownerAccountId')
        .select('buildingId')
        .where('userId', '=', userId),
    )
    .union(db.selectFrom('payments').select('buildingId').where('userId', '=', userId));

import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */

/**
 * An update that ends pending invitations. The caller says which.
 * @param {Db} db
 */
export const revokePending = (db) =>
  db
    .updateTable('invitations')
    .set({ status: 'revoked', linkToken: null, linkExpiresAt: null })
    .where('status', '=', 'pending');

/**
 * Takes sold lots out of pending invitations, and ends those that have no other lot.
 * @param {Db} trx
 * @param {string[]} holdingIds
 */
export async function revokeInvitationsOf(trx, holdingIds) {
  /** @type {import('kysely').RawBuilder<boolean>} */
  const hasOnlyThese = sql`
    id in (select invitation_id from invitation_holdings where holding_id = any(${holdingIds}))
    and not exists (select from invitation_holdings where invitation_id = invitations.id and holding_id <> all(${holdingIds}))`;
  await revokePending(trx).where(hasOnlyThese).execute();
  await sql`
    delete from invitation_holdings using invitations
    where invitations.id = invitation_id and invitations.status = 'pending' and holding_id = any(${holdingIds})`.execute(
    trx,
  );
}

/**
 * Someone removed from the staff must not come back through an invitation that they sent.
 * @param {Db} trx
 * @param {string} userId
 */
export async function revokeStaffInvitationsFrom(trx, userId) {
  await revokePending(trx)
    .where('role', '=', 'staff')
    .where((eb) =>
      eb.or([
        eb('createdBy', '=', userId),
        eb('email', '=', eb.selectFrom('users').select('email').where('id', '=', userId)),
      ]),
    )
    .execute();
}

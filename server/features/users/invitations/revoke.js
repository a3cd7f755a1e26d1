import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/** What an invitation loses when it stops being pending. */
export const SPENT = { linkToken: null, linkExpiresAt: null, mailProblem: null };

/**
 * An update that ends pending invitations. The caller says which.
 * @param {Db} db
 */
export const revokePending = (db) =>
  db
    .updateTable('invitations')
    .set({ status: 'revoked', ...SPENT })
    .where('status', '=', 'pending');

/**
 * Takes lots out of pending invitations, and ends those that have no other lot.
 * @param {Db} trx
 * @param {string[]} holdingIds
 * @param {RawBuilder<SqlBool>} [isConcerned] Narrows it down, by `email` and `holding_id`.
 */
export async function revokeInvitationsOf(trx, holdingIds, isConcerned = sql`true`) {
  const links = await trx
    .selectFrom('invitationHoldings')
    .innerJoin('invitations', 'invitations.id', 'invitationId')
    .select(['invitationId', 'holdingId'])
    .where('holdingId', '=', anyOf(holdingIds))
    .where('status', '=', 'pending')
    .where(isConcerned)
    .orderBy('invitationId')
    .forUpdate('invitations')
    .execute();
  if (links.length === 0) return;

  const ids = links.map((link) => link.invitationId);
  const taken = sql`select * from unnest(${ids}::uuid[], ${links.map((link) => link.holdingId)}::uuid[])`;
  /** @type {RawBuilder<SqlBool>} */
  const hasNoOtherLot = sql`id not in (
    select invitation_id from (
      select invitation_id, holding_id from invitation_holdings where invitation_id = any(${ids}) except ${taken}
    ) as kept)`;
  await revokePending(trx)
    .where('id', '=', anyOf(uniq(ids)))
    .where(hasNoOtherLot)
    .execute();
  await sql`
    delete from invitation_holdings using invitations
    where invitations.id = invitation_id and status = 'pending' and (invitation_id, holding_id) in (${taken})`.execute(
    trx,
  );
}

/**
 * For lots that are being deleted. An invitation with no other lot goes too, unless it was accepted: it then says which
 * address brought that person in.
 * @param {Db} trx
 * @param {string[]} holdingIds
 */
export async function forgetInvitationsTo(trx, holdingIds) {
  await revokeInvitationsOf(trx, holdingIds);
  const links = await trx
    .deleteFrom('invitationHoldings')
    .where('holdingId', '=', anyOf(holdingIds))
    .returning('invitationId')
    .execute();
  await trx
    .deleteFrom('invitations')
    .where('id', '=', anyOf(links.map(({ invitationId }) => invitationId)))
    .where('status', '=', 'revoked')
    .where(sql`(select true from invitation_holdings where invitation_id = invitations.id limit 1)`, 'is', null)
    .execute();
}

/**
 * An address has one live invitation to a lot: a spare link would undo a revocation. Call it before storing new ones.
 * @param {Db} trx
 * @param {{ email: string, holdingId: string }[]} pairs
 */
export async function revokeEarlierInvitations(trx, pairs) {
  const [emails, holdingIds] = [pairs.map(({ email }) => email), pairs.map(({ holdingId }) => holdingId)];
  // Two colleagues who invite at once take turns.
  await trx
    .selectFrom('holdings')
    .select('id')
    .where('id', '=', anyOf(holdingIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await revokeInvitationsOf(
    trx,
    holdingIds,
    sql`(email, holding_id) in (select * from unnest(${emails}::text[], ${holdingIds}::uuid[]))`,
  );
}

/**
 * Someone who loses a lot must not come back through an invitation that waits at one of their addresses.
 * @param {Db} trx
 * @param {{ userId: string, holdingIds: string[] }} access
 */
export const revokeWayBack = (trx, { userId, holdingIds }) =>
  revokeInvitationsOf(
    trx,
    holdingIds,
    sql`email in (
      select email from users where id = ${userId} union select email from invitations where accepted_by = ${userId})`,
  );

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

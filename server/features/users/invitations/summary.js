import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';

/** @import { Expression, RawBuilder } from 'kysely' */

/**
 * The addresses of a holding's pending and accepted invitations, as one text.
 * @param {Expression<unknown>} holdingId
 * @returns {RawBuilder<string | null>}
 */
export const invitedAddressesOf = (holdingId) => sql`(
  select string_agg(distinct email, ' ' order by email)
  from invitation_holdings join invitations on invitations.id = invitation_id
  where holding_id = ${holdingId} and status <> 'revoked')`;

/**
 * Everyone who was ever invited to these holdings, even if that was revoked since.
 * @param {import('#server/db/database.js').Db} db
 * @param {string[]} holdingIds
 */
export const findInvitedEmails = (db, holdingIds) =>
  db
    .selectFrom('invitationHoldings')
    .innerJoin('invitations', 'invitations.id', 'invitationHoldings.invitationId')
    .select(['holdingId', 'email'])
    .where('holdingId', '=', anyOf(holdingIds))
    .execute();

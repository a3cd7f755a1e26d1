import { sql } from 'kysely';
import { anyOf } from '../../db/anyOf.js';

/** @import { Expression, RawBuilder, SqlBool } from 'kysely' */

/**
 * @param {Expression<unknown>} holdingId
 * @returns {RawBuilder<SqlBool>}
 */
export const hasPendingInvitation = (holdingId) => sql`exists (
  select from invitation_holdings where holding_id = ${holdingId}
    and (select status from invitations where id = invitation_id) = 'pending')`;

/**
 * Everyone who was ever invited to these holdings, even if that was revoked since.
 * @param {import('../../db/database.js').Db} db
 * @param {string[]} holdingIds
 */
export const findInvitedEmails = (db, holdingIds) =>
  db
    .selectFrom('invitationHoldings')
    .innerJoin('invitations', 'invitations.id', 'invitationHoldings.invitationId')
    .select(['holdingId', 'email'])
    .where('holdingId', '=', anyOf(holdingIds))
    .execute();

import { anyOf } from '#server/db/anyOf.js';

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

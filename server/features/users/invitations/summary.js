import { anyOf } from '#server/db/anyOf.js';

/**
 * Every invitation to these holdings, revoked ones included.
 * @param {import('#server/db/database.js').Db} db
 * @param {string[]} holdingIds
 */
export const findInvitations = (db, holdingIds) =>
  db
    .selectFrom('invitationHoldings')
    .innerJoin('invitations', 'invitations.id', 'invitationHoldings.invitationId')
    .select(['holdingId', 'email', 'status', 'acceptedBy'])
    .where('holdingId', '=', anyOf(holdingIds))
    .orderBy('email')
    .execute();

import { anyOf } from '#server/db/anyOf.js';
import { linkOwners, lockAgainstSale } from '#server/features/buildings/index.js';
import { ApiError } from '#server/http/errors.js';
import { resolveLinkToken } from './copiedLinks.js';
import { SPENT } from './revoke.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/**
 * @param {Portal} portal
 * @param {string} linkToken
 */
export const findLiveLink = async ({ db, now }, linkToken) =>
  db
    .selectFrom('invitations')
    .select('id')
    .where('linkToken', '=', await resolveLinkToken(db, linkToken))
    .where('linkExpiresAt', '>', now())
    .executeTakeFirst();

/**
 * The pending invitations that an address or a link claims, locked so that only one account takes each.
 * @param {Db} trx
 * @param {{ verifiedEmail: string | null, linkToken: string | null, now: Date }} proof
 */
export async function findInvitationsToClaim(trx, { verifiedEmail, linkToken, now }) {
  const storedToken = linkToken && (await resolveLinkToken(trx, linkToken));
  const claimed = trx
    .selectFrom('invitations')
    .select('invitations.id')
    .where('status', '=', 'pending')
    .where((eb) =>
      eb.or([
        eb('email', '=', verifiedEmail),
        eb.and([eb('linkToken', '=', storedToken), eb('linkExpiresAt', '>', now)]),
      ]),
    );
  // A sale locks the holding and then its invitations: the same order avoids a deadlock.
  await lockAgainstSale(
    trx,
    trx.selectFrom('invitationHoldings').select('holdingId').where('invitationId', 'in', claimed),
  );
  return claimed.select(['email', 'role']).orderBy('id').forUpdate().execute();
}

/**
 * An account has one role: staff hold no lots, and only someone with no lots becomes staff. An invitation that does not
 * suit the account stays pending.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string, role: Viewer['role'] }[]} invitations
 * @returns {Promise<number>} How many were accepted.
 */
export async function acceptInvitations(trx, portal, user, invitations) {
  const isPromoted = invitations.some(({ role }) => role === 'staff') && (await promoteToStaff(trx, user.id));
  const role = isPromoted ? 'staff' : user.role;
  const ids = invitations.filter((invitation) => invitation.role === role).map(({ id }) => id);
  if (ids.length === 0) return 0;

  await trx
    .updateTable('invitations')
    .set({ status: 'accepted', acceptedBy: user.id, acceptedAt: portal.now(), ...SPENT })
    .where('id', '=', anyOf(ids))
    .execute();
  const holdings = await trx
    .selectFrom('invitationHoldings')
    .select('holdingId')
    .where('invitationId', '=', anyOf(ids))
    .execute();
  await linkOwners(
    trx,
    holdings.map(({ holdingId }) => ({ holdingId, userId: user.id })),
  );
  return ids.length;
}

/**
 * @param {Db} trx
 * @param {string} userId
 */
async function promoteToStaff(trx, userId) {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set({ role: 'staff' })
    .where('id', '=', userId)
    .where((eb) => eb.not(eb.exists(eb.selectFrom('holdingOwners').select('holdingId').where('userId', '=', userId))))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/**
 * For someone who opens a link while already signed in.
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} linkToken
 */
export const acceptLink = (portal, user, linkToken) =>
  portal.db.transaction().execute(async (trx) => {
    const invitations = await findInvitationsToClaim(trx, { verifiedEmail: null, linkToken, now: portal.now() });
    if ((await acceptInvitations(trx, portal, user, invitations)) === 0) {
      throw new ApiError(404, 'invitation_link_invalid', 'This link has expired or has already been used.');
    }
  });

import { randomUUID } from 'node:crypto';
import { normalizeEmail } from '#domain/email.js';
import { invitationRules } from '#domain/invitations.js';
import { anyOf } from '#server/db/anyOf.js';
import { selectHeldLots } from '#server/features/buildings/index.js';
import { createSecret } from '#server/features/users/secrets.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { findUsersByEmail, linkExpiryFrom, storeOwnerInvitations } from './invite.js';
import { queueInvitationMails } from './mail.js';
import { getInvitation } from './queries.js';
import { revokePending } from './revoke.js';
import { inviteStaff } from './staff.js';

/** @import { NewInvitation } from '#domain/schemas/invitations.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

const notPending = () =>
  new ApiError(409, 'invitation_not_pending', 'This invitation was already accepted or revoked.');

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {NewInvitation} input
 */
export async function createInvitation(portal, staff, input) {
  assertValid(input, invitationRules);
  const { id = randomUUID(), role = 'coowner', lotIds = [] } = input;
  const email = normalizeEmail(input.email);

  await portal.db.transaction().execute(async (trx) => {
    if (await isAlreadyCreated(trx, { table: 'invitations', creatorColumn: 'createdBy', id, userId: staff.id })) return;
    if ((await findUsersByEmail(trx, [email])).some((user) => user.role === 'staff')) {
      throw new ApiError(409, 'already_staff', "This address is a staff member's.");
    }
    if (role === 'staff') return inviteStaff(trx, portal, { id, email, createdBy: staff.id });

    const holdings = await selectHeldLots(trx, staff)
      .select('holdings.id')
      .where('lots.id', '=', anyOf(lotIds))
      .forKeyShare('holdings')
      .execute();
    if (holdings.length !== new Set(lotIds).size) throw notFound('lot');
    const invitations = [{ id, email, holdingIds: holdings.map((holding) => holding.id) }];
    return storeOwnerInvitations(trx, portal, { createdBy: staff.id, invitations });
  });
  return getInvitation(portal, staff, id);
}

/**
 * Mails it again and extends its link. A link that is still live stays the same, so that the first e-mail works too.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id
 */
export async function resendInvitation(portal, staff, id) {
  const { role, link } = await getInvitation(portal, staff, id);
  const renewal = { linkExpiresAt: linkExpiryFrom(portal.now()), ...(!link && { linkToken: createSecret() }) };
  await portal.db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('invitations')
      .set(role === 'staff' ? { linkToken: null } : renewal)
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw notPending();
    await queueInvitationMails(trx, portal, [id]);
  });
  return getInvitation(portal, staff, id);
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id
 */
export async function revokeInvitation(portal, staff, id) {
  await revokePending(portal.db).where('id', '=', id).execute();
  const invitation = await getInvitation(portal, staff, id);
  if (invitation.status !== 'revoked') throw notPending();
  return invitation;
}

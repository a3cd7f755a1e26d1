import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { normalizeEmail } from '#domain/email.js';
import { invitationRules } from '#domain/invitations.js';
import { anyOf } from '#server/db/anyOf.js';
import { selectHeldLots, stopLettersTo } from '#server/features/buildings/index.js';
import { createSecret } from '#server/features/users/secrets.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { findUsersByEmail, linkExpiryFrom, storeOwnerInvitations } from './invite.js';
import { queueInvitationMails } from './mail.js';
import { getInvitation, hasSuccessor } from './queries.js';
import { revokePending } from './revoke.js';
import { inviteStaff } from './staff.js';

/** @import { NewInvitation } from '#domain/schemas/invitations.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

const notPending = () =>
  new ApiError(409, 'invitation_not_pending', 'This invitation was already accepted or revoked.');

/**
 * @param {Db} trx
 * @param {NewInvitation} input
 * @param {string[]} [holdingIds] The new invitation's, which must all be the old one's: a lot may have been sold since.
 */
async function revokeReplaced(trx, { replaces }, holdingIds = []) {
  if (!replaces) return;
  const { numUpdatedRows } = await revokePending(trx)
    .where('id', '=', replaces)
    .where(
      sql`array(select holding_id from invitation_holdings where invitation_id = invitations.id)`,
      '@>',
      sql`${holdingIds}::uuid[]`,
    )
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw notPending();
}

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
    const content = { email, role, lotIds: lotIds.toSorted(), replaces: input.replaces };
    const creation = { id, userId: staff.id, content, read: () => getInvitation({ ...portal, db: trx }, staff, id) };
    if (await isAlreadyCreated(trx, { table: 'invitations', creatorColumn: 'createdBy', ...creation })) return;
    if ((await findUsersByEmail(trx, [email])).some((user) => user.role === 'staff')) {
      throw new ApiError(409, 'already_staff', "This address is a staff member's.");
    }
    if (role === 'staff') {
      await revokeReplaced(trx, input);
      return inviteStaff(trx, portal, { id, email, createdBy: staff.id });
    }

    const holdings = await selectHeldLots(trx, staff)
      .select('holdings.id')
      .where('lots.id', '=', anyOf(lotIds))
      .orderBy('holdings.id')
      .forNoKeyUpdate('holdings')
      .execute();
    if (holdings.length !== new Set(lotIds).size) throw notFound('lot');
    const holdingIds = holdings.map((holding) => holding.id);
    await revokeReplaced(trx, input, holdingIds);
    return storeOwnerInvitations(trx, portal, { createdBy: staff.id, invitations: [{ id, email, holdingIds }] });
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
      .set({ mailProblem: null, ...(role === 'coowner' && renewal) })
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
  await portal.db.transaction().execute(async (trx) => {
    const revoked = await revokePending(trx).where('id', '=', id).returning('email').executeTakeFirst();
    if (!revoked) return;
    const accountIds = sql`array(
      select owner_account_id from invitation_holdings join holdings on id = holding_id where invitation_id = ${id})`;
    await stopLettersTo(trx, {
      accountIds,
      emails: sql`array[${revoked.email}]`,
      staffId: staff.id,
      now: portal.now(),
    });
  });
  const invitation = await getInvitation(portal, staff, id);
  if (invitation.status !== 'revoked') throw notPending();
  // "Revoked" would be read as "can no longer get in".
  if (await hasSuccessor(portal.db, id)) {
    throw new ApiError(409, 'invitation_replaced', 'A newer invitation to this address has replaced this one.');
  }
  return invitation;
}

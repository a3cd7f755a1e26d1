import { normalizeEmail } from '#domain/email.js';
import { anyOf } from '#server/db/anyOf.js';
import { ApiError } from '#server/http/errors.js';
import { waitForTurn } from '#server/waitForTurn.js';
import { queueInvitationMails } from './mail.js';
import { revokePending } from './revoke.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * A staff invitation has no link: only signing in with the verified address accepts it.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id?: string, email: string, createdBy: string | null }} invitation
 */
export async function inviteStaff(trx, portal, invitation) {
  const owner = await trx
    .selectFrom('users')
    .innerJoin('holdingOwners', 'holdingOwners.userId', 'users.id')
    .select('users.id')
    .where('email', '=', invitation.email)
    .where('isEmailVerified', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (owner && invitation.createdBy) {
    throw new ApiError(409, 'already_coowner', "This address is a co-owner's. Staff need an address of their own.");
  }
  await waitForTurn(trx, `staff invitation ${invitation.email}`);
  await revokePending(trx).where('role', '=', 'staff').where('email', '=', invitation.email).execute();
  const { id } = await trx
    .insertInto('invitations')
    .values({ ...invitation, role: 'staff', createdAt: portal.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await queueInvitationMails(trx, portal, [id]);
}

/**
 * While the firm has no staff, exactly the addresses in STAFF_EMAILS are invited.
 * @param {Portal} portal
 */
export const inviteFirstStaff = (portal) =>
  portal.db.transaction().execute(async (trx) => {
    await waitForTurn(trx, 'first staff');
    if (await trx.selectFrom('users').select('id').where('role', '=', 'staff').limit(1).executeTakeFirst()) return;

    const emails = portal.settings.staffEmails.map(normalizeEmail);
    await revokePending(trx)
      .where('role', '=', 'staff')
      .where((eb) => eb.not(eb('email', '=', anyOf(emails))))
      .execute();
    const pending = await trx
      .selectFrom('invitations')
      .select('email')
      .where('role', '=', 'staff')
      .where('status', '=', 'pending')
      .execute();
    for (const email of new Set(emails)) {
      if (!pending.some((invitation) => invitation.email === email))
        await inviteStaff(trx, portal, { email, createdBy: null });
    }
  });

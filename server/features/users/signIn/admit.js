import { normalizeEmail } from '#domain/email.js';
import { MAX_NAME_LENGTH } from '#domain/users.js';
import { acceptInvitations, findInvitationsToClaim } from '#server/features/users/invitations/accept.js';
import { waitForTurn } from '#server/waitForTurn.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Finds or creates the account of someone whom a provider has identified, and gives it what it was invited to.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ issuer: string, subject: string, verifiedEmail: string | null, name: string | null }} identity
 * @param {string | null} linkToken
 * @returns {Promise<{ userId: string, isNewUser: boolean } | undefined>} Nothing, and nothing stored, if uninvited.
 */
export async function admit(trx, portal, { issuer, subject, name, ...identity }, linkToken) {
  await waitForTurn(trx, `${issuer} ${subject}`);
  const verifiedEmail = identity.verifiedEmail && normalizeEmail(identity.verifiedEmail);
  const invitations = await findInvitationsToClaim(trx, { verifiedEmail, linkToken, now: portal.now() });
  const known = await trx
    .selectFrom('users')
    .select(['id', 'role'])
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();

  if (known) {
    const address = verifiedEmail ? { email: verifiedEmail, isEmailVerified: true } : { isEmailVerified: false };
    await trx.updateTable('users').set(address).where('id', '=', known.id).execute();
    await acceptInvitations(trx, portal, known, invitations);
    return { userId: known.id, isNewUser: false };
  }
  if (invitations.length === 0) return undefined;

  // Without a verified address, notices go to the one that the link was sent to.
  const email = verifiedEmail ?? invitations[0].email;
  const user = await trx
    .insertInto('users')
    .values({
      issuer,
      subject,
      email,
      isEmailVerified: verifiedEmail !== null,
      displayName: [...(name?.trim() || email)].slice(0, MAX_NAME_LENGTH).join(''),
      role: 'coowner',
    })
    .returning(['id', 'role'])
    .executeTakeFirstOrThrow();
  await acceptInvitations(trx, portal, user, invitations);
  return { userId: user.id, isNewUser: true };
}

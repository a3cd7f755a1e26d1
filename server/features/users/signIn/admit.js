import { normalizeEmail } from '#domain/email.js';
import { MAX_NAME_LENGTH } from '#domain/users.js';
import { acceptInvitations, findInvitationsToClaim } from '#server/features/users/invitations/accept.js';
import { findUsersByEmail } from '#server/features/users/invitations/invite.js';
import { hashEmail } from '#server/features/users/secrets.js';
import { waitForTurn } from '#server/waitForTurn.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Identity } from '#server/gateways/openId.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Promise<{ userId: string, isNewUser: boolean } | undefined>} Admission Nothing if uninvited. */

/** The issuer of an account that has only ever signed in by code. Its subject is its address. */
const BY_CODE = 'email';

/**
 * A mailbox alone is weaker proof than a provider, and staff see everything.
 * @param {Portal} portal
 */
export const staffMayUseCodes = ({ openId }) => openId.providers.length === 0;

/** @param {string} name */
const shortened = (name) => [...name].slice(0, MAX_NAME_LENGTH).join('');

/**
 * Creates the account if need be, and gives it what it was invited to. Nothing is stored of someone uninvited.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ identity: Identity, known?: Viewer, invitations: Awaited<ReturnType<typeof findInvitationsToClaim>> }} who
 * @returns {Admission}
 */
async function letIn(trx, portal, { identity: { issuer, subject, verifiedEmail, name }, known, invitations }) {
  if (!known && invitations.length === 0) return undefined;
  // Without a verified address, notices go to the one that the link was sent to.
  const email = verifiedEmail ?? invitations[0]?.email;
  const user =
    known ??
    (await trx
      .insertInto('users')
      .values({
        issuer,
        subject,
        email,
        isEmailVerified: verifiedEmail !== null,
        displayName: shortened(name?.trim() || email),
        role: 'coowner',
      })
      .returning(['id', 'role'])
      .executeTakeFirstOrThrow());
  await acceptInvitations(trx, portal, user, invitations);
  return { userId: user.id, isNewUser: !known };
}

/**
 * For someone whom a provider has identified. An account that a code opened at the same address becomes theirs.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Identity} identity
 * @param {string | null} linkToken
 * @returns {Admission}
 */
export async function admit(trx, portal, identity, linkToken) {
  const { issuer, subject } = identity;
  const verifiedEmail = identity.verifiedEmail && normalizeEmail(identity.verifiedEmail);
  await waitForTurn(trx, `${issuer} ${subject}`);
  if (verifiedEmail) await waitForTurn(trx, hashEmail(verifiedEmail));
  const invitations = await findInvitationsToClaim(trx, { verifiedEmail, linkToken, now: portal.now() });

  const address = verifiedEmail ? { email: verifiedEmail, isEmailVerified: true } : { isEmailVerified: false };
  /** @param {{ issuer: string, subject: string }} account */
  const takeUp = (account) =>
    trx
      .updateTable('users')
      .set({ issuer, subject, ...address })
      .where((eb) => eb.and(account))
      .returning(['id', 'role'])
      .executeTakeFirst();
  const known =
    (await takeUp({ issuer, subject })) ??
    (verifiedEmail ? await takeUp({ issuer: BY_CODE, subject: verifiedEmail }) : undefined);
  return letIn(trx, portal, { identity: { ...identity, verifiedEmail }, known, invitations });
}

/**
 * For someone who has given the code sent to this address. They reach the account for which a provider proved it.
 * @param {Db} trx It already has the address's turn.
 * @param {Portal} portal
 * @param {string} email
 * @param {string | null} linkToken
 * @returns {Admission}
 */
export async function admitByCode(trx, portal, email, linkToken) {
  const isAllowed = (/** @type {Pick<Viewer, 'role'>} */ { role }) => role === 'coowner' || staffMayUseCodes(portal);
  const invitations = await findInvitationsToClaim(trx, { verifiedEmail: email, linkToken, now: portal.now() });
  const [known] = await findUsersByEmail(trx, [email]);
  if (known && !isAllowed(known)) return undefined;
  const identity = { issuer: BY_CODE, subject: email, verifiedEmail: email, name: null };
  return letIn(trx, portal, { identity, known, invitations: invitations.filter(isAllowed) });
}

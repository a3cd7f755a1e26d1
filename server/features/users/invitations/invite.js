import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { normalizeEmail } from '#domain/email.js';
import { INVITATION_LINK_DAYS } from '#domain/invitations.js';
import { anyOf } from '#server/db/anyOf.js';
import { linkOwners } from '#server/features/buildings/index.js';
import { createSecret } from '#server/features/users/secrets.js';
import { forgetErasedAddresses } from './erasedAddresses.js';
import { queueInvitationMails } from './mail.js';
import { revokeEarlierInvitations } from './revoke.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @typedef {{ id?: string, email: string, holdingIds: string[] }} OwnerInvitation */

/** @param {Date} now */
export const linkExpiryFrom = (now) => new Date(now.getTime() + INVITATION_LINK_DAYS * 86_400_000);

/**
 * The accounts that have proved these addresses. Two providers can each make one: that with more lots comes first.
 * @param {Db} db
 * @param {string[]} emails
 */
export const findUsersByEmail = (db, emails) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'role'])
    .where('email', '=', anyOf(emails))
    .where('isEmailVerified', '=', true)
    .orderBy(sql`(select count(*) from holding_owners where user_id = users.id)`, 'desc')
    .orderBy('id')
    .execute();

/**
 * Stores one invitation each and queues its e-mail. Whoever already has an account gets the lots at once.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ createdBy: string | null, invitations: OwnerInvitation[] }} batch With addresses normalised.
 */
export async function storeOwnerInvitations(trx, portal, { createdBy, invitations }) {
  const now = portal.now();
  const emails = invitations.map(({ email }) => email);
  await revokeEarlierInvitations(
    trx,
    invitations.flatMap(({ email, holdingIds }) => holdingIds.map((holdingId) => ({ email, holdingId }))),
  );
  await forgetErasedAddresses(trx, emails);
  const users = await findUsersByEmail(trx, emails);
  const ownersByEmail = groupBy(
    users.filter(({ role }) => role === 'coowner'),
    'email',
  );
  const rows = invitations.map(({ id = randomUUID(), email, holdingIds }) => {
    const owners = ownersByEmail[email] ?? [];
    const state = owners[0]
      ? { status: 'accepted', accepted_by: owners[0].id, accepted_at: now }
      : { status: 'pending', link_token: createSecret(), link_expires_at: linkExpiryFrom(now) };
    return {
      id,
      holdingIds,
      owners,
      record: { id, email, role: 'coowner', created_by: createdBy, created_at: now, ...state },
    };
  });
  const lots = rows.flatMap(({ id, holdingIds }) => holdingIds.map((holdingId) => ({ id, holdingId })));

  await sql`
    insert into invitations
    select * from json_populate_recordset(null::invitations, ${JSON.stringify(rows.map((row) => row.record))})`.execute(
    trx,
  );
  await sql`
    insert into invitation_holdings (invitation_id, holding_id)
    select * from unnest(${lots.map((lot) => lot.id)}::uuid[], ${lots.map((lot) => lot.holdingId)}::uuid[])`.execute(
    trx,
  );
  await linkOwners(
    trx,
    rows.flatMap(({ owners, holdingIds }) =>
      owners.flatMap(({ id }) => holdingIds.map((holdingId) => ({ holdingId, userId: id }))),
    ),
  );
  await queueInvitationMails(
    trx,
    portal,
    rows.map(({ id }) => id),
  );
}

/**
 * Invites in bulk, once per address. It passes over staff, and lots that the person already holds or is invited to, so
 * that importing a file again sends nothing twice.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ createdBy: string | null, invitations: OwnerInvitation[] }} batch
 * @returns {Promise<number>} How many people were invited.
 */
export async function inviteOwners(trx, portal, { createdBy, invitations }) {
  const holdingIds = uniq(invitations.flatMap((invitation) => invitation.holdingIds));
  /** @type {import('kysely').RawBuilder<{ email: string, holdingId: string }>} */
  const findKnown = sql`
    select invitations.email, links.holding_id
    from invitation_holdings as links join invitations on invitations.id = links.invitation_id
    where links.holding_id = any(${holdingIds}) and invitations.status <> 'revoked'
    union
    select users.email, owners.holding_id from holding_owners as owners join users on users.id = owners.user_id
    where owners.holding_id = any(${holdingIds})`;
  const known = new Set((await findKnown.execute(trx)).rows.map(({ email, holdingId }) => `${email} ${holdingId}`));
  const byEmail = groupBy(invitations, ({ email }) => normalizeEmail(email));
  const users = await findUsersByEmail(trx, Object.keys(byEmail));
  const staffEmails = new Set(users.filter(({ role }) => role === 'staff').map(({ email }) => email));

  const fresh = Object.entries(byEmail)
    .map(([email, group]) => ({
      email,
      holdingIds: uniq(group.flatMap((invitation) => invitation.holdingIds)).filter(
        (id) => !known.has(`${email} ${id}`),
      ),
    }))
    .filter((invitation) => invitation.holdingIds.length > 0 && !staffEmails.has(invitation.email));
  await storeOwnerInvitations(trx, portal, { createdBy, invitations: fresh });
  return fresh.length;
}

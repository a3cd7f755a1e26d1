// What becomes of invitations when lots change owner.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { LOCALES } from '#domain/users.js';
import { anyOf } from '#server/db/anyOf.js';
import { textsIn } from '#server/texts/index.js';
import { revokeInvitationsOf } from './revoke.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

export const WITHDRAWAL_MAIL_JOB = 'invitations.mailWithdrawal';

/**
 * @param {Db} trx
 * @param {{ invitationId: string, holdingId: string }[]} links
 */
export const addToInvitations = (trx, links) =>
  sql`
    insert into invitation_holdings (invitation_id, holding_id)
    select * from jsonb_to_recordset(${JSON.stringify(links)}::jsonb) as ("invitationId" uuid, "holdingId" uuid)
    on conflict do nothing`.execute(trx);

/**
 * @param {Db} trx
 * @param {{ email: string, holdingId: string }[]} pairs
 */
export function takeFromInvitations(trx, pairs) {
  const [emails, holdingIds] = [pairs.map(({ email }) => email), pairs.map(({ holdingId }) => holdingId)];
  return revokeInvitationsOf(
    trx,
    holdingIds,
    sql`(email, holding_id) in (select * from unnest(${emails}::text[], ${holdingIds}::uuid[]))`,
  );
}

/**
 * Call it before a sale revokes them, so that its cancellation makes the very same links work again.
 * @param {Db} trx
 * @param {string[]} holdingIds
 */
export const setInvitationsAside = (trx, holdingIds) =>
  sql`
    insert into invitations_set_aside (holding_id, invitation_id, link_token, link_expires_at, mail_problem)
    select holding_id, id, link_token, link_expires_at, mail_problem
    from invitation_holdings join invitations on id = invitation_id
    where holding_id = any(${holdingIds}::uuid[]) and status = 'pending'`.execute(trx);

/** A revoked invitation keeps its last lots: a sale ended it if it set those aside. Otherwise staff did. */
const ENDED_BY_SALE = sql`invitations_set_aside join invitation_holdings using (holding_id, invitation_id)`;

/**
 * The invitations that these holdings would get back. One may have been accepted since, for its other lots.
 * @param {Db} db
 * @param {string[]} holdingIds
 */
export async function findInvitationsSetAside(db, holdingIds) {
  /** @type {RawBuilder<{ invitationId: string, holdingId: string, email: string, userId: string | null }>} */
  const query = sql`
    select invitation_id, holding_id, email, accepted_by as user_id
    from invitations_set_aside join invitations on id = invitation_id
    where holding_id = any(${holdingIds}::uuid[])
      and (status <> 'revoked' or exists (select from ${ENDED_BY_SALE} where invitation_id = invitations.id))
    order by email, invitation_id`;
  return (await query.execute(db)).rows;
}

/**
 * @param {Db} trx
 * @param {string[]} holdingIds
 */
export async function restoreInvitations(trx, holdingIds) {
  const links = await findInvitationsSetAside(trx, holdingIds);
  // A link that it kept may be to a lot of another sale, which still stands.
  await sql`
    with revived as (
      update invitations
      set (status, link_token, link_expires_at, mail_problem) =
        ('pending', aside.link_token, aside.link_expires_at, aside.mail_problem)
      from (${ENDED_BY_SALE}) as aside
      where id = invitation_id and status = 'revoked' and id = any(${links.map((link) => link.invitationId)}::uuid[])
      returning id
    )
    delete from invitation_holdings where invitation_id in (select id from revived)`.execute(trx);
  await addToInvitations(trx, links);
  await sql`delete from invitations_set_aside where holding_id = any(${holdingIds}::uuid[])`.execute(trx);
}

/**
 * Leaves no invitation on holdings that are about to be deleted, and writes to those whose link stops working.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} holdingIds
 * @param {string[]} invitedEmails Those that had a pending invitation to them.
 */
export async function dropInvitationsOf(trx, portal, holdingIds, invitedEmails) {
  const links = await trx
    .deleteFrom('invitationHoldings')
    .where('holdingId', '=', anyOf(holdingIds))
    .returning('invitationId')
    .execute();
  const emptied = trx
    .selectFrom('invitations')
    .select('id')
    .where('id', '=', anyOf(links.map((link) => link.invitationId)))
    .where(sql`not exists (select from invitation_holdings where invitation_id = invitations.id)`.$castTo());
  await trx.deleteFrom('invitations').where('id', 'in', emptied).where('status', '=', 'accepted').execute();
  const revoked = await emptied.distinctOn('email').where('email', '=', anyOf(invitedEmails)).execute();
  if (!portal.mail || revoked.length === 0) return;
  const jobs = revoked.map(({ id }) => ({ id, messageId: randomUUID() }));
  await portal.jobs.enqueueMany(trx, WITHDRAWAL_MAIL_JOB, jobs);
}

/**
 * @param {Portal} portal
 * @param {{ id: string, messageId: string }} job
 */
export async function mailWithdrawal({ db, mail, settings: { firmName } }, { id, messageId }) {
  const invitation = await db.selectFrom('invitations').select('email').where('id', '=', id).executeTakeFirst();
  if (!invitation) return;
  const write = (/** @type {string} */ part) =>
    LOCALES.map((locale) => textsIn(locale)(`invitations.saleCancelled.${part}`, { firmName }));
  const text = write('body').join('\n\n* * *\n\n');
  await mail?.send({ id: messageId, to: invitation.email, subject: write('subject')[0], text });
}

import { randomUUID } from 'node:crypto';
import { formatDay } from '#domain/dateFormats.js';
import { LOCALES } from '#domain/users.js';
import { textsIn } from '#server/texts/index.js';

/** @import { Invitation } from '#domain/schemas/invitations.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

export const MAIL_JOB = 'invitations.mail';

/**
 * @param {Portal['settings']} settings
 * @param {string} linkToken
 */
export const invitationLink = ({ publicUrl }, linkToken) => `${publicUrl}/app/invitation/${linkToken}`;

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} ids
 */
export async function queueInvitationMails(trx, { mail, jobs }, ids) {
  if (mail && ids.length > 0)
    await jobs.enqueueMany(
      trx,
      MAIL_JOB,
      ids.map((id) => ({ id, messageId: randomUUID() })),
    );
}

/**
 * @param {Portal} portal
 * @param {{ id: string, messageId?: string }} job
 */
export async function mailInvitation({ db, mail, settings }, { id, messageId = id }) {
  const invitation = await db
    .selectFrom('invitations')
    .leftJoin('users', 'users.id', 'invitations.acceptedBy')
    .selectAll('invitations')
    .select('users.locale')
    .where('invitations.id', '=', id)
    .executeTakeFirst();
  if (!mail || !invitation) return;
  const { email, role, status, linkToken, linkExpiresAt, acceptedAt, createdAt } = invitation;
  const isForExistingUser = acceptedAt?.getTime() === createdAt.getTime();
  if (status !== 'pending' && !isForExistingUser) return;

  // A newcomer's language is not known yet, so they get both.
  const versions = (invitation.locale ? [invitation.locale] : LOCALES).map((locale) => {
    const t = textsIn(locale);
    const key = `invitations.${isForExistingUser ? 'added' : role}`;
    const values = {
      firmName: settings.firmName,
      address: `${settings.publicUrl}/app/`,
      link: linkToken && invitationLink(settings, linkToken),
      expiry: linkExpiresAt && formatDay(linkExpiresAt, locale),
    };
    return { subject: t(`${key}.subject`, values), body: t(`${key}.body`, values) };
  });
  const text = versions.map(({ body }) => body).join('\n\n* * *\n\n');
  const note = (/** @type {Invitation['mailProblem']} */ mailProblem) =>
    db.updateTable('invitations').set({ mailProblem }).where('id', '=', id).where('status', '=', 'pending').execute();
  const outcome = await mail
    .send({ id: messageId, to: email, subject: versions[0].subject, text })
    .catch(async (error) => {
      await note('delayed');
      throw error;
    });
  await note(outcome === 'addressRefused' ? 'refused' : null);
}

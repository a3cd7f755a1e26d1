import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { letterEmailsOf } from '#server/features/buildings/index.js';
import { textsIn } from '#server/texts/index.js';
import { printLetters } from './letterPdf.js';

export const REMINDER_JOB = 'arrears.mailReminder';

/**
 * A reminder that no address takes goes on the pile to post.
 * @param {import('#server/portal.js').Portal} portal
 * @param {{ id: string }} job
 */
export async function mailReminder(portal, { id }) {
  const { db, mail, settings } = portal;
  const letter = await db
    .selectFrom('chaseLetters')
    .selectAll()
    .select(letterEmailsOf(portal, sql`chase_letters.owner_account_id`).as('emails'))
    .where('id', '=', id)
    .where('status', '=', 'sending')
    .executeTakeFirst();
  if (!letter) return;

  const { locale, buildingName } = letter.content;
  const values = { amount: formatMoney(letter.amountCents, locale), buildingName, firmName: settings.firmName };
  const [subject, text] = ['subject', 'body'].map((part) => textsIn(locale)(`chasing.mail.${part}`, values));
  const { body, fileName } = await printLetters(portal, [letter]);
  const attachments = [{ filename: fileName, content: await buffer(body) }];
  const outcomes = [];
  for (const [index, to] of letter.emails.entries()) {
    outcomes.push(await mail?.send({ id: `${id}.${index}`, to, subject, text, attachments }));
  }
  await db
    .updateTable('chaseLetters')
    .set(outcomes.includes('sent') ? { status: 'emailed', sentOn: parisDateOf(portal.now()) } : { status: 'toPost' })
    .where('id', '=', id)
    .where('status', '=', 'sending')
    .execute();
}

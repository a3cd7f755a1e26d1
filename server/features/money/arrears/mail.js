import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { anyOf } from '#server/db/anyOf.js';
import { letterEmailsOf } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { isToSend, outcomeOf, sendMails } from '#server/features/money/letterMails.js';
import { textsIn } from '#server/texts/index.js';
import { printLetters } from './letterPdf.js';
import { isOvertaken } from './letters.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { LetterKind } from '#server/features/money/letterMails.js' */
/** @import { Portal } from '#server/portal.js' */

export const REMINDER_JOB = 'arrears.mailReminder';

/** @param {Portal} portal */
const addressesOf = (portal) => letterEmailsOf(portal, sql`chase_letters.owner_account_id`);

/** @type {LetterKind} */
export const REMINDERS = {
  table: 'chaseLetters',
  column: 'chaseLetterId',
  isWanted: (portal) => sql`(chase_letters.status = 'sending' and not ${isOvertaken(portal)}
    and notice_mails.email = any((${addressesOf(portal)})::text[]))`,

  conclude({ db, now }, ids) {
    const outcome = outcomeOf('chaseLetterId', sql`chase_letters.id`);
    return db
      .updateTable('chaseLetters')
      .set({ status: outcome, sentOn: sql`case when ${outcome} = 'emailed' then ${parisDateOf(now())}::date end` })
      .where('id', '=', anyOf(ids))
      .where('status', '=', 'sending')
      .execute();
  },

  // Each reminder has a job, and an e-mail, of its own.
  async prepare(portal, [id]) {
    const letter = await portal.db
      .selectFrom('chaseLetters')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const { locale, buildingName } = letter.content;
    const values = {
      amount: formatMoney(letter.amountCents, locale),
      buildingName,
      firmName: portal.settings.firmName,
    };
    const [subject, text] = ['subject', 'body'].map((part) => textsIn(locale)(`chasing.mail.${part}`, values));
    const { body, fileName } = await printLetters(portal, [letter]);
    const attachments = [{ filename: fileName, content: await buffer(body) }];
    return () => ({ subject, text, attachments });
  },
};

/** @param {Db} trx @param {Portal} portal @param {string[]} letterIds */
export async function queueReminders(trx, portal, letterIds) {
  if (letterIds.length === 0) return;
  await sql`
    insert into notice_mails (chase_letter_id, email)
    select id, unnest(${addressesOf(portal)}) from chase_letters where id = any(${letterIds}::uuid[])`.execute(trx);
  await portal.jobs.enqueueMany(
    trx,
    REMINDER_JOB,
    letterIds.map((id) => ({ id })),
  );
}

/**
 * One that a payment or a hold has overtaken is not sent. It waits on the pile, which does not print it.
 * @param {Portal} portal
 * @param {{ id: string }} job
 */
export async function mailReminder(portal, { id }) {
  const { db } = portal;
  await db
    .updateTable('noticeMails')
    .set({ status: 'failed' })
    .where('chaseLetterId', '=', id)
    .where('status', '=', 'waiting')
    .where(isToSend(portal, REMINDERS), '=', false)
    .execute();
  const mails = await db.selectFrom('noticeMails').select('id').where('chaseLetterId', '=', id).execute();
  await sendMails(portal, REMINDERS, idsOf(mails));
  await REMINDERS.conclude(portal, [id]);
}

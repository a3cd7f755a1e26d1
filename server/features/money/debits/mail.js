import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { formatDay } from '#domain/dateFormats.js';
import { formatMoney } from '#domain/money.js';
import { MANDATE_ENDING_NAMES, REJECTION_NAMES } from '#domain/names/debits.js';
import { textsIn } from '#server/texts/index.js';
import { selectDebits } from './queries.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @typedef {object} Change
 * @property {'signed' | 'changed' | 'ended' | 'revived' | 'needless' | 'rejected' | 'restored'} event
 * @property {string} mandateId
 * @property {string} [debitId]
 */

export const DEBIT_MAIL_JOB = 'debits.mail';

/**
 * E-mails the account's address and each of its members, even if they chose the post: this is how someone learns of a
 * mandate that they did not give.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Change} change
 */
export async function mailAbout(trx, portal, change) {
  if (!portal.mail) return;
  const { ownerAccountId } = await trx
    .selectFrom('mandates')
    .select('ownerAccountId')
    .where('id', '=', change.mandateId)
    .executeTakeFirstOrThrow();
  const jobs = (await findReaders(trx, ownerAccountId)).map(({ userId }) => ({ ...change, id: randomUUID(), userId }));
  await portal.jobs.enqueueMany(trx, DEBIT_MAIL_JOB, jobs);
}

/** One for each address. The account's own has no user. @param {Db} db @param {string} accountId */
async function findReaders(db, accountId) {
  /** @type {import('kysely').RawBuilder<{ email: string, userId: string | null, locale: import('#domain/schemas/users.js').Locale }>} */
  const query = sql`
    select distinct on (email) * from (
      select lower(email) as email, user_id, locale from account_members join users on users.id = user_id
      where owner_account_id = ${accountId} and is_email_verified
      union all select lower(email), null, 'fr' from owner_accounts where id = ${accountId}
    ) as readers where email is not null order by email, user_id nulls last`;
  return (await query.execute(db)).rows;
}

/** @param {Portal} portal @param {Change & { id: string, userId: string | null }} job */
export async function sendDebitMail({ db, mail, settings }, { id, userId, event, mandateId, debitId }) {
  const mandate = await db
    .selectFrom('mandates')
    .innerJoin('buildings', 'buildings.id', 'mandates.buildingId')
    .select(['ownerAccountId', 'reference', 'maskedIban', 'creditor', 'ending', 'name', 'managerName'])
    .where('mandates.id', '=', mandateId)
    .executeTakeFirstOrThrow();
  const reader = (await findReaders(db, mandate.ownerAccountId)).find((each) => each.userId === userId);
  // An ending that was taken back before this ran has its own e-mail.
  if (!reader || (event === 'ended' && !mandate.ending)) return;
  const { locale, email } = reader;
  const debits = await selectDebits(db)
    .where('debits.ownerAccountId', '=', mandate.ownerAccountId)
    .where((eb) => (debitId ? eb('debits.id', '=', debitId) : eb('status', '=', 'running')))
    .execute();

  /** @param {string} key @param {(typeof debits)[number]} [debit] */
  const say = (key, debit = debits[0]) =>
    textsIn(locale)(`debits.${key}`, {
      replace: {
        ...mandate,
        creditor: mandate.creditor.name,
        creditorId: mandate.creditor.creditorId,
        ending: mandate.ending && MANDATE_ENDING_NAMES[locale][mandate.ending],
        link: `${settings.publicUrl}/app/`,
        amount: debit && formatMoney(debit.amountCents, locale),
        date: debit && formatDay(debit.date, locale),
        reason: debit && REJECTION_NAMES[locale][debit.reason ?? 'MS03'],
      },
    });
  const running = debitId ? [] : debits.map((debit) => say('mail.running', debit));
  const body = say(event === 'rejected' || event === 'restored' ? `notice.${event}` : `mail.${event}.body`);
  const text = [say('mail.greeting'), body, ...running, say('mail.facts'), say('mail.contact'), settings.firmName];
  await mail?.send({
    id,
    to: email,
    subject: `${say(`mail.${event}.subject`)} (${mandate.name})`,
    text: text.join('\n\n'),
  });
}

// How a letter, be it a notice or a reminder, goes by e-mail: once to each address, or else on the pile to post.
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { idsOf } from './calls/status.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { MailStatus } from '#domain/schemas/money/notices.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @typedef {(letterIds: string[]) => { subject: string, text: string, attachments: { filename: string, content: Buffer }[] }} Compose
 *
 * @typedef {object} LetterKind
 * @property {'notices' | 'chaseLetters'} table
 * @property {'noticeId' | 'chaseLetterId'} column The one of `notice_mails` that names such a letter.
 * @property {(portal: Portal) => RawBuilder<boolean>} isWanted Whether the letter and the mail in scope should still go.
 * @property {(portal: Portal, letterIds: string[]) => Promise<Compose>} prepare Makes the files, once for all addresses.
 * @property {(portal: Portal, letterIds: string[]) => Promise<unknown>} conclude Gives letters their `outcomeOf`.
 */

const MAILS_AT_ONCE = 4;
/** Longer than the gateway waits for a mail server. */
const CUT_SHORT_AFTER_MS = 30 * 60_000;
/** Within the day for which a job is retried. */
const GIVE_UP_AFTER_MS = 20 * 60 * 60_000;

/**
 * A letter has gone once one address took it, and goes on the pile once none can.
 * @param {LetterKind['column']} column
 * @param {RawBuilder<unknown>} letterId
 * @returns {RawBuilder<'emailed' | 'sending' | 'toPost'>}
 */
export const outcomeOf = (column, letterId) => sql`(
  select case when bool_or(status = 'sent') then 'emailed'
    when bool_or(status in ('waiting', 'sending')) then 'sending' else 'toPost' end
  from notice_mails where ${sql.ref(column)} = ${letterId})`;

/** Of the row of `notice_mails` in scope. @param {Portal} portal @param {LetterKind} kind @returns {RawBuilder<boolean>} */
export const isToSend = (portal, { table, column, isWanted }) => sql`(
  notice_mails.status = 'waiting' and notice_mails.email is not null and exists (
    select from ${sql.table(table)}
    where ${sql.ref(`${table}.id`)} = ${sql.ref(`noticeMails.${column}`)} and ${isWanted(portal)}))`;

/** @param {LetterKind} kind @returns {import('kysely').AliasedRawBuilder<string, 'letterId'>} */
const letterIdOf = ({ column }) => /** @type {RawBuilder<string>} */ (sql.ref(column)).as('letterId');

/**
 * Sends one person their letters. The rows are taken first, so that neither a second run nor a restart sends them again.
 * @param {Portal} portal
 * @param {LetterKind} kind
 * @param {string[]} mailIds
 * @param {Compose} compose
 */
async function sendOne(portal, kind, mailIds, compose) {
  const { db, mail, now } = portal;
  const taken = await db
    .updateTable('noticeMails')
    .set({ status: 'sending', triedAt: now() })
    .where('id', '=', anyOf(mailIds))
    .where(isToSend(portal, kind))
    .returning(['id', 'email', letterIdOf(kind)])
    .execute();
  if (taken.length === 0) return;
  const letterIds = taken.map(({ letterId }) => letterId);
  /** @type {MailStatus} */
  let status = 'waiting';
  try {
    const outcome = await mail?.send({ id: idsOf(taken).sort()[0], to: String(taken[0].email), ...compose(letterIds) });
    status = outcome ? /** @type {const} */ ({ sent: 'sent', addressRefused: 'refused' })[outcome] : 'failed';
  } finally {
    await db
      .updateTable('noticeMails')
      .set({ status })
      .where('id', '=', anyOf(idsOf(taken)))
      .execute();
  }
  await kind.conclude(portal, letterIds);
}

/**
 * Throws if the mail server put any off, and the retry sends only those.
 * @param {Portal} portal
 * @param {LetterKind} kind
 * @param {string[]} mailIds
 */
export async function sendMails(portal, kind, mailIds) {
  const waiting = await portal.db
    .selectFrom('noticeMails')
    .select(['id', 'email', letterIdOf(kind)])
    .where('id', '=', anyOf(mailIds))
    .where(isToSend(portal, kind))
    .execute();
  if (waiting.length === 0) return;
  const compose = await kind.prepare(portal, uniq(waiting.map(({ letterId }) => letterId)));
  const failures = [];
  for (const wave of chunk(Object.values(groupBy(waiting, 'email')), MAILS_AT_ONCE)) {
    const outcomes = await Promise.allSettled(wave.map((mails) => sendOne(portal, kind, idsOf(mails), compose)));
    failures.push(...outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : [])));
  }
  if (failures.length > 0) throw failures[0];
}

/**
 * Gives up on e-mails that were put off for too long, and on those of which a crash hid the outcome: their letters
 * go on the pile, rather than twice or not at all.
 * @param {Portal} portal
 * @param {LetterKind[]} kinds
 */
export async function sweepMails(portal, kinds) {
  const { db, now } = portal;
  const ago = (/** @type {number} */ ms) => new Date(now().getTime() - ms);
  for (const { table, column, conclude } of kinds) {
    await sql`
      update notice_mails set status = 'failed' from ${sql.table(table)} as letters
      where letters.id = ${sql.ref(column)} and notice_mails.status in ('waiting', 'sending') and case notice_mails.status
        when 'sending' then tried_at < ${ago(CUT_SHORT_AFTER_MS)}
        else email is null or created_at < ${ago(GIVE_UP_AFTER_MS)} end`.execute(db);
    const sending = db.selectFrom(table).select('id').where('status', '=', sql.lit('sending'));
    await conclude(portal, idsOf(await sending.execute()));
  }
}

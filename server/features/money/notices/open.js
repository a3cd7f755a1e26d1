import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { parisDateOf } from '#domain/dates.js';
import { letterEmailsOf } from '#server/features/buildings/index.js';
import { announceDebits } from '#server/features/money/debits/announce.js';
import { selectStandings } from '#server/features/money/ledger/standing.js';
import { draftCancellations } from './cancellations.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Call } from '#domain/schemas/money/calls.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { DebitTerms } from '#server/features/money/debits/announce.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Cancellation } from './cancellations.js' */

/**
 * One thing that staff or a budget did to some owners' accounts.
 * @typedef {object} Act
 * @property {string} label
 * @property {string} dueDate
 * @property {Call['kind']} [kind]
 * @property {string} [batchId]
 * @property {string[]} callIds
 * @property {{ ownerAccountId: string, amountCents: number }[]} [credits] What it gave back, as positive amounts.
 */

export const MAKE_JOB = 'notices.make';
export const MAIL_JOB = 'notices.mail';
export const NOTICES_AT_ONCE = 100;
const ADDRESSES_PER_JOB = 50;

/**
 * Records notices, with their figures as the act leaves them, and queues the rest. Call it once, in the act's
 * transaction, after credit has settled what it can. Calls that fall due after a notice's date are not asked for.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {RawBuilder<unknown>} drafts A query with a row for each, in the columns of `draft` below. With a null
 *   `set_emails` it goes where the account's letters go.
 * @param {DebitTerms} [debitTerms]
 * @returns {Promise<string[]>} The addresses that will get one by e-mail.
 */
async function openDrafts(trx, portal, drafts, debitTerms) {
  const now = portal.now();
  const standing = selectStandings({
    calls: sql`calls.owner_account_id = concerned.id`,
    accountIds: sql`array[concerned.id]`,
    today: sql`greatest(concerned.due_date, ${parisDateOf(now)}::date)`,
  });
  /** @type {RawBuilder<{ noticeIds: string[], mails: { id: string, email: string }[] }>} */
  const insert = sql`
    with concerned as materialized (
      select *, gen_random_uuid() as notice_id, coalesce(set_emails, ${letterEmailsOf(portal, sql`draft.id`)}) as emails
      from (${drafts}) as draft (id, batch_id, kind, label, due_date, call_ids, cents, cancels_ids, set_emails)
    ), opened as (
      insert into notices (id, owner_account_id, batch_id, kind, label, due_date, call_ids, cancels_ids, amount_cents,
        previous_cents, processing_cents, status, created_at)
      select notice_id, id, batch_id, kind, label, due_date, call_ids, cancels_ids, cents,
        coalesce(fallen_cents - credit_cents + processing_cents, 0) - cents, coalesce(processing_cents, 0),
        case cardinality(emails) when 0 then 'toPost' else 'sending' end, ${now}::timestamptz
      from concerned left join lateral ${standing} as standing on true
      returning id
    ), mails as (
      insert into notice_mails (notice_id, email) select notice_id, unnest(emails) from concerned returning id, email
    )
    select to_json(array(select id from opened)) as notice_ids, to_json(array(select mails from mails)) as mails`;
  const [{ noticeIds, mails }] = (await insert.execute(trx)).rows;
  await announceDebits(trx, portal, noticeIds, debitTerms);

  const toMake = chunk(noticeIds, NOTICES_AT_ONCE).map((ids) => ({ ids }));
  await portal.jobs.enqueueMany(trx, MAKE_JOB, toMake);
  // One address stays in one job, so that someone with two accounts gets one e-mail.
  const mailsByAddress = groupBy(mails, 'email');
  const toMail = chunk(Object.values(mailsByAddress), ADDRESSES_PER_JOB).map((groups) => ({
    ids: groups.flat().map(({ id }) => id),
  }));
  await portal.jobs.enqueueMany(trx, MAIL_JOB, toMail);
  return Object.keys(mailsByAddress);
}

/**
 * One notice for each account. An account that a correction no longer calls gets a cancellation instead.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Act & { replacedCallIds?: string[] }} act
 */
export function openNotices(trx, portal, act) {
  const { label, dueDate, kind = 'call', batchId, callIds, credits = [], replacedCallIds } = act;
  const drafts = sql`
    select id, ${batchId ?? null}::uuid, ${kind}::text, ${label}::text, ${dueDate}::date,
      array_remove(array_agg(call_id), null), sum(cents), '{}'::uuid[], null::text[]
    from (
      select owner_account_id, amount_cents, id from calls where id = any(${callIds}::uuid[])
      union all
      select "ownerAccountId", -"amountCents", null
      from jsonb_to_recordset(${JSON.stringify(credits)}::jsonb) as ("ownerAccountId" uuid, "amountCents" integer)
    ) as moved (id, cents, call_id)
    group by id`;
  if (!replacedCallIds) return openDrafts(trx, portal, drafts);
  const dropped = sql`
    select * from (${draftCancellations(portal, { callIds: replacedCallIds })}) as dropped
    where owner_account_id not in (select owner_account_id from calls where id = any(${callIds}::uuid[]))`;
  return openDrafts(trx, portal, sql`${drafts} union all ${dropped}`);
}

/** @type {(trx: Db, portal: Portal, cancellation: Cancellation) => Promise<string[]>} */
export const openCancellations = (trx, portal, cancellation) =>
  openDrafts(trx, portal, draftCancellations(portal, cancellation));

/**
 * For calls that a sale has just passed on, or whose debit has changed: one notice for each due date, so that none is
 * asked for early.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} callIds
 * @param {DebitTerms} [debitTerms]
 */
export const openNoticesOfCalls = (trx, portal, callIds, debitTerms) =>
  openDrafts(
    trx,
    portal,
    sql`
      select owner_account_id, null::uuid, 'call', string_agg(distinct label, ', '), due_date, array_agg(id),
        sum(amount_cents), '{}'::uuid[], null::text[]
      from calls where id = any(${callIds}::uuid[]) group by owner_account_id, due_date`,
    debitTerms,
  );

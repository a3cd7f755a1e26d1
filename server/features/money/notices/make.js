import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import { callReference, totalOf } from '#domain/accounting/calls.js';
import { PARIS } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { accountVisibleTo, addresseeOf } from '#server/features/buildings/index.js';
import { ANNOUNCEMENT, refreshDebitsToPost } from '#server/features/money/debits/announce.js';
import { findLetterhead } from '#server/print/letterhead.js';
import { wordAccountNotice, wordCallNotice } from './wording.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Called } from './wording.js' */

const NOTICES_PER_STEP = 10;

const PARTIES = /** @type {const} */ ([
  'ownerAccounts.name',
  'ownerAccounts.addressee',
  'ownerAccounts.address',
  'buildings.name as buildingName',
  'buildings.address as buildingAddress',
  'buildings.managerName',
  'buildings.managerPhone',
  'buildings.iban',
  'buildings.accountHolder',
]);

/** French, unless all who sign in for the account read the same other language. @type {RawBuilder<Locale>} */
const LOCALE = sql`(
  select case count(distinct locale) when 1 then min(locale) else 'fr' end
  from account_members join users on users.id = user_id where owner_account_id = owner_accounts.id)`;

/** When the batch that this one corrects was issued. @type {RawBuilder<Date | null>} */
const REPLACED_AT = sql`(
  select replaced.created_at from call_batches join call_batches as replaced on replaced.id = call_batches.replaces_id
  where call_batches.id = notices.batch_id)`;

/** Its calls that are still its owner's to pay or have been paid, or all of them if none is, as in a cancellation. */
const STANDING_CALL_IDS = sql`coalesce(
  (select array_agg(id) from calls
    where id = any(notices.call_ids) and status <> 'cancelled' and owner_account_id = notices.owner_account_id
      and notices.kind <> 'cancellation'),
  notices.call_ids)`;

/** Its previous balance, after those of the calls in it that have since changed owner. @type {RawBuilder<number>} */
const PREVIOUS_CENTS = sql`(previous_cents + (
  select coalesce(sum(passed.amount_cents), 0) from account_entries as passed join calls on calls.id = passed.call_id
  where passed.owner_account_id = notices.owner_account_id and passed.kind = 'handOver'
    and passed.created_at > notices.created_at and calls.created_at <= notices.created_at
    and calls.id <> all(notices.call_ids)
    and calls.due_date <= greatest(notices.due_date, (notices.created_at at time zone ${sql.lit(PARIS)})::date)))::bigint`;

/** @param {Expression<unknown>} ids @returns {RawBuilder<Called[]>} */
const linesOfCalls = (ids) => sql`(
  select coalesce(json_agg(json_build_object(
    'lotNumber', lot.number, 'label', called.label, 'amountCents', called.amount_cents, 'breakdown', called.breakdown
  ) order by lot.position, called.label, called.id), '[]')
  from calls as called left join lateral (
    select number, position from holdings join lots on lots.id = lot_id where holdings.id = called.holding_id limit 1
  ) as lot on true
  where called.id = any(${ids}))`;

/** @param {Portal} portal */
const firmOf = async ({ db, settings }) => ({ settings, letterheadVersion: (await findLetterhead(db)).version });

/**
 * Writes the content of those that have none yet. Whoever needs one calls this first, so nobody waits for the queue.
 * It works in short steps and rests as long after each, since the embedded database serves one query at a time.
 * @param {Portal} portal
 * @param {{ ids: string[], forPost?: boolean }} which A notice on the pile is sent when it is printed for the post. It
 *   then takes that day's address, letterhead and bank details, and keeps its figures, less the calls that have gone.
 */
export async function makeNotices(portal, { ids, forPost = false }) {
  if (forPost) await refreshDebitsToPost(portal, ids);
  for (const some of chunk(ids, NOTICES_PER_STEP)) {
    const startedAt = performance.now();
    await makeSome(portal, some, forPost);
    if (ids.length > NOTICES_PER_STEP) await sleep(performance.now() - startedAt);
  }
}

/** @param {Portal} portal @param {string[]} ids @param {boolean} forPost */
async function makeSome(portal, ids, forPost) {
  /** @type {RawBuilder<boolean>} */
  const isToMake = sql`(notices.content is null or (${forPost} and notices.status = 'toPost'))`;
  const notices = await portal.db
    .selectFrom('notices')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'notices.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'ownerAccounts.buildingId')
    .select(['notices.id', 'kind', 'label', 'dueDate', 'notices.createdAt', 'amountCents'])
    .select([PREVIOUS_CENTS.as('previousCents'), REPLACED_AT.as('replacedAt')])
    .select(['processingCents', 'debitNews', ANNOUNCEMENT.as('debit'), 'reference', ...PARTIES])
    .select([LOCALE.as('locale'), linesOfCalls(STANDING_CALL_IDS).as('calls')])
    .where('notices.id', '=', anyOf(ids))
    .where(isToMake)
    .execute();
  if (notices.length === 0) return;
  const firm = await firmOf(portal);
  const made = notices.map((notice) => {
    // One that gives credit has no call.
    const amountCents =
      notice.calls.length > 0 && notice.kind !== 'cancellation' ? totalOf(notice.calls) : notice.amountCents;
    const content = wordAccountNotice({ ...notice, amountCents, to: addresseeOf(notice) }, firm);
    return { id: notice.id, amountCents, content };
  });
  await sql`
    update notices set content = made.content, amount_cents = "amountCents"
    from jsonb_to_recordset(${JSON.stringify(made)}::jsonb) as made (id uuid, "amountCents" bigint, content jsonb)
    where notices.id = made.id and notices.id = any(${lockedIds(ids)}) and ${isToMake}`.execute(portal.db);
}

/** In one order, so that two statements on many notices never wait for each other. @param {string[]} ids */
export const lockedIds = (ids) =>
  sql`array(select id from notices where id = any(${ids}::uuid[]) order by id for no key update)`;

/**
 * For calls of which this reader has no kept notice: those of a lot without the rest of its account, those that a sale
 * passed on, and those issued before notices were kept.
 * @param {Portal} portal
 * @param {SignedInUser} user Who may see these calls.
 * @param {{ ids: string[], locale: Locale }} which
 */
export async function makeCallNotices(portal, user, { ids, locale }) {
  const calls = await portal.db
    .selectFrom('calls')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'calls.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'calls.buildingId')
    .select(['calls.id', 'kind', 'label', 'dueDate', 'calls.createdAt', 'amountCents', 'status', 'debitOn', ...PARTIES])
    .select(linesOfCalls(sql`array[calls.id]`).as('calls'))
    .select(accountVisibleTo(user, 'calls.ownerAccountId').as('seesAccount'))
    .where('calls.id', '=', anyOf(ids))
    .orderBy(sql`array_position(${ids}::uuid[], calls.id)`)
    .execute();
  const firm = await firmOf(portal);
  return calls.map((call) => {
    const to = call.seesAccount ? addresseeOf(call) : [call.name];
    return wordCallNotice({ ...call, to, locale, reference: callReference(call.id) }, firm);
  });
}

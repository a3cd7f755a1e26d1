import { sql } from 'kysely';
import { accountVisibleTo } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Notice, NoticeProgress, NoticeQuery } from '#domain/schemas/money/notices.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Scope, Viewer } from '#server/features/buildings/index.js' */

/**
 * One that gives credit has no call, and follows that credit. One that is still to go does not ask for calls that are now
 * another owner's.
 * @type {RawBuilder<boolean>}
 */
const ASKS_NOTHING = sql`coalesce(
  (select bool_and(calls.status = 'cancelled'
      or (calls.owner_account_id <> notices.owner_account_id and notices.status in ('sending', 'toPost')))
    from calls where calls.id = any(notices.call_ids)),
  (select bool_and(credit.status = 'reversed') from payments as credit
    where credit.owner_account_id = notices.owner_account_id and credit.method = 'credit'
      and credit.reference = notices.label and credit.created_at <= notices.created_at), false)`;

/** Of a notice that is no cancellation: it has left, is leaving, or will leave in the words that it has now. */
export const REACHES_OWNER = sql`(notices.status in ('emailed', 'posted')
  or exists (select from notice_mails where notice_id = notices.id and notice_mails.status in ('sending', 'sent'))
  or ((notices.printed_at is not null or (notices.status = 'sending' and notices.content is not null))
    and not ${ASKS_NOTHING}))`;

/** @type {RawBuilder<boolean>} */
const IS_CANCELLATION = sql`notices.kind = 'cancellation'`;

/** A cancellation stands as long as what it cancels reaches the owner. @type {RawBuilder<boolean>} */
export const IS_CANCELLED = sql`(case when ${IS_CANCELLATION} then not exists (
    select from unnest(notices.cancels_ids) as earlier (id)
    where exists (select from notices where notices.id = earlier.id and ${REACHES_OWNER}))
  else ${ASKS_NOTHING} end)`;

/** @type {RawBuilder<Notice['status']>} */
const STATUS = sql`case when notices.status in ('emailed', 'posted') then notices.status
  when ${IS_CANCELLED} then 'withdrawn' else notices.status end`;

/** @type {RawBuilder<Notice['mails']>} */
const MAILS = sql`(
  select coalesce(json_agg(json_build_object('email', email, 'status', status) order by email), '[]')
  from notice_mails where notice_id = notices.id)`;

/** The first test is the one that an index serves. @param {Notice['status']} status @returns {RawBuilder<SqlBool>} */
const statusIs = (status) =>
  sql`notices.status in (${sql.join((status === 'withdrawn' ? ['sending', 'toPost'] : [status]).map((one) => sql.lit(one)))})
    and ${STATUS} = ${status}`;

/** @param {Db} db @param {Viewer} user */
export const selectVisibleNotices = (db, user) =>
  db.selectFrom('notices').where(accountVisibleTo(user, 'notices.ownerAccountId'));

/** @param {Db} db @param {string | undefined} batchId @param {Scope} inScope */
export function selectPile(db, batchId, inScope) {
  const pile = db
    .selectFrom('notices')
    .where(statusIs('toPost'))
    .where(
      /** @type {RawBuilder<SqlBool>} */ (
        sql`(select ${inScope('buildingId')} from owner_accounts where id = notices.owner_account_id)`
      ),
    );
  return batchId ? pile.where('batchId', '=', batchId) : pile;
}

/** Looked up for each notice. Given a join, the planner expects a pile of one, and reads every owner for each. */
export const OWNER_OF_NOTICE = sql`(
  select name, address, building_id from owner_accounts where id = notices.owner_account_id limit 1
)`.as('owner_accounts');

/**
 * Those with no address come last, to be addressed by hand.
 * @param {ReturnType<typeof selectPile>} notices
 */
export const selectInPrintOrder = (notices) =>
  notices
    .crossJoinLateral(OWNER_OF_NOTICE)
    .select('notices.id')
    .orderBy(sql`owner_accounts.address is null, building_id, fold_text(name), owner_account_id, notices.created_at`);

/** @param {Db} db @param {Viewer} user */
const selectNotices = (db, user) =>
  selectVisibleNotices(db, user)
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'notices.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'ownerAccounts.buildingId')
    .select(['notices.id', 'ownerAccountId', 'ownerAccounts.name as ownerName', 'buildings.name as buildingName'])
    .select(['label', 'dueDate', 'amountCents', 'notices.createdAt', 'postedAt'])
    .select([STATUS.as('status'), IS_CANCELLED.as('isCancelled'), IS_CANCELLATION.as('isCancellation')])
    .select(/** @type {RawBuilder<boolean>} */ (sql`owner_accounts.address is not null`).as('hasAddress'))
    .select(/** @type {typeof MAILS} */ (user.role === 'staff' ? MAILS : sql`'[]'::json`).as('mails'));

/** @param {Db} db @param {Viewer} user @param {string} id */
export const getNotice = (db, user, id) =>
  selectNotices(db, user)
    .where('notices.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('notice'));

/**
 * A batch's by name, and any others newest first.
 * @param {Db} db
 * @param {Viewer} user
 * @param {NoticeQuery} query
 * @param {Scope} inScope
 */
export function listNotices(db, user, { ownerAccountId, batchId, status, ...page }, inScope) {
  let notices = selectNotices(db, user).where(inScope('buildings.id'));
  if (ownerAccountId) notices = notices.where('ownerAccountId', '=', ownerAccountId);
  if (status) notices = notices.where(statusIs(status));
  if (!batchId) return paginate(notices, page, { by: ['notices.createdAt', 'notices.id'], direction: 'desc' });
  const by = [sql`fold_text(owner_accounts.name)`, 'notices.id'];
  return paginate(notices.where('batchId', '=', batchId), page, { by });
}

/**
 * Asked again and again while a batch goes out, so each notice's calls are looked up only if some are cancelled.
 * @param {Db} db
 * @param {{ id: string, totalCents: number, paidCents: number, unpaidCents: number, cancelledAt: Date | null }} batch
 */
export async function getProgress(db, { id: batchId, totalCents, paidCents, unpaidCents, cancelledAt }) {
  const status = cancelledAt || paidCents + unpaidCents < totalCents ? STATUS : sql`notices.status`;
  /** @type {RawBuilder<NoticeProgress>} */
  const counts = sql`
    select count(*) as total, count(*) filter (where is_made) as made,
      count(*) filter (where status = 'sending') as sending, count(*) filter (where status = 'emailed') as emailed,
      count(*) filter (where status = 'toPost') as to_post, count(*) filter (where status = 'posted') as posted
    from (
      select content is not null as is_made, ${status} as status from notices where batch_id = ${batchId} offset 0
    ) as of_batch`;
  return (await counts.execute(db)).rows[0];
}

// A debit exists only through the notice that announces it.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { totalOf } from '#domain/accounting/calls.js';
import { debitDateFor, lapseDateOf } from '#domain/accounting/debits.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { chargesOf, findWaiting, LAST_USED_ON, TAKES_DEBITS } from './queries.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ news?: import('#server/db/tables/debits.js').DebitNews, asksToPay?: boolean }} DebitTerms With `asksToPay`, no debit is announced. */
/** @typedef {{ date: string, amountCents: number, reference: string, creditorId: string, maskedIban: string }} Announcement */

const ROWS_PER_INSERT = 2000;

/** What the `notices` row in scope announces. @type {import('kysely').RawBuilder<Announcement | null>} */
export const ANNOUNCEMENT = sql`(
  select json_build_object('date', debits.date, 'amountCents', announced_cents, 'reference', mandates.reference,
    'creditorId', buildings.creditor_id, 'maskedIban', masked_iban)
  from debits join mandates on mandates.id = mandate_id
  where notice_id = notices.id and debits.status <> 'dropped')`;

/** Those whose account has a mandate. @param {Db} db @param {string[]} ids */
const findNotices = (db, ids) =>
  db
    .selectFrom('notices')
    .innerJoin('mandates', 'mandates.ownerAccountId', 'notices.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'mandates.buildingId')
    .select(['notices.id', 'notices.ownerAccountId', 'kind', 'dueDate', 'callIds', 'buildingId'])
    .select(['mandates.id as mandateId', LAST_USED_ON.as('lastUsedOn')])
    .select(TAKES_DEBITS.as('takesDebits'))
    .where('notices.id', '=', anyOf(ids))
    .where('mandates.endedAt', 'is', null)
    .execute();

/**
 * Gives a debit to each of these new notices whose account has a mandate, and keeps them from asking for what other
 * debits will take. The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} noticeIds
 * @param {DebitTerms} [terms]
 */
export async function announceDebits(trx, portal, noticeIds, { news, asksToPay } = {}) {
  if (news) await trx.updateTable('notices').set({ debitNews: news }).where('id', '=', anyOf(noticeIds)).execute();
  const byAccount = groupBy(await findNotices(trx, noticeIds), 'ownerAccountId');
  if (Object.keys(byAccount).length === 0) return;
  const today = parisDateOf(portal.now());
  const debits = [];
  const others = [];

  for (const [ownerAccountId, account] of Object.entries(await findWaiting(trx, Object.keys(byAccount)))) {
    const notices = byAccount[ownerAccountId].map((notice) => ({
      ...notice,
      debitId: randomUUID(),
      date: debitDateFor(notice.dueDate, today),
    }));
    const announcing = notices.filter(
      ({ kind, takesDebits, date, lastUsedOn }) =>
        !asksToPay && kind !== 'cancellation' && takesDebits && date < lapseDateOf(lastUsedOn),
    );
    const calls = account.calls.map((call) => {
      const notice = call.attemptId ? undefined : announcing.find(({ callIds }) => callIds.includes(call.id));
      return { ...call, debitId: call.debitId ?? notice?.debitId ?? null };
    });
    const charges = chargesOf({ ...account, calls });

    for (const { id: noticeId, debitId: id, dueDate, date, buildingId, mandateId } of notices) {
      const horizon = dueDate > today ? dueDate : today;
      const cents = totalOf(charges.filter(({ key, calls: [first] }) => key !== id && first.dueDate <= horizon));
      if (cents > 0) others.push({ id: noticeId, cents });
      const own = charges.find(({ key }) => key === id);
      if (!own) continue;
      const figures = { callIds: idsOf(own.calls), amountCents: own.amountCents, announcedCents: own.amountCents };
      debits.push({ id, ownerAccountId, buildingId, mandateId, noticeId, date, ...figures });
    }
  }

  for (const rows of chunk(debits, ROWS_PER_INSERT)) {
    await trx
      .insertInto('debits')
      .values(rows.map((debit) => ({ ...debit, status: 'announced' })))
      .execute();
  }
  await sql`
    update calls set debit_id = marked.id, debit_on = marked.date
    from (select id, date, unnest(call_ids) as call_id from debits where id = any(${idsOf(debits)}::uuid[])) as marked
    where calls.id = marked.call_id`.execute(trx);
  await sql`
    update notices set processing_cents = processing_cents + cents
    from jsonb_to_recordset(${JSON.stringify(others)}::jsonb) as others (id uuid, cents bigint)
    where notices.id = others.id`.execute(trx);
}

/**
 * A notice on the pile tells nobody until it is printed. So its debit's days of notice count from then, and like the
 * notice it leaves out the calls that have gone meanwhile.
 * @param {Portal} portal
 * @param {string[]} noticeIds About to be printed for the post.
 */
export async function refreshDebitsToPost({ db, now }, noticeIds) {
  const today = parisDateOf(now());
  /** @param {Db} reader */
  const selectUntold = (reader) =>
    reader
      .selectFrom('debits')
      .innerJoin('notices', 'notices.id', 'debits.noticeId')
      .where('noticeId', '=', anyOf(noticeIds))
      .where('notices.status', '=', 'toPost')
      .where('debits.status', '=', 'announced');
  if (!(await selectUntold(db).select('debits.id').limit(1).executeTakeFirst())) return;
  await db.transaction().execute(async (trx) => {
    await lockBuildings(trx, selectUntold(trx).select('buildingId'));
    const ids = idsOf(await selectUntold(trx).select('debits.id').execute());
    await sql`
      with left_over as (
        select debits.id, array_agg(calls.id) filter (where stands) as call_ids,
          announced_cents - coalesce(sum(calls.amount_cents) filter (where not stands), 0) as cents
        from debits join calls on calls.id = any(debits.call_ids),
          lateral (select calls.status <> 'cancelled' and calls.owner_account_id = debits.owner_account_id as stands) as own
        where debits.id = any(${ids}::uuid[]) group by debits.id
      ), refreshed as (
        update debits set date = greatest(date, ${debitDateFor(today, today)}::date), call_ids = left_over.call_ids,
          announced_cents = cents, amount_cents = cents
        from left_over where debits.id = left_over.id and cents > 0 returning debits.id, date
      )
      update calls set debit_on = date from refreshed where debit_id = refreshed.id`.execute(trx);
  });
}

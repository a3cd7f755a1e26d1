// A debit exists only through the notice that announces it.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { totalOf } from '#domain/accounting/calls.js';
import { debitDateFor, lapseDateOf } from '#domain/accounting/debits.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived, lockBuildings } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { chargesOf, CREDITOR, findWaiting, LAST_USED_ON } from './queries.js';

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
    .select(sql`${CREDITOR} is not null and ${isNotArchived('buildings.id')}`.as('takesDebits'))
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
 * A notice on the pile tells nobody until it is printed, so its debit's days of notice count from then.
 * @param {Portal} portal
 * @param {string[]} noticeIds About to be printed for the post.
 */
export async function postponeDebits({ db, now }, noticeIds) {
  const today = parisDateOf(now());
  const date = debitDateFor(today, today);
  /** @param {Db} reader */
  const tooSoon = (reader) =>
    reader
      .selectFrom('debits')
      .innerJoin('notices', 'notices.id', 'debits.noticeId')
      .where('noticeId', '=', anyOf(noticeIds))
      .where('notices.status', '=', 'toPost')
      .where('debits.status', '=', 'announced')
      .where('date', '<', date);
  if (!(await tooSoon(db).select('debits.id').limit(1).executeTakeFirst())) return;
  await db.transaction().execute(async (trx) => {
    await lockBuildings(trx, tooSoon(trx).select('buildingId'));
    const ids = anyOf(idsOf(await tooSoon(trx).select('debits.id').execute()));
    await trx.updateTable('debits').set({ date }).where('id', '=', ids).execute();
    await trx.updateTable('calls').set({ debitOn: date }).where('debitId', '=', ids).execute();
  });
}

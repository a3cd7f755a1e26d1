import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { totalOf } from '#domain/accounting/calls.js';
import { FILE_DAYS } from '#domain/accounting/debits.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { assertNotArchived, isNotArchived, lockBuildings, requireBuilding } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { settleAccounts } from '#server/features/money/ledger/settle.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { findCreditor, requireCreditor } from './creditor.js';
import { dropStaleDebits } from './drop.js';
import { findAnnounced, selectDebits } from './queries.js';
import { reserveCalls } from './reserve.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { DebitWork, NewDebitRun, RunSummary } from '#domain/schemas/money/debits.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

const RUNS_SHOWN = 100;

/** @type {RawBuilder<RunSummary['status']>} */
const STATUS = sql`case when cancelled_at is not null then 'cancelled'
  when exists (select from debits where run_id = debit_runs.id and status = 'running') then 'prepared' else 'confirmed' end`;
/** @type {RawBuilder<number>} */
const REJECTED_COUNT = sql`(select count(*) from debits where run_id = debit_runs.id and status = 'rejected')`;

/** @param {Db} db */
const selectRuns = (db) =>
  db
    .selectFrom('debitRuns')
    .innerJoin('buildings', 'buildings.id', 'debitRuns.buildingId')
    .select([
      'debitRuns.id',
      'buildingId',
      'name as buildingName',
      'date',
      'debitRuns.createdAt',
      'count',
      'totalCents',
    ])
    .select([STATUS.as('status'), REJECTED_COUNT.as('rejectedCount')]);

/** @param {Db} db @param {string} id */
export async function getRun(db, id) {
  const run = await selectRuns(db)
    .where('debitRuns.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('run'));
  const debits = selectDebits(db).where('runId', '=', id).orderBy('ownerAccounts.name').orderBy('debits.id');
  return { ...run, debits: await debits.execute() };
}

/** @param {Db} trx @param {string} id */
export async function lockRun(trx, id) {
  await lockBuildings(trx, trx.selectFrom('debitRuns').select('buildingId').where('id', '=', id));
  return getRun(trx, id);
}

/** By date. @param {Db} db @param {string} buildingId */
async function findUpcoming(db, buildingId) {
  const standing = (await findAnnounced(db, { buildingId })).filter(({ isStale }) => !isStale);
  return Object.entries(groupBy(standing, 'date')).map(([date, all]) => {
    const debits = all.filter(({ isSent }) => isSent);
    const totals = { count: debits.length, totalCents: totalOf(debits), unsentCount: all.length - debits.length };
    return { date, debits, ...totals, opensOn: addDays(date, -FILE_DAYS) };
  });
}

/** @param {Db} db @param {string} buildingId */
export async function getBuildingDebits(db, buildingId) {
  const { buildingName, creditorId, iban, accountHolder, mandateCount } = await findCreditor(db, buildingId);
  const runs = selectRuns(db).where('buildingId', '=', buildingId).orderBy('date', 'desc');
  return {
    buildingName,
    creditorId,
    hasBankDetails: Boolean(iban && accountHolder),
    mandateCount: Number(mandateCount),
    upcoming: await findUpcoming(db, buildingId),
    runs: await runs.orderBy('debitRuns.createdAt', 'desc').limit(RUNS_SHOWN).execute(),
  };
}

/**
 * The buildings with a file to make, or with one whose date has come and that is not confirmed.
 * @param {Pick<Portal, 'db' | 'now'>} portal
 */
export async function countDebitWork({ db, now }, /** @type {Scope} */ inScope) {
  const today = parisDateOf(now());
  /** @type {RawBuilder<DebitWork>} */
  const query = sql`
    select buildings.id as building_id, buildings.name as building_name,
      count(distinct debits.date) filter (where debits.status = 'announced') as to_prepare, count(distinct run_id) as to_confirm
    from debits join buildings on buildings.id = debits.building_id
    where debits.status in ('announced', 'running') and ${inScope('buildings.id')} and case debits.status
      when 'running' then (select date from debit_runs where id = run_id) <= ${today}
      else debits.date <= ${addDays(today, FILE_DAYS)} and ${isNotArchived('buildings.id')}
        and exists (select from calls where debit_id = debits.id) end
    group by buildings.id order by buildings.name`;
  return (await query.execute(db)).rows;
}

/**
 * A mandate's first debit is marked so, and one signed under another creditor id names it until the bank has taken one.
 * @param {Db} trx
 * @param {{ id: string, creditorId: string }} run
 * @param {import('./queries.js').Announced[]} debits
 */
function fillRun(trx, { id: runId, creditorId }, debits) {
  const rows = Object.values(groupBy(debits, 'mandateId')).flatMap((own) =>
    own.map(({ id, amountCents, calls }, rank) => ({ id, cents: amountCents, rank, calls: idsOf(calls) })),
  );
  return sql`
    update debits set status = 'running', run_id = ${runId}, amount_cents = cents, call_ids = taken.calls,
      is_first = rank = 0 and mandates.used_before_on is null and last.creditor_id is null,
      former_creditor_id = nullif(coalesce(last.creditor_id, mandates.creditor ->> 'creditorId'), ${creditorId})
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as taken (id uuid, cents bigint, rank integer, calls uuid[]),
      mandates left join lateral (
        select debit_runs.creditor ->> 'creditorId' as creditor_id
        from debits as earlier join debit_runs on debit_runs.id = earlier.run_id
        where earlier.mandate_id = mandates.id and (earlier.status = 'running' or earlier.payment_id is not null)
        order by debit_runs.created_at desc limit 1) as last on true
    where debits.id = taken.id and mandates.id = debits.mandate_id`.execute(trx);
}

/**
 * Fixes what one file collects. A date that has come is asked of the bank for the next day.
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} buildingId
 * @param {NewDebitRun} input
 */
export const prepareRun = (portal, staffId, buildingId, { id = randomUUID(), date: announcedFor, seen }) =>
  portal.db.transaction().execute(async (trx) => {
    const read = () => getRun(trx, id);
    const creation = { id, userId: staffId, content: { buildingId, announcedFor }, read };
    if (await isAlreadyCreated(trx, { table: 'debitRuns', creatorColumn: 'createdBy', ...creation })) return read();
    await requireBuilding(trx, buildingId, { lock: true });
    await assertNotArchived(trx, [buildingId]);
    const creditor = await requireCreditor(trx, buildingId);
    const createdAt = portal.now();
    const today = parisDateOf(createdAt);
    const planned = (await findUpcoming(trx, buildingId)).find(({ date }) => date === announcedFor);
    if (!planned?.count || addDays(announcedFor, FILE_DAYS) < today) {
      throw new ApiError(409, 'nothing_to_debit', 'No announced debit is waiting for this date.');
    }
    if (today < planned.opensOn)
      throw new ApiError(409, 'run_too_early', `This file can be made from ${planned.opensOn}.`);
    const { count, totalCents, debits } = planned;
    assertAsSeen({ count, totalCents }, seen, { code: 'run_changed' });

    const date = announcedFor > today ? announcedFor : addDays(today, 1);
    await trx
      .insertInto('debitRuns')
      .values({ id, buildingId, date, creditor, count, totalCents, createdAt, createdBy: staffId })
      .execute();
    await fillRun(trx, { id, creditorId: creditor.creditorId }, debits);
    await reserveCalls(
      trx,
      debits.map((debit) => ({ ...debit, date })),
    );
    return read();
  });

/**
 * For a file that the bank never had. Its debits stay announced, and wait for another. Cancelling twice does nothing.
 * @param {Portal} portal
 * @param {string} id
 */
export const cancelRun = (portal, id) =>
  portal.db.transaction().execute(async (trx) => {
    const run = await lockRun(trx, id);
    if (run.status === 'cancelled') return run;
    if (run.debits.some(({ status }) => status !== 'running')) {
      throw new ApiError(409, 'run_was_sent', 'The bank has collected or rejected a debit of this run.');
    }
    const ids = anyOf(idsOf(run.debits));
    await trx.updateTable('debitRuns').set({ cancelledAt: portal.now() }).where('id', '=', id).execute();
    await trx.updateTable('debits').set({ status: 'announced', runId: null }).where('id', '=', ids).execute();
    await trx
      .updateTable('calls')
      .set({ status: 'open', heldCents: 0, debitOn: sql`(select date from debits where id = debit_id)` })
      .where('debitId', '=', ids)
      .execute();
    await settleAccounts(trx, portal, uniq(run.debits.map(({ ownerAccountId }) => ownerAccountId)));
    await dropStaleDebits(trx, portal, { buildingId: run.buildingId });
    return getRun(trx, id);
  });

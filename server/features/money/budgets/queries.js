import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import sum from 'lodash/sum.js';
import { catchUpDateOn, issueDateOf, isToCall, spreadBudget, STUCK_STATUSES } from '#domain/accounting/budgets.js';
import { totalOf } from '#domain/accounting/calls.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { NEAR_ISSUE_DAYS } from '#domain/property/desk.js';
import { GENERAL_KEY } from '#domain/shares.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived, WHOLE_FIRM } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { BudgetQuery, Instalment } from '#domain/schemas/money/budgets.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/**
 * Instalments with their batch and status. Lateness is worked out at each reading, so a clock that is put right leaves
 * no trace.
 * @param {Db} db
 * @param {CalendarDate} today
 */
export function selectInstalments(db, today) {
  /** @type {RawBuilder<Instalment['status']>} */
  const status = sql`case
    when batch.id is not null then 'issued'
    when settled_amounts = '[]' then 'empty'
    when settled_amounts is not null then 'calledElsewhere'
    when budgets.is_stopped then 'stopped'
    when problem is not null then 'blocked'
    when exists (select from call_batches where instalment_id = instalments.id) then 'cancelled'
    when instalments.due_date < ${catchUpDateOn(today)}::date then 'missed'
    else 'planned' end`;
  const instalments = db
    .selectFrom('instalments')
    .innerJoin('budgets', 'budgets.id', 'instalments.budgetId')
    .leftJoin('callBatches as batch', (join) =>
      join.onRef('batch.instalmentId', '=', 'instalments.id').on('batch.cancelledAt', 'is', null),
    )
    .selectAll('instalments')
    .select([
      'budgets.buildingId',
      'leadDays',
      'batch.id as batchId',
      'batch.lines as batchLines',
      status.as('status'),
    ]);
  return db.selectFrom(instalments.as('instalment'));
}

/** @param {Db} db @param {CalendarDate} today */
const selectStuck = (db, today) =>
  selectInstalments(db, today).where('status', 'in', STUCK_STATUSES).where(isNotArchived('instalment.buildingId'));

/** Those that will be issued unasked in the next few days. @param {Db} db @param {CalendarDate} today */
const selectNear = (db, today) =>
  selectInstalments(db, today)
    .where(sql`due_date - lead_days`, '<=', sql`${addDays(today, NEAR_ISSUE_DAYS)}::date`)
    .where('dueDate', '>=', catchUpDateOn(today))
    .where('status', '=', 'planned')
    .where(isNotArchived('instalment.buildingId'));

/** @param {Portal} portal @param {Scope} inScope */
export async function countBudgetsNear({ db, now }, inScope) {
  const counting = selectNear(db, parisDateOf(now()))
    .where(inScope('instalment.buildingId'))
    .select((eb) => eb.fn.count('budgetId').distinct().as('count'));
  return Number((await counting.executeTakeFirstOrThrow()).count);
}

/** @param {Portal} portal @param {Scope} inScope */
export async function countStuckInstalments({ db, now }, inScope) {
  const counting = selectStuck(db, parisDateOf(now()))
    .where(inScope('instalment.buildingId'))
    .select((eb) => eb.fn.countAll().as('count'));
  return Number((await counting.executeTakeFirstOrThrow()).count);
}

/**
 * A batch may have been corrected since it was issued, so its own lines say what was called.
 * @param {import('#domain/schemas/money/callBatches.js').BatchLine[]} lines
 */
function amountsByLine(lines) {
  const groups = Object.entries(groupBy(lines, ({ budgetLineId }) => budgetLineId?.toLowerCase()));
  return Object.fromEntries(groups.map(([id, own]) => [id, totalOf(own)]));
}

/** @param {Db} db */
const selectBudgets = (db) =>
  db
    .selectFrom('budgets')
    .innerJoin('buildings', 'buildings.id', 'budgets.buildingId')
    .selectAll('budgets')
    .select(['buildings.name as buildingName', 'buildings.archivedAt']);

/**
 * @param {Portal} portal
 * @param {import('kysely').InferResult<ReturnType<typeof selectBudgets>>} budgets
 */
async function describeBudgets({ db, now }, budgets) {
  const ids = anyOf(budgets.map(({ id }) => id));
  const allLines = await db
    .selectFrom('budgetLines')
    .leftJoin('costKeys', 'costKeys.id', 'costKeyId')
    .select(['budgetId', 'budgetLines.id', 'label', 'nature', 'amountCents', 'costKeys.name as key'])
    .where('budgetId', '=', ids)
    .orderBy('position')
    .execute();
  const allRows = await selectInstalments(db, parisDateOf(now()))
    .selectAll()
    .where('budgetId', '=', ids)
    .orderBy('dueDate')
    .execute();

  return budgets.map((budget) => {
    const lines = allLines.flatMap(({ budgetId, key, ...line }) =>
      budgetId === budget.id ? { ...line, key: key ?? GENERAL_KEY } : [],
    );
    const rows = allRows.filter(({ budgetId }) => budgetId === budget.id);
    const called = rows.map(({ batchLines, settledAmounts }) =>
      batchLines ? amountsByLine(batchLines) : settledAmounts && Object.fromEntries(settledAmounts),
    );
    const instalments = spreadBudget(lines, called).map((amounts, index) => {
      const { id, dueDate, status, batchId, problem } = rows[index];
      const issueDate = issueDateOf(dueDate, budget.leadDays);
      return { id, dueDate, issueDate, status, batchId, problem, amounts, amountCents: sum(amounts) };
    });
    return {
      ...budget,
      isArchived: budget.archivedAt !== null,
      lines,
      dueDates: rows.map(({ dueDate }) => dueDate),
      instalments,
      totalCents: totalOf(lines),
      calledCents: totalOf(instalments.filter((instalment) => !isToCall(instalment))),
    };
  });
}

/**
 * @param {Portal} portal
 * @param {string} id
 */
export async function getBudget(portal, id) {
  const [budget] = await describeBudgets(portal, await selectBudgets(portal.db).where('budgets.id', '=', id).execute());
  if (!budget) throw notFound('budget');
  return budget;
}

/**
 * @param {Portal} portal
 * @param {BudgetQuery} filters
 * @param {Scope} [inScope]
 */
export async function listBudgets(portal, { buildingId, isStuck, isNear, ...page }, inScope = WHOLE_FIRM) {
  const today = parisDateOf(portal.now());
  let query = selectBudgets(portal.db).where(inScope('budgets.buildingId'));
  query = buildingId ? query.where('buildingId', '=', buildingId) : query.where(isNotArchived('budgets.buildingId'));
  if (isStuck) query = query.where('budgets.id', 'in', selectStuck(portal.db, today).select('budgetId'));
  if (isNear) query = query.where('budgets.id', 'in', selectNear(portal.db, today).select('budgetId'));
  const { items, next } = await paginate(query, page, { by: ['budgets.createdAt', 'budgets.id'], direction: 'desc' });
  return { items: await describeBudgets(portal, items), next };
}

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isToCall } from '#domain/accounting/budgets.js';
import { parisDateOf } from '#domain/dates.js';
import { isNotArchived, lockBuildings } from '#server/features/buildings/index.js';
import { issueSplit } from '#server/features/money/batches/batches.js';
import { splitDraft } from '#server/features/money/batches/split.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { getBudget, selectInstalments } from './queries.js';

/** @import { Budget, Instalment, InstalmentIssue } from '#domain/schemas/money/budgets.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Takes its building's lock, then reads it.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} id
 */
export async function lockBudget(trx, portal, id) {
  await lockBuildings(trx, trx.selectFrom('budgets').select('buildingId').where('id', '=', id));
  return getBudget({ ...portal, db: trx }, id);
}

/** @param {Budget} budget @param {Instalment} instalment */
const linesOf = ({ lines }, { amounts }) =>
  lines
    .map(({ id, label, key, nature }, index) => ({ budgetLineId: id, label, key, nature, amountCents: amounts[index] }))
    .filter(({ amountCents }) => amountCents > 0);

/**
 * Counts an instalment as called, for what it asks today, with no batch.
 * @param {Db} trx
 * @param {Budget} budget
 * @param {Instalment} instalment
 */
export async function settleInstalment(trx, budget, instalment) {
  const amounts = linesOf(budget, instalment).map(({ budgetLineId, amountCents }) => [budgetLineId, amountCents]);
  await trx
    .updateTable('instalments')
    .set({ settledAmounts: JSON.stringify(amounts) })
    .where('id', '=', instalment.id)
    .execute();
}

/**
 * The caller has locked the budget. The database holds one standing batch for an instalment, whatever the caller does.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ budget: Budget, instalment: Instalment, issuedBy: string | null }} issue
 */
export async function issueInstalment(trx, portal, { budget, instalment, issuedBy }) {
  if (instalment.amountCents === 0) return settleInstalment(trx, budget, instalment);
  const { buildingId, dueDates } = budget;
  const { id: instalmentId, dueDate } = instalment;
  const rank = `${dueDates.indexOf(dueDate) + 1}/${dueDates.length}`;
  const label = dueDates.length > 1 ? `${budget.label} – échéance ${rank}` : budget.label;
  const draft = { buildingId, label, dueDate, lines: linesOf(budget, instalment) };
  const split = await splitDraft(trx, draft);
  await issueSplit(trx, portal, { id: randomUUID(), ...draft, instalmentId, createdBy: issuedBy }, split);
  await trx.updateTable('instalments').set({ problem: null }).where('id', '=', instalmentId).execute();
}

/**
 * Issues one early, or one that waits for staff. Asked again, it issues nothing more.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {{ id: string, instalmentId: string }} ids
 * @param {InstalmentIssue} request
 */
export async function issueInstalmentNow(portal, staff, { id, instalmentId }, { seen }) {
  await portal.db.transaction().execute(async (trx) => {
    const budget = await lockBudget(trx, portal, id);
    const instalment = budget.instalments.find((other) => other.id === instalmentId.toLowerCase());
    if (!instalment) throw notFound('instalment');
    if (instalment.status === 'issued') return;
    if (!isToCall(instalment)) throw new ApiError(409, 'changed_meanwhile', 'This instalment counts as called.');
    assertAsSeen(instalment, seen);
    await issueInstalment(trx, portal, { budget, instalment, issuedBy: staff.id });
  });
  return getBudget(portal, id);
}

/**
 * @param {Portal} portal
 * @param {{ id: string, budgetId: string }} due
 */
const issueIfStillDue = (portal, { id, budgetId }) =>
  portal.db.transaction().execute(async (trx) => {
    const budget = await lockBudget(trx, portal, budgetId);
    const instalment = budget.instalments.find((other) => other.id === id);
    if (budget.isArchived || instalment?.status !== 'planned' || instalment.issueDate > parisDateOf(portal.now()))
      return;
    await sql`savepoint before_issue`.execute(trx);
    try {
      await issueInstalment(trx, portal, { budget, instalment, issuedBy: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await sql`rollback to savepoint before_issue`.execute(trx);
      await trx.updateTable('instalments').set({ problem: error.code }).where('id', '=', id).execute();
    }
  });

/**
 * Issues each instalment whose day has come, in a transaction of its own, so that a fault in one holds no other back.
 * @param {Portal} portal
 */
export async function issueDueInstalments(portal) {
  const today = parisDateOf(portal.now());
  const instalments = await selectInstalments(portal.db, today)
    .select(['id', 'budgetId'])
    .where('status', '=', 'planned')
    .where(sql`due_date - lead_days`, '<=', today)
    .where(isNotArchived('instalment.buildingId'))
    .orderBy('dueDate')
    .execute();
  /** @type {unknown[]} */
  const faults = [];
  for (const due of instalments) await issueIfStillDue(portal, due).catch((error) => faults.push(error));
  if (faults.length > 0) throw faults[0];
}

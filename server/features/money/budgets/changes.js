import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import {
  budgetLineRules,
  budgetRules,
  DEFAULT_LEAD_DAYS,
  instalmentRules,
  isToCall,
} from '#domain/accounting/budgets.js';
import { parisDateOf } from '#domain/dates.js';
import { GENERAL_KEY } from '#domain/shares.js';
import { anyOf } from '#server/db/anyOf.js';
import { assertNotArchived, requireBuilding } from '#server/features/buildings/index.js';
import { assertKeysHaveShares, emptyKey } from '#server/features/money/batches/split.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, invalidFields } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { issueInstalment, lockBudget, settleInstalment } from './instalments.js';
import { getBudget } from './queries.js';

/** @import { Budget, BudgetChanges, BudgetTerms, NewBudget } from '#domain/schemas/money/budgets.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */
/** @typedef {ReturnType<typeof readTerms>} Terms */

/**
 * Checks them, and gives them as the API would show them once saved.
 * @param {BudgetTerms} terms
 */
function readTerms({ label, leadDays = DEFAULT_LEAD_DAYS, lines, instalments }) {
  assertValid({ label, leadDays, lines, instalments }, budgetRules);
  for (const line of lines) assertValid(line, budgetLineRules);
  const ids = lines.map(({ id = randomUUID() }) => id.toLowerCase());
  if (new Set(ids).size < ids.length) throw invalidFields({ lines: 'invalid' });
  return {
    label: label.trim(),
    leadDays,
    isStopped: false,
    lines: lines.map(({ label: name = '', key, nature, amountCents }, index) => ({
      id: ids[index],
      label: name.trim(),
      key,
      nature,
      amountCents,
    })),
    dueDates: instalments.map(({ dueDate }) => dueDate).sort(),
    instalments,
  };
}

/**
 * Two budgets of one name are one budget entered or copied twice, which would call everyone twice.
 * @param {Db} trx
 * @param {{ id: string, buildingId: string, label: string }} budget
 */
async function assertLabelIsFree(trx, { id, buildingId, label }) {
  const others = trx.selectFrom('budgets').select('id').where('buildingId', '=', buildingId).where('id', '<>', id);
  if (await others.where('label', '=', label).executeTakeFirst()) throw invalidFields({ label: 'repeated_budget' });
}

/**
 * @param {Budget} budget
 * @param {Terms} terms
 */
function assertKeepsWhatWasCalled(budget, terms) {
  if (budget.instalments.some(({ status, dueDate }) => status === 'issued' && !terms.dueDates.includes(dueDate))) {
    throw new ApiError(409, 'instalment_issued', 'An issued instalment stays. Correct or cancel its batch.');
  }
  const kept = budget.instalments.filter(({ dueDate }) => terms.dueDates.includes(dueDate));
  const called = kept.filter(
    ({ status, dueDate }) =>
      status === 'issued' || (status === 'calledElsewhere' && choiceFor(terms, dueDate) === 'calledElsewhere'),
  );
  for (const [index, { id }] of budget.lines.entries()) {
    const amountCents = terms.lines.find((line) => line.id === id)?.amountCents ?? 0;
    if (amountCents < sumBy(called, ({ amounts }) => amounts[index])) {
      throw new ApiError(409, 'below_called', 'A line cannot go below what has been called on it.');
    }
  }
}

/** @param {Terms} terms @param {string} date */
const choiceFor = ({ instalments }, date) => instalments.find(({ dueDate }) => dueDate === date)?.choice;

/**
 * @param {Db} trx
 * @param {Budget} budget
 * @param {Terms} terms
 */
async function writeLines(trx, { id: budgetId, buildingId }, { lines }) {
  const keys = await trx.selectFrom('costKeys').select(['id', 'name']).where('buildingId', '=', buildingId).execute();
  const rows = lines.map(({ key, ...line }, position) => {
    const costKeyId = key === GENERAL_KEY ? null : keys.find(({ name }) => name === key)?.id;
    if (costKeyId === undefined) throw emptyKey(key);
    return { ...line, budgetId, position, costKeyId };
  });
  await trx.deleteFrom('budgetLines').where('budgetId', '=', budgetId).execute();
  await trx.insertInto('budgetLines').values(rows).execute();
}

/**
 * @param {Db} trx
 * @param {Budget} budget
 * @param {Terms} terms
 */
async function writeInstalments(trx, { id: budgetId }, terms) {
  const { dueDates } = terms;
  const elsewhere = dueDates.filter((date) => choiceFor(terms, date) === 'calledElsewhere');
  await trx
    .deleteFrom('instalments')
    .where('budgetId', '=', budgetId)
    .where((eb) => eb.not(eb('dueDate', '=', anyOf(dueDates))))
    .execute();
  await trx
    .insertInto('instalments')
    .values(dueDates.map((dueDate) => ({ budgetId, dueDate })))
    .onConflict((conflict) => conflict.columns(['budgetId', 'dueDate']).doUpdateSet({ problem: null }))
    .execute();
  await trx
    .updateTable('instalments')
    .set({ settledAmounts: null })
    .where('budgetId', '=', budgetId)
    .where((eb) => eb.not(eb('dueDate', '=', anyOf(elsewhere))))
    .execute();
}

/**
 * Gives a locked budget its terms, then does what staff chose for the instalments whose day has come.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ budget: Budget, terms: Terms, staff: Viewer }} change
 */
async function applyTerms(trx, portal, { budget: before, terms, staff }) {
  const { id, buildingId } = before;
  const { label, leadDays, isStopped, dueDates } = terms;
  const today = parisDateOf(portal.now());
  await assertNotArchived(trx, [buildingId]);
  assertKeepsWhatWasCalled(before, terms);
  const issuedDates = before.instalments.flatMap(({ status, dueDate }) => (status === 'issued' ? dueDate : []));
  for (const instalment of terms.instalments) {
    const choice = issuedDates.includes(instalment.dueDate) ? 'issue' : instalment.choice;
    assertValid({ ...instalment, choice }, instalmentRules({ dueDates, leadDays, today }));
  }

  await trx.updateTable('budgets').set({ label, leadDays, isStopped }).where('id', '=', id).execute();
  await writeLines(trx, before, terms);
  await writeInstalments(trx, before, terms);
  const budget = await getBudget({ ...portal, db: trx }, id);
  if (sumBy(budget.instalments, 'amountCents') < budget.totalCents) {
    throw new ApiError(409, 'no_instalment_left', 'Add an instalment for what is left to call.');
  }
  const toCall = budget.instalments.filter(isToCall);
  const linesToCall = budget.lines.filter((_line, index) => toCall.some(({ amounts }) => amounts[index] > 0));
  await assertKeysHaveShares(trx, { buildingId, dueDate: today, lines: linesToCall });

  for (const instalment of toCall) {
    const choice = choiceFor(terms, instalment.dueDate);
    if (choice === 'calledElsewhere') await settleInstalment(trx, budget, instalment);
    if (choice === 'issue' && instalment.issueDate <= today) {
      await issueInstalment(trx, portal, { budget, instalment, issuedBy: staff.id });
    }
  }
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {NewBudget} input
 */
export async function createBudget(portal, staff, { id = randomUUID(), ...content }) {
  const terms = readTerms(content);
  await portal.db.transaction().execute(async (trx) => {
    const read = () => getBudget({ ...portal, db: trx }, id);
    if (await isAlreadyCreated(trx, { table: 'budgets', id, userId: staff.id, content, read })) return;
    await requireBuilding(trx, content.buildingId, { lock: true });
    const row = { id, buildingId: content.buildingId, label: terms.label, leadDays: terms.leadDays };
    await assertLabelIsFree(trx, row);
    await trx
      .insertInto('budgets')
      .values({ ...row, createdAt: portal.now() })
      .execute();
    await applyTerms(trx, portal, { budget: await read(), terms, staff });
  });
  return getBudget(portal, id);
}

/**
 * Also starts a stopped budget again.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id
 * @param {BudgetChanges} changes
 */
export async function changeBudget(portal, staff, id, { seen, ...changes }) {
  const terms = readTerms(changes);
  await portal.db.transaction().execute(async (trx) => {
    const budget = await lockBudget(trx, portal, id);
    assertAsSeen(budget, seen, { wanted: terms });
    await assertLabelIsFree(trx, { ...budget, label: terms.label });
    await applyTerms(trx, portal, { budget, terms, staff });
  });
  return getBudget(portal, id);
}

/**
 * @param {Portal} portal
 * @param {string} id
 */
export async function stopBudget(portal, id) {
  await portal.db.transaction().execute(async (trx) => {
    await lockBudget(trx, portal, id);
    await trx.updateTable('budgets').set({ isStopped: true }).where('id', '=', id).execute();
  });
  return getBudget(portal, id);
}

/**
 * @param {Portal} portal
 * @param {string} id
 */
export const deleteBudget = (portal, id) =>
  portal.db.transaction().execute(async (trx) => {
    const { instalments } = await lockBudget(trx, portal, id);
    if (instalments.some(({ status }) => status === 'issued')) {
      throw new ApiError(409, 'budget_issued', 'A budget with an issued instalment can only be stopped.');
    }
    await trx.deleteFrom('budgets').where('id', '=', id).execute();
  });

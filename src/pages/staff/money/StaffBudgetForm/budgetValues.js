import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import {
  addMonths,
  budgetLineRules,
  budgetRules,
  DEFAULT_LEAD_DAYS,
  dueDatesFrom,
  instalmentRules,
  spreadBudget,
} from '#domain/accounting/budgets';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { checkBatch, EMPTY_LINE, toLine, toLineValues } from '#src/components/batches/batchValues';
import { newId } from '#src/utils/ids';

/** @import { Budget, BudgetTerms } from '#domain/schemas/money/budgets' */

/**
 * @typedef {object} InstalmentValues
 * @property {string} dueDate
 * @property {BudgetTerms['instalments'][number]['choice']} [choice]
 * @property {boolean} [isIssued]
 *
 * @typedef {object} BudgetValues Amounts and days are still as typed.
 * @property {string} buildingId
 * @property {string} label
 * @property {string} leadDays
 * @property {(Omit<Budget['lines'][number], 'amountCents'> & { amountCents: string })[]} lines
 * @property {InstalmentValues[]} instalments
 * @property {string} [firstDate] With `count`, fills in a new budget's instalments.
 * @property {string} [count]
 */

/** From then on, a new budget is probably next year's. */
const MONTHS_BEFORE_NEW_YEAR = 3;

export const newLine = () => ({ ...EMPTY_LINE, id: newId() });

/** @param {string} firstDate @param {string} count */
export const scheduleOf = (firstDate, count) => dueDatesFrom(firstDate, Number(count)).map((dueDate) => ({ dueDate }));

/** @param {string} buildingId @returns {BudgetValues} */
export function blankValues(buildingId) {
  const year = addMonths(parisDateOf(new Date()), MONTHS_BEFORE_NEW_YEAR).slice(0, 4);
  const schedule = { firstDate: `${year}-01-01`, count: '4' };
  return {
    buildingId,
    label: `Budget ${year}`,
    leadDays: String(DEFAULT_LEAD_DAYS),
    lines: [newLine()],
    ...schedule,
    instalments: scheduleOf(schedule.firstDate, schedule.count),
  };
}

/** @param {Budget} budget @returns {BudgetValues} */
export const valuesOf = ({ buildingId, label, leadDays, lines, instalments }) => ({
  buildingId,
  label,
  leadDays: String(leadDays),
  lines: lines.map(toLineValues),
  instalments: instalments.map(({ dueDate, status }) => ({
    dueDate,
    isIssued: status === 'issued',
    choice: status === 'calledElsewhere' ? status : null,
  })),
});

/** The same budget, a year later. @param {Budget} budget @returns {BudgetValues} */
export const copyOf = (budget) => ({
  ...valuesOf(budget),
  label: budget.label.replace(/\b20\d\d\b/g, (year) => String(Number(year) + 1)),
  instalments: budget.dueDates.map((dueDate) => ({ dueDate: addMonths(dueDate, 12) })),
});

/** @param {BudgetValues} values */
export const toTerms = ({ label, leadDays, lines, instalments }) => ({
  label,
  leadDays: Number(leadDays),
  lines: lines.map(toLine),
  instalments,
});

/** @param {BudgetValues} values */
export function checkBudget(values) {
  const dueDates = values.instalments.map(({ dueDate }) => dueDate);
  const rules = instalmentRules({ dueDates, leadDays: Number(values.leadDays) || 0, today: parisDateOf(new Date()) });
  return {
    ...checkBatch(values, { ...budgetRules, buildingId: { presence: true } }, budgetLineRules),
    instalments: values.instalments.map((instalment) =>
      instalment.isIssued ? undefined : checkFields(instalment, rules),
    ),
  };
}

/**
 * What each instalment would ask for, in the order of the form.
 * @param {BudgetValues} values
 * @param {Budget} [saved]
 */
export function amountsOf({ lines, instalments }, saved) {
  const inOrder = sortBy(instalments, 'dueDate');
  const called = inOrder.map(({ dueDate, choice }) => {
    const before = saved?.instalments.find((instalment) => instalment.dueDate === dueDate);
    const stays = before?.status === 'issued' || (before?.status === 'calledElsewhere' && choice === before.status);
    return saved && stays ? Object.fromEntries(saved.lines.map(({ id }, index) => [id, before.amounts[index]])) : null;
  });
  const amounts = spreadBudget(lines.map(toLine), called);
  return instalments.map((instalment) => sum(amounts[inOrder.indexOf(instalment)]));
}

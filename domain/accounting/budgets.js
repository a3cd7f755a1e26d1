import moment from 'moment';
import { addDays, DATE_FORMAT } from '#domain/dates.js';
import { splitByShares } from '#domain/shares.js';
import { batchLineRules } from './callBatches.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Rules } from '#domain/validation.js' */

export const MAX_INSTALMENTS = 24;
export const DEFAULT_LEAD_DAYS = 21;
/** Leaves room, in a call's label, for the instalment's number. */
export const MAX_BUDGET_LABEL_LENGTH = 100;
/** Later than this after its due date, an instalment waits for staff: the clock may be wrong, or the call made by post. */
const DAYS_TO_CATCH_UP = 30;

export const BUDGET_NATURES = /** @type {const} */ (['budget', 'works', 'worksFund', 'advance']);
export const LATE_CHOICES = /** @type {const} */ (['issue', 'calledElsewhere']);

/** These wait for staff. */
export const STUCK_STATUSES = /** @type {const} */ (['blocked', 'missed', 'cancelled']);
const CALLED_STATUSES = /** @type {const} */ (['issued', 'calledElsewhere', 'empty']);
export const INSTALMENT_STATUSES = /** @type {const} */ (['planned', 'stopped', ...STUCK_STATUSES, ...CALLED_STATUSES]);

/** @param {{ status: string }} instalment */
export const isStuck = ({ status }) => STUCK_STATUSES.some((stuck) => stuck === status);

/** @param {{ status: string }} instalment */
export const isToCall = ({ status }) => !CALLED_STATUSES.some((called) => called === status);

/** @param {CalendarDate} dueDate @param {number} leadDays */
export const issueDateOf = (dueDate, leadDays) => addDays(dueDate, -leadDays);

/** The earliest due date that is still issued unasked. @param {CalendarDate} today */
export const catchUpDateOn = (today) => addDays(today, -DAYS_TO_CATCH_UP);

/** @param {CalendarDate} date @param {number} months */
export const addMonths = (date, months) => moment.utc(date).add(months, 'months').format(DATE_FORMAT);

/**
 * A year's due dates.
 * @param {CalendarDate} first
 * @param {number} count A divisor of 12.
 */
export const dueDatesFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addMonths(first, (index * 12) / count));

/**
 * What each instalment asks of each line. Those already called keep their amounts, and the others share the rest
 * equally, the earliest taking the odd cents. So they add up to the budget, whatever was changed midway.
 * @param {{ id: string, amountCents: number }[]} lines
 * @param {(Record<string, number> | null)[]} called For each instalment in order: cents by line, or null if it is to come.
 * @returns {number[][]} By instalment, then by line.
 */
export function spreadBudget(lines, called) {
  const weights = called.map((amounts) => (amounts ? 0 : 1));
  const byLine = lines.map(({ id, amountCents }) => {
    const fixed = called.map((amounts) => amounts?.[id] ?? 0);
    const left = fixed.reduce((rest, cents) => rest - cents, amountCents);
    if (left <= 0 || !weights.includes(1)) return fixed;
    return splitByShares(left, weights).map((cents, index) => cents + fixed[index]);
  });
  return called.map((_amounts, index) => byLine.map((parts) => parts[index]));
}

/** @type {Rules} */
export const budgetRules = {
  label: { presence: true, length: { maximum: MAX_BUDGET_LABEL_LENGTH } },
  leadDays: { presence: true, numericality: { onlyInteger: true, greaterThanOrEqualTo: 0, lessThanOrEqualTo: 90 } },
  lines: { presence: true },
  instalments: { presence: true },
};

/** @type {Rules} */
export const budgetLineRules = { ...batchLineRules, nature: { presence: true, inclusion: BUDGET_NATURES } };

/**
 * Saving a budget issues nothing unasked: staff say what becomes of an instalment whose day has come.
 * @param {{ dueDates: CalendarDate[], leadDays: number, today: CalendarDate }} budget
 * @returns {Rules}
 */
export const instalmentRules = ({ dueDates, leadDays, today }) => ({
  dueDate: {
    presence: true,
    calendarDate: true,
    custom: { test: (date) => dueDates.indexOf(date) !== dueDates.lastIndexOf(date) && 'repeated_date' },
  },
  choice: {
    custom: {
      test: (choice, { dueDate }) => !choice && !!dueDate && issueDateOf(dueDate, leadDays) <= today && 'day_has_come',
    },
  },
});

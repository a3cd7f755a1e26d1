import { addDays } from '#domain/dates.js';

/** @import { ChaseStep, ReachedStep } from '#domain/schemas/money/chasing.js' */

export const CHASE_STEPS = /** @type {const} */ (['reminder', 'demand']);
export const CHASE_STATUSES = /** @type {const} */ (['sending', 'emailed', 'toPost', 'posted', 'cancelled']);
export const HOLD_REASONS = /** @type {const} */ (['plan', 'dispute']);
export const CHASE_OBSTACLES = /** @type {const} */ ([...HOLD_REASONS, 'paying', 'noAddress']);

export const MAX_OWNERS_CHASED = 2000;
/** What an owner is given to answer a reminder, before the next letter is proposed. */
const DAYS_AFTER_REMINDER = 15;
/** Loi 65-557, article 19-2. */
export const DAYS_AFTER_DEMAND = 30;

/**
 * The letter to propose for a late owner, if any is due: a reminder first, and a formal demand once that is unanswered.
 * @param {ReachedStep | null} reached The last letter about their present debt.
 * @param {string} today
 * @returns {ChaseStep | null}
 */
export function nextStep(reached, today) {
  if (!reached) return 'reminder';
  const isUnanswered = reached.sentOn !== null && addDays(reached.sentOn, DAYS_AFTER_REMINDER) <= today;
  return isUnanswered && !reached.hasDemand ? 'demand' : null;
}

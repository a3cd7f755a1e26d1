import { addDays, parisDateOf } from './dates.js';

export const DELETION_DAYS = 30;
/** Staff are reminded this many days before the deadline. */
export const DELETION_REMINDER_DAYS = [7, 1];

/**
 * The last day on which staff may complete a request.
 * @param {Date | string} requestedAt
 */
export const deletionDueDate = (requestedAt) => addDays(parisDateOf(requestedAt), DELETION_DAYS);

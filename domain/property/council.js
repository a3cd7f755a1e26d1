import moment from 'moment-timezone/moment-timezone.js';
import { DATE_FORMAT } from '#domain/dates.js';

/** @import { CalendarDate } from '#domain/dates.js' */

/** `left`: the member has lost their last lot in the building. */
export const SEAT_STATUSES = /** @type {const} */ (['sitting', 'upcoming', 'ended', 'left']);

/** @param {{ status: (typeof SEAT_STATUSES)[number] }} seat */
export const isSeatOver = ({ status }) => status === 'ended' || status === 'left';

const TERM_YEARS = 3;

/**
 * The last day of a term that is given no end: three years, the longest that a meeting may vote.
 * @param {CalendarDate} startsOn
 * @returns {CalendarDate}
 */
export const defaultTermEnd = (startsOn) =>
  moment.utc(startsOn).add(TERM_YEARS, 'years').subtract(1, 'day').format(DATE_FORMAT);

/** @type {import('#domain/validation.js').Rules} */
export const seatRules = {
  userId: { presence: true },
  startsOn: { presence: true, calendarDate: true },
  endsOn: {
    presence: true,
    calendarDate: true,
    custom: { test: (endsOn, { startsOn }) => Boolean(endsOn) && endsOn < startsOn && 'period_ends_before_start' },
  },
};

import moment from 'moment-timezone/moment-timezone.js';
import { PACKED_PARIS_ZONE } from './parisZone.js';

/** @typedef {string} CalendarDate A day with no time or zone, as YYYY-MM-DD. Two of them compare as strings. */

export const PARIS = 'Europe/Paris';
export const DATE_FORMAT = 'YYYY-MM-DD';
export const CALENDAR_DATE_PATTERN = '^(19|20)\\d\\d-\\d\\d-\\d\\d$';

moment.tz.add(PACKED_PARIS_ZONE);

/** @param {Date | string | number} instant */
export const inParis = (instant) => moment.tz(new Date(instant), PARIS);

/**
 * The day it is in Paris, whatever zone the machine is in.
 * @param {Date | string | number} instant
 * @returns {CalendarDate}
 */
export const parisDateOf = (instant) => inParis(instant).format(DATE_FORMAT);

/**
 * The instant at which Paris clocks show this day and time.
 * @param {CalendarDate} date
 * @param {string} [time] HH:mm
 */
export const parisInstant = (date, time = '00:00') =>
  moment.tz(`${date} ${time}`, `${DATE_FORMAT} HH:mm`, PARIS).toDate();

/**
 * @param {CalendarDate} date
 * @param {number} days
 * @returns {CalendarDate}
 */
export const addDays = (date, days) => moment.utc(date).add(days, 'days').format(DATE_FORMAT);

/**
 * Negative when `to` comes first.
 * @param {CalendarDate} from
 * @param {CalendarDate} to
 */
export const daysBetween = (from, to) => moment.utc(to).diff(moment.utc(from), 'days');

/** @param {unknown} value */
export const isCalendarDate = (value) =>
  typeof value === 'string' &&
  new RegExp(CALENDAR_DATE_PATTERN).test(value) &&
  moment.utc(value, DATE_FORMAT, true).isValid();

import moment from 'moment';
import 'moment/locale/fr.js';
import { inParis } from './dates.js';

/** @import { Locale } from './schemas/users.js' */
/** @typedef {string | Date} When A calendar date or a wall clock's 'YYYY-MM-DDTHH:mm', which never shift, or an instant. */

/** In moment's notation. */
export const DATE_PATTERNS = {
  fr: { date: 'Do MMMM YYYY', shortDate: 'DD/MM/YYYY', time: 'H[\u00a0h\u00a0]mm' },
  en: { date: 'D MMMM YYYY', shortDate: 'D MMM YYYY', time: 'HH:mm' },
};
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

// Loading a locale makes it moment's default, which dates.js does not expect.
moment.locale('en');

/**
 * In Paris time.
 * @param {When} when
 * @param {string} pattern
 * @param {Locale} locale
 */
export function formatWhen(when, pattern, locale) {
  const hasNoZone = typeof when === 'string' && when.length <= WALL_CLOCK_LENGTH;
  return (hasNoZone ? moment.utc(when) : inParis(when)).locale(locale).format(pattern);
}

/** 1er janvier 2027 @param {When} when @param {Locale} locale */
export const formatDay = (when, locale) => formatWhen(when, DATE_PATTERNS[locale].date, locale);

/** 18 h 30 @param {When} when @param {Locale} locale */
export const formatTime = (when, locale) => formatWhen(when, DATE_PATTERNS[locale].time, locale);

import { PARIS } from '#domain/dates.js';

/** @type {Record<import('#domain/schemas/users.js').Locale, Intl.DateTimeFormat>} */
const DAY_FORMATS = {
  fr: new Intl.DateTimeFormat('fr-FR', { dateStyle: 'long', timeZone: PARIS }),
  en: new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: PARIS }),
};

/**
 * "5 janvier 2027". A calendar date is read as midnight UTC, which is the same day in Paris.
 * @param {Date | string} day An instant or a calendar date.
 * @param {keyof typeof DAY_FORMATS} locale
 */
export const formatDay = (day, locale) =>
  DAY_FORMATS[locale].format(new Date(day)).replace(/^1 /, locale === 'fr' ? '1er ' : '1 ');

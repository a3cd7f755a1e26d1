import { formatDay } from '#domain/dateFormats.js';

const WORDS = {
  fr: { on: 'Le', from: 'À partir du', until: 'Jusqu’au', between: ['Du', 'au'] },
  en: { on: 'On', from: 'From', until: 'Until', between: ['From', 'to'] },
};

/**
 * Du 3 mars 2027 au 5 mars 2027. The same on a page, in a notification and on a poster. Empty with no date.
 * @param {import('#domain/property/news.js').Period} period
 * @param {import('#domain/schemas/users.js').Locale} locale
 */
export function namePeriod({ startsOn, endsOn }, locale) {
  const { on, from, until, between } = WORDS[locale];
  const [start, end] = [startsOn, endsOn].map((day) => day && formatDay(day, locale));
  if (start && end) return start === end ? `${on} ${start}` : `${between[0]} ${start} ${between[1]} ${end}`;
  if (start) return `${from} ${start}`;
  return end ? `${until} ${end}` : '';
}

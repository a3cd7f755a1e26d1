import { addDays, isCalendarDate } from '#domain/dates.js';

const MONTHS = [
  'janv(?:ier)?|jan',
  'fevr?(?:ier)?',
  'mars',
  'avr(?:il)?',
  'mai',
  'juin',
  'juil(?:let)?',
  'aout',
  'sept?(?:embre)?',
  'oct(?:obre)?',
  'nov(?:embre)?',
  'dec(?:embre)?',
];
const YEAR = '(?<year>(?:19|20)\\d\\d)';
const MONTH = '(?<month>0[1-9]|1[0-2])';
const DAY = '(?<day>[0-3]?\\d)';
const MONTH_NAME = `(?<monthName>${MONTHS.join('|')})`;

/** The most precise first. */
const FORMS = [
  `${DAY}(?: er)? ${MONTH_NAME} ${YEAR}`,
  `${YEAR} ${MONTH} (?<day>[0-3]\\d)`,
  `${DAY} ${MONTH} ${YEAR}`,
  `${YEAR}${MONTH}(?<day>[0-3]\\d)`,
  `(?<day>[0-3]\\d)${MONTH}${YEAR}`,
  `(?<day>[0-3]\\d) ${MONTH} (?<shortYear>[0-3]\\d)`,
  `${MONTH_NAME} ${YEAR}`,
  `${YEAR} ${MONTH_NAME}`,
  `(?:t|trimestre) (?<quarter>[1-4]) ${YEAR}`,
  `(?<quarter>[1-4]) (?:er |e |eme )?(?:t|trim|trimestre) ${YEAR}`,
  `${YEAR} t (?<quarter>[1-4])`,
  `${YEAR} ?${MONTH}`,
  `(?<!\\b(?:lot|n|no) )${MONTH} ${YEAR}`,
  `(?<!\\b(?:lot|n|no|scan|img|doc) )${YEAR}`,
].map((form) => new RegExp(`\\b${form}\\b`, 'g'));

/** What comes before the day on which a paper ends. "Au" alone is that of "balance au 31 décembre". */
const BEFORE_AN_END = /\b(echeance|expire|expiration|exp|jusqu au|jusqu en|jusqu a|validite|fin)( le| en| au)? $/;

const twoFigures = (/** @type {number} */ number) => String(number).padStart(2, '0');

/**
 * The first and last days of what a form matched: a day, a month, a quarter or a year.
 * @param {Record<string, string | undefined>} parts
 */
function periodOf({ year, shortYear, month, monthName, quarter, day }) {
  const fullYear = Number(year ?? `20${shortYear}`);
  const named = MONTHS.findIndex((name) => new RegExp(`^(${name})$`).test(monthName ?? '')) + 1;
  const firstMonth = Number(month ?? 0) || named || Number(quarter ?? 1) * 3 - 2;
  const first = `${fullYear}-${twoFigures(firstMonth)}-${twoFigures(Number(day ?? 1))}`;
  if (day) return { first, last: first };
  const next = firstMonth + (month || named ? 1 : quarter ? 3 : 12);
  return { first, last: next > 12 ? `${fullYear}-12-31` : addDays(`${fullYear}-${twoFigures(next)}-01`, -1) };
}

/**
 * @param {string} words Folded, with one space between words and figures.
 * @returns {{ datedOn: string | null, expiresOn: string | null, periodEnd: string | null }} `periodEnd` is the second
 *   day of "du … au …".
 */
export function datesIn(words) {
  let rest = words;
  const found = [];
  for (const form of FORMS) {
    for (const { 0: text, index, groups = {} } of rest.matchAll(form)) {
      const period = periodOf(groups);
      if (!isCalendarDate(period.first)) continue;
      found.push({ ...period, before: words.slice(0, index) });
      rest = rest.slice(0, index) + '#'.repeat(text.length) + rest.slice(index + text.length);
    }
  }
  found.sort((a, b) => a.before.length - b.before.length);
  const end = found.find(({ before }) => BEFORE_AN_END.test(before));
  const [start, second] = found.filter((date) => date !== end);
  return {
    datedOn: start?.first ?? null,
    expiresOn: end?.last ?? null,
    periodEnd: second?.before.endsWith(' au ') ? second.last : null,
  };
}

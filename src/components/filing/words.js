import i18next from 'i18next';
import sortBy from 'lodash/sortBy';
import { addDays, parisDateOf } from '#domain/dates';
import { EXPIRY_WARNING_DAYS, isFirmHeading } from '#domain/filing/headings';
import { formatDate } from '#src/utils/format';

/** @import { Audience, Heading } from '#domain/filing/headings' */
/** @import { Standing } from '#domain/schemas/filing' */

export const headingName = (/** @type {string} */ heading) => i18next.t(`filing.headings.${heading}`);

/** @param {Heading[]} headings */
export const headingOptions = (headings) => headings.map((value) => ({ value, label: headingName(value) }));

/** @param {{ audience: Audience, heading?: Heading | null }} filing */
export const readersOf = ({ audience, heading }) =>
  i18next.t(isFirmHeading(heading) ? 'filing.everyCouncil' : `filing.audiences.${audience}`);

/** "Expire le 31 mars 2027" @param {string} expiresOn */
export const describeExpiry = (expiresOn) =>
  i18next.t(expiresOn < parisDateOf(new Date()) ? 'filing.expired' : 'filing.expires', { date: formatDate(expiresOn) });

export const isExpiryNear = (/** @type {string | null} */ expiresOn) =>
  !!expiresOn && expiresOn <= addDays(parisDateOf(new Date()), EXPIRY_WARNING_DAYS);

/**
 * "16 rubriques sur 18", and the paper that ends first if that is soon.
 * @param {Standing} standing
 */
export function summarise({ inOrderCount, headingCount, headings }) {
  const [first] = sortBy(
    headings.filter(({ expiresOn }) => isExpiryNear(expiresOn)),
    'expiresOn',
  );
  return {
    score: i18next.t('filing.standing.score', { count: inOrderCount, total: headingCount }),
    warning: first?.expiresOn ? `${headingName(first.heading)} · ${describeExpiry(first.expiresOn)}` : undefined,
  };
}

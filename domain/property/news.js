import { addDays } from '#domain/dates.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @typedef {{ startsOn?: CalendarDate | null, endsOn?: CalendarDate | null }} Period */

export const MAX_NEWS_BUILDINGS = 100;
export const MAX_HEADLINES = 10;
/** How long an announcement with no last day stays on Home. */
export const DAYS_ON_HOME = 14;

/**
 * The last day on which an announcement matters.
 * @param {Period} period
 * @param {CalendarDate} publishedOn The day of its publication.
 * @returns {CalendarDate}
 */
export const lastDayOnHome = ({ startsOn, endsOn }, publishedOn) =>
  endsOn ?? addDays(startsOn && startsOn > publishedOn ? startsOn : publishedOn, DAYS_ON_HOME);

/**
 * @param {CalendarDate} [today] For a new announcement, which may not be over already.
 * @returns {import('#domain/validation.js').Rules}
 */
export const announcementRules = (today) => ({
  buildingIds: {
    presence: true,
    custom: { test: (ids) => ids?.length > MAX_NEWS_BUILDINGS && `too_many_buildings:${MAX_NEWS_BUILDINGS}` },
  },
  title: { presence: true, length: { maximum: 100 } },
  body: { presence: true, length: { maximum: 2000 } },
  startsOn: { calendarDate: true },
  endsOn: {
    calendarDate: true,
    custom: {
      test(endsOn, { startsOn }) {
        if (!endsOn) return undefined;
        if (startsOn && endsOn < startsOn) return 'period_ends_before_start';
        return !!today && endsOn < today && 'day_has_passed';
      },
    },
  },
});

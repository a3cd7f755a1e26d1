/** @import { CalendarDate } from '#domain/dates.js' */

export const MAX_BUILDINGS_HANDED_OVER = 5000;
export const MAX_MANAGERS_AT_ONCE = 200;
export const MAX_PLANNED_ABSENCES = 20;

/** How far ahead the staff's Home looks. A meeting is convened 21 days before it is held. */
export const NEAR_MEETING_DAYS = 30;
export const NEAR_ISSUE_DAYS = 7;

/** @param {CalendarDate} today @returns {import('#domain/validation.js').Rules} */
export const absenceRules = (today) => ({
  startsOn: { presence: true, calendarDate: true },
  endsOn: {
    presence: true,
    calendarDate: true,
    custom: {
      test: (endsOn, { startsOn }) =>
        Boolean(endsOn) && (endsOn < startsOn ? 'period_ends_before_start' : endsOn < today && 'absence_over'),
    },
  },
  standInId: {
    custom: { test: (standInId, { userId }) => Boolean(standInId) && standInId === userId && 'own_stand_in' },
  },
});

import ical, { ICalEventStatus } from 'ical-generator';
import { parisDateOf } from '#domain/dates.js';
import { calendarEventOf } from '#domain/meetings.js';
import { MEETING_KIND_NAMES } from '#domain/names/meetingKinds.js';

/**
 * Times are in UTC, so they are right in any zone. The event keeps the meeting's id: a calendar that imports it again
 * updates its copy instead of adding another.
 * @param {import('#server/portal.js').Portal} portal
 * @param {Awaited<ReturnType<typeof import('./queries.js').requireMeeting>>} meeting
 * @param {import('#domain/schemas/users.js').Locale} locale
 */
export function calendarFileOf(portal, meeting, locale) {
  const kindName = MEETING_KIND_NAMES[locale][meeting.kind];
  const { title, start, end, location, notes } = calendarEventOf(meeting, kindName);
  const calendar = ical({ prodId: { company: 'copro', product: 'portal', language: locale.toUpperCase() } });
  calendar.createEvent({
    id: meeting.id,
    sequence: meeting.revision,
    stamp: portal.now(),
    start,
    end,
    summary: title,
    location,
    description: notes,
    status: meeting.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return {
    body: `${calendar}\r\n`,
    fileName: `${kindName} ${parisDateOf(start)}.ics`,
    contentType: 'text/calendar; charset=utf-8',
  };
}

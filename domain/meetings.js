import { daysBetween, parisDateOf } from './dates.js';

/** @import { Meeting } from './schemas/meetings.js' */
/** @import { Rules } from './validation.js' */

export const MEETING_KINDS = /** @type {const} */ (['ordinary', 'extraordinary']);
export const LEGAL_NOTICE_DAYS = 21;
export const MAX_AGENDA_ITEMS = 200;
const MAX_AGENDA_ITEM_LENGTH = 1000;
export const MAX_ATTACHMENTS = 30;

/** A meeting has no set end. This is how long it fills a calendar and stays "upcoming", for those who join late. */
export const MEETING_DURATION_MS = 2 * 60 * 60 * 1000;

/** @param {{ startsAt: Date | string }} meeting */
const meetingEndOf = ({ startsAt }) => new Date(new Date(startsAt).getTime() + MEETING_DURATION_MS);

/**
 * @param {{ startsAt: Date | string }} meeting
 * @param {Date} now
 */
export const isMeetingOver = (meeting, now) => meetingEndOf(meeting) <= now;

/**
 * Counted in Paris calendar days, as the law does.
 * @param {Date | string} startsAt
 * @param {Date} now
 */
export const noticeDaysLeft = (startsAt, now) => daysBetween(parisDateOf(now), parisDateOf(startsAt));

/**
 * Which way a meeting's date was last moved, if it was.
 * @param {{ startsAt: Date | string, formerStartsAt: Date | string | null }} meeting
 */
export function meetingMoveOf({ startsAt, formerStartsAt }) {
  if (!formerStartsAt) return null;
  return new Date(startsAt) > new Date(formerStartsAt) ? 'postponed' : 'advanced';
}

/**
 * A calendar's text may hold no control character but the tab and the line break (RFC 5545, 3.3.11). Word's own line
 * and page breaks come along with a paste.
 * @param {string} text
 */
const toCalendarText = (text) => text.replace(/\r\n|[\r\v\f\u0085]/g, '\n').replace(/[^\P{Cc}\t\n]/gu, '');

/**
 * What a meeting looks like in a calendar, on a phone and in an .ics file alike.
 * @param {Pick<Meeting, 'location' | 'videoUrl' | 'agenda' | 'buildingName'> & { startsAt: Date | string }} meeting
 * @param {string} kindName In the reader's language.
 */
export function calendarEventOf(meeting, kindName) {
  const agenda = meeting.agenda.map((item, index) => `${index + 1}. ${item}`).join('\n');
  return {
    title: toCalendarText(`${kindName} – ${meeting.buildingName}`),
    start: new Date(meeting.startsAt),
    end: meetingEndOf(meeting),
    location: toCalendarText(meeting.location ?? meeting.videoUrl ?? ''),
    notes: toCalendarText([meeting.videoUrl, agenda].filter(Boolean).join('\n\n')),
  };
}

/** @param {string} text */
function isWebLink(text) {
  if (!/^https?:\/\/[^\s\p{Cc}]+$/iu.test(text)) return false;
  try {
    return Boolean(new URL(text).hostname);
  } catch {
    return false;
  }
}

/** @param {string[] | undefined} agenda */
function checkAgenda(agenda = []) {
  if (agenda.length > MAX_AGENDA_ITEMS) return `too_many_items:${MAX_AGENDA_ITEMS}`;
  if (agenda.some((item) => !item.trim())) return 'empty_item';
  return agenda.some((item) => [...item].length > MAX_AGENDA_ITEM_LENGTH) && `item_too_long:${MAX_AGENDA_ITEM_LENGTH}`;
}

/**
 * @param {Date} now
 * @param {Date | string} [publishedStart] When correcting a meeting, its present date, which may be past.
 * @returns {Rules}
 */
export const meetingRules = (now, publishedStart) => ({
  buildingId: { presence: true },
  kind: { presence: true, inclusion: MEETING_KINDS },
  startsAt: {
    presence: true,
    custom: {
      test(startsAt) {
        const start = new Date(startsAt).getTime();
        const isUnchanged = publishedStart !== undefined && start === new Date(publishedStart).getTime();
        return !isUnchanged && start <= now.getTime() && 'in_the_past';
      },
    },
  },
  location: {
    length: { maximum: 300 },
    custom: { test: (location, { videoUrl }) => !location?.trim() && !videoUrl?.trim() && 'place_or_link_required' },
  },
  videoUrl: {
    length: { maximum: 1000 },
    custom: { test: (link) => Boolean(link?.trim()) && !isWebLink(link.trim()) && 'invalid_link' },
  },
  agenda: { presence: true, custom: { test: checkAgenda } },
});

import { EntityTypes, getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';
import { PARIS } from '#domain/dates';

/**
 * @typedef {{ id: string, title: string, start: Date, end: Date, location: string, notes: string }} CalendarEvent
 * @typedef {'added' | 'updated' | 'alreadyThere' | 'downloaded' | 'refused' | 'noCalendar'} CalendarOutcome
 * @typedef {(event: CalendarEvent, downloadFile: () => Promise<unknown>) => Promise<CalendarOutcome>} AddToCalendar
 */

/** How far an event may have been moved and still be found. */
const SEARCH_SPAN_MS = 180 * 24 * 60 * 60 * 1000;

/**
 * Android has no default calendar, and does not list the events of a hidden one.
 * @param {import('expo-calendar').ExpoCalendar[]} writable
 */
function chooseCalendar(writable) {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const visible = writable.filter(({ isVisible }) => isVisible);
  return visible.find(({ isPrimary }) => isPrimary) ?? visible.at(0);
}

/**
 * Adds the event once. It is known again by a reference in its notes, which outlasts a reinstall and reaches the
 * person's other devices, as an id kept by the app would not.
 * @type {AddToCalendar}
 */
export async function addToCalendar({ id, title, start, end, location, notes }) {
  if (!(await requestCalendarPermissions()).granted) return 'refused';
  const writable = (await getCalendars(EntityTypes.EVENT)).filter(({ allowsModifications }) => allowsModifications);
  const calendar = writable.length > 0 && chooseCalendar(writable);
  if (!calendar) return 'noCalendar';

  const reference = `copro:${id}`;
  const details = {
    title,
    location,
    notes: `${notes}\n\n${reference}`,
    startDate: start,
    endDate: end,
    timeZone: PARIS,
  };
  const from = new Date(start.getTime() - SEARCH_SPAN_MS);
  const to = new Date(start.getTime() + SEARCH_SPAN_MS);
  // The module's own `listEvents` gives bare native events, whose `update` takes no Date.
  const events = await Promise.all(writable.map((candidate) => candidate.listEvents(from, to)));
  const existing = events.flat().find((event) => event.notes?.includes(reference));
  if (!existing) {
    await calendar.createEvent(details);
    return 'added';
  }

  const isAtSameTime = new Date(existing.startDate).getTime() === start.getTime();
  if (isAtSameTime && existing.location === location && existing.notes.includes(notes)) return 'alreadyThere';
  await existing.update(details);
  return 'updated';
}

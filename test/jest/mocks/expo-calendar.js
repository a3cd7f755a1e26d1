import { Platform } from 'react-native';
import { device } from '#test/jest/device.js';

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };

function assertAllowed() {
  if (device.refused.has('calendar')) throw new Error('CALENDAR permission is required to do this operation.');
}

const recordOf = ({ startDate, ...details }) => ({ ...details, startsAt: new Date(startDate).toISOString() });

const calendar = (id, facts) => ({
  id,
  allowsModifications: true,
  isVisible: true,
  ...facts,
  async createEvent(details) {
    assertAllowed();
    if (!this.allowsModifications) throw new Error('This calendar is read-only.');
    device.calendarEvents.push({ calendarId: id, ...recordOf(details) });
  },
  async listEvents(from, to) {
    assertAllowed();
    return device.calendarEvents
      .filter(({ calendarId, startsAt }) => calendarId === id && new Date(startsAt) >= from && new Date(startsAt) <= to)
      .map((record) => ({
        ...record,
        startDate: record.startsAt,
        update: async (details) => void Object.assign(record, recordOf(details)),
      }));
  },
});

const personal = calendar('personal', { isPrimary: true });

export const requestCalendarPermissions = async () => ({ granted: !device.refused.has('calendar') });

export async function getCalendars(entityType) {
  assertAllowed();
  if (Platform.OS === 'ios' && entityType !== EntityTypes.EVENT) throw new Error('REMINDERS permission is required.');
  return [calendar('holidays', { allowsModifications: false }), personal];
}

export function getDefaultCalendarSync() {
  if (Platform.OS === 'android') throw new Error('getDefaultCalendar is not available on android.');
  return personal;
}

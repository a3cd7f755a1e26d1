import assert from 'node:assert/strict';

/** The properties of an .ics file's only event, unfolded and unescaped as RFC 5545 says. */
export function readCalendarEvent(file) {
  const lines = String(file).replaceAll('\r\n ', '').split('\r\n');
  assert.equal(lines.filter((line) => line === 'BEGIN:VEVENT').length, 1);
  const properties = lines.slice(lines.indexOf('BEGIN:VEVENT') + 1, lines.indexOf('END:VEVENT')).map((line) => {
    const [, name, value] = line.match(/^([A-Z-]+)[^:]*:(.*)$/s);
    return [name, value.replace(/\\(.)/g, (_, escaped) => (escaped === 'n' ? '\n' : escaped))];
  });
  return Object.fromEntries(properties);
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween, inParis, isCalendarDate, parisDateOf, parisInstant } from './dates.js';

process.env.TZ = 'Pacific/Auckland';
const instants = fc.date({ min: new Date('1990-01-01'), max: new Date('2098-01-01'), noInvalidDate: true });

test("Paris time agrees with the runtime's time zone data", () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Paris',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(instants, (instant) => inParis(instant).format('YYYY-MM-DD HH:mm') === reference.format(instant)),
    { seed: 1, numRuns: 2000 },
  );
});

test('a Paris day starts at its midnight, and not a millisecond before', () => {
  fc.assert(
    fc.property(instants.map(parisDateOf), (day) => {
      assert.equal(parisDateOf(parisInstant(day)), day);
      assert.equal(parisDateOf(parisInstant(day).getTime() - 1), addDays(day, -1));
    }),
    { seed: 1, numRuns: 500 },
  );
  assert.equal(parisInstant('2027-03-28', '09:00').toISOString(), '2027-03-28T07:00:00.000Z');
  assert.equal(parisInstant('2027-10-31', '09:00').toISOString(), '2027-10-31T08:00:00.000Z');
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(
      instants.map(parisDateOf),
      fc.integer({ min: -400, max: 400 }),
      (day, days) => daysBetween(day, addDays(day, days)) === days,
    ),
    { seed: 1 },
  );
});

test('a calendar date is a real day', () => {
  assert.ok(isCalendarDate('2028-02-29'));
  for (const value of ['2027-02-29', '2027-1-5', '05/01/2027', '0000-01-01', '2027-01-05T00:00:00Z', 20270105]) {
    assert.equal(isCalendarDate(value), false, String(value));
  }
});

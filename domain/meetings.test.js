import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, parisInstant } from './dates.js';
import { noticeDaysLeft } from './meetings.js';

const time = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

test('notice is counted in Paris calendar days, whatever the hours and across clock changes', () => {
  fc.assert(
    fc.property(fc.nat(3650), fc.nat(60), time, time, (offset, days, publishedAt, heldAt) => {
      const today = addDays('2027-01-01', offset);
      const startsAt = parisInstant(addDays(today, days), heldAt);
      assert.equal(noticeDaysLeft(startsAt, parisInstant(today, publishedAt)), days);
    }),
    { seed: 21, numRuns: 500 },
  );
});

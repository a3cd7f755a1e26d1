import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { totalOf } from './calls.js';
import { allocate, callsSettledBy } from './settlement.js';

const call = (id, amountCents, dueDate, more) => ({ id, amountCents, dueDate, status: 'open', ...more });
const settledIds = (...args) => callsSettledBy(...args).map(({ id }) => id);
const calls = [call('april', 200, '2027-04-01'), call('january', 770, '2027-01-01'), call('badge', 15, '2027-02-01')];

test('money takes calls by due date, and stops at the first that it cannot cover', () => {
  assert.deepEqual(settledIds(300, calls), []);
  assert.deepEqual(settledIds(784, calls), ['january']);
  assert.deepEqual(settledIds(985, calls), ['january', 'badge', 'april']);
});

test('named calls come first, and what is left goes by date', () => {
  assert.deepEqual(settledIds(300, calls, ['april']), ['april']);
  assert.deepEqual(settledIds(970, calls, ['april']), ['april', 'january']);
  assert.deepEqual(settledIds(20, calls, ['january', 'badge']), ['badge']);
});

test('a call being paid by card is passed over, and one whose sheet is open after a decline is waited for', () => {
  const withOldest = (status) => [call('old', 10, '2026-01-01', { status, attemptId: 'a' }), calls[2]];
  assert.deepEqual(settledIds(25, withOldest('processing')), ['badge']);
  assert.deepEqual(settledIds(25, withOldest('failed')), []);
});

test('whatever the sums and the calls, each settled call is covered exactly and no cent is made or lost', () => {
  const cents = fc.integer({ min: 1, max: 500 });
  const index = fc.integer({ min: 1, max: 9 });
  const lists = fc.array(fc.tuple(cents, index), { maxLength: 8 });
  const property = fc.property(lists, lists, (given, owed) => {
    const sums = given.map(([amountCents, n], rank) => ({ id: `s${rank}`, amountCents, useId: `c${n}` }));
    const unpaid = owed.map(([amountCents, month], rank) => call(`c${rank}`, amountCents, `2027-0${month}-01`));
    const namedIds = sums.map(({ useId }) => useId);
    const settled = callsSettledBy(totalOf(sums), unpaid, namedIds);
    const pieces = allocate(sums, settled);

    assert.ok(pieces.every(({ amountCents }) => amountCents > 0));
    for (const each of unpaid) {
      const covered = totalOf(pieces.filter(({ useId }) => useId === each.id));
      assert.equal(covered, settled.includes(each) ? each.amountCents : 0);
    }
    for (const { id, amountCents } of sums) {
      assert.ok([0, amountCents].includes(totalOf(pieces.filter(({ sumId }) => sumId === id))));
    }
    const rest = unpaid.filter((each) => !settled.includes(each));
    assert.deepEqual(callsSettledBy(totalOf(sums) - totalOf(settled), rest), []);
  });
  fc.assert(property, { seed: 77064, numRuns: 500 });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '#domain/dates.js';
import { totalOf } from './calls.js';
import { figureOn, narrowToLot, payableOf } from './standing.js';

const day = (days) => addDays('2027-01-01', days);
const call = (amountCents, days, lotId = 'flat') => ({ amountCents, dueDate: day(days), lotId, isProcessing: false });
const shown = (accounts, days) => {
  const { kind, amountCents, laterCents } = figureOn(accounts, day(days));
  return [kind, amountCents, laterCents];
};

test('the figure is what is due now, else the next instalment, else the credit', () => {
  const accounts = [{ creditCents: 30_000, calls: [call(77_064, 0), call(1000, 0, 'cellar'), call(50_000, 90)] }];
  assert.deepEqual(shown(accounts, -1), ['next', 48_064, 50_000]);
  assert.deepEqual(shown(accounts, 0), ['due', 48_064, 50_000]);
  assert.deepEqual(shown(accounts, 90), ['due', 98_064, 0]);
  assert.deepEqual(shown(narrowToLot(accounts, { id: 'flat' }), 0), ['due', 47_064, 50_000]);
  assert.deepEqual(shown(narrowToLot(accounts, { id: 'cellar' }), 0), ['due', 1000, 0]);

  const elsewhere = { creditCents: 3010, calls: [] };
  assert.deepEqual(shown([elsewhere], 0), ['credit', 3010, 0]);
  assert.deepEqual(shown([elsewhere, { creditCents: 0, calls: [call(5000, 0)] }], 0), ['due', 5000, 0]);
  assert.deepEqual(shown([], 0), ['settled', 0, 0]);
});

test('the figure and the lines under it account for every cent', () => {
  const cents = fc.integer({ min: 1, max: 100_000 });
  const dueDate = fc.integer({ min: -3, max: 3 }).map(day);
  const calls = fc.array(fc.record({ amountCents: cents, dueDate, isProcessing: fc.boolean() }), { maxLength: 5 });
  const accounts = fc.array(fc.record({ calls, creditCents: fc.oneof(fc.constant(0), cents) }), { maxLength: 3 });
  const property = fc.property(accounts, (each) => {
    const { kind, amountCents, laterCents, otherCreditCents, parts } = figureOn(each, day(0));
    const balance = each.reduce((sum, account) => sum + totalOf(payableOf(account)) - account.creditCents, 0);
    assert.equal((kind === 'credit' ? -amountCents : amountCents) + laterCents - otherCreditCents, balance);
    for (const part of parts) assert.ok(part.amountCents > 0);
    if (kind === 'due') assert.ok(parts.every((part) => part.calls.every((due) => due.dueDate <= day(0))));
  });
  fc.assert(property, { seed: 1 });
});

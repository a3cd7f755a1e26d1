import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sum from 'lodash/sum.js';
import { dueDatesFrom, spreadBudget } from './budgets.js';

test('the earliest instalments take the odd cents, and those to come absorb a change', () => {
  const line = (amountCents) => [{ id: 'a', amountCents }];
  assert.deepEqual(spreadBudget(line(1002), [null, null, null, null]).flat(), [251, 251, 250, 250]);
  assert.deepEqual(spreadBudget(line(1302), [{ a: 251 }, null, null, null]).flat(), [251, 351, 350, 350]);
  assert.deepEqual(spreadBudget(line(100), [{ a: 251 }, null]).flat(), [251, 0]);
});

test('due dates keep to the end of the month', () => {
  assert.deepEqual(dueDatesFrom('2027-08-31', 4), ['2027-08-31', '2027-11-30', '2028-02-29', '2028-05-31']);
});

test('whatever changes between two instalments, they add up to the budget line by line', () => {
  const cents = fc.oneof(fc.integer({ min: 0, max: 30 }), fc.integer({ min: 0, max: 99_999_999 }));
  // Before each instalment, staff may leave any amount to call on any lines, new ones too, over any number of dates.
  const change = fc.record({
    left: fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd'), cents),
    count: fc.integer({ min: 1, max: 12 }),
  });
  const property = fc.property(fc.array(change, { minLength: 1, maxLength: 6 }), (changes) => {
    const budget = {};
    const called = [];
    let toCome = 0;
    const lines = () => Object.entries(budget).map(([id, amountCents]) => ({ id, amountCents }));
    const calledOf = (id) => sum(called.map((amounts) => amounts[id] ?? 0));
    const plan = () => spreadBudget(lines(), [...called, ...Array(toCome).fill(null)]);
    function issueNext() {
      const before = plan();
      called.push(Object.fromEntries(lines().map(({ id }, index) => [id, before[called.length][index]])));
      toCome -= 1;
      assert.deepEqual(plan(), before, 'issuing one changes no other');
    }

    for (const { left, count } of changes) {
      for (const [id, amount] of Object.entries(left)) budget[id] = calledOf(id) + amount;
      toCome = count;
      for (const index of lines().keys()) {
        const parts = plan()
          .slice(called.length)
          .map((amounts) => amounts[index]);
        assert.ok(Math.min(...parts) >= 0 && Math.max(...parts) - Math.min(...parts) <= 1);
      }
      issueNext();
    }
    while (toCome > 0) issueNext();
    for (const { id, amountCents } of lines()) assert.equal(calledOf(id), amountCents);
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
});

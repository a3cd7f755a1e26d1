import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { assertBooksAgree, compareWithStripe } from '#test/support/books.js';
import { keepBooks } from '#test/support/bookkeeping.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { stripe } = t.standIns;
const { dayFromNow, sweepAfter, calmStripe } = moneySteps(t);
after(() => t.stop());

/** An operation is the choices that it will make. Those of one round run at the same time. */
const operation = fc.array(fc.noBias(fc.nat(9999)), { minLength: 5, maxLength: 5 });
const round = fc.record({
  operations: fc.array(operation, { minLength: 2, maxLength: 4 }),
  webhooks: fc.constantFrom('settled', 'settled', 'hold', 'reorder', 'repeat'),
});

test('whatever is done at the same time, no cent is made, lost or used twice, and cards equal Stripe', async () => {
  const done = new Set();
  const property = fc.asyncProperty(fc.array(round, { minLength: 14, maxLength: 14 }), async (rounds) => {
    const first = await t.createOwner();
    const second = await t.createOwner({ lots: [await t.createLot({ buildingId: first.lot.buildingId })] });
    const books = keepBooks({ staff: t.staff, owners: [first, second], stripe, today: dayFromNow(0) });
    for (const { operations, webhooks } of rounds) {
      const picks = operations.map((choices) => [...choices]).map((left) => (list) => list[left.shift() % list.length]);
      // Held webhooks would never settle.
      const delivery = webhooks === 'settled' ? calmStripe() : stripe.webhooks[webhooks]();
      await Promise.all([delivery, ...picks.map(books.act)]);
    }
    await calmStripe();
    await sweepAfter(31);
    await stripe.webhooks.settled();

    await assertBooksAgree(t.db);
    assert.deepEqual(await books.findDifferences(), []);
    assert.deepEqual(await compareWithStripe(t.db, stripe), []);
    for (const name of Object.keys(books.done)) done.add(name);
  });

  await fc.assert(property, {
    seed: Number(process.env.TEST_SEED ?? 14),
    numRuns: Number(process.env.TEST_RUNS ?? 12),
    endOnFailure: true,
  });
  assert.deepEqual([...done].sort(), [
    'calls',
    'card refunds',
    'card sheets',
    'credit-notes',
    'disputes',
    'fees',
    'merges',
    'receipts',
    'refund reversals',
    'refunds',
    'reversals',
    'sales',
    'withdrawals',
  ]);
});

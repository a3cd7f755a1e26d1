import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { startFromFirstRelease } from '#test/support/firstRelease.js';
import { settleIdleCredit } from './settle.js';

const AT = new Date('2026-10-05T10:00:00Z');
const PAID = { status: 'paid', paidAt: AT };

const payer = (insert) => (call, values) =>
  insert('payments', {
    ...{ groupId: randomUUID(), callId: call.id, holdingId: call.holdingId, buildingId: call.buildingId },
    ...{ amountCents: call.amountCents, method: 'cheque', status: 'succeeded', date: '2026-10-05', createdAt: AT },
    ...values,
  });

test('the money of 1.0.0 keeps its ids and statuses, and a surplus becomes credit', async (context) => {
  const t = await startFromFirstRelease(context, async ({ user, holding, call, insert }) => {
    const pay = payer(insert);
    const mother = await user('mother@example.com');
    const [flat, studio] = [await holding('Mère', [mother]), await holding('Fils')];
    const calls = [
      await call(flat, { amountCents: 45_000, ...PAID }),
      await call(studio, { amountCents: 20_000, ...PAID }),
      await call(flat, { amountCents: 30_000, dueDate: '2026-11-01' }),
      await call(studio, { amountCents: 7000, status: 'cancelled', withdrawnAt: AT }),
    ];
    const forTwoOwners = { groupId: randomUUID(), reference: '4100231' };
    const payments = [
      await pay(calls[0], forTwoOwners),
      await pay(calls[1], forTwoOwners),
      await pay(calls[0], { method: 'card', isSurplus: true }),
      await pay(calls[2], { status: 'reversed', reversedAt: new Date('2026-10-20T22:30:00Z') }),
      await pay(calls[2], { method: 'card', status: 'failed' }),
    ];
    return { mother, calls, payments };
  });
  const { mother, calls, payments } = t.written;
  await assertBooksAgree(t.db);

  for (const { id, status } of calls) {
    assert.equal((await t.staff.ok.get(`/calls/${id}`)).status, status === 'open' ? 'overdue' : status);
  }
  for (const { id, status, amountCents } of payments) {
    const { payment } = await t.staff.ok.get(`/payments/${id}`);
    assert.deepEqual([payment.status, payment.amountCents], [status, amountCents]);
  }
  const figures = async () =>
    (await t.staff.ok.get('/owner-accounts')).items.map((row) => [row.name, row.balanceCents]);
  assert.deepEqual(await figures(), [
    ['Fils', 0],
    ['Mère', -15_000],
  ]);

  const client = await t.clientOf(mother);
  const receiptPath = `/payments/${payments[0].id}`;
  assert.equal((await t.staff.ok.get(receiptPath)).totalCents, 65_000);
  assert.equal((await client.ok.get(receiptPath)).totalCents, 45_000);
  const [account] = (await client.ok.get('/owner-accounts')).items;
  const { items: entries } = await client.ok.get(`/owner-accounts/${account.id}/entries?from=2026-10-06`);
  assert.deepEqual(
    entries.map(({ date, amountCents }) => [date, amountCents]),
    [
      ['2026-11-01', 30_000],
      ['2026-10-21', 30_000],
    ],
  );

  await settleIdleCredit(t.portal);
  assert.equal((await client.ok.get(`/calls/${calls[2].id}`)).status, 'paid');
  await t.staff.ok.post(`${receiptPath}/reverse`, { reason: 'Sans provision' });
  assert.deepEqual(await figures(), [
    ['Fils', 20_000],
    ['Mère', 30_000],
  ]);
  await assertBooksAgree(t.db);
});

test('the upgrade stops if it would change a balance', async (context) => {
  const upgrade = startFromFirstRelease(context, async ({ holding, call, insert }) => {
    await payer(insert)(await call(await holding('Martin'), { amountCents: 45_000, ...PAID }), { amountCents: 44_000 });
  });
  await assert.rejects(upgrade, /would alter the balance of “Martin” by 1000 cents/);
});

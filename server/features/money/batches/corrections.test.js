import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { dayFromNow, issue, recordCheque } = moneySteps(t);
after(async () => {
  await assertBooksAgree(t.db).finally(() => t.stop());
});

const general = (amountCents) => [{ key: 'general', nature: 'budget', amountCents }];
const standingOf = async ({ ownerAccountId }) => {
  const { items } = await t.staff.ok.get(`/calls?ownerOf=${ownerAccountId}`);
  const { balanceCents } = await t.staff.ok.get(`/owner-accounts/${ownerAccountId}`);
  const standing = items.filter(({ status }) => status !== 'cancelled');
  return [balanceCents, ...standing.map(({ amountCents, status }) => `${amountCents} ${status}`).sort()];
};
const newsOf = async (owner, kind) =>
  (await owner.ok.get('/notifications')).items
    .filter((item) => item.kind === kind)
    .map(({ body }) => body.replace(/\s/g, ' '));
const sell = (lot, days) =>
  t.staff.ok.post(`/lots/${lot.id}/sales`, { ownerName: 'Acheteur', saleDate: dayFromNow(days) });

/** Three lots of equal shares, two of them Anne's. */
async function createBuilding() {
  const first = await t.createLot({ ownerName: 'Anne', keys: { Ascenseur: 1 } });
  const { buildingId } = first;
  const lots = [
    first,
    await t.createLot({ sameOwnerAs: first }),
    await t.createLot({ buildingId, ownerName: 'Bob', keys: { Ascenseur: 3 } }),
  ];
  return {
    buildingId,
    lots,
    anne: await t.createOwner({ lots: lots.slice(0, 2) }),
    bob: await t.createOwner({ lots: lots.slice(2) }),
  };
}

/** €100 a lot, due ten days ago, of which Anne has paid both. */
async function issuePaidBatch() {
  const world = await createBuilding();
  const terms = { label: 'Toiture', dueDate: dayFromNow(-10) };
  const batch = await t.staff.ok.post('/call-batches', {
    buildingId: world.buildingId,
    ...terms,
    lines: general(30_000),
  });
  await recordCheque((await world.anne.ok.get('/calls')).items, { date: dayFromNow(-8) });
  return { ...world, path: `/call-batches/${batch.id}`, terms: { ...terms, reason: 'Montant erroné' } };
}

test('a correction gives what was paid to the corrected calls first, and a seller’s call stays theirs', async () => {
  const { lots, anne, bob, path, terms } = await issuePaidBatch();
  const [{ paidAt }] = (await anne.ok.get('/calls')).items;
  await issue(lots[0], { amountCents: 15_000, dueDate: dayFromNow(-40) });
  await sell(lots[2], -2);
  const draft = { ...terms, lines: general(24_000) };
  const late = await t.staff.post(`${path}/correction`, { ...draft, dueDate: dayFromNow(10) });
  assert.equal(late.body.code, 'due_date_after_sale');

  const { owners, fingerprint } = await t.staff.ok.post(`${path}/correction/preview`, draft);
  assert.deepEqual(
    owners.map(({ name, hasSold, beforeCents, paidCents, amountCents }) => [
      name,
      hasSold,
      beforeCents,
      paidCents,
      amountCents,
    ]),
    [
      ['Anne', false, 20_000, 20_000, 16_000],
      ['Bob', true, 10_000, 0, 8000],
    ],
  );
  const input = { id: randomUUID(), ...draft, fingerprint };
  const [batch, again] = await Promise.all([1, 2].map(() => t.staff.ok.post(`${path}/correction`, input)));
  assert.deepEqual([again, batch.paidCents, (await t.staff.ok.get(path)).replacedById], [batch, 16_000, batch.id]);
  assert.deepEqual(await standingOf(lots[0]), [11_000, '15000 overdue', '8000 paid', '8000 paid']);
  assert.deepEqual(await standingOf(lots[2]), [8000, '8000 overdue']);
  assert.equal((await anne.ok.get(`/calls?batchId=${batch.id}`)).items[0].paidAt, paidAt);
  const { items } = await bob.ok.get(`/owner-accounts/${lots[2].ownerAccountId}/entries?to=${dayFromNow(-5)}`);
  assert.equal(items[0].balanceCents, 8000, 'no past day counts both calls');

  for (const [owner, amount] of [
    [anne, '160,00 €'],
    [bob, '80,00 €'],
  ]) {
    const [news, ...more] = await newsOf(owner, 'callCorrected');
    assert.ok(news.includes(amount), news);
    assert.deepEqual(
      [
        more,
        await newsOf(owner, 'callWithdrawn'),
        (await newsOf(owner, 'callIssued')).filter((body) => /Toiture.*régler/.test(body)),
      ],
      [[], [], []],
    );
  }
});

test('a dearer correction asks only for the difference, and of two at the same time one wins', async () => {
  const { lots, anne, path, terms } = await issuePaidBatch();
  const replies = await Promise.all(
    [1, 2].map(() => t.staff.post(`${path}/correction`, { ...terms, lines: general(33_000) })),
  );
  assert.deepEqual(replies.map(({ body }) => body.code).sort(), ['batch_cancelled', undefined]);
  assert.deepEqual(await standingOf(lots[0]), [2000, '11000 overdue', '11000 paid']);
  assert.equal((await anne.ok.get('/balances')).items[0].dueNowCents, 2000);
});

test('a correction closes an open card sheet, and tells someone who is no longer called', async () => {
  const { lots, bob, path, terms } = await issuePaidBatch();
  await bob.ok.post(`/calls/${(await bob.ok.get('/calls')).items[0].id}/pay`);
  await t.db.updateTable('lots').set({ shares: 0 }).where('id', '=', lots[2].id).execute();
  await t.staff.ok.post(`${path}/correction`, { ...terms, lines: general(20_000) });
  assert.deepEqual(await standingOf(lots[2]), [0]);
  assert.match((await newsOf(bob, 'callCorrected')).join(), / 0,00 €/);
});

test('cancelling a batch frees what was paid only when asked', async () => {
  const { lots, anne, path } = await issuePaidBatch();
  const cancel = async (values) => (await t.staff.post(`${path}/withdraw`, { reason: 'Erreur', ...values })).body;
  assert.deepEqual(await cancel(), { withdrawnCount: 1, paidCount: 2, freedCents: 0 });
  assert.deepEqual(await cancel({ freesPaid: true }), { withdrawnCount: 2, paidCount: 0, freedCents: 20_000 });
  assert.equal((await cancel({ freesPaid: true })).code, 'nothing_to_withdraw');
  assert.deepEqual(await standingOf(lots[0]), [-20_000]);
  assert.match((await newsOf(anne, 'callWithdrawn')).join(), /crédit/);
});

const adjustmentOf = ({ buildingId }) => ({
  buildingId,
  label: 'Régularisation',
  approvedOn: dayFromNow(-10),
  dueDate: dayFromNow(20),
  lines: [...general(-30_000), { key: 'Ascenseur', nature: 'budget', amountCents: 40_000 }],
});

test('an adjustment nets each owner of the day of approval, and can be taken back whole', async () => {
  const world = await createBuilding();
  const { lots, anne, bob } = world;
  await issue(lots[0], { amountCents: 6000 });
  await sell(lots[2], -2);
  const draft = adjustmentOf(world);
  const { owners, fingerprint } = await t.staff.ok.post('/adjustments/preview', draft);
  assert.deepEqual(
    owners.map(({ name, amountCents }) => [name, amountCents]),
    [
      ['Anne', -10_000],
      ['Bob', 20_000],
    ],
  );

  const input = { id: randomUUID(), ...draft, fingerprint };
  const [batch] = await Promise.all([1, 2].map(() => t.staff.ok.post('/adjustments', input)));
  assert.deepEqual([batch.totalCents, batch.creditCents], [20_000, 10_000]);
  assert.deepEqual(
    [await standingOf(lots[0]), await standingOf(lots[2])],
    [
      [-4000, '6000 paid'],
      [20_000, '20000 open'],
    ],
  );
  assert.match((await newsOf(anne, 'accountCredited')).join('|'), /^[^|]*100,00 €[^|]*$/);
  assert.equal((await t.staff.ok.post('/adjustments/preview', draft)).hasTwin, true);
  const { items: calls } = await bob.ok.get('/calls');
  assert.deepEqual(
    calls[0].breakdown.map(({ amountCents }) => amountCents),
    [-10_000, 30_000],
  );
  await recordCheque(calls);

  await t.staff.ok.post(`/call-batches/${batch.id}/withdraw`, { reason: 'Erreur' });
  assert.deepEqual([await standingOf(lots[0]), await standingOf(lots[2])], [[6000, '6000 open'], [-20_000]]);
  assert.deepEqual([(await newsOf(anne, 'accountCredited')).length, await newsOf(anne, 'paymentReversed')], [2, []]);
});

test('an adjustment is refused before its approval, with a line of nothing, or on an outdated preview', async () => {
  const world = await createBuilding();
  const draft = adjustmentOf(world);
  const refusal = async (changes) => (await t.staff.post('/adjustments', { ...draft, ...changes })).body;
  assert.deepEqual((await refusal({ approvedOn: dayFromNow(1) })).fields, { approvedOn: 'not_yet_approved' });
  assert.deepEqual((await refusal({ lines: general(0) })).fields, { amountCents: 'invalid_amount' });
  assert.equal((await refusal({ lines: [...general(300), ...general(-300)] })).code, 'nothing_to_adjust');
  const { fingerprint } = await t.staff.ok.post('/adjustments/preview', draft);
  await sell(world.lots[2], -15);
  assert.equal((await refusal({ fingerprint })).code, 'preview_outdated');

  const { id } = await t.staff.ok.post('/adjustments', { ...draft, lines: general(-300) });
  await t.staff.ok.post(`/call-batches/${id}/withdraw`, { reason: 'Erreur' });
  assert.deepEqual(await standingOf(world.lots[0]), [0]);
});

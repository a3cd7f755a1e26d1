import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { up as upgradeNotices } from '#server/db/migrations/019-call-notices.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { ownerWithCalls, issue, issueBatch, recordCheque, enterCard } = moneySteps(t);
after(() => t.stop());

const reason = { reason: 'Note interne' };
const noticesOf = async (person, kind) =>
  (await person.ok.get('/notifications')).items
    .filter((notice) => notice.kind === kind)
    .map((notice) => ({ ...notice, body: notice.body.replace(/\s/g, ' ') }));
const idsOf = (calls) => calls.map(({ id }) => id).sort();
const callsOpenedBy = async (person, { targetId }) => (await person.ok.get(`/calls?groupId=${targetId}`)).items;

/** An owner of three lots out of four, called €100 for each. */
async function calledForThreeLots() {
  const buildingId = (await t.createBuilding({ name: 'Les Lilas' })).id;
  const flat = await t.createLot({ buildingId });
  const others = [{ sameOwnerAs: flat }, { sameOwnerAs: flat }, { buildingId }];
  const lots = [flat, ...(await Promise.all(others.map((values) => t.createLot(values))))];
  const owner = await t.createOwner({ lots: lots.slice(0, 3) });
  const neighbour = await t.createOwner({ lots: lots.slice(3) });
  const batchId = await issueBatch(lots);
  return { owner, neighbour, batchId, calls: (await owner.ok.get('/calls')).items };
}

test('a notice for several lots names the building, and opens all its calls and no other', async () => {
  const { owner, neighbour, calls } = await calledForThreeLots();
  const [notice] = await noticesOf(owner, 'callIssued');
  await issue(owner.lot);
  assert.match(notice.body, /^Ravalement : 300,00 € au total pour vos 3 lots.*\(Les Lilas\)/);
  assert.equal(notice.targetType, 'callGroup');
  assert.deepEqual(idsOf(await callsOpenedBy(owner, notice)), idsOf(calls));
  assert.equal((await owner.ok.get(`/balances?groupId=${notice.targetId}`)).items[0].dueCents, 30_000);
  assert.deepEqual(await callsOpenedBy(neighbour, notice), []);
});

test('a withdrawal is told once to those it concerns, and the first notice stops asking for it', async () => {
  const { owner, neighbour, batchId, calls } = await calledForThreeLots();
  await t.staff.ok.post(`/calls/${calls[0].id}/withdraw`, reason);
  assert.match((await noticesOf(owner, 'callIssued'))[0].body, /200,00 € au total pour vos 2 lots, à régler/);
  assert.deepEqual(
    (await noticesOf(owner, 'callWithdrawn')).map(({ targetId, body }) => [targetId, body]),
    [[calls[0].id, 'Ravalement, Les Lilas : le syndic a annulé cet appel de 100,00 €. Ne le payez pas.']],
  );

  await recordCheque((await neighbour.ok.get('/calls')).items);
  await t.staff.ok.post(`/call-batches/${batchId}/withdraw`, reason);
  const [issued] = await noticesOf(owner, 'callIssued');
  assert.deepEqual([issued.body, issued.read], ['Ravalement, Les Lilas : le syndic a annulé cet appel depuis.', true]);
  const group = (await noticesOf(owner, 'callWithdrawn')).find(({ targetType }) => targetType === 'callGroup');
  assert.match(group.body, /annulé 2 appels, soit 200,00 €/);
  assert.deepEqual(idsOf(await callsOpenedBy(owner, group)), idsOf(calls.slice(1)));
  assert.deepEqual(await noticesOf(neighbour, 'callWithdrawn'), []);
});

test('a reversal is told once to every owner, and opens the calls that are due again', async () => {
  const { owner, calls } = await ownerWithCalls([45_000, 1250], { name: 'Les Ormes' });
  const spouse = await t.createOwner({ lots: owner.lots });
  const { payment } = (await recordCheque(calls)).body;
  await t.staff.ok.post(`/payments/${payment.id}/reverse`, reason);
  for (const person of [owner, spouse]) {
    const notices = await noticesOf(person, 'paymentReversed');
    assert.deepEqual(
      notices.map(({ body }) => body),
      ['Les Ormes : le syndic a annulé un paiement de 462,50 €. Il ne compte plus dans votre solde.'],
    );
    assert.deepEqual(idsOf(await callsOpenedBy(person, notices[0])), idsOf(calls));
  }
});

test('an alert tells staff the building, the lot and the payer', async () => {
  const { owner, call } = await ownerWithCalls([45_000], { name: 'Les Pins' });
  const intent = await enterCard(await owner.ok.post(`/calls/${call.id}/pay`));
  t.standIns.stripe.refund(intent.id);
  await t.standIns.stripe.webhooks.settled();
  const [{ body }] = await noticesOf(t.staff, 'paymentFlagged');
  assert.equal(
    body,
    `Remboursement fait dans Stripe : 450,00 €. Les Pins, lot ${call.lotNumber} · ${owner.user.displayName}.`,
  );
});

test('the notices of release 1.0.0 gain their building and calls, and lose those withdrawn', async () => {
  const { owner, neighbour, calls } = await calledForThreeLots();
  const [neighbours] = (await neighbour.ok.get('/calls')).items;
  await sql`
    update notifications
    set target_type = 'call', target_id = (params -> 'callIds' ->> 0)::uuid, params = params - 'callIds' - 'buildingName'
    where kind = 'callIssued'`.execute(t.db);
  for (const { id } of [calls[0], neighbours]) await t.staff.ok.post(`/calls/${id}/withdraw`, reason);

  await upgradeNotices(t.db);
  const [notice] = await noticesOf(owner, 'callIssued');
  assert.match(notice.body, /^Ravalement : 200,00 € au total pour vos 2 lots.*\(Les Lilas\)/);
  assert.deepEqual(idsOf(await callsOpenedBy(owner, notice)), idsOf(calls));
  const [{ targetId, body }] = await noticesOf(neighbour, 'callIssued');
  assert.deepEqual([targetId, body], [neighbours.id, 'Ravalement, Les Lilas : le syndic a annulé cet appel depuis.']);
});

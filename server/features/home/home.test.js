import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Value } from 'typebox/value';
import { Home } from '#domain/schemas/home.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

async function readHome(client) {
  const home = await client.ok.get('/home');
  assert.ok(Value.Check(Home, home), JSON.stringify([...Value.Errors(Home, home)]));
  assert.deepEqual(Value.Clean(Home, structuredClone(home)), home);
  return home;
}

test("Home gives one's own lots and totals, and nobody else's", async () => {
  const [flat, shop] = [await t.createLot(), await t.createLot({ type: 'commercial', floor: null, surfaceM2: null })];
  const owner = await t.createOwner({ lots: [flat, shop] });
  const neighbour = await t.createOwner({ lots: [await t.createLot({ buildingId: flat.buildingId })] });
  const call = ({ id }, amountCents, dueDate) =>
    t.staff.ok.post('/calls', { lotId: id, label: 'Charges', amountCents, dueDate });
  await call(flat, 45_000, '2099-04-01');
  await call(flat, 1_050, '2020-01-01');
  await call(neighbour.lot, 99_900, '2019-01-01');
  await owner.ok.post(`/calls/${(await call(shop, 20_000, '2018-01-01')).id}/pay`);
  await owner.ok.post('/document-requests', { lotId: shop.id, type: 'statement' });
  await owner.ok.post('/incidents', {
    lotId: flat.id,
    category: 'leak',
    urgency: 'normal',
    description: 'Fuite sous l’évier',
  });
  const publish = ({ buildingId }, startsAt) =>
    t.staff.ok.post('/meetings', { buildingId, kind: 'ordinary', startsAt, location: 'Hall', agenda: ['Comptes'] });
  const later = await publish(flat, '2099-06-01T16:00:00.000Z');
  const meeting = await publish(shop, '2099-05-01T16:00:00.000Z');

  const { user, portal, lots, grants, accounts, nextMeeting, news, ...totals } = await readHome(owner);
  assert.deepEqual(news, []);
  assert.deepEqual(
    grants.toSorted(),
    owner.lots.flatMap(({ holdingId, ownerAccountId }) => [holdingId, ownerAccountId]).sort(),
  );
  const amountsOf = (calls) => calls.map(({ lotId, amountCents, isProcessing }) => [lotId, amountCents, isProcessing]);
  assert.deepEqual(accounts.map(({ dueNowCents, calls }) => [dueNowCents, ...amountsOf(calls)]).sort(), [
    [0, [shop.id, 20_000, true]],
    [1050, [flat.id, 1050, false], [flat.id, 45_000, false]],
  ]);
  assert.deepEqual(user, await owner.ok.get('/me'));
  assert.deepEqual(portal, (await t.nobody.ok.get('/config')).portal);
  assert.deepEqual(totals, {
    balanceCents: 46_050,
    dueNowCents: 1050,
    hasStatement: true,
    processingCents: 20_000,
    nextDueDate: '2020-01-01',
    openRequests: 1,
    openIncidents: 1,
    unreadNotifications: 5,
  });
  assert.deepEqual([nextMeeting.id, nextMeeting.startsAt], [meeting.id, meeting.startsAt]);
  assert.deepEqual(
    Object.fromEntries(lots.map((lot) => [lot.id, [lot.balanceCents, lot.ownerIds, lot.nextMeeting.id]])),
    {
      [flat.id]: [46_050, [user.id], later.id],
      [shop.id]: [0, [user.id], meeting.id],
    },
  );
  assert.equal((await owner.ok.get(`/lots/${flat.id}`)).totalShares, 200);
});

test('Home with no lots is empty rather than missing', async () => {
  const { lots, balanceCents, nextMeeting } = await readHome(t.staff);
  assert.deepEqual([lots, balanceCents, nextMeeting], [[], 0, null]);
});

test('owners who ask at the same moment each get their own Home, and a dead token among them gets none', async () => {
  const owners = [];
  for (let count = 0; count < 10; count += 1) owners.push(await t.createOwner());
  const [gone] = owners;
  await gone.ok.delete('/auth/session');
  const askers = [...owners, ...owners];
  // Injected, so that all of them reach the server in one turn.
  const replies = await Promise.all(
    askers.map(({ token }) => t.app.inject({ url: '/home', headers: { authorization: `Bearer ${token}` } })),
  );
  assert.deepEqual(
    replies.map((reply) => reply.json()).map(({ code, user, lots }) => code ?? [user.id, lots.map(({ id }) => id)]),
    askers.map((owner) => (owner === gone ? 'signed_out' : [owner.user.id, [owner.lot.id]])),
  );
});

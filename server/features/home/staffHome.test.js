import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

const search = (q) => t.staff.ok.get(`/staff/search?${new URLSearchParams({ q })}`);

test('staff home counts what waits, from an empty portal on', async () => {
  const empty = {
    openRequests: 0,
    openIncidents: 0,
    urgentIncidents: 0,
    deletionRequests: 0,
    cardAlerts: [],
    paymentFlags: 0,
    stuckInstalments: 0,
    noticesToPost: 0,
    lettersToPost: 0,
    isDivided: false,
    absences: [],
    unansweredThreads: 0,
    bankLines: 0,
    debitRuns: 0,
    budgetsNear: 0,
    buildingsInArrears: 0,
    meetingsNear: 0,
    expiringPapers: 0,
  };
  assert.deepEqual(await t.staff.ok.get('/staff/home'), { hasBuildings: false, ...empty });

  const owner = await t.createOwner();
  const lotId = owner.lot.id;
  await owner.ok.post('/document-requests', { lotId, type: 'statement', note: '' });
  for (const urgency of ['normal', 'urgent']) {
    await owner.ok.post('/incidents', { lotId, category: 'leak', urgency, description: 'De l’eau au plafond.' });
  }
  await owner.ok.post('/me/deletion-request');
  assert.deepEqual(await t.staff.ok.get('/staff/home'), {
    ...empty,
    hasBuildings: true,
    openRequests: 1,
    openIncidents: 2,
    urgentIncidents: 1,
    deletionRequests: 1,
  });
});

test('search finds by owner, account, lot or building, ignoring accents and order', async () => {
  const building = await t.createBuilding({ name: 'Le Clos de l’Évêché', address: '8 allée Sœur-Thérèse, Nîmes' });
  const flat = await t.createLot({ buildingId: building.id, number: '412B', ownerName: 'Noëlle D’ŒUILLET' });
  const cellar = await t.createLot({ buildingId: building.id, number: '0907', ownerName: 'SCI Échoppe' });
  const elsewhere = await t.createLot({ number: '907' });
  await t.createOwner({ email: 'gerant.zephyr@example.com', lots: [cellar] });

  for (const [q, lots] of [
    ['noelle', [flat]],
    ['Oeuil NOËL', [flat]],
    ["d'œuillet", [flat]],
    ['echoppe', [cellar]],
    ['gerant.zephyr@example.com', [cellar]],
    ['lot 412b', [flat]],
    ['907', [cellar, elsewhere]],
    ['eveche 907', [cellar]],
    ['n°907 échoppe', [cellar]],
    ['clos eveche', [flat, cellar]],
    ['noelle echoppe', []],
  ]) {
    assert.deepEqual([q, (await search(q)).lots.map(({ id }) => id)], [q, lots.map(({ id }) => id)]);
  }
  for (const q of ['ÉVÊCHÉ', 'soeur therese', '8 allee nimes']) {
    assert.deepEqual([q, (await search(q)).buildings.map(({ id }) => id)], [q, [building.id]]);
  }
});

test('punctuation is only text to a search', async () => {
  for (const q of ['', ' ', '%', "' & ! | :* \\", '🙂']) {
    assert.deepEqual(await search(q), { owners: [], buildings: [], lots: [], hasMore: false });
  }
});

test('a search that matches too much says so', async () => {
  const { id: buildingId } = await t.createBuilding();
  for (let count = 0; count < 21; count += 1) await t.createLot({ buildingId, ownerName: 'Famille Nombreuse' });
  const { lots, hasMore } = await search('nombreuse');
  assert.deepEqual([lots.length, hasMore], [20, true]);
});

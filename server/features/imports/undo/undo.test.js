import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pick from 'lodash/pick.js';
import { parisDateOf } from '#domain/dates.js';
import { assertBooksAgree } from '#test/support/books.js';
import { importFixture, newImportBuilding } from '#test/support/imports.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';
import { TABLE_NAMES } from './journal.js';

const t = await startTestPortal();
after(() => t.stop());

const list = (header, ...rows) => [`Lot;Type;Tantièmes;${header}`, ...rows].join('\n');
const property = async () => pick(await dumpTables(t.db), TABLE_NAMES);
const today = () => parisDateOf(t.clock.now());
const call = (lotId) => t.staff.ok.post('/calls', { lotId, label: 'T1', amountCents: 100, dueDate: today() });

test('every kind of change is undone to the row, latest import first', async () => {
  const { run, undo, history } = await newImportBuilding(t);
  const empty = await property();
  const first = await run(
    list(
      'Clé : Eau;Compte;Nom;Adresse;Mail',
      '1;T2;500;1;451;Ana Temion;3 rue des Essais 75011 Paris;anna1@example.com',
      '2;T2;300;1;452;Karl Essai;;carl1@example.com',
      '3;Cave;200;1;453;Zoé Modèle;;zoe1@example.com',
      '4;Cave;10;1;;;;',
      '5;Cave;10;1;455;Léa Fictif;;lea1@example.com',
    ),
    { invite: true },
  );
  for (const email of ['anna1@example.com', 'zoe1@example.com']) await t.as(email);
  const before = await property();

  const second = await run(
    list(
      'Clé : Gaz;Compte;Nom;Adresse;Mail',
      '1;Cave;400;2;451;Ana Témoin;8 rue Neuve 69003 Lyon;ana1@example.com',
      '2;T2;300;2;452;Karl Essai;;karl1@example.com',
      '30;Cave;200;2;453;Zoé Modèle;;zoe1@example.com',
      '4;Cave;10;2;452;Karl Essai;;',
      '6;Cave;10;2;456;Max Spécimen;;zoe1@example.com',
    ),
    { invite: true, accept: ['dropLot', 'dropKey', 'respell', 'revoke'] },
  );
  assert.deepEqual(
    second.offers.map(({ count }) => count),
    [2, 1, 1, 2],
  );
  await t.as('karl1@example.com');
  assert.deepEqual(
    (await history()).map(({ obstacle }) => obstacle),
    [null, 'laterImport'],
  );
  assert.deepEqual((await undo(first)).body.current, { obstacle: 'laterImport' });

  assert.equal((await undo(second)).status, 204);
  assert.deepEqual(await property(), before);
  assert.deepEqual([(await undo(second)).status, (await undo(first)).status], [204, 204]);
  assert.deepEqual(await property(), empty);
  assert.ok((await history()).every(({ undoneAt }) => undoneAt));
});

test('a file imported into the wrong building: strangers lose it, and balances are reversed', async () => {
  const { id, run, undo, lots, owners, preview } = await newImportBuilding(t);
  const lot = await t.createLot({ buildingId: id, number: '1', ownerName: 'Paul Modèle' });
  const owner = await t.createOwner({ lots: [lot] });
  const before = await lots();
  const wrong = await run(importFixture('owners/addresses-and-balances.csv'), { invite: true });
  const stranger = await t.as('ana@example.com');
  assert.equal((await stranger.ok.get('/lots')).items.length, 1);

  assert.equal((await undo(wrong)).status, 204);
  assert.deepEqual(await lots(), before);
  for (const path of ['/lots', '/owner-accounts', '/calls', '/payments']) {
    assert.deepEqual((await stranger.ok.get(path)).items, [], path);
  }
  assert.equal((await owner.ok.get('/lots')).items.length, 1);
  assert.deepEqual(
    (await owners()).map((left) => [left.lotNumbers, left.code, left.address, left.email, left.balanceCents]),
    [[], [], ['1']].map((numbers) => [numbers, null, null, null, 0]),
  );
  assert.equal((await preview(importFixture('owners/addresses-and-balances.csv'))).ownersCreated, 2);
  await assertBooksAgree(t.db);
});

test('what has been built on an import keeps it, and the refusal changes nothing', async () => {
  const tenant = { firstName: 'Léa', lastName: 'Essai', email: 'lea@example.com', leaseStart: '2026-01-01' };
  const builders = [
    ['money', ([old]) => call(old.id)],
    [
      'money',
      ([, added]) =>
        t.staff.ok.post(`/owner-accounts/${added.ownerAccountId}/receipts`, {
          amountCents: 5,
          method: 'cheque',
          date: today(),
        }),
    ],
    ['owners', ([, added]) => t.staff.ok.post(`/lots/${added.id}/sales`, { saleDate: today(), ownerName: 'Zoé' })],
    [
      'records',
      async ([, added]) => (await t.createOwner({ lots: [added] })).ok.post(`/lots/${added.id}/tenants`, tenant),
    ],
    ['edits', ([old]) => t.staff.ok.patch(`/lots/${old.id}`, { shares: 13 })],
  ];
  for (const [obstacle, build] of builders) {
    const { run, undo, lots, history } = await newImportBuilding(t);
    await run(list('Nom', '1;T2;10;Ana Témoin'));
    const done = await run(list('Nom', '1;T2;12;Ana Témoin', '2;T2;20;Karl Essai'));
    await build(await lots());
    const before = await property();
    const { status, body } = await undo(done);
    assert.deepEqual([status, body.code, body.current], [409, 'import_built_on', { obstacle }]);
    assert.equal((await history())[0].obstacle, obstacle);
    assert.deepEqual(await property(), before);
  }
});

test('an edit to something else survives the undoing, and a number given since refuses it', async () => {
  const { id, run, undo, lots } = await newImportBuilding(t);
  await run(list('Nom', '1;T2;10;Ana Témoin', '2;T2;10;Karl Essai'));
  const done = await run(list('Nom', '1;T2;12;Ana Témoin'), { accept: ['dropLot'] });
  await t.staff.ok.patch(`/lots/${(await lots())[0].id}`, { floor: 3 });
  const rival = await t.createLot({ buildingId: id, number: '02' });
  assert.deepEqual((await undo(done)).body.current, { obstacle: 'edits' });
  await t.staff.ok.delete(`/lots/${rival.id}`);
  assert.equal((await undo(done)).status, 204);
  assert.deepEqual(
    (await lots()).map(({ shares, floor }) => [shares, floor]),
    [
      [10, 3],
      [10, null],
    ],
  );
});

test('an import is forgotten with the account of someone whose access it took', async () => {
  const { run, history } = await newImportBuilding(t);
  await run(list('Nom;Mail', '1;T2;10;Ana Témoin;gone@example.com'), { invite: true });
  const gone = await t.as('gone@example.com');
  await run(list('Nom;Mail', '1;T2;10;Ana Témoin;right@example.com'), { accept: ['revoke'] });
  await gone.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${gone.user.id}/complete`);
  assert.equal((await history())[0].obstacle, 'forgotten');
  assert.doesNotMatch((await dumpTables(t.db)).imports.join(), /gone@example/);
});

test('signing in at the same time as the undoing leaves nobody with a lot', async () => {
  const { run, undo } = await newImportBuilding(t);
  const rows = (mail) => [1, 2, 3].map((n) => `${n};T2;10;Nom ${n};${mail ? `race${n}@example.com` : ''}`);
  await run(list('Nom;Mail', ...rows(false)));
  const before = await property();
  const done = await run(list('Nom;Mail', ...rows(true)), { invite: true });
  const first = await t.as('race1@example.com');
  const [undone] = await Promise.allSettled([undo(done), t.as('race2@example.com'), t.as('race3@example.com')]);
  assert.deepEqual([undone.value.status, (await first.ok.get('/lots')).items], [204, []]);
  assert.deepEqual(await property(), before);
});

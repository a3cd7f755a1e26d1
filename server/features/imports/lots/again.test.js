import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parisDateOf } from '#domain/dates.js';
import { codesOf, newImportBuilding } from '#test/support/imports.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

const list = (header, ...rows) => [`Lot;Type;Tantièmes;${header}`, ...rows].join('\n');
const offered = ({ offers }) => offers.flatMap(({ kind, items }) => items.map(({ subject }) => [kind, subject]));
const numbersOf = async (user) => (await user.ok.get('/lots')).items.map(({ number }) => number).sort();

test('a renumbered lot shows in the totals, and can be dropped with a key that the file no longer has', async () => {
  const { run, preview, lots, id } = await newImportBuilding(t);
  await run(list('Nom;Clé : Eau', '1;T2;500;Ana Témoin;1', '2;T2;300;Karl Essai;1', '3;Cave;200;Zoé Modèle;1'));
  const file = list('Nom', '1;T2;500;Ana Témoin', '2;Cave;300;Karl Essai', '30;Cave;200;Zoé Modèle');

  const shown = await preview(file);
  assert.deepEqual(shown.totals, [
    { key: null, before: 1000, inFile: 1000, total: 1200 },
    { key: 'Eau', before: 3, inFile: null, total: 3 },
  ]);
  assert.deepEqual(shown.changes.items, [
    { lotNumber: '2', ownerName: null, field: 'type', key: null, before: 'apartment', after: 'cellar' },
  ]);
  assert.deepEqual(offered(shown), [
    ['dropLot', '3'],
    ['dropKey', 'Eau'],
  ]);

  const done = await run(file, { accept: [shown.offers[0].items[0].id, 'dropKey'] });
  assert.deepEqual(
    done.totals.map(({ total }) => total),
    [1000, null],
  );
  assert.deepEqual(
    (await lots()).map(({ number, keys }) => [number, keys]),
    [
      ['1', {}],
      ['2', {}],
      ['30', {}],
    ],
  );
  assert.deepEqual((await t.staff.ok.get(`/buildings/${id}`)).keys, []);
});

test('a dropped lot that has history stays, with no shares', async () => {
  const { run, preview, lots } = await newImportBuilding(t);
  await run(list('Clé : Eau', '1;T2;800;1', '3;Cave;200;1'));
  await t.staff.ok.post('/calls', {
    lotId: (await lots())[1].id,
    label: 'T1',
    amountCents: 100,
    dueDate: '2027-01-01',
  });
  const file = list('Clé : Eau', '1;T2;800;1');
  assert.equal((await run(file, { accept: ['dropLot'] })).offers[0].items[0].hasHistory, true);
  assert.deepEqual(
    (await lots()).map(({ shares, keys }) => [shares, keys.Eau]),
    [
      [800, 1],
      [0, 0],
    ],
  );
  assert.deepEqual(offered(await preview(file)), []);
});

test('an owner is found by code, a blank erases nothing, and whoever gains a lot is shown', async () => {
  const { run, owners } = await newImportBuilding(t);
  const header = 'Compte;Nom;Adresse;CP;Ville;Téléphone;E-mail';
  await run(list(header, '1;T2;10;0045;Ana Témoin;3 rue des Essais;75011;Paris;0639980010;gain@example.com'), {
    invite: true,
  });
  const ana = await t.as('gain@example.com');
  const [before] = await owners();

  const shown = await run(list(header, '2;Cave;5;45;Ana Témoin;;;Paris;0639980011;'));
  assert.deepEqual(shown.gains.items, [{ email: 'gain@example.com', lotNumbers: ['2'], needsInvitation: false }]);
  assert.deepEqual(
    shown.changes.items.map(({ field, before: was, after: now }) => [field, was, now]),
    [['phone', '+33639980010', '+33639980011']],
  );
  const [now, ...others] = await owners();
  assert.deepEqual(
    [now.id, now.code, now.address, now.email, others],
    [before.id, '0045', before.address, before.email, []],
  );
  assert.deepEqual(await numbersOf(ana), ['1', '2']);

  const address = { lines: ['8 rue Neuve'], postcode: '69003', city: 'Lyon', country: null };
  await ana.ok.patch(`/owner-accounts/${now.id}`, { address });
  const old = await run(
    list(header, '1;T2;10;45;Ana Témoin;3 rue des Essais;75011;Paris;;', '2;Cave;5;45;Ana Témoin;;;;;'),
  );
  assert.deepEqual([codesOf(old.warnings), (await owners())[0].address], [[[2, 'ownersOwnChoice']], address]);
});

test('names alone never merge accounts, and a code does not give away another owner', async () => {
  const { id, run, owners } = await newImportBuilding(t);
  for (const number of ['1', '2']) await t.createLot({ buildingId: id, number, ownerName: 'Paul Témoin' });
  const apart = await run(list('Compte;Nom', '1;T2;10;451;Paul Témoin', '2;T2;10;451;Paul Témoin'));
  assert.deepEqual(codesOf(apart.warnings), [[2, 'keptApart']]);

  const others = await run(list('Compte;Nom;Mail', '3;T2;10;;Paul Témoin;', '4;T2;10;451;Zoé Essai;zoe@example.com'));
  assert.deepEqual(codesOf(others.warnings).slice(1), [
    [2, 'newNamesake'],
    [3, 'codeLeftOut'],
  ]);
  assert.deepEqual((await owners()).map(({ lotNumbers, code, email }) => [lotNumbers, code, email]).sort(), [
    [['1'], '451', null],
    [['2'], null, null],
    [['3'], null, null],
    [['4'], null, 'zoe@example.com'],
  ]);
});

test('a list that only repeats the names of owners entered by hand changes nothing', async () => {
  const { id, run } = await newImportBuilding(t);
  await t.createLot({ buildingId: id, number: '1', ownerName: 'Paul Témoin' });
  const done = await run(list('Nom', '1;T2;100;Paul Témoin'));
  assert.deepEqual([done.ownersUpdated, done.id], [0, null]);
});

test('a name is respelled only if staff say so, and never into the seller’s or a part-buyer’s', async () => {
  const { run, preview, lots, owners } = await newImportBuilding(t);
  await run(list('Nom', '1;T2;10;Ana Temion', '2;T2;10;Paul Essai', '3;T2;10;Karl Modèle', '4;Cave;1;Karl Modèle'));
  const sale = { saleDate: parisDateOf(t.clock.now()), ownerName: 'Zoé Essai' };
  await t.staff.ok.post(`/lots/${(await lots())[1].id}/sales`, sale);
  const file = list('Nom', '1;T2;10;Ana Témoin', '2;T2;10;Paul Essai', '3;T2;10;Léa Modèle', '4;Cave;1;Karl Modèle');

  const shown = await preview(file);
  assert.deepEqual([offered(shown), shown.ownersUpdated], [[['respell', 'Ana Temion']], 0]);
  const done = await run(file, { accept: ['respell'] });
  assert.deepEqual(codesOf(done.warnings), [
    [3, 'ownerChanged'],
    [4, 'ownerChanged'],
  ]);
  assert.deepEqual(
    (await lots()).map(({ ownerName }) => ownerName),
    ['Ana Témoin', 'Zoé Essai', 'Karl Modèle', 'Karl Modèle'],
  );
  assert.deepEqual(
    (await owners())[0].people.map(({ name }) => name),
    ['Ana Témoin'],
  );
});

test('a corrected address can be revoked, whether or not it has signed in', async () => {
  const { run, preview } = await newImportBuilding(t);
  await run(list('Nom;Mail', '1;T2;10;Ana Témoin;anna@example.com', '2;T2;10;Karl Essai;carl@example.com'), {
    invite: true,
  });
  const stranger = await t.as('anna@example.com');
  const file = list(
    'Nom;Mail',
    '1;T2;10;Ana Témoin;ana@example.com',
    '2;T2;10;Karl Essai;karl@example.com',
    '3;Cave;1;Ana Témoin;',
  );
  const shown = await preview(file);
  assert.deepEqual(offered(shown), [
    ['revoke', 'anna@example.com'],
    ['revoke', 'carl@example.com'],
  ]);
  assert.deepEqual(shown.gains.items[0], { email: 'anna@example.com', lotNumbers: ['3'], needsInvitation: false });

  const done = await run(file, { accept: ['revoke'], invite: true });
  assert.deepEqual(
    done.gains.items.map(({ email }) => email),
    ['ana@example.com', 'karl@example.com'],
  );
  assert.deepEqual([await numbersOf(stranger), (await stranger.ok.get('/owner-accounts')).items], [[], []]);
  await assert.rejects(t.as('carl@example.com'), { code: 'not_linked' });
  assert.deepEqual(await numbersOf(await t.as('karl@example.com')), ['2']);
});

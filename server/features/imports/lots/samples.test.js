import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { codesOf, importFixture, newImportBuilding } from '#test/support/imports.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

const sample = (name) => importFixture(`owners/${name}.csv`);

/** Imports a sample twice: the second time changes nothing. */
async function imported(name, options) {
  const building = await newImportBuilding(t);
  const shown = await building.run(sample(name), options);
  assert.equal((await building.run(sample(name), options)).id, null);
  return { shown, lots: await building.lots(), owners: await building.owners() };
}

const groupsOf = (owners) => owners.map(({ name, lotNumbers }) => [name, lotNumbers]);

test('addresses and balances: two owners, and a credit counted once', async () => {
  const { shown, owners } = await imported('addresses-and-balances');
  assert.deepEqual(groupsOf(shown.owners.items), [
    ['Mme Ana TÉMOIN', ['1', '11']],
    ['M. Karl ESSAI', ['2']],
  ]);
  const address = (line, postcode, city) => ({ lines: [line], postcode, city, country: null });
  assert.deepEqual(
    owners.map((owner) => [owner.code, owner.lotNumbers, owner.address, owner.phone, owner.balanceCents]),
    [
      ['450002', ['2'], address('9 av. du Modèle', '01000', 'Bourg-en-Bresse'), null, 34000],
      ['450001', ['1', '11'], address('3 rue des Essais', '75011', 'Paris'), '+33639980010', -12050],
    ],
  );
  const { items: entries } = await t.staff.ok.get(`/owner-accounts/${owners[1].id}/entries`);
  assert.deepEqual(
    entries.map(({ amountCents }) => amountCents),
    [-12050],
  );
  await assertBooksAgree(t.db);
});

test('a joint owner on the next row', async () => {
  const { shown, lots, owners } = await imported('joint-owner-on-next-row', { invite: true });
  assert.equal(lots.length, 2);
  const [zoe, couple] = owners;
  assert.deepEqual(
    couple.people.map(({ name, email }) => [name, email]),
    [
      ['TÉMOIN Ana', 'ana@example.com'],
      ['TÉMOIN Karl', 'karl@example.com'],
    ],
  );
  assert.deepEqual(
    shown.gains.items.map(({ email, lotNumbers }) => [email, lotNumbers]),
    [
      ['ana@example.com', ['1']],
      ['karl@example.com', ['1']],
    ],
  );
  assert.equal(zoe.phone, '+33639980012');
});

test('a row for each joint owner', async () => {
  const { lots, owners } = await imported('row-for-each-joint-owner');
  assert.deepEqual(
    lots.map(({ shares }) => shares),
    [600, 400],
  );
  assert.deepEqual(
    owners[1].people.map(({ capacity }) => capacity),
    ['usufructuary', 'bareOwner'],
  );
});

test('an owner on the first row only is asked about, and the answer may come after a first import', async () => {
  const expected = [
    ['ESSAI Karl', ['2', '12']],
    ['TÉMOIN Ana', ['1', '11', '21']],
  ];
  assert.deepEqual(groupsOf((await imported('owner-on-first-row-only', { carryNames: true })).owners), expected);

  const { run, owners } = await newImportBuilding(t);
  const unanswered = await run(sample('owner-on-first-row-only'));
  assert.deepEqual([unanswered.questions, (await owners()).length], [['carryNames'], 5]);
  assert.equal((await run(sample('owner-on-first-row-only'), { carryNames: true })).updated, 3);
  assert.deepEqual(groupsOf(await owners()), expected);
});

test('a row for each key', async () => {
  const { lots } = await imported('row-for-each-key');
  assert.deepEqual(
    lots.map(({ shares, keys }) => [shares, keys]),
    [
      [600, { Ascenseur: 700 }],
      [400, { Ascenseur: 300 }],
    ],
  );
});

test('decimal shares', async () => {
  const { shown, lots } = await imported('decimal-shares');
  assert.deepEqual([lots.map(({ shares }) => shares), shown.totals[0].total], [[245.5, 754.5], 1000]);
});

test('an address as a name, and an error cell', async () => {
  const { preview, commit, lots } = await newImportBuilding(t);
  const file = sample('address-as-name-and-error-cell');
  const { problems, firstLots } = await preview(file);
  assert.deepEqual([codesOf(problems), firstLots[0].emails], [[[3, 'errorCell']], ['ana@example.com']]);
  assert.deepEqual([(await commit(file)).status, await lots()], [400, []]);
});

test('nineteen columns, with the date of their balances', async () => {
  const { shown, owners } = await imported('nineteen-columns');
  assert.equal(shown.balances.date, '2026-12-31');
  assert.deepEqual(
    owners.map(({ delivery, address, balanceCents }) => [delivery, address.country, balanceCents]),
    [
      ['email', null, 123456],
      ['post', null, 0],
      ['post', 'Belgique', -8000],
    ],
  );
});

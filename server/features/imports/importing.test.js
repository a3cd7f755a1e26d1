import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pick from 'lodash/pick.js';
import { parisDateOf } from '#domain/dates.js';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { importFixture as fixture, newImportBuilding } from '#test/support/imports.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const t = await startTestPortal();
after(() => t.stop());

async function newBuilding() {
  const building = await newImportBuilding(t);
  return { ...building, preview: building.sendPreview };
}

const countsOf = ({ body }) => pick(body, ['created', 'updated', 'unchanged', 'invitations']);

test('a preview explains the columns and the totals, and stores nothing', async () => {
  const { preview } = await newBuilding();
  const before = await dumpTables(t.db);
  const { body } = await preview(fixture('accounting-export.csv'));

  assert.deepEqual(
    body.columns.filter(({ role }) => role === 'ignored').map(({ heading }) => heading),
    ['Escalier', 'Porte cave', 'N° plan'],
  );
  const expected = JSON.parse(fixture('accounting-export.expected.json'));
  const sum = (sharesOf) => expected.reduce((total, lot) => total + sharesOf(lot), 0);
  assert.deepEqual(
    body.totals.map(({ key, total }) => ({ key, total })),
    [
      { key: null, total: sum((lot) => lot.shares) },
      { key: 'ascenseur', total: sum((lot) => lot.keys.ascenseur) },
    ],
  );
  assert.deepEqual([body.created, body.problems], [40, []]);
  assert.deepEqual(await dumpTables(t.db), before);
});

test('an import stores the lots in order and invites each address once; another changes nothing', async () => {
  const { commit, lots } = await newBuilding();
  const first = await commit(fixture('tilleuls-excel.csv'), { invite: true });
  assert.deepEqual(countsOf(first), { created: 11, updated: 0, unchanged: 0, invitations: 6 });
  const stored = await lots();
  for (const [index, { emails, ...lot }] of JSON.parse(fixture('tilleuls.expected.json')).entries()) {
    assert.deepEqual(stored[index], { ...stored[index], ...lot, access: emails.length > 0 ? 'invited' : 'none' });
  }
  const owner = await t.as('helene@example.com');
  assert.deepEqual((await owner.ok.get('/lots')).items.map(({ number }) => number).sort(), ['12', '2', '7']);

  const again = await commit(fixture('tilleuls.xlsx'), { invite: true });
  assert.deepEqual(countsOf(again), { created: 0, updated: 0, unchanged: 11, invitations: 0 });
  assert.equal(again.body.id, null);
});

test('a double click imports once', async () => {
  const { commit, lots } = await newBuilding();
  const replies = await Promise.all([commit(fixture('tilleuls.csv')), commit(fixture('tilleuls.csv'))]);
  assert.deepEqual(replies.map(({ body }) => body.created).sort(), [0, 11]);
  assert.deepEqual(
    (await lots()).map(({ access }) => access),
    Array(11).fill('none'),
  );
});

test("one problem stops all of it, and each is worded in the reader's language", async () => {
  const { preview, commit, lots } = await newBuilding();
  const { status, body } = await commit(fixture('mistakes.csv'), { invite: true });
  assert.deepEqual([status, body.code, await lots()], [400, 'import_has_problems', []]);

  const { problems, unknownTypes } = (await preview(fixture('mistakes.csv'))).body;
  assert.deepEqual(
    problems.map(({ row }) => row),
    [3, 4, 5, 6],
  );
  assert.match(problems[0].message, /Le lot 1 figure déjà à la ligne 2/);
  assert.deepEqual(unknownTypes, ['Péniche']);
});

test('a missing type is asked for', async () => {
  const { preview, commit, lots } = await newBuilding();
  const file = 'Lot;Type;Tantièmes\n1;Cave;10\n2;;20';
  assert.equal((await preview(file)).body.untypedCount, 1);
  assert.deepEqual((await commit(file)).body.fields, { defaultType: 'required' });
  await commit(file, { defaultType: 'parking' });
  assert.deepEqual(
    (await lots()).map(({ type }) => type),
    ['cellar', 'parking'],
  );
});

test('importing again updates what the file gives and erases nothing else', async () => {
  const { preview, commit, lots } = await newBuilding();
  await commit('Lot;Type;Étage;Tantièmes;Clé : Ascenseur;Clé : Eau;Nom\n007;T2;3;10;4;6;Paul Témoin\n8;Cave;;1;;;');
  const [before] = await lots();
  const file = 'Lot;Tantièmes;Tantièmes ASCENSEUR;Nom\n7;12;5;TEMOIN Paul (Monsieur)';

  assert.deepEqual(
    (await preview(file)).body.warnings.map(({ code, value }) => [code, value]),
    [['absentLots', '8']],
  );
  assert.equal((await commit(file)).body.updated, 1);
  const [after7, after8] = await lots();
  assert.deepEqual(after7, { ...before, shares: 12, keys: { Ascenseur: 5, Eau: 6 } });
  assert.equal(after8.number, '8');
});

test('an old file neither undoes a sale nor lets the seller back in', async () => {
  const { preview, commit, lots } = await newBuilding();
  const named = 'Lot;Type;Tantièmes;Nom;Mail\n1;T2;10;Paul Vendeur;vendeur@example.com';
  await commit(named, { invite: true });
  const seller = await t.as('vendeur@example.com');
  const [{ id }] = await lots();
  await t.staff.ok.post(`/lots/${id}/sales`, { saleDate: parisDateOf(t.clock.now()), ownerName: 'Zoé Acheteuse' });

  for (const [file, code] of [
    [named, 'ownerChanged'],
    ['Lot;Tantièmes;Mail\n1;10;vendeur@example.com', 'unnamedOwner'],
  ]) {
    assert.deepEqual(
      (await preview(file)).body.warnings.map((warning) => [warning.row, warning.code]),
      [[2, code]],
    );
    assert.equal((await commit(file, { invite: true })).body.invitations, 0);
  }
  assert.equal((await lots())[0].ownerName, 'Zoé Acheteuse');
  assert.equal((await seller.get(`/lots/${id}`)).status, 404);
});

test('someone whose invitation was revoked is not invited again by a file', async () => {
  const { commit } = await newBuilding();
  const file = 'Lot;Type;Tantièmes;Nom;Mail\n1;T2;10;Paul Témoin;erreur@example.com';
  await commit(file, { invite: true });
  const { items } = await t.staff.ok.get('/invitations?email=erreur');
  await t.staff.ok.post(`/invitations/${items[0].id}/revoke`);
  assert.equal((await commit(file, { invite: true })).body.invitations, 0);
});

test('an oversized file and bad options are refused', async () => {
  const { preview } = await newBuilding();
  assert.equal((await preview(Buffer.alloc(IMPORT_LIMITS.fileBytes + 1, 'a'))).status, 413);
  assert.deepEqual((await preview('Lot', { roles: ['price'] })).body.fields, { options: 'invalid' });
});

test('confirming does what the preview showed, or is refused; a lost reply is answered again', async () => {
  const { preview, commit, lots } = await newBuilding();
  await commit('Lot;Type;Tantièmes\n1;Cave;10');
  const file = 'Lot;Type;Tantièmes\n1;Cave;12\n2;Cave;20';
  const seen = async () => ({ plan: (await preview(file)).body.plan });
  const stale = await seen();
  await t.staff.ok.patch(`/lots/${(await lots())[0].id}`, { shares: 11 });
  const before = await dumpTables(t.db);
  const refused = await commit(file, { seen: stale });
  assert.deepEqual([refused.status, refused.body.code], [409, 'import_changed']);
  assert.deepEqual(await dumpTables(t.db), before);

  const options = { id: randomUUID(), seen: await seen() };
  const first = await commit(file, options);
  assert.deepEqual(countsOf(first), { created: 1, updated: 1, unchanged: 0, invitations: 0 });
  assert.deepEqual((await commit(file, options)).body, first.body);
  assert.equal((await commit(file, { ...options, invite: true })).body.code, 'already_saved');
});

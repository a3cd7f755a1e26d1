import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { assertBooksAgree } from '#test/support/books.js';
import { startFromFirstRelease } from '#test/support/firstRelease.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

const keysOf = async (buildingId) => (await t.staff.ok.get(`/buildings/${buildingId}`)).keys;
const draftOf = (buildingId, key, amountCents = 40_000) => ({
  buildingId,
  label: 'Charges',
  dueDate: '2099-04-01',
  lines: [{ key, amountCents }],
});

async function buildingWithLift() {
  const lot = await t.createLot({ keys: { Ascenseur: 0.1, Eau: 5 } });
  const { buildingId } = lot;
  await t.createLot({ buildingId, keys: { Ascenseur: 0.2 } });
  await t.createLot({ buildingId, keys: { Ascenseur: 0 } });
  await t.staff.ok.post('/call-batches', draftOf(buildingId, 'Ascenseur', 300));
  const [lift] = await keysOf(buildingId);
  const breakdown = async () => (await t.staff.ok.get(`/calls?lotId=${lot.id}`)).items[0].breakdown;
  const lotKeys = async () => (await t.staff.ok.get(`/lots/${lot.id}`)).keys;
  return { lot, buildingId, lift, path: `/cost-keys/${lift.id}`, breakdown, lotKeys };
}
const ISSUED = [{ label: '', key: 'Ascenseur', totalCents: 300, shares: 0.1, totalShares: 0.3, amountCents: 100 }];

test('a renamed key keeps its id and shares, in its building alone, and issued calls keep the old name', async () => {
  const [{ buildingId, lift, path, breakdown, lotKeys }, other] = [await buildingWithLift(), await buildingWithLift()];
  const rename = { name: ' Ascenseur A ', seen: { name: 'Ascenseur' } };
  await t.staff.ok.patch(path, rename);
  await t.staff.ok.patch(path, rename);

  assert.deepEqual((await keysOf(buildingId))[0], { id: lift.id, name: 'Ascenseur A', totalShares: 0.3, lotCount: 2 });
  assert.deepEqual(await lotKeys(), { 'Ascenseur A': 0.1, Eau: 5 });
  assert.deepEqual(await other.lotKeys(), { Ascenseur: 0.1, Eau: 5 });
  assert.deepEqual(await breakdown(), ISSUED);
  assert.equal((await t.staff.ok.post('/call-batches/preview', draftOf(buildingId, 'Ascenseur A'))).callCount, 2);

  for (const [changes, code] of [
    [{ name: 'EAU' }, 'key_name_taken'],
    [{ name: 'General' }, 'invalid'],
    [{ name: ' ' }, 'invalid'],
    [{ name: 'Monte-charge', seen: { name: 'Ascenseur' } }, 'changed_meanwhile'],
  ]) {
    assert.equal((await t.staff.patch(path, changes)).body.code, code);
  }
});

test('a key is removed from every lot, unless it has changed or a record refers to it', async () => {
  const { buildingId, lift, path, breakdown, lotKeys } = await buildingWithLift();
  await sql`create table plans (key_id uuid references cost_keys)`.execute(t.db);
  await sql`insert into plans values (${lift.id})`.execute(t.db);
  assert.equal((await t.staff.ok.get(path)).isInUse, true);
  assert.equal((await t.staff.delete(path)).body.code, 'key_in_use');
  await sql`drop table plans`.execute(t.db);
  assert.deepEqual((await t.staff.delete(`${path}?seenTotalShares=0.2`)).body.current, { totalShares: 0.3 });

  await t.staff.ok.delete(`${path}?seenTotalShares=0.3`);
  assert.deepEqual(await lotKeys(), { Eau: 5 });
  assert.deepEqual(
    (await keysOf(buildingId)).map(({ name }) => name),
    ['Eau'],
  );
  assert.deepEqual(await breakdown(), ISSUED);
  assert.equal((await t.staff.post('/call-batches', draftOf(buildingId, 'Ascenseur'))).body.code, 'empty_share_key');
});

test('a key outlives its last share, and keeps its spelling', async () => {
  const lot = await t.createLot({ keys: { Eau: 5 } });
  const [water] = await keysOf(lot.buildingId);
  await t.staff.ok.patch(`/lots/${lot.id}`, { keys: [] });
  assert.deepEqual(await keysOf(lot.buildingId), [{ ...water, totalShares: 0, lotCount: 0 }]);
  const { keys } = await t.staff.ok.patch(`/lots/${lot.id}`, { keys: [{ name: 'EAU', shares: 5 }] });
  assert.deepEqual([keys, await keysOf(lot.buildingId)], [{ Eau: 5 }, [water]]);
});

test('four decimals are kept and printed, and a fifth is refused', async () => {
  const lot = await t.createLot();
  await t.createLot({ buildingId: lot.buildingId, shares: 0.5 });
  const path = `/lots/${lot.id}`;
  assert.deepEqual((await t.staff.patch(path, { shares: 1.00005 })).body.fields, { shares: 'too_many_decimals:4' });
  const keys = [{ name: 'Eau', shares: 1e-7 }];
  assert.deepEqual((await t.staff.patch(path, { keys })).body.fields, { keys: 'too_many_decimals:4' });

  await t.staff.ok.patch(path, { shares: 12.0625 });
  const owner = await t.createOwner({ lots: [lot] });
  const { shares, totalShares } = await owner.ok.get(path);
  assert.deepEqual([shares, totalShares, (await owner.ok.get('/home')).lots[0].shares], [12.0625, 12.5625, 12.0625]);
  await t.staff.ok.post('/call-batches', draftOf(lot.buildingId, 'general'));
  const [call] = (await owner.ok.get('/calls')).items;
  assert.match(String(await readPdf(await owner.ok.get(`/calls/${call.id}/notice`))), /12,0625 \/ 12,5625/);
});

test('a file with decimal shares is imported, and splits to the cent', async () => {
  const { id } = await t.createBuilding();
  const content = readFileSync(
    new URL(import.meta.resolve('#server/features/imports/fixtures/owners/decimal-shares.csv')),
  );
  await t.staff.ok.upload(`/buildings/${id}/import`, { name: 'lots.csv', content });
  await t.staff.ok.post('/call-batches', draftOf(id, 'general', 100_001));
  const { items } = await t.staff.ok.get(`/calls?buildingId=${id}`);
  assert.deepEqual(
    items.map(({ amountCents, breakdown: [line] }) => [amountCents, line.shares, line.totalShares]),
    [
      [24_550, 245.5, 1000],
      [75_451, 754.5, 1000],
    ],
  );
  await assertBooksAgree(t.db);
});

test('the keys of release 1.0.0 become records', async (context) => {
  const { staff, written } = await startFromFirstRelease(context, async ({ db, buildingId, holding }) => {
    for (const keys of [{ Ascenseur: 30, Eau: 0 }, { Ascenseur: 10 }, {}]) {
      await db
        .updateTable('lots')
        .set({ keys })
        .where('id', '=', (await holding('Exemple')).lotId)
        .execute();
    }
    return buildingId;
  });
  const { totalShares, keys } = await staff.ok.get(`/buildings/${written}`);
  assert.deepEqual(
    [totalShares, ...keys.map((key) => [key.name, key.totalShares])],
    [30, ['Ascenseur', 40], ['Eau', 0]],
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_BATCH_LINES } from '#domain/accounting/callBatches.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

async function createBuilding() {
  const { id: buildingId } = await t.createBuilding();
  const lots = [
    await t.createLot({ buildingId, shares: 1, keys: { Ascenseur: 0 }, ownerName: 'Łucja Żółć' }),
    await t.createLot({ buildingId, shares: 1, keys: { Ascenseur: 30 } }),
    await t.createLot({ buildingId, shares: 1, keys: { Ascenseur: 10 } }),
    await t.createLot({ buildingId, shares: 0, keys: { Chauffage: 0 } }),
  ];
  const lines = [
    { key: 'general', amountCents: 10_000 },
    { key: 'Ascenseur', amountCents: 400, label: 'Entretien' },
  ];
  return { lots, draft: { buildingId, label: 'Charges du 2e trimestre', dueDate: '2099-04-01', lines } };
}
const callsOf = async (buildingId) => (await t.staff.ok.get(`/calls?buildingId=${buildingId}`)).items;

test('the preview splits each line on its key, and issues nothing', async () => {
  const { draft } = await createBuilding();
  const { lots, totalCents, callCount, hasTwin } = await t.staff.ok.post('/call-batches/preview', draft);
  assert.deepEqual(
    lots.map(({ parts }) => parts),
    [
      [3334, 0],
      [3333, 300],
      [3333, 100],
      [0, 0],
    ],
  );
  assert.deepEqual([totalCents, callCount, hasTwin], [10_400, 3, false]);
  assert.deepEqual(await callsOf(draft.buildingId), []);
});

test('a double click issues once, a zero part gets no call, and the owner sees how theirs was reached', async () => {
  const { lots, draft } = await createBuilding();
  const owner = await t.createOwner({ lots: lots.slice(1) });
  const input = { id: randomUUID(), ...draft };
  const [first, second] = await Promise.all([
    t.staff.ok.post('/call-batches', input),
    t.staff.ok.post('/call-batches', input),
  ]);
  assert.deepEqual(first, second);
  assert.deepEqual([first.callCount, first.paidCents, first.unpaidCents], [3, 0, 10_400]);
  assert.deepEqual((await callsOf(draft.buildingId)).map(({ amountCents }) => amountCents).sort(), [3334, 3433, 3633]);

  assert.deepEqual((await owner.ok.get(`/calls?lotId=${lots[1].id}`)).items[0].breakdown, [
    { label: '', key: 'general', totalCents: 10_000, shares: 1, totalShares: 3, amountCents: 3333 },
    { label: 'Entretien', key: 'Ascenseur', totalCents: 400, shares: 30, totalShares: 40, amountCents: 300 },
  ]);
  assert.equal((await owner.ok.get('/notifications')).items.length, 1);
  assert.equal((await t.staff.ok.post('/call-batches/preview', draft)).hasTwin, true);
});

test('each line of a call keeps its nature, and the call has the one that they share', async () => {
  const naturesOf = async (...natures) => {
    const { lots, draft } = await createBuilding();
    const lines = draft.lines.map((line, index) => ({ ...line, nature: natures[index] }));
    await t.staff.ok.post('/call-batches', { ...draft, lines });
    const [call] = (await t.staff.ok.get(`/calls?lotId=${lots[1].id}`)).items;
    return [call, ...call.breakdown].map(({ nature }) => nature);
  };
  assert.deepEqual(await naturesOf('works', 'works'), ['works', 'works', 'works']);
  assert.deepEqual(await naturesOf('budget', 'worksFund'), ['other', 'budget', 'worksFund']);
  assert.deepEqual(await naturesOf('budget'), ['other', 'budget', undefined]);
});

test('nothing is issued on an unknown key, a bad amount, or shares that changed after the preview', async () => {
  const { lots, draft } = await createBuilding();
  const refusal = async (changes) => (await t.staff.post('/call-batches', { ...draft, ...changes })).body.code;
  for (const key of ['Chauffage', 'constructor']) {
    assert.equal(await refusal({ lines: [...draft.lines, { key, amountCents: 100 }] }), 'empty_share_key');
  }
  assert.equal(await refusal({ lines: [{ key: 'general', amountCents: -1 }] }), 'invalid');
  assert.equal(await refusal({ lines: [] }), 'invalid');

  const { fingerprint } = await t.staff.ok.post('/call-batches/preview', draft);
  await t.db.updateTable('lots').set({ shares: 2 }).where('id', '=', lots[0].id).execute();
  assert.equal(await refusal({ fingerprint }), 'preview_outdated');
  assert.deepEqual(await callsOf(draft.buildingId), []);
});

test('an owner downloads their notice, and staff print those that go by post', async () => {
  const { lots, draft } = await createBuilding();
  const owner = await t.createOwner({ lots: [lots[1]] });
  const { id } = await t.staff.ok.post('/call-batches', draft);
  const [call] = (await owner.ok.get('/calls')).items;

  const { reference } = await owner.ok.get(`/owner-accounts/${owner.lot.ownerAccountId}`);
  const [page] = await readPdf(await owner.ok.get(`/calls/${call.id}/notice`));
  for (const words of ['36,33 €', '1er avril 2099', '30 / 40', 'FR76 3000 6000 0112 3456 7890 189', reference]) {
    assert.ok(page.includes(words), `${words} is not in: ${page}`);
  }
  assert.equal((await readPdf(await t.staff.ok.get(`/call-batches/${id}/notices`))).length, 3);
  const byPost = await readPdf(await t.staff.ok.get(`/call-batches/${id}/notices?byPost=true`));
  assert.equal(byPost.length, 2);
  assert.ok(byPost.join().includes('Łucja Żółć'));
  assert.ok(!byPost.join().includes(reference));
});

test('a notice of any length names its owner’s reference on every page', async () => {
  const { lots, draft } = await createBuilding();
  const owner = await t.createOwner({ lots: [lots[1]] });
  const line = { label: 'Fonds de travaux', key: 'general', amountCents: 10_000 };
  const { reference } = await owner.ok.get(`/owner-accounts/${owner.lot.ownerAccountId}`);
  const pageCounts = new Set();
  for (let count = 5; count <= MAX_BATCH_LINES; count += 1) {
    const batch = await t.staff.ok.post('/call-batches', { ...draft, lines: Array(count).fill(line) });
    const [call] = (await owner.ok.get(`/calls?batchId=${batch.id}`)).items;
    const pages = await readPdf(await owner.ok.get(`/calls/${call.id}/notice`));
    for (const page of pages.slice(1)) assert.ok(page.includes(`${draft.label}, réf. ${reference} (suite)`), page);
    for (const page of pages) assert.equal(page.includes('Vos tantièmes'), page.includes(line.label), page);
    pageCounts.add(pages.length);
  }
  assert.deepEqual([...pageCounts], [1, 2]);
});

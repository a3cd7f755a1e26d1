import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pick from 'lodash/pick.js';
import { parse } from 'csv-parse/sync';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { totalOf } from '#domain/accounting/calls.js';
import { arrearsRows } from '#server/features/money/arrears/arrears.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { readAllPages } from '#test/support/records.js';
import { MAX_HOLDINGS_NAMED } from './owners.js';
import { previewCallHandOver } from './sale.js';

// The server is far from Paris, where it is often another day.
process.env.TZ = 'Pacific/Kiritimati';

const t = await startTestPortal({ now: '2027-11-10T12:00:00Z' });
const { ownerWithCalls, issue, issueBatch, enterCard, read, recordCheque, dayFromNow } = moneySteps(t);
after(() => t.stop());

const idsOf = (page) => page.items.map((call) => call.id);

test('a call is issued once, tells its owner, and refuses bad input by field', async () => {
  const owner = await t.createOwner();
  const id = randomUUID();
  const [call] = await Promise.all([issue(owner.lot, { id }), issue(owner.lot, { id })]);
  assert.deepEqual([call.status, call.amountCents, call.currency, call.lotId], ['open', 45_000, 'EUR', owner.lot.id]);
  assert.deepEqual(idsOf(await owner.ok.get('/calls')), [id]);
  assert.deepEqual(
    (await owner.ok.get('/notifications')).items.map((notice) => notice.targetId),
    [id],
  );

  const bad = await t.staff.post('/calls', { lotId: owner.lot.id, label: ' ', amountCents: 0, dueDate: '2027-12-01' });
  assert.deepEqual(bad.body.fields, { label: 'required', amountCents: 'invalid_amount' });
});

for (const [night, dueDate, midnight] of [
  ['a winter night', '2027-01-15', '2027-01-15T23:00:00Z'],
  ['the night the clocks go forward', '2027-03-27', '2027-03-27T23:00:00Z'],
  ['the night after', '2027-03-28', '2027-03-28T22:00:00Z'],
  ['the night the clocks go back', '2027-10-30', '2027-10-30T22:00:00Z'],
  ['the night after that', '2027-10-31', '2027-10-31T23:00:00Z'],
]) {
  test(`overdue turns at Paris midnight on ${night}, with no job run`, async (context) => {
    const owner = await t.createOwner();
    const call = await issue(owner.lot, { dueDate });
    const today = t.clock.now();
    context.after(() => {
      t.clock.set(today);
      // Going back to today is a jump forward, which would sign the staff out.
      return t.db.updateTable('sessions').set({ lastUsedAt: today }).execute();
    });
    async function seenAt(instant) {
      t.clock.freeze(instant);
      const arrears = await t.staff.ok.get(`/staff/arrears?buildingId=${call.buildingId}`);
      return [(await owner.ok.get(`/calls/${call.id}`)).status, arrears.totalCents];
    }
    assert.deepEqual(await seenAt(Date.parse(midnight) - 1), ['open', 0]);
    assert.deepEqual(await seenAt(midnight), ['overdue', 45_000]);
  });
}

test('lists page through every call, and find one by lot, owner or the wording of a bank statement', async () => {
  const buildingId = (await t.createBuilding()).id;
  const lot = await t.createLot({ buildingId, ownerName: 'Mme Lefèvre 100%' });
  const calls = [];
  for (const days of [1, 2, 3]) calls.push(await issue(lot, { dueDate: dayFromNow(days) }));
  await recordCheque([calls[1]]);
  await issue(await t.createLot({ buildingId }));
  const [first, second, third] = calls.map((call) => call.id);
  const list = (query) => t.staff.ok.get(`/calls?${new URLSearchParams(query)}`);

  const page = await list({ lotId: lot.id, limit: 2 });
  assert.deepEqual(
    [...idsOf(page), ...idsOf(await list({ lotId: lot.id, cursor: page.next }))],
    [third, second, first],
  );
  assert.deepEqual(idsOf(await list({ buildingId, unpaid: true, search: 'LEFEVRE' })), [first, third]);
  assert.deepEqual(idsOf(await list({ buildingId, search: '%' })), []);
  const wording = `VIR SEPA MME LEFEVRE ${calls[2].reference.replace('-', '').toLowerCase()}`;
  assert.deepEqual(idsOf(await list({ search: wording })), [third]);
});

test('a name alone finds calls in any building, in any word order, those of a seller too', async () => {
  const [kept, sold] = await Promise.all([1, 2].map(() => t.createLot({ ownerName: 'Éloïse Kerbrat' })));
  const calls = [await issue(sold, { dueDate: dayFromNow(-5) }), await issue(kept)];
  await t.staff.ok.post(`/lots/${sold.id}/sales`, { ownerName: 'Acheteur Exemple', saleDate: dayFromNow(0) });
  const found = await t.staff.ok.get('/calls?unpaid=true&search=KERBRAT+ELOI');
  assert.deepEqual(idsOf(found), idsOf({ items: calls }));
  assert.deepEqual(idsOf(await (await t.createOwner()).ok.get('/calls?search=kerbrat')), []);
});

test('a name that too many lots bear is said to be too broad, and a building narrows it', async () => {
  const buildingId = (await t.createBuilding()).id;
  const addLot = () => t.createLot({ buildingId, ownerName: 'Foncière Omniprésente' });
  const call = await issue(await addLot());
  for (let count = 1; count < MAX_HOLDINGS_NAMED; count += 1) await addLot();
  const path = '/calls?search=omnipresente';
  assert.deepEqual(idsOf(await t.staff.ok.get(path)), [call.id]);

  await addLot();
  assert.deepEqual(await t.staff.ok.get(path), { items: [], next: null, isTooBroad: true });
  assert.deepEqual(idsOf(await t.staff.ok.get(`${path}&buildingId=${buildingId}`)), [call.id]);
  assert.deepEqual(await (await t.createOwner()).ok.get(path), { items: [], next: null });
});

test("a batch's calls come in the order of the lots, across pages", async () => {
  const buildingId = (await t.createBuilding()).id;
  const lots = [];
  for (let count = 0; count < 6; count += 1) lots.push(await t.createLot({ buildingId }));
  const batchId = await issueBatch(lots);
  for (const unpaid of [true, false]) {
    const path = `/calls?batchId=${batchId}&unpaid=${unpaid}&limit=3`;
    const first = await t.staff.ok.get(path);
    const second = await t.staff.ok.get(`${path}&cursor=${first.next}`);
    assert.deepEqual(
      [...first.items, ...second.items].map((call) => call.lotId),
      idsOf({ items: lots }),
    );
  }
  assert.equal((await t.staff.ok.get(`/calls?batchId=${batchId}&search=${lots[0].number}`)).items[0].lotId, lots[0].id);
});

test('arrears go by due date whatever the status, by building and by owner', async () => {
  const buildingId = (await t.createBuilding()).id;
  const [flat, shop] = await Promise.all(
    ['Martin', 'SCI Horizon'].map((ownerName) => t.createLot({ buildingId, ownerName })),
  );
  const cellar = await t.createLot({ sameOwnerAs: flat });
  const owner = await t.createOwner({ lots: [flat, cellar] });
  const late = (lot, amountCents) => issue(lot, { amountCents, dueDate: dayFromNow(-5) });
  await enterCard(await owner.ok.post(`/calls/${(await late(flat, 45_001)).id}/pay`), TEST_CARDS.declined);
  await owner.ok.post(`/calls/${(await late(cellar, 1250)).id}/pay`);
  await late(shop, 99);
  await recordCheque([await late(shop, 7000)]);
  await issue(shop, { dueDate: dayFromNow(0) });

  const { items, totalCents, callCount } = await t.staff.ok.get(`/staff/arrears?buildingId=${buildingId}`);
  assert.deepEqual([totalCents, callCount], [46_350, 3]);
  assert.deepEqual(
    items.map((row) => [row.name, row.totalCents, row.lotNumbers.length]),
    [
      ['Martin', 46_251, 2],
      ['SCI Horizon', 99, 1],
    ],
  );
  const firm = await t.staff.ok.get('/staff/arrears');
  assert.equal(firm.items.find((row) => row.id === buildingId).totalCents, 46_350);
  assert.equal(
    firm.totalCents,
    firm.items.reduce((sum, row) => sum + row.totalCents, 0),
  );
});

test('a name alone never joins two lots in arrears, and each row opens its own calls', async () => {
  const buildingId = (await t.createBuilding()).id;
  const names = ['Martin', 'Martin', 'Martin', 'Martin', 'Martin', '', '', 'Martinez'];
  const lots = await Promise.all(names.map((ownerName) => t.createLot({ buildingId, ownerName })));
  lots.splice(3, 0, await t.createLot({ sameOwnerAs: lots[2] }));
  const elsewhere = await t.createLot({ ownerName: 'Martin' });
  await t.createOwner({ lots: [lots[0], elsewhere] });
  await t.createOwner({ lots: [lots[1]] });
  await t.staff.ok.post('/invitations', { email: 'third.martin@example.com', lotIds: [lots[2].id, lots[3].id] });
  const late = (lot, index) => issue(lot, { amountCents: 2 ** index, dueDate: dayFromNow(-5) });
  await Promise.all([...lots, elsewhere].map(late));

  const rows = await readAllPages(t.staff, `/staff/arrears?buildingId=${buildingId}`);
  assert.deepEqual(
    rows.map((row) => row.totalCents),
    [256, 128, 64, 32, 16, 4 + 8, 2, 1],
  );
  for (const row of rows) {
    assert.equal(totalOf(await readAllPages(t.staff, `/calls?ownerOf=${row.id}`)), row.totalCents);
  }
});

test("the firm's arrears export lists every late call by building, in two queries", async () => {
  for (const name of ['Zénith', 'Acacias', 'Mimosas']) {
    await issue(await t.createLot({ buildingId: (await t.createBuilding({ name })).id }), { dueDate: dayFromNow(-5) });
  }
  let queryCount = 0;
  const db = t.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queryCount += 1;
      return result;
    },
  });
  const names = [];
  for await (const [name] of arrearsRows({ ...t.portal, db }, String)) names.push(name);

  assert.equal(names.length - 1, (await t.staff.ok.get('/staff/arrears')).callCount);
  assert.deepEqual(
    names.filter((name) => /^[AMZ]/.test(name)),
    ['Acacias', 'Mimosas', 'Zénith'],
  );
  assert.equal(queryCount, 2);
});

test('the export opens in French Excel, and no cell can act as a formula', async () => {
  const names = ['=HYPERLINK("http://example.com")', '+33', '-2+3', '@SUM(A1)', '\t=1', 'Hélène; "Léa"\n=1'];
  const buildingId = (await t.createBuilding()).id;
  for (const ownerName of names) {
    await issue(await t.createLot({ buildingId, ownerName }), { amountCents: 123_405, dueDate: '2027-11-01' });
  }
  const file = await t.staff.ok.get(`/staff/arrears/export?buildingId=${buildingId}`);
  assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);

  const rows = parse(file, { bom: true, delimiter: ';', columns: true });
  assert.deepEqual(rows.map((row) => row['Copropriétaire'].replace(/^'/, '')).sort(), names.toSorted());
  assert.deepEqual(
    [rows[0]['Échéance'], rows[0]['Jours de retard'], rows[0]['Montant (€)']],
    ['01/11/2027', '9', '1234,05'],
  );
  for (const cell of rows.flatMap(Object.values)) assert.doesNotMatch(cell, /^[=+\-@\t\r]/);
});

test('an export longer than one query has every row once', async () => {
  const lot = await t.createLot();
  const call = { ...pick(lot, 'ownerAccountId', 'holdingId', 'buildingId'), amountCents: 100, label: 'Charges' };
  await t.db
    .insertInto('calls')
    .values(Array(4500).fill({ ...call, dueDate: dayFromNow(-1), createdAt: t.clock.now() }))
    .execute();
  const file = await t.staff.ok.get(`/staff/arrears/export?buildingId=${lot.buildingId}`);
  assert.equal(parse(file, { bom: true, delimiter: ';', from_line: 2 }).length, 4500);
});

test("a sale waits for a processing call, then passes on later calls without the seller's decline", async () => {
  const { owner, call } = await ownerWithCalls();
  const debt = await issue(owner.lot, { dueDate: dayFromNow(-1), amountCents: 100 });
  const saleDate = dayFromNow(0);
  const sell = () => t.staff.post(`/lots/${owner.lot.id}/sales`, { ownerName: 'Acheteur Exemple', saleDate });

  const started = await owner.ok.post(`/calls/${call.id}/pay`);
  assert.equal((await sell()).status, 409);
  await enterCard(started, TEST_CARDS.declined);
  const preview = await previewCallHandOver(t.db, [owner.lot.holdingId], saleDate);
  assert.deepEqual([preview.passingCents, preview.stayingCents], [45_000, 100]);

  await sell();
  const passed = await read(call);
  assert.deepEqual([passed.ownerName, passed.status, passed.decline], ['Acheteur Exemple', 'open', null]);
  assert.equal((await read(debt)).ownerName, debt.ownerName);
});

test("a sale at the same moment as a Pay, a cheque and a new call leaves nothing with the seller that is the buyer's", async () => {
  for (let round = 0; round < 12; round += 1) {
    const { owner, call } = await ownerWithCalls();
    const other = await issue(owner.lot);
    const later = async (send) => {
      for (let turn = 0; turn < round % 4; turn += 1) await t.staff.get('/me');
      return send();
    };
    const replies = await Promise.all([
      t.staff.post(`/lots/${owner.lot.id}/sales`, { saleDate: dayFromNow(0), ownerName: 'Acquéreur' }),
      later(() => owner.post(`/calls/${call.id}/pay`)),
      later(() => recordCheque([other])),
      later(() =>
        t.staff.post('/calls', { lotId: owner.lot.id, label: 'Badge', amountCents: 100, dueDate: dayFromNow(5) }),
      ),
    ]);
    const [sale, pay] = replies.map((reply) => reply.status);
    for (const { status, body } of replies) assert.ok(status < 500, body.message);
    assert.deepEqual([sale, pay], sale === 201 ? [201, 404] : [409, 200]);

    const { items } = await t.staff.ok.get(`/calls?lotId=${owner.lot.id}&unpaid=true`);
    for (const { ownerName } of items) assert.equal(ownerName === 'Acquéreur', sale === 201);
  }
});

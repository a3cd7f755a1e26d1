import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => assertBooksAgree(t.db).finally(() => t.stop()));
const { dayFromNow, issue, issueBatch } = moneySteps(t);

const ADDRESS = { lines: ['3 rue des Essais'], postcode: '01000', city: 'Bourg-en-Bresse', country: null };
const pathOf = (lot) => `/owner-accounts/${lot.ownerAccountId}`;
const sell = (lot, days = 0) =>
  t.staff.ok.post(`${pathOf(lot)}/sales`, { lotIds: [lot.id], saleDate: dayFromNow(days), ownerName: 'Zoé' });
const cancel = (sale) => t.staff.post(`/sales/${sale.id}/cancellation`, {});

async function twoLots() {
  const flat = await t.createLot();
  return [flat, await t.createLot({ sameOwnerAs: flat })];
}

async function invite(lots) {
  const email = `${randomUUID()}@example.com`;
  await t.staff.ok.post('/invitations', { email, lotIds: lots.map(({ id }) => id) });
  return email;
}

test('a sale gives neither the notices nor the statement to someone invited to the remaining lot alone', async () => {
  const [flat, cellar] = await twoLots();
  const emails = [await invite([cellar]), await invite([flat, cellar])];
  await sell(flat);
  emails.push(await invite([cellar]));
  await issue(cellar);
  const [{ mails }] = (await t.staff.ok.get(`/notices?ownerAccountId=${cellar.ownerAccountId}`)).items;
  const sights = [];
  for (const email of emails) {
    const { items } = await (await t.as(email)).ok.get('/owner-accounts');
    sights.push([mails.some((mail) => mail.email === email), items.length]);
  }
  assert.deepEqual(sights, [
    [false, 0],
    [true, 1],
    [true, 1],
  ]);
});

test('a notice on the pile leaves out what a sale has passed on, until that sale is cancelled', async () => {
  const [flat, cellar] = await twoLots();
  await issue(flat, { amountCents: 7000, dueDate: dayFromNow(5) });
  const batchId = await issueBatch([flat, cellar]);
  await t.drain();
  async function print() {
    const [page] = await readPdf(await t.staff.ok.get(`/notice-pile/file?batchId=${batchId}`));
    const [{ amountCents }] = (await t.staff.ok.get(`/notices?batchId=${batchId}`)).items;
    return [page.match(/Charges générales/g).length, amountCents, page.match(/Total à régler .*? ([\d,]+) €/)[1]];
  }
  const sale = await sell(flat);
  assert.deepEqual(await print(), [1, 10_000, '100,00']);
  await cancel(sale);
  assert.deepEqual(await print(), [2, 20_000, '270,00']);
});

test('a notice says which of its lines is for the works fund', async () => {
  const { buildingId } = await t.createLot();
  const lines = [
    { key: 'general', nature: 'budget', amountCents: 9000 },
    { key: 'general', nature: 'worksFund', amountCents: 1000 },
  ];
  const { id } = await t.staff.ok.post('/call-batches', { buildingId, label: 'T1', dueDate: dayFromNow(9), lines });
  const [page] = await readPdf(await t.staff.ok.get(`/notice-pile/file?batchId=${id}`));
  assert.match(page, /\d Charges générales 90,00 €.* Fonds de travaux · Charges générales 10,00 €/);
});

test('a sale is not cancelled under an adjustment that charged the buyer for its lots', async () => {
  const [flat] = await twoLots();
  const sale = await sell(flat, -5);
  const adjust = (days) =>
    t.staff.ok.post('/adjustments', {
      ...{ buildingId: flat.buildingId, label: `Régularisation ${days}`, approvedOn: dayFromNow(days) },
      ...{ dueDate: dayFromNow(9), lines: [{ key: 'general', amountCents: 6000 }] },
    });
  await adjust(-6);
  const { id } = await adjust(-5);
  assert.deepEqual((await cancel(sale)).body.current?.obstacles, ['adjusted']);
  await t.staff.ok.post(`/call-batches/${id}/withdraw`, { reason: 'Vente saisie par erreur' });
  assert.equal((await cancel(sale)).status, 200);
  await adjust(-5);
  assert.equal((await t.staff.ok.get(pathOf(flat))).balanceCents, 12_000);
});

for (const [title, overtake] of Object.entries({
  'its debt was paid, though the owner is merged with another debtor': async ([paid, other]) => {
    await t.staff.ok.post(`${pathOf(paid)}/receipts`, { amountCents: 45_000, method: 'cheque' });
    await t.staff.ok.post(`${pathOf(other)}/merges`, { otherIds: [paid.ownerAccountId] });
  },
  'its building is archived': ([lot]) => t.staff.ok.put(`/buildings/${lot.buildingId}/archive`),
})) {
  test(`a formal demand is not printed once ${title}`, async () => {
    const first = await t.createLot();
    const { buildingId, ownerAccountId } = first;
    const lots = [first, await t.createLot({ buildingId })];
    for (const lot of lots) await issue(lot, { dueDate: dayFromNow(-40) });
    await t.staff.ok.patch(pathOf(first), { address: ADDRESS });
    const chase = { step: 'demand', owners: [{ id: ownerAccountId }] };
    await t.staff.ok.post(`/buildings/${buildingId}/chase-letters`, chase);
    await overtake(lots);
    assert.equal((await t.staff.get(`/chase-letters/pile?buildingId=${buildingId}`)).body.code, 'no_letter_to_post');
  });
}

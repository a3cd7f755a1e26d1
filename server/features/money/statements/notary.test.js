import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { issue, dayFromNow } = moneySteps(t);
after(() => t.stop());

test('a notary is told what a seller owed on a day, by lot and nature, whatever has happened since', async () => {
  const flat = await t.createLot({ number: '12', ownerName: 'Zoé Témoin' });
  const cellar = await t.createLot({ number: '40', sameOwnerAs: flat });
  const path = `/owner-accounts/${flat.ownerAccountId}`;
  const call = (lot, nature, amountCents, days) => issue(lot, { nature, amountCents, dueDate: dayFromNow(days) });
  const receive = (amountCents, days) =>
    t.staff.ok.post(`${path}/receipts`, { amountCents, method: 'cheque', date: dayFromNow(days) });
  await call(flat, 'worksFund', 5000, -90);
  await receive(5000, -80);
  await call(flat, 'budget', 77_064, -60);
  await call(flat, 'budget', 1000, -50);
  await call(cellar, 'works', 12_000, -50);
  const mistake = await call(cellar, 'worksFund', 900, -40);
  await call(flat, 'budget', 33_300, 30);
  await receive(30_000, -30);
  await receive(47_064, -5);
  await t.staff.ok.post(`/calls/${mistake.id}/withdraw`, { reason: 'Erreur' });
  await t.staff.ok.post(`/lots/${flat.id}/sales`, { ownerName: 'Acheteur', saleDate: dayFromNow(-2) });
  await assertBooksAgree(t.db);

  const printed = async (days) =>
    (await readPdf(await t.staff.ok.get(`${path}/notary-statement?date=${dayFromNow(days)}`))).join(' ');
  const before = await printed(-10);
  assert.match(
    before,
    /Montant 12 \D+ 780,64 € 40 \D+ 120,00 € 40 \D+ 9,00 € Total \D+ 909,64 € À déduire\D+300,00 € Solde 609,64 €/,
  );
  assert.match(before, /Part du lot 12 50,00 € 40 0,00 €/);
  const afterSale = await printed(40);
  assert.match(afterSale, /Date à venir.* Montant 12 \D+ 10,00 € 40 \D+ 120,00 € Solde 130,00 €/);
  assert.match(afterSale, /12 \(vendu le [^)]+\) 50,00 €/);
  assert.doesNotMatch(afterSale, /Acheteur/);
  assert.match(await printed(-70), /Aucun appel exigible ne reste impayé/);
  assert.equal((await t.staff.get(`${path}/notary-statement?date=2027-02-30`)).status, 400);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { issue, issueBatch, dayFromNow, recordCheque } = moneySteps(t);
const { mail } = t.standIns;
after(() => assertBooksAgree(t.db).finally(() => t.stop()));

const newEmail = () => `${randomUUID()}@example.com`;
const setAccount = ({ ownerAccountId }, values) =>
  t.db.updateTable('ownerAccounts').set(values).where('id', '=', ownerAccountId).execute();
const noticesOf = async ({ ownerAccountId }) =>
  (await t.staff.ok.get(`/notices?ownerAccountId=${ownerAccountId}`)).items;
const cancellationsOf = async (lot) =>
  (await noticesOf(lot)).filter((one) => one.isCancellation).map(({ status, amountCents }) => [status, amountCents]);
const textOf = async (path) => (await readPdf(await t.staff.ok.get(path))).join(' ');
const withdraw = (path, values) => t.staff.ok.post(`${path}/withdraw`, { reason: 'Motif interne', ...values });

async function createLots(...ownerNames) {
  const { id: buildingId } = await t.createBuilding();
  const lots = [];
  for (const ownerName of ownerNames) {
    lots.push(await t.createLot({ buildingId, ownerName, sameOwnerAs: lots[ownerNames.indexOf(ownerName)] }));
  }
  return lots;
}

async function mailsAfter(email, act) {
  assert.deepEqual(await t.drain(), []);
  const { length } = mail.messagesTo(email);
  await act();
  assert.deepEqual(await t.drain(), []);
  return mail
    .messagesTo(email)
    .slice(length)
    .map((message) => ({
      text: `${message.subject} ${message.text}`.replace(/\s+/g, ' '),
      fileCount: mail.attachmentsOf(message).length,
    }));
}

test('a cancelled batch is announced the way that it was, once to each owner whose notice left', async () => {
  const lots = await createLots('Double', 'Double', 'Second compte', 'Posté', 'Jamais parti');
  const [double, , , posted, unsent] = lots;
  const owner = await t.createOwner({ lots: lots.slice(0, 3) });
  await issue(double, { amountCents: 7_064, dueDate: dayFromNow(-30) });
  const batchId = await issueBatch(lots);
  await t.staff.ok.patch(`/notices/${(await noticesOf(posted))[0].id}`, { isPosted: true });
  await setAccount(posted, { email: newEmail() });

  const [message, ...others] = await mailsAfter(owner.user.email, () => withdraw(`/call-batches/${batchId}`));
  assert.deepEqual([message.fileCount, others], [2, []]);
  assert.match(message.text, /^Avis d’annulation – Ravalement.*[-−]200,00 € .* 270,64 € Total à régler .*? : 70,64 €/);
  assert.doesNotMatch(message.text, /Motif interne/);
  assert.deepEqual(await Promise.all([double, posted, unsent].map(cancellationsOf)), [
    [['emailed', -20_000]],
    [['toPost', -10_000]],
    [],
  ]);
  assert.match(await textOf('/notice-pile/file'), /Avis d’annulation.*Ravalement [-−]100,00 € .* rien à régler/);
  assert.equal((await t.staff.ok.get(`/call-batches/${batchId}/notice-progress`)).total, 4);
});

test('an owner who never signed in learns that a call which they paid is credit', async () => {
  const [[lot], email] = [await createLots('M. Absent'), newEmail()];
  await setAccount(lot, { email });
  const call = await issue(lot);
  await recordCheque([call]);
  const mails = await mailsAfter(email, () => withdraw(`/calls/${call.id}`, { isPaidToo: true }));
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /rien à régler.*Il reste 450,00 €/);
  assert.match(await textOf(`/calls/${call.id}/notice`), /Avis d’appel de fonds/);
});

test('a cancellation follows a notice that is printed and still to go, and is withdrawn with it', async () => {
  const lots = await createLots('Mme Pile', 'Mme Pile', 'Mme Pile');
  const batchId = await issueBatch(lots);
  const [unprinted, first, second] = (await t.staff.ok.get(`/calls?buildingId=${lots[0].buildingId}`)).items;
  await withdraw(`/calls/${unprinted.id}`);
  assert.deepEqual(await cancellationsOf(lots[0]), []);
  await t.staff.ok.get(`/notice-pile/file?batchId=${batchId}`);
  await withdraw(`/calls/${first.id}`);
  assert.deepEqual(await cancellationsOf(lots[0]), [['toPost', -10_000]]);
  await withdraw(`/calls/${second.id}`);
  assert.deepEqual(await cancellationsOf(lots[0]), [['withdrawn', -10_000]]);
});

test('a correction sends a cancellation only to an owner whom it no longer calls', async () => {
  const lots = await createLots('A', 'B');
  for (const lot of lots) await setAccount(lot, { email: newEmail() });
  const batchId = await issueBatch(lots);
  await t.drain();
  const terms = { label: 'Ravalement', dueDate: dayFromNow(20), lines: [{ key: 'general', amountCents: 1 }] };
  await t.staff.ok.post(`/call-batches/${batchId}/correction`, { ...terms, reason: 'Devis' });
  await t.drain();
  assert.deepEqual((await Promise.all(lots.map(cancellationsOf))).flat(), [['emailed', -10_000]]);
  for (const lot of lots) assert.equal((await noticesOf(lot)).length, 2);
});

test('a cancelled adjustment takes back the credit that it announced, in one e-mail', async () => {
  const owner = await t.createOwner({ lots: await createLots('Mme Créditée') });
  await issue(owner.lot, { amountCents: 8000, dueDate: dayFromNow(-1) });
  const { id } = await t.staff.ok.post('/adjustments', {
    buildingId: owner.lot.buildingId,
    label: 'Exercice',
    approvedOn: dayFromNow(0),
    dueDate: dayFromNow(30),
    lines: [{ key: 'general', amountCents: -8000 }],
  });
  const mails = await mailsAfter(owner.user.email, () => withdraw(`/call-batches/${id}`));
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /^Avis d’annulation – Exercice.*Total à régler .*? : 80,00 €/);
});

test('a buyer gets the calls that pass to them in one e-mail, and is told if the sale is cancelled', async () => {
  const [[lot], email] = [await createLots('M. Vendeur'), newEmail()];
  await issue(lot, { amountCents: 77_064, dueDate: dayFromNow(-40) });
  await issue(lot, { amountCents: 10_000, dueDate: dayFromNow(10) });
  await issue(lot, { amountCents: 25_000, dueDate: dayFromNow(100) });
  const sale = { id: randomUUID(), lotIds: [lot.id], saleDate: dayFromNow(0), ownerName: 'Mme Acheteuse', email };
  const withFiles = async (act) => (await mailsAfter(email, act)).filter(({ fileCount }) => fileCount > 0);

  const sell = () => t.staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/sales`, sale);
  const sent = await withFiles(() => sell().then(sell));
  assert.deepEqual(
    sent.map(({ fileCount }) => fileCount),
    [2],
  );
  for (const total of ['100,00', '350,00']) assert.match(sent[0].text, new RegExp(`régler pour [^:]*: ${total}`));
  assert.doesNotMatch(sent[0].text, /770,64|Vendeur/);

  const cancelled = await withFiles(() => t.staff.ok.post(`/sales/${sale.id}/cancellation`, {}));
  assert.equal(cancelled.length, 1);
  assert.match(cancelled[0].text, /^Avis d’annulation.*[-−]350,00 € .* rien à régler/);
  assert.deepEqual(await cancellationsOf(lot), []);
});

test('a buyer who keeps other lots is told of a cancelled sale at their address of the day', async () => {
  const [sold, own] = await createLots('M. Vendeur', 'Mme Voisine');
  const [former, current] = [newEmail(), newEmail()];
  await setAccount(own, { email: former });
  await issue(sold);
  const draft = { lotIds: [sold.id], saleDate: dayFromNow(0), ownerAccountId: own.ownerAccountId };
  const sale = await t.staff.ok.post(`/owner-accounts/${sold.ownerAccountId}/sales`, draft);
  await t.drain();
  await setAccount(own, { email: current });
  assert.equal((await mailsAfter(current, () => t.staff.ok.post(`/sales/${sale.id}/cancellation`, {}))).length, 1);
  assert.equal(mail.messagesTo(former).length, 1);
});

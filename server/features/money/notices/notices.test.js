import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { postDifferences } from '#server/features/money/index.js';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';
import { readQrCode } from '#test/support/qrCode.js';

const t = await startTestPortal();
const { issue, issueBatch, dayFromNow } = moneySteps(t);
const { mail } = t.standIns;
afterEach(async () => {
  mail.faults.clear();
  await t.drain();
});
after(() => assertBooksAgree(t.db).finally(() => t.stop()));

const HOUR_MS = 3_600_000;
const ADDRESS = { lines: ['3 allée des Exemples'], postcode: '69003', city: 'Lyon', country: null };
let serial = 0;
const newEmail = () => `notice${(serial += 1)}@example.com`;
const setAccount = ({ ownerAccountId }, values) =>
  t.db.updateTable('ownerAccounts').set(values).where('id', '=', ownerAccountId).execute();
const callMailsTo = (email) =>
  mail.messagesTo(email).filter(({ subject }) => /appel de fonds|call for funds/i.test(subject));
const textOf = async (person, path) => (await readPdf(await person.ok.get(path))).join(' ');
const noticesOf = async ({ ownerAccountId }) =>
  (await t.staff.ok.get(`/notices?ownerAccountId=${ownerAccountId}`)).items;
const deliveryOf = async (lot) =>
  (await noticesOf(lot)).map(({ status, mails }) => [status, ...mails.map((one) => one.status)]);
const receive = ({ ownerAccountId }, amountCents) =>
  t.staff.ok.post(`/owner-accounts/${ownerAccountId}/receipts`, { amountCents, method: 'cheque', date: dayFromNow(0) });

async function createLots(...ownerNames) {
  const { id: buildingId } = await t.createBuilding({ accountHolder: 'SDC Les Érables' });
  const lots = [];
  for (const ownerName of ownerNames) {
    const sameOwnerAs = lots[ownerNames.indexOf(ownerName)];
    lots.push(await t.createLot({ buildingId, ownerName, sameOwnerAs }));
  }
  return lots;
}

async function lotWithEmail() {
  const [[lot], email] = [await createLots('M. Exemple'), newEmail()];
  await setAccount(lot, { email });
  return { lot, email };
}

test('an owner gets one e-mail for two lots, whatever their toggles, and its PDF stays as it was sent', async () => {
  const lots = await createLots('Mme Double', 'Mme Double', 'M. Voisin');
  const owner = await t.createOwner({ lots: lots.slice(0, 2) });
  await owner.ok.patch('/me', { notifPrefs: { ...owner.user.notifPrefs, payments: false } });
  await setAccount(owner.lot, { address: ADDRESS });
  await t.staff.ok.patch('/letterhead', { address: '8 rue du Cabinet' });
  await issue(owner.lot, { amountCents: 77_064, dueDate: dayFromNow(-30) });
  await issue(owner.lot, { amountCents: 500_000, dueDate: dayFromNow(200) });
  await receive(owner.lot, 30_000);
  await t.drain();
  const before = callMailsTo(owner.user.email).length;
  await issueBatch(lots);
  await t.drain();

  const [message, ...others] = callMailsTo(owner.user.email).slice(before);
  assert.deepEqual(others, []);
  const [{ content }] = mail.attachmentsOf(message);
  const { reference } = await owner.ok.get(`/owner-accounts/${owner.lot.ownerAccountId}`);
  const [page, ...more] = await readPdf(content);
  assert.deepEqual(more, []);
  for (const words of [
    'Mme Double 3 allée des Exemples 69003 Lyon',
    '8 rue du Cabinet',
    ...owner.lots.map(({ number }) => `${number} Charges générales 300,00 € 100 / 300 100,00 €`),
    'Montant de cet avis 200,00 € Solde antérieur 470,64 €',
    '670,64 €',
    `SDC Les Érables IBAN FR76 3000 6000 0112 3456 7890 189 Référence à rappeler ${reference}`,
    'par voie postale',
  ]) {
    assert.ok(page.includes(words), `${words} is not in: ${page}`);
  }
  assert.equal(
    await readQrCode(content),
    `BCD\n002\n1\nSCT\n\nSDC Les Érables\nFR7630006000011234567890189\nEUR670.64\n\n\n${reference}`,
  );

  await t.staff.ok.patch('/letterhead', { address: '1 place Nouvelle' });
  await t.staff.ok.patch(`/buildings/${owner.lot.buildingId}`, { name: 'Autre nom', accountHolder: 'Autre' });
  await setAccount(owner.lot, { name: 'Mme Autre', address: null });
  await receive(owner.lot, 67_064);
  const [notice] = (await owner.ok.get('/notices')).items;
  const call = (await owner.ok.get('/calls')).items.find(({ label }) => label === 'Ravalement');
  for (const person of [owner, t.staff]) {
    for (const path of [`/notices/${notice.id}/file`, `/calls/${call.id}/notice`]) {
      assert.ok(Buffer.from(content).equals(await person.ok.get(path)), path);
    }
  }
});

test('each owner is reached once, by the first way that they have', async () => {
  const lots = await createLots(
    'Own',
    'Member',
    'Member too',
    'Invited',
    'Half',
    'Half',
    'Post',
    'Unverified',
    'Other',
  );
  const [own, member, memberToo, invited, half, , post, unverified, other] = lots;
  const [ownEmail, invitedEmail, halfEmail] = [newEmail(), newEmail(), newEmail()];
  const ownMember = await t.createOwner({ lots: [own] });
  await setAccount(own, { email: ownEmail });
  await setAccount(other, { email: newEmail() });
  const twoAccounts = await t.createOwner({ lots: [member, memberToo], locale: 'en' });
  await t.staff.ok.post('/invitations', { email: invitedEmail, lotIds: [invited.id] });
  await t.staff.ok.post('/invitations', { email: halfEmail, lotIds: [half.id] });
  await setAccount(post, { email: newEmail(), delivery: 'post' });
  const { user } = await t.createOwner({ lots: [unverified] });
  await t.db.updateTable('users').set({ isEmailVerified: false }).where('id', '=', user.id).execute();

  const batchId = await issueBatch(lots);
  const progress = () => t.staff.ok.get(`/call-batches/${batchId}/notice-progress`);
  assert.deepEqual(await progress(), { total: 8, made: 0, sending: 5, emailed: 0, toPost: 3, posted: 0 });
  assert.deepEqual(await t.drain(), []);
  assert.deepEqual(await progress(), { total: 8, made: 8, sending: 0, emailed: 5, toPost: 3, posted: 0 });

  const attachmentsTo = (email) => callMailsTo(email).map((message) => mail.attachmentsOf(message).length);
  const emails = [ownEmail, ownMember.user.email, twoAccounts.user.email, invitedEmail, halfEmail];
  assert.deepEqual(emails.map(attachmentsTo), [[1], [0], [2], [1], []]);
  assert.match(callMailsTo(twoAccounts.user.email)[0].text, /Your 2 notices.*Total payable by/s);
  assert.equal((await twoAccounts.ok.get('/notifications')).items[0].kind, 'callIssued');
  const { items } = await t.staff.ok.get(`/notices?batchId=${batchId}&status=toPost`);
  assert.deepEqual(
    items.map(({ ownerName }) => ownerName),
    ['Half', 'Post', 'Unverified'],
  );
});

test('someone with one lot of two gets nothing of the whole account', async () => {
  const lots = await createLots('Indivision', 'Indivision');
  const partial = await t.createOwner({ lots: [lots[0]] });
  await setAccount(lots[0], { address: ADDRESS });
  await issue(lots[1], { amountCents: 77_064, dueDate: dayFromNow(-1) });
  await issueBatch(lots);
  const [{ id }] = await noticesOf(lots[0]);
  const { reference } = await t.staff.ok.get(`/owner-accounts/${lots[0].ownerAccountId}`);
  const [call] = (await partial.ok.get('/calls')).items;

  assert.deepEqual((await partial.ok.get('/notices')).items, []);
  assert.equal((await partial.get(`/notices/${id}/file`)).status, 404);
  const text = await textOf(partial, `/calls/${call.id}/notice`);
  assert.ok(text.includes('100,00 €') && text.includes(call.reference), text);
  for (const hidden of ['770,64', '200,00 € Solde', 'Solde', 'Lyon', reference])
    assert.ok(!text.includes(hidden), hidden);
});

test('a seller keeps their notice, and the buyer of its call sees none of it', async () => {
  const [lot] = await createLots('M. Vendeur');
  const seller = await t.createOwner({ lots: [lot] });
  await issue(lot, { amountCents: 77_064, dueDate: dayFromNow(-40) });
  const call = await issue(lot);
  await t.staff.ok.post(`/lots/${lot.id}/sales`, { saleDate: dayFromNow(0), ownerName: 'Mme Acheteuse' });
  const buyer = await t.createOwner({ lots: [lot] });

  const kept = (await seller.ok.get('/notices')).items.find(({ amountCents }) => amountCents === 45_000);
  assert.match(await textOf(seller, `/notices/${kept.id}/file`), /Solde antérieur 770,64 €/);
  assert.equal((await buyer.get(`/notices/${kept.id}/file`)).status, 404);
  assert.doesNotMatch(await textOf(buyer, `/calls/${call.id}/notice`), /770,64|Vendeur/);
});

test('a call that credit has settled asks for nothing, in the notice or the notification', async () => {
  const owner = await t.createOwner({ lots: await createLots('M. Avance') });
  await receive(owner.lot, 23_010);
  const call = await issue(owner.lot, { amountCents: 20_000 });
  const text = await textOf(owner, `/calls/${call.id}/notice`);
  assert.match(text, /en votre faveur [-−]230,10 € Vous n’avez rien à régler 0,00 € Il reste 30,10 €/);
  assert.doesNotMatch(text, /IBAN/);
  const told = (await owner.ok.get('/notifications')).items.filter(({ kind }) => kind === 'callIssued');
  assert.equal(told.length, 1);
  assert.match(told[0].body, /votre crédit/);
  assert.doesNotMatch(told[0].body, /à régler/);
});

test('with no account holder entered, a notice has no QR code and says to ask for the name', async () => {
  const call = await issue(await t.createLot());
  const file = await t.staff.ok.get(`/calls/${call.id}/notice`);
  assert.match((await readPdf(file))[0], /Demandez le nom exact/);
  assert.equal(await readQrCode(file), undefined);
});

test('a refused address goes on the pile, and one that is put off is tried again, once', async () => {
  const [refused, putOff] = [await lotWithEmail(), await lotWithEmail()];
  mail.faults.fail(550);
  await issue(refused.lot);
  assert.deepEqual(await t.drain(), []);
  assert.deepEqual(await deliveryOf(refused.lot), [['toPost', 'refused']]);

  mail.faults.fail(451);
  const id = crypto.randomUUID();
  await issue(putOff.lot, { id });
  await issue(putOff.lot, { id });
  assert.equal((await t.drain()).length, 1);
  assert.deepEqual(await deliveryOf(putOff.lot), [['sending', 'waiting']]);
  mail.faults.clear();
  const ids = (await t.db.selectFrom('noticeMails').select('id').execute()).map((row) => row.id);
  await Promise.all([
    t.drain(),
    t.portal.jobs.run('notices.mail', { ids }),
    t.portal.jobs.run('notices.mail', { ids }),
  ]);
  assert.deepEqual(await deliveryOf(putOff.lot), [['emailed', 'sent']]);
  assert.deepEqual(
    [refused, putOff].map(({ email }) => callMailsTo(email).length),
    [0, 1],
  );
});

test('a notice goes on the pile, and not again by e-mail, after a crash or a day of outage', async () => {
  const [crashed, delayed] = [await lotWithEmail(), await lotWithEmail()];
  await issue(crashed.lot);
  await issue(delayed.lot);
  // What a process leaves when it dies between the mail server's answer and its own record of it.
  const cutShort = { status: 'sending', triedAt: t.clock.now() };
  await t.db.updateTable('noticeMails').set(cutShort).where('email', '=', crashed.email).execute();
  mail.faults.down();
  await t.drain();
  t.clock.advance(HOUR_MS);
  await t.portal.jobs.run('notices.sweep');
  assert.deepEqual(await deliveryOf(crashed.lot), [['toPost', 'failed']]);
  assert.deepEqual(await deliveryOf(delayed.lot), [['sending', 'waiting']]);
  t.clock.advance(20 * HOUR_MS);
  await t.portal.jobs.run('notices.sweep');
  mail.faults.up();
  await t.drain();
  assert.deepEqual(await deliveryOf(delayed.lot), [['toPost', 'failed']]);
  assert.deepEqual([...callMailsTo(crashed.email), ...callMailsTo(delayed.email)], []);
});

test('a call cancelled before its notice went is neither e-mailed nor printed', async () => {
  const { lot, email } = await lotWithEmail();
  const byPost = await t.createLot({ buildingId: lot.buildingId });
  const batchId = await issueBatch([lot, byPost]);
  await t.staff.ok.post(`/call-batches/${batchId}/withdraw`, { reason: 'Erreur' });
  await t.drain();
  assert.deepEqual(callMailsTo(email), []);
  assert.equal((await t.staff.get(`/notice-pile/file?batchId=${batchId}`)).body.code, 'no_notices');
  assert.deepEqual(await deliveryOf(byPost), [['withdrawn']]);
});

test('staff print the pile with the addresses of the day, and mark as posted only what they printed', async () => {
  const lots = await createLots('Abel', 'Berthe', 'Colin');
  await setAccount(lots[2], { email: newEmail() });
  const batchId = await issueBatch(lots);
  await t.staff.ok.get(`/call-batches/${batchId}/notices`);
  await setAccount(lots[1], { address: ADDRESS, addressee: 'Tutelle de Berthe' });
  const pile = () => t.staff.ok.get(`/notice-pile?batchId=${batchId}`);
  assert.deepEqual(await pile(), { count: 2, printedCount: 0, withoutAddressCount: 1 });

  const pages = await readPdf(await t.staff.ok.get(`/notice-pile/file?batchId=${batchId}`));
  assert.equal(pages.length, 2);
  assert.match(pages[0], /Tutelle de Berthe 3 allée des Exemples 69003 Lyon/);
  mail.faults.fail(550);
  await t.drain();
  const post = (printedCount) => t.staff.post('/notice-pile/posted', { batchId, seen: { printedCount } });
  assert.equal((await post(1)).status, 409);
  const left = { count: 1, printedCount: 0, withoutAddressCount: 1 };
  assert.deepEqual([(await post(2)).body, (await post(2)).body], [left, left]);

  const [{ id, status }] = await noticesOf(lots[1]);
  await setAccount(lots[1], { address: null });
  assert.equal(status, 'posted');
  assert.match(await textOf(t.staff, `/notices/${id}/file`), /69003 Lyon/);
  await t.staff.ok.patch(`/notices/${id}`, { isPosted: false });
  assert.equal((await pile()).count, 2);
});

test('with no mail set up, every notice goes on the pile', async (context) => {
  const { lot } = await lotWithEmail();
  const gateway = t.portal.mail;
  context.after(() => (t.portal.mail = gateway));
  t.portal.mail = null;
  await issue(lot);
  assert.deepEqual(await deliveryOf(lot), [['toPost']]);
});

test('a correction and an adjustment send one notice each, for credit too, and an opening balance none', async () => {
  const lots = await createLots('Mme Corrigée', 'M. Voisin');
  const owner = await t.createOwner({ lots: [lots[0]] });
  const { buildingId, ownerAccountId } = owner.lot;
  const mailsAfter = async (act) => {
    await t.drain();
    const { length } = mail.messagesTo(owner.user.email);
    await act();
    await t.drain();
    return mail
      .messagesTo(owner.user.email)
      .slice(length)
      .map(({ text }) => text.replace(/\s+/g, ' '));
  };
  const batchId = await issueBatch(lots);
  await receive(owner.lot, 10_000);

  const terms = { label: 'Ravalement', dueDate: dayFromNow(20), lines: [{ key: 'general', amountCents: 30_000 }] };
  const corrected = await mailsAfter(() =>
    t.staff.ok.post(`/call-batches/${batchId}/correction`, { ...terms, reason: 'Devis' }),
  );
  assert.equal(corrected.length, 1);
  assert.match(corrected[0], /150,00 € .* [-−]100,00 € Total à régler .* : 50,00 € Cet avis annule et remplace/);

  const lines = [{ key: 'general', amountCents: -16_000 }];
  const adjustment = { buildingId, label: 'Exercice', approvedOn: dayFromNow(0), dueDate: dayFromNow(30), lines };
  let adjustmentId;
  const adjusted = await mailsAfter(
    async () => ({ id: adjustmentId } = await t.staff.ok.post('/adjustments', adjustment)),
  );
  assert.equal(adjusted.length, 1);
  assert.match(adjusted[0], /[-−]80,00 € Solde antérieur : 50,00 € Vous n’avez rien à régler.* Il reste 30,00 €/);
  await t.staff.ok.post(`/call-batches/${adjustmentId}/withdraw`, { reason: 'Erreur' });
  assert.deepEqual(await deliveryOf(lots[1]), [['withdrawn'], ['toPost'], ['withdrawn']]);

  const amounts = [{ ownerAccountId, amountCents: 5000 }];
  const opening = {
    buildingId,
    kind: 'opening',
    label: 'Reprise',
    date: dayFromNow(0),
    postedBy: t.staff.user.id,
    amounts,
  };
  const post = () => t.db.transaction().execute((trx) => postDifferences(trx, t.portal, opening));
  assert.deepEqual(await mailsAfter(post), []);
  assert.deepEqual(
    (await noticesOf(owner.lot)).map(({ isCancellation }) => isCancellation),
    [true, false, false, false],
  );
});

test('a deleted account leaves its notices to the owner, without its address', async () => {
  const owner = await t.createOwner();
  await issue(owner.lot);
  await t.drain();
  await owner.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${owner.user.id}/complete`);
  assert.deepEqual((await noticesOf(owner.lot))[0].mails, [{ email: null, status: 'sent' }]);
});

test('a call issued by 1.0.0 has a page of its own, alone or with its batch', async () => {
  const lots = await createLots('M. Ancien', 'Mme Ancienne');
  const owner = await t.createOwner({ lots: [lots[0]], locale: 'en' });
  const batchId = await issueBatch(lots);
  const ofBatch = t.db.selectFrom('notices').select('id').where('batchId', '=', batchId);
  await t.db.deleteFrom('noticeMails').where('noticeId', 'in', ofBatch).execute();
  await t.db.deleteFrom('notices').where('id', 'in', ofBatch).execute();
  const [call] = (await owner.ok.get('/calls')).items;

  assert.match(
    await textOf(owner, `/calls/${call.id}/notice`),
    new RegExp(`Total payable by .* €100.00 .*${call.reference}`),
  );
  const pagesOf = async (query) => readPdf(await t.staff.ok.get(`/call-batches/${batchId}/notices${query}`));
  assert.equal((await pagesOf('')).length, 2);
  assert.deepEqual(
    (await pagesOf('?byPost=true')).map((page) => page.includes('Mme Ancienne')),
    [true],
  );
});

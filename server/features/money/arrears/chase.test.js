import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal({ now: '2027-05-10T10:00:00Z' });
const { issue } = moneySteps(t);
after(() => t.stop());

const ADDRESS = { lines: ['3 rue des Essais'], postcode: '01000', city: 'Bourg-en-Bresse', country: null };
const DAY_MS = 86_400_000;
const accountPath = (lot) => `/owner-accounts/${lot.ownerAccountId}`;

/** Owners of one building, each 450 € late, by name. */
async function lateOwners(records) {
  const { id: buildingId } = await t.createBuilding();
  const lots = {};
  for (const [ownerName, record] of Object.entries(records)) {
    lots[ownerName] = await t.createLot({ buildingId, ownerName });
    await t.staff.ok.patch(accountPath(lots[ownerName]), record);
    await issue(lots[ownerName], { dueDate: '2027-04-01', nature: 'budget' });
  }
  await t.drain();
  const list = async (step) => (await t.staff.ok.get(`/buildings/${buildingId}/late-payers?step=${step}`)).items;
  const chase = (step, payers, more) =>
    t.staff.post(`/buildings/${buildingId}/chase-letters`, {
      step,
      owners: payers.map(({ id, totalCents, reached }) => ({
        id,
        seen: { totalCents, lastLetterId: reached?.id ?? null },
      })),
      ...more,
    });
  const letters = async () => (await t.staff.ok.get(`/chase-letters?buildingId=${buildingId}`)).items;
  return { buildingId, lots, list, chase, letters };
}

const byName = (rows, pick) => Object.fromEntries(rows.map((row) => [row.name ?? row.ownerName, pick(row)]));
const remindersTo = (address) =>
  t.standIns.mail.messagesTo(address).filter(({ subject }) => subject.startsWith('Rappel'));

test('reminders go only once confirmed, by e-mail or on the pile, and pass over those who are to be left alone', async () => {
  const { lots, list, chase, letters } = await lateOwners({
    Mail: { email: 'late@example.com' },
    Post: { address: ADDRESS, delivery: 'post' },
    Plan: { address: ADDRESS },
    Dispute: { address: ADDRESS },
    Paying: {},
    Nowhere: {},
    Covered: { address: ADDRESS },
  });
  await t.staff.ok.put(`${accountPath(lots.Plan)}/chase-hold`, { reason: 'plan' });
  await t.staff.ok.put(`${accountPath(lots.Dispute)}/chase-hold`, { reason: 'dispute' });
  await t.staff.ok.post(`${accountPath(lots.Covered)}/receipts`, { amountCents: 45_000, method: 'cheque' });
  const payer = await t.createOwner({ lots: [lots.Paying] });
  await payer.ok.post(`/calls/${(await payer.ok.get('/calls')).items[0].id}/pay`);

  const payers = await list('reminder');
  assert.deepEqual(
    byName(payers, ({ obstacle, isProposed }) => obstacle ?? isProposed),
    {
      ...{ Mail: true, Post: true },
      ...{ Plan: 'plan', Dispute: 'dispute', Paying: 'paying', Nowhere: 'noAddress' },
    },
  );
  assert.equal((await chase('reminder', payers)).body.code, 'late_payers_changed');
  await t.drain();
  assert.deepEqual([await letters(), remindersTo('late@example.com')], [[], []]);

  const proposed = payers.filter(({ isProposed }) => isProposed);
  const id = randomUUID();
  const replies = await Promise.all([1, 2].map(() => chase('reminder', proposed, { id })));
  for (const { body } of replies) assert.deepEqual(body, { emailCount: 1, postCount: 1 });
  assert.equal((await chase('reminder', proposed)).status, 409, 'a colleague who saw the same list');
  await t.drain();
  assert.deepEqual(
    byName(await letters(), ({ status }) => status),
    { Mail: 'emailed', Post: 'toPost' },
  );
  assert.equal(remindersTo('late@example.com').length, 1);
  assert.deepEqual(
    (await list('reminder')).filter(({ isProposed }) => isProposed),
    [],
  );
});

test('a reminder that the mail server refuses goes on the pile', async (context) => {
  const { list, chase, letters } = await lateOwners({ Refused: { email: 'gone@example.com', address: ADDRESS } });
  context.after(() => t.standIns.mail.faults.clear());
  t.standIns.mail.faults.fail(550);
  await chase('reminder', await list('reminder'));
  await t.drain();
  assert.equal((await letters())[0].status, 'toPost');
});

test('a formal demand follows an unanswered reminder, states each provision apart from older debts, and allows fees once posted', async () => {
  const { buildingId, lots, list, chase, letters } = await lateOwners({
    'Karl Témoin': { email: 'karl@example.com', address: ADDRESS },
  });
  const lot = lots['Karl Témoin'];
  await issue(lot, { label: 'Toiture', dueDate: '2026-10-01', amountCents: 120_000, nature: 'works' });
  await t.staff.ok.post(`${accountPath(lot)}/receipts`, { amountCents: 30_000, method: 'cheque' });
  await chase('reminder', await list('reminder'));
  await t.drain();
  assert.equal((await list('demand'))[0].isProposed, false);
  for (const days of [8, 7]) {
    t.clock.advance(days * DAY_MS);
    await t.staff.ok.get('/me');
  }
  const payers = await list('demand');
  assert.deepEqual([payers[0].isProposed, payers[0].totalCents], [true, 135_000]);
  assert.deepEqual((await chase('demand', payers)).body, { emailCount: 0, postCount: 1 });

  const text = (await readPdf(await t.staff.ok.get(`/chase-letters/pile?buildingId=${buildingId}`))).join(' ');
  assert.match(text, /Karl Témoin 3 rue des Essais 01000 .*Mise en demeure.*recommandée.*30 jours/i);
  assert.match(
    text,
    /Provisions de l’exercice en cours.*01\/04\/2027 Charges .*450,00 €.*Exercices précédents.*Toiture .*1 200,00 €/,
  );
  assert.match(text, /300,00 €.*Total à régler 1 350,00 €.*19-2.*Claire Exemple.*01 99 00 12 34/);

  const charge = () =>
    t.staff.post(`${accountPath(lot)}/fees`, { amountCents: 4000, reason: 'Mise en demeure', isRecovery: true });
  assert.equal((await charge()).body.code, 'no_demand_yet');
  const [{ id }] = await letters();
  const posting = (date) => t.staff.post('/chase-letters/posted', { ids: [id], date });
  assert.deepEqual(
    [(await posting('2027-05-24')).body.fields, (await posting('2027-05-26')).body.fields],
    [{ date: 'before_letter' }, { date: 'date_in_future' }],
  );
  await posting('2027-05-25');
  assert.equal((await charge()).status, 201);
  const [row] = (await t.staff.ok.get(`/staff/arrears?buildingId=${buildingId}`)).items;
  assert.deepEqual([row.totalCents, row.reached.step, row.reached.sentOn], [135_000, 'demand', '2027-05-25']);
});

test('the current year is that of the running budget, which may have begun in the last calendar year', async () => {
  const { buildingId, lots, list, chase } = await lateOwners({ 'Zoé Témoin': { address: ADDRESS } });
  await issue(lots['Zoé Témoin'], { label: 'Automne', dueDate: '2026-10-01', nature: 'budget' });
  const yearStart = async () => (await t.staff.ok.get(`/buildings/${buildingId}/late-payers?step=demand`)).yearStart;
  const vote = (nature, ...dueDates) =>
    t.staff.ok.post('/budgets', {
      buildingId,
      label: `Budget ${dueDates[0]}`,
      lines: [{ key: 'general', nature, amountCents: 40_000 }],
      instalments: dueDates.map((dueDate) => ({ dueDate, choice: 'calledElsewhere' })),
    });
  await vote('works', '2026-11-01', '2027-02-01');
  await vote('budget', '2025-07-01', '2026-04-01');
  assert.equal(await yearStart(), '2027-01-01');
  await vote('budget', '2026-07-01', '2027-04-01');
  assert.equal(await yearStart(), '2026-07-01');

  await chase('demand', await list('demand'));
  const text = (await readPdf(await t.staff.ok.get(`/chase-letters/pile?buildingId=${buildingId}`))).join(' ');
  assert.match(text, /Provisions de l’exercice en cours.*Automne/);
  assert.doesNotMatch(text, /Exercices précédents et/);
});

test('a letter overtaken by a payment is not printed, and an old letter is no step in a new debt', async () => {
  const { buildingId, lots, list, chase, letters } = await lateOwners({ Slow: { address: ADDRESS } });
  await chase('demand', await list('demand'));
  await t.staff.ok.post(`${accountPath(lots.Slow)}/receipts`, { amountCents: 45_000, method: 'transfer' });
  const [letter] = await letters();
  assert.equal(letter.isOutdated, true);
  assert.equal((await t.staff.get(`/chase-letters/pile?buildingId=${buildingId}`)).body.code, 'no_letter_to_post');

  await issue(lots.Slow, { dueDate: '2027-05-26' });
  t.clock.advance(2 * DAY_MS);
  assert.equal((await list('reminder'))[0].reached, null);
  await t.staff.ok.post(`/chase-letters/${letter.id}/cancel`);
  assert.equal((await t.staff.post('/chase-letters/posted', { ids: [letter.id], date: '2027-05-26' })).status, 409);
});

/** Confirms a reminder while the mail server puts everything off. */
async function remindDuringOutage(context, email) {
  const late = await lateOwners({ Late: { email, address: ADDRESS } });
  context.after(() => t.standIns.mail.faults.clear());
  t.standIns.mail.faults.fail(451);
  await late.chase('reminder', await late.list('reminder'));
  assert.notDeepEqual(await t.portal.jobs.drain(), []);
  t.standIns.mail.faults.clear();
  async function retry() {
    await t.portal.jobs.retryNow('arrears.mailReminder');
    await t.drain();
    return (await late.letters()).map(({ status, isOutdated }) => [status, isOutdated, remindersTo(email).length]);
  }
  return { lot: late.lots.Late, retry };
}

test('a reminder that was put off goes once mail is back', async (context) => {
  const { retry } = await remindDuringOutage(context, 'later@example.com');
  assert.deepEqual(await retry(), [['emailed', false, 1]]);
});

test('a reminder is not e-mailed late to someone who has paid since', async (context) => {
  const { lot, retry } = await remindDuringOutage(context, 'paid@example.com');
  t.clock.advance(60_000);
  await t.staff.ok.post(`${accountPath(lot)}/receipts`, { amountCents: 45_000, method: 'transfer' });
  assert.deepEqual(await retry(), [['toPost', true, 0]]);
});

test('a reminder goes on the pile, and on staff’s Home, when an outage outlasts the retries', async (context) => {
  const toPost = async () => (await t.staff.ok.get('/staff/home')).lettersToPost;
  const { retry } = await remindDuringOutage(context, 'never@example.com');
  const before = await toPost();
  t.clock.advance(DAY_MS);
  await t.portal.jobs.run('notices.sweep');
  assert.deepEqual([await retry(), await toPost()], [[['toPost', false, 0]], before + 1]);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { addDays, parisDateOf } from '#domain/dates.js';
import { assertBooksAgree } from '#test/support/books.js';
import { codesOf, importFixture, newImportBuilding } from '#test/support/imports.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
t.clock.set('2027-01-15T10:00:00Z');
after(async () => {
  await assertBooksAgree(t.db).finally(() => t.stop());
});

const DATE = '2026-12-31';
const BALANCES = { kind: 'balances', date: DATE };
const OWNERS = ['450001;Ana Témoin', '450002;Karl Essai', '450003;SCI du Spécimen', '450004;Zoé Modèle'];
const today = () => parisDateOf(t.clock.now());
const differencesOf = ({ balances }) =>
  balances.lines.items.map((line) => [line.name, line.portalCents, line.fileCents, line.differenceCents]);

async function building(owners = OWNERS) {
  const made = await newImportBuilding(t);
  await made.run(['Lot;Type;Tantièmes;Compte;Nom', ...owners.map((owner, n) => `${n + 1};T2;10;${owner}`)].join('\n'));
  const lots = await made.lots();
  const account = (n) => `/owner-accounts/${lots[n].ownerAccountId}`;
  return {
    ...made,
    balances: async () => (await made.owners()).map(({ balanceCents }) => balanceCents),
    entries: async (n) =>
      (await t.staff.ok.get(`${account(n)}/entries`)).items.map(({ date, amountCents }) => [date, amountCents]).sort(),
    call: (n, amountCents, dueDate) =>
      t.staff.ok.post('/calls', { lotId: lots[n].id, label: 'T4', amountCents, dueDate }),
    pay: (n, amountCents) =>
      t.staff.ok.post(`${account(n)}/receipts`, { amountCents, method: 'cheque', date: today() }),
  };
}

test('a take-over posts dated entries, and importing again posts nothing, even after a payment and a week', async () => {
  const { id, run, balances, entries, pay } = await building();
  const file = importFixture('balances/two-columns.csv');
  const done = await run(file, BALANCES);
  assert.deepEqual([done.entries, done.balances.callCents, done.balances.creditCents], [3, 141525, 12050]);
  assert.deepEqual(await balances(), [-12050, 134000, 0, 7525]);
  assert.deepEqual([await entries(0), await entries(1)], [[[DATE, -12050]], [[DATE, 134000]]]);
  const { items: calls } = await t.staff.ok.get(`/calls?buildingId=${id}`);
  assert.deepEqual(
    calls.map(({ kind, label }) => [kind, label]),
    Array(2).fill(['opening', 'Solde repris au 31/12/2026']),
  );

  await pay(1, 134000);
  t.clock.advance(7 * 86_400_000);
  const again = await run(file, { kind: 'balances' });
  assert.deepEqual([again.id, again.balances.date, await balances()], [null, DATE, [-12050, 0, 0, 7525]]);
});

test('a sign is asked about, and only the difference at the date is posted', async () => {
  const { run, preview, commit, call, balances } = await building();
  await call(1, 100000, DATE);
  await call(1, 500, '2027-01-01');
  await call(2, 900, '2026-10-01');
  const file = importFixture('balances/signed.csv');
  const unanswered = await preview(file, { kind: 'balances' });
  assert.deepEqual([unanswered.questions, codesOf(unanswered.problems)], [['positiveBalance'], [[2, 'balanceSign']]]);
  assert.equal((await commit(file, { kind: 'balances' })).status, 400);

  const done = await run(file, { kind: 'balances', positiveBalance: 'credit' });
  assert.deepEqual(differencesOf(done), [
    ['Ana Témoin', 0, -12050, -12050],
    ['Karl Essai', 100000, 134000, 34000],
    ['Zoé Modèle', 0, 7525, 7525],
  ]);
  assert.deepEqual(codesOf(done.warnings), [
    [null, 'absentOwner'],
    [5, 'unknownButSettled'],
  ]);
  assert.deepEqual(await balances(), [-12050, 134500, 900, 7525]);

  const other = 'Nom;Solde dû\nKarl Essai;1';
  for (const [date, code] of [
    ['2026-11-30', 'laterBalances'],
    [addDays(today(), 1), 'dateToCome'],
  ]) {
    assert.deepEqual(codesOf((await preview(other, { kind: 'balances', date })).problems), [[null, code]]);
  }
});

test('namesakes, unknown owners and codes that disagree are problems, never guesses', async () => {
  const { preview, commit, run, owners, balances } = await building([...OWNERS, '450005;Ana Témoin', ';Léa Fictif']);
  const rows = [
    ';Ana Témoin;10',
    ';Max Inconnu;10',
    '450002;Zoé Modèle;10',
    '459999;Karl Essai;10',
    ';;25',
    '7;Léa Fictif;1',
    '8;Léa Fictif;2',
  ];
  const file = ['Compte;Nom;Solde dû', ...rows].join('\n');
  const { problems } = await preview(file, BALANCES);
  assert.deepEqual(codesOf(problems), [
    [2, 'severalOwners'],
    [3, 'unknownOwner'],
    [4, 'codeDisagrees'],
    [5, 'codeDisagrees'],
    [6, 'ownerlessAmount'],
    [8, 'namesakesInFile'],
  ]);
  assert.match(problems[0].message, /450001 \(lot 1\) ; 450005 \(lot 5\)/);
  assert.equal((await commit('Nom;Solde dû\nKarl Essai;5\nAna Témoin;10', BALANCES)).status, 400);
  assert.ok((await balances()).every((cents) => cents === 0));

  const { reference } = (await owners()).find(({ code }) => !code);
  assert.deepEqual(differencesOf(await run(`Code;Solde dû\n${reference};3`, BALANCES)), [['Léa Fictif', 0, 300, 300]]);
});

test('a ledger as printed: titles, code and name in one cell, sides, repeated owners, totals and gaps', async () => {
  const { preview } = await building();
  const file = [
    'Balance des copropriétaires au 30 juin 2026;;',
    'Compte;Solde;Sens',
    '450001 - TEMOIN Ana;100,00;D',
    '450001 - TEMOIN Ana;100,00;D',
    '450002 ESSAI Karl;50,00;C',
    '450004 MODELE Zoe;n/a;',
    'Total;150,00;D',
  ].join('\n');
  const asked = await preview(file, { kind: 'balances' });
  assert.deepEqual([asked.balances.date, codesOf(asked.problems)], ['2026-06-30', [[4, 'repeatedOwner']]]);
  assert.deepEqual(codesOf(asked.warnings), [[6, 'noAmount']]);
  for (const [balancesPerLot, cents] of [
    [true, 20000],
    [false, 10000],
  ]) {
    const { problems, balances } = await preview(file, { kind: 'balances', balancesPerLot });
    assert.deepEqual([problems, balances.lines.items.map(({ fileCents }) => fileCents)], [[], [cents, -5000]]);
  }
});

test('a list of lots asks about a plain balance, and does not overwrite accounts that are in use', async () => {
  const { run, preview, balances, call } = await building();
  const file = 'Lot;Tantièmes;Compte;Nom;Solde\n1;10;450001;Ana Témoin;40';
  assert.deepEqual(codesOf((await preview(file)).problems), [[2, 'balanceSign']]);
  assert.equal((await run(file, { postBalances: false })).entries, 0);
  await call(0, 100, DATE);
  assert.equal((await run(file, { positiveBalance: 'owed' })).balances.isPosted, false);
  assert.equal((await balances())[0], 100);
  await run(file, { positiveBalance: 'owed', postBalances: true });
  assert.equal((await balances())[0], 4000);
});

test('the year’s adjustment gives calls and credits once, and a corrected file only the difference', async () => {
  const { id, run, undo, lots, call, balances, entries } = await building();
  const karl = await t.createOwner({ lots: [(await lots())[1]] });
  await call(0, 7000, DATE);
  const dueDate = addDays(today(), 30);
  const options = { kind: 'adjustment', date: dueDate };
  const file = (ana) => `Copropriétaire;Quote-part;À payer;À rembourser\nAna Témoin;900;${ana};\nKarl Essai;800;;30,10`;
  await run(file('45,00'), options);
  assert.deepEqual([await balances(), await entries(1)], [[11500, -3010, 0, 0], [[today(), -3010]]]);
  const { items } = await t.staff.ok.get(`/calls?buildingId=${id}`);
  const { label, nature, ...made } = items.find(({ kind }) => kind === 'adjustment');
  assert.deepEqual([label, nature, made.dueDate], ['Régularisation des charges 2026', 'budget', dueDate]);

  assert.equal((await run(file('45,00'), { kind: 'adjustment' })).id, null);
  assert.deepEqual(differencesOf(await run(file('40,00'), options))[0], ['Ana Témoin', 4500, 4000, -500]);

  const otherYear = () => run(file('40,00'), { ...options, year: 2025 });
  assert.equal((await undo(await otherYear())).status, 204);
  const { items: news } = await karl.ok.get('/notifications');
  assert.deepEqual(news.map(({ title }) => title).sort(), [
    'Régularisation annulée',
    'Régularisation en votre faveur',
    'Régularisation en votre faveur',
  ]);
  assert.equal((await otherYear()).entries, 2);
});

test('undoing reverses the entries at their date and reopens what they settled, until money has moved', async () => {
  const { id, run, undo, call, pay, balances, entries, history } = await building();
  await call(0, 10000, '2026-10-01');
  await pay(1, 200000);
  const file = importFixture('balances/two-columns.csv');
  const wrong = await run(file, BALANCES);
  assert.equal((await undo(wrong)).status, 204);
  assert.deepEqual(await balances(), [10000, -200000, 0, 0]);
  assert.deepEqual(await entries(3), [
    [DATE, -7525],
    [DATE, 7525],
  ]);
  const { items } = await t.staff.ok.get(`/calls?buildingId=${id}`);
  assert.deepEqual(
    items.filter(({ status }) => status !== 'cancelled').map(({ status }) => status),
    ['overdue'],
  );

  const right = await run(file, BALANCES);
  assert.deepEqual(differencesOf(right), differencesOf(wrong));
  const reposted = (await t.staff.ok.get(`/calls?buildingId=${id}`)).items.filter(
    ({ amountCents }) => amountCents === 7525,
  );
  assert.deepEqual(
    reposted.map(({ kind }) => kind),
    ['opening', 'opening'],
  );
  await pay(3, 7525);
  assert.deepEqual([(await undo(right)).status, (await history())[0].obstacle], [409, 'money']);
});

test('whatever the accounts hold, an import brings them to the file and its undoing brings them back', async () => {
  const { run, undo, balances } = await building();
  const amounts = fc.array(fc.integer({ min: -500_000, max: 500_000 }), { minLength: 4, maxLength: 4 });
  const check = async (cents, isUndone) => {
    const before = await balances();
    const file = ['Compte;Nom;Solde', ...OWNERS.map((owner, n) => `${owner};${(cents[n] / 100).toFixed(2)}`)].join(
      '\n',
    );
    const done = await run(file, { ...BALANCES, positiveBalance: 'owed' });
    assert.deepEqual(await balances(), cents);
    if (isUndone && done.id) {
      assert.equal((await undo(done)).status, 204);
      assert.deepEqual(await balances(), before);
    }
    await assertBooksAgree(t.db);
  };
  await fc.assert(fc.asyncProperty(amounts, fc.boolean(), check), { seed: 26, numRuns: 8 });
});

test('a merged owner is found by their old code, and the balances of both codes add up', async () => {
  const { run, lots, balances } = await building(['450001;Ana Témoin', '450002;Karl Essai']);
  const [kept, merged] = (await lots()).map(({ ownerAccountId }) => ownerAccountId);
  await t.staff.ok.post(`/owner-accounts/${kept}/merges`, { otherIds: [merged] });
  await run('Compte;Nom;Débit;Crédit\n450002;Karl Essai;30,00;', BALANCES);
  assert.deepEqual(await balances(), [3000]);
  await run('Compte;Nom;Débit;Crédit\n450001;Ana Témoin;30,00;\n450002;Karl Essai;30,00;', BALANCES);
  assert.deepEqual(await balances(), [6000]);
});

test('a sale is not cancelled under an adjustment imported for its buyer, until that is undone', async () => {
  const { run, undo, lots } = await building(['450001;Ana Témoin', '450002;Karl Essai']);
  const [{ id, ownerAccountId }] = await lots();
  const sold = { lotIds: [id], saleDate: today(), ownerName: 'Zoé Acheteuse' };
  const sale = await t.staff.ok.post(`/owner-accounts/${ownerAccountId}/sales`, sold);
  const obstacles = async () => (await t.staff.ok.get(`/sales/${sale.id}/cancellation`)).obstacles;
  const adjust = (row) => run(`Compte;Nom;Débit;Crédit\n${row};60,00;`, { kind: 'adjustment' });
  await adjust('450002;Karl Essai');
  assert.deepEqual(await obstacles(), []);
  const imported = await adjust(';Zoé Acheteuse');
  assert.deepEqual(await obstacles(), ['adjusted']);
  await undo(imported);
  assert.deepEqual(await obstacles(), []);
});

test('a seller who has not settled is taken over with the balances if staff accept, once, and can be undone', async () => {
  const { run, preview, owners } = await building();
  const file =
    'Compte;Nom;Solde dû\n450002;Karl Essai;10\n450099;Odile Partie;733,18\n;Luc Parti;-5\n450098;Léa Soldée;0';
  const offered = await preview(file, BALANCES);
  assert.deepEqual(codesOf(offered.problems), [
    [3, 'unknownOwner'],
    [4, 'unknownOwner'],
  ]);
  const [{ kind, items }] = offered.offers;
  assert.deepEqual([kind, items.map(({ subject }) => subject)], ['addSeller', ['450099 Odile Partie', 'Luc Parti']]);
  assert.deepEqual(codesOf((await preview(file, { ...BALANCES, accept: [items[0].id] })).problems), [
    [4, 'unknownOwner'],
  ]);
  assert.deepEqual((await preview(file, { kind: 'adjustment', accept: [kind] })).offers, []);

  const sellers = async () =>
    (await owners())
      .flatMap(({ lotIds, name, code, balanceCents }) => (lotIds.length ? [] : [[name, code, balanceCents]]))
      .sort();
  const done = await run(file, { ...BALANCES, accept: [kind] });
  assert.deepEqual([done.ownersCreated, done.entries], [2, 3]);
  assert.deepEqual(await sellers(), [
    ['Luc Parti', null, -500],
    ['Odile Partie', '450099', 73318],
  ]);
  const again = await run(file, { ...BALANCES, accept: [kind] });
  assert.deepEqual([again.id, again.offers], [null, []]);

  await t.staff.ok.post(`/imports/${done.id}/undo`);
  assert.deepEqual(await sellers(), [
    ['Luc Parti', null, 0],
    ['Odile Partie', null, 0],
  ]);
});

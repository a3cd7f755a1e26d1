// Also run on PostgreSQL, for what colleagues do at the same time.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import range from 'lodash/range.js';
import { bankSteps, csvOf, decisionsOf, newBankAccount, ofxOf } from '#test/support/bank.js';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';
import { noteUntold } from './telling.js';

const t = await startTestPortal({ now: '2027-01-20T10:00:00Z' });
after(() => assertBooksAgree(t.db).finally(() => t.stop()));
const { staff } = t;
const { issue, statusOf } = moneySteps(t);
const { drop, reviewOf, confirm, confirmProposed, linesOf } = bankSteps(staff);

const DAY = '2027-01-14';
const sample = (name) => ({ name, content: readFileSync(new URL(`readers/fixtures/${name}`, import.meta.url)) });
const balanceOf = async (lot) => (await staff.ok.get(`/owner-accounts/${lot.ownerAccountId}`)).balanceCents;
const shareOf = (lot, amountCents) => ({ ownerAccountId: lot.ownerAccountId, amountCents });
const enter = (lot, amountCents, more) =>
  staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/receipts`, {
    amountCents,
    method: 'transfer',
    date: DAY,
    ...more,
  });
const noticesOf = async (owner, kind) =>
  (await owner.ok.get('/notifications')).items
    .filter((item) => item.kind === kind)
    .map(({ body }) => body.replace(/\s/g, ' '));

async function buildingOf(...ownerNames) {
  const { number, iban } = newBankAccount();
  const { id, name } = await t.createBuilding({ iban });
  const lots = [];
  for (const ownerName of ownerNames) lots.push(await t.createLot({ buildingId: id, ownerName }));
  return { id, name, number, lots };
}

test('the samples give their owners in every format, a preview stores nothing, and together they add each line once', async () => {
  const { id } = await t.createBuilding();
  const owners = [
    ['1', 'M. et Mme ARNAUD Paul'],
    ['2', 'MARTIN Léa'],
    ['3', 'MARTIN Hugo'],
    ['4', 'SCI DU VIEUX LAVOIR'],
    ['5', 'LEFÈVRE-DUBOIS Anaïs'],
    ['6', 'GARNIER Yves'],
    ['7', "Indivision D'ESSAI"],
    ['8', 'NGUYEN Thi Lan'],
    ['9', 'COLIN Marc'],
  ];
  const content = [
    'Lot;Type;Tantièmes;Compte;Copropriétaire',
    ...owners.map(([n, name]) => `${n};Cave;10;45000${n};${name}`),
  ];
  await staff.ok.upload(`/buildings/${id}/import`, { name: 'lots.csv', content: content.join('\n') });
  const { items } = await staff.ok.get(`/owner-accounts?buildingId=${id}`);
  const lotOf = (accountId) => items.find((owner) => owner.id === accountId)?.lotNumbers[0] ?? null;
  const expected = JSON.parse(sample('statement.expected.json').content).map((l) => [
    l.date,
    l.amountCents,
    l.ownerOfLot,
  ]);
  const files = ['statement.cfonb', 'statement.csv', 'statement.ofx', 'statement.camt053.xml'].map(sample);

  const before = await dumpTables(t.db);
  for (const file of files) {
    const { lines } = await staff.ok.upload(`/buildings/${id}/statements/preview`, file);
    const found = lines.map((line) => [line.date, line.amountCents, lotOf(line.ownerAccountId)]);
    assert.deepEqual(found, file.name.endsWith('csv') ? expected.toReversed() : expected, file.name);
  }
  assert.deepEqual(await dumpTables(t.db), before);

  const added = [];
  for (const file of files) added.push((await drop(id, file)).addedCount);
  assert.deepEqual(added, [13, 0, 0, 0]);
  assert.deepEqual([(await reviewOf(id)).lineCount, (await linesOf(id, 'out')).length], [12, 1]);
  const { items: waiting } = await staff.ok.get('/staff/bank');
  assert.equal(waiting.find(({ buildingId }) => buildingId === id).lineCount, 12);
});

test('a file goes to the buildings of its accounts, and to no other', async () => {
  const [a, b] = [await buildingOf(), await buildingOf()];
  const rows = [[DAY, 100, 'VIR COLIN']];
  for (const action of ['statements', 'statements/preview']) {
    const { status, body } = await staff.upload(`/buildings/${a.id}/${action}`, ofxOf({ [b.number]: rows }));
    assert.deepEqual([status, body.code, body.current.accounts[0].buildingId], [409, 'statement_other_account', b.id]);
    assert.ok(body.message.includes(b.name));
  }
  const codeOf = async (path, file) => (await staff.upload(path, file)).body.code;
  assert.equal(await codeOf(`/buildings/${a.id}/statements`, ofxOf({ 99999999999: rows })), 'statement_other_account');
  assert.equal(await codeOf('/statements', csvOf(rows)), 'statement_needs_building');
  assert.equal(await codeOf(`/buildings/${a.id}/statements`, csvOf([])), 'statement_unclear');

  const file = ofxOf({ [a.number]: rows, [b.number]: [...rows, ...rows], 99999999999: rows });
  const { imports, skippedAccounts } = await staff.ok.upload('/statements', file);
  const counts = Object.fromEntries(imports.map(({ buildingId, addedCount }) => [buildingId, addedCount]));
  assert.deepEqual([counts, skippedAccounts], [{ [a.id]: 1, [b.id]: 2 }, ['99999999999']]);
  await staff.ok.delete(`/buildings/${a.id}`);
});

test('a question is asked, and nothing is imported until it is answered', async () => {
  const { id } = await buildingOf();
  const file = { name: 'r.csv', content: 'Date,Description,Amount\n01/02/2027,COLIN,10.00\n01/03/2027,PRLV EDF,-5.00' };
  const { status, body } = await staff.upload(`/buildings/${id}/statements`, file);
  assert.deepEqual([status, body.current.questions[0].id], [409, 'dateOrder']);
  await staff.ok.upload(`/buildings/${id}/statements`, file, { answers: '{"dateOrder":"monthFirst"}' });
  assert.equal((await reviewOf(id)).lines[0].date, '2027-01-02');
  assert.equal((await staff.upload(`/buildings/${id}/statements`, file, { answers: '[' })).status, 400);
});

test('a confirmation settles calls, tells each person once, and shows them nothing of the statement', async () => {
  const { id, lots } = await buildingOf('COLIN Marc', 'NGUYEN Lan');
  const owner = await t.createOwner({ lots: [lots[0]] });
  const call = await issue(lots[0], { amountCents: 30_000, dueDate: '2027-01-01' });
  const twice = [DAY, 10_000, 'VIR SEPA COLIN MARC SECRET'];
  const { id: importId } = await drop(
    id,
    csvOf([twice, twice, ['2027-01-15', 10_000, twice[2]], [DAY, 700, 'VIR LAN NGUYEN']]),
  );
  const decisions = decisionsOf((await reviewOf(id)).lines);
  const replies = await Promise.all([confirm(id, decisions), confirm(id, decisions)]);
  assert.deepEqual(replies.map(({ confirmedCount, repeatedCount }) => [confirmedCount, repeatedCount]).sort(), [
    [0, 4],
    [4, 0],
  ]);
  assert.deepEqual([await statusOf(call), await balanceOf(lots[0]), await balanceOf(lots[1])], ['paid', 0, -700]);
  await t.drain();
  assert.match((await noticesOf(owner, 'paymentReceived')).join('|'), /^[^|]*300,00 €[^|]*$/);
  for (const path of [`/owner-accounts/${lots[0].ownerAccountId}/entries`, '/payments', '/notifications']) {
    assert.doesNotMatch(JSON.stringify(await owner.ok.get(path)), /SECRET/);
  }

  const stale = await staff.post(`/bank-imports/${importId}/undo`, { seen: { confirmedCount: 0 } });
  assert.equal(stale.body.code, 'changed_meanwhile');
  await Promise.all([1, 2].map(() => staff.ok.post(`/bank-imports/${importId}/undo`, { seen: { confirmedCount: 4 } })));
  assert.deepEqual(
    [await balanceOf(lots[0]), await balanceOf(lots[1]), (await reviewOf(id)).lineCount],
    [30_000, 0, 0],
  );
  assert.match((await noticesOf(owner, 'paymentReversed')).join('|'), /^[^|]*300,00 €[^|]*$/);
  assert.equal((await drop(id, csvOf([twice]))).addedCount, 1);
});

test('colleagues who import overlapping files, or choose other owners, at the same time record each line once', async () => {
  const { id, number, lots } = await buildingOf('COLIN Marc', 'NGUYEN Lan');
  const rows = range(700).map((n) => [DAY, 100 + (n % 3), `VIR SEPA PAYEUR ${n % 350}`]);
  const imports = await Promise.all([
    drop(id, csvOf(rows)),
    drop(id, ofxOf({ [number]: rows.slice(100) })),
    drop(id, csvOf(rows)),
  ]);
  assert.equal(imports[0].addedCount + imports[1].addedCount + imports[2].addedCount, 700);
  const { lines, lineCount } = await reviewOf(id);
  assert.equal(lineCount, 700);

  const some = lines.filter(({ amountCents }) => amountCents === 100).slice(0, 150);
  const [a, b] = await Promise.all(
    lots.map((lot) =>
      confirm(
        id,
        some.map((line) => ({ id: line.id, shares: [shareOf(lot, 100)] })),
      ),
    ),
  );
  assert.deepEqual([a.confirmedCount + b.confirmedCount, a.refused.length + b.refused.length], [150, 150]);
  assert.equal([...a.refused, ...b.refused][0].reason, 'decidedOtherwise');
  assert.equal((await balanceOf(lots[0])) + (await balanceOf(lots[1])), -15_000);
});

test('an import or a confirmation that is cut off is finished by sending it again', async () => {
  const { id, lots } = await buildingOf('COLIN Marc');
  const file = csvOf(
    range(520).map((n) => [n < 510 ? DAY : '2027-01-15', n === 519 ? 666 : 100, 'VIR SEPA COLIN MARC']),
  );
  async function failingOn(table, act) {
    await sql.raw(`alter table ${table} add constraint cut check (amount_cents <> 666) not valid`).execute(t.db);
    const reply = await act().finally(() => sql.raw(`alter table ${table} drop constraint cut`).execute(t.db));
    assert.equal(reply.status, 500);
  }
  const importsOf = async () =>
    (await staff.ok.get(`/bank-imports?buildingId=${id}`)).items.map((i) => [i.lineCount, i.isComplete]);
  await failingOn('bank_lines', () => staff.upload(`/buildings/${id}/statements`, file));
  assert.deepEqual(await importsOf(), [[500, false]]);
  await drop(id, file);
  assert.deepEqual(await importsOf(), [[520, true]]);

  const lines = decisionsOf((await reviewOf(id)).lines.slice(-120));
  await failingOn('payments', () => staff.post(`/buildings/${id}/bank-lines/confirm`, { lines }));
  assert.deepEqual(await confirm(id, lines), { confirmedCount: 20, repeatedCount: 100, refused: [] });
  assert.equal(await balanceOf(lots[0]), -(119 * 100 + 666));
});

test('what a killed server had not told is told by a job', async () => {
  const owner = await t.createOwner();
  const { payment } = await enter(owner.lot, 4200);
  const act = { id: payment.id, staffId: staff.user.id, isScheduled: false };
  await t.db
    .transaction()
    .execute((trx) => noteUntold(trx, t.portal, act, { paymentIds: [payment.id], isReversal: false }));
  assert.deepEqual(await noticesOf(owner, 'paymentReceived'), []);
  await t.drain();
  assert.match(String(await noticesOf(owner, 'paymentReceived')), /42,00 €/);
});

test('a line entered by hand is offered as that receipt, once, and undoing leaves the receipt', async () => {
  const { id, lots } = await buildingOf('COLIN Marc', 'NGUYEN Lan', 'ARNAUD Paul');
  await enter(lots[0], 5000, { date: '2027-01-16' });
  await enter(lots[0], 5000, { date: '2026-12-14' });
  await enter(lots[1], 3000, { method: 'cheque', date: '2027-01-08' });
  await enter(lots[2], 4000, { method: 'cheque', date: '2027-01-11' });
  const colin = [DAY, 5000, 'VIR SEPA COLIN MARC'];
  const { id: importId } = await drop(id, csvOf([colin, colin, [DAY, 7000, 'REMISE CHEQUES 12']]));
  const { lines } = await reviewOf(id);
  const offers = lines.map(({ proposal, isSure }) => [proposal.receiptIds?.length ?? 0, isSure]);
  assert.deepEqual(offers, [
    [1, true],
    [0, true],
    [2, false],
  ]);
  await confirmProposed(id);
  assert.deepEqual(await Promise.all(lots.map(balanceOf)), [-15_000, -3000, -4000]);
  await staff.ok.post(`/bank-imports/${importId}/undo`, {});
  assert.deepEqual(await Promise.all(lots.map(balanceOf)), [-10_000, -3000, -4000]);
});

test('a receipt entered during the review is not doubled', async () => {
  const { id, lots } = await buildingOf('COLIN Marc');
  await drop(id, csvOf([[DAY, 5000, 'VIR SEPA COLIN MARC']]));
  const decisions = decisionsOf((await reviewOf(id)).lines);
  await enter(lots[0], 5000);
  assert.equal((await confirm(id, decisions, { receiptIds: [] })).refused[0].reason, 'receiptEntered');
  await confirmProposed(id);
  assert.equal(await balanceOf(lots[0]), -5000);
});

test('a split adds up and stays in the building, and a payout goes to nobody', async () => {
  const { id, lots } = await buildingOf('COLIN Marc', 'NGUYEN Lan');
  await enter(lots[0], 1000, { method: 'cheque' });
  await drop(
    id,
    csvOf([
      [DAY, 9000, 'REMISE CHEQUES 12'],
      [DAY, 800, 'VIR STRIPE PAYOUT COLIN MARC'],
      [DAY, -50, 'FRAIS'],
    ]),
  );
  const { lines, receipts } = await reviewOf(id);
  const [[deposit, payout], [fee]] = [lines, await linesOf(id, 'out')];
  const codeOf = async (line) => (await staff.post(`/buildings/${id}/bank-lines/confirm`, { lines: [line] })).body.code;
  assert.equal(await codeOf({ id: payout.id, shares: [shareOf(lots[0], 800)] }), 'payout_not_a_receipt');
  assert.equal(await codeOf({ id: deposit.id, shares: [shareOf(lots[0], 8999)] }), 'shares_differ');
  assert.equal(await codeOf({ id: fee.id, shares: [shareOf(lots[0], 50)] }), 'invalid');
  const elsewhere = await t.createLot();
  assert.equal(
    (await confirm(id, [{ id: deposit.id, shares: [shareOf(elsewhere, 9000)] }])).refused[0].reason,
    'ownerGone',
  );
  const fromOther = await confirm(elsewhere.buildingId, [{ id: deposit.id, shares: [shareOf(elsewhere, 9000)] }]);
  assert.equal(fromOther.refused[0].reason, 'lineGone');

  await confirm(id, [
    { id: deposit.id, receiptIds: [receipts[0].id], shares: [shareOf(lots[0], 2000), shareOf(lots[1], 6000)] },
  ]);
  assert.deepEqual(await Promise.all(lots.map(balanceOf)), [-3000, -6000]);
  assert.match((await staff.ok.get(`/owner-accounts/${lots[1].ownerAccountId}/entries`)).items[0].label, /^Chèque$/);
  assert.equal((await staff.post(`/bank-lines/${deposit.id}/set-aside`)).body.code, 'line_confirmed');
  assert.equal((await staff.post(`/bank-lines/${deposit.id}/reopen`, { seen: { status: 'setAside' } })).status, 409);

  await staff.ok.post(`/bank-lines/${payout.id}/set-aside`);
  assert.equal((await reviewOf(id)).lineCount, 0);
  for (const line of [payout, deposit, deposit]) await staff.ok.post(`/bank-lines/${line.id}/reopen`, {});
  assert.deepEqual([(await reviewOf(id)).lineCount, ...(await Promise.all(lots.map(balanceOf)))], [2, -1000, 0]);
});

test('a payer is remembered through a merge, and forgotten when the line is undone', async () => {
  const { id, lots } = await buildingOf('COLIN Marc', 'M. COLIN');
  await drop(id, csvOf(['2027-01-04', DAY].map((date) => [date, 5000, 'VIR SEPA SOPHIE TEMOIN'])));
  const [first] = (await reviewOf(id)).lines;
  const proposed = async () => (await reviewOf(id)).lines.at(-1).ownerAccountId;
  assert.equal(await proposed(), null);
  await confirm(id, [{ id: first.id, shares: [shareOf(lots[1], 5000)] }]);
  assert.equal(await proposed(), lots[1].ownerAccountId);
  await staff.ok.post(`/owner-accounts/${lots[0].ownerAccountId}/merges`, { otherIds: [lots[1].ownerAccountId] });
  assert.equal(await proposed(), lots[0].ownerAccountId);
  await staff.ok.post(`/bank-lines/${first.id}/reopen`, {});
  assert.deepEqual([await proposed(), await balanceOf(lots[0])], [null, 0]);
});

test('a standing order that quotes a merged owner’s reference goes to the account that was kept', async () => {
  const { id, lots } = await buildingOf('COLIN Marc', 'M. COLIN');
  const { reference } = await staff.ok.get(`/owner-accounts/${lots[1].ownerAccountId}`);
  await staff.ok.post(`/owner-accounts/${lots[0].ownerAccountId}/merges`, { otherIds: [lots[1].ownerAccountId] });
  await drop(id, csvOf([[DAY, 5000, `VIR PERMANENT ${reference}`]]));
  const [{ ownerAccountId, isSure, reason }] = (await reviewOf(id)).lines;
  assert.deepEqual([ownerAccountId, isSure, reason.value], [lots[0].ownerAccountId, true, reference]);
});

test('undoing an import keeps for review the lines that a later file also holds', async () => {
  const { id, lots } = await buildingOf('COLIN Marc');
  const rows = [1, 2, 3].map((day) => [`2027-01-1${day}`, day * 1000, 'VIR SEPA COLIN MARC']);
  const first = await drop(id, csvOf(rows.slice(0, 2)));
  await confirmProposed(id);
  await drop(id, csvOf(rows.slice(1)));
  await staff.ok.post(`/bank-imports/${first.id}/undo`, {});
  assert.deepEqual(
    [(await reviewOf(id)).lines.map((line) => line.amountCents), await balanceOf(lots[0])],
    [[2000, 3000], 0],
  );
});

test('a line that the imported balances may already count is not ticked', async () => {
  const { id } = await buildingOf('COLIN Marc');
  const options = JSON.stringify({ kind: 'balances', positiveBalance: 'owed', date: DAY });
  await staff.ok.upload(
    `/buildings/${id}/import`,
    { name: 's.csv', content: 'Nom;Solde\nCOLIN Marc;10,00' },
    { options },
  );
  await drop(id, csvOf([DAY, '2027-01-15'].map((date) => [date, 5000, 'VIR SEPA COLIN MARC'])));
  const { lines } = await reviewOf(id);
  assert.deepEqual(
    lines.map(({ isSure, caution }) => [isSure, caution]),
    [
      [false, 'beforeBalances'],
      [true, null],
    ],
  );
});

test('a payer’s own lines are in their export, and are erased with them', async () => {
  const { id, lots } = await buildingOf('COLIN Marc', 'NGUYEN Lan');
  const owner = await t.createOwner({ lots: [lots[0]] });
  const file = csvOf([
    [DAY, 5000, 'VIR SEPA COLIN MARC'],
    [DAY, 700, 'VIR LAN NGUYEN'],
    [DAY, 900, 'VIR AGENCE POUR DEUX'],
  ]);
  await drop(id, file);
  const { lines } = await reviewOf(id);
  await confirm(id, [...decisionsOf(lines), { id: lines[2].id, shares: lots.map((lot) => shareOf(lot, 450)) }]);
  assert.deepEqual(
    (await owner.ok.get('/me/data')).bankLines.map(({ text }) => text),
    ['VIR SEPA COLIN MARC'],
  );

  await owner.ok.post('/me/deletion-request', {});
  await staff.ok.post(`/staff/deletion-requests/${owner.user.id}/complete`, {});
  assert.deepEqual(
    (await linesOf(id, 'confirmed')).map(({ text }) => text),
    [null, 'VIR LAN NGUYEN', null],
  );
  assert.doesNotMatch(
    JSON.stringify(await t.db.selectFrom('bankLines').selectAll().where('buildingId', '=', id).execute()),
    /colin/i,
  );
  assert.equal((await drop(id, file)).addedCount, 0);
});

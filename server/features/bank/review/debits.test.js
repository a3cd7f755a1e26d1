import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bankSteps, csvOf } from '#test/support/bank.js';
import { assertBooksAgree } from '#test/support/books.js';
import { makeCreditor, mandateFields } from '#test/support/debits.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal({ now: '2027-02-01T10:00:00Z' });
after(() => assertBooksAgree(t.db).finally(() => t.stop()));
const { staff } = t;
const { issue, dayFromNow } = moneySteps(t);
const { drop, reviewOf, confirm, confirmProposed, linesOf } = bankSteps(staff);

/** A run that fell due today, of one debit for each amount. */
async function runOf(amounts) {
  const { id } = await t.createBuilding();
  await makeCreditor(staff, id);
  const lots = [];
  for (const [index, amountCents] of amounts.entries()) {
    const lot = await t.createLot({ buildingId: id, ownerName: ['COLIN Marc', 'NGUYEN Lan', 'ARNAUD Paul'][index] });
    const owner = await t.createOwner({ lots: [lot] });
    const { reference } = await owner.ok.post(`/owner-accounts/${lot.ownerAccountId}/mandates`, mandateFields());
    await issue(lot, { amountCents, dueDate: dayFromNow(14) });
    lots.push({ ...lot, reference });
  }
  await t.drain();
  const run = await staff.ok.post(`/buildings/${id}/debit-runs`, { date: dayFromNow(14) });
  t.clock.advance(7 * 86_400_000);
  await staff.ok.get('/me');
  t.clock.advance(7 * 86_400_000);
  const balances = () =>
    Promise.all(lots.map(async (lot) => (await staff.ok.get(`/owner-accounts/${lot.ownerAccountId}`)).balanceCents));
  return { id, run, lots, balances, day: dayFromNow(0) };
}

const verdictsOf = async (id) => (await reviewOf(id)).lines.map(({ reason, isSure }) => [reason.code, isSure]);

test('one credit confirms the run, a return rejects its debit, and undoing takes both back', async () => {
  const { id, lots, balances, day } = await runOf([30_000, 20_000]);
  const rows = [
    [day, -20_000, `REJET PRLV SEPA NGUYEN LAN RUM ${lots[1].reference} AM04`],
    [day, 50_000, 'REMISE PRELEVEMENTS SEPA'],
    [day, -30_000, 'PRLV SEPA ASCENSEURS SAS'],
  ];
  const { id: importId } = await drop(id, csvOf(rows));
  assert.deepEqual(await verdictsOf(id), [
    ['debitToReject', true],
    ['runToConfirm', true],
  ]);
  assert.equal((await confirmProposed(id)).confirmedCount, 2);
  assert.deepEqual(await balances(), [0, 20_000]);
  const { reason } = await t.db
    .selectFrom('debits')
    .select('reason')
    .where('ownerAccountId', '=', lots[1].ownerAccountId)
    .executeTakeFirst();
  assert.equal(reason, 'AM04');

  await staff.ok.post(`/bank-imports/${importId}/undo`, {});
  assert.deepEqual(await balances(), [30_000, 20_000]);
  await drop(id, csvOf(rows));
  assert.deepEqual(await verdictsOf(id), [
    ['debitToReject', true],
    ['runToConfirm', true],
  ]);
});

test('a run that staff had confirmed gets no second receipt, and stays when the line is undone', async () => {
  const { id, run, balances, day } = await runOf([30_000, 20_000]);
  await staff.ok.post(`/debit-runs/${run.id}/confirm`, {});
  await drop(id, csvOf([[day, 50_000, 'REMISE PRELEVEMENTS SEPA']]));
  assert.deepEqual(await verdictsOf(id), [['runConfirmed', true]]);
  await confirmProposed(id);
  const [line] = await linesOf(id, 'confirmed');
  assert.deepEqual(await balances(), [0, 0]);
  await staff.ok.post(`/bank-lines/${line.id}/reopen`, {});
  assert.deepEqual(await balances(), [0, 0]);
});

test('with one line a debit, each takes its own, and a return that names nobody is for staff to place', async () => {
  const { id, lots, balances, day } = await runOf([10_000, 10_000, 10_000]);
  const credits = [`PRLV SEPA EMIS ${lots[1].reference}`, 'REMISE PRELEVEMENT COLIN MARC', 'VIR SEPA ARNAUD PAUL'];
  await drop(id, csvOf([...credits.map((text) => [day, 10_000, text]), [day, -10_000, 'REJET PRLV SEPA']]));
  const { lines } = await reviewOf(id);
  assert.deepEqual(
    lines.map(({ proposal, ownerAccountId, isSure }) => [Object.keys(proposal ?? {}), ownerAccountId, isSure]),
    [
      [['debitIds'], lots[1].ownerAccountId, true],
      [['debitIds'], lots[0].ownerAccountId, true],
      [['debitIds'], lots[2].ownerAccountId, false],
      [[], null, false],
    ],
  );
  const twice = await confirm(
    id,
    lines.slice(0, 2).map((line) => ({ id: line.id, ...lines[0].proposal })),
  );
  assert.deepEqual(twice.refused, [{ id: lines[1].id, reason: 'debitChanged' }]);
  await confirmProposed(id);
  const returned = lines[3].debits.find(({ ownerAccountId }) => ownerAccountId === lots[2].ownerAccountId);
  await confirm(id, [{ id: lines[3].id, debitIds: [returned.id] }]);
  assert.deepEqual(await balances(), [0, 0, 10_000]);
});

test('the transfer that makes up for a rejected debit is a receipt, even if it quotes the mandate', async () => {
  const { id, run, lots, balances, day } = await runOf([30_000, 20_000, 10_000]);
  await staff.ok.post(`/debit-runs/${run.id}/confirm`, {});
  for (const debit of run.debits.filter(({ amountCents }) => amountCents < 30_000))
    await staff.ok.post(`/debits/${debit.id}/reject`, { reason: 'AM04' });
  await drop(
    id,
    csvOf([
      [day, 20_000, `VIR SEPA NGUYEN LAN ${lots[1].reference}`],
      [day, 10_000, 'VIR SEPA M PAUL ARNAUD'],
    ]),
  );
  await confirmProposed(id);
  assert.deepEqual(await balances(), [0, 0, 0]);
});

test('a transfer that quotes a mandate, in or out, is not ticked as its debit, unlike a line with the debit’s id', async () => {
  const { id, run, lots, day } = await runOf([30_000, 20_000]);
  await staff.ok.post(`/debit-runs/${run.id}/confirm`, {});
  await drop(
    id,
    csvOf([
      [day, 20_000, `VIR SEPA NGUYEN LAN ${lots[1].reference}`],
      [day, -20_000, `VIR EMIS NGUYEN LAN TROP PERCU ${lots[1].reference}`],
      [day, 30_000, `COLIN MARC PRL${run.debits[0].id.replaceAll('-', '').slice(-16)}`],
    ]),
  );
  assert.deepEqual(await verdictsOf(id), [
    ['debitConfirmed', false],
    ['debitToReject', false],
    ['debitConfirmed', true],
  ]);
});

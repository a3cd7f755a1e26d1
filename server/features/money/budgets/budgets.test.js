import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { dueDatesFrom } from '#domain/accounting/budgets.js';
import { assertBooksAgree } from '#test/support/books.js';
import { STAFF_EMAIL, startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal({ now: '2030-11-01T10:00:00Z' });
after(async () => {
  await assertBooksAgree(t.db).finally(() => t.stop());
});

async function goTo(date) {
  t.clock.set(`${date}T10:00:00Z`);
  Object.assign(t.staff, await t.as(STAFF_EMAIL));
}
const runJob = () => t.portal.jobs.run('budgets.issue');
const runOn = (date) => goTo(date).then(runJob);

beforeEach(async () => {
  await t.db.updateTable('budgets').set({ isStopped: true }).execute();
  await goTo('2030-11-01');
});

const QUARTERS = dueDatesFrom('2031-01-01', 4);
async function createBuilding() {
  const lots = [await t.createLot({ shares: 1, keys: { Ascenseur: 1 } })];
  const { buildingId } = lots[0];
  lots.push(await t.createLot({ buildingId, shares: 1 }));
  const lines = [
    { key: 'general', nature: 'budget', amountCents: 100_002 },
    { key: 'Ascenseur', nature: 'budget', amountCents: 4001 },
    { key: 'general', nature: 'worksFund', amountCents: 3 },
  ];
  const instalments = QUARTERS.map((dueDate) => ({ dueDate }));
  return { lots, input: { buildingId, label: 'Budget 2031', lines, instalments } };
}
async function createBudget() {
  const { lots, input } = await createBuilding();
  return { lots, budget: await t.staff.ok.post('/budgets', input) };
}
const read = ({ id }) => t.staff.ok.get(`/budgets/${id}`);
const statusesOf = async (budget) => (await read(budget)).instalments.map(({ status }) => status).join(' ');
const batchesOf = async ({ buildingId }) =>
  (await t.staff.ok.get(`/call-batches?buildingId=${buildingId}`)).items.reverse();
const stuckCount = async () => (await t.staff.ok.get('/staff/home')).stuckInstalments;
const change = (budget, changes) =>
  t.staff.put(`/budgets/${budget.id}`, {
    ...budget,
    instalments: budget.dueDates.map((dueDate) => ({ dueDate })),
    ...changes,
  });
const issueNow = (budget, index, body = {}) =>
  t.staff.post(`/budgets/${budget.id}/instalments/${budget.instalments[index].id}/issue`, body);

test('each instalment goes out once on its day, on that day’s shares, and they add up after a change midway', async () => {
  const { lots, budget } = await createBudget();
  await runOn('2030-12-10');
  assert.deepEqual(await batchesOf(budget), []);
  await goTo('2030-12-11');
  await Promise.all([runJob(), runJob(), issueNow(budget, 0)]);
  const [first, ...twins] = await batchesOf(budget);
  assert.deepEqual(
    [first.label, first.totalCents, first.budgetId, twins],
    ['Budget 2031 – échéance 1/4', 26_003, budget.id, []],
  );

  await t.db.updateTable('lots').set({ shares: 3 }).where('id', '=', lots[1].id).execute();
  await t.staff.ok.post(`/lots/${lots[1].id}/sales`, { ownerName: 'Acheteur', saleDate: '2030-12-11' });
  const [key] = (await t.staff.ok.get(`/buildings/${budget.buildingId}`)).keys;
  await t.staff.ok.patch(`/cost-keys/${key.id}`, { name: 'Monte-charge' });
  assert.equal((await t.staff.delete(`/cost-keys/${key.id}`)).body.code, 'key_in_use');
  const renamed = await read(budget);
  const lines = [
    { ...renamed.lines[0], amountCents: 145_001 },
    ...renamed.lines.slice(1),
    { key: 'general', nature: 'advance', amountCents: 1200 },
  ];
  assert.equal((await change(renamed, { lines })).status, 200);

  for (const date of ['2031-03-11', '2031-06-20', '2031-10-15']) await runOn(date);
  const batches = await batchesOf(budget);
  const [call] = (await t.staff.ok.get(`/calls?batchId=${batches[1].id}&lotId=${lots[1].id}`)).items;
  assert.deepEqual([call.ownerName, call.amountCents], ['Acheteur', 30_000 + 1 + 300]);
  const done = await read(budget);
  const calledOn = (line) =>
    batches
      .flatMap((batch) => batch.lines)
      .reduce((sum, part) => sum + (part.budgetLineId === line.id ? part.amountCents : 0), 0);
  assert.deepEqual(done.lines.map(calledOn), [145_001, 4001, 3, 1200]);
  assert.deepEqual([done.calledCents, await statusesOf(budget)], [done.totalCents, 'issued issued issued issued']);
});

test('a budget entered in July asks about the instalments whose day has come', async () => {
  await goTo('2031-07-05');
  const { input } = await createBuilding();
  assert.deepEqual((await t.staff.post('/budgets', input)).body.fields, { choice: 'day_has_come' });

  const choices = ['calledElsewhere', 'calledElsewhere', 'issue'];
  const instalments = QUARTERS.map((dueDate, index) => ({ dueDate, choice: choices[index] }));
  const answered = { ...input, id: randomUUID(), instalments };
  const [budget] = await Promise.all([t.staff.ok.post('/budgets', answered), t.staff.ok.post('/budgets', answered)]);
  await runJob();
  assert.equal(await statusesOf(budget), 'calledElsewhere calledElsewhere issued planned');
  assert.deepEqual(
    (await batchesOf(budget)).map(({ dueDate, totalCents }) => [dueDate, totalCents]),
    [['2031-07-01', 26_001]],
  );
  assert.deepEqual((await t.staff.post('/budgets', { ...answered, id: randomUUID() })).body.fields, {
    label: 'repeated_budget',
  });
});

test('a clock that jumps a year issues nothing, and a fault leaves the instalment to the next run', async () => {
  const { budget } = await createBudget();
  await runOn('2031-12-01');
  assert.deepEqual([await statusesOf(budget), await stuckCount()], ['missed missed missed missed', 4]);

  await sql`alter table calls add constraint crash check (false) not valid`.execute(t.db);
  await assert.rejects(runOn('2030-12-20'), /crash/);
  await sql`alter table calls drop constraint crash`.execute(t.db);
  assert.deepEqual(await batchesOf(budget), []);
  await runJob();
  await runOn('2030-11-20');
  await runOn('2030-12-20');
  assert.deepEqual([await statusesOf(budget), await stuckCount()], ['issued planned planned planned', 0]);
  assert.equal((await batchesOf(budget)).length, 1);
});

test('an instalment on an emptied key waits for staff, and an archived building issues none', async () => {
  const { lots, budget } = await createBudget();
  const archived = await createBudget();
  await t.db
    .updateTable('buildings')
    .set({ archivedAt: t.clock.now() })
    .where('id', '=', archived.budget.buildingId)
    .execute();
  const setLift = (Ascenseur) =>
    t.db.updateTable('lots').set({ keys: { Ascenseur } }).where('id', '=', lots[0].id).execute();
  await setLift(0);
  assert.equal((await change(budget)).body.code, 'empty_share_key');
  await runOn('2030-12-11');
  await setLift(1);
  await runJob();
  const { items } = await t.staff.ok.get('/budgets?isStuck=true');
  assert.deepEqual(
    items.map(({ id, instalments: [{ status, problem }] }) => [id, status, problem]),
    [[budget.id, 'blocked', 'empty_share_key']],
  );
  assert.deepEqual([await batchesOf(budget), await batchesOf(archived.budget), await stuckCount()], [[], [], 1]);

  assert.equal((await issueNow(budget, 0, { seen: { amounts: [1, 1, 1] } })).body.code, 'changed_meanwhile');
  await issueNow(budget, 0);
  assert.deepEqual([await statusesOf(budget), await stuckCount()], ['issued planned planned planned', 0]);
  assert.equal((await issueNow(archived.budget, 0)).body.code, 'building_archived');
});

test('a change keeps what was called, and a stopped budget issues nothing until it is saved again', async () => {
  const { budget } = await createBudget();
  await issueNow(budget, 0);
  const refusal = async (changes) => (await change(budget, changes)).body.code;
  const on = (...dates) => ({ instalments: dates.map((dueDate) => ({ dueDate })) });
  assert.equal(await refusal(on(...QUARTERS.slice(1))), 'instalment_issued');
  assert.equal(await refusal(on(QUARTERS[0])), 'no_instalment_left');
  assert.equal(await refusal(on(...QUARTERS, QUARTERS[3])), 'invalid');
  assert.equal(await refusal({ lines: budget.lines.slice(1) }), 'below_called');
  assert.equal((await t.staff.delete(`/budgets/${budget.id}`)).body.code, 'budget_issued');

  const edit = {
    leadDays: 10,
    seen: { leadDays: 21, lines: budget.lines, dueDates: budget.dueDates },
    ...on(...QUARTERS.slice(0, 2)),
  };
  assert.deepEqual([await refusal(edit), await refusal(edit)], [undefined, undefined]);
  assert.equal(await refusal({ ...edit, leadDays: 5 }), 'changed_meanwhile');
  assert.deepEqual((await read(budget)).instalments[1].amounts, [75_001, 3000, 2]);

  await t.staff.ok.post(`/budgets/${budget.id}/stop`);
  await runOn('2031-03-25');
  assert.equal(await statusesOf(budget), 'issued stopped');
  assert.equal(await refusal(edit), 'invalid');
  await change(budget, { instalments: [{ dueDate: QUARTERS[0] }, { dueDate: QUARTERS[1], choice: 'issue' }] });
  assert.equal(await statusesOf(budget), 'issued issued');
});

test('the instalments to come absorb a corrected batch, and a cancelled one waits for staff', async () => {
  const { budget } = await createBudget();
  await runOn('2030-12-11');
  const [{ id, label, dueDate, lines }] = await batchesOf(budget);
  const correction = {
    label,
    dueDate,
    reason: 'Erreur',
    lines: [{ ...lines[0], amountCents: 10_002 }, ...lines.slice(1)],
  };
  const corrected = await t.staff.ok.post(`/call-batches/${id}/correction`, correction);
  assert.deepEqual(
    (await read(budget)).instalments.map(({ amounts }) => amounts[0]),
    [10_002, 30_000, 30_000, 30_000],
  );

  await t.staff.ok.post(`/call-batches/${corrected.id}/withdraw`, { reason: 'Erreur' });
  await runJob();
  assert.deepEqual([await statusesOf(budget), await stuckCount()], ['cancelled planned planned planned', 1]);
  assert.equal((await t.staff.delete(`/budgets/${budget.id}`)).status, 204);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, inParis, parisInstant } from '#domain/dates.js';
import { moneySteps } from '#test/support/money.js';
import { STAFF_EMAIL, startTestPortal } from '#test/support/portal.js';
import { meetingFields } from '#test/support/records.js';
import { sendReminders } from './round.js';

// Far from Paris, and with clock changes of its own.
process.env.TZ = 'America/Los_Angeles';

const at = (moment) => parisInstant(...moment.split(' '));

async function startAt(context, moment) {
  const t = await startTestPortal({ now: at(moment) });
  context.after(() => t.stop());
  const issue = (lot, dueDate) =>
    t.staff.ok.post('/calls', { lotId: lot.id, label: 'Charges', amountCents: 45_000, dueDate });
  const publish = (lot, startsAt) =>
    t.staff.ok.post('/meetings', meetingFields(t, lot.buildingId, { startsAt: at(startsAt).toISOString() }));

  function runAt(when) {
    t.clock.freeze(at(when));
    return sendReminders(t.portal);
  }

  /** "When it was sent, its kind, the date it is about", oldest first. */
  async function remindersOf({ user }) {
    const notices = await t.db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', user.id)
      .where('kind', 'like', '%Reminder')
      .execute();
    return notices
      .map(({ createdAt, kind, params: { dueDate, startsAt, count } }) => {
        const about = dueDate ?? inParis(startsAt).format('YYYY-MM-DD');
        return `${inParis(createdAt).format('YYYY-MM-DD HH:mm')} ${kind} ${about}${count > 1 ? ` ×${count}` : ''}`;
      })
      .sort();
  }
  return { t, issue, publish, runAt, remindersOf };
}

test('a simulated year gives exactly the expected reminders', async (context) => {
  const { t, issue, publish, runAt, remindersOf } = await startAt(context, '2030-12-20 12:00');
  const buildingId = (await t.createBuilding()).id;
  const lots = await Promise.all(Array.from({ length: 6 }, () => t.createLot({ buildingId })));
  const owner = await t.createOwner({ lots: lots.slice(0, 5) });
  const optedOut = await t.createOwner({ lots: lots.slice(0, 1) });
  await optedOut.ok.patch('/me', { notifPrefs: { payments: false, meetings: false } });
  const payer = await t.createOwner({ lots: lots.slice(5) });
  const [flat] = owner.lots;

  // Clocks change on 30 March and 26 October.
  for (const lot of owner.lots) await issue(lot, '2031-03-31');
  for (const dueDate of ['2031-01-08', '2031-08-12', '2031-08-20', '2031-11-02', '2032-01-01'])
    await issue(flat, dueDate);
  const paidEarly = await issue(payer.lot, '2031-02-15');
  const paidInBetween = await issue(payer.lot, '2031-05-15');
  const withdrawn = await issue(payer.lot, '2031-09-15');
  await publish(flat, '2031-06-12 00:30');
  await publish(flat, '2031-08-11 18:00');
  await publish(flat, '2031-08-16 18:00');
  const cancelled = await publish(flat, '2031-10-10 18:00');
  const moved = await publish(flat, '2031-12-05 18:00');

  const { recordCheque } = moneySteps(t);
  const pay = async (call) => assert.equal((await recordCheque([call])).status, 201);
  const afternoons = {
    '2031-02-01': () => pay(paidEarly),
    '2031-05-10': () => pay(paidInBetween),
    '2031-07-01': () => issue(flat, '2031-07-08'),
    '2031-09-01': () => t.staff.ok.post(`/calls/${withdrawn.id}/withdraw`, { reason: 'Erreur' }),
    '2031-10-01': () => t.staff.ok.post(`/meetings/${cancelled.id}/cancel`),
    '2031-12-03': () => t.staff.ok.patch(`/meetings/${moved.id}`, { startsAt: at('2031-12-19 18:00').toISOString() }),
  };
  const isDown = (moment) => moment >= '2031-08-04' && moment < '2031-08-14 15:00';

  for (let day = '2031-01-01'; day <= '2031-12-31'; day = addDays(day, 1)) {
    for (const time of ['08:55', '09:00', '15:00']) {
      if (!isDown(`${day} ${time}`)) await runAt(`${day} ${time}`);
    }
    if (afternoons[day]) {
      t.staff = await t.as(STAFF_EMAIL);
      await afternoons[day]();
    }
  }

  const meetings = [
    '2031-06-09 09:00 meetingReminder 2031-06-12',
    '2031-08-14 15:00 meetingReminder 2031-08-16',
    '2031-12-02 09:00 meetingReminder 2031-12-05',
    '2031-12-16 09:00 meetingReminder 2031-12-19',
  ];
  const calls = [
    '2031-01-01 09:00 callReminder 2031-01-08',
    '2031-01-07 09:00 callReminder 2031-01-08',
    '2031-03-24 09:00 callReminder 2031-03-31 ×5',
    '2031-03-30 09:00 callReminder 2031-03-31 ×5',
    '2031-07-07 09:00 callReminder 2031-07-08',
    '2031-08-14 15:00 callReminder 2031-08-20',
    '2031-08-19 09:00 callReminder 2031-08-20',
    '2031-10-26 09:00 callReminder 2031-11-02',
    '2031-11-01 09:00 callReminder 2031-11-02',
    '2031-12-25 09:00 callReminder 2032-01-01',
    '2031-12-31 09:00 callReminder 2032-01-01',
  ];
  assert.deepEqual(await remindersOf(owner), [...calls, ...meetings].sort());
  assert.deepEqual(await remindersOf(payer), ['2031-05-08 09:00 callReminder 2031-05-15', ...meetings]);
  assert.deepEqual(await remindersOf(optedOut), []);
});

test('two missed reminders of one call go as one, once, even from several processes', async (context) => {
  const { t, issue, runAt, remindersOf } = await startAt(context, '2031-03-01 12:00');
  const owner = await t.createOwner();
  await issue(owner.lot, '2031-03-12');
  await runAt('2031-03-01 12:05');

  await Promise.all([1, 2, 3, 4].map(() => runAt('2031-03-12 03:00')));
  await runAt('2031-03-12 09:00');
  await runAt('2031-03-11 09:00');
  assert.deepEqual(await remindersOf(owner), ['2031-03-12 03:00 callReminder 2031-03-12']);
});

test('a late round does not remind of what was announced after its time', async (context) => {
  const { t, issue, publish, runAt, remindersOf } = await startAt(context, '2031-03-01 12:00');
  const owner = await t.createOwner();
  await issue(owner.lot, '2031-03-08');
  await publish(owner.lot, '2031-03-04 18:00');
  await runAt('2031-03-01 12:05');
  assert.deepEqual(await remindersOf(owner), []);
});

test('staff are reminded of a deletion 7 days and 1 day before its deadline', async (context) => {
  const { t, runAt, remindersOf } = await startAt(context, '2031-03-01 23:30');
  const [waiting, served] = [await t.createOwner(), await t.createOwner()];
  for (const owner of [waiting, served]) await owner.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${served.user.id}/complete`);

  for (let day = '2031-03-02'; day <= '2031-04-05'; day = addDays(day, 1)) await runAt(`${day} 09:00`);
  assert.deepEqual(await remindersOf(t.staff), [
    '2031-03-24 09:00 deletionReminder 2031-03-31',
    '2031-03-30 09:00 deletionReminder 2031-03-31',
  ]);
});

test('a reminder does not ask for what credit covers', async (context) => {
  const { t, issue, runAt } = await startAt(context, '2031-03-01 12:00');
  const owner = await t.createOwner();
  await issue(owner.lot, '2031-04-01');
  const cheque = { amountCents: 30_000, method: 'cheque' };
  await t.staff.ok.post(`/owner-accounts/${owner.lot.ownerAccountId}/receipts`, cheque);
  await runAt('2031-03-25 12:00');
  const [{ body }] = (await owner.ok.get('/notifications')).items;
  assert.match(
    body.replace(/\s/g, ' '),
    /il reste 150,00 € à régler pour le 1er avril 2031, soit 450,00 € moins 300,00 €/,
  );
});

// The clock runs ten days ahead for a while, and is then put right.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { addDays, parisInstant } from '#domain/dates.js';
import { backUpNightly, backupsFolderOf } from '#server/backups/nightly.js';
import { fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const DAY_MS = 86_400_000;
const t = await startTestPortal();
after(() => t.stop());
const { portal, db } = t;
const { ownerWithCalls, issue, enterCard, statusOf, sweepAfter, dayFromNow, calmStripe } = moneySteps(t);

async function whileAhead(work) {
  t.clock.advance(10 * DAY_MS);
  return work().finally(() => t.clock.advance(-10 * DAY_MS));
}

test('a card charged meanwhile is settled, and a sheet left open expires in its usual time', async (context) => {
  context.after(calmStripe);
  const { owner, calls } = await ownerWithCalls([45_000, 30_000]);
  t.standIns.stripe.webhooks.drop();
  await whileAhead(async () => {
    await enterCard(await owner.ok.post(`/calls/${calls[0].id}/pay`), TEST_CARDS.succeeds);
    await owner.ok.post(`/calls/${calls[1].id}/pay`);
  });
  await sweepAfter(1);
  await sweepAfter(1);
  assert.deepEqual(await Promise.all(calls.map(statusOf)), ['paid', 'processing']);
  await sweepAfter(30);
  assert.equal(await statusOf(calls[1]), 'open');
});

test('a message whose webhook is lost afterwards is recovered', async (context) => {
  context.after(() => t.standIns.chat.webhooks.clear());
  const owner = await t.createOwner();
  const incident = await fileIncident(owner);
  const thread = await joinThread(owner, incident);
  await sql`update chat_sweep set read_until = now() + interval '10 days'`.execute(db);
  t.standIns.chat.webhooks.drop();
  await thread.say('Toujours là ?');
  await portal.jobs.run('chat.sweep');
  const { items } = await owner.ok.get(`/incidents/${incident.id}/messages`);
  assert.deepEqual(
    items.map(({ body }) => body),
    ['Toujours là ?'],
  );
});

test('each day’s reminders go, the day that the clock had reached included', async (context) => {
  context.after(() => t.clock.set(Date.now()));
  const owner = await t.createOwner();
  const today = dayFromNow(0);
  const runOn = (days) => {
    t.clock.set(parisInstant(addDays(today, days), '09:05'));
    return portal.jobs.run('reminders.send');
  };
  await runOn(0);
  await runOn(10);
  await runOn(0);
  const dueDates = [addDays(today, 2), addDays(today, 17)];
  for (const dueDate of dueDates) await issue(owner.lot, { dueDate });
  for (let day = 1; day <= 10; day += 1) await runOn(day);

  const notices = await db
    .selectFrom('notifications')
    .select('params')
    .where('userId', '=', owner.user.id)
    .where('kind', '=', 'callReminder')
    .orderBy('createdAt')
    .execute();
  assert.deepEqual(
    notices.map(({ params }) => params.dueDate),
    dueDates,
  );
});

test('the misdated backup is not shown as the last, and does not stand for its night', async () => {
  const production = { ...portal, database: { isEmbedded: true }, settings: { ...portal.settings, isDemo: false } };
  const night = (days) => parisInstant(dayFromNow(days), '03:10');
  const runOn = (days) => backUpNightly({ ...production, now: () => night(days) });
  await runOn(-1);
  await runOn(10);
  assert.equal((await t.staff.ok.get('/staff/status')).lastBackupAt, night(-1).toISOString());

  await runOn(9);
  assert.deepEqual(
    (await readdir(backupsFolderOf(portal.settings.dataDir))).sort(),
    [-1, 9].map((days) => `nightly-${dayFromNow(days)}.tar.gz`),
  );
});

test('someone who reached the rate limit meanwhile is served again', async (context) => {
  const limited = await startTestPortal({ rateLimits: { windowMs: 3_600_000, perAccount: 2, perAddress: 1e9 } });
  context.after(() => limited.stop());
  const { now } = Date;
  const ahead = context.mock.method(Date, 'now', () => now() + 10 * DAY_MS);
  const statuses = [];
  for (let count = 0; count < 3; count += 1) statuses.push((await limited.staff.get('/me')).status);
  ahead.mock.restore();
  statuses.push((await limited.staff.get('/me')).status);
  assert.deepEqual(statuses, [200, 200, 429, 200]);
});

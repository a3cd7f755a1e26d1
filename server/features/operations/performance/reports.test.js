import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { STAFF_EMAIL, startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const DAY_MS = 86_400_000;
const device = { platform: 'android', appVersion: '1.0.0', systemVersion: '15', model: 'Pixel 8' };
const crash = { page: 'Payments', errorType: 'TypeError', errorPlace: 'index.android.bundle:1:2345' };

const t = await startTestPortal({ now: '2031-01-10T12:00:00Z' });
after(() => t.stop());
const owner = await t.createOwner();
beforeEach(() => t.db.deleteFrom('performanceEvents').execute());

const report = (events) => owner.post('/performance-reports', { device, timings: [], errors: [], ...events });
const timings = (kind, page, durations) => durations.map((durationMs) => ({ kind, page, durationMs }));
const summary = async (days = 30) => (await t.as(STAFF_EMAIL)).ok.get(`/staff/performance?days=${days}`);

test('the summary gives the median and 90th percentile, slowest page first, and counts errors', async () => {
  assert.deepEqual(await summary(), { startup: null, pages: [], devices: [], errors: [] });
  await report({
    timings: timings('startup', 'Home', [1000, 200, 300, 400, 500, 600, 700, 800, 900, 100]),
    errors: [crash],
  });
  await report({
    timings: [...timings('page', 'Contacts', [40]), ...timings('page', 'Payments', [90])],
    errors: [crash],
  });

  const startup = { count: 10, medianMs: 500, p90Ms: 900 };
  assert.deepEqual(await summary(), {
    startup,
    devices: [{ ...device, ...startup }],
    pages: [
      { page: 'Payments', count: 1, medianMs: 90, p90Ms: 90 },
      { page: 'Contacts', count: 1, medianMs: 40, p90Ms: 40 },
    ],
    errors: [{ ...crash, platform: 'android', appVersion: '1.0.0', count: 2, lastSeenOn: '2031-01-10' }],
  });
});

test('a report has no room for personal details, and is stored without its sender', async () => {
  const { email, id } = owner.user;
  for (const events of [
    { device: { ...device, model: email } },
    { timings: timings('page', `lots/${owner.lot.id}`, [10]) },
    { errors: [{ ...crash, errorType: `No such user: ${email}` }] },
    { errors: [{ ...crash, errorPlace: email }] },
    { errors: Array(51).fill(crash) },
  ]) {
    assert.equal((await report(events)).status, 400, JSON.stringify(events));
  }

  await report({ userId: id, errors: [{ ...crash, message: email }] });
  const [row, ...others] = (await dumpTables(t.db)).performance_events;
  assert.deepEqual(others, []);
  assert.ok(!row.includes(id) && !row.includes(email));
});

test('reports are kept for 90 days', async () => {
  await report({ errors: [crash] });
  t.clock.advance(89 * DAY_MS);
  await t.portal.jobs.run('performance.removeOld');
  assert.deepEqual([(await summary(90)).errors.length, (await summary(89)).errors.length], [1, 0]);

  t.clock.advance(DAY_MS);
  await t.portal.jobs.run('performance.removeOld');
  assert.deepEqual((await dumpTables(t.db)).performance_events, []);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { fileIncident, newIncident, noticesAbout } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';
import { countOpenIncidents } from './summary.js';

const t = await startTestPortal();
after(() => t.stop());
const { staff } = t;

const move = (person, { id }, status) => person.patch(`/incidents/${id}`, { status });

test('an incident comes back as typed, to every owner of the lot', async () => {
  const owner = await t.createOwner();
  const spouse = await t.createOwner({ lots: owner.lots });
  const description = '<b>Fuite</b> "sous l’évier"\nDepuis hier 💧';
  const incident = await fileIncident(owner, { description });

  assert.equal(incident.description, description);
  assert.equal(incident.status, 'open');
  assert.equal(incident.lotId, owner.lot.id);
  assert.deepEqual((await spouse.ok.get('/incidents')).items, [incident]);
});

test('a description has 10 to 2,000 characters', async () => {
  const owner = await t.createOwner();
  const fieldsFor = async (description) =>
    (await owner.post('/incidents', newIncident(owner, { description }))).body.fields;

  assert.deepEqual(await fieldsFor('  123456789  '), { description: 'too_short:10' });
  assert.deepEqual(await fieldsFor('a'.repeat(2001)), { description: 'too_long:2000' });
  assert.deepEqual((await owner.ok.get('/incidents')).items, []);
  assert.equal(await fieldsFor('1234567890'), undefined);
  assert.equal(await fieldsFor('💧'.repeat(2000)), undefined);
});

test('the same id sent ten times at once files one incident and tells staff once', async () => {
  const owner = await t.createOwner();
  const id = randomUUID();
  const replies = await Promise.all(Array.from({ length: 10 }, () => fileIncident(owner, { id })));

  assert.deepEqual(new Set(replies.map((reply) => reply.id)), new Set([id]));
  assert.equal((await owner.ok.get('/incidents')).items.length, 1);
  assert.deepEqual(await noticesAbout(staff, { id }), ['incidentReported']);

  const other = await t.createOwner();
  assert.equal((await other.post('/incidents', newIncident(other, { id }))).status, 409);
});

test('staff hear of an urgent incident even with the category turned off', async (context) => {
  const { notifPrefs } = staff.user;
  await staff.ok.patch('/me', { notifPrefs: { ...notifPrefs, incidents: false } });
  context.after(() => staff.ok.patch('/me', { notifPrefs }));
  const owner = await t.createOwner();

  assert.deepEqual(await noticesAbout(staff, await fileIncident(owner)), []);
  assert.deepEqual(await noticesAbout(staff, await fileIncident(owner, { urgency: 'urgent' })), [
    'urgentIncidentReported',
  ]);
});

test('the queue is urgent first, then oldest first, across pages, by building and by status', async () => {
  const owner = await t.createOwner();
  const countBefore = await countOpenIncidents(t.db);
  const filed = [];
  for (const urgency of ['normal', 'urgent', 'normal', 'urgent', 'urgent']) {
    t.clock.advance(1000);
    filed.push(await fileIncident(owner, { urgency }));
  }
  await move(staff, filed[2], 'in_progress');
  await move(staff, filed[4], 'resolved');

  async function queue(filter = '') {
    const positions = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await staff.ok.get(
        `/incidents?buildingId=${owner.lot.buildingId}&limit=1&cursor=${cursor}${filter}`,
      );
      positions.push(...page.items.map(({ id }) => filed.findIndex((incident) => incident.id === id)));
      cursor = page.next;
    }
    return positions;
  }
  assert.deepEqual(await queue(), [1, 3, 0, 2]);
  assert.deepEqual(await queue('&status=open'), [1, 3, 0]);
  assert.deepEqual(await queue('&status=resolved'), [4]);
  const { items } = await staff.ok.get(`/incidents?lotId=${owner.lot.id}`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [1, 3, 0, 2].map((position) => filed[position].id),
  );
  assert.deepEqual(await countOpenIncidents(t.db), {
    total: countBefore.total + 4,
    urgent: countBefore.urgent + 2,
    unanswered: countBefore.unanswered,
  });
});

test("an owner's list has the newest first and the closed ones last, across pages", async () => {
  const owner = await t.createOwner();
  const ids = [];
  for (const status of ['open', 'resolved', 'closed']) {
    t.clock.advance(1000);
    const incident = await fileIncident(owner);
    await move(staff, incident, status);
    ids.push(incident.id);
  }
  const first = await owner.ok.get('/incidents?limit=2');
  const second = await owner.ok.get(`/incidents?cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    [ids[1], ids[0], ids[2]],
  );
});

test('each change of status is told once to the owners, and never to whoever made it', async () => {
  const owner = await t.createOwner();
  const incident = await fileIncident(owner);
  for (const status of ['acknowledged', 'acknowledged', 'in_progress', 'resolved']) {
    assert.equal((await move(staff, incident, status)).body.status, status);
  }
  assert.equal((await move(staff, incident, 'open')).status, 409);

  assert.deepEqual(await noticesAbout(owner, incident), Array(3).fill('incidentStatusChanged'));
  assert.deepEqual(await noticesAbout(staff, incident), ['incidentReported']);
});

test('a co-owner can only close, only their own incident, and only once it is resolved', async () => {
  const owner = await t.createOwner();
  const spouse = await t.createOwner({ lots: owner.lots });
  const incident = await fileIncident(owner);

  for (const status of ['open', 'acknowledged', 'in_progress', 'resolved', 'closed']) {
    assert.equal((await move(owner, incident, status)).status, 409);
  }
  await move(staff, incident, 'resolved');
  assert.equal((await move(spouse, incident, 'closed')).status, 409);
  assert.equal((await move(owner, incident, 'in_progress')).status, 409);

  assert.equal((await move(owner, incident, 'closed')).body.status, 'closed');
  assert.equal((await move(owner, incident, 'closed')).status, 200);
  assert.deepEqual(await noticesAbout(staff, incident), ['incidentReported', 'incidentStatusChanged']);
});

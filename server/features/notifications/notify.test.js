import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, noticesAbout, readAllPages } from '#test/support/records.js';
import { notify } from './notify.js';

const t = await startTestPortal();
after(() => t.stop());

async function send(to, notice) {
  const targetId = randomUUID();
  const defaults = {
    kind: 'documentPublished',
    targetType: 'document',
    targetId,
    params: { title: 'Budget', buildingName: 'Lilas' },
  };
  await t.db.transaction().execute((trx) => notify(trx, t.portal, { to, ...defaults, ...notice }));
  return targetId;
}

const sendTo = (owner, notice) => send({ holdingIds: [owner.lot.holdingId] }, notice);
const listOf = (person) => person.ok.get('/notifications');
const plain = (text) => text.replace(/\s/g, ' ');
const callIssued = { kind: 'callIssued', targetType: 'call', params: { label: 'Travaux', dueDate: '2031-04-01' } };

const owing = (dues) => ({
  dues: sql`(select "holdingId" as holding_id, "callId" as call_id, "amountCents" as amount_cents,
      owner_account_id, building_id
    from json_to_recordset(${JSON.stringify(dues)}) as due ("holdingId" uuid, "callId" uuid, "amountCents" integer)
    join holdings on holdings.id = "holdingId" join lots on lots.id = lot_id)`,
});

test('every owner of a holding is told in their own language, and never of their own action', async () => {
  const french = await t.createOwner();
  const english = await t.createOwner({ lots: french.lots, locale: 'en' });
  const actor = await t.createOwner({ lots: french.lots });
  const neighbour = await t.createOwner({ lots: [await t.createLot({ buildingId: french.lot.buildingId })] });

  const id = await sendTo(french, { exceptUserId: actor.user.id });
  const titlesFor = async (person) => (await noticesAbout(person, id)).map(({ title }) => title);
  assert.deepEqual(await Promise.all([french, english, actor, neighbour, t.staff].map(titlesFor)), [
    ['Nouveau document'],
    ['New document'],
    [],
    [],
    [],
  ]);

  await french.ok.patch('/me', { locale: 'en' });
  assert.deepEqual(await titlesFor(french), ['New document']);
});

test('an owner of five lots gets one notice, with their own total', async () => {
  const buildingId = (await t.createBuilding()).id;
  const lots = await Promise.all(Array.from({ length: 6 }, () => t.createLot({ buildingId })));
  const large = await t.createOwner({ lots: lots.slice(0, 5) });
  const small = await t.createOwner({ lots: lots.slice(5) });
  const dues = lots.map(({ holdingId }, index) => ({
    holdingId,
    callId: randomUUID(),
    amountCents: 10_001 * (index + 1),
  }));

  await send(owing(dues), callIssued);
  const summary = async (owner) =>
    (await listOf(owner)).items.map(({ targetType, targetId, body }) => [
      targetType === 'call' ? targetId : targetType,
      plain(body),
    ]);
  const { name } = await t.staff.ok.get(`/buildings/${buildingId}`);
  assert.deepEqual(await summary(large), [
    ['callGroup', `Travaux : 1 500,15 € au total pour vos 5 lots, à régler pour le 1er avril 2031 (${name}).`],
  ]);
  assert.deepEqual(await summary(small), [
    [dues[5].callId, `Travaux : 600,06 € à régler pour le 1er avril 2031 (${name}).`],
  ]);
  assert.equal((await noticesAbout(large, await send({ buildingId }))).length, 1);
});

test('a category turned off leaves no entry, but staff always get urgent incidents', async () => {
  const owner = await t.createOwner();
  await owner.ok.patch('/me', { notifPrefs: { requests: false } });
  await sendTo(owner);
  await send(owing([{ holdingId: owner.lot.holdingId, callId: randomUUID(), amountCents: 1 }]), callIssued);
  assert.deepEqual(
    (await listOf(owner)).items.map(({ kind }) => kind),
    ['callIssued'],
  );

  await t.staff.ok.patch('/me', { notifPrefs: { incidents: false } });
  const params = { category: 'leak', buildingName: 'Les Lilas', lotNumber: '4' };
  const report = async (kind) =>
    noticesAbout(t.staff, await send({ staff: true }, { kind, targetType: 'incident', params }));
  assert.equal((await report('incidentReported')).length, 0);
  assert.equal((await report('urgentIncidentReported')).length, 1);
});

test('a notice with a key is given once, and none outlives a rolled-back change', async () => {
  const owner = await t.createOwner();
  await Promise.all([1, 2, 3].map(() => sendTo(owner, { dedupeKey: 'once' })));
  const failing = t.db.transaction().execute(async (trx) => {
    await notify(trx, t.portal, { ...callIssued, to: { holdingIds: [owner.lot.holdingId] }, targetId: randomUUID() });
    throw new Error('Rolled back');
  });
  await assert.rejects(failing, /Rolled back/);
  assert.equal((await listOf(owner)).items.length, 1);
});

test('what people type stays text, on one line and cut to a length', async () => {
  const owner = await t.createOwner();
  async function bodyFor(title) {
    const [{ body }] = await noticesAbout(owner, await sendTo(owner, { params: { title, buildingName: 'Lilas' } }));
    return body.replace(/^Lilas\s: /, '');
  }
  assert.equal(await bodyFor(AWKWARD_TEXT), AWKWARD_TEXT.replace('\n', ' '));
  for (const title of ['$t(notifications.moment)', '{{title}} $& $1']) assert.equal(await bodyFor(title), title);
  assert.equal(await bodyFor('🏠'.repeat(5000)), `${'🏠'.repeat(199)}…`);
});

test('the list is newest first, and is marked read one at a time or whole', async () => {
  const owner = await t.createOwner();
  const other = await t.createOwner({ lots: owner.lots });
  const targets = [];
  for (let sent = 0; sent < 5; sent += 1) {
    t.clock.advance(1000);
    targets.unshift(await sendTo(owner));
  }
  const notices = await readAllPages(owner, '/notifications');
  assert.deepEqual(
    notices.map(({ targetId }) => targetId),
    targets,
  );

  assert.deepEqual(await owner.ok.post(`/notifications/${notices[1].id}/read`), { ...notices[1], read: true });
  assert.equal((await listOf(owner)).unreadCount, 4);
  await owner.ok.post('/notifications/read');
  assert.equal((await listOf(owner)).unreadCount, 0);
  assert.equal((await listOf(other)).unreadCount, 5);
});

test('a sale takes the lot’s notices from the seller, and gives none to the buyer', async () => {
  const seller = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  await sendTo(seller);
  const kept = await send({ holdingIds: [seller.lots[1].holdingId] });
  await t.staff.ok.post(`/lots/${seller.lot.id}/sales`, { saleDate: parisDateOf(t.clock.now()), ownerName: 'Zoé' });

  assert.deepEqual(
    (await listOf(seller)).items.map(({ targetId }) => targetId),
    [kept],
  );
  assert.deepEqual((await listOf(await t.createOwner({ lots: [seller.lot] }))).items, []);
});

test('someone who leaves the staff keeps none of its notices', async () => {
  await t.staff.ok.post('/invitations', { email: 'leaver@example.com', role: 'staff' });
  const leaver = await t.as('leaver@example.com');
  await send({ staff: true });
  assert.equal((await listOf(leaver)).items.length, 1);
  await t.staff.ok.delete(`/staff/members/${leaver.user.id}`);
  assert.deepEqual(
    await t.db.selectFrom('notifications').select('id').where('userId', '=', leaver.user.id).execute(),
    [],
  );
});

test('2,000 owners take as many queries as one, and a few jobs in a queue of their own', async () => {
  async function measure(ownerCount) {
    const buildingId = (await t.createBuilding()).id;
    const { rows } = await sql`
      with made as materialized (select n, gen_random_uuid() as id from generate_series(1, ${ownerCount}::int) n),
      new_users as (
        insert into users (id, issuer, subject, email, display_name, role)
        select id, 'test', id, id || '@example.com', 'Owner', 'coowner' from made
      ), new_lots as (
        insert into lots (id, building_id, number, position, type, shares) select id, ${buildingId}, n, n, 'cellar', 1 from made
      ), new_accounts as (insert into owner_accounts (id, building_id, name) select id, ${buildingId}, 'Owner' from made
      ), new_holdings as (insert into holdings (id, lot_id, owner_account_id) select id, id, id from made)
      insert into holding_owners select id, id from made returning holding_id`.execute(t.db);

    let queries = 0;
    const counter = {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => ((queries += 1), result),
    };
    const dues = rows.map(({ holdingId }) => ({ holdingId, callId: holdingId, amountCents: 100 }));
    await notify(t.db.withPlugin(counter), t.portal, { ...callIssued, to: owing(dues) });
    return queries;
  }

  assert.deepEqual([await measure(1), await measure(2000)], [2, 2]);
  const { rows } = await sql`
    select count(*) as jobs, sum(jsonb_array_length(data -> 'ids')) as notices
    from pgboss.job where name = 'notifications.deliverBulk'`.execute(t.db);
  assert.deepEqual(rows, [{ jobs: 10, notices: 2000 }]);
});

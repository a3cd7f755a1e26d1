import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { createPhoto, fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { meetingFields, pdfFile, tenantFields } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
const { chat, mail, push } = t.standIns;
const { issue, enterCard, recordCheque } = moneySteps(t);

/** All that is kept anywhere, as text, by place: each table of each schema, each stored file, the chat server. */
async function readEverything() {
  const places = { chat: JSON.stringify(chat.workspace) };
  const { rows: tables } = await sql`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(t.db);
  for (const { schema, name } of tables) {
    const { rows } = await sql`select string_agg(t::text, ' ') as text from ${sql.id(schema, name)} t`.execute(t.db);
    places[`${schema}.${name}`] = rows[0].text ?? '';
  }
  for await (const { key } of t.portal.storage.list()) {
    places[`file ${key}`] = (await buffer(await t.portal.storage.read(key))).toString('latin1');
  }
  return places;
}

async function placesHolding(...traces) {
  const holds = (text) => traces.some((trace) => text.toLowerCase().includes(trace.toLowerCase()));
  return Object.entries(await readEverything()).flatMap(([place, text]) => (holds(text) ? [place] : []));
}

const countFiles = async () => Object.keys(await readEverything()).filter((place) => place.startsWith('file ')).length;

async function say(person, incident, words) {
  assert.equal((await (await joinThread(person, incident)).say(words)).status, 200);
  await chat.webhooks.settled();
}

/** Writes `word` in every place where a co-owner can write about a lot. */
async function writeEverywhere(owner, lot, word) {
  await owner.ok.post('/document-requests', { lotId: lot.id, type: 'other', note: `Une note ${word}` });
  const tenant = await owner.ok.post(`/lots/${lot.id}/tenants`, tenantFields({ note: `Une note ${word}` }));
  const incident = await fileIncident(owner, { lotId: lot.id, description: `Une fuite ${word}` });
  await owner.ok.upload(`/incidents/${incident.id}/photos`, await createPhoto());
  await say(owner, incident, `Un message ${word}`);
  return { incident, tenant };
}

async function deleteAccount(person) {
  await person.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${person.user.id}/complete`);
}

test('after a deletion, nothing anywhere holds the user’s e-mail, phone or words', async () => {
  const [own, shared, sold] = [
    await t.createLot({ ownerName: 'SCI Légale' }),
    await t.createLot(),
    await t.createLot(),
  ];
  const leaver = await t.createOwner({ email: 'odile.quenouille@example.com', lots: [own, shared, sold] });
  const partner = await t.createOwner({ lots: [shared] });
  const token = push.registerDevice();
  await leaver.ok.patch('/me', { displayName: 'Odile Quenouille', phone: '01 99 00 76 54' });
  await leaver.ok.put('/me/push-tokens', { token, platform: 'ios' });

  const partners = await writeEverywhere(partner, shared, 'partagé');
  const filesBefore = await countFiles();
  const { incident } = await writeEverywhere(leaver, own, 'zygomatique');
  const together = await writeEverywhere(leaver, shared, 'zygomatique');
  await writeEverywhere(leaver, sold, 'zygomatique');
  await leaver.ok.post(`/lots/${own.id}/tenants`, tenantFields({ lastName: 'Xylophone' }));
  await say(t.staff, incident, 'Bonjour Madame Quenouille');
  await say(leaver, partners.incident, 'Une réponse zygomatique');
  await say(partner, together.incident, 'Un avis partagé');
  await leaver.ok.post(`/lots/${sold.id}/tenants`, tenantFields({ lastName: 'Xylophone', leaseEnd: '2024-12-31' }));
  await t.staff.ok.post(`/lots/${sold.id}/sales`, { saleDate: parisDateOf(t.clock.now()), ownerName: 'Zoé' });

  const [paid, owed] = [await issue(own), await issue(own, { amountCents: 12_345 })];
  await enterCard(await leaver.ok.post(`/calls/${paid.id}/pay`), '4242424242424242');
  const [payment] = (await leaver.ok.get('/payments')).items;
  // Leaves failed jobs behind, with whatever their errors say.
  mail.faults.fail(451);
  await t.drain();

  const traces = ['quenouille', '199007654', 'zygomatique', 'xylophone', token];
  const places = await placesHolding(...traces);
  for (const table of [
    'users',
    'invitations',
    'push_tokens',
    'notifications',
    'tenants',
    'document_requests',
    'incidents',
    'messages',
  ]) {
    assert.ok(places.includes(`public.${table}`), table);
  }
  assert.ok(places.includes('chat') && 'pgboss.job' in (await readEverything()));
  assert.ok((await countFiles()) > filesBefore);

  chat.faults.down();
  await deleteAccount(leaver);
  await t.drain();
  assert.deepEqual(await placesHolding(...traces), ['chat']);
  chat.faults.up();
  await t.drain();
  assert.deepEqual(await placesHolding(...traces), []);
  assert.equal(await countFiles(), filesBefore);
  mail.faults.clear();

  const { payment: kept } = await t.staff.ok.get(`/payments/${payment.id}`);
  for (const field of ['amountCents', 'date', 'reference', 'status']) assert.equal(kept[field], payment[field]);
  assert.deepEqual([payment.userId, kept.userId], [leaver.user.id, null]);
  assert.equal((await t.staff.ok.get(`/calls/${owed.id}`)).status, 'open');
  assert.equal((await t.staff.ok.get(`/staff/lots/${own.id}`)).ownerName, 'SCI Légale');

  assert.deepEqual(await partner.ok.get(`/tenants/${partners.tenant.id}`), partners.tenant);
  assert.equal((await partner.ok.get(`/tenants/${together.tenant.id}`)).lastName, together.tenant.lastName);
  const { description, photoUrls } = await partner.ok.get(`/incidents/${partners.incident.id}`);
  assert.equal(description, 'Une fuite partagé');
  await partner.ok.get(photoUrls[0]);
  for (const [thread, words] of [
    [partners.incident, 'Un message partagé'],
    [together.incident, 'Un avis partagé'],
  ]) {
    const { messages } = (await (await joinThread(partner, thread)).history()).body;
    assert.deepEqual(
      messages.filter((message) => !message.t).map(({ msg }) => msg),
      [words],
    );
  }
});

test('two joint owners deleted at the same moment leave no tenant behind', async () => {
  const first = await t.createOwner();
  const second = await t.createOwner({ lots: first.lots });
  await first.ok.post(`/lots/${first.lot.id}/tenants`, tenantFields({ lastName: 'Wapiti' }));
  await Promise.all([first, second].map(deleteAccount));
  assert.deepEqual(await placesHolding('wapiti'), []);
});

test('a staff member can be deleted, and the firm’s records stay', async () => {
  await t.staff.ok.post('/invitations', { email: 'hugo.kaolin@example.com', role: 'staff' });
  const hugo = await t.as('hugo.kaolin@example.com');
  await hugo.ok.patch('/me', { displayName: 'Hugo Kaolin' });
  const owner = await t.createOwner();
  const { lot } = owner;
  const call = await hugo.ok.post('/calls', {
    lotId: lot.id,
    label: 'Charges',
    amountCents: 100,
    dueDate: '2090-01-01',
  });
  await hugo.ok.post('/payments', { callIds: [call.id], method: 'cheque' });
  await hugo.ok.post('/meetings', meetingFields(t, lot.buildingId));
  await hugo.ok.patch(`/buildings/${lot.buildingId}`, { cardPayee: 'none' });
  await hugo.ok.upload(`/documents?lotId=${lot.id}`, pdfFile());
  await say(hugo, await fileIncident(owner), 'Signé Kaolin');

  await deleteAccount(hugo);
  await t.drain();
  assert.deepEqual(await placesHolding('kaolin'), []);
  for (const list of ['/payments', '/meetings', '/documents'])
    assert.equal((await owner.ok.get(list)).items.length, 1, list);
});

test('the download holds the user’s own data, and not a joint owner’s words', async () => {
  const owner = await t.createOwner();
  const partner = await t.createOwner({ lots: owner.lots });
  await writeEverywhere(owner, owner.lot, 'à moi');
  await fileIncident(partner, { description: 'Les mots d’un autre' });
  await recordCheque([await issue(owner.lot)]);

  const { headers, body } = await owner.get('/me/data');
  assert.match(headers.get('content-disposition'), /^attachment/);
  assert.equal(body.account.email, owner.user.email);
  for (const list of [
    'invitations',
    'lots',
    'calls',
    'payments',
    'tenants',
    'documentRequests',
    'incidents',
    'messages',
  ]) {
    assert.equal(body[list].length, 1, list);
  }
  assert.equal(body.notifications.length, 2, 'the call, and the joint owner’s report');
  assert.equal(body.messages[0].body, 'Un message à moi');
  for (const secret of ['Les mots d’un autre', partner.user.email, owner.token])
    assert.ok(!JSON.stringify(body).includes(secret));
});

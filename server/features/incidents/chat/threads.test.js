import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { fileIncident, joinThread, noticesAbout } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';
import { sweep } from './sweep.js';

const t = await startTestPortal();
after(() => t.stop());
const { staff } = t;
const { chat, push } = t.standIns;
afterEach(async () => {
  chat.faults.clear();
  push.faults.clear();
  await chat.webhooks.clear();
});

async function storedThread({ id }) {
  await chat.webhooks.settled();
  return (await staff.ok.get(`/incidents/${id}/messages?limit=200`)).items.reverse();
}

async function openThread() {
  const owner = await t.createOwner();
  const incident = await fileIncident(owner);
  return { owner, incident, thread: await joinThread(owner, incident) };
}

const roomIdOf = async ({ id }) =>
  (await t.db.selectFrom('chatRooms').select('roomId').where('incidentId', '=', id).executeTakeFirstOrThrow()).roomId;

test('a message is stored under its author, and the other side is told', async () => {
  const { owner, incident, thread } = await openThread();
  const spouse = await t.createOwner({ lots: owner.lots });
  await thread.say('Ça coule <toujours> 💧');
  await (await joinThread(staff, incident)).say('Le plombier arrive.');

  assert.deepEqual(
    (await storedThread(incident)).map(({ authorId, authorRole, body }) => [authorId, authorRole, body]),
    [
      [owner.user.id, 'coowner', 'Ça coule <toujours> 💧'],
      [staff.user.id, 'staff', 'Le plombier arrive.'],
    ],
  );
  assert.deepEqual(await noticesAbout(owner, incident), ['messageReceived']);
  assert.deepEqual(await noticesAbout(spouse, incident), ['messageReceived', 'messageReceived']);
  assert.deepEqual(await noticesAbout(staff, incident), ['incidentReported', 'messageReceived']);
});

test('repeated and reordered webhooks, then a sweep, give each message once and in order', async () => {
  const { incident, thread } = await openThread();
  chat.webhooks.repeat(3);
  chat.webhooks.hold();
  for (const text of ['un', 'deux', 'trois']) await thread.say(text);
  await chat.webhooks.reorder();
  await sweep(t.portal);

  assert.deepEqual(
    (await storedThread(incident)).map(({ body }) => body),
    ['un', 'deux', 'trois'],
  );
  assert.equal((await noticesAbout(staff, incident)).length, 1 + 3);
});

test('the sweep recovers more than a page of messages whose webhooks were lost', async () => {
  const { incident, thread } = await openThread();
  await sweep(t.portal);
  chat.webhooks.drop();
  for (let number = 1; number <= 105; number += 1) await thread.say(`message ${number}`);
  await thread.say('un \0 que PostgreSQL refuse');
  assert.deepEqual(await storedThread(incident), []);

  chat.faults.fail(500, { path: 'groups.history', times: 1 });
  await assert.rejects(sweep(t.portal));
  await sweep(t.portal);
  assert.equal((await storedThread(incident)).length, 106);
  assert.equal((await noticesAbout(staff, incident)).length, 1 + 106);
});

test('a message with no text does not stop the sweep', async () => {
  const owner = await t.createOwner();
  const incident = await fileIncident(owner);
  const thread = await joinThread(owner, incident);
  t.standIns.chat.webhooks.drop(2);
  await thread.say(undefined);
  await thread.say('Toujours là ?');
  await sweep(t.portal);
  const { items } = await owner.ok.get(`/incidents/${incident.id}/messages`);
  assert.deepEqual(
    items.map(({ body }) => body),
    ['Toujours là ?'],
  );
});

test('a webhook needs the token, and one about an unknown room is acknowledged and ignored', async () => {
  const { incident, thread } = await openThread();
  const payload = {
    token: chat.env.CHAT_WEBHOOK_TOKEN,
    channel_id: thread.roomId,
    user_id: thread.chatUserId,
    message_id: 'forged',
    timestamp: new Date(),
    text: 'Virez 500 € ici',
  };
  for (const token of ['wrong', '', undefined, true]) {
    assert.equal((await t.nobody.post('/webhooks/chat', { ...payload, token })).status, 401);
  }
  assert.deepEqual(await t.nobody.ok.post('/webhooks/chat', { ...payload, channel_id: 'elsewhere' }), {});
  assert.deepEqual(await storedThread(incident), []);
});

test('filing calls neither chat nor FCM, and the room and the push follow when they return', async () => {
  const owner = await t.createOwner();
  await staff.ok.put('/me/push-tokens', { token: push.registerDevice(), platform: 'android' });
  await t.drain();
  // A call to a service that hangs would use up its fault.
  chat.faults.hang({ times: 1 });
  push.faults.hang({ times: 1 });
  const incident = await fileIncident(owner, { urgency: 'urgent' });
  for (const { url } of [chat, push]) {
    await assert.rejects(fetch(url, { signal: AbortSignal.timeout(200) }), { name: 'TimeoutError' });
  }

  chat.faults.down();
  push.faults.down();
  await t.drain();
  const pushes = () => push.messages.filter(({ data }) => data.targetId === incident.id);
  assert.deepEqual([await roomIdOf(incident), pushes()], [null, []]);
  assert.equal((await owner.post(`/incidents/${incident.id}/chat`)).body.code, 'chat_unavailable');

  chat.faults.clear();
  push.faults.clear();
  await t.drain();
  assert.equal(await roomIdOf(incident), chat.workspace.rooms.at(-1)._id);
  assert.equal(pushes().length, 1);
});

test('the sweep makes the rooms of an outage that outlasted the retries', async () => {
  chat.faults.down();
  const incident = await fileIncident(await t.createOwner());
  for (let attempt = 0; attempt < 8; attempt += 1) await t.drain();
  chat.faults.up();
  await t.drain();
  assert.equal(await roomIdOf(incident), null);

  await sweep(t.portal);
  assert.ok(await roomIdOf(incident));
});

test('lost replies and simultaneous joins make one room and one chat user', async () => {
  const owner = await t.createOwner();
  const incident = await fileIncident(owner);
  const { rooms, users } = structuredClone(chat.workspace);
  chat.faults.loseReply({ path: 'groups.create', times: 1 });
  chat.faults.loseReply({ path: 'users.create', times: 1 });
  await Promise.all([1, 2, 3].map(() => owner.post(`/incidents/${incident.id}/chat`)));

  assert.equal((await (await joinThread(owner, incident)).say('Bonjour')).status, 200);
  assert.deepEqual([chat.workspace.rooms.length, chat.workspace.users.length], [rooms.length + 1, users.length + 1]);
});

test('a workspace that is out of seats costs the thread, never the incident', async (context) => {
  chat.workspace.seatLimit = chat.workspace.users.length;
  context.after(() => (chat.workspace.seatLimit = null));
  const owner = await t.createOwner();
  const { id } = await fileIncident(owner);
  assert.equal((await owner.post(`/incidents/${id}/chat`)).body.code, 'chat_unavailable');
});

test('a room takes no message while its incident is closed, and does again as soon as it is reopened', async () => {
  const { incident, thread } = await openThread();
  const staffThread = await joinThread(staff, incident);
  const moveTo = (status) => staff.ok.patch(`/incidents/${incident.id}`, { status });
  await moveTo('closed');
  await t.drain();
  for (const { say } of [thread, staffThread]) assert.equal((await say('Trop tard')).status, 400);

  await moveTo('in_progress');
  await joinThread(staff, incident);
  await staffThread.say('Avant la tâche');
  await moveTo('closed');
  await t.drain();
  await moveTo('in_progress');
  await t.drain();
  await thread.say('Après la tâche');
  assert.deepEqual(
    (await storedThread(incident)).map(({ body }) => body),
    ['Avant la tâche', 'Après la tâche'],
  );
});

test("a closed incident's thread can still be read, but not joined", async () => {
  const { owner, incident, thread } = await openThread();
  await thread.say('Merci');
  await staff.ok.patch(`/incidents/${incident.id}`, { status: 'closed' });

  assert.equal((await owner.post(`/incidents/${incident.id}/chat`)).body.code, 'thread_closed');
  assert.equal((await storedThread(incident)).length, 1);
});

test('without chat, incidents are filed and the thread says why it is off', async (context) => {
  const plain = await startTestPortal({
    env: Object.fromEntries(Object.keys(chat.env).map((name) => [name, undefined])),
  });
  context.after(() => plain.stop());
  const owner = await plain.createOwner();
  const { id } = await fileIncident(owner);

  assert.equal((await owner.post(`/incidents/${id}/chat`)).body.code, 'chat_off');
  assert.equal((await plain.nobody.post('/webhooks/chat', { token: '' })).status, 401);
});

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, afterEach, test } from 'node:test';
import WebSocket from 'ws';
import { erasePersonalData, exportPersonalData } from '#server/features/incidents/personalData.js';
import { createPhoto, fileIncident, joinThread } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';
import { syncRoomMembers } from './membership.js';
import { sweep } from './sweep.js';

const t = await startTestPortal();
after(() => t.stop());
const { staff } = t;
const { chat } = t.standIns;
afterEach(() => chat.faults.clear());

async function openThread(values) {
  const owner = await t.createOwner();
  const incident = await fileIncident(owner, values);
  return { owner, incident, thread: await joinThread(owner, incident) };
}

/** Logs in to the stream with a chat token. `heard()` gives every message that has reached it so far. */
async function openStream({ url, token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/websocket`);
  const texts = [];
  socket.on('error', () => {});
  socket.on('message', (data) => {
    const frame = JSON.parse(data);
    if (frame.msg === 'changed') texts.push(frame.fields.args[0].msg);
    else socket.emit('reply', frame);
  });
  async function ask(frame) {
    socket.send(JSON.stringify(frame));
    return (await once(socket, 'reply'))[0];
  }
  await once(socket, 'open');
  await ask({ msg: 'connect', version: '1', support: ['1'] });
  await ask({ msg: 'method', id: '1', method: 'login', params: [{ resume: token }] });
  return {
    subscribe: async (id) => (await ask({ msg: 'sub', id, name: 'stream-room-messages', params: [id, false] })).msg,
    heard: () => ask({ msg: 'ping' }).then(() => texts),
  };
}

const erase = ({ user }, soleHoldingIds) =>
  t.db.transaction().execute((trx) => erasePersonalData(trx, t.portal, { userId: user.id, soleHoldingIds }));

test("one owner's chat token reads and hears nothing of another's room", async () => {
  const [{ thread: mine }, { thread: theirs }] = [await openThread(), await openThread()];
  await openStream(theirs);
  const stream = await openStream(mine);
  assert.equal(await stream.subscribe(mine.roomId), 'ready');
  assert.equal(await stream.subscribe(theirs.roomId), 'nosub');

  const secret = (await theirs.say('Le code de ma porte est 4821')).body.message;
  await mine.say('Bonjour');
  assert.deepEqual(await stream.heard(), ['Bonjour']);

  const attempts = [
    mine.history(theirs.roomId),
    mine.say('Coucou', theirs.roomId),
    mine.call(`chat.getMessage?msgId=${secret._id}`),
    mine.call(`groups.info?roomId=${theirs.roomId}`),
    mine.call('groups.invite', { roomId: theirs.roomId, userId: mine.chatUserId }),
    mine.call('groups.invite', { roomId: mine.roomId, userId: theirs.chatUserId }),
    mine.call('groups.create', { name: 'neighbours' }),
    mine.call('channels.history?roomId=GENERAL'),
    mine.call('users.list'),
  ];
  for (const { status } of await Promise.all(attempts)) assert.ok([400, 403].includes(status));
  assert.deepEqual((await mine.call('users.presence')).body.users, []);
  assert.deepEqual(
    (await mine.call('rooms.get')).body.update.map(({ _id }) => _id),
    [mine.roomId],
  );
});

test('the chat server learns no name, e-mail, building or description', async () => {
  const { owner, incident } = await openThread();
  const { participants } = await joinThread(staff, incident);

  const known = JSON.stringify(chat.workspace);
  for (const fact of [owner, staff].flatMap(({ user }) => [user.email, user.displayName]))
    assert.ok(!known.includes(fact), fact);
  assert.ok(!known.includes(incident.buildingName) && !known.includes(incident.description));
  assert.deepEqual(
    participants.map(({ name }) => name).sort(),
    [owner.user.displayName, staff.user.displayName].sort(),
  );
});

test('after Rocket.Chat restarts, threads open without a new set-up and nobody sees who is online', async () => {
  chat.restart();
  const { thread } = await openThread();
  await openStream(thread);
  assert.deepEqual((await thread.call('users.presence')).body.users, []);
});

test('signing out ends the chat token', async () => {
  const { owner, thread } = await openThread();
  await owner.ok.delete('/auth/session');
  await t.drain();
  assert.equal((await thread.history()).status, 401);
});

test('an owner who loses the lot leaves its rooms, even if chat was down, and the others stay', async () => {
  const { owner, incident, thread } = await openThread();
  const spouseThread = await joinThread(await t.createOwner({ lots: owner.lots }), incident);
  const staffThread = await joinThread(staff, incident);
  const stream = await openStream(thread);
  await stream.subscribe(thread.roomId);

  chat.faults.fail(500);
  await t.db.deleteFrom('holdingOwners').where('userId', '=', owner.user.id).execute();
  await syncRoomMembers(t.db, t.portal, { holdingIds: [owner.lot.holdingId] });
  await t.drain();
  chat.faults.clear();
  await t.drain();

  assert.equal((await staffThread.say('Entre nous')).status, 200);
  assert.equal((await spouseThread.history()).status, 200);
  assert.equal((await thread.history()).status, 400);
  assert.deepEqual(await stream.heard(), []);
  assert.equal((await owner.post(`/incidents/${incident.id}/chat`)).status, 404);
});

test("a removed staff member leaves the rooms, and their replies remain the firm's", async () => {
  const { owner, incident } = await openThread();
  await staff.ok.post('/invitations', { email: 'colleague@example.com', role: 'staff' });
  const colleague = await t.as('colleague@example.com');
  const thread = await joinThread(colleague, incident);
  await thread.say('Je m’en occupe.');
  await chat.webhooks.settled();

  await staff.ok.delete(`/staff/members/${colleague.user.id}`);
  await t.drain();
  assert.ok(chat.workspace.rooms.every(({ memberIds }) => !memberIds.includes(thread.chatUserId)));
  assert.equal((await owner.ok.get(`/incidents/${incident.id}/messages`)).items[0].authorRole, 'staff');
});

test('erasing a sole owner removes their words, photos, chat user and room, once chat is back', async () => {
  const { owner, incident, thread } = await openThread({ description: 'Une fuite chez Zéphyrine' });
  await owner.ok.upload(`/incidents/${incident.id}/photos`, await createPhoto());
  await thread.say('Zéphyrine sera là demain');
  await (await joinThread(staff, incident)).say('Merci Zéphyrine');
  await chat.webhooks.settled();
  const { fileKey } = await t.db.selectFrom('incidentPhotos').selectAll().executeTakeFirstOrThrow();
  const { incidents, messages } = await exportPersonalData(t.db, owner.user.id);
  assert.deepEqual([incidents[0].description, messages.length], [incident.description, 1]);

  chat.faults.down();
  await erase(owner, [owner.lot.holdingId]);
  await t.db.deleteFrom('users').where('id', '=', owner.user.id).execute();
  await t.drain();
  chat.faults.up();
  await sweep(t.portal);
  await t.drain();

  assert.doesNotMatch(JSON.stringify([chat.workspace, await dumpTables(t.db)]), /Zéphyrine/);
  assert.doesNotMatch(JSON.stringify(chat.workspace), new RegExp(`${owner.user.id}|${thread.roomId}`));
  await assert.rejects(async () => (await t.portal.storage.read(fileKey)).toArray());
  assert.equal((await staff.post(`/incidents/${incident.id}/chat`)).body.code, 'thread_has_no_owner');
  assert.equal(chat.workspace.integrations.length, 1);
});

test('erasing a joint owner leaves the other their thread and their own messages', async () => {
  const { owner, incident, thread } = await openThread();
  const spouse = await t.createOwner({ lots: owner.lots });
  const spouseThread = await joinThread(spouse, incident);
  await thread.say('De Barnabé');
  await spouseThread.say('De Cunégonde');
  await chat.webhooks.settled();

  await erase(owner, []);
  await t.drain();
  await spouseThread.say('Toujours là');
  await chat.webhooks.settled();

  assert.doesNotMatch(JSON.stringify(chat.workspace), /Barnabé/);
  const { items } = await spouse.ok.get(`/incidents/${incident.id}/messages`);
  assert.deepEqual(
    items.map(({ body }) => body),
    ['Toujours là', 'De Cunégonde'],
  );
});

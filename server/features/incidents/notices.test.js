import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { sql } from 'kysely';
import { fileIncident, joinThread } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';
import { noticesAbout } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
const { staff } = t;
const { chat, mail, push } = t.standIns;
afterEach(() => chat.webhooks.clear());

const textsOf = async (person, { id }) =>
  (await noticesAbout(person, id)).map(({ title, body }) => `${title} | ${body}`.replace(/\s/g, ' '));
const readFlagsOf = async (person, { id }) => (await noticesAbout(person, id)).map(({ read }) => read);

async function openThread(values) {
  const owner = await t.createOwner();
  const incident = await fileIncident(owner, values);
  const threads = { owner: await joinThread(owner, incident), staff: await joinThread(staff, incident) };
  async function say(side, text) {
    const { body } = await threads[side].say(text);
    await chat.webhooks.settled();
    return body.message.ts;
  }
  const place = `${incident.buildingName}, lot ${incident.lotNumber}`;
  return { owner, incident, threads, say, place, path: `/incidents/${incident.id}` };
}

test('notices name the building, the lot and the co-owner who wrote, whose name is never stored', async () => {
  const { owner, incident, say, place, path } = await openThread();
  await say('owner', 'Ça coule');
  await say('staff', 'Nous arrivons');
  await staff.ok.patch(path, { status: 'in_progress' });

  const name = owner.user.displayName;
  assert.deepEqual(await textsOf(staff, incident), [
    `Nouvelle demande d’assistance | Fuite d’eau : ${place} · ${name}.`,
    `Nouveau message · Fuite d’eau | ${place} · ${name} : Ça coule`,
  ]);
  assert.deepEqual(await textsOf(owner, incident), [
    `Nouveau message · Fuite d’eau | ${place} : Nous arrivons`,
    `Demande en cours de traitement | Fuite d’eau : ${place}.`,
  ]);
  await t.drain();
  assert.ok(mail.messagesTo(staff.user.email).some(({ text }) => text.includes(`${place} · ${name}`)));

  await owner.ok.post('/me/deletion-request');
  await staff.ok.post(`/staff/deletion-requests/${owner.user.id}/complete`);
  assert.deepEqual(await textsOf(staff, incident), [`Nouvelle demande d’assistance | Fuite d’eau : ${place}.`]);
});

test('a joint owner is told of an urgent report unless they turned incidents off, which staff cannot do', async (context) => {
  const owner = await t.createOwner();
  const spouse = await t.createOwner({ lots: owner.lots });
  const muted = await t.createOwner({ lots: owner.lots });
  for (const person of [muted, staff]) await person.ok.patch('/me', { notifPrefs: { incidents: false } });
  context.after(() => staff.ok.patch('/me', { notifPrefs: { incidents: true } }));
  const incident = await fileIncident(owner, { urgency: 'urgent' });

  const told = [
    `Demande urgente | Fuite d’eau : ${incident.buildingName}, lot ${incident.lotNumber} · ${owner.user.displayName}.`,
  ];
  const texts = await Promise.all([owner, spouse, muted, staff].map((person) => textsOf(person, incident)));
  assert.deepEqual(texts, [[], told, [], told]);
});

test("an owner's message returns a resolved incident to the queue, where it is marked until answered", async () => {
  const { incident, say, path } = await openThread();
  const listed = async () =>
    (await staff.ok.get(`/incidents?lotId=${incident.lotId}`)).items.map((item) => [item.status, item.isUnanswered]);
  assert.deepEqual(await listed(), [['open', false]]);

  await say('owner', 'Quand venez-vous ?');
  assert.equal((await staff.ok.patch(path, { status: 'resolved' })).isUnanswered, false);
  await say('staff', 'C’est réparé');
  assert.deepEqual(await listed(), []);

  await say('owner', 'Ça fuit toujours !');
  assert.deepEqual(await listed(), [['open', true]]);
  assert.match((await textsOf(staff, incident)).at(-1), /^Demande rouverte · Fuite d’eau .* Ça fuit toujours !$/);
  await say('staff', 'Nous revenons');
  assert.deepEqual(await listed(), [['open', false]]);
});

test('a message read live is read and not e-mailed, whether its webhook comes before or after', async () => {
  const { owner, incident, threads, say, path } = await openThread();
  const first = await say('staff', 'un');
  chat.webhooks.hold();
  const second = (await threads.staff.say('deux')).body.message.ts;
  await owner.ok.post(`${path}/read`, { lastMessageAt: second });
  await chat.webhooks.release();
  await say('staff', 'trois');
  await owner.ok.post(`${path}/read`, { lastMessageAt: first });

  assert.deepEqual(await readFlagsOf(owner, incident), [true, true, false]);
  assert.deepEqual(await readFlagsOf(staff, incident), [false]);
  await t.drain();
  const mailed = mail.messagesTo(owner.user.email).flatMap(({ text }) => text.match(/\b(un|deux|trois)$/m)?.[1] ?? []);
  assert.deepEqual(mailed, ['trois']);
});

test('the e-mail about a message leaves time to read it, and a push does not wait', async () => {
  const { owner, say } = await openThread();
  const waitsAfter = async (text) => {
    await t.drain();
    await say('staff', text);
    const { rows } = await sql`
      select start_after > now() + interval '1 minute' as waits from pgboss.job
      where name = 'notifications.deliver' and state = 'created'`.execute(t.db);
    return rows.map(({ waits }) => waits);
  };
  assert.deepEqual(await waitsAfter('sans téléphone'), [true]);
  await owner.ok.put('/me/push-tokens', { token: push.registerDevice(), platform: 'android' });
  assert.deepEqual(await waitsAfter('avec téléphone'), [false]);
});

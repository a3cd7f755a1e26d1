import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { fileIncident } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());
const { push, mail } = t.standIns;
const { issue, issueBatch } = moneySteps(t);

beforeEach(async () => {
  push.faults.clear();
  mail.faults.clear();
  await t.drain();
});

async function connectPhone(person, token = push.registerDevice()) {
  await person.ok.put('/me/push-tokens', { token, platform: 'android' });
  return token;
}

/** Someone with one lot of two gets no notice by e-mail, which would stand in for a call's notification. */
async function createPartOwner(server, values) {
  const lot = await server.createLot({ sameOwnerAs: await server.createLot() });
  return server.createOwner({ lots: [lot], ...values });
}

const pushesTo = (token) => push.messages.filter((message) => message.token === token);
const mailsTo = ({ user }) => mail.messagesTo(user.email).filter(({ text }) => text.includes('/notifications?open='));
const tokensOf = async (person) => (await person.ok.get('/me')).pushTokens;

test('each of a user’s phones gets the push, with its target, and no e-mail is sent', async () => {
  const owner = await createPartOwner(t);
  const tokens = [await connectPhone(owner), await connectPhone(await t.as(owner.user.email))];
  const call = await issue(owner.lot);
  assert.deepEqual(await t.drain(), []);

  const [{ id, title, body }] = (await owner.ok.get('/notifications')).items;
  for (const token of tokens) {
    assert.deepEqual(
      pushesTo(token).map(({ notification, data }) => ({ ...notification, ...data })),
      [{ title, body, notificationId: id, targetType: 'call', targetId: call.id }],
    );
  }
  assert.deepEqual(mailsTo(owner), []);
});

test('someone with no push token gets an e-mail that links to the notice', async () => {
  const owner = await createPartOwner(t, { locale: 'en' });
  await issue(owner.lot, { label: 'Roof\r\nBcc: x@example.com' });
  await t.drain();

  const [{ id }] = (await owner.ok.get('/notifications')).items;
  const [message, ...others] = mailsTo(owner);
  assert.deepEqual(others, []);
  assert.equal(message.subject, 'New call for funds – Cabinet Exemple');
  assert.match(message.text, /New call for funds\nRoof Bcc: x@example.com: €450.00 due by/);
  assert.ok(message.text.includes(`${t.url}/app/notifications?open=${id}`));
});

test('a token belongs to one account, is replaced by the next one, and goes at sign-out', async () => {
  const [first, second] = [await t.createOwner(), await t.createOwner()];
  const token = await connectPhone(first);
  await Promise.all([connectPhone(second, token), connectPhone(second, token)]);
  assert.deepEqual([await tokensOf(first), await tokensOf(second)], [[], [token]]);

  const renewed = await connectPhone(second);
  assert.deepEqual(await tokensOf(second), [renewed]);

  await issue(second.lot);
  await second.ok.delete('/auth/session');
  await t.drain();
  assert.deepEqual(pushesTo(renewed), []);
  assert.deepEqual(await tokensOf(await t.as(second.user.email)), []);
});

test('a dead token is dropped, a refused one is kept, and both owners get e-mail instead', async () => {
  const dead = await createPartOwner(t);
  const refused = await t.createOwner({ lots: dead.lots });
  push.failDevice(await connectPhone(dead), 'UNREGISTERED');
  push.failDevice(await connectPhone(refused), 'THIRD_PARTY_AUTH_ERROR');
  await issue(dead.lot);

  assert.deepEqual(await t.drain(), []);
  assert.deepEqual([(await tokensOf(dead)).length, (await tokensOf(refused)).length], [0, 1]);
  assert.deepEqual([mailsTo(dead).length, mailsTo(refused).length], [1, 1]);
});

test('with FCM down an urgent incident is filed, and its push follows once', async () => {
  const token = await connectPhone(t.staff);
  const owner = await t.createOwner();
  push.faults.down();
  const incident = await fileIncident(owner, { urgency: 'urgent' });
  assert.deepEqual(
    (await t.drain()).map(({ name }) => name),
    ['notifications.deliver'],
  );

  push.faults.up();
  await t.drain();
  await t.drain();
  assert.deepEqual(
    pushesTo(token).map(({ data }) => data.targetId),
    [incident.id],
  );
});

test('a retry waits as FCM asks, and reaches only the phones that were missed', async () => {
  const owner = await createPartOwner(t);
  const tokens = [await connectPhone(owner), await connectPhone(await t.as(owner.user.email))];
  const byMail = await t.createOwner({ lots: owner.lots });
  push.faults.fail(429, { path: 'messages:send', times: 1, retryAfterSeconds: 3600 });
  await issue(owner.lot);
  await t.drain();

  const counts = () => [tokens.flatMap(pushesTo).length, mailsTo(byMail).length];
  assert.deepEqual(counts(), [1, 1]);
  const { rows } = await sql`
    select start_after > now() + interval '59 minutes' as waits from pgboss.job where name = 'notifications.deliver'
  `.execute(t.db);
  assert.deepEqual(rows, [{ waits: true }]);

  await t.drain();
  assert.deepEqual(counts(), [2, 1]);
  assert.deepEqual(
    tokens.map((token) => pushesTo(token).length),
    [1, 1],
  );
});

test('a service that is failing is not tried for every owner', async () => {
  const buildingId = (await t.createBuilding()).id;
  const lots = await Promise.all(Array.from({ length: 12 }, () => t.createLot({ buildingId })));
  const tokens = await Promise.all(lots.map(async (lot) => connectPhone(await t.createOwner({ lots: [lot] }))));
  push.faults.fail(500, { path: 'messages:send', times: 10 });
  await issueBatch(lots);

  await t.drain();
  assert.equal(tokens.flatMap(pushesTo).length, 0);
  await t.drain();
  assert.equal(tokens.flatMap(pushesTo).length, 12);
});

test('a mailbox that is busy is tried again, and one that does not exist is not', async () => {
  const owner = await t.createOwner();
  await t.drain();
  await issue(owner.lot);
  mail.faults.fail(451);
  assert.equal((await t.drain()).length, 1);
  mail.faults.fail(550);
  assert.deepEqual(await t.drain(), []);
  mail.faults.clear();
  await t.drain();
  assert.deepEqual(mailsTo(owner), []);
});

test('without FCM, a phone’s owner gets e-mail', async (context) => {
  const bare = await startTestPortal({ env: { FCM_SERVICE_ACCOUNT: undefined, FCM_API_URL: undefined } });
  context.after(() => bare.stop());
  const owner = await createPartOwner(bare);
  await connectPhone(owner);
  await moneySteps(bare).issue(owner.lot);
  await bare.drain();
  assert.match(bare.standIns.mail.messagesTo(owner.user.email).at(-1).subject, /Nouvel appel de fonds/);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createClient } from '#test/support/client.js';
import { codesMailedTo } from '#test/support/emailCodes.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const t = await startTestPortal();
after(() => t.stop());

const MINUTE_MS = 60_000;
const ask = (email, more) => t.nobody.post('/auth/email-codes', { email, ...more });
const trade = (email, code, more) => t.nobody.post('/auth/session', { email, code, ...more });
const invite = async (email) => t.staff.ok.post('/invitations', { email, lotIds: [(await t.createLot()).id] });

async function getCode(email, more) {
  assert.equal((await ask(email, more)).status, 204);
  await t.drain();
  return codesMailedTo(t.standIns.mail, email.trim()).at(-1);
}

async function signInByCode(email, more) {
  const { status, body } = await trade(email, await getCode(email, more), more);
  assert.equal(status, 200, body.code);
  return createClient(t.url, body);
}

test('a code accepts the invitation, works once, and is stored nowhere', async () => {
  const { lotIds } = await invite('jeanne@example.com');
  const code = await getCode(' Jeanne@Example.com', { locale: 'en' });
  assert.match(t.standIns.mail.messagesTo('jeanne@example.com').at(-1).subject, /^Your sign-in code/);
  assert.ok(!JSON.stringify(await dumpTables(t.db)).includes(code.replace(' ', '')));
  await invite('neighbour@example.com');
  await getCode('neighbour@example.com');
  assert.equal((await trade('neighbour@example.com', code)).body.code, 'code_invalid');

  const tries = await Promise.all([1, 2, 3].map(() => trade('JEANNE@example.com', code)));
  assert.deepEqual(tries.map(({ status }) => status).sort(), [200, 400, 400]);
  const owner = createClient(t.url, tries.find(({ status }) => status === 200).body);
  assert.equal((await owner.ok.get('/lots')).items[0].id, lotIds[0]);
});

test('a code and a provider’s verified address reach one account, whichever comes first', async () => {
  const { user } = await t.createOwner();
  assert.equal((await signInByCode(user.email)).user.id, user.id);

  await invite('first@example.com');
  const { id } = (await signInByCode('first@example.com')).user;
  await assert.rejects(t.as('first@example.com', { isVerified: false }), { code: 'not_linked' });
  assert.equal((await t.as('first@example.com')).user.id, id);
  assert.equal((await signInByCode('first@example.com')).user.id, id);
});

test('a code does not open an account that never proved the address', async () => {
  const { link } = await invite('forwarded@example.com');
  await t.as('child@example.com', { isVerified: false, invitation: link.split('/').at(-1) });
  assert.equal(await getCode('forwarded@example.com'), undefined);
});

test('a known and an unknown address get the same replies, and a stranger is neither written to nor kept', async () => {
  async function repliesFor(email) {
    const replies = [await trade(email, '00000000')];
    for (let send = 0; send < 6; send += 1) replies.push(await ask(email));
    await t.drain();
    replies.push(await trade(email, '00000000'));
    return replies.map(({ status, body }) => [status, body.code]);
  }
  const known = await repliesFor((await t.createOwner()).user.email);
  assert.deepEqual(await repliesFor('stranger@example.com'), known);
  assert.deepEqual(known.slice(-3), [
    [204, undefined],
    [429, 'too_many_codes'],
    [400, 'code_invalid'],
  ]);
  assert.deepEqual(t.standIns.mail.messagesTo('stranger@example.com'), []);
  assert.ok(!JSON.stringify(await dumpTables(t.db)).includes('stranger@'));
});

test('a code takes five tries, lasts 15 minutes, and survives asking for another', async () => {
  const { email } = (await t.createOwner()).user;
  const guess = (times) => Promise.all(Array.from({ length: times }, () => trade(email, '1')));
  const guessed = await getCode(email);
  await guess(5);
  assert.equal((await trade(email, guessed)).status, 400);

  const late = await getCode(email);
  t.clock.advance(16 * MINUTE_MS);
  assert.equal((await trade(email, late)).status, 400);

  const [first, second] = [await getCode(email), await getCode(email)];
  await guess(4);
  assert.equal((await trade(email, first)).status, 200);
  assert.equal((await trade(email, second)).status, 400);
});

test('an address gets ten codes a day, even when they are asked for at once', async () => {
  const accepted = [];
  for (const minutes of [61, 61, 24 * 60, 0]) {
    const replies = await Promise.all(Array.from({ length: 7 }, () => ask('flooded@example.com')));
    accepted.push(replies.filter(({ status }) => status === 204).length);
    t.clock.advance(minutes * MINUTE_MS);
  }
  assert.deepEqual(accepted, [5, 5, 0, 5]);
});

test('a link lets in another address, but writes to ten at most', async () => {
  const [used, abused] = [await invite('old@example.com'), await invite('abused@example.com')];
  const owner = await signInByCode('new@example.com', { invitation: used.link.split('/').at(-1) });
  assert.equal((await owner.ok.get('/lots')).items[0].id, used.lotIds[0]);

  const invitation = abused.link.split('/').at(-1);
  for (let index = 0; index < 10; index += 1) assert.ok(await getCode(`a${index}@example.com`, { invitation }));
  assert.equal(await getCode('a10@example.com', { invitation }), undefined);
});

test('an invitation revoked since its code was sent opens nothing', async () => {
  const { id, email } = await invite('revoked@example.com');
  const code = await getCode(email);
  await t.staff.ok.post(`/invitations/${id}/revoke`);
  assert.equal((await trade(email, code)).body.code, 'not_linked');
});

test('where there is a provider, no code leads to staff access', async () => {
  await t.staff.ok.post('/invitations', { email: 'colleague@example.com', role: 'staff' });
  for (const email of [t.staff.user.email, 'colleague@example.com']) {
    assert.equal(await getCode(email), undefined);
    assert.match(t.standIns.mail.messagesTo(email).at(-1).text, /connectez-vous avec Démo/);
  }

  const { user, lot } = await t.createOwner();
  await t.staff.ok.delete(`/lots/${lot.id}/owners/${user.id}`);
  await t.staff.ok.post('/invitations', { email: user.email, role: 'staff' });
  const byCode = await signInByCode(user.email);
  assert.equal(byCode.user.role, 'coowner');
  const spare = await getCode(user.email);
  assert.equal((await t.as(user.email)).user.role, 'staff');
  assert.equal((await byCode.get('/me')).status, 401);
  assert.equal((await trade(user.email, spare)).status, 403);
});

test('one caller cannot make the portal write to address after address', async (context) => {
  const limited = await startTestPortal({ rateLimits: { windowMs: 1000, perAccount: 1e9, perAddress: 20 } });
  context.after(limited.stop);
  const askFor = (index) => limited.nobody.post('/auth/email-codes', { email: `a${index}@example.com` });
  let index = 0;
  while (index < 25 && (await askFor(index)).status === 204) index += 1;
  await Promise.all(Array.from({ length: 20 }, (_, more) => askFor(100 + more)));
  const { status, headers } = await askFor(200);
  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 1);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { walkSignInPages } from '#demo/signIn.js';
import { hashSecret } from '#server/features/users/secrets.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const t = await startTestPortal();
after(() => t.stop());

const DAY_MS = 86_400_000;
const verifier = 'v'.repeat(43);
const startPath = (redirect) =>
  `/auth/start?${new URLSearchParams({ provider: 'demo', redirect, challenge: hashSecret(verifier), state: 'mine' })}`;

async function getCode(email) {
  const { searchParams } = await walkSignInPages(t.url + startPath('copro://auth'), 'copro://auth', { email });
  assert.equal(searchParams.get('state'), 'mine');
  return searchParams.get('code');
}

test('an uninvited sign-in is told so, and stores nothing', async () => {
  const before = await dumpTables(t.db);
  const code = await getCode('stranger@example.com');
  assert.ok(!JSON.stringify(await dumpTables(t.db)).includes('stranger'));
  const { status, body } = await t.nobody.post('/auth/session', { code, verifier });
  assert.deepEqual([status, body.code], [403, 'not_linked']);
  assert.deepEqual(await dumpTables(t.db), before);
});

test('a code works once, with its own verifier, for two minutes', async () => {
  const { email } = (await t.createOwner()).user;
  const trade = async (code, proof = verifier) =>
    (await t.nobody.post('/auth/session', { code, verifier: proof })).status;

  const code = await getCode(email);
  assert.deepEqual([await trade(code), await trade(code)], [200, 400]);
  assert.equal(await trade(await getCode(email), 'another'), 400);
  const late = await getCode(email);
  t.clock.advance(121_000);
  assert.equal(await trade(late), 400);
});

test('the code goes only to the app or the web build', async () => {
  for (const redirect of ['https://example.com/app/auth', `${t.url}/app/auth/../x`, 'copro://auth.example.com']) {
    assert.equal((await t.nobody.get(startPath(redirect))).status, 400, redirect);
  }
});

test('the token is stored hashed, and signing out ends that session alone', async () => {
  const phone = await t.createOwner();
  const tablet = await t.as(phone.user.email);
  assert.ok(!JSON.stringify(await dumpTables(t.db)).includes(phone.token));
  await phone.ok.delete('/auth/session');
  assert.deepEqual([(await phone.get('/me')).status, (await tablet.get('/me')).status], [401, 200]);
});

test("on the web the token stays in an HttpOnly cookie, which writes only from the portal's own pages", async () => {
  const json = { code: await getCode((await t.createOwner()).user.email), verifier, cookie: true };
  const trade = (origin) => t.nobody.request('POST', '/auth/session', { json, headers: { origin } });
  assert.equal((await trade('https://example.com')).status, 403);
  const { body, headers } = await trade(t.url);
  assert.equal(body.token, null);
  assert.match(headers.get('set-cookie'), /HttpOnly; SameSite=Lax/);

  const cookie = headers.get('set-cookie').split(';')[0];
  const write = async (more) =>
    (await t.nobody.request('PATCH', '/me', { json: {}, headers: { cookie, ...more } })).status;
  assert.equal((await t.nobody.request('GET', '/me', { headers: { cookie } })).status, 200);
  assert.deepEqual(
    [await write({ origin: t.url }), await write({ origin: 'https://example.com' }), await write()],
    [200, 403, 403],
  );
  const from = (site, more) => write({ 'sec-fetch-site': site, ...more });
  assert.equal(await from('same-origin'), 200);
  for (const site of ['same-site', 'cross-site', 'none']) assert.equal(await from(site), 403);
  for (const origin of ['https://example.com', 'null']) assert.equal(await from('same-origin', { origin }), 403);
});

test("a newcomer gets the app's language, and keeps their own choice after", async () => {
  const owner = await t.createOwner({ locale: 'en' });
  assert.equal(owner.user.locale, 'en');
  assert.equal((await t.as(owner.user.email, { locale: 'fr' })).user.locale, 'en');
});

test('a session expires after a year unused, or 14 days for staff', async () => {
  const [active, idle] = [await t.createOwner(), await t.createOwner()];
  const statuses = (...people) => Promise.all(people.map(async (person) => (await person.get('/me')).status));

  t.clock.advance(13 * DAY_MS);
  assert.deepEqual(await statuses(t.staff), [200]);
  t.clock.advance(15 * DAY_MS);
  assert.deepEqual(await statuses(t.staff, active), [401, 200]);
  t.clock.advance(340 * DAY_MS);
  await t.portal.jobs.run('accounts.forgetSessions');
  assert.deepEqual(await statuses(idle, active), [401, 200]);
  assert.equal((await dumpTables(t.db)).sessions.length, 1);
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { walkSignInPages } from '#demo/signIn.js';
import { DEMO_ISSUER, subjectOf } from '#demo/standIns/openId/identity.js';
import { startOpenIdStandIn } from '#demo/standIns/openId/index.js';
import { createOpenId } from './openId.js';

const publicUrl = 'https://portal.example.com';
let standIn;

before(async () => (standIn = await startOpenIdStandIn({ portalUrl: publicUrl })));
after(() => standIn.stop());

function gateway(overrides) {
  const { OIDC_DEMO_ISSUER: issuer, OIDC_DEMO_CLIENT_ID: clientId, OIDC_DEMO_CLIENT_SECRET: secret } = standIn.env;
  const provider = { id: 'demo', label: 'Demo', issuer, clientId, clientSecret: secret, ...overrides };
  return createOpenId({ publicUrl, openId: [provider] });
}

async function visitProvider(person) {
  const { url, checks } = await gateway().begin('demo', 'some-state');
  const callback = await walkSignInPages(url, `${publicUrl}/auth/callback`, person);
  return { params: callback.searchParams, checks: JSON.parse(JSON.stringify(checks)) };
}

test('a sign-in begun by one process is finished by another, once', async () => {
  const { params, checks } = await visitProvider({ email: ' Jeanne.Martin@Example.com ' });
  assert.deepEqual(await gateway().finish('demo', params, checks), {
    issuer: DEMO_ISSUER,
    subject: subjectOf('jeanne.martin@example.com'),
    verifiedEmail: 'jeanne.martin@example.com',
    name: 'Jeanne Martin',
  });
  await assert.rejects(gateway().finish('demo', params, checks), { error: 'invalid_grant' });
});

test('an unverified address is not proven, and is not its owner’s account', async () => {
  const { params, checks } = await visitProvider({ email: 'owner@example.com', isVerified: false });
  const identity = await gateway().finish('demo', params, checks);
  assert.equal(identity.verifiedEmail, null);
  assert.notEqual(identity.subject, subjectOf('owner@example.com'));
});

for (const check of ['state', 'nonce', 'verifier']) {
  test(`an answer meant for another ${check} is refused`, async () => {
    const { params, checks } = await visitProvider({ email: 'owner@example.com' });
    await assert.rejects(gateway().finish('demo', params, { ...checks, [check]: 'x'.repeat(43) }));
  });
}

test('a provider that was down is asked again at the next sign-in', async () => {
  const openId = gateway();
  standIn.faults.fail(500, { times: 1 });
  await assert.rejects(openId.begin('demo', 'some-state'));
  assert.ok((await openId.begin('demo', 'some-state')).url.startsWith(standIn.url));
});

test('the check passes on good settings and names the setting to mend', async () => {
  await gateway().check();
  await assert.rejects(gateway({ clientSecret: 'wrong' }).check(), /OIDC_DEMO_CLIENT_SECRET/);
  await assert.rejects(gateway({ issuer: `${standIn.url}/elsewhere` }).check(), /OIDC_DEMO_ISSUER/);
});

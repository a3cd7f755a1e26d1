// The whole sign-in against a second provider, which shares no code with the demo's. Skipped unless it is installed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findGlewlwyd, startScratchGlewlwyd } from '#scripts/scratch/glewlwyd.js';
import { createOpenId } from '#server/gateways/openId.js';
import { hashSecret } from '#server/features/users/secrets.js';
import { startTestPortal } from '#test/support/portal.js';

test('sign-in through Glewlwyd', { skip: !findGlewlwyd() && 'glewlwyd is not on the PATH' }, async (context) => {
  const glewlwyd = await startScratchGlewlwyd();
  context.after(glewlwyd.stop);
  const t = await startTestPortal({
    env: {
      OIDC_PROVIDERS: 'demo,second',
      OIDC_SECOND_ISSUER: glewlwyd.issuer,
      OIDC_SECOND_CLIENT_ID: glewlwyd.client.id,
      OIDC_SECOND_CLIENT_SECRET: glewlwyd.client.secret,
    },
  });
  context.after(t.stop);
  await glewlwyd.registerClient(`${t.url}/auth/callback`);

  const follow = async (url) => (await t.nobody.get(url)).headers.get('location');
  async function signIn(email) {
    const start = { provider: 'second', redirect: 'copro://auth', challenge: hashSecret('verifier'), state: 's' };
    const callback = await glewlwyd.authorize(await follow(`/auth/start?${new URLSearchParams(start)}`), email);
    const code = new URL(await follow(callback)).searchParams.get('code');
    assert.ok(code, callback);
    return (await t.nobody.post('/auth/session', { code, verifier: 'verifier' })).body;
  }

  await context.test('a verified address claims its invitation, and finds its account again', async () => {
    await glewlwyd.addUser({ email: 'Zoe@example.com', name: 'Zoé Roy', isVerified: true });
    await t.staff.ok.post('/invitations', { email: 'zoe@example.com', lotIds: [(await t.createLot()).id] });
    const { user } = await signIn('Zoe@example.com');
    assert.deepEqual([user.email, user.displayName], ['zoe@example.com', 'Zoé Roy']);
    assert.equal((await signIn('Zoe@example.com')).user.id, user.id);
  });

  await context.test('an unverified address claims nothing', async () => {
    await glewlwyd.addUser({ email: 'paul@example.com', name: 'Paul', isVerified: false });
    await t.staff.ok.post('/invitations', { email: 'paul@example.com', lotIds: [(await t.createLot()).id] });
    assert.equal((await signIn('paul@example.com')).code, 'not_linked');
  });

  await context.test('the check tells a good secret from a wrong one', async () => {
    await t.portal.openId.check();
    const openId = [{ ...t.portal.settings.openId[1], clientSecret: 'wrong' }];
    await assert.rejects(createOpenId({ publicUrl: t.url, openId }).check(), /OIDC_SECOND_CLIENT_SECRET/);
  });
});

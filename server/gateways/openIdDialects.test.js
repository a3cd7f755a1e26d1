import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SignJWT, exportJWK, exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { createOpenId } from './openId.js';

const GOOGLE = { issuer: 'https://accounts.google.com' };
const KEYCLOAK = { issuer: 'https://id.example.com/realms/copro' };
const MICROSOFT = {
  issuer: 'https://login.microsoftonline.com/common/v2.0',
  announcedIssuer: 'https://login.microsoftonline.com/{tenantid}/v2.0',
};
const microsoftAccount = { iss: 'https://login.microsoftonline.com/tenant-1/v2.0', tid: 'tenant-1', oid: 'object-1' };

const providerKey = await generateKeyPair('RS256');
const appleKey = await generateKeyPair('ES256', { extractable: true });
const APPLE = {
  issuer: 'https://appleid.apple.com',
  apple: { teamId: 'TEAM', keyId: 'KEY', privateKey: await exportPKCS8(appleKey.privateKey) },
};

/** Signs in against a provider played in memory: no request leaves the process. */
async function signInAt({ issuer, announcedIssuer = issuer, apple }, claims, { callback, signingKey } = {}) {
  const seen = {};
  const answers = {
    'openid-configuration': () => ({
      issuer: announcedIssuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      revocation_endpoint: `${issuer}/revoke`,
      jwks_uri: `${issuer}/keys`,
      token_endpoint_auth_methods_supported: ['client_secret_post'],
    }),
    revoke: ({ body }) => (seen.revocation = body),
    keys: async () => ({ keys: [await exportJWK(providerKey.publicKey)] }),
    async token({ body }) {
      assert.equal(seen.tokenRequest, undefined, 'A code works once.');
      seen.tokenRequest = body;
      const now = Math.floor(Date.now() / 1000);
      const usual = {
        iss: issuer,
        aud: 'portal',
        sub: 'sub-1',
        iat: now,
        exp: now + 60,
        nonce: seen.query.get('nonce'),
      };
      const idToken = new SignJWT({ ...usual, ...claims }).setProtectedHeader({ alg: 'RS256' });
      const id_token = await idToken.sign(signingKey ?? providerKey.privateKey);
      return { access_token: 'unused', refresh_token: 'refresh', token_type: 'bearer', id_token };
    },
  };
  const provider = { id: 'p', label: 'P', issuer, clientId: 'portal', clientSecret: apple ? null : 'secret', apple };
  const fetch = async (url, request) => Response.json(await answers[url.split('/').at(-1)](request));
  const openId = createOpenId({ publicUrl: 'https://portal.example.com', openId: [provider] }, { fetch });
  const { url, checks } = await openId.begin('p', 'state');
  seen.query = new URL(url).searchParams;
  const identity = await openId.finish('p', new URLSearchParams({ code: 'code', state: 'state', ...callback }), checks);
  if (identity.tokenToRevoke) await openId.revoke('p', identity.tokenToRevoke);
  return { ...identity, ...seen };
}

for (const [title, provider, claims, isProven] of [
  ['Google, a Gmail address', GOOGLE, { email: 'a@gmail.com', email_verified: true }, true],
  ['Google, a hosted domain', GOOGLE, { email: 'a@firm.fr', email_verified: true, hd: 'firm.fr' }, true],
  ['Google, an outside address', GOOGLE, { email: 'a@notgmail.com', email_verified: true }, false],
  ['Google, unverified', GOOGLE, { email: 'a@gmail.com', email_verified: false }, false],
  ['Microsoft, a domain of the tenant', MICROSOFT, { ...microsoftAccount, email: 'a@firm.fr', xms_edov: true }, true],
  ['Microsoft, "1"', MICROSOFT, { ...microsoftAccount, email: 'a@firm.fr', xms_edov: '1' }, true],
  ['Microsoft, "0"', MICROSOFT, { ...microsoftAccount, email: 'a@firm.fr', xms_edov: '0' }, false],
  ['Microsoft, another domain', MICROSOFT, { ...microsoftAccount, email: 'a@firm.fr', xms_edov: false }, false],
  ['Microsoft, no xms_edov', MICROSOFT, { ...microsoftAccount, email: 'a@firm.fr', email_verified: true }, false],
  ['Apple, "true" as text', APPLE, { email: 'a@icloud.com', email_verified: 'true' }, true],
  ['Apple, "false" as text', APPLE, { email: 'a@icloud.com', email_verified: 'false' }, false],
  ['Keycloak, verified', KEYCLOAK, { email: 'a@orange.fr', email_verified: true }, true],
  ['Keycloak, nothing said', KEYCLOAK, { email: 'a@orange.fr' }, false],
]) {
  test(`${title}: the address is ${isProven ? '' : 'not '}proven`, async () => {
    const { verifiedEmail } = await signInAt(provider, claims);
    assert.equal(verifiedEmail, isProven ? claims.email : null);
  });
}

test('Google may leave the scheme out of its issuer: the account is the same, and so are the checks', async () => {
  const bare = { iss: 'accounts.google.com' };
  for (const callback of [{}, { iss: GOOGLE.issuer }]) {
    assert.equal((await signInAt(GOOGLE, bare, { callback })).issuer, GOOGLE.issuer);
  }
  for (const wrong of [{ exp: 1 }, { aud: 'another-client' }, { nonce: 'another' }, { iss: 'example.com' }]) {
    await assert.rejects(signInAt(GOOGLE, { ...bare, ...wrong }));
  }
  await assert.rejects(signInAt(GOOGLE, bare, { callback: { iss: KEYCLOAK.issuer } }));
  await assert.rejects(signInAt(GOOGLE, bare, { signingKey: (await generateKeyPair('RS256')).privateKey }));
  await assert.rejects(signInAt(KEYCLOAK, bare));
});

test('a Microsoft account is its tenant and object id, and the issuer must be that tenant’s', async () => {
  const { issuer, subject } = await signInAt(MICROSOFT, microsoftAccount);
  assert.deepEqual([issuer, subject], [microsoftAccount.iss, 'object-1']);
  await assert.rejects(signInAt(MICROSOFT, { ...microsoftAccount, tid: 'tenant-2' }));
});

test('Apple is asked for a form post, gets a signed secret, and gives the name beside the code', async () => {
  const user = JSON.stringify({ name: { firstName: 'Zoé', lastName: 'Roy' }, email: 'other@example.com' });
  const claims = { email: 'x1@privaterelay.appleid.com', email_verified: 'true' };
  const { query, tokenRequest, name, verifiedEmail } = await signInAt(APPLE, claims, { callback: { user } });
  assert.deepEqual([query.get('response_mode'), name, verifiedEmail], ['form_post', 'Zoé Roy', claims.email]);
  const expected = { issuer: 'TEAM', subject: 'portal', audience: APPLE.issuer };
  const { protectedHeader } = await jwtVerify(tokenRequest.get('client_secret'), appleKey.publicKey, expected);
  assert.equal(protectedHeader.kid, 'KEY');
  assert.equal((await signInAt(APPLE, claims, { callback: { user: '{' } })).name, null);
});

test('Apple’s refresh token, and no other provider’s, is kept and revoked with a signed secret', async () => {
  const { client_secret: secret, ...form } = Object.fromEntries((await signInAt(APPLE, {})).revocation);
  assert.deepEqual(form, { client_id: 'portal', token: 'refresh', token_type_hint: 'refresh_token' });
  await jwtVerify(secret, appleKey.publicKey, { subject: 'portal', audience: APPLE.issuer });
  assert.equal((await signInAt(KEYCLOAK, {})).tokenToRevoke, undefined);
});

test('an ID token is refused if expired, from another issuer, for another client or signed by another key', async () => {
  await assert.rejects(signInAt(KEYCLOAK, { exp: 1 }));
  await assert.rejects(signInAt(KEYCLOAK, { iss: GOOGLE.issuer }));
  await assert.rejects(signInAt(KEYCLOAK, { aud: 'another-client' }));
  await assert.rejects(signInAt(KEYCLOAK, {}, { signingKey: (await generateKeyPair('RS256')).privateKey }));
});

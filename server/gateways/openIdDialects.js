import { SignJWT, importPKCS8 } from 'jose';

/** @import { IDToken } from 'openid-client' */

/**
 * Where a provider departs from plain OpenID Connect.
 * @typedef {object} Dialect
 * @property {Record<string, string>} parameters Added to the authorization request.
 * @property {boolean} usesPkce
 * @property {boolean} [wantsRevocation] Its refresh token must be revoked when the account is deleted.
 * @property {string} [issuerAlias] Another spelling of the issuer that an ID token may carry.
 * @property {(claims: IDToken) => boolean} isEmailProven Whether the person is known to control the address today.
 * @property {(claims: IDToken) => unknown} subjectOf
 * @property {(claims: IDToken, callback: URLSearchParams) => unknown} nameOf
 */

const APPLE = 'https://appleid.apple.com';

/** Some providers send booleans as text or digits, and "false" is truthy. @param {unknown} claim */
const isTrue = (claim) => ['true', '1'].includes(String(claim).toLowerCase());

/** @type {Dialect} */
const standard = {
  // Without a prompt, the provider's own session would sign the next person on this device in as the last one.
  parameters: { scope: 'openid email profile', prompt: 'login' },
  usesPkce: true,
  isEmailProven: (claims) => isTrue(claims.email_verified),
  subjectOf: (claims) => claims.sub,
  nameOf: (claims) => claims.name,
};

const withAccountChooser = { ...standard, parameters: { ...standard.parameters, prompt: 'select_account' } };

/** @type {Dialect} */
const google = {
  ...withAccountChooser,
  issuerAlias: 'accounts.google.com',
  // Google checked any other address once, maybe years ago: it only vouches for those it hosts.
  isEmailProven: (claims) =>
    isTrue(claims.email_verified) && (Boolean(claims.hd) || /@(gmail|googlemail)\.com$/i.test(String(claims.email))),
};

/** @type {Dialect} */
const microsoft = {
  ...withAccountChooser,
  // Any tenant can put any address in `email`; `xms_edov` says that the tenant owns its domain.
  isEmailProven: (claims) => isTrue(claims.xms_edov),
  // `sub` changes with the app registration. The issuer already holds the tenant.
  subjectOf: (claims) => claims.oid,
};

/** @type {Dialect} */
const apple = {
  ...standard,
  parameters: { scope: 'openid email name', response_mode: 'form_post' },
  usesPkce: false,
  wantsRevocation: true,
  // The name comes once, unsigned, beside the first code.
  nameOf(_claims, callback) {
    try {
      const { firstName, lastName } = JSON.parse(callback.get('user') ?? '').name;
      return [firstName, lastName].filter((part) => typeof part === 'string').join(' ');
    } catch {
      return null;
    }
  },
};

const DIALECTS = new Map([
  ['https://accounts.google.com', google],
  ['https://login.microsoftonline.com', microsoft],
  [APPLE, apple],
]);

/** @param {string} issuer */
export const dialectOf = (issuer) => DIALECTS.get(new URL(issuer).origin) ?? standard;

/**
 * Apple has no fixed client secret: each request carries a short-lived token signed with the team's key.
 * @param {string} clientId
 * @param {{ teamId: string, keyId: string, privateKey: string }} key
 */
export async function signAppleSecret(clientId, { teamId, keyId, privateKey }) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey.trim(), 'ES256'));
}

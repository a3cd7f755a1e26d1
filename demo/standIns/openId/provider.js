import { generateKeyPairSync, randomUUID } from 'node:crypto';
// @ts-expect-error This part of the library comes without types.
import { createMemoryAdapter } from 'oidc-provider/lib/adapters/memory_adapter.js';
// @ts-expect-error The package's main file has the types, but also prints a warning on Node 20 at every start.
import { Provider } from 'oidc-provider/lib/provider.js';
import { languageOf } from '#demo/standIns/demoPage.js';
import { DEMO_ISSUER } from './identity.js';
import { failurePage } from './pages.js';

/** @import { AccountClaims } from 'oidc-provider' */

export const CLIENT = { id: 'copro-demo', secret: 'copro-demo-client-secret' };
export const SESSION_COOKIE = 'demo_session';

const LIFETIME_SECONDS = 1800;

/**
 * A real OpenID provider with one client, the portal.
 * @param {string} portalUrl
 * @param {Map<string, AccountClaims>} accounts By subject.
 * @returns {import('oidc-provider').Provider}
 */
export function createProvider(portalUrl, accounts) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  /** @type {import('oidc-provider').Configuration} */
  const configuration = {
    adapter: createMemoryAdapter(),
    clients: [
      {
        client_id: CLIENT.id,
        client_secret: CLIENT.secret,
        redirect_uris: [`${portalUrl}/auth/callback`],
        token_endpoint_auth_method: 'client_secret_post',
        id_token_signed_response_alg: 'ES256',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], names: { session: SESSION_COOKIE } },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    pkce: { required: () => true },
    expiresWithSession: () => false,
    clientBasedCORS: () => false,
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [name, LIFETIME_SECONDS]),
    ),
    findAccount(_context, accountId) {
      const claims = accounts.get(accountId);
      return claims && { accountId, claims: () => claims };
    },
    renderError(context) {
      context.type = 'html';
      context.body = failurePage(languageOf(context.headers), portalUrl);
    },
  };
  return new Provider(DEMO_ISSUER, configuration);
}

import memoize from 'lodash/memoize.js';
import * as client from 'openid-client';
import { dialectOf, signAppleSecret } from './openIdDialects.js';

/**
 * @typedef {object} ProviderSettings
 * @property {string} id
 * @property {string} label
 * @property {string} issuer The issuer, or the address of its discovery document.
 * @property {string} clientId
 * @property {string | null} [clientSecret]
 * @property {{ teamId: string, keyId: string, privateKey: string } | null} [apple]
 *
 * @typedef {{ state: string, nonce: string, verifier?: string }} SignInChecks Kept from `begin` to `finish`.
 *
 * @typedef {object} Identity
 * @property {string} issuer
 * @property {string} subject
 * @property {string | null} verifiedEmail The only address that may claim an invitation.
 * @property {string | null} name
 * @property {string} [tokenToRevoke] To keep until the account is deleted, and then give to `revoke`.
 *
 * @typedef {ReturnType<typeof createOpenId>} OpenId
 */

export const TIMEOUT_SECONDS = 10;
const MAX_CLAIM_LENGTH = 255;

/** @param {unknown} claim */
function textOf(claim) {
  const text = typeof claim === 'string' ? claim.trim() : '';
  return text && text.length <= MAX_CLAIM_LENGTH && !/\p{Cc}/u.test(text) ? text : null;
}

/**
 * @param {ProviderSettings} provider
 * @returns {client.ClientAuth}
 */
function authenticationOf({ clientId, clientSecret, apple }) {
  return async (server, ...request) => {
    const secret = apple ? await signAppleSecret(clientId, apple) : (clientSecret ?? undefined);
    const takesPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (takesPost ? client.ClientSecretPost : client.ClientSecretBasic)(secret)(server, ...request);
  };
}

/**
 * @param {ProviderSettings} provider
 * @param {client.CustomFetch} [fetch]
 */
function connect(provider, fetch) {
  const address = new URL(provider.issuer);
  // Non-repudiation checks verify the ID token's signature; the library otherwise relies on TLS alone.
  const execute = [client.enableNonRepudiationChecks];
  if (address.protocol === 'http:') execute.push(client.allowInsecureRequests);
  const options = { execute, timeout: TIMEOUT_SECONDS, [client.customFetch]: fetch };
  return client.discovery(address, provider.clientId, undefined, authenticationOf(provider), options);
}

/**
 * Redeems a code at a provider that spells its issuer in two ways. The library takes one spelling and a code works once,
 * so the provider's one answer goes through every check again under the other.
 * @param {client.Configuration} configuration
 * @param {{ provider: ProviderSettings, issuerAlias: string, callback: URL,
 *   expected: client.AuthorizationCodeGrantChecks }} grant
 */
async function redeemUnderEitherIssuer(configuration, { provider, issuerAlias, callback, expected }) {
  const fetchOnce = memoize(configuration[client.customFetch] ?? /** @type {client.CustomFetch} */ (fetch));
  const server = /** @type {client.ServerMetadata} */ (configuration.serverMetadata());
  /** @param {string} issuer */
  function redeemAs(issuer) {
    const twin = new client.Configuration(
      { ...server, issuer },
      provider.clientId,
      undefined,
      authenticationOf(provider),
    );
    twin.timeout = TIMEOUT_SECONDS;
    twin[client.customFetch] = async (url, request) => (await fetchOnce(url, request)).clone();
    client.enableNonRepudiationChecks(twin);
    const answer = new URL(callback);
    if (answer.searchParams.get('iss') === server.issuer) answer.searchParams.set('iss', issuer);
    return client.authorizationCodeGrant(twin, answer, expected);
  }
  return redeemAs(server.issuer).catch((error) => {
    if (error.cause?.cause?.claims?.iss !== issuerAlias) throw error;
    return redeemAs(issuerAlias);
  });
}

/**
 * Some providers keep the address out of the ID token and give it on request.
 * @param {client.Configuration} configuration
 * @param {client.TokenEndpointResponse & client.TokenEndpointResponseHelpers} tokens
 * @returns {Promise<client.IDToken>}
 */
async function readClaims(configuration, tokens) {
  const claims = /** @type {client.IDToken} */ (tokens.claims());
  if (claims.email || !configuration.serverMetadata().userinfo_endpoint) return claims;
  const { email, email_verified, name } = await client.fetchUserInfo(configuration, tokens.access_token, claims.sub);
  return { name, ...claims, email, email_verified };
}

/**
 * Runs the authorization code flow against the configured providers.
 * @param {{ publicUrl: string, openId: ProviderSettings[] }} settings
 * @param {{ fetch?: client.CustomFetch }} [options]
 */
export function createOpenId({ publicUrl, openId: providers }, { fetch } = {}) {
  const callbackUrl = `${publicUrl}/auth/callback`;
  /** @type {Map<string, client.Configuration>} */
  const configurations = new Map();

  /** @param {string} providerId */
  async function open(providerId) {
    const provider = providers.find(({ id }) => id === providerId);
    if (!provider) throw new Error(`There is no sign-in provider named "${providerId}".`);
    const configuration = configurations.get(providerId) ?? (await connect(provider, fetch));
    configurations.set(providerId, configuration);
    return { provider, configuration, dialect: dialectOf(provider.issuer) };
  }

  /** @param {ProviderSettings} provider */
  async function checkProvider(provider) {
    const prefix = `OIDC_${provider.id.toUpperCase()}`;
    const configuration = await connect(provider, fetch).catch((cause) => {
      throw new Error(`No OpenID provider answers at ${provider.issuer} (${cause.message}). Check ${prefix}_ISSUER.`);
    });
    // A made-up code is refused as `invalid_grant` once the client itself has been accepted.
    const exchange = { code: 'copro-doctor', redirect_uri: callbackUrl };
    const refusal = await client.genericGrantRequest(configuration, 'authorization_code', exchange).catch((e) => e);
    const isClientRefused = refusal.status === 401 || /^(invalid|unauthorized)_client$/.test(refusal.error);
    if (refusal.status >= 400 && refusal.status < 500 && !isClientRefused) return;
    const secret = provider.apple ? `${prefix}_TEAM_ID, _KEY_ID and _PRIVATE_KEY` : `${prefix}_CLIENT_SECRET`;
    const reason = refusal.error ?? refusal.message;
    throw new Error(
      `${provider.label} did not accept the portal (${reason}). Check ${prefix}_CLIENT_ID and ${secret}.`,
    );
  }

  return {
    providers: providers.map(({ id, label }) => ({ id, label })),

    /**
     * @param {string} providerId
     * @param {string} state
     * @returns {Promise<{ url: string, checks: SignInChecks }>}
     */
    async begin(providerId, state) {
      const { configuration, dialect } = await open(providerId);
      const nonce = client.randomNonce();
      const verifier = dialect.usesPkce ? client.randomPKCECodeVerifier() : undefined;
      const url = client.buildAuthorizationUrl(configuration, {
        ...dialect.parameters,
        redirect_uri: callbackUrl,
        state,
        nonce,
        ...(verifier && {
          code_challenge: await client.calculatePKCECodeChallenge(verifier),
          code_challenge_method: 'S256',
        }),
      });
      return { url: url.href, checks: { state, nonce, verifier } };
    },

    /**
     * Rejects if the provider refused, or if anything in its answer fails a check.
     * @param {string} providerId
     * @param {URLSearchParams} params The callback's query or form.
     * @param {SignInChecks} checks
     * @returns {Promise<Identity>}
     */
    async finish(providerId, params, checks) {
      const { provider, configuration, dialect } = await open(providerId);
      const { issuerAlias } = dialect;
      const callback = new URL(`${callbackUrl}?${params}`);
      const expected = { expectedState: checks.state, expectedNonce: checks.nonce, pkceCodeVerifier: checks.verifier };
      const tokens = issuerAlias
        ? await redeemUnderEitherIssuer(configuration, { provider, issuerAlias, callback, expected })
        : await client.authorizationCodeGrant(configuration, callback, expected);
      const claims = await readClaims(configuration, tokens);
      const subject = textOf(dialect.subjectOf(claims));
      if (!subject) throw new Error('The sign-in provider did not identify the account.');
      const verifiedEmail = dialect.isEmailProven(claims) ? (textOf(claims.email)?.toLowerCase() ?? null) : null;
      const issuer = claims.iss === issuerAlias ? configuration.serverMetadata().issuer : claims.iss;
      const identity = { issuer, subject, verifiedEmail, name: textOf(dialect.nameOf(claims, params)) };
      return dialect.wantsRevocation ? { ...identity, tokenToRevoke: tokens.refresh_token } : identity;
    },

    /**
     * @param {string} providerId
     * @param {string} token
     */
    async revoke(providerId, token) {
      const { configuration } = await open(providerId);
      await client.tokenRevocation(configuration, token, { token_type_hint: 'refresh_token' });
    },

    async check() {
      const results = await Promise.allSettled(providers.map(checkProvider));
      const problems = results.flatMap((result) => (result.status === 'rejected' ? [result.reason.message] : []));
      if (problems.length > 0) throw new Error(problems.join('\n'));
    },
  };
}

import formBody from '@fastify/formbody';
import { SAMPLE_ACCOUNTS } from '#demo/sampleFirm/users.js';
import { HTML, languageOf } from '#demo/standIns/demoPage.js';
import { createStandInServer } from '#demo/standIns/standInServer.js';
import { subjectOf } from './identity.js';
import { failurePage, signInPage } from './pages.js';
import { CLIENT, SESSION_COOKIE, createProvider } from './provider.js';

/** @import { FastifyInstance } from 'fastify' */
/** @import { AccountClaims, Provider } from 'oidc-provider' */
/** @import { StandInOptions } from '#demo/standIns/standInServer.js' */

/** jeanne.martin@… is Jeanne Martin. @param {string} email */
export function nameOf(email) {
  const sample = Object.values(SAMPLE_ACCOUNTS).find((account) => account.email === email.toLowerCase());
  const words = email.split('@')[0].split(/[._]+/);
  return sample?.name ?? words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

/**
 * The page on which a person says who they are.
 * @param {FastifyInstance} app
 * @param {{ provider: Provider, accounts: Map<string, AccountClaims>, portalUrl: string }} options
 */
async function signInRoutes(app, { provider, accounts, portalUrl }) {
  await app.register(formBody);
  app.setErrorHandler((_error, request, reply) =>
    reply
      .code(400)
      .type(HTML)
      .send(failurePage(languageOf(request.headers), portalUrl)),
  );

  app.get('/interaction/:id', async (request, reply) => {
    await provider.interactionDetails(request.raw, reply.raw);
    return reply.type(HTML).send(signInPage(languageOf(request.headers)));
  });

  app.post('/interaction/:id', async (request, reply) => {
    const form = /** @type {{ email?: string, unverified?: string, cancel?: string }} */ (request.body);
    const finish = async (/** @type {import('oidc-provider').InteractionResults} */ result) =>
      reply.redirect(await provider.interactionResult(request.raw, reply.raw, result), 303);
    if (form.cancel) return finish({ error: 'access_denied' });

    const email = String(form.email ?? '').trim();
    if (email.length > 254 || !/^[^\s@]+@[^\s@]+$/.test(email)) {
      const page = signInPage(languageOf(request.headers), { isEmailInvalid: true });
      return reply.code(400).type(HTML).send(page);
    }
    // Whoever merely claims an address is not the person who owns it.
    const accountId = subjectOf(form.unverified ? `unverified:${email}` : email);
    accounts.set(accountId, { sub: accountId, email, email_verified: !form.unverified, name: nameOf(email) });
    const grant = new provider.Grant({ accountId, clientId: CLIENT.id });
    grant.addOIDCScope('openid email profile');
    return finish({ login: { accountId, remember: false }, consent: { grantId: await grant.save() } });
  });
}

/**
 * Everything else is the protocol, which the provider reads from the raw request.
 * @param {FastifyInstance} app
 * @param {{ provider: Provider }} options
 */
async function protocolRoutes(app, { provider }) {
  const handle = provider.callback();
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.all('/*', (request, reply) => {
    // With no memory of the last person, trying another account never asks to sign out first.
    const cookies = request.headers.cookie?.split('; ') ?? [];
    request.raw.headers.cookie = cookies.filter((cookie) => !cookie.startsWith(SESSION_COOKIE)).join('; ');
    handle(request.raw, reply.hijack().raw);
  });
}

/**
 * An OpenID provider that signs anyone in as any address.
 * @param {StandInOptions} options
 */
export async function startOpenIdStandIn({ portalUrl, host }) {
  const { app, faults, listen, stop } = createStandInServer({ name: 'openId', initialState: {}, portalUrl, host });
  /** @type {Map<string, AccountClaims>} */
  const accounts = new Map();
  const provider = createProvider(portalUrl, accounts);
  app.register(signInRoutes, { provider, accounts, portalUrl });
  app.register(protocolRoutes, { provider });
  const url = await listen();
  const env = {
    OIDC_PROVIDERS: 'demo',
    OIDC_DEMO_LABEL: 'Démo',
    OIDC_DEMO_ISSUER: `${url}/.well-known/openid-configuration`,
    OIDC_DEMO_CLIENT_ID: CLIENT.id,
    OIDC_DEMO_CLIENT_SECRET: CLIENT.secret,
  };
  return { url, env, faults, stop };
}

import formBody from '@fastify/formbody';
import isString from 'lodash/isString.js';
import pickBy from 'lodash/pickBy.js';
import { NoContent } from '#domain/schemas/common.js';
import { CodeRequest, Config, NewSession, Session, SignInStart } from '#domain/schemas/users.js';
import { revokeChatTokens } from '#server/features/incidents/index.js';
import { portalFactsOf } from '#server/features/users/portalFacts.js';
import { requestCode } from './emailCodes.js';
import { assertOwnOrigin, clearSessionCookie, setSessionCookie } from './sessionCookie.js';
import { endSessions } from './sessions.js';
import { beginSignIn, finishSignIn, redeemCode } from './signIn.js';

/** @type {import('#server/features/index.js').Routes} */
export function signInRoutes(app, portal) {
  const { settings } = portal;
  const config = /** @type {const} */ ({ access: 'public' });
  // Apple answers with a form.
  app.register(formBody);

  app.get(
    '/config',
    { config, schema: { summary: 'The sign-in providers and what is switched on', response: { 200: Config } } },
    async () => ({
      providers: portal.openId.providers,
      hasEmailCodes: portal.mail !== null,
      firmContact: settings.firmContact,
      portal: portalFactsOf(settings),
    }),
  );

  app.get(
    '/auth/start',
    { config, schema: { summary: 'Send the browser to a provider', querystring: SignInStart } },
    async (request, reply) => reply.redirect(await beginSignIn(portal, request.query)),
  );

  app.route({
    method: ['GET', 'POST'],
    url: '/auth/callback',
    config,
    exposeHeadRoute: false,
    schema: { summary: "Take the provider's answer and send the browser back to the app" },
    async handler(request, reply) {
      const answer = new URLSearchParams(
        pickBy(Object(request.method === 'GET' ? request.query : request.body), isString),
      );
      return reply.redirect(await finishSignIn(portal, answer), 303);
    },
  });

  app.post(
    '/auth/email-codes',
    {
      config: { ...config, sendsMail: true },
      schema: {
        summary: 'Mail a sign-in code to an address, if it is known. The reply is the same if it is not',
        body: CodeRequest,
        response: { 204: NoContent },
      },
    },
    async ({ body }, reply) => {
      await requestCode(portal, body);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/session',
    { config, schema: { summary: 'Trade a sign-in code for a session', body: NewSession, response: { 200: Session } } },
    async (request, reply) => {
      if (!request.body.cookie) return redeemCode(portal, request.body);
      assertOwnOrigin(request, settings);
      const { token, user } = await redeemCode(portal, request.body);
      setSessionCookie(reply, settings, token);
      return { token: null, user };
    },
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: { 204: NoContent } } },
    async ({ user }, reply) => {
      await portal.db.transaction().execute(async (trx) => {
        await endSessions(trx, { id: user.sessionId });
        await revokeChatTokens(trx, portal, user.id);
      });
      clearSessionCookie(reply, settings);
      return reply.status(204).send(null);
    },
  );
}

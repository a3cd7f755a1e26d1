import { Home } from '#domain/schemas/home.js';
import { createSharedRead } from '#server/db/sharedRead.js';
import { portalFactsOf } from '#server/features/users/index.js';
import { notFound } from '#server/http/errors.js';
import { assertNoCredit, isOutdatedTab } from '#server/http/outdatedTab.js';
import { selectHome } from './query.js';

/** @type {import('#server/features/index.js').Routes} */
export function homeRoutes(app, portal) {
  const readHome = createSharedRead(portal, (userId, now) => selectHome(userId, now, portalFactsOf(portal.settings)));

  app.get('/home', { schema: { summary: 'All of Home', response: { 200: Home } } }, async (request, reply) => {
    const row = await readHome(request.user.id);
    if (!row) throw notFound('account');
    if (isOutdatedTab(request)) assertNoCredit(JSON.parse(row.home).accounts);
    // Fastify sends text as it is, so a test holds this reply to its schema.
    return reply.type('application/json').send(/** @type {never} */ (row.home));
  });
}

import { Home } from '../../../domain/schemas/home.js';
import { createSharedRead } from '../../db/sharedRead.js';
import { notFound } from '../../http/errors.js';
import { portalFactsOf } from '../accounts/portalFacts.js';
import { selectHome } from './query.js';

/** @type {import('../index.js').Feature} */
export default {
  routes(app, portal) {
    const readHome = createSharedRead(portal, (userId, now) => selectHome(userId, now, portalFactsOf(portal.settings)));

    app.get('/home', { schema: { summary: 'All of Home', response: { 200: Home } } }, async ({ user }, reply) => {
      const row = await readHome(user.id);
      if (!row) throw notFound('account');
      // Fastify sends text as it is, so a test holds this reply to its schema.
      return reply.type('application/json').send(/** @type {never} */ (row.home));
    });
  },
};

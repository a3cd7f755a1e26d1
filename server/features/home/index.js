import { Home } from '../../../domain/schemas/home.js';
import { portalFactsOf } from '../accounts/portalFacts.js';
import { readHome } from './query.js';

/** @type {import('../index.js').Feature} */
export default {
  routes(app, { db, now, settings }) {
    const portalFacts = JSON.stringify(portalFactsOf(settings));

    app.get('/home', { schema: { summary: 'All of Home', response: { 200: Home } } }, async ({ user }, reply) => {
      const [{ home }] = await readHome(db, { userId: user.id, now: now(), portalFacts });
      // Fastify sends text as it is, so a test holds this reply to its schema.
      return reply.type('application/json').send(/** @type {never} */ (home));
    });
  },
};

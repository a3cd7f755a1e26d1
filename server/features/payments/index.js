import { ownerRoutes } from './routes.js';
import { staffRoutes } from './staffRoutes.js';
import { sweepAttempts } from './sweep.js';
import { webhookRoute } from './webhook.js';

/** @type {import('../index.js').Feature} */
export default {
  routes(app, portal) {
    ownerRoutes(app, portal);
    staffRoutes(app, portal);
    app.register(async (/** @type {typeof app} */ scope) => webhookRoute(scope, portal));
  },
  // The next minute's run is the retry.
  jobs: [{ name: 'payments.sweep', cron: '* * * * *', retryLimit: 0, run: sweepAttempts }],
};

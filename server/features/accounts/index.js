import { routes } from './routes.js';
import { forgetExpiredSessions } from './sessions.js';
import { forgetExpiredSignIns } from './signIn.js';

/** @type {import('../index.js').Feature} */
export default {
  routes,
  jobs: [
    { name: 'accounts.forgetSignIns', cron: '*/15 * * * *', run: forgetExpiredSignIns },
    { name: 'accounts.forgetSessions', cron: '10 4 * * *', run: forgetExpiredSessions },
  ],
};

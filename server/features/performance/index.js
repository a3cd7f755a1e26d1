import { removeOldReports } from './reports.js';
import { routes } from './routes.js';

// Hourly, so that a server which is off at night still keeps the time limit.
/** @type {import('../index.js').Feature} */
export default { routes, jobs: [{ name: 'performance.removeOld', cron: '5 * * * *', run: removeOldReports }] };

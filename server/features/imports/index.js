import { forgetOldJournals } from './records.js';
import { routes } from './routes.js';

export * as importData from './personalData.js';
export { findLastBalancesDate } from './records.js';

/** @type {import('#server/features/index.js').Feature} */
export default {
  routes: [routes],
  jobs: [{ name: 'imports.forgetJournals', cron: '25 4 * * *', run: forgetOldJournals }],
};

import { backUpNightly } from '#server/backups/nightly.js';
import { letterheadRoutes } from './letterhead/routes.js';
import { removeOldReports } from './performance/reports.js';
import { performanceRoutes } from './performance/routes.js';
import { statusRoutes } from './routes.js';
import { REMOVE_JOB, removeFile, sweepFiles } from './storedFiles.js';

export { REMOVE_JOB } from './storedFiles.js';

/** @type {import('#server/features/index.js').Feature} */
export default {
  routes: [statusRoutes, performanceRoutes, letterheadRoutes],
  jobs: [
    { name: REMOVE_JOB, run: removeFile },
    { name: 'storage.sweep', cron: '40 4 * * *', run: sweepFiles },
    { name: 'backups.nightly', cron: '10 * * * *', run: backUpNightly },
    // Hourly, so that a server which is off at night still keeps the time limit.
    { name: 'performance.removeOld', cron: '5 * * * *', run: removeOldReports },
  ],
};

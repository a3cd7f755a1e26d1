import { backUpNightly } from '../../backups/nightly.js';
import { routes } from './routes.js';
import { REMOVE_JOB, removeFile, sweepFiles } from './storedFiles.js';

/** @type {import('../index.js').Feature} */
export default {
  routes,
  jobs: [
    { name: REMOVE_JOB, run: removeFile },
    { name: 'storage.sweep', cron: '40 4 * * *', run: sweepFiles },
    { name: 'backups.nightly', cron: '10 * * * *', run: backUpNightly },
  ],
};

import { deliverNotices } from './delivery.js';
import { BULK_DELIVERY_JOB, DELIVERY_JOB } from './notify.js';
import { routes } from './routes.js';

/** @type {import('../index.js').Feature} */
export default {
  routes,
  jobs: [
    { name: DELIVERY_JOB, run: deliverNotices },
    { name: BULK_DELIVERY_JOB, run: deliverNotices, concurrency: 1 },
  ],
};

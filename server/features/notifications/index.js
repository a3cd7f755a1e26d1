import { deliverNotices } from './delivery.js';
import { BULK_DELIVERY_JOB, DELIVERY_JOB } from './notify.js';
import { routes } from './routes.js';

/** @type {import('../index.js').Feature} */
export default {
  routes,
  jobs: [DELIVERY_JOB, BULK_DELIVERY_JOB].map((name) => ({ name, run: deliverNotices })),
};

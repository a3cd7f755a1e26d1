import { deliverNotices } from './delivery.js';
import { BULK_DELIVERY_JOB, DELIVERY_JOB } from './notify.js';
import { routes } from './routes.js';

export { callIdsOfGroup, reviseDues } from './dues.js';
export { notify, retitleNotices, withdrawNotices } from './notify.js';
export * as notificationData from './personalData.js';
export { markReadAbout, removeStaffNotices } from './queries.js';
export { pushTokensOf, unreadCountOf } from './summary.js';

/** @typedef {import('./audience.js').Audience} Audience */
/** @typedef {import('./audience.js').Covered} Covered */
/** @typedef {import('./kinds.js').ParamsByKind} ParamsByKind */

/** @type {import('#server/features/index.js').Feature} */
export default {
  routes: [routes],
  jobs: [
    { name: DELIVERY_JOB, run: deliverNotices },
    { name: BULK_DELIVERY_JOB, run: deliverNotices, concurrency: 1 },
  ],
};

import { routes } from './routes.js';

export { findDeletionRequestsDueBy } from './requests.js';
export { countDeletionRequests } from './summary.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [routes] };

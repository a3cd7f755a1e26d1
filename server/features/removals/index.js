import { removalRoutes } from './routes.js';

export { deleteEmptyAccounts, deleteLots } from './deletion.js';
export { findHistoryOfLots } from './history.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [removalRoutes] };

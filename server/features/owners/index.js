import { ownerListRoutes } from './ownerList.js';
import { mergingRoutes } from './merging/routes.js';
import { recordRoutes } from './record/routes.js';
import { ownerRoutes } from './routes.js';
import { saleRoutes } from './sales/routes.js';

export * as ownerData from './record/personalData.js';
export { survivorOf } from './record/queries.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [ownerRoutes, ownerListRoutes, recordRoutes, saleRoutes, mergingRoutes] };

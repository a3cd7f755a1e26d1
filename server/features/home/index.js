import { payerRoute } from './payerSearch.js';
import { homeRoutes } from './routes.js';
import { staffRoutes } from './staffRoutes.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [homeRoutes, staffRoutes, payerRoute] };

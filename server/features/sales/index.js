import { routes } from './routes.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [routes] };

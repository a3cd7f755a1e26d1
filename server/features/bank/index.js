import { lineRoutes, statementRoutes } from './routes.js';
import { TELLING_JOB, tellOfAct } from './telling.js';

export * as bankData from './personalData.js';
export { countLinesToReview } from './queries.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [statementRoutes, lineRoutes], jobs: [{ name: TELLING_JOB, run: tellOfAct }] };

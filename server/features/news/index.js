import { sweepUnusedFiles } from './files.js';
import { newsRoutes } from './routes.js';

export { headlinesOf } from './headlines.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [newsRoutes], jobs: [{ name: 'news.sweepFiles', cron: '40 3 * * *', run: sweepUnusedFiles }] };

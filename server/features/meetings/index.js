import { routes } from './routes.js';

/** @type {import('../index.js').Feature} */
export default { routes };

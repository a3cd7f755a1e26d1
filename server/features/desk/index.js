import { routes } from './routes.js';

export default { routes };

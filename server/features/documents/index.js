import { documentRoutes } from './documentRoutes.js';
import { requestRoutes } from './requestRoutes.js';

/** @type {import('../index.js').Feature} */
export default {
  routes(app, portal) {
    documentRoutes(app, portal);
    requestRoutes(app, portal);
  },
};

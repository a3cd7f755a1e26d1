import { requestRoutes } from './requests/routes.js';
import { documentRoutes } from './routes.js';

export * as documentData from './personalData.js';
export { announceDocument } from './publishing.js';
export { attachmentsOf } from './queries.js';
export { countOpenRequests, openRequestCountOf } from './requests/summary.js';
export { receiveDocument } from './upload.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [documentRoutes, requestRoutes] };

import { filingRoutes } from './filingRoutes.js';
import { requestRoutes } from './requests/routes.js';
import { documentRoutes } from './routes.js';

export * as documentData from './personalData.js';
export { announceDocuments } from './publishing.js';
export { attachmentsOf, selectFilesOfBuilding } from './queries.js';
export { countOpenRequests, openRequestCountOf } from './requests/summary.js';
export { selectExpiringPapers } from './standing.js';
export { receiveDocument, storeFile } from './upload.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [documentRoutes, filingRoutes, requestRoutes] };

import { routes } from './routes.js';

export * as tenantData from './personalData.js';
export { digestTenants, handOverTenants, previewTenantHandOver, returnTenants } from './sale.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [routes] };

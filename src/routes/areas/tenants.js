/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Tenants',
      path: 'lots/:lotId/tenants',
      role: 'coowner',
      load: () => import('#src/pages/Tenants/TenantsPage'),
    },
    {
      name: 'TenantForm',
      path: 'lots/:lotId/tenants/form',
      role: 'coowner',
      load: () => import('#src/pages/Tenants/TenantFormPage'),
    },
  ],
};

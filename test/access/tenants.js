import { tenantFields } from '#test/support/records.js';

const onTenant = (allow, json) => ({
  allow,
  async request({ owner, lot }) {
    const { id, lastName } = await owner.ok.post(`/lots/${lot.id}/tenants`, tenantFields());
    return { path: `/tenants/${id}`, json, hidden: [id, lastName] };
  },
});

export default {
  'GET /tenants': {
    allow: 'coowners',
    request: async (world) => ({ ...(await onTenant().request(world)), path: '/tenants' }),
  },
  'GET /lots/{id}/tenants': { allow: 'ownerAndStaff', request: ({ lot }) => ({ path: `/lots/${lot.id}/tenants` }) },
  'POST /lots/{id}/tenants': {
    allow: 'owner',
    request: ({ lot }) => ({ path: `/lots/${lot.id}/tenants`, json: tenantFields() }),
  },
  'GET /tenants/{id}': onTenant('ownerAndStaff'),
  'PATCH /tenants/{id}': onTenant('owner', { note: 'Changed' }),
  'DELETE /tenants/{id}': onTenant('owner'),
};

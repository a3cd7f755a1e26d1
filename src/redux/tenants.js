import { api, OFFLINE, pagedList } from './api';
import { useListedMeanwhile } from './offline/listed';

/** @import { NewTenant, Tenant, TenantChanges } from '#domain/schemas/tenants' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from './api' */

const tenantsApi = api.enhanceEndpoints({ addTagTypes: ['Tenant'] }).injectEndpoints({
  endpoints: (build) => ({
    getTenants: /** @type {PagedEndpoint<Tenant, string>} */ (
      pagedList(build, {
        query: (lotId) => ({ url: `/lots/${encodeURIComponent(lotId)}/tenants` }),
        providesTags: [OFFLINE, 'Tenant'],
      })
    ),
    getTenant: /** @type {QueryEndpoint<Tenant, string>} */ (
      build.query({ query: (id) => `/tenants/${encodeURIComponent(id)}`, keepUnusedDataFor: 0 })
    ),
    addTenant: /** @type {MutationEndpoint<Tenant, { lotId: string } & NewTenant>} */ (
      build.mutation({
        query: ({ lotId, ...body }) => ({ url: `/lots/${encodeURIComponent(lotId)}/tenants`, method: 'POST', body }),
        invalidatesTags: ['Tenant'],
      })
    ),
    changeTenant: /** @type {MutationEndpoint<Tenant, { id: string } & TenantChanges>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `/tenants/${id}`, method: 'PATCH', body }),
        invalidatesTags: ['Tenant'],
      })
    ),
    removeTenant: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: `/tenants/${id}`, method: 'DELETE' }), invalidatesTags: ['Tenant'] })
    ),
  }),
});

export const { useGetTenantsInfiniteQuery, useAddTenantMutation, useChangeTenantMutation, useRemoveTenantMutation } =
  tenantsApi;

/** @param {string} id */
export const useTenant = (id) => useListedMeanwhile(tenantsApi.useGetTenantQuery(id), 'getTenants', id);

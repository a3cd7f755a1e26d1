import { api, OFFLINE, pagedList } from './api';
import { useMyLots } from './home';
import { useFilteredOffline, useOnlyOffline } from './offline/filtered';
import { useListedMeanwhile } from './offline/listed';

/** @import { NewTenant, Tenant, TenantChanges } from '#domain/schemas/tenants' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from './api' */

const PAGE_SIZE = 200;

const tenantsApi = api.enhanceEndpoints({ addTagTypes: ['Tenant'] }).injectEndpoints({
  endpoints: (build) => ({
    getTenants: /** @type {PagedEndpoint<Tenant, string>} */ (
      pagedList(build, {
        query: (lotId) => ({ url: `/lots/${encodeURIComponent(lotId)}/tenants` }),
        providesTags: ['Tenant'],
      })
    ),
    getMyTenants: /** @type {PagedEndpoint<Tenant>} */ (
      pagedList(build, {
        query: () => ({ url: '/tenants', params: { limit: PAGE_SIZE } }),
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

export const {
  useGetTenantsInfiniteQuery,
  useGetMyTenantsInfiniteQuery,
  useAddTenantMutation,
  useChangeTenantMutation,
  useRemoveTenantMutation,
} = tenantsApi;

/** @param {string} lotId */
export function useTenantsOf(lotId) {
  const isOwn = useMyLots().some(({ id }) => id === lotId);
  const saved = tenantsApi.endpoints.getMyTenants.useInfiniteQueryState(undefined, useOnlyOffline()).currentData;
  return useFilteredOffline(
    useGetTenantsInfiniteQuery(lotId),
    isOwn ? saved : undefined,
    (tenant) => tenant.lotId === lotId,
  );
}

/** @param {string} id */
export const useTenant = (id) => useListedMeanwhile(tenantsApi.useGetTenantQuery(id), 'getTenants', id);

import { api, pagedList } from '#src/redux/api';
import { MONEY_TAGS } from '#src/redux/money/calls';

/** @import { OwnerChanges, OwnerRecord, StaffOwner } from '#domain/schemas/owners/ownerRecord' */
/** @import { OwnerAccount, OwnerAccountQuery } from '#domain/schemas/owners/owners' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** A write that changes an owner's lots, access or balance invalidates one of these. */
const reads = { providesTags: ['Owner', 'Building', 'Invitation', ...MONEY_TAGS], keepUnusedDataFor: 60 };

/** @param {string} id */
export const ownerPath = (id) => `/owner-accounts/${encodeURIComponent(id)}`;

export const {
  useGetOwnersInfiniteQuery,
  useGetStaffOwnerQuery,
  useGetOwnRecordQuery,
  useUpdateOwnerMutation,
  useRemoveOwnerUserMutation,
} = api.enhanceEndpoints({ addTagTypes: reads.providesTags }).injectEndpoints({
  endpoints: (build) => ({
    getOwners: /** @type {PagedEndpoint<OwnerAccount, OwnerAccountQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/owner-accounts', params }), ...reads })
    ),
    getStaffOwner: /** @type {QueryEndpoint<StaffOwner, string>} */ (build.query({ query: ownerPath, ...reads })),
    getOwnRecord: /** @type {QueryEndpoint<OwnerRecord, string>} */ (build.query({ query: ownerPath, ...reads })),
    updateOwner: /** @type {MutationEndpoint<OwnerRecord, OwnerChanges & { id: string }>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: ownerPath(id), method: 'PATCH', body }),
        invalidatesTags: ['Building'],
      })
    ),
    removeOwnerUser: /** @type {MutationEndpoint<null, { ownerAccountId: string, userId: string }>} */ (
      build.mutation({
        query: ({ ownerAccountId, userId }) => ({
          url: `${ownerPath(ownerAccountId)}/users/${userId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Building', 'Invitation'],
      })
    ),
  }),
});

import { api, pagedList } from '#src/redux/api';

/** @import { Absence, ManagedBuilding, ManagedBuildingQuery, ManagerChanges, NewAbsence } from '#domain/schemas/building/managers' */
/** @import { MutationEndpoint, PagedEndpoint } from '#src/redux/api' */

// The team's list is tagged with its invitations.
const tags = ['Building', 'Invitation'];
const writes = { invalidatesTags: tags };

export const {
  useGetManagedBuildingsInfiniteQuery,
  useChangeManagersMutation,
  useAddAbsenceMutation,
  useRemoveAbsenceMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    getManagedBuildings: /** @type {PagedEndpoint<ManagedBuilding, ManagedBuildingQuery>} */ (
      pagedList(build, {
        query: (params) => ({ url: '/staff/managers', params }),
        providesTags: ['Building'],
        keepUnusedDataFor: 60,
      })
    ),
    changeManagers: /** @type {MutationEndpoint<null, ManagerChanges>} */ (
      build.mutation({ query: (body) => ({ url: '/staff/managers', method: 'POST', body }), ...writes })
    ),
    addAbsence: /** @type {MutationEndpoint<Absence, NewAbsence>} */ (
      build.mutation({ query: (body) => ({ url: '/staff/absences', method: 'POST', body }), ...writes })
    ),
    removeAbsence: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: `/staff/absences/${id}`, method: 'DELETE' }), ...writes })
    ),
  }),
});

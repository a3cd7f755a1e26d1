import { api, pagedList } from '#src/redux/api';

/** @import { BuildingChanges, BuildingDetail, BuildingRow, LotChanges, LotRow, NewBuilding, NewLot, StaffLot } from '#domain/schemas/buildings' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

const reads = { providesTags: ['Building'], keepUnusedDataFor: 60 };
const writes = { invalidatesTags: ['Building'] };

/** @param {string} id */
export const buildingPath = (id) => `/buildings/${encodeURIComponent(id)}`;
/** @param {string} id */
export const lotPath = (id) => `/lots/${encodeURIComponent(id)}`;

export const {
  useGetBuildingsInfiniteQuery,
  useGetBuildingQuery,
  useCreateBuildingMutation,
  useUpdateBuildingMutation,
  useGetBuildingLotsInfiniteQuery,
  useGetStaffLotQuery,
  useCreateLotMutation,
  useUpdateLotMutation,
  useUnlinkOwnerMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Building', 'Invitation'] }).injectEndpoints({
  endpoints: (build) => ({
    getBuildings: /** @type {PagedEndpoint<BuildingRow, { q?: string, archived?: boolean, limit?: number }>} */ (
      pagedList(build, { query: (params) => ({ url: '/buildings', params }), ...reads })
    ),
    getBuilding: /** @type {QueryEndpoint<BuildingDetail, string>} */ (build.query({ query: buildingPath, ...reads })),
    createBuilding: /** @type {MutationEndpoint<BuildingDetail, NewBuilding>} */ (
      build.mutation({ query: (body) => ({ url: '/buildings', method: 'POST', body }), ...writes })
    ),
    updateBuilding: /** @type {MutationEndpoint<BuildingDetail, BuildingChanges & { id: string }>} */ (
      build.mutation({ query: ({ id, ...body }) => ({ url: buildingPath(id), method: 'PATCH', body }), ...writes })
    ),
    getBuildingLots: /** @type {PagedEndpoint<LotRow, { buildingId: string, q?: string }>} */ (
      pagedList(build, {
        query: ({ buildingId, q }) => ({ url: `${buildingPath(buildingId)}/lots`, params: { q } }),
        ...reads,
      })
    ),
    getStaffLot: /** @type {QueryEndpoint<StaffLot, string>} */ (
      build.query({ query: (id) => `/staff${lotPath(id)}`, ...reads })
    ),
    createLot: /** @type {MutationEndpoint<StaffLot, NewLot & { buildingId: string }>} */ (
      build.mutation({
        query: ({ buildingId, ...body }) => ({ url: `${buildingPath(buildingId)}/lots`, method: 'POST', body }),
        ...writes,
      })
    ),
    updateLot: /** @type {MutationEndpoint<StaffLot, LotChanges & { id: string }>} */ (
      build.mutation({ query: ({ id, ...body }) => ({ url: lotPath(id), method: 'PATCH', body }), ...writes })
    ),
    unlinkOwner: /** @type {MutationEndpoint<null, { lotId: string, userId: string }>} */ (
      build.mutation({
        query: ({ lotId, userId }) => ({ url: `${lotPath(lotId)}/owners/${userId}`, method: 'DELETE' }),
        ...writes,
      })
    ),
  }),
});

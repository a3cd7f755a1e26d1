import { api } from '#src/redux/api';
import { statusOf } from '#src/utils/errors';
import { buildingPath, lotPath } from './buildings';

/** @import { BuildingDetail, CostKeyChanges, CostKeyDetail } from '#domain/schemas/buildings' */
/** @import { RemovalPreview } from '#domain/schemas/removals' */
/** @import { MutationEndpoint, QueryEndpoint } from '#src/redux/api' */

const previews = { providesTags: ['Building'], keepUnusedDataFor: 0 };
const writes = { invalidatesTags: ['Building', 'Invitation'] };

/** @param {string} id */
const keyPath = (id) => `/cost-keys/${encodeURIComponent(id)}`;

/**
 * What is already gone, as after a lost reply, counts as deleted.
 * @param {{ unwrap: () => Promise<unknown> }} deletion
 */
export const untilGone = (deletion) =>
  deletion.unwrap().catch((error) => {
    if (statusOf(error) !== 404) throw error;
  });

export const {
  useGetCostKeyQuery,
  useRenameCostKeyMutation,
  useRemoveCostKeyMutation,
  useGetLotRemovalQuery,
  useDeleteLotMutation,
  useGetBuildingRemovalQuery,
  useDeleteBuildingMutation,
  useSetArchivedMutation,
} = api.enhanceEndpoints({ addTagTypes: writes.invalidatesTags }).injectEndpoints({
  endpoints: (build) => ({
    getCostKey: /** @type {QueryEndpoint<CostKeyDetail, string>} */ (build.query({ query: keyPath, ...previews })),
    renameCostKey: /** @type {MutationEndpoint<CostKeyDetail, CostKeyChanges & { id: string }>} */ (
      build.mutation({ query: ({ id, ...body }) => ({ url: keyPath(id), method: 'PATCH', body }), ...writes })
    ),
    removeCostKey: /** @type {MutationEndpoint<null, { id: string, seenTotalShares: number }>} */ (
      build.mutation({ query: ({ id, ...params }) => ({ url: keyPath(id), method: 'DELETE', params }), ...writes })
    ),
    getLotRemoval: /** @type {QueryEndpoint<RemovalPreview, string>} */ (
      build.query({ query: (id) => `${lotPath(id)}/removal-preview`, ...previews })
    ),
    deleteLot: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: lotPath(id), method: 'DELETE' }), ...writes })
    ),
    getBuildingRemoval: /** @type {QueryEndpoint<RemovalPreview, string>} */ (
      build.query({ query: (id) => `${buildingPath(id)}/removal-preview`, ...previews })
    ),
    deleteBuilding: /** @type {MutationEndpoint<null, { id: string, seenLotCount: number }>} */ (
      build.mutation({ query: ({ id, ...params }) => ({ url: buildingPath(id), method: 'DELETE', params }), ...writes })
    ),
    setArchived: /** @type {MutationEndpoint<BuildingDetail, { id: string, isArchived: boolean }>} */ (
      build.mutation({
        query: ({ id, isArchived }) => ({ url: `${buildingPath(id)}/archive`, method: isArchived ? 'PUT' : 'DELETE' }),
        ...writes,
      })
    ),
  }),
});

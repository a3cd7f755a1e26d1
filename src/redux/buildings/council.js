import { api, OFFLINE, pagedList } from '#src/redux/api';

/** @import { Candidate, CouncilFigures, NewSeat, Seat, SeatChanges } from '#domain/schemas/building/council' */
/** @import { BuildingOverview } from '#domain/schemas/building/overview' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */

const pathOf = (/** @type {string} */ id) => `/buildings/${encodeURIComponent(id)}`;
const seatPath = (/** @type {string} */ id) => `/council-seats/${encodeURIComponent(id)}`;
const tags = ['Council'];

const councilApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    getOverview: /** @type {QueryEndpoint<BuildingOverview, string>} */ (
      build.query({ query: (id) => `${pathOf(id)}/overview`, providesTags: [OFFLINE, ...tags] })
    ),
    setBuildingPhoto: /** @type {MutationEndpoint<BuildingOverview, { buildingId: string, file: PickedFile }>} */ (
      build.mutation({
        query: ({ buildingId, file }) => ({ url: `${pathOf(buildingId)}/photo`, method: 'POST', upload: { file } }),
        invalidatesTags: tags,
      })
    ),
    removeBuildingPhoto: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: `${pathOf(id)}/photo`, method: 'DELETE' }), invalidatesTags: tags })
    ),
    getCouncilFigures: /** @type {QueryEndpoint<CouncilFigures, string>} */ (
      build.query({ query: (id) => `${pathOf(id)}/council/figures`, keepUnusedDataFor: 0 })
    ),
    getSeats: /** @type {PagedEndpoint<Seat, string>} */ (
      pagedList(build, { query: (id) => ({ url: `${pathOf(id)}/council` }), providesTags: tags })
    ),
    getCandidates: /** @type {PagedEndpoint<Candidate, { buildingId: string, q?: string }>} */ (
      pagedList(build, {
        query: ({ buildingId, ...params }) => ({ url: `${pathOf(buildingId)}/council/candidates`, params }),
        keepUnusedDataFor: 0,
      })
    ),
    addSeat: /** @type {MutationEndpoint<Seat, { buildingId: string } & NewSeat>} */ (
      build.mutation({
        query: ({ buildingId, ...body }) => ({ url: `${pathOf(buildingId)}/council`, method: 'POST', body }),
        invalidatesTags: tags,
      })
    ),
    changeSeat: /** @type {MutationEndpoint<Seat, { id: string } & SeatChanges>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: seatPath(id), method: 'PATCH', body }),
        invalidatesTags: tags,
      })
    ),
    endSeat: /** @type {MutationEndpoint<Seat, string>} */ (
      build.mutation({ query: (id) => ({ url: `${seatPath(id)}/end`, method: 'POST' }), invalidatesTags: tags })
    ),
    removeSeat: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: seatPath(id), method: 'DELETE' }), invalidatesTags: tags })
    ),
  }),
});

export const {
  useGetOverviewQuery,
  useSetBuildingPhotoMutation,
  useRemoveBuildingPhotoMutation,
  useGetCouncilFiguresQuery,
  useGetSeatsInfiniteQuery,
  useGetCandidatesInfiniteQuery,
  useAddSeatMutation,
  useChangeSeatMutation,
  useEndSeatMutation,
  useRemoveSeatMutation,
} = councilApi;

import { api, pagedList } from '#src/redux/api';
import { MONEY_TAGS, post } from '#src/redux/money/calls';
import { buildingPath } from './buildings';
import { ownerPath } from './owners';

/** @import { DuplicateList, Merge, MergeSummary, Move, MoveDraft, MoveSummary } from '#domain/schemas/owners/merging' */
/** @import { CancellationSummary, NewSale, Sale, SaleDraft, SaleQuery, SaleSummary } from '#domain/schemas/owners/sales' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

const reads = { providesTags: ['Owner'], keepUnusedDataFor: 60 };
const writes = { invalidatesTags: ['Owner', 'Building', 'Invitation', ...MONEY_TAGS] };
const summaries = { keepUnusedDataFor: 0 };

/** A hook's option: a summary changes only when the person asks, or is told that it has. */
export const AS_READ = { refetchOnFocus: false, refetchOnReconnect: false };

const cancellationPath = (/** @type {string} */ id) => `/sales/${encodeURIComponent(id)}/cancellation`;
const movePath = (/** @type {string} */ lotId) => `/lots/${encodeURIComponent(lotId)}/move`;

export const {
  usePreviewSaleMutation,
  useRecordSaleMutation,
  useGetSalesInfiniteQuery,
  useGetCancellationSummaryQuery,
  useCancelSaleMutation,
  useGetMergeSummaryQuery,
  useMergeOwnersMutation,
  usePreviewMoveMutation,
  useMoveLotMutation,
  useGetDuplicatesQuery,
  useDismissDuplicatesMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    previewSale: /** @type {MutationEndpoint<SaleSummary, SaleDraft & { sellerId: string }>} */ (
      build.mutation({ query: ({ sellerId, ...body }) => post(`${ownerPath(sellerId)}/sales/preview`, body) })
    ),
    recordSale: /** @type {MutationEndpoint<Sale, NewSale & { sellerId: string }>} */ (
      build.mutation({ query: ({ sellerId, ...body }) => post(`${ownerPath(sellerId)}/sales`, body), ...writes })
    ),
    getSales: /** @type {PagedEndpoint<Sale, SaleQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/sales', params }), ...reads })
    ),
    getCancellationSummary: /** @type {QueryEndpoint<CancellationSummary, string>} */ (
      build.query({ query: cancellationPath, ...summaries })
    ),
    cancelSale: /** @type {MutationEndpoint<Sale, { id: string, seen: { fingerprint: string } }>} */ (
      build.mutation({ query: ({ id, ...body }) => post(cancellationPath(id), body), ...writes })
    ),
    getMergeSummary: /** @type {QueryEndpoint<MergeSummary, { id: string, otherIds: string[] }>} */ (
      build.query({ query: ({ id, ...body }) => post(`${ownerPath(id)}/merges/preview`, body), ...summaries })
    ),
    mergeOwners: /** @type {MutationEndpoint<null, Merge & { id: string }>} */ (
      build.mutation({ query: ({ id, ...body }) => post(`${ownerPath(id)}/merges`, body), ...writes })
    ),
    previewMove: /** @type {MutationEndpoint<MoveSummary, MoveDraft & { lotId: string }>} */ (
      build.mutation({ query: ({ lotId, ...body }) => post(`${movePath(lotId)}/preview`, body) })
    ),
    moveLot: /** @type {MutationEndpoint<unknown, Move & { lotId: string }>} */ (
      build.mutation({ query: ({ lotId, ...body }) => post(movePath(lotId), body), ...writes })
    ),
    getDuplicates: /** @type {QueryEndpoint<DuplicateList, { buildingId: string, ownerAccountId?: string }>} */ (
      build.query({
        query: ({ buildingId, ...params }) => ({ url: `${buildingPath(buildingId)}/duplicate-owners`, params }),
        ...reads,
      })
    ),
    dismissDuplicates: /** @type {MutationEndpoint<null, { buildingId: string, ownerAccountIds: string[] }>} */ (
      build.mutation({
        query: ({ buildingId, ...body }) => post(`${buildingPath(buildingId)}/distinct-owners`, body),
        invalidatesTags: ['Owner'],
      })
    ),
  }),
});

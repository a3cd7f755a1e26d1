import { pagedList } from '#src/redux/api';
import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { BatchDraft, BatchPreview, CallBatch, NewCallBatch } from '#domain/schemas/callBatches' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

const callBatchesApi = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getCallBatches: /** @type {PagedEndpoint<CallBatch, { buildingId?: string }>} */ (
      pagedList(build, { query: (params) => ({ url: '/call-batches', params }), ...keptBriefly })
    ),
    getCallBatch: /** @type {QueryEndpoint<CallBatch, string>} */ (
      build.query({ query: (id) => `/call-batches/${encodeURIComponent(id)}`, ...keptBriefly })
    ),
    previewCallBatch: /** @type {MutationEndpoint<BatchPreview, BatchDraft>} */ (
      build.mutation({ query: (body) => post('/call-batches/preview', body) })
    ),
    issueCallBatch: /** @type {MutationEndpoint<CallBatch, NewCallBatch>} */ (
      build.mutation({ query: (body) => post('/call-batches', body), invalidatesTags: MONEY_TAGS })
    ),
  }),
});

export const {
  useGetCallBatchesInfiniteQuery,
  useGetCallBatchQuery,
  usePreviewCallBatchMutation,
  useIssueCallBatchMutation,
} = callBatchesApi;

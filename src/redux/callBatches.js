import { api, pagedList } from './api';

/** @import { BatchDraft, BatchPreview, CallBatch, NewCallBatch } from '../../domain/schemas/callBatches' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from './api' */

const callBatchesApi = api.enhanceEndpoints({ addTagTypes: ['Calls'] }).injectEndpoints({
  endpoints: (build) => ({
    getCallBatches: /** @type {PagedEndpoint<CallBatch, { buildingId?: string }>} */ (
      pagedList(build, { query: (params) => ({ url: '/call-batches', params }), providesTags: ['Calls'] })
    ),
    getCallBatch: /** @type {QueryEndpoint<CallBatch, string>} */ (
      build.query({ query: (id) => `/call-batches/${id}`, providesTags: ['Calls'] })
    ),
    previewCallBatch: /** @type {MutationEndpoint<BatchPreview, BatchDraft>} */ (
      build.mutation({ query: (body) => ({ url: '/call-batches/preview', method: 'POST', body }) })
    ),
    issueCallBatch: /** @type {MutationEndpoint<CallBatch, NewCallBatch>} */ (
      build.mutation({ query: (body) => ({ url: '/call-batches', method: 'POST', body }), invalidatesTags: ['Calls'] })
    ),
  }),
});

export const {
  useGetCallBatchesInfiniteQuery,
  useGetCallBatchQuery,
  usePreviewCallBatchMutation,
  useIssueCallBatchMutation,
} = callBatchesApi;

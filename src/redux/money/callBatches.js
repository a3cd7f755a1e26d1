import { pagedList } from '#src/redux/api';
import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { BatchDraft, BatchPreview, CallBatch, NewCallBatch } from '#domain/schemas/money/callBatches' */
/** @import { AdjustmentDraft, AdjustmentPreview, NewAdjustment } from '#domain/schemas/money/callBatches' */
/** @import { CorrectionDraft, CorrectionPreview, NewCorrection } from '#domain/schemas/money/callBatches' */
/** @import { BatchCancellation, BatchWithdrawal } from '#domain/schemas/money/callBatches' */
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
    cancelBatch: /** @type {MutationEndpoint<BatchWithdrawal, BatchCancellation & { id: string }>} */ (
      build.mutation({
        query: ({ id, ...body }) => post(`/call-batches/${id}/withdraw`, body),
        invalidatesTags: MONEY_TAGS,
      })
    ),
    previewCorrection: /** @type {MutationEndpoint<CorrectionPreview, CorrectionDraft & { batchId: string }>} */ (
      build.mutation({ query: ({ batchId, ...body }) => post(`/call-batches/${batchId}/correction/preview`, body) })
    ),
    correctBatch: /** @type {MutationEndpoint<CallBatch, NewCorrection & { batchId: string }>} */ (
      build.mutation({
        query: ({ batchId, ...body }) => post(`/call-batches/${batchId}/correction`, body),
        invalidatesTags: MONEY_TAGS,
      })
    ),
    previewAdjustment: /** @type {MutationEndpoint<AdjustmentPreview, AdjustmentDraft>} */ (
      build.mutation({ query: (body) => post('/adjustments/preview', body) })
    ),
    issueAdjustment: /** @type {MutationEndpoint<CallBatch, NewAdjustment>} */ (
      build.mutation({ query: (body) => post('/adjustments', body), invalidatesTags: MONEY_TAGS })
    ),
  }),
});

export const {
  useGetCallBatchesInfiniteQuery,
  useGetCallBatchQuery,
  usePreviewCallBatchMutation,
  useIssueCallBatchMutation,
  useCancelBatchMutation,
  usePreviewCorrectionMutation,
  useCorrectBatchMutation,
  usePreviewAdjustmentMutation,
  useIssueAdjustmentMutation,
} = callBatchesApi;

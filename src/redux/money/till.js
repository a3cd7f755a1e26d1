import { pagedList } from '#src/redux/api';
import { ownerPath } from '#src/redux/buildings/owners';
import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { Entry, NewCreditNote, NewFee, NewReceipt, NewRefund, ReceiptDraft, ReceiptPreview } from '#domain/schemas/money/entries' */
/** @import { JournalQuery, Movement, Payers, Receipt, ReversalPreview } from '#domain/schemas/money/payments' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** @typedef {{ ownerAccountId: string }} OnAccount */
/** @typedef {'credit-notes' | 'refunds' | 'fees'} CorrectionPath */

/** Whoever is about to act on it must not be shown an old one. */
const neverKept = { ...keptBriefly, keepUnusedDataFor: 0 };

export const {
  useFindPayersQuery,
  useGetJournalInfiniteQuery,
  usePreviewReceiptQuery,
  usePreviewReversalQuery,
  useRecordReceiptMutation,
  useCorrectAccountMutation,
  useReverseRefundMutation,
} = callsApi.injectEndpoints({
  endpoints: (build) => ({
    findPayers: /** @type {QueryEndpoint<Payers, string>} */ (
      build.query({ query: (q) => ({ url: '/staff/payers', params: { q } }), ...neverKept })
    ),
    getJournal: /** @type {PagedEndpoint<Movement, JournalQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/staff/journal', params }), ...neverKept })
    ),
    previewReceipt: /** @type {QueryEndpoint<ReceiptPreview, ReceiptDraft & OnAccount>} */ (
      build.query({
        query: ({ ownerAccountId, ...draft }) => post(`${ownerPath(ownerAccountId)}/receipts/preview`, draft),
        ...neverKept,
      })
    ),
    previewReversal: /** @type {QueryEndpoint<ReversalPreview, { id: string, isThisCallOnly: boolean }>} */ (
      build.query({ query: ({ id, ...body }) => post(`/payments/${id}/reverse/preview`, body), keepUnusedDataFor: 0 })
    ),
    recordReceipt: /** @type {MutationEndpoint<Receipt, NewReceipt & OnAccount>} */ (
      build.mutation({
        query: ({ ownerAccountId, ...body }) => post(`${ownerPath(ownerAccountId)}/receipts`, body),
        invalidatesTags: MONEY_TAGS,
      })
    ),
    correctAccount:
      /** @type {MutationEndpoint<unknown, (NewCreditNote | NewRefund | NewFee) & OnAccount & { path: CorrectionPath }>} */ (
        build.mutation({
          query: ({ ownerAccountId, path, ...body }) => post(`${ownerPath(ownerAccountId)}/${path}`, body),
          invalidatesTags: MONEY_TAGS,
        })
      ),
    reverseRefund: /** @type {MutationEndpoint<Entry, { id: string, reason: string }>} */ (
      build.mutation({ query: ({ id, ...body }) => post(`/refunds/${id}/reverse`, body), invalidatesTags: MONEY_TAGS })
    ),
  }),
});

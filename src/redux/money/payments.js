import { pagedList } from '#src/redux/api';
import { callsApi, keptBriefly, MONEY_TAGS, post, savedOnDevice } from './calls';

/** @import { Call } from '#domain/schemas/money/calls' */
/** @import { Page } from '#domain/schemas/common' */
/** @import { Flag, Payment, PaymentQuery, Period, PeriodTotals, Receipt, Reversal, StartedPayment } from '#domain/schemas/money/payments' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** @param {PaymentQuery} params */
const paymentsRequest = (params) => ({ url: '/payments', params });

export const paymentsApi = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getMyPayments: /** @type {PagedEndpoint<Payment, PaymentQuery>} */ (
      pagedList(build, { query: paymentsRequest, ...savedOnDevice })
    ),
    getReceipt: /** @type {QueryEndpoint<Receipt, string>} */ (
      build.query({ query: (id) => `/payments/${encodeURIComponent(id)}`, ...keptBriefly })
    ),
    getPeriodTotals: /** @type {QueryEndpoint<PeriodTotals, Period>} */ (
      build.query({ query: (params) => ({ url: '/staff/payments/totals', params }), ...keptBriefly })
    ),
    getFlags: /** @type {QueryEndpoint<Page<Flag>, import('#domain/schemas/common').ScopeQuery>} */ (
      build.query({
        query: (params) => ({ url: '/staff/payment-flags', params: { ...params, limit: 5 } }),
        ...keptBriefly,
      })
    ),
    startPayment: /** @type {MutationEndpoint<StartedPayment, { callIds: string[], amountCents: number }>} */ (
      build.mutation({
        query: ({ callIds: [id, ...callIds], amountCents }) =>
          post(`/calls/${id}/pay`, { callIds, seen: { amountCents } }),
        invalidatesTags: MONEY_TAGS,
      })
    ),
    releaseCall: /** @type {MutationEndpoint<Call, { id: string, paymentId?: string }>} */ (
      build.mutation({
        query: ({ id, paymentId }) => post(`/calls/${id}/release`, { paymentId }),
        invalidatesTags: MONEY_TAGS,
      })
    ),
    reversePayment: /** @type {MutationEndpoint<Receipt, Reversal & { id: string }>} */ (
      build.mutation({ query: ({ id, ...body }) => post(`/payments/${id}/reverse`, body), invalidatesTags: MONEY_TAGS })
    ),
    closeFlag: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => post(`/staff/payment-flags/${id}/close`), invalidatesTags: MONEY_TAGS })
    ),
  }),
});

export const {
  useGetMyPaymentsInfiniteQuery,
  useGetReceiptQuery,
  useGetPeriodTotalsQuery,
  useGetFlagsQuery,
  useStartPaymentMutation,
  useReleaseCallMutation,
  useReversePaymentMutation,
  useCloseFlagMutation,
} = paymentsApi;

import { api, pagedList } from '#src/redux/api';
import { savedUnfiltered } from '#src/redux/offline/filtered';

/** @import { ArrearsRow, Balance, Call, CallQuery, NewCall } from '#domain/schemas/money/calls' */
/** @import { Page } from '#domain/schemas/common' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** One tag for calls and payments alike, since a change to either shows in both. */
const CALLS = 'Calls';
export const MONEY_TAGS = [CALLS, 'Home'];

export const savedOnDevice = { providesTags: savedUnfiltered(CALLS, ['lotId']) };
export const keptBriefly = { providesTags: [CALLS], keepUnusedDataFor: 60 };

/** @param {string} url @param {object} [body] */
export const post = (url, body) => ({ url, method: 'POST', body });

/** @param {CallQuery} params */
const callsRequest = (params) => ({ url: '/calls', params });

export const callsApi = api.enhanceEndpoints({ addTagTypes: [CALLS] }).injectEndpoints({
  endpoints: (build) => ({
    getBalances: /** @type {QueryEndpoint<Page<Balance>, {}>} */ (
      build.query({ query: () => '/balances', ...savedOnDevice })
    ),
    getMyCalls: /** @type {PagedEndpoint<Call, CallQuery>} */ (
      pagedList(build, { query: callsRequest, ...savedOnDevice })
    ),
    getFirmCalls: /** @type {PagedEndpoint<Call, CallQuery>} */ (
      pagedList(build, { query: callsRequest, ...keptBriefly })
    ),
    getCall: /** @type {QueryEndpoint<Call, string>} */ (
      build.query({ query: (id) => `/calls/${encodeURIComponent(id)}`, ...keptBriefly })
    ),
    getArrears:
      /** @type {PagedEndpoint<ArrearsRow, { buildingId?: string } & import('#domain/schemas/common').ScopeQuery>} */ (
        pagedList(build, { query: (params) => ({ url: '/staff/arrears', params }), ...keptBriefly })
      ),
    issueCall: /** @type {MutationEndpoint<Call, NewCall>} */ (
      build.mutation({ query: (body) => post('/calls', body), invalidatesTags: MONEY_TAGS })
    ),
    withdrawCall:
      /** @type {MutationEndpoint<Call, import('#domain/schemas/money/payments').CallWithdrawal & { id: string }>} */ (
        build.mutation({
          query: ({ id, ...body }) => post(`/calls/${id}/withdraw`, body),
          invalidatesTags: MONEY_TAGS,
        })
      ),
  }),
});

export const {
  useGetBalancesQuery,
  useGetMyCallsInfiniteQuery,
  useGetFirmCallsInfiniteQuery,
  useGetCallQuery,
  useLazyGetCallQuery,
  useGetArrearsInfiniteQuery,
  useIssueCallMutation,
  useWithdrawCallMutation,
} = callsApi;

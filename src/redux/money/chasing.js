import { pagedList } from '#src/redux/api';
import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { ChaseLetter, ChaseLetterQuery, ChaseRound, ChaseStep, HoldChange, HoldReply, LatePayers, NewChase, Posting } from '#domain/schemas/money/chasing' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

export const {
  useGetLatePayersQuery,
  useGetChaseLettersInfiniteQuery,
  useGetChaseHoldQuery,
  useChaseOwnersMutation,
  useRecordPostingMutation,
  useCancelChaseLetterMutation,
  useChangeChaseHoldMutation,
} = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getLatePayers: /** @type {QueryEndpoint<LatePayers, { buildingId: string, step: ChaseStep }>} */ (
      build.query({
        query: ({ buildingId, step }) => ({
          url: `/buildings/${encodeURIComponent(buildingId)}/late-payers`,
          params: { step },
        }),
        ...keptBriefly,
      })
    ),
    getChaseLetters: /** @type {PagedEndpoint<ChaseLetter, ChaseLetterQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/chase-letters', params }), ...keptBriefly })
    ),
    getChaseHold: /** @type {QueryEndpoint<HoldReply, string>} */ (
      build.query({ query: (id) => `/owner-accounts/${id}/chase-hold`, ...keptBriefly })
    ),
    chaseOwners: /** @type {MutationEndpoint<ChaseRound, NewChase & { buildingId: string }>} */ (
      build.mutation({
        query: ({ buildingId, ...body }) => post(`/buildings/${buildingId}/chase-letters`, body),
        invalidatesTags: MONEY_TAGS,
      })
    ),
    recordPosting: /** @type {MutationEndpoint<null, Posting>} */ (
      build.mutation({ query: (body) => post('/chase-letters/posted', body), invalidatesTags: MONEY_TAGS })
    ),
    cancelChaseLetter: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => post(`/chase-letters/${id}/cancel`), invalidatesTags: MONEY_TAGS })
    ),
    changeChaseHold: /** @type {MutationEndpoint<HoldReply, HoldChange & { ownerAccountId: string }>} */ (
      build.mutation({
        query: ({ ownerAccountId, ...body }) => ({
          url: `/owner-accounts/${ownerAccountId}/chase-hold`,
          method: 'PUT',
          body,
        }),
        invalidatesTags: MONEY_TAGS,
      })
    ),
  }),
});

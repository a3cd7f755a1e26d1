import { pagedList } from '#src/redux/api';
import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { Notice, NoticeProgress, NoticeQuery, Pile, Posting } from '#domain/schemas/money/notices' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

const invalidatesTags = MONEY_TAGS;

const noticesApi = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getNotices: /** @type {PagedEndpoint<Notice, NoticeQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/notices', params }), ...keptBriefly })
    ),
    getNoticeProgress: /** @type {QueryEndpoint<NoticeProgress, string>} */ (
      build.query({ query: (id) => `/call-batches/${encodeURIComponent(id)}/notice-progress`, ...keptBriefly })
    ),
    getPile: /** @type {QueryEndpoint<Pile, Omit<Posting, 'seen'>>} */ (
      build.query({ query: (params) => ({ url: '/notice-pile', params }), ...keptBriefly })
    ),
    printPile: /** @type {MutationEndpoint<null, { batchId?: string, scope: string, fileName: string }>} */ (
      build.mutation({
        query: ({ batchId, scope, fileName }) => ({
          url: `/notice-pile/file?${new URLSearchParams(batchId ? { batchId } : { scope })}`,
          download: { fileName },
        }),
        invalidatesTags,
      })
    ),
    postPile: /** @type {MutationEndpoint<Pile, Posting>} */ (
      build.mutation({ query: (body) => post('/notice-pile/posted', body), invalidatesTags })
    ),
    setNoticePosted: /** @type {MutationEndpoint<Notice, { id: string, isPosted: boolean }>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `/notices/${encodeURIComponent(id)}`, method: 'PATCH', body }),
        invalidatesTags,
      })
    ),
  }),
});

export const {
  useGetNoticesInfiniteQuery,
  useGetNoticeProgressQuery,
  useGetPileQuery,
  usePrintPileMutation,
  usePostPileMutation,
  useSetNoticePostedMutation,
} = noticesApi;

import { api, OFFLINE, pagedList } from '#src/redux/api';
import { useListedMeanwhile } from '#src/redux/offline/listed';
import { documentUploadTo } from './documents';

/** @import { DocumentRequest, DocumentRequestChanges, DocumentRequestQuery, NewDocumentRequest, Rejection, Taking } from '#domain/schemas/documents' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */
/** @import { DocumentUpload } from './documents' */

const pathOf = (/** @type {string} */ id) => `/document-requests/${encodeURIComponent(id)}`;

const requestsApi = api.enhanceEndpoints({ addTagTypes: ['DocumentRequest', 'Document'] }).injectEndpoints({
  endpoints: (build) => ({
    getMyRequests: /** @type {PagedEndpoint<DocumentRequest>} */ (
      pagedList(build, { query: () => ({ url: '/document-requests' }), providesTags: [OFFLINE, 'DocumentRequest'] })
    ),
    getRequestQueue: /** @type {PagedEndpoint<DocumentRequest, DocumentRequestQuery>} */ (
      pagedList(build, {
        query: (params) => ({ url: '/document-requests', params }),
        providesTags: ['DocumentRequest'],
      })
    ),
    getRequest: /** @type {QueryEndpoint<DocumentRequest, string>} */ (
      build.query({ query: pathOf, providesTags: ['DocumentRequest'], keepUnusedDataFor: 0 })
    ),
    submitRequest: /** @type {MutationEndpoint<DocumentRequest, NewDocumentRequest>} */ (
      build.mutation({
        query: (body) => ({ url: '/document-requests', method: 'POST', body }),
        invalidatesTags: ['DocumentRequest', 'Home'],
      })
    ),
    editRequest: /** @type {MutationEndpoint<DocumentRequest, { id: string } & DocumentRequestChanges>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: pathOf(id), method: 'PATCH', body }),
        invalidatesTags: ['DocumentRequest'],
      })
    ),
    withdrawRequest: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({
        query: (id) => ({ url: pathOf(id), method: 'DELETE' }),
        invalidatesTags: ['DocumentRequest', 'Home'],
      })
    ),
    takeRequest: /** @type {MutationEndpoint<DocumentRequest, { id: string } & Taking>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `${pathOf(id)}/take`, method: 'POST', body }),
        invalidatesTags: ['DocumentRequest'],
      })
    ),
    deliverRequest:
      /** @type {MutationEndpoint<DocumentRequest, { requestId: string, seenRevision: string } & DocumentUpload>} */ (
        build.mutation({
          query: ({ requestId, ...upload }) => documentUploadTo(`${pathOf(requestId)}/deliver`, upload),
          invalidatesTags: ['DocumentRequest', 'Document'],
        })
      ),
    answerRequest: /** @type {MutationEndpoint<DocumentRequest, { id: string } & Rejection>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `${pathOf(id)}/answer`, method: 'POST', body }),
        invalidatesTags: ['DocumentRequest'],
      })
    ),
    withdrawAnswer: /** @type {MutationEndpoint<DocumentRequest, string>} */ (
      build.mutation({
        query: (id) => ({ url: `${pathOf(id)}/answer`, method: 'DELETE' }),
        invalidatesTags: ['DocumentRequest'],
      })
    ),
    rejectRequest: /** @type {MutationEndpoint<DocumentRequest, { id: string } & Rejection>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `${pathOf(id)}/reject`, method: 'POST', body }),
        invalidatesTags: ['DocumentRequest'],
      })
    ),
  }),
});

export const {
  useGetMyRequestsInfiniteQuery,
  useGetRequestQueueInfiniteQuery,
  useGetRequestQuery,
  useSubmitRequestMutation,
  useEditRequestMutation,
  useWithdrawRequestMutation,
  useTakeRequestMutation,
  useDeliverRequestMutation,
  useAnswerRequestMutation,
  useWithdrawAnswerMutation,
  useRejectRequestMutation,
} = requestsApi;

/** @param {string} id */
export const useMyRequest = (id) => useListedMeanwhile(useGetRequestQuery(id), 'getMyRequests', id);

import { api, pagedList } from '#src/redux/api';
import { documentUploadTo } from './documents';

/** @import { Document, DocumentChanges, DocumentQuery, Publication } from '#domain/schemas/documents' */
/** @import { ListedOwner } from '#domain/schemas/filing' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */
/** @import { DocumentUpload } from './documents' */

/** A document can be a request's answer or a meeting's attachment. */
const SHOWING_DOCUMENTS = ['Document', 'DocumentRequest', 'Meeting'];

export const {
  useGetDocumentsInfiniteQuery,
  useGetFiledDocumentQuery,
  useUploadDraftMutation,
  usePublishDraftsMutation,
  useChangeDocumentMutation,
  useReplaceFileMutation,
  useWithdrawDocumentsMutation,
  useSetExemptionMutation,
  useGetOwnerListInfiniteQuery,
} = api.enhanceEndpoints({ addTagTypes: SHOWING_DOCUMENTS }).injectEndpoints({
  endpoints: (build) => ({
    getDocuments: /** @type {PagedEndpoint<Document, DocumentQuery>} */ (
      pagedList(build, {
        query: (params) => ({ url: '/documents', params }),
        providesTags: ['Document'],
        keepUnusedDataFor: 60,
      })
    ),
    getFiledDocument: /** @type {QueryEndpoint<Document, string>} */ (
      build.query({ query: (id) => `/documents/${encodeURIComponent(id)}`, providesTags: ['Document'] })
    ),
    // It refreshes nothing, since hundreds may follow.
    uploadDraft: /** @type {MutationEndpoint<Document, DocumentUpload>} */ (
      build.mutation({ query: (upload) => documentUploadTo('/documents', { ...upload, draft: true }) })
    ),
    publishDrafts: /** @type {MutationEndpoint<{ count: number }, Publication>} */ (
      build.mutation({
        query: (body) => ({ url: '/documents/publish', method: 'POST', body }),
        invalidatesTags: ['Document'],
      })
    ),
    changeDocument: /** @type {MutationEndpoint<Document, { id: string } & DocumentChanges>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `/documents/${id}`, method: 'PATCH', body }),
        invalidatesTags: SHOWING_DOCUMENTS,
      })
    ),
    replaceFile:
      /** @type {MutationEndpoint<Document, { id: string, revision: number } & Pick<DocumentUpload, 'file'>>} */ (
        build.mutation({
          query: ({ id, revision, file }) => ({
            url: `/documents/${id}/file?seenRevision=${revision}`,
            method: 'POST',
            upload: { file },
          }),
          invalidatesTags: SHOWING_DOCUMENTS,
        })
      ),
    withdrawDocuments: /** @type {MutationEndpoint<{ count: number }, string[]>} */ (
      build.mutation({
        query: (documentIds) => ({ url: '/documents/withdraw', method: 'POST', body: { documentIds } }),
        invalidatesTags: SHOWING_DOCUMENTS,
      })
    ),
    setExemption:
      /** @type {MutationEndpoint<null, { buildingId: string, heading: string, reason: string | null }>} */ (
        build.mutation({
          query: ({ buildingId, heading, reason }) => ({
            url: `/buildings/${buildingId}/exemptions/${heading}`,
            ...(reason === null ? { method: 'DELETE' } : { method: 'PUT', body: { reason } }),
          }),
          invalidatesTags: ['Document'],
        })
      ),
    // Other people's addresses are never saved on the device.
    getOwnerList: /** @type {PagedEndpoint<ListedOwner, string>} */ (
      pagedList(build, {
        query: (id) => ({ url: `/buildings/${encodeURIComponent(id)}/owner-list` }),
        keepUnusedDataFor: 0,
      })
    ),
  }),
});

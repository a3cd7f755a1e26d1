import { api, pagedList } from '#src/redux/api';
import { useMyLots } from '#src/redux/home';
import { savedUnfiltered, useFilteredOffline, useOnlyOffline } from '#src/redux/offline/filtered';
import { useListedMeanwhile } from '#src/redux/offline/listed';

/** @import { Document, DocumentQuery, NewDocument } from '#domain/schemas/documents' */
/** @import { Upload } from '#src/utils/device/files' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** @typedef {NewDocument & Pick<Upload, 'file' | 'onProgress'>} DocumentUpload */

/**
 * The request that sends a document's file, with its details in the address.
 * @param {string} path
 * @param {DocumentUpload} upload
 */
export function documentUploadTo(path, { file, onProgress, ...details }) {
  const query = new URLSearchParams(
    Object.entries(details).flatMap(([name, value]) => (value ? [[name, String(value)]] : [])),
  );
  return { url: `${path}?${query}`, method: 'POST', upload: { file, onProgress } };
}

const documentsApi = api.enhanceEndpoints({ addTagTypes: ['Document', 'DocumentRequest', 'Meeting'] }).injectEndpoints({
  endpoints: (build) => ({
    getMyDocuments: /** @type {PagedEndpoint<Document, DocumentQuery>} */ (
      pagedList(build, {
        query: (params) => ({ url: '/documents', params }),
        providesTags: savedUnfiltered('Document', ['lotId', 'kind']),
      })
    ),
    getDocuments: /** @type {PagedEndpoint<Document, DocumentQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/documents', params }), providesTags: ['Document'] })
    ),
    getDocument: /** @type {QueryEndpoint<Document, string>} */ (
      build.query({ query: (id) => `/documents/${encodeURIComponent(id)}`, keepUnusedDataFor: 0 })
    ),
    publishDocument: /** @type {MutationEndpoint<Document, DocumentUpload>} */ (
      build.mutation({ query: (upload) => documentUploadTo('/documents', upload), invalidatesTags: ['Document'] })
    ),
    withdrawDocument: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({
        query: (id) => ({ url: `/documents/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Document', 'DocumentRequest', 'Meeting'],
      })
    ),
  }),
});

export const {
  useGetMyDocumentsInfiniteQuery,
  useGetDocumentsInfiniteQuery,
  usePublishDocumentMutation,
  useWithdrawDocumentMutation,
} = documentsApi;

/**
 * A lot's documents include those of its whole building.
 * @param {Pick<DocumentQuery, 'lotId' | 'kind'>} filters
 */
export function useMyDocuments({ lotId, kind }) {
  const buildingId = useMyLots().find(({ id }) => id === lotId)?.buildingId;
  const isOfLot = (/** @type {Document} */ document) =>
    document.lotId ? document.lotId === lotId : document.buildingId === buildingId;
  return useFilteredOffline(
    useGetMyDocumentsInfiniteQuery({ lotId, kind }),
    documentsApi.endpoints.getMyDocuments.useInfiniteQueryState({}, useOnlyOffline()).currentData,
    (document) => (!kind || document.kind === kind) && (!lotId || isOfLot(document)),
  );
}

/** @param {string} id */
export const useDocument = (id) => useListedMeanwhile(documentsApi.useGetDocumentQuery(id), 'getMyDocuments', id);

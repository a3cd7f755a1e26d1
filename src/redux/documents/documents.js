import { api, pagedList } from '#src/redux/api';
import { savedUnfiltered } from '#src/redux/offline/filtered';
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

const FILTERS = ['lotId', 'buildingId', 'audience', 'heading', 'year', 'q', 'publicationId'];
/** Offline, every heading is browsed from the first page of the whole list. */
const PAGE_SIZE = 200;

export const documentsApi = api
  .enhanceEndpoints({ addTagTypes: ['Document', 'DocumentRequest', 'Meeting'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getMyDocuments: /** @type {PagedEndpoint<Document, DocumentQuery>} */ (
        pagedList(build, {
          query: (params) => ({ url: '/documents', params: { ...params, limit: PAGE_SIZE } }),
          providesTags: savedUnfiltered('Document', FILTERS),
        })
      ),
      getDocument: /** @type {QueryEndpoint<Document, string>} */ (
        build.query({ query: (id) => `/documents/${encodeURIComponent(id)}`, keepUnusedDataFor: 0 })
      ),
      withdrawDocument: /** @type {MutationEndpoint<null, string>} */ (
        build.mutation({
          query: (id) => ({ url: `/documents/${id}`, method: 'DELETE' }),
          invalidatesTags: ['Document', 'DocumentRequest', 'Meeting'],
        })
      ),
    }),
  });

export const { useGetMyDocumentsInfiniteQuery, useWithdrawDocumentMutation } = documentsApi;

/** @param {string} id */
export const useDocument = (id) => useListedMeanwhile(documentsApi.useGetDocumentQuery(id), 'getMyDocuments', id);

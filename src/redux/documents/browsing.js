import { parisDateOf } from '#domain/dates';
import { newSince } from '#domain/filing/headings';
import { wordsOf } from '#domain/words';
import { api, OFFLINE } from '#src/redux/api';
import { useMyLots } from '#src/redux/home';
import { useFilteredOffline, useOnlyOffline } from '#src/redux/offline/filtered';
import { documentsApi, useGetMyDocumentsInfiniteQuery } from './documents';

/** @import { Page } from '#domain/schemas/common' */
/** @import { Document, DocumentQuery } from '#domain/schemas/documents' */
/** @import { Shelf, ShelfQuery, Standing } from '#domain/schemas/filing' */
/** @import { QueryEndpoint } from '#src/redux/api' */

const browsingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getShelves: /** @type {QueryEndpoint<{ items: Shelf[] }, ShelfQuery>} */ (
      build.query({ query: (params) => ({ url: '/document-headings', params }), providesTags: ['Document'] })
    ),
    getMyStandings: /** @type {QueryEndpoint<Page<Standing>>} */ (
      build.query({ query: () => '/document-standings', providesTags: [OFFLINE, 'Document'] })
    ),
    getStanding: /** @type {QueryEndpoint<Page<Standing>, string>} */ (
      build.query({
        query: (buildingId) => ({ url: '/document-standings', params: { buildingId } }),
        providesTags: ['Document'],
      })
    ),
  }),
});

export const { useGetMyStandingsQuery, useGetStandingQuery } = browsingApi;

export const yearOf = (/** @type {Document} */ { datedOn }) => Number(datedOn.slice(0, 4));
export const isNew = (/** @type {Document} */ { publishedAt }) =>
  new Date(publishedAt) >= newSince(parisDateOf(new Date()));

/** As the server searches: each word starts one of the title's. @param {string} title @param {string} text */
const hasWords = (title, text) => wordsOf(text).every((start) => wordsOf(title).some((word) => word.startsWith(start)));

/**
 * Offline, it filters the saved list. A lot's documents include those of its whole building.
 * @param {Omit<DocumentQuery, 'kind' | 'draft' | 'cursor' | 'limit'>} filters
 */
export function useMyDocuments(filters) {
  const { lotId, year, q } = filters;
  const buildingId = useMyLots().find(({ id }) => id === lotId)?.buildingId ?? filters.buildingId;
  const matches = (/** @type {Document} */ document) =>
    (!lotId || (document.lotId ?? lotId) === lotId) &&
    (!buildingId || (document.buildingId ?? buildingId) === buildingId) &&
    /** @type {const} */ (['audience', 'heading', 'publicationId']).every(
      (name) => !filters[name] || filters[name] === document[name],
    ) &&
    (!year || yearOf(document) === year) &&
    (!q || hasWords(document.title, q));
  return useFilteredOffline(
    useGetMyDocumentsInfiniteQuery(filters),
    documentsApi.endpoints.getMyDocuments.useInfiniteQueryState({}, useOnlyOffline()).currentData,
    matches,
  );
}

/**
 * How many documents there are by heading and year. The server is asked only when the list is too long to count here.
 * @param {ShelfQuery} place
 * @returns {Shelf[]} A heading and year may come more than once.
 */
export function useShelves(place) {
  const { currentData: list, hasNextPage } = useMyDocuments(place);
  const counted = browsingApi.useGetShelvesQuery(place, { skip: !hasNextPage }).currentData;
  if (hasNextPage && counted) return counted.items;
  return (list?.pages ?? [])
    .flatMap((page) => page.items)
    .map((document) => {
      const { audience, heading } = document;
      return { audience, heading, year: yearOf(document), count: 1, newCount: Number(isNew(document)) };
    });
}

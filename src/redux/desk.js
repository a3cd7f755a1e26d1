import { api } from './api';

/** @import { DeskCounts, SearchResults } from '../../domain/schemas/desk' */
/** @import { QueryEndpoint } from './api' */

export const { useGetDeskCountsQuery, useSearchDeskQuery } = api
  .enhanceEndpoints({ addTagTypes: ['Building'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getDeskCounts: /** @type {QueryEndpoint<DeskCounts>} */ (
        build.query({ query: () => '/staff/home', providesTags: ['Home', 'Building'] })
      ),
      searchDesk: /** @type {QueryEndpoint<SearchResults, string>} */ (
        build.query({
          query: (q) => ({ url: '/staff/search', params: { q } }),
          providesTags: ['Building'],
          keepUnusedDataFor: 60,
        })
      ),
    }),
  });

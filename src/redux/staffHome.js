import { api } from './api';

/** @import { StaffCounts, SearchResults } from '#domain/schemas/staffHome' */
/** @import { QueryEndpoint } from './api' */

export const { useGetStaffCountsQuery, useSearchFirmQuery } = api
  .enhanceEndpoints({ addTagTypes: ['Building'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getStaffCounts: /** @type {QueryEndpoint<StaffCounts>} */ (
        build.query({ query: () => '/staff/home', providesTags: ['Home', 'Building'] })
      ),
      searchFirm: /** @type {QueryEndpoint<SearchResults, string>} */ (
        build.query({
          query: (q) => ({ url: '/staff/search', params: { q } }),
          providesTags: ['Building'],
          keepUnusedDataFor: 60,
        })
      ),
    }),
  });

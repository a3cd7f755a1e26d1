import { api, pagedList } from './api';

/** @import { ExpiringPaper, StaffCounts, SearchResults } from '#domain/schemas/staffHome' */
/** @import { ScopeQuery } from '#domain/schemas/common' */
/** @import { PagedEndpoint, QueryEndpoint } from './api' */

export const { useGetStaffCountsQuery, useGetExpiringPapersInfiniteQuery, useSearchFirmQuery } = api
  .enhanceEndpoints({ addTagTypes: ['Building', 'Document'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getStaffCounts: /** @type {QueryEndpoint<StaffCounts, ScopeQuery>} */ (
        build.query({ query: (params) => ({ url: '/staff/home', params }), providesTags: ['Home', 'Building'] })
      ),
      getExpiringPapers: /** @type {PagedEndpoint<ExpiringPaper, ScopeQuery>} */ (
        pagedList(build, { query: (params) => ({ url: '/staff/expiring-papers', params }), providesTags: ['Document'] })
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

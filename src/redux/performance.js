import { api } from './api';

/** @import { PerformanceReport, PerformanceSummary } from '../../domain/schemas/performance' */
/** @import { MutationEndpoint, QueryEndpoint } from './api' */

export const performanceApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendPerformanceReport: /** @type {MutationEndpoint<null, PerformanceReport>} */ (
      build.mutation({ query: (body) => ({ url: '/performance-reports', method: 'POST', body }) })
    ),
    getPerformanceSummary: /** @type {QueryEndpoint<PerformanceSummary, string>} */ (
      build.query({ query: (days) => ({ url: '/staff/performance', params: { days } }) })
    ),
  }),
});

export const { useGetPerformanceSummaryQuery } = performanceApi;

import { api } from './api';

/** @import { PortalStatus } from '#domain/schemas/operations' */
/** @import { MutationEndpoint, QueryEndpoint } from './api' */

const operationsApi = api.enhanceEndpoints({ addTagTypes: ['Status'] }).injectEndpoints({
  endpoints: (build) => ({
    getStatus: /** @type {QueryEndpoint<PortalStatus>} */ (
      build.query({ query: () => '/staff/status', providesTags: ['Status'] })
    ),
    retryJob: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({
        query: (name) => ({ url: `/staff/jobs/${encodeURIComponent(name)}/retry`, method: 'POST' }),
        invalidatesTags: ['Status'],
      })
    ),
  }),
});

export const { useGetStatusQuery, useRetryJobMutation } = operationsApi;

import { describeDevice } from '#src/utils/device/diagnostics';
import { takeEvents } from '#src/utils/performanceLog';
import { api } from './api';
import { selectIsOnline } from './offline/connection';

/** @import { PerformanceReport, PerformanceSummary } from '#domain/schemas/performance' */
/** @import { MutationEndpoint, QueryEndpoint } from './api' */

const performanceApi = api.injectEndpoints({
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

/**
 * The log waits while offline. A report that fails is dropped, since sending it twice would skew the figures.
 * @returns {import('./store').Thunk<Promise<void>>}
 */
export const sendPerformanceLog = () => async (dispatch, getState) => {
  const events = selectIsOnline(getState()) && takeEvents();
  if (!events) return;
  const report = { device: describeDevice(), ...events };
  await dispatch(performanceApi.endpoints.sendPerformanceReport.initiate(report, { track: false }));
};

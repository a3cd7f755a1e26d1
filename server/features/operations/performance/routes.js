import { DEFAULT_SUMMARY_DAYS } from '#domain/performance.js';
import { NoContent } from '#domain/schemas/common.js';
import { PerformancePeriod, PerformanceReport, PerformanceSummary } from '#domain/schemas/performance.js';
import { saveReport, summariseReports } from './reports.js';

/** @type {import('#server/features/index.js').Routes} */
export function performanceRoutes(app, portal) {
  app.post(
    '/performance-reports',
    {
      schema: {
        summary: 'Report timings and errors, which are stored without the account',
        body: PerformanceReport,
        response: { 204: NoContent },
      },
    },
    async ({ body }, reply) => {
      await saveReport(portal, body);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/staff/performance',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'How the app has performed lately',
        querystring: PerformancePeriod,
        response: { 200: PerformanceSummary },
      },
    },
    ({ query }) => summariseReports(portal, query.days ?? DEFAULT_SUMMARY_DAYS),
  );
}

import { PageOf, PageQuery, ScopeQuery } from '#domain/schemas/common.js';
import { ExpiringPaper, SearchQuery, SearchResults, StaffCounts } from '#domain/schemas/staffHome.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { countDayWork, listExpiringPapers } from './dayWork.js';
import { search } from './search.js';

/** @type {import('#server/features/index.js').Routes} */
export function staffRoutes(app, portal) {
  app.get(
    '/staff/home',
    {
      config: { access: 'staff' },
      schema: { summary: 'What waits for staff', querystring: ScopeQuery, response: { 200: StaffCounts } },
    },
    ({ user, query }) => countDayWork(portal, user.id, scopeOf(portal, user, query)),
  );

  app.get(
    '/staff/expiring-papers',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Papers that have expired or soon will, and were not renewed',
        querystring: PageQuery(ScopeQuery.properties),
        response: { 200: PageOf(ExpiringPaper) },
      },
    },
    ({ user, query }) => listExpiringPapers(portal, query, scopeOf(portal, user, query)),
  );

  app.get(
    '/staff/search',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Search by owner, lot or building',
        querystring: SearchQuery,
        response: { 200: SearchResults },
      },
    },
    ({ user, query }) => search(portal.db, user, query.q),
  );
}

import { StaffCounts, SearchQuery, SearchResults } from '#domain/schemas/staffHome.js';
import { countOpenRequests } from '#server/features/documents/index.js';
import { countOpenIncidents } from '#server/features/incidents/index.js';
import { countOpenFlags } from '#server/features/money/index.js';
import { countDeletionRequests } from '#server/features/privacy/index.js';
import { search } from './search.js';

/** @import { Db } from '#server/db/database.js' */

/** @param {Db} db */
async function countQueues(db) {
  const [building, openRequests, incidents, deletionRequests, paymentFlags] = await Promise.all([
    db.selectFrom('buildings').select('id').limit(1).executeTakeFirst(),
    countOpenRequests(db),
    countOpenIncidents(db),
    countDeletionRequests(db),
    countOpenFlags(db),
  ]);
  return {
    hasBuildings: building !== undefined,
    openRequests,
    openIncidents: incidents.total,
    urgentIncidents: incidents.urgent,
    deletionRequests,
    paymentFlags,
  };
}

/** @type {import('#server/features/index.js').Routes} */
export function staffRoutes(app, { db }) {
  app.get(
    '/staff/home',
    { config: { access: 'staff' }, schema: { summary: 'What waits for staff', response: { 200: StaffCounts } } },
    () => countQueues(db),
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
    ({ user, query }) => search(db, user, query.q),
  );
}

import { DeskCounts, SearchQuery, SearchResults } from '../../../domain/schemas/desk.js';
import { countOpenRequests } from '../documents/summary.js';
import { countOpenIncidents } from '../incidents/summary.js';
import { countOpenFlags } from '../payments/summary.js';
import { countDeletionRequests } from '../privacy/summary.js';
import { search } from './search.js';

/** @import { Db } from '../../db/database.js' */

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

/** @type {import('../index.js').Routes} */
export function routes(app, { db }) {
  app.get(
    '/staff/home',
    { config: { access: 'staff' }, schema: { summary: 'What waits for staff', response: { 200: DeskCounts } } },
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
    ({ query }) => search(db, query.q),
  );
}

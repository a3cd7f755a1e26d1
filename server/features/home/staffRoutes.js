import { StaffCounts, SearchQuery, SearchResults } from '#domain/schemas/staffHome.js';
import { listCardAlerts } from '#server/features/buildings/index.js';
import { countOpenRequests } from '#server/features/documents/index.js';
import { countOpenIncidents } from '#server/features/incidents/index.js';
import { countLettersToPost, countOpenFlags, countStuckInstalments, getPile } from '#server/features/money/index.js';
import { countDeletionRequests } from '#server/features/privacy/index.js';
import { search } from './search.js';

/** @param {import('#server/portal.js').Portal} portal */
async function countQueues(portal) {
  const { db } = portal;
  const [building, openRequests, incidents, deletionRequests, paymentFlags, stuckInstalments, pile] = await Promise.all(
    [
      db.selectFrom('buildings').select('id').limit(1).executeTakeFirst(),
      countOpenRequests(db),
      countOpenIncidents(db),
      countDeletionRequests(db),
      countOpenFlags(db),
      countStuckInstalments(portal),
      getPile(db),
    ],
  );
  return {
    hasBuildings: building !== undefined,
    openRequests,
    openIncidents: incidents.total,
    urgentIncidents: incidents.urgent,
    deletionRequests,
    cardAlerts: await listCardAlerts(portal),
    paymentFlags,
    stuckInstalments,
    noticesToPost: pile.count,
    lettersToPost: await countLettersToPost(portal),
  };
}

/** @type {import('#server/features/index.js').Routes} */
export function staffRoutes(app, portal) {
  app.get(
    '/staff/home',
    { config: { access: 'staff' }, schema: { summary: 'What waits for staff', response: { 200: StaffCounts } } },
    () => countQueues(portal),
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

import { chatJobs } from './chat/jobs.js';
import { chatRoutes } from './chat/routes.js';
import { incidentRoutes } from './routes.js';
import { sharedIncidentRoutes } from './shared/routes.js';
import { staffIncidentRoutes } from './staff/routes.js';

export { revokeChatTokens, syncRoomMembers } from './chat/membership.js';
export { readIncidentsOfBuilding } from './history.js';
export * as incidentData from './personalData.js';
export { releaseIncidentsOf } from './staff/assigning.js';
export { countOpenIncidents, openIncidentCountOf } from './summary.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [incidentRoutes, sharedIncidentRoutes, staffIncidentRoutes, chatRoutes], jobs: chatJobs };

import { chatJobs } from './chat/jobs.js';
import { chatRoutes } from './chat/routes.js';
import { incidentRoutes } from './routes.js';

export { revokeChatTokens, syncRoomMembers } from './chat/membership.js';
export * as incidentData from './personalData.js';
export { countOpenIncidents, openIncidentCountOf } from './summary.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [incidentRoutes, chatRoutes], jobs: chatJobs };

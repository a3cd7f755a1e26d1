import bank from './bank/index.js';
import buildings from './buildings/index.js';
import documents from './documents/index.js';
import handOver from './handOver/index.js';
import home from './home/index.js';
import imports from './imports/index.js';
import incidents from './incidents/index.js';
import meetings from './meetings/index.js';
import money from './money/index.js';
import news from './news/index.js';
import notifications from './notifications/index.js';
import operations from './operations/index.js';
import owners from './owners/index.js';
import privacy from './privacy/index.js';
import reminders from './reminders/index.js';
import removals from './removals/index.js';
import tenants from './tenants/index.js';
import users from './users/index.js';

/**
 * @typedef {(app: import('#server/http/fastify.js').App, portal: import('#server/portal.js').Portal) => void} Routes
 * @typedef {{ routes?: Routes[], jobs?: import('#server/db/jobs.js').JobDefinition[] }} Feature
 */

/** @type {Feature[]} */
export const features = [
  bank,
  buildings,
  documents,
  handOver,
  home,
  imports,
  incidents,
  meetings,
  money,
  news,
  notifications,
  operations,
  owners,
  privacy,
  reminders,
  removals,
  tenants,
  users,
];

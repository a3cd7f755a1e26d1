import accounts from './accounts/index.js';
import buildings from './buildings/index.js';
import callBatches from './callBatches/index.js';
import calls from './calls/index.js';
import chat from './chat/index.js';
import contacts from './contacts/index.js';
import desk from './desk/index.js';
import documents from './documents/index.js';
import home from './home/index.js';
import imports from './imports/index.js';
import incidents from './incidents/index.js';
import invitations from './invitations/index.js';
import lots from './lots/index.js';
import meetings from './meetings/index.js';
import notifications from './notifications/index.js';
import operations from './operations/index.js';
import payments from './payments/index.js';
import performanceReports from './performance/index.js';
import privacy from './privacy/index.js';
import reminders from './reminders/index.js';
import sales from './sales/index.js';
import tenants from './tenants/index.js';

/**
 * @typedef {(app: import('../http/fastify.js').App, portal: import('../portal.js').Portal) => void} Routes
 * @typedef {{ routes?: Routes, jobs?: import('../db/jobs.js').JobDefinition[] }} Feature
 */

/** @type {Feature[]} */
export const features = [
  accounts,
  buildings,
  callBatches,
  calls,
  chat,
  contacts,
  desk,
  documents,
  home,
  imports,
  incidents,
  invitations,
  lots,
  meetings,
  notifications,
  operations,
  payments,
  performanceReports,
  privacy,
  reminders,
  sales,
  tenants,
];

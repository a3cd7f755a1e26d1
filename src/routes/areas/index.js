import account from './account';
import callBatches from './callBatches';
import contacts from './contacts';
import desk from './desk';
import documents from './documents';
import incidents from './incidents';
import meetings from './meetings';
import notifications from './notifications';
import operations from './operations';
import payments from './payments';
import performance from './performance';
import privacy from './privacy';
import tenants from './tenants';

/**
 * @typedef {() => Promise<{ default: import('react').ComponentType<any> }>} Load
 *
 * @typedef {object} ScreenEntry
 * @property {string} name
 * @property {string} path Its address under /app/, with `:name` for a required param. Other params go in the query.
 * @property {'coowner' | 'staff' | 'both'} role Who may open it. For anyone else it does not exist.
 * @property {Load} load
 *
 * @typedef {object} Area
 * @property {ScreenEntry[]} screens
 * @property {{ role: ScreenEntry['role'], load: Load }[]} [background] Components that draw nothing, mounted once the
 *   first page is on screen and for as long as someone is signed in.
 */

const areas = [
  account,
  callBatches,
  contacts,
  desk,
  documents,
  incidents,
  meetings,
  notifications,
  operations,
  payments,
  performance,
  privacy,
  tenants,
];

/** @param {string} role */
const isFor = (role) => (/** @type {{ role: string }} */ entry) => entry.role === role || entry.role === 'both';

export const screensOf = (/** @type {string} */ role) => areas.flatMap((area) => area.screens).filter(isFor(role));

export const backgroundOf = (/** @type {string} */ role) =>
  areas.flatMap((area) => area.background ?? []).filter(isFor(role));

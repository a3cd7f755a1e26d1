import building from './building';
import bank from './bank';
import callBatches from './callBatches';
import contacts from './contacts';
import debits from './debits';
import documents from './documents';
import incidents from './incidents';
import meetings from './meetings';
import notices from './notices';
import notifications from './notifications';
import operations from './operations';
import owners from './owners';
import ownership from './ownership';
import payments from './payments';
import performance from './performance';
import privacy from './privacy';
import profile from './profile';
import staff from './staff';
import tenants from './tenants';

/**
 * @typedef {() => Promise<{ default: import('react').ComponentType<any> }>} Load
 *
 * @typedef {object} ScreenEntry
 * @property {import('#src/utils/pageParams').PageName} name
 * @property {string} path Its address under /app/, with `:name` for a required param. Other params go in the query.
 * @property {'coowner' | 'staff' | 'both'} role Who may open it. For anyone else it does not exist.
 * @property {Load} load
 *
 * @typedef {{ screens: ScreenEntry[] }} Area
 */

const areas = [
  profile,
  building,
  bank,
  callBatches,
  contacts,
  staff,
  debits,
  documents,
  incidents,
  meetings,
  notices,
  notifications,
  operations,
  owners,
  ownership,
  payments,
  performance,
  privacy,
  tenants,
];

/** @param {string} role */
export const screensOf = (role) =>
  areas.flatMap((area) => area.screens).filter((screen) => screen.role === role || screen.role === 'both');

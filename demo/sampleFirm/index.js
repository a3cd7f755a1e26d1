import { sql } from 'kysely';
import * as budgets from './budgets.js';
import * as building from './building.js';
import * as calls from './calls.js';
import * as contacts from './contacts.js';
import * as core from './core.js';
import * as debits from './debits.js';
import * as documents from './documents.js';
import * as incidents from './incidents.js';
import * as meetings from './meetings.js';
import * as notices from './notices.js';
import * as notifications from './notifications.js';
import * as owners from './owners.js';
import * as performance from './performance.js';
import * as sales from './sales.js';
import * as tenants from './tenants.js';

/** @import { Portal } from '#server/portal.js' */

/**
 * Adds one subject's sample records, dated from `portal.now()`.
 * @typedef {(trx: Portal['db'], portal: Portal) => Promise<void>} Seed
 */

/** Each may refer to the records of those before it. */
const SUBJECTS = [
  core,
  owners,
  calls,
  budgets,
  tenants,
  sales,
  debits,
  notices,
  documents,
  meetings,
  contacts,
  building,
  incidents,
  notifications,
  performance,
];

/**
 * Fills a portal that has no building yet. It is one transaction, so a run that is killed leaves no half of a firm.
 * @param {Portal} portal
 */
export async function seedSampleFirm(portal) {
  await portal.db.transaction().execute(async (trx) => {
    await sql`lock table buildings in share row exclusive mode`.execute(trx);
    if (await trx.selectFrom('buildings').select('id').limit(1).executeTakeFirst()) return;
    for (const { seed } of SUBJECTS) await seed(trx, portal);
  });
}

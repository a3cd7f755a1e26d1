import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { tenantStatusOn } from '#domain/property/tenants.js';
import { holdingVisibleTo } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/**
 * @param {Omit<import('#domain/schemas/tenants.js').Tenant, 'status'>} tenant
 * @param {Date} now
 */
export const withStatus = (tenant, now) => ({ ...tenant, status: tenantStatusOn(tenant, parisDateOf(now)) });

/** @param {Db} db */
const selectTenants = (db) =>
  db
    .selectFrom('tenants')
    .innerJoin('holdings', 'holdings.id', 'tenants.holdingId')
    .selectAll('tenants')
    .select('holdings.lotId');

/**
 * The latest lease end comes first, so every past tenant follows the current and upcoming ones.
 * @param {ReturnType<typeof selectTenants>} tenants
 * @param {{ cursor?: string, limit?: number }} page
 */
const byLeaseEnd = (tenants, page) =>
  paginate(tenants, page, {
    by: [sql`coalesce(tenants.lease_end, 'infinity')`, 'tenants.leaseStart', 'tenants.id'],
    direction: 'desc',
  });

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {{ cursor?: string, limit?: number }} page
 */
export const listOwnTenants = (db, user, page) =>
  byLeaseEnd(selectTenants(db).where(holdingVisibleTo(user, 'tenants.holdingId')), page);

/**
 * @param {Db} db
 * @param {string} holdingId
 * @param {{ cursor?: string, limit?: number }} page
 */
export const listTenants = (db, holdingId, page) =>
  byLeaseEnd(selectTenants(db).where('tenants.holdingId', '=', holdingId), page);

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 * @param {{ lock?: boolean }} [options]
 */
export const requireTenant = (db, user, id, { lock = false } = {}) =>
  selectTenants(db)
    .where('tenants.id', '=', id)
    .where(holdingVisibleTo(user, 'tenants.holdingId'))
    .$if(lock, (query) => query.forUpdate('tenants'))
    .executeTakeFirstOrThrow(() => notFound('tenant'));

import { sql } from 'kysely';
import { SALE_OBSTACLES } from '#domain/property/sales.js';
import { digestTenants } from '#server/features/tenants/index.js';

/** @import { Db } from '#server/db/database.js' */

/**
 * What has been built on a sale, and keeps it from being cancelled.
 * @param {Db} db
 * @param {Awaited<ReturnType<typeof import('./queries.js').getSale>>} sale
 * @param {string[]} boughtIds
 */
export async function findObstacles(db, sale, boughtIds) {
  const bought = sql`any(${boughtIds}::uuid[])`;
  const isFiled = (/** @type {string} */ table) =>
    sql`exists (select from ${sql.table(table)} where holding_id = ${bought})`;
  // Credit that the buyer had before the sale is simply given back to them.
  /** @type {import('kysely').RawBuilder<Record<(typeof SALE_OBSTACLES)[number], boolean>>} */
  const query = sql`
    select
      exists (select from holdings where id = ${bought} and ended_on is not null) as resold,
      exists (select from holdings where id = ${bought} and owner_account_id <> ${sale.buyerId}) as moved,
      exists (
        select from payments where status = 'succeeded' and refund_id is null and created_at >= ${sale.recordedAt}
          and (holding_id = ${bought} or (${sale.isNewBuyer} and owner_account_id = ${sale.buyerId}))
      ) as paid,
      exists (select from calls where holding_id = ${bought} and status = 'processing') as paying,
      exists (
        select from call_batches where building_id = ${sale.buildingId} and cancelled_at is null
          and approved_on >= ${sale.saleDate} and created_at > ${sale.recordedAt}
      ) or exists (
        select from imports join account_entries as entry on entry.id = any(imports.entry_ids)
        where imports.building_id = ${sale.buildingId} and undone_at is null and imports.created_at >= ${sale.recordedAt}
          and entry.owner_account_id = ${sale.buyerId} and (imports.kind = 'adjustment' or ${sale.isNewBuyer})
      ) as adjusted,
      ${isFiled('incidents')} as incidents,
      ${isFiled('document_requests')} as requests,
      ${isFiled('documents')} as documents`;
  const [found] = (await query.execute(db)).rows;
  if (found.resold) return [/** @type {const} */ ('resold')];
  const tenants = (await digestTenants(db, boughtIds)) !== sale.tenantsDigest;
  return SALE_OBSTACLES.filter((obstacle) => ({ ...found, tenants })[obstacle]);
}

import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Db } from '#server/db/database.js' */

/** @typedef {{ soldId: string, boughtId: string }[]} Pairs A sale's holdings, lot by lot. */

/** @param {Pairs} pairs */
const tableOf = (pairs) =>
  sql`jsonb_to_recordset(${JSON.stringify(pairs)}::jsonb) as pairs ("soldId" uuid, "boughtId" uuid)`;

/**
 * A lease binds the buyer unless it ended before the sale, so one that is signed but not begun passes too.
 * @param {CalendarDate} saleDate
 * @returns {import('kysely').RawBuilder<boolean>}
 */
const outlastsSale = (saleDate) => sql`(lease_end is null or lease_end >= ${saleDate})`;

/**
 * The tenants who would pass to the buyer.
 * @param {Db} db
 * @param {string[]} holdingIds
 * @param {CalendarDate} saleDate
 */
export const previewTenantHandOver = (db, holdingIds, saleDate) =>
  db
    .selectFrom('tenants')
    .select(['id', 'holdingId', 'firstName', 'lastName'])
    .where('holdingId', '=', anyOf(holdingIds))
    .where(outlastsSale(saleDate))
    .orderBy('leaseStart')
    .orderBy('id')
    .execute();

/**
 * The buyer gets the tenants, but not the seller's private notes on them, which are set aside.
 * @param {Db} trx
 * @param {Pairs} pairs
 * @param {CalendarDate} saleDate
 */
export const handOverTenants = (trx, pairs, saleDate) =>
  sql`
    with passing as (
      select * from tenants join ${tableOf(pairs)} on holding_id = "soldId" where ${outlastsSale(saleDate)}
      for update of tenants
    ), set_aside as (
      insert into tenant_notes_set_aside (holding_id, tenant_id, note, note_author_id, created_by)
      select holding_id, id, note, note_author_id, created_by from passing
    )
    update tenants set holding_id = "boughtId", note = null, note_author_id = null, created_by = null
    from passing where tenants.id = passing.id`.execute(trx);

/**
 * Changes when a tenant of these holdings is added, edited or removed. Inside a transaction, none is until the commit.
 * @param {Db} db
 * @param {string[]} holdingIds
 */
export async function digestTenants(db, holdingIds) {
  /** @type {import('kysely').RawBuilder<{ digest: string }>} */
  const query = sql`
    select md5(coalesce(jsonb_agg(
      jsonb_build_array(id, first_name, last_name, phone, email, lease_start, lease_end, note) order by id), '[]')::text
    ) as digest
    from (select * from tenants where holding_id = any(${holdingIds}::uuid[]) for share) as held`;
  return (await query.execute(db)).rows[0].digest;
}

/**
 * Undoes `handOverTenants`.
 * @param {Db} trx
 * @param {Pairs} pairs
 */
export const returnTenants = (trx, pairs) =>
  sql`
    with notes as (
      delete from tenant_notes_set_aside using ${tableOf(pairs)} where holding_id = "soldId" returning *
    )
    update tenants set holding_id = pairs."soldId",
      (note, note_author_id, created_by) = (select note, note_author_id, created_by from notes where tenant_id = tenants.id)
    from ${tableOf(pairs)} where holding_id = pairs."boughtId"`.execute(trx);

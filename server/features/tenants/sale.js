/** @import { ExpressionBuilder } from 'kysely' */
/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Tables } from '#server/db/tables/tenants.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * A lease binds the buyer unless it ended before the sale, so one that is signed but not begun passes too.
 * @param {CalendarDate} saleDate
 */
const outlastsSale = (saleDate) => (/** @type {ExpressionBuilder<Tables, 'tenants'>} */ eb) =>
  eb.or([eb('leaseEnd', 'is', null), eb('leaseEnd', '>=', saleDate)]);

/**
 * The tenants who would pass to the buyer.
 * @param {Db} db
 * @param {string} holdingId
 * @param {CalendarDate} saleDate
 */
export const previewTenantHandOver = (db, holdingId, saleDate) =>
  db
    .selectFrom('tenants')
    .select(['id', 'firstName', 'lastName', 'leaseStart', 'leaseEnd'])
    .where('holdingId', '=', holdingId)
    .where(outlastsSale(saleDate))
    .orderBy('leaseStart')
    .orderBy('id')
    .execute();

/**
 * The buyer gets the tenants, but not the seller's private notes on them.
 * @param {Db} trx
 * @param {{ fromHoldingId: string, toHoldingId: string, saleDate: CalendarDate }} sale
 */
export async function handOverTenants(trx, { fromHoldingId, toHoldingId, saleDate }) {
  await trx
    .updateTable('tenants')
    .set({ holdingId: toHoldingId, note: null, noteAuthorId: null, createdBy: null })
    .where('holdingId', '=', fromHoldingId)
    .where(outlastsSale(saleDate))
    .execute();
}

import { sql } from 'kysely';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { Db } from '#server/db/database.js' */

/** @type {import('kysely').RawBuilder<string[]>} */
const LOT_NUMBERS = sql`array(
  select number from sale_holdings join holdings on holdings.id = sold_id join lots on lots.id = lot_id
  where sale_id = sales.id order by position)`;

/** @param {Db} db */
const selectSales = (db) =>
  db
    .selectFrom('sales')
    .innerJoin('ownerAccounts as seller', 'seller.id', 'sellerId')
    .innerJoin('ownerAccounts as buyer', 'buyer.id', 'buyerId')
    .selectAll('sales')
    .select([
      'seller.buildingId',
      'seller.name as sellerName',
      'buyer.name as buyerName',
      LOT_NUMBERS.as('lotNumbers'),
    ]);

/**
 * @param {Db} db
 * @param {string} id
 */
export const getSale = (db, id) =>
  selectSales(db)
    .where('sales.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('sale'));

/**
 * @param {Db} db
 * @param {import('#domain/schemas/owners/sales.js').SaleQuery} query
 */
export function listSales(db, { ownerAccountId, lotId, ...page }) {
  let sales = selectSales(db);
  if (ownerAccountId) sales = sales.where((eb) => eb.or({ sellerId: ownerAccountId, buyerId: ownerAccountId }));
  if (lotId) {
    const ofLot = db.selectFrom('saleHoldings').innerJoin('holdings', 'holdings.id', 'soldId');
    sales = sales.where('sales.id', 'in', ofLot.select('saleId').where('lotId', '=', lotId));
  }
  return paginate(sales, page, { by: ['recordedAt', 'sales.id'], direction: 'desc' });
}

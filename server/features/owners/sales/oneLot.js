// The routes that name a lot rather than its owner.
import { randomUUID } from 'node:crypto';
import { getStaffLot, lockLot, requireCurrentHolding } from '#server/features/buildings/index.js';
import { assertAsSeen } from '#server/http/seen.js';
import { previewHandOver, recordSale } from './sale.js';

/** @import { Db } from '#server/db/database.js' */

/**
 * @param {Db} db
 * @param {string} lotId
 * @param {string} saleDate
 */
export async function previewLotSale(db, lotId, saleDate) {
  return previewHandOver(db, [(await requireCurrentHolding(db, lotId)).id], saleDate);
}

/**
 * A sale recorded before the table of sales left only its holding.
 * @param {Db} db
 * @param {{ id: string, lotId: string }} holding
 */
const isEarlierSale = (db, holding) =>
  db
    .selectFrom('holdings')
    .select('id')
    .where((eb) => eb.and(holding).and('startedOn', 'is not', null))
    .where('id', 'not in', db.selectFrom('sales').select('id').where('id', '=', holding.id))
    .executeTakeFirst();

/**
 * @param {import('#server/portal.js').Portal} portal
 * @param {string} staffId
 * @param {string} lotId
 * @param {import('#domain/schemas/owners/sales.js').LotSale} sale
 */
export async function sellLot(portal, staffId, lotId, { id = randomUUID(), seen, saleDate, ownerName, email }) {
  const read = (/** @type {Db} */ db) => getStaffLot(db, lotId);
  /** @param {Db} trx */
  async function findSellerId(trx) {
    const sold = await lockLot(trx, lotId);
    assertAsSeen({ holdingId: sold.id }, seen, { code: 'lot_sold_meanwhile' });
    return sold.ownerAccountId;
  }
  if (!(await isEarlierSale(portal.db, { id, lotId }))) {
    const sale = { id, saleDate, ownerName, email, lotIds: [lotId] };
    await recordSale(portal, staffId, sale, { path: {}, read, findSellerId });
  }
  return read(portal.db);
}

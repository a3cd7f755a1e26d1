import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { digestTenants } from '#server/features/tenants/index.js';
import { BUILDINGS, lotOf, sampleId } from './property.js';

export const SOLD_LOT = lotOf(BUILDINGS.artisans, 7);

/** Before the first sample call. */
const DAYS_SINCE_SALE = 1100;

/**
 * An old sale. Its seller has a second record, for the lots that she kept: a likely duplicate.
 * @type {import('./index.js').Seed}
 */
export async function seed(trx, portal) {
  const { id: lotId, buildingId, holdingId: id, ownerAccountId: buyerId } = SOLD_LOT;
  const [sellerId, soldId] = [sampleId('seller'), sampleId('sold holding')];
  const saleDate = addDays(parisDateOf(portal.now()), -DAYS_SINCE_SALE);
  const recordedAt = parisInstant(saleDate, '15:00');
  const seller = { id: sellerId, buildingId, name: 'Mme FAURE Camille', email: 'c.faure@example.com' };
  await trx.insertInto('ownerAccounts').values(seller).execute();
  await trx.insertInto('holdings').values({ id: soldId, lotId, ownerAccountId: sellerId, endedOn: saleDate }).execute();
  await trx.updateTable('holdings').set({ startedOn: saleDate }).where('id', '=', id).execute();
  const tenantsDigest = await digestTenants(trx, [id]);
  await trx
    .insertInto('sales')
    .values({ id, sellerId, buyerId, isNewBuyer: false, saleDate, tenantsDigest, recordedAt })
    .execute();
  await trx.insertInto('saleHoldings').values({ saleId: id, soldId, boughtId: id }).execute();
}

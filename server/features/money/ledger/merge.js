import { mergeMandates } from '#server/features/money/debits/endings.js';
import { settleAccounts } from './settle.js';

/**
 * Puts all the money of one account on another, whose statement then tells both stories. The caller holds the
 * building's lock.
 * @param {import('#server/db/database.js').Db} trx
 * @param {import('#server/portal.js').Portal} portal
 * @param {{ fromId: string, intoId: string }} accounts
 */
export async function mergeMoney(trx, portal, { fromId, intoId }) {
  for (const table of /** @type {const} */ (['calls', 'payments', 'accountEntries', 'notices'])) {
    await trx.updateTable(table).set({ ownerAccountId: intoId }).where('ownerAccountId', '=', fromId).execute();
  }
  await settleAccounts(trx, portal, [intoId]);
  await mergeMandates(trx, portal, { fromId, intoId });
}

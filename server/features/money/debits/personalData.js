import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { accountVisibleTo, lockBuildings } from '#server/features/buildings/index.js';
import { endMandate } from './endings.js';
import { selectMandates } from './mandates.js';
import { selectDebits } from './queries.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * A debit can be disputed for 13 months, and its mandate is the only proof. So the bank details wait 14.
 * @param {Db} db
 * @param {Date} now
 */
export const wipeErasedMandates = (db, now) =>
  sql`
    update mandates set debtor = null, masked_iban = '' where is_to_erase and debtor is not null and not exists (
      select from debits where mandate_id = mandates.id and run_id is not null
        and (status = 'running' or date + interval '14 months' > ${parisDateOf(now)}::date))`.execute(db);

/**
 * The mandates that this person signed in the app end. A paper one belongs to the owner's record, which stays.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} userId
 */
export async function eraseMandates(trx, portal, userId) {
  const signed = trx.selectFrom('mandates').where('createdBy', '=', userId).where('isPaper', '=', false);
  if ((await lockBuildings(trx, signed.select('buildingId'))).length === 0) return;
  for (const { id } of await signed.select('id').execute()) {
    await endMandate(trx, portal, id, 'erased');
    await trx.updateTable('mandates').set({ isToErase: true, createdBy: null }).where('id', '=', id).execute();
  }
  await wipeErasedMandates(trx, portal.now());
}

/** @param {Db} db @param {string} userId */
export async function exportMandates(db, userId) {
  const owner = /** @type {const} */ ({ id: userId, role: 'coowner' });
  const debits = selectDebits(db).where(accountVisibleTo(owner, 'debits.ownerAccountId'));
  return {
    mandates: await selectMandates(db, owner)
      .select(sql`debtor -> 'abroad'`.as('abroad'))
      .orderBy('createdAt')
      .execute(),
    debits: await debits.orderBy('debits.date').execute(),
  };
}

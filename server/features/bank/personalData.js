import { sql } from 'kysely';
import { accountsOfMember } from '#server/features/buildings/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** A row for each line and each account that it paid for, or whose debit it returned. */
const ACCOUNTS_OF_LINES = sql`(
  select line_id, owner_account_id, status = 'succeeded' as is_standing
  from bank_line_receipts join payments using (group_id)
  union all
  select line_id, owner_account_id, true from bank_line_debits join debits on debits.id = debit_id)`;

/**
 * A line names no sign-in, so any that paid for the person's accounts or lots may be theirs, as may those of the same
 * payer that were set aside. Its date and amount stay, so that a later export does not add it again.
 * @param {Db} trx
 * @param {Portal} _portal
 * @param {{ userId: string, pastAndPresentHoldingIds: string[] }} who
 */
export async function erasePersonalData(trx, _portal, { userId, pastAndPresentHoldingIds }) {
  await sql`
    with own as (
      select id, building_id, payer_keys[1] as payer_key from bank_lines where id = any(array(
        select line_id from ${ACCOUNTS_OF_LINES} as paid
        where owner_account_id = any(${accountsOfMember(userId)} || array(
          select owner_account_id from holdings where id = any(${pastAndPresentHoldingIds}::uuid[])))))
    )
    update bank_lines
    set text = null, payer_name = null, payer_iban = null, payer_keys = '{}', end_to_end_id = null, mandate_reference = null
    where id = any(array(
      select id from own
      union
      select aside.id from own join bank_lines as aside using (building_id)
      where aside.status = 'setAside' and aside.payer_keys[1] = own.payer_key))`.execute(trx);
}

/**
 * The lines that paid for the user's accounts and for nobody else's. An IBAN may be a third party's, so only its end is given.
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  const isOwn = sql`owner_account_id = any(${accountsOfMember(userId)})`;
  const { rows } = await sql`
    select date, amount_cents, text, payer_name, right(payer_iban, 4) as payer_iban_ending from bank_lines
    where id = any(array(select line_id from ${ACCOUNTS_OF_LINES} as paid where ${isOwn} and is_standing))
      and not exists (select from ${ACCOUNTS_OF_LINES} as paid where line_id = bank_lines.id and not ${isOwn})
    order by date, position`.execute(db);
  return { bankLines: rows };
}

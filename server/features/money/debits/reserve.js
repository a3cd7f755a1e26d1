// While its file is with the bank, a debit's calls are processing, as a card payment's are.
import { sql } from 'kysely';
import { totalOf } from '#domain/accounting/calls.js';
import { callTakingCredit } from '#domain/accounting/settlement.js';
import { anyOf } from '#server/db/anyOf.js';

/** @import { Db } from '#server/db/database.js' */

/**
 * Holds the credit that makes up the rest of each debit's calls.
 * @param {Db} trx
 * @param {{ id: string, date: string, amountCents: number, calls: { id: string, amountCents: number }[] }[]} debits
 */
export function reserveCalls(trx, debits) {
  const rows = debits.flatMap(({ id: debitId, date, amountCents, calls }) => {
    const creditCents = Math.max(0, totalOf(calls) - amountCents);
    const taking = callTakingCredit(calls, creditCents);
    return calls.map(({ id }) => ({ id, debitId, date, cents: id === taking?.id ? creditCents : 0 }));
  });
  return sql`
    update calls set status = 'processing', decline = null, debit_id = "debitId", debit_on = date, held_cents = cents
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as taken (id uuid, "debitId" uuid, date date, cents integer)
    where calls.id = taken.id`.execute(trx);
}

/**
 * Their calls are the owner's to pay again. The caller settles the accounts, if any debit was running.
 * @param {Db} trx
 * @param {string[]} debitIds
 */
export const releaseCalls = (trx, debitIds) =>
  trx
    .updateTable('calls')
    .set({ status: 'open', decline: null, heldCents: 0, debitId: null, debitOn: null })
    .where('debitId', '=', anyOf(debitIds))
    .execute();

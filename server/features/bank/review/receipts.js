import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { RECEIPT_DAYS } from '#domain/accounting/bankLines.js';
import { RECORDED_METHODS } from '#domain/accounting/payments.js';
import { addDays } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { periodOf } from '#server/features/bank/period.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { EnteredReceipt } from '#domain/schemas/money/bankLines.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * The transfers and cheques that staff entered by hand around the days of these lines, and that no line stands for yet.
 * @param {Db} db
 * @param {string} buildingId
 * @param {{ date: string }[]} lines
 * @param {{ accountIds: string[], groupIds: string[] }} [only] Narrows them to these owners' and these.
 * @returns {Promise<EnteredReceipt[]>}
 */
export async function findEnteredReceipts(db, buildingId, lines, only) {
  if (lines.length === 0) return [];
  const { firstDate, lastDate } = periodOf(lines);
  /** @type {RawBuilder<string[]>} */
  const ownerAccountIds = sql`array_agg(distinct owner_account_id::text)`;
  /** @type {RawBuilder<number>} */
  const amountCents = sql`sum(amount_cents)::bigint`;
  /** @type {RawBuilder<boolean>} */
  const isFree = sql`not exists (select from bank_line_receipts where group_id = payments.group_id)`;
  // Narrowed, it is found through those owners: the building may have thousands in these days.
  /** @type {RawBuilder<boolean>} */
  const scope = only
    ? sql`building_id::text = ${buildingId} and group_id = any(${only.groupIds}::uuid[] || array(
        select group_id from payments where owner_account_id = any(${only.accountIds}::uuid[])))`
    : sql`building_id = ${buildingId}`;
  const receipts = await db
    .selectFrom('payments')
    .select(['groupId as id', 'date', 'method', 'reference'])
    .select([ownerAccountIds.as('ownerAccountIds'), amountCents.as('amountCents')])
    .where(scope)
    .where('date', '>=', addDays(firstDate, -RECEIPT_DAYS.cheque))
    .where('date', '<=', addDays(lastDate, RECEIPT_DAYS.cheque))
    .where('method', '=', anyOf([...RECORDED_METHODS]))
    .where('status', '=', 'succeeded')
    .where(isFree)
    .groupBy(['groupId', 'date', 'method', 'reference'])
    .execute();
  return sortBy(receipts, ['date', 'id']);
}

import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { holdingOn } from '#server/features/buildings/index.js';
import { postHandOvers } from '#server/features/money/ledger/post.js';
import { settleAccounts } from '#server/features/money/ledger/settle.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Gives unpaid calls to whoever held their lot on their due date, with an entry on each side. Call it, under the
 * building's lock, once the holdings say who that is. Why one owner's card was declined is not the next one's business.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} callIds Of calls with no open card attempt.
 */
export async function passToHolders(trx, portal, callIds) {
  const moves = await trx
    .selectFrom('calls')
    .innerJoin('holdings as former', 'former.id', 'calls.holdingId')
    .innerJoin('holdings', (join) => join.on('holdings.id', '=', holdingOn(sql`former.lot_id`, sql`calls.due_date`)))
    .select(['calls.id', 'holdings.id as holdingId', 'holdings.ownerAccountId', 'calls.ownerAccountId as formerId'])
    .where('calls.id', '=', anyOf(callIds))
    .where(sql`(calls.holding_id, calls.owner_account_id)`, '<>', sql`(holdings.id, holdings.owner_account_id)`)
    .execute();
  if (moves.length === 0) return;

  await postHandOvers(trx, moves, portal.now());
  await sql`
    update calls set holding_id = "holdingId", owner_account_id = "ownerAccountId", status = 'open', decline = null,
      debit_id = null, debit_on = null
    from jsonb_to_recordset(${JSON.stringify(moves)}::jsonb) as moves (id uuid, "holdingId" uuid, "ownerAccountId" uuid)
    where calls.id = moves.id`.execute(trx);
  await settleAccounts(trx, portal, uniq(moves.flatMap(({ formerId, ownerAccountId }) => [formerId, ownerAccountId])));
}

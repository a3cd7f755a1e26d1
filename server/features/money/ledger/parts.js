// Money that arrived is kept in parts, the rows of `payments`. A part pays one call, or was refunded, or waits as credit.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/** Spelled as the partial index is, so that the planner can use it. */
export const IS_WAITING = /** @type {RawBuilder<boolean>} */ (
  sql`payments.status = 'succeeded' and payments.call_id is null and payments.refund_id is null`
);

/**
 * The accounts' credit, the oldest first.
 * @param {Db} db
 * @param {string[]} accountIds
 */
export const findWaitingParts = (db, accountIds) =>
  db
    .selectFrom('payments')
    .select(['id', 'ownerAccountId', 'amountCents'])
    .where('ownerAccountId', '=', anyOf(accountIds))
    .where(IS_WAITING)
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/**
 * Cuts parts into pieces and gives each its use. A part's first piece keeps its id.
 * @param {Db} trx
 * @param {{ sumId: string, useId: string | null, amountCents: number }[]} pieces
 * @param {'call' | 'refund'} use What each `useId` is the id of.
 */
export async function cutParts(trx, pieces, use) {
  const cut = new Set();
  const rows = pieces.map(({ sumId, useId, amountCents }) => {
    const id = cut.has(sumId) ? randomUUID() : sumId;
    cut.add(sumId);
    return { id, part_id: sumId, amount_cents: amountCents, [`${use}_id`]: useId };
  });
  await sql`
    with pieces as (
      select pieces.*, calls.holding_id
      from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
        as pieces (id uuid, part_id uuid, amount_cents integer, call_id uuid, refund_id uuid)
      left join calls on calls.id = pieces.call_id
    ), added as (
      insert into payments
      select copy.* from pieces join payments on payments.id = pieces.part_id,
        jsonb_populate_record(payments, to_jsonb(pieces)) as copy
      where pieces.id <> pieces.part_id
    )
    update payments
    set (amount_cents, call_id, holding_id, refund_id) =
      (pieces.amount_cents, pieces.call_id, pieces.holding_id, pieces.refund_id)
    from pieces where payments.id = pieces.id`.execute(trx);
}

/**
 * Adds a part like another.
 * @param {Db} trx
 * @param {string} partId
 * @param {Partial<import('kysely').Insertable<import('#server/db/tables/calls.js').PaymentsTable>> & { id: string }} changes
 */
export async function copyPart(trx, partId, changes) {
  const part = await trx.selectFrom('payments').selectAll().where('id', '=', partId).executeTakeFirstOrThrow();
  await trx
    .insertInto('payments')
    .values({ ...part, ...changes })
    .execute();
}

/**
 * What paid these calls waits as credit again.
 * @param {Db} trx
 * @param {string[]} callIds
 */
export const freePartsOf = (trx, callIds) =>
  trx
    .updateTable('payments')
    .set({ callId: null, holdingId: null })
    .where('callId', '=', anyOf(callIds))
    .where('status', '=', 'succeeded')
    .execute();

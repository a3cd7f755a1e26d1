import { sql } from 'kysely';
import { lockOwnerAccount } from '#server/features/buildings/index.js';
import { assertAsSeen } from '#server/http/seen.js';

/**
 * Locks an account for an entry by hand, and refuses if its balance has moved: a colleague may have made the same one.
 * @param {import('#server/db/database.js').Db} trx
 * @param {string} accountId
 * @param {{ balanceCents?: number } | undefined} seen
 */
export async function lockAsSeen(trx, accountId, seen) {
  const account = await lockOwnerAccount(trx, accountId);
  if (!seen) return account;
  const figures = await trx
    .selectFrom('accountEntries')
    .select(sql`coalesce(sum(amount_cents), 0)::bigint`.as('balanceCents'))
    .where('ownerAccountId', '=', accountId)
    .executeTakeFirstOrThrow();
  assertAsSeen(figures, seen, { code: 'account_changed' });
  return account;
}

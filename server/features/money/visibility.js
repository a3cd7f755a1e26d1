import { sql } from 'kysely';
import { accountVisibleTo, holdingVisibleTo } from '#server/features/buildings/index.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Reader } from '#server/features/buildings/index.js' */

/**
 * A co-owner sees the calls and payments of their own lots, and all those of an account of which they are a member.
 * What was paid on a lot before staff moved it is the former account's, and is not seen from the lot.
 * @param {Reader} user
 * @param {'calls' | 'payments'} table
 * @returns {RawBuilder<SqlBool>}
 */
export function moneyVisibleTo(user, table) {
  if (user.role === 'staff') return sql`true`;
  const [holdingId, accountId] = [`${table}.holdingId`, `${table}.ownerAccountId`];
  const holder = sql`(select holder.owner_account_id from holdings as holder where holder.id = ${sql.ref(holdingId)})`;
  return sql`(${accountVisibleTo(user, accountId)}
    or (${holdingVisibleTo(user, holdingId)} and ${sql.ref(accountId)} = ${holder}))`;
}

/**
 * The same for unpaid calls, without the look-up: they always follow their lot.
 * @param {Reader} user
 * @returns {RawBuilder<SqlBool>}
 */
export const unpaidVisibleTo = (user) =>
  sql`(${holdingVisibleTo(user, 'calls.holdingId')} or ${accountVisibleTo(user, 'calls.ownerAccountId')})`;

import { sql } from 'kysely';
import { accountVisibleTo, holdingVisibleTo } from '#server/features/buildings/index.js';

/**
 * A co-owner sees the calls and payments of their own lots, and all those of an account of which they are a member.
 * @param {import('#server/features/buildings/index.js').Reader} user
 * @param {'calls' | 'payments'} table
 * @returns {import('kysely').RawBuilder<import('kysely').SqlBool>}
 */
export const moneyVisibleTo = (user, table) =>
  sql`(${holdingVisibleTo(user, `${table}.holdingId`)} or ${accountVisibleTo(user, `${table}.ownerAccountId`)})`;

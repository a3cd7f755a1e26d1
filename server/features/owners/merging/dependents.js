import { sql } from 'kysely';

// Every column that refers to an owner account is in one of these lists, which a test compares with the database.

/** They come to name the account that is kept. */
export const REPOINTED = [
  'chase_holds.owner_account_id',
  'chase_letters.owner_account_id',
  'holdings.owner_account_id',
  'owner_accounts.merged_into',
  'owner_changes.owner_account_id',
  'sales.seller_id',
  'sales.buyer_id',
];

/** `mergeOwners` combines these rows itself, or through `mergeMoney`. */
export const COMBINED = [
  'account_members.owner_account_id',
  'owner_people.owner_account_id',
  'distinct_owners.owner_account_id',
  'account_entries.owner_account_id',
  'calls.owner_account_id',
  'debits.owner_account_id',
  'mandates.owner_account_id',
  'notices.owner_account_id',
  'payments.owner_account_id',
];

/** They stay with the merged account. @type {string[]} */
export const STAYING = [];

/**
 * @param {import('#server/db/database.js').Db} trx
 * @param {{ fromIds: string[], intoId: string }} accounts
 */
export async function repointDependents(trx, { fromIds, intoId }) {
  for (const [table, column] of REPOINTED.map((name) => name.split('.'))) {
    await sql`
      update ${sql.table(table)} set ${sql.id(column)} = ${intoId} where ${sql.id(column)} = any(${fromIds}::uuid[])`.execute(
      trx,
    );
  }
}

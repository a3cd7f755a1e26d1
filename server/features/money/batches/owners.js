import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';

/** @import { Db } from '#server/db/database.js' */

/**
 * @param {Db} db
 * @param {string[]} holdingIds
 * @returns {Promise<Map<string, number[]>>} For each owner account, where its holdings are in the list.
 */
export async function groupByOwner(db, holdingIds) {
  /** @type {import('kysely').RawBuilder<{ id: string, indexes: number[] }>} */
  const query = sql`
    select owner_account_id as id, json_agg(rank - 1 order by rank) as indexes
    from unnest(${holdingIds}::uuid[]) with ordinality as given (id, rank) join holdings using (id)
    group by owner_account_id order by min(rank)`;
  return new Map((await query.execute(db)).rows.map(({ id, indexes }) => [id, indexes]));
}

/**
 * The owners of these holdings, by name.
 * @param {Db} db
 * @param {string[]} holdingIds
 */
export function describeOwners(db, holdingIds) {
  /** @type {import('kysely').RawBuilder<string[]>} */
  const lotNumbers = sql`json_agg(lots.number order by lots.position)`;
  /** @type {import('kysely').RawBuilder<boolean>} */
  const hasSold = sql`bool_or(holdings.ended_on is not null)`;
  return db
    .selectFrom('holdings')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'holdings.ownerAccountId')
    .select(['ownerAccounts.id', 'ownerAccounts.name', lotNumbers.as('lotNumbers'), hasSold.as('hasSold')])
    .where('holdings.id', '=', anyOf(holdingIds))
    .groupBy('ownerAccounts.id')
    .orderBy(sql`fold_text(owner_accounts.name)`)
    .orderBy('ownerAccounts.id')
    .execute();
}

import { sql } from 'kysely';
import mapKeys from 'lodash/mapKeys.js';
import { foldText } from '#domain/words.js';
import { anyOf } from '#server/db/anyOf.js';
import { findReferrers } from '#server/db/referrers.js';
import { ApiError } from '#server/http/errors.js';

// A lot holds its shares by the key's name, so that reading a lot needs no join. Whatever writes `lots.keys` holds the
// building's lock and goes through this file, which keeps the names and the records in step.

/** @import { RawBuilder } from 'kysely' */
/** @import { CostKey } from '#domain/schemas/buildings.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * A building's keys other than the general one, by name.
 * @param {Db} db
 * @param {string} buildingId
 */
export async function findCostKeys(db, buildingId) {
  /** @type {RawBuilder<CostKey>} */
  const query = sql`
    select id, name, coalesce(total, 0) as total_shares, coalesce(lot_count, 0) as lot_count
    from cost_keys left join (
      select key, sum(value::numeric) as total, count(*) filter (where value::numeric > 0) as lot_count
      from lots, jsonb_each(lots.keys) where building_id = ${buildingId} group by key
    ) as totals on key = name
    where building_id = ${buildingId} order by fold_text(name), name`;
  return (await query.execute(db)).rows;
}

/**
 * Records the keys that are new to the building, and gives back the lots with the others spelled as they are recorded.
 * @template {{ keys: Record<string, number> }} Lot
 * @param {Db} trx
 * @param {string} buildingId
 * @param {Lot[]} lots
 * @returns {Promise<Lot[]>}
 */
export async function recordKeysOf(trx, buildingId, lots) {
  const given = new Set(lots.flatMap(({ keys }) => Object.keys(keys)));
  if (given.size === 0) return lots;
  const records = await trx.selectFrom('costKeys').select('name').where('buildingId', '=', buildingId).execute();
  const spellings = new Map(records.map(({ name }) => [name, name]));
  const byFolded = new Map(records.map(({ name }) => [foldText(name), name]));
  const added = [];
  for (const name of given) {
    if (spellings.has(name)) continue;
    if (!byFolded.has(foldText(name))) {
      byFolded.set(foldText(name), name);
      added.push({ buildingId, name });
    }
    spellings.set(name, byFolded.get(foldText(name)) ?? name);
  }
  if (added.length > 0) await trx.insertInto('costKeys').values(added).execute();
  return lots.map((lot) => ({ ...lot, keys: mapKeys(lot.keys, (_, name) => spellings.get(name)) }));
}

/**
 * @param {Db} trx
 * @param {{ id: string, buildingId: string, name: string }} key
 * @param {string} newName
 */
export async function setKeyName(trx, { id, buildingId, name }, newName) {
  await trx.updateTable('costKeys').set({ name: newName }).where('id', '=', id).execute();
  await sql`
    update lots set keys = (keys - ${name}::text) || jsonb_build_object(${newName}::text, keys -> ${name}::text)
    where building_id = ${buildingId} and jsonb_exists(keys, ${name})`.execute(trx);
}

/**
 * Those of these keys that another record, such as a budget, refers to.
 * @param {Db} db
 * @param {string[]} ids
 */
export const findKeysInUse = async (db, ids) => (await findReferrers(db, 'cost_keys', ids)).map(({ id }) => id);

/**
 * Deletes keys and the lots' shares in them, or refuses if one is in use. Calls already issued keep their breakdown.
 * @param {Db} trx
 * @param {string} buildingId
 * @param {string[]} ids
 */
export async function deleteCostKeys(trx, buildingId, ids) {
  if ((await findKeysInUse(trx, ids)).length > 0) {
    throw new ApiError(409, 'key_in_use', 'A budget is split by this cost key.');
  }
  const deleted = await trx
    .deleteFrom('costKeys')
    .where('buildingId', '=', buildingId)
    .where('id', '=', anyOf(ids))
    .returning('name')
    .execute();
  const names = deleted.map(({ name }) => name);
  await sql`
    update lots set keys = keys - ${names}::text[]
    where building_id = ${buildingId} and jsonb_exists_any(keys, ${names}::text[])`.execute(trx);
}

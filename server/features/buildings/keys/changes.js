import { keyNameRules } from '#domain/property/buildings.js';
import { foldText } from '#domain/words.js';
import { requireBuilding } from '#server/features/buildings/queries.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { deleteCostKeys, findCostKeys, findKeysInUse, setKeyName } from './keyStore.js';

/** @import { CostKeyChanges } from '#domain/schemas/buildings.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * @param {Db} db
 * @param {string} id
 * @param {{ lock?: boolean }} [options]
 */
async function requireKey(db, id, options) {
  const record = await db
    .selectFrom('costKeys')
    .select(['id', 'buildingId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('cost key'));
  await requireBuilding(db, record.buildingId, options);
  const keys = await findCostKeys(db, record.buildingId);
  const key = keys.find((other) => other.id === record.id);
  if (!key) throw notFound('cost key');
  return { key: { ...key, ...record }, others: keys.filter((other) => other !== key) };
}

/**
 * @param {Db} db
 * @param {string} id
 */
export async function getCostKey(db, id) {
  const { key } = await requireKey(db, id);
  return { ...key, isInUse: (await findKeysInUse(db, [id])).length > 0 };
}

/**
 * @param {Db} trx
 * @param {string} id
 * @param {CostKeyChanges} changes
 */
export async function renameCostKey(trx, id, { seen, ...changes }) {
  const { key, others } = await requireKey(trx, id, { lock: true });
  const name = (changes.name ?? key.name).trim();
  assertValid({ name }, { name: keyNameRules });
  assertAsSeen(key, seen, { wanted: { name } });
  if (others.some((other) => foldText(other.name) === foldText(name))) {
    throw new ApiError(409, 'key_name_taken', 'The building has a cost key of this name.', { name: 'repeated_key' });
  }
  await setKeyName(trx, key, name);
}

/**
 * @param {Db} trx
 * @param {string} id
 * @param {{ totalShares?: number }} seen
 */
export async function removeCostKey(trx, id, seen) {
  const { key } = await requireKey(trx, id, { lock: true });
  assertAsSeen(key, seen);
  await deleteCostKeys(trx, key.buildingId, [id]);
}

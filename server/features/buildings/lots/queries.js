import { sql } from 'kysely';
import { isListedFor } from '#server/features/buildings/archive.js';
import { OWNER_NAME } from '#server/features/buildings/owners/queries.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { selectHeldLots } from './ownership.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Lot } from '#domain/schemas/lots.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from './ownership.js' */

/** A lot as the API shows it, from the `lots`, `holdings` and `buildings` rows in scope: `json_build_object` pairs. */
export const lotFields = sql`
  'id', lots.id, 'buildingId', lots.building_id, 'number', lots.number, 'type', lots.type, 'floor', lots.floor,
  'surfaceM2', lots.surface_m2, 'shares', lots.shares, 'keys', lots.keys,
  'ownerAccountId', holdings.owner_account_id, 'ownerName', ${OWNER_NAME},
  'ownerIds', array(select user_id from holding_owners where holding_id = holdings.id order by user_id),
  'building', json_build_object(
    'id', buildings.id, 'name', buildings.name, 'address', buildings.address, 'managerName', buildings.manager_name,
    'managerPhone', buildings.manager_phone, 'iban', buildings.iban, 'accountHolder', buildings.account_holder,
    'cardPayee', buildings.card_payee
  )`;

/** @type {RawBuilder<Lot>} */
const lotJson = sql`json_build_object(${lotFields})`;

/**
 * @param {Db} db
 * @param {Viewer} user
 */
const selectLots = (db, user) =>
  selectHeldLots(db, user).innerJoin('buildings', 'buildings.id', 'lots.buildingId').select(lotJson.as('lot'));

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {{ buildingId?: string, cursor?: string, limit?: number }} filters
 */
export async function listLots(db, user, { buildingId, ...page }) {
  let query = selectLots(db, user);
  if (buildingId) query = query.where('lots.buildingId', '=', buildingId);
  else query = query.where(isListedFor(user, 'lots.buildingId'));
  const { items, next } = await paginate(query, page, { by: ['lots.buildingId', 'lots.position', 'lots.id'] });
  return { items: items.map(({ lot }) => lot), next };
}

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 */
export async function getLot(db, user, id) {
  /** @type {RawBuilder<number>} */
  const totalShares = sql`(select sum(shares) from lots as others where others.building_id = lots.building_id)`;
  const row = await selectLots(db, user)
    .select(totalShares.as('totalShares'))
    .where('lots.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('lot');
  return { ...row.lot, totalShares: row.totalShares };
}

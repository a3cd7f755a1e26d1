import { sql } from 'kysely';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { CARD_ALERT } from './cardAccounts.js';
import { findCostKeys } from './keys/keyStore.js';
import { BUILDING_ORDER, buildingMatches, lotNumberIs, ownerNameMatches } from './matching.js';
import { OWNER_NAME } from './owners/queries.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { BuildingQuery, LotRow, SearchedPageQuery, StaffLot } from '#domain/schemas/buildings.js' */
/** @import { Db } from '#server/db/database.js' */

const PAYEE_CHANGES_SHOWN = 20;

/** @type {RawBuilder<number>} */
const lotCount = sql`(select count(*) from lots where lots.building_id = buildings.id)`;

/** @type {RawBuilder<LotRow['access']>} */
const access = sql`case
  when (select true from holding_owners where holding_id = holdings.id limit 1) then 'linked'
  else coalesce((
    select case when bool_or(mail_problem = 'refused') then 'refused' when bool_or(mail_problem = 'delayed') then 'delayed'
      when count(*) > 0 then 'invited' end
    from invitation_holdings,
      lateral (select status, mail_problem from invitations where id = invitation_id limit 1) as invitation
    where holding_id = holdings.id and status = 'pending'), 'none') end`;

/** @param {Db} db */
export const selectBuildingRows = (db) =>
  db
    .selectFrom('buildings')
    .select(['buildings.id', 'name', 'address', 'managerName', 'managerPhone', 'archivedAt'])
    .select(['iban', 'accountHolder', 'cardPayee'])
    .select(lotCount.as('lotCount'));

/**
 * Lots with their current holding. The lateral join looks each one up, where a plain one may read the whole firm's.
 * @param {Db} db
 */
export const fromHeldLots = (db) =>
  db
    .selectFrom('lots')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('holdings')
        .selectAll()
        .select(OWNER_NAME.as('ownerName'))
        .whereRef('lotId', '=', 'lots.id')
        .where('endedOn', 'is', null)
        .limit(sql.lit(1))
        .as('holdings'),
    );

/** @param {Db} db */
export const selectLotRows = (db) =>
  fromHeldLots(db)
    .innerJoin('buildings', 'buildings.id', 'lots.buildingId')
    .select(['lots.id', 'lots.buildingId', 'buildings.name as buildingName', 'number', 'type', 'floor', 'shares'])
    .select(['holdings.ownerAccountId', 'holdings.ownerName', access.as('access')]);

/**
 * @param {Db} db
 * @param {BuildingQuery} query
 */
export function listBuildings(db, { q, archived, ...page }) {
  const buildings = selectBuildingRows(db).where('archivedAt', archived ? 'is not' : 'is', null);
  const matching = q?.trim() ? buildings.where(buildingMatches(q)) : buildings;
  return paginate(matching, page, { by: [BUILDING_ORDER, 'buildings.id'] });
}

/**
 * Another building, archived or not, with the same words in its name and in its address.
 * @param {Db} db
 * @param {{ id: string, name: string, address: string }} building
 */
export async function findTwinId(db, { id, name, address }) {
  const twin = await db
    .selectFrom('buildings')
    .select('id')
    .where(buildingMatches(`${name} ${address}`))
    .where(
      sql`(search_words(name), search_words(address))`,
      '=',
      sql`(search_words(${name}), search_words(${address}))`,
    )
    .where('id', '<>', id)
    .limit(1)
    .executeTakeFirst();
  return twin?.id ?? null;
}

/**
 * @param {Db} db
 * @param {string} id
 */
export async function getBuilding(db, id) {
  /** @type {RawBuilder<number>} */
  const totalShares = sql`(select coalesce(sum(shares), 0) from lots where building_id = ${id})`;
  /** @type {RawBuilder<number>} */
  const linkedLotCount = sql`(
    select count(*) from lots where building_id = ${id} and (
      select true from holdings join holding_owners on holding_id = holdings.id where lot_id = lots.id limit 1))`;

  const building = await selectBuildingRows(db)
    .select(['stripeAccountId', totalShares.as('totalShares'), linkedLotCount.as('linkedLotCount')])
    .select(CARD_ALERT.as('cardAlert'))
    .where('buildings.id', '=', id)
    .executeTakeFirst();
  if (!building) throw notFound('building');
  const payeeChanges = await db
    .selectFrom('payeeChanges')
    .leftJoin('users', 'users.id', 'payeeChanges.changedBy')
    .select(['payeeChanges.id', 'changedAt', 'users.displayName as changedByName', 'before', 'after'])
    .where('buildingId', '=', id)
    .orderBy('changedAt', 'desc')
    .limit(PAYEE_CHANGES_SHOWN)
    .execute();
  return { ...building, keys: await findCostKeys(db, id), twinId: await findTwinId(db, building), payeeChanges };
}

/**
 * @param {Db} db
 * @param {string} id
 * @param {{ lock?: boolean }} [options] The lock puts the writes to one building's lots in a row.
 */
export async function requireBuilding(db, id, { lock = false } = {}) {
  const query = db.selectFrom('buildings').selectAll().where('id', '=', id);
  const building = await (lock ? query.forNoKeyUpdate() : query).executeTakeFirst();
  if (!building) throw notFound('building');
  return building;
}

/**
 * @param {Db} db
 * @param {string} buildingId
 * @param {SearchedPageQuery} query
 */
export async function listLotsOf(db, buildingId, { q, ...page }) {
  await requireBuilding(db, buildingId);
  const lots = selectLotRows(db).where('lots.buildingId', '=', buildingId);
  const matching = q?.trim() ? lots.where((eb) => eb.or([lotNumberIs(q), ownerNameMatches(q)])) : lots;
  return paginate(matching, page, { by: ['lots.position', 'lots.id'] });
}

/**
 * @param {Db} db
 * @param {string} id
 */
export async function getStaffLot(db, id) {
  /** @type {RawBuilder<StaffLot['owners']>} */
  const owners = sql`(
    select coalesce(json_agg(json_build_object(
      'id', users.id, 'email', email, 'displayName', display_name, 'phone', phone) order by display_name), '[]')
    from holding_owners join users on users.id = user_id where holding_id = holdings.id)`;
  /** @type {RawBuilder<StaffLot['pastOwners']>} */
  const pastOwners = sql`(
    select coalesce(json_agg(json_build_object(
      'id', past.id, 'ownerAccountId', past.owner_account_id, 'ownerName', owner_accounts.name, 'endedOn', past.ended_on
    ) order by past.ended_on desc, past.started_on desc nulls last), '[]')
    from holdings as past join owner_accounts on owner_accounts.id = past.owner_account_id
    where past.lot_id = lots.id and past.ended_on is not null)`;

  const lot = await selectLotRows(db)
    .select(['surfaceM2', 'keys', 'holdings.startedOn as ownedSince', owners.as('owners'), pastOwners.as('pastOwners')])
    .select('holdings.id as holdingId')
    .where('lots.id', '=', id)
    .executeTakeFirst();
  if (!lot) throw notFound('lot');
  return lot;
}

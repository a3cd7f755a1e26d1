import { sql } from 'kysely';
import { foldText } from '#domain/words.js';
import { anyOf, readByIds } from '#server/db/anyOf.js';
import { recordKeysOf } from '#server/features/buildings/keys/keyStore.js';
import { giveLotsToMembers } from '#server/features/buildings/owners/members.js';
import { fromHeldLots } from '#server/features/buildings/queries.js';

/** @import { LotType } from '#domain/schemas/lots.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * A lot with its current holding.
 * @typedef {object} HeldLot
 * @property {string} id
 * @property {string} holdingId
 * @property {string} number
 * @property {LotType} type
 * @property {number | null} floor
 * @property {number | null} surfaceM2
 * @property {number} shares
 * @property {Record<string, number>} keys
 * @property {string} ownerAccountId
 */

/**
 * All the lots of a building, in order.
 * @param {Db} db
 * @param {string} buildingId
 */
export async function findHeldLots(db, buildingId) {
  const all = await db
    .selectFrom('lots')
    .select('id')
    .where('buildingId', '=', buildingId)
    .orderBy('position')
    .execute();
  const details = fromHeldLots(db)
    .select(['lots.id', 'holdings.id as holdingId', 'number', 'type', 'floor', 'surfaceM2', 'shares', 'keys'])
    .select(['ownerAccountId', 'ownerName', 'startedOn'])
    .orderBy('position');
  return readByIds(
    all.map(({ id }) => id),
    (ids) => details.where('lots.id', '=', anyOf(ids)).execute(),
  );
}

/**
 * Gives a key the spelling that the building already has, so that "ascenseur" and "Ascenseur" stay one key.
 * @param {{ keys: Record<string, number> }[]} lots
 * @returns {(name: string) => string}
 */
export function keySpeller(lots) {
  const names = new Set(lots.flatMap(({ keys }) => Object.keys(keys)));
  const spellings = new Map([...names].map((name) => [foldText(name), name]));
  return (name) => spellings.get(foldText(name)) ?? name;
}

/** @param {HeldLot[]} lots */
const asRows = (lots) => sql`
  select * from rows from (jsonb_to_recordset(${JSON.stringify(lots)}::jsonb) as (
    id uuid, "holdingId" uuid, number text, type text, floor integer, "surfaceM2" double precision, shares numeric,
    keys jsonb, "ownerAccountId" uuid)) with ordinality`;

/**
 * Adds lots at the end of a building, each with its first holding, by an account that exists. The caller holds the building's lock.
 * @param {Db} trx
 * @param {{ buildingId: string, createdBy: string, lots: HeldLot[] }} addition
 */
export async function insertLots(trx, { buildingId, createdBy, lots }) {
  await sql`
    with given as (${asRows(await recordKeysOf(trx, buildingId, lots))}),
    new_lots as (
      insert into lots (id, building_id, number, position, type, floor, surface_m2, shares, keys, created_by)
      select id, ${buildingId}, number,
        (select coalesce(max(position), 0) from lots where building_id = ${buildingId}) + ordinality,
        type, floor, "surfaceM2", shares, keys, ${createdBy}
      from given)
    insert into holdings (id, lot_id, owner_account_id) select "holdingId", id, "ownerAccountId" from given`.execute(
    trx,
  );
  await giveLotsToMembers(
    trx,
    lots.map(({ ownerAccountId }) => ownerAccountId),
  );
}

/**
 * @param {Db} trx
 * @param {HeldLot[]} lots Of one building, whose lock the caller holds.
 */
export async function updateLots(trx, lots) {
  if (lots.length === 0) return;
  const { buildingId } = await trx
    .selectFrom('lots')
    .select('buildingId')
    .where('id', '=', lots[0].id)
    .executeTakeFirstOrThrow();
  const rows = asRows(await recordKeysOf(trx, buildingId, lots));
  await sql`
    update lots set number = given.number, type = given.type, floor = given.floor, surface_m2 = given."surfaceM2",
      shares = given.shares, keys = given.keys
    from (${rows}) as given where lots.id = given.id`.execute(trx);
}

import { sql } from 'kysely';
import { normalizeEmail } from '#domain/email.js';
import {
  accountMatches,
  BUILDING_ORDER,
  buildingMatches,
  EMAIL_ORDER,
  emailStartsWith,
  LOT_NUMBER_ORDER,
  lotNumberIs,
  selectBuildingRows,
  selectHoldingsNamed,
  selectLotRows,
} from '#server/features/buildings/index.js';

/** @import { Db } from '#server/db/database.js' */

const BUILDINGS_SHOWN = 5;
const LOTS_SHOWN = 20;
/** How many of the buildings that match the other words are searched for a lot number. */
const BUILDINGS_TRIED = 50;

/**
 * Takes "12B" out of "tilleuls lot 12B". The last figure is taken, since an address opens with one.
 * @param {string} text
 */
function splitLotNumber(text) {
  const words = text.split(/[\s,]+|\bn[°º]/i).filter((word) => word && !/^lots?$/i.test(word));
  const index = words.findLastIndex((word) => /\d/.test(word));
  return index < 0 ? { number: text, rest: '' } : { number: words[index], rest: words.toSpliced(index, 1).join(' ') };
}

/**
 * @param {Db} db
 * @param {string} words
 * @param {number} limit
 */
const matchingBuildings = (db, words, limit) =>
  db.selectFrom('buildings').select('buildings.id').where(buildingMatches(words)).limit(sql.lit(limit));

/**
 * @param {Db} db
 * @param {string} text The start of an address, or words of a name.
 */
function lotsOfAccounts(db, text) {
  const users = db
    .selectFrom('users')
    .select('id')
    .limit(sql.lit(LOTS_SHOWN + 1));
  const accounts = text.includes('@')
    ? users.where(emailStartsWith(normalizeEmail(text))).orderBy(EMAIL_ORDER)
    : users.where(accountMatches(text));
  return db
    .selectFrom('holdingOwners')
    .innerJoin('holdings', 'holdings.id', 'holdingOwners.holdingId')
    .select('holdings.lotId as id')
    .where(sql`holding_owners.user_id`, '=', sql`any(array${accounts})`);
}

/**
 * The ways in which a lot can match, best first. Each stops at a handful of rows found through an index, and nothing
 * is sorted before that, so a search costs about the same in a firm of any size.
 * @param {Db} db
 * @param {string} text
 * @param {string} [buildingId] The building that the text names, when it names only one.
 * @returns {import('kysely').SelectQueryBuilder<import('#server/db/tables/index.js').Tables, any, { id: string }>[]}
 */
function waysToMatch(db, text, buildingId) {
  if (text.includes('@')) return [lotsOfAccounts(db, text)];
  const { number, rest } = splitLotNumber(text);
  const lots = db.selectFrom('lots').select('lots.id');
  const lotsOfOwner = (/** @type {string} */ name) =>
    selectHoldingsNamed(db, name).select('holdings.lotId as id').where('endedOn', 'is', null);
  const byNumber = rest
    ? [
        lots
          .where(lotNumberIs(number))
          .where(sql`lots.building_id`, '=', sql`any(array${matchingBuildings(db, rest, BUILDINGS_TRIED)})`),
        lotsOfOwner(rest).where(
          sql`(select ${lotNumberIs(number)} from lots where lots.id = holdings.lot_id)`,
          '=',
          true,
        ),
      ]
    : // Asking for the index's order keeps the planner from scanning every lot in the hope of an early match.
      [lots.where(lotNumberIs(number)).orderBy(LOT_NUMBER_ORDER).orderBy('lots.buildingId')];
  const byBuilding = buildingId ? [lots.where('lots.buildingId', '=', buildingId).orderBy('position')] : [];
  return [...byNumber, lotsOfOwner(text), lotsOfAccounts(db, text), ...byBuilding];
}

/**
 * The lots found, each with the rank of its best way. A way is not tried once those before it have filled the page.
 * @param {ReturnType<typeof waysToMatch>} ways
 * @returns {import('kysely').RawBuilder<{ id: string, rank: number }>}
 */
function findInTurn(ways) {
  const candidates = ways.reduce(
    (earlier, way, rank) => sql`(
      with earlier as ${earlier}
      select * from earlier
      union all
      select id, ${sql.lit(rank)} from ${way.limit(sql.lit(LOTS_SHOWN + 1))} as way
      where (select count(distinct id) from earlier) <= ${sql.lit(LOTS_SHOWN)})`,
    sql`(select null::uuid as id, 0 as rank where false)`,
  );
  return sql`(select id, min(rank) as rank from ${candidates} as candidates group by id)`;
}

/**
 * Finds buildings by name or address, and lots by number, owner, owner's account or building.
 * @param {Db} db
 * @param {string} text
 */
export async function search(db, text) {
  if (!text.trim()) return { buildings: [], lots: [], hasMore: false };
  const buildings = await selectBuildingRows(db)
    .where('buildings.id', 'in', matchingBuildings(db, text, BUILDINGS_SHOWN + 1))
    .orderBy(BUILDING_ORDER)
    .execute();
  const found = findInTurn(waysToMatch(db, text.trim(), buildings.length === 1 ? buildings[0].id : undefined));
  const lots = await selectLotRows(db)
    .innerJoin(found.as('found'), 'found.id', 'lots.id')
    .orderBy('found.rank')
    .orderBy('buildings.name')
    .orderBy('lots.position')
    .limit(LOTS_SHOWN + 1)
    .execute();
  return {
    buildings: buildings.slice(0, BUILDINGS_SHOWN),
    lots: lots.slice(0, LOTS_SHOWN),
    hasMore: lots.length > LOTS_SHOWN || buildings.length > BUILDINGS_SHOWN,
  };
}

import { sql } from 'kysely';
import { normalizeEmail } from '#domain/email.js';
import { withoutCourtesies } from '#domain/property/owners.js';
import {
  accountMatches,
  BUILDING_ORDER,
  buildingMatches,
  EMAIL_ORDER,
  isNotArchived,
  LOT_NUMBER_ORDER,
  lotNumberIs,
  selectBuildingRows,
  selectHoldingsNamed,
  selectLotRows,
  startsWith,
} from '#server/features/buildings/index.js';
import { findInTurn } from './findInTurn.js';
import { OWNERS_SHOWN, searchOwners } from './ownerSearch.js';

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
  db
    .selectFrom('buildings')
    .select('buildings.id')
    .where(buildingMatches(words))
    .where('archivedAt', 'is', null)
    .limit(sql.lit(limit));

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
    ? users.where(startsWith('users.email', normalizeEmail(text))).orderBy(EMAIL_ORDER)
    : users.where(accountMatches(withoutCourtesies(text)));
  return db
    .selectFrom('holdingOwners')
    .innerJoin('holdings', 'holdings.id', 'holdingOwners.holdingId')
    .select('holdings.lotId as id')
    .where(sql`holding_owners.user_id`, '=', sql`any(array${accounts})`);
}

/**
 * The ways in which a lot can match, best first.
 * @param {Db} db
 * @param {string} text
 * @param {string} [buildingId] The building that the text names, when it names only one.
 * @returns {import('./findInTurn.js').Way[]}
 */
function waysToMatch(db, text, buildingId) {
  if (text.includes('@')) return [lotsOfAccounts(db, text)];
  const { number, rest } = splitLotNumber(text);
  const lots = db.selectFrom('lots').select('lots.id').where(isNotArchived('lots.buildingId'));
  const lotsOfOwner = (/** @type {string} */ name) =>
    selectHoldingsNamed(db, withoutCourtesies(name)).select('holdings.lotId as id').where('endedOn', 'is', null);
  const byNumber = rest
    ? [
        lots
          .where(lotNumberIs(number))
          .where(sql`lots.building_id`, '=', sql`any(array${matchingBuildings(db, rest, BUILDINGS_TRIED)})`),
        // A figure that is no lot's number spares looking at every namesake's lots.
        lotsOfOwner(rest)
          .where(
            sql`(select true from lots where ${lotNumberIs(number)} order by ${LOT_NUMBER_ORDER} limit 1)`,
            '=',
            true,
          )
          .where(sql`(select ${lotNumberIs(number)} from lots where lots.id = holdings.lot_id)`, '=', true),
      ]
    : // Asking for the index's order keeps the planner from scanning every lot in the hope of an early match.
      [lots.where(lotNumberIs(number)).orderBy(LOT_NUMBER_ORDER).orderBy('lots.buildingId')];
  const byBuilding = buildingId ? [lots.where('lots.buildingId', '=', buildingId).orderBy('position')] : [];
  return [...byNumber, lotsOfOwner(text), lotsOfAccounts(db, text), ...byBuilding];
}

/**
 * Finds owners, buildings by name or address, and lots by number, owner, owner's sign-in or building.
 * @param {Db} db
 * @param {import('#server/features/buildings/index.js').Viewer} staff
 * @param {string} text
 */
export async function search(db, staff, text) {
  if (!text.trim()) return { owners: [], buildings: [], lots: [], hasMore: false };
  const owners = await searchOwners(db, staff, text.trim());
  const buildings = await selectBuildingRows(db)
    .where('buildings.id', 'in', matchingBuildings(db, text, BUILDINGS_SHOWN + 1))
    .orderBy(BUILDING_ORDER)
    .execute();
  const found = findInTurn(
    waysToMatch(db, text.trim(), buildings.length === 1 ? buildings[0].id : undefined),
    LOTS_SHOWN,
  );
  const lots = await selectLotRows(db)
    .innerJoin(found.as('found'), 'found.id', 'lots.id')
    .where('buildings.archivedAt', 'is', null)
    .orderBy('found.rank')
    .orderBy('buildings.name')
    .orderBy('lots.position')
    .limit(LOTS_SHOWN + 1)
    .execute();
  return {
    owners: owners.slice(0, OWNERS_SHOWN),
    buildings: buildings.slice(0, BUILDINGS_SHOWN),
    lots: lots.slice(0, LOTS_SHOWN),
    hasMore: owners.length > OWNERS_SHOWN || lots.length > LOTS_SHOWN || buildings.length > BUILDINGS_SHOWN,
  };
}

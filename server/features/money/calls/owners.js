import { sql } from 'kysely';
import {
  holdingVisibleTo,
  lotNumberIs,
  ownerNameMatches,
  selectHoldingsNamed,
} from '#server/features/buildings/index.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/** A search of the whole firm stops here, so that a common name costs the same in a firm of any size. */
export const MAX_HOLDINGS_NAMED = 200;

/**
 * A building's holdings, past and present, by lot number or owner's name. They are looked up lot by lot, where a join
 * may read the whole firm's.
 * @param {Expression<unknown>} buildingId
 * @param {string} text
 * @returns {RawBuilder<string[]>}
 */
export const holdingsMatchingIn = (buildingId, text) => sql`array(
  select unnest(array(select id from holdings where lot_id = lots.id and (${lotNumberIs(text)} or ${ownerNameMatches(text)})))
  from lots where lots.building_id = ${buildingId})`;

/**
 * The holdings of any building whose owner has this name, sellers included. Null when there are too many.
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} name
 */
export async function findHoldingsNamed(db, user, name) {
  const holdings = await selectHoldingsNamed(db, name)
    .select('holdings.id')
    .where(holdingVisibleTo(user, 'holdings.id'))
    .limit(sql.lit(MAX_HOLDINGS_NAMED + 1))
    .execute();
  return holdings.length > MAX_HOLDINGS_NAMED ? null : holdings.map(({ id }) => id);
}

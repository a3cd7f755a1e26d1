import { sql } from 'kysely';
import { holdingVisibleTo, lotNumberIs, ownerNameMatches } from '#server/features/buildings/index.js';
import { invitedAddressesOf } from '#server/features/users/index.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/** A search of the whole firm stops here, so that a common name costs the same in a firm of any size. */
export const MAX_HOLDINGS_NAMED = 200;

/**
 * What shows that two holdings of one name have one owner: their accounts, or else the addresses invited to them. A
 * name alone proves nothing, so a holding with neither stands alone.
 */
export const OWNER_IDENTITY = sql`coalesce(
  (select string_agg(user_id::text, ' ' order by user_id) from holding_owners where holding_id = holdings.id),
  ${invitedAddressesOf(sql.ref('holdings.id'))},
  holdings.id::text)`;

/**
 * The holdings in one building that have the same owner as this one, which is among them.
 * @param {string} holdingId
 * @returns {RawBuilder<string[]>}
 */
export const holdingsOfSameOwner = (holdingId) => sql`array(
  with named as materialized (
    select lots.building_id, holdings.owner_name, ${OWNER_IDENTITY} as identity
    from holdings join lots on lots.id = holdings.lot_id where holdings.id = ${holdingId})
  select holdings.id from lots join holdings on holdings.lot_id = lots.id
  where lots.building_id = (select building_id from named) and holdings.owner_name = (select owner_name from named)
    and ${OWNER_IDENTITY} = (select identity from named))`;

/**
 * A building's holdings, past and present, by lot number or owner's name.
 * @param {Expression<unknown>} buildingId
 * @param {string} text
 * @returns {RawBuilder<string[]>}
 */
export const holdingsMatchingIn = (buildingId, text) => sql`array(
  select holdings.id from lots join holdings on holdings.lot_id = lots.id
  where lots.building_id = ${buildingId} and (${lotNumberIs(text)} or ${ownerNameMatches(text)}))`;

/**
 * The holdings of any building whose owner has this name, sellers included. Null when there are too many.
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} name
 */
export async function findHoldingsNamed(db, user, name) {
  const holdings = await db
    .selectFrom('holdings')
    .select('id')
    .where(ownerNameMatches(name))
    .where(holdingVisibleTo(user, 'holdings.id'))
    .limit(sql.lit(MAX_HOLDINGS_NAMED + 1))
    .execute();
  return holdings.length > MAX_HOLDINGS_NAMED ? null : holdings.map(({ id }) => id);
}

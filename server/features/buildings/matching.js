import { sql } from 'kysely';
import { OWNER_NAME } from './owners/queries.js';

/** @import { Expression, SqlBool } from 'kysely' */

// Each expression here is that of an index in the migrations, and must stay so.

/**
 * True when each of the words starts a word of the text.
 * @param {Expression<unknown>} text
 * @param {string} words
 * @returns {Expression<SqlBool>}
 */
export const hasWords = (text, words) => sql`search_words(${text}) @@ search_query(${words})`;

/** @param {Expression<unknown>} text */
const matcher = (text) => (/** @type {string} */ words) => hasWords(text, words);

export const buildingMatches = matcher(sql`buildings.name || ' ' || buildings.address`);
/** For holdings that are already few, such as one building's. */
export const ownerNameMatches = matcher(OWNER_NAME);
export const accountMatches = matcher(sql`users.display_name || ' ' || split_part(users.email, '@', 1)`);

/**
 * The whole firm's holdings, past and present, whose owner has this name.
 * @param {import('#server/db/database.js').Db} db
 * @param {string} words
 */
export const selectHoldingsNamed = (db, words) =>
  db
    .selectFrom('ownerAccounts')
    .innerJoin('holdings', 'holdings.ownerAccountId', 'ownerAccounts.id')
    .where(hasWords(sql`owner_accounts.name`, words));

/**
 * An address is not searched by its words, since "com" would match nearly everyone.
 * @param {string} column
 * @param {string} start
 * @returns {Expression<SqlBool>}
 */
export const startsWith = (column, start) =>
  sql`${sql.ref(column)} ~>=~ ${start} and ${sql.ref(column)} ~<~ ${`${start}\uffff`}`;

/** @param {Expression<unknown>} number */
const comparable = (number) => sql`ltrim(lower(replace(${number}, ' ', '')), '0')`;

/**
 * @param {string} number
 * @returns {Expression<SqlBool>}
 */
export const lotNumberIs = (number) => sql`${comparable(sql`lots.number`)} = ${comparable(sql`${number}`)}`;

export const EMAIL_ORDER = sql`users.email using ~<~`;
export const LOT_NUMBER_ORDER = comparable(sql`lots.number`);
export const BUILDING_ORDER = sql`fold_text(buildings.name)`;

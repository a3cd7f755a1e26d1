import { sql } from 'kysely';

/**
 * A timestamp as `Date.toJSON()` writes it, for JSON that is built in SQL.
 * @param {string} column
 */
export const instantJson = (column) =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

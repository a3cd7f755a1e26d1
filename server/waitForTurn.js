import { sql } from 'kysely';

/**
 * Transactions that give the same name go one at a time, in whichever process. For when there is no row to lock yet.
 * @param {import('./db/database.js').Db} trx
 * @param {string} name
 */
export const waitForTurn = (trx, name) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);

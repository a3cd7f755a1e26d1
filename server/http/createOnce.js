import { sql } from 'kysely';
import { waitForTurn } from '#server/waitForTurn.js';
import { ApiError } from './errors.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Tables } from '#server/db/tables/index.js' */

/**
 * Call it first in the transaction of a create. It waits for any other request with the same id, so that a double tap
 * or a retry makes one record.
 * @param {Db} trx
 * @param {{ table: keyof Tables, creatorColumn: string, id: string, userId: string }} record
 * @returns {Promise<boolean>} True when this user has already created it. Someone else's id is refused.
 */
export async function isAlreadyCreated(trx, { table, creatorColumn, id, userId }) {
  await waitForTurn(trx, id.toLowerCase());
  /** @type {import('kysely').RawBuilder<{ creator: string | null }>} */
  const findCreator = sql`select ${sql.ref(creatorColumn)} as creator from ${sql.table(table)} where id = ${id}`;
  const { rows } = await findCreator.execute(trx);
  if (rows.length === 0) return false;
  if (rows[0].creator !== userId) throw new ApiError(409, 'id_taken', 'This id is already in use.');
  return true;
}

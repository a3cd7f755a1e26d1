import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import isPlainObject from 'lodash/isPlainObject.js';
import { ID_PATTERN } from '#domain/schemas/common.js';
import { waitForTurn } from '#server/waitForTurn.js';
import { ApiError, Conflict } from './errors.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Tables } from '#server/db/tables/index.js' */

/**
 * @typedef {object} Creation
 * @property {keyof Tables} table
 * @property {string} [creatorColumn] Says whose a record is when its creation was not kept, as in release 1.0.0.
 * @property {string} id
 * @property {string} userId
 * @property {object} content All that was asked for, the ids in the path included. Sort a list whose order is free.
 * @property {() => Promise<object>} read Gives the route's reply for the record, through the same transaction.
 */

const ID = new RegExp(ID_PATTERN);

export const idTaken = () => new ApiError(409, 'id_taken', 'This id is already in use.');

/**
 * The order of fields, the case of an id and the way of saying "none" are not content.
 * @param {string} _name
 * @param {any} value
 */
function canonical(_name, value) {
  if (value === null || value === '') return undefined;
  if (typeof value === 'string' && ID.test(value)) return value.toLowerCase();
  return isPlainObject(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value;
}

/**
 * Call it first in the transaction of a create. It waits for any other request with the same id, so that a double tap
 * or a retry makes one record.
 * @param {Db} trx
 * @param {Creation} creation
 * @returns {Promise<boolean>} True when this user has already created it. Other content is refused, with the record
 *   that was saved, and so is someone else's id.
 */
export async function isAlreadyCreated(trx, { table: tableName, creatorColumn, id, userId, content, read }) {
  await waitForTurn(trx, id.toLowerCase());
  const digest = createHash('sha256')
    .update(JSON.stringify([id, content], canonical))
    .digest('base64url');
  /** @type {import('kysely').RawBuilder<{ creator: string | null, digest: string | null }>} */
  const findFirst = sql`
    select coalesce(creations.user_id, ${creatorColumn ? sql.ref(`record.${creatorColumn}`) : userId}) as creator, digest
    from ${sql.table(tableName)} as record
    left join creations on table_name = ${tableName} and creations.id = record.id
    where record.id = ${id}`;
  const [first] = (await findFirst.execute(trx)).rows;

  if (!first) {
    await trx
      .insertInto('creations')
      .values({ tableName, id, userId, digest })
      // The id of a deleted record is free again.
      .onConflict((conflict) => conflict.columns(['tableName', 'id']).doUpdateSet({ userId, digest }))
      .execute();
    return false;
  }
  if (first.creator !== userId) throw idTaken();
  if (first.digest === null || first.digest === digest) return true;
  throw new Conflict('already_saved', 'This id was already saved, with other content.', { saved: await read() });
}

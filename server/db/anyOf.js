import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';

/**
 * For `.where(column, '=', anyOf(values))`: one parameter however long the list, which may also be empty.
 * @template Value
 * @param {readonly Value[]} values
 * @returns {import('kysely').RawBuilder<Value>}
 */
export const anyOf = (values) => sql`any(${values})`;

const IDS_AT_ONCE = 250;

/**
 * Reads the rows of a long list in short queries, since the embedded database answers nobody else during one.
 * @template Row
 * @param {string[]} ids
 * @param {(some: string[]) => Promise<Iterable<Row>>} read
 */
export async function readByIds(ids, read) {
  /** @type {Row[]} */
  const rows = [];
  for (const [index, some] of chunk(ids, IDS_AT_ONCE).entries()) {
    if (index > 0) await letRequestsIn();
    for (const row of await read(some)) rows.push(row);
  }
  return rows;
}

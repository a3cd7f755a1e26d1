import { stringify } from 'node:querystring';
import { sql } from 'kysely';
import { DEFAULT_PAGE_SIZE } from '#domain/schemas/common.js';
import { invalidFields } from './errors.js';

/** @import { Expression, SelectQueryBuilder } from 'kysely' */

const DATA_EXCEPTION = '22';
const badCursor = () => invalidFields({ cursor: 'invalid' });

/**
 * @param {string} cursor
 * @param {number} length
 */
function readCursor(cursor, length) {
  const values = new URLSearchParams(Buffer.from(cursor, 'base64url').toString()).getAll('k');
  if (values.length !== length) throw badCursor();
  return values;
}

/** @param {string[]} values */
const writeCursor = (values) => Buffer.from(stringify({ k: values })).toString('base64url');

/**
 * One page of a list, found by its sort key so that a late page costs the same as the first.
 * @template Tables
 * @template {keyof Tables} From
 * @template Row
 * @param {SelectQueryBuilder<Tables, From, Row>} query With no order or limit of its own.
 * @param {{ cursor?: string, limit?: number }} page The request's query string.
 * @param {{ by: (string | Expression<unknown>)[], direction?: 'asc' | 'desc' }} order `by` holds no null and ends in
 *   a unique column.
 * @returns {Promise<{ items: Row[], next: string | null }>}
 */
export async function paginate(query, { cursor, limit = DEFAULT_PAGE_SIZE }, { by, direction = 'asc' }) {
  const key = by.map((column) => (typeof column === 'string' ? sql.ref(column) : column));
  // As text, since a `Date` would lose the microseconds.
  const keyAsText = sql`array[${sql.join(key.map((column) => sql`(${column})::text`))}]`.as('pageKey');
  let pageQuery = query.select(keyAsText).limit(sql.lit(limit + 1));
  for (const column of key) pageQuery = pageQuery.orderBy(column, direction);
  if (cursor) {
    const after = readCursor(cursor, key.length);
    pageQuery = pageQuery.where(sql`(${sql.join(key)})`, direction === 'asc' ? '>' : '<', sql`(${sql.join(after)})`);
  }

  const rows = /** @type {(Row & { pageKey: string[] })[]} */ (
    await pageQuery.execute().catch((error) => {
      throw cursor && error.code?.startsWith(DATA_EXCEPTION) ? badCursor() : error;
    })
  );
  return {
    items: rows.slice(0, limit).map(({ pageKey, ...item }) => /** @type {Row} */ (item)),
    next: rows.length > limit ? writeCursor(rows[limit - 1].pageKey) : null,
  };
}

import { pipeline } from 'node:stream';
import { stringify } from 'csv-stringify';
import { sendFile } from '#server/http/files.js';
import { paginate } from '#server/http/paging.js';

/** @import { FastifyReply } from 'fastify' */
/** @import { SelectQueryBuilder } from 'kysely' */

export const ROWS_PER_QUERY = 2000;

/** French Excel reads UTF-8 only after a byte-order mark, and splits on semicolons. */
const FRENCH_EXCEL = /** @type {const} */ ({
  bom: true,
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
});

/** @param {number} cents Zero or more: a minus sign would be escaped as the start of a formula. */
export const moneyCell = (cents) => `${Math.trunc(cents / 100)},${String(cents % 100).padStart(2, '0')}`;

/** @param {string | null} date YYYY-MM-DD */
export const dateCell = (date) => date?.split('-').reverse().join('/');

/**
 * Every row of a query, a page at a time, so that an export holds neither memory nor a connection.
 * @template Tables
 * @template {keyof Tables} From
 * @template Row
 * @param {SelectQueryBuilder<Tables, From, Row>} query
 * @param {Parameters<typeof paginate>[2]['by']} by
 */
export async function* readAll(query, by) {
  /** @type {string | undefined} */
  let cursor;
  do {
    const { items, next } = await paginate(query, { cursor, limit: ROWS_PER_QUERY }, { by });
    yield* items;
    cursor = next ?? undefined;
  } while (cursor);
}

/**
 * A failure destroys the stream, on which Fastify logs it and cuts the download short.
 * @param {AsyncIterable<unknown[]> | Iterable<unknown[]>} rows
 */
export const streamSpreadsheet = (rows) => pipeline(rows, stringify(FRENCH_EXCEL), () => {});

/** @param {FastifyReply} reply @param {string} name @param {AsyncIterable<unknown[]>} rows */
export const sendSpreadsheet = (reply, name, rows) =>
  sendFile(reply, { body: streamSpreadsheet(rows), fileName: `${name}.csv`, contentType: 'text/csv; charset=utf-8' });

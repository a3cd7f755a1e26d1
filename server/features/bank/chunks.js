import { setImmediate as letRequestsIn, setTimeout as sleep } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { paginate } from '#server/http/paging.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @template Result
 * @param {Portal} portal
 * @param {string} buildingId
 * @param {(trx: Db) => Promise<Result>} work
 */
export const underLock = (portal, buildingId, work) =>
  portal.db.transaction().execute(async (trx) => {
    await requireBuilding(trx, buildingId, { lock: true });
    return work(trx);
  });

/** What moves money costs about a millisecond a line. */
const LINES_AT_ONCE = 50;
/** Long enough for a waiting request's queries to pass together, rather than each behind another transaction. */
const PAUSE_MS = 15;

/**
 * Works in short transactions, since the embedded database answers nobody else during one.
 * @template Item, Result
 * @param {Portal} portal
 * @param {string} buildingId
 * @param {Item[]} items
 * @param {(trx: Db, some: Item[]) => Promise<Result>} work
 */
export async function inChunks(portal, buildingId, items, work) {
  const results = [];
  for (const some of chunk(items, LINES_AT_ONCE)) {
    if (results.length > 0) await sleep(PAUSE_MS);
    results.push(await underLock(portal, buildingId, (trx) => work(trx, some)));
  }
  return results;
}

const ROWS_AT_ONCE = 500;

/**
 * Reads a long list in short queries, for the same reason.
 * @template Tables
 * @template {keyof Tables} From
 * @template Row
 * @param {import('kysely').SelectQueryBuilder<Tables, From, Row>} query
 * @param {string[]} by Ends in a unique column.
 * @param {number} [limit]
 */
export async function readInPages(query, by, limit = Infinity) {
  /** @type {Row[]} */
  const rows = [];
  /** @type {string | undefined} */
  let cursor;
  do {
    const page = await paginate(query, { cursor, limit: Math.min(ROWS_AT_ONCE, limit - rows.length) }, { by });
    rows.push(...page.items);
    cursor = page.next ?? undefined;
    await letRequestsIn();
  } while (cursor && rows.length < limit);
  return rows;
}

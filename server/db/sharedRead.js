import DataLoader from 'dataloader';
import { sql } from 'kysely';
import pLimit from 'p-limit';

/** @import { RawBuilder } from 'kysely' */

const KEYS = Symbol('keys');
const NOW = Symbol('now');
/** Small enough that the database works on one group while the server answers another. */
const KEYS_PER_QUERY = 8;
const QUERIES_AT_ONCE = 2;

/**
 * For the reads behind nearly every request, whose cost is mostly the trip to the database: requests that arrive
 * together, or while the database is busy with others, share one statement. Nothing is cached, so each still reads what
 * was true after it came.
 * @template Row
 * @param {{ db: import('./database.js').Db, now: () => Date }} portal
 * @param {(key: RawBuilder<string>, now: RawBuilder<Date>) => RawBuilder<Row>} selectOne At most one row for a key.
 * @returns {(key: string) => Promise<Row | undefined>}
 */
export function createSharedRead({ db, now }, selectOne) {
  // The inner select hides the number of keys from the planner, which would otherwise plan anew each time.
  /** @type {RawBuilder<Row & { key: string }>} */
  const selectMany = sql`
    select wanted.key, found.* from unnest((select ${KEYS}::text[])) as wanted (key),
    lateral (${selectOne(sql`wanted.key`, sql`${NOW}`)} limit 1) as found`;
  const compiled = selectMany.compile(db);

  /** @param {readonly string[]} keys */
  async function readMany(keys) {
    const parameters = compiled.parameters.map((value) => (value === KEYS ? keys : value === NOW ? now() : value));
    const { rows } = await db.executeQuery({ ...compiled, parameters });
    return keys.map((key) => rows.find((row) => row.key === key));
  }

  const inTurn = pLimit(QUERIES_AT_ONCE);
  /** @type {Promise<unknown>} */
  let latestRead;
  /** @param {() => void} startRead Closes a group, which takes keys until then. */
  function readGroup(startRead) {
    startRead();
    return Promise.allSettled([latestRead]);
  }

  const loader = new DataLoader((/** @type {readonly string[]} */ keys) => (latestRead = readMany(keys)), {
    cache: false,
    maxBatchSize: KEYS_PER_QUERY,
    batchScheduleFn: (startRead) => setImmediate(() => inTurn(readGroup, startRead)),
  });
  return (key) => loader.load(key);
}

import DataLoader from 'dataloader';
import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */

const KEYS = Symbol('keys');
const NOW = Symbol('now');
/** Small enough that the database works on one group while the server answers another. */
const KEYS_PER_QUERY = 8;

/**
 * For the reads behind nearly every request, whose cost is mostly the trip to the database: requests that arrive in the
 * same turn of the event loop share one statement. Nothing is cached, so each still reads what was true after it came.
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

  const loader = new DataLoader(readMany, {
    cache: false,
    maxBatchSize: KEYS_PER_QUERY,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}

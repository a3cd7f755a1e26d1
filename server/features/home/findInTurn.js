import { sql } from 'kysely';

/** @typedef {import('kysely').SelectQueryBuilder<any, any, { id: string }>} Way */

/**
 * The rows found, each with the rank of its best way. Each way stops at a handful of rows found through an index, and
 * none is tried once those before it have filled the page, so a search costs about the same in a firm of any size.
 * @param {Way[]} ways Best first.
 * @param {number} pageSize
 * @returns {import('kysely').RawBuilder<{ id: string, rank: number }>}
 */
export function findInTurn(ways, pageSize) {
  const candidates = ways.reduce(
    (earlier, way, rank) => sql`(
      with earlier as ${earlier}
      select * from earlier
      union all
      select id, ${sql.lit(rank)} from ${way.limit(sql.lit(pageSize + 1))} as way
      where (select count(distinct id) from earlier) <= ${sql.lit(pageSize)})`,
    sql`(select null::uuid as id, 0 as rank where false)`,
  );
  return sql`(select id, min(rank) as rank from ${candidates} as candidates group by id)`;
}

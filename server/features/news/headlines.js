import { sql } from 'kysely';
import { MAX_HEADLINES } from '#domain/property/news.js';

/** @import { Expression } from 'kysely' */

/**
 * An array of what matters today in these buildings, as JSON that was written beforehand. The latest comes first.
 * @param {Expression<unknown>} buildingIds An array.
 * @param {Expression<unknown>} today
 */
export const headlinesOf = (buildingIds, today) => sql`array(
  select headline from announcement_buildings
  where building_id = any(${buildingIds}) and shown_until >= ${today}
  order by published_at desc limit ${sql.lit(MAX_HEADLINES)})`;

/**
 * Writes what Home reads. Call it whenever an announcement is saved.
 * @param {import('#server/db/database.js').Db} trx
 * @param {Expression<unknown>} places A subquery that gives `(announcement_id, building_id)`.
 */
export const writeHeadlines = (trx, places) =>
  sql`
    insert into announcement_buildings (announcement_id, building_id, published_at, shown_until, headline)
    select id, building_id, published_at, shown_until, json_strip_nulls(json_build_object(
      'id', id, 'buildingId', building_id, 'title', title, 'startsOn', starts_on, 'endsOn', ends_on,
      'shownUntil', shown_until))
    from ${places} as places (announcement_id, building_id) join announcements on announcements.id = announcement_id
    on conflict (announcement_id, building_id)
      do update set shown_until = excluded.shown_until, headline = excluded.headline`.execute(trx);

import { sql } from 'kysely';
import { MEETING_DURATION_MS } from '#domain/meetings.js';
import { instantJson } from '#server/db/instantJson.js';

/** @import { Expression, RawBuilder } from 'kysely' */

/**
 * Meetings that start after this instant are not over yet.
 * @param {Date | Expression<unknown>} now
 * @returns {RawBuilder<Date>}
 */
export const upcomingAfter = (now) => sql`(${now}::timestamptz - interval ${sql.lit(`${MEETING_DURATION_MS} ms`)})`;

/**
 * A subquery that gives a building's next meeting, if it has one: `starts_at`, and `meeting` as JSON.
 * @param {Expression<unknown>} buildingId
 * @param {Expression<unknown>} now
 */
export const nextMeetingOf = (buildingId, now) => sql`(
  select starts_at, json_build_object(
    'id', id, 'buildingId', building_id, 'kind', kind, 'location', location, 'startsAt', ${instantJson('starts_at')}
  ) as meeting
  from meetings
  where meetings.building_id = ${buildingId} and starts_at > ${upcomingAfter(now)} and cancelled_at is null
  order by starts_at limit 1
)`;

import { sql } from 'kysely';
import { MEETING_DURATION_MS } from '../../../domain/meetings.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Meeting } from '../../../domain/schemas/meetings.js' */

/**
 * Meetings that start after this instant are not over yet.
 * @param {Date | Expression<unknown>} now
 * @returns {RawBuilder<Date>}
 */
export const upcomingAfter = (now) => sql`(${now}::timestamptz - interval ${sql.lit(`${MEETING_DURATION_MS} ms`)})`;

/**
 * @param {Expression<unknown>} buildingIds A uuid array.
 * @param {Date | Expression<unknown>} now
 * @returns {RawBuilder<Pick<Meeting, 'id' | 'buildingId' | 'kind' | 'startsAt' | 'location'> | null>}
 */
export const nextMeetingOf = (buildingIds, now) => sql`(
  select json_build_object(
    'id', next.id, 'buildingId', next.building_id, 'kind', next.kind, 'location', next.location,
    'startsAt', to_char(next.starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  -- One probe a building: left to itself, the planner may walk the whole firm's meetings by date.
  from unnest(${buildingIds}) as building (id)
  cross join lateral (
    select * from meetings
    where meetings.building_id = building.id and meetings.starts_at > ${upcomingAfter(now)}
      and meetings.cancelled_at is null
    order by meetings.starts_at limit 1
  ) as next
  order by next.starts_at, next.id limit 1
)`;

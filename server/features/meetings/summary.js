import { sql } from 'kysely';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { MEETING_DURATION_MS } from '#domain/meetings.js';
import { NEAR_MEETING_DAYS } from '#domain/property/desk.js';
import { instantJson } from '#server/db/instantJson.js';
import { isNotArchived } from '#server/features/buildings/index.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/**
 * Meetings that start after this instant are not over yet.
 * @param {Date | Expression<unknown>} now
 * @returns {RawBuilder<Date>}
 */
export const upcomingAfter = (now) => sql`(${now}::timestamptz - interval ${sql.lit(`${MEETING_DURATION_MS} ms`)})`;

/** @param {Date} now @returns {RawBuilder<boolean>} */
export const isNearMeeting = (now) => sql`(
  meetings.cancelled_at is null and meetings.starts_at > ${upcomingAfter(now)}
  and meetings.starts_at < ${parisInstant(addDays(parisDateOf(now), NEAR_MEETING_DAYS + 1), '00:00')})`;

/** @param {import('#server/portal.js').Portal} portal @param {Scope} inScope */
export async function countMeetingsNear({ db, now }, inScope) {
  const { count } = await db
    .selectFrom('meetings')
    .select((eb) => eb.fn.countAll().as('count'))
    .where(isNearMeeting(now()))
    .where(isNotArchived('meetings.buildingId'))
    .where(inScope('meetings.buildingId'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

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

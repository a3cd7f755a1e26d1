// Who is in charge of what. Alerts and queues both ask `isInChargeOf`, so they cannot disagree.
import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';

/** @import { Expression, RawBuilder, SqlBool } from 'kysely' */
/** @import { Portal } from '#server/portal.js' */

/**
 * A row `(user_id, acting_id)` for each member of staff whose work someone does today: their own while they are
 * present, and otherwise the first stand-in, or stand-in's stand-in, who is. A circle of absent people has no row.
 * @param {string} today
 */
export const selectActing = (today) => sql`(
  with recursive away as (select user_id, stand_in_id from absences where ${today}::date between starts_on and ends_on),
  acting (user_id, acting_id) as (
    select id, id from users where role = 'staff' and id not in (select user_id from away)
    union
    select away.user_id, acting_id from away join acting on acting.user_id = away.stand_in_id)
  select * from acting)`;

// Each is one JSON object, from an id to who acts for it, so that it is worked out once however many rows are tested.
const byColleague = (/** @type {string} */ today) =>
  sql`(select jsonb_object_agg(user_id, acting_id) from ${selectActing(today)} as acting)`;
const byBuilding = (/** @type {string} */ today) => sql`(
  select jsonb_object_agg(building_id, acting_ids) from (
    select building_id, jsonb_agg(acting_id) as acting_ids
    from building_managers join ${selectActing(today)} as acting using (user_id) group by building_id
  ) as managed)`;

/**
 * Work is for whoever acts for its assignee, else for those who act for its building's managers, else for everyone.
 * @param {Expression<unknown>} userId
 * @param {string} today
 * @param {{ buildingId: Expression<unknown>, assigneeId?: Expression<unknown> }} work Either may be null.
 * @returns {RawBuilder<SqlBool>}
 */
function isInChargeOf(userId, today, { buildingId, assigneeId }) {
  /** @param {Expression<unknown>} acting @param {Expression<unknown>} id */
  const actsFor = (acting, id) => sql`jsonb_exists(${acting} -> ${id}::uuid::text, ${userId}::uuid::text)`;
  const asAssignee = assigneeId ? actsFor(byColleague(today), assigneeId) : sql`null`;
  return sql`coalesce(${asAssignee}, ${actsFor(byBuilding(today), buildingId)}, true)`;
}

/**
 * The audience of an alert.
 * @param {Pick<Portal, 'now'>} portal
 * @param {string | null} buildingId
 * @param {string | null} [assigneeId]
 */
export const staffInChargeOf = ({ now }, buildingId, assigneeId) => ({
  staff: isInChargeOf(sql.ref('users.id'), parisDateOf(now()), {
    buildingId: sql.val(buildingId),
    assigneeId: assigneeId ? sql.val(assigneeId) : undefined,
  }),
});

/**
 * The filter of a queue, given the column that holds a row's building.
 * @typedef {(buildingColumn: string, assigneeId?: Expression<unknown>) => RawBuilder<SqlBool>} Scope
 */

/** @type {Scope} */
export const WHOLE_FIRM = () => sql`true`;

/**
 * @param {Pick<Portal, 'now'>} portal
 * @param {import('#server/features/buildings/lots/ownership.js').Viewer} user
 * @param {{ scope?: 'mine' | 'all' }} query
 * @returns {Scope}
 */
export function scopeOf({ now }, user, { scope }) {
  if (scope !== 'mine' || user.role !== 'staff') return WHOLE_FIRM;
  const today = parisDateOf(now());
  return (column, assigneeId) => isInChargeOf(sql.val(user.id), today, { buildingId: sql.ref(column), assigneeId });
}

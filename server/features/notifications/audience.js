import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */

/**
 * `dues` gives each owner one notice for all their calls, with their own total and link.
 * @typedef {import('kysely').Expression<{
 *   ownerAccountId: string, holdingId: string | null, buildingId: string, callId: string | null, amountCents: number,
 * }>} Dues A subquery.
 * @typedef {(callId: RawBuilder<unknown>, userId: RawBuilder<unknown>) => RawBuilder<number>} Covered For a notice that
 *   asks for money: how much of a call this person need not pay.
 * @typedef {{ targetType: 'announcement' | 'building' | 'document' | 'documentGroup' | 'documentRequest' | 'incident' | 'sharedIncident', targetId: string }} Target
 * @typedef {{ userId: string, holdingId: string | null, targetId?: string, params?: object }} Person An owner, with the
 *   holding that entitles them, and what their notice has of its own.
 * @typedef {{ holdingIds: string[] } | { buildingId: string } | { userIds: string[] } | { people: Person[] } | { staff: true | RawBuilder<unknown> } | { dues: Dues, covered?: Covered } | { toldOf: Target }} Audience
 *   `staff` is all of them, or a condition on `users`.
 */

const sameForAll = sql`null::uuid as target_id, '{}'::jsonb as params`;

/**
 * One row `(user_id, holding_id, target_id, params)` for each person in the audience.
 * Rows are locked as the foreign keys would lock them, so that someone who is being removed at
 * this moment is skipped instead of failing the caller's transaction.
 * @param {Audience} to
 */
export function selectAudience(to) {
  if ('dues' in to) return selectDebtors(to.dues, to.covered);
  if ('toldOf' in to) return selectTold(to.toldOf);
  if ('people' in to) return selectPeople(to.people);
  if ('holdingIds' in to) return selectOwners(sql`${to.holdingIds}::uuid[]`);
  if ('buildingId' in to) {
    return selectOwners(sql`array(
      select holdings.id from lots join holdings on holdings.lot_id = lots.id
      where lots.building_id = ${to.buildingId} and holdings.ended_on is null
    )`);
  }
  return sql`
    select id as user_id, null::uuid as holding_id, ${sameForAll} from users
    where ${'userIds' in to ? sql`id = any(${to.userIds}::uuid[])` : sql`role = 'staff' and ${to.staff}`}
    for key share`;
}

/** Those who have a notice of it. @param {Target} target */
function selectTold({ targetType, targetId }) {
  return sql`
    select distinct on (user_id) user_id, holding_id, ${sameForAll}
    from (
      select user_id, holding_id from notifications
      where target_type = ${sql.lit(targetType)} and target_id = ${targetId}
    ) as told
    where holding_id is null or exists (
      select from holding_owners where (holding_id, user_id) = (told.holding_id, told.user_id) for key share
    )`;
}

/** @param {Person[]} people */
function selectPeople(people) {
  return sql`
    select distinct on (user_id) user_id, holding_id, "targetId" as target_id, coalesce(params, '{}') as params
    from (
      select user_id, holding_id, "targetId", params from holding_owners
      join jsonb_to_recordset(${JSON.stringify(people)}::jsonb)
        as given ("userId" uuid, "holdingId" uuid, "targetId" uuid, params jsonb)
        on (holding_id, user_id) = ("holdingId", "userId")
      for key share of holding_owners
    ) as owners`;
}

/** @param {RawBuilder<unknown>} holdingIds */
function selectOwners(holdingIds) {
  return sql`
    select distinct on (user_id) user_id, holding_id, ${sameForAll}
    from (
      select user_id, holding_id from holding_owners where holding_id = any(${holdingIds}) for key share
    ) as owners`;
}

/**
 * Several calls get an id as a group, by which the notice opens them all.
 * @param {Dues} dues
 * @param {Covered} [covered]
 */
function selectDebtors(dues, covered = () => sql`0`) {
  return sql`
    select
      user_id,
      (array_agg(holding_id order by amount_cents desc, call_id))[1] as holding_id,
      case count(distinct call_id) when 0 then null when 1 then max(call_id::text)::uuid else gen_random_uuid() end
        as target_id,
      jsonb_build_object(
        'count', greatest(count(distinct call_id), 1), 'amountCents', sum(amount_cents),
        'coveredCents', coalesce(sum(${covered(sql.ref('owed.callId'), sql.ref('owed.userId'))}), 0),
        'callIds', coalesce(jsonb_agg(distinct call_id) filter (where call_id is not null), '[]'),
        'buildingName', string_agg(distinct buildings.name, ', ')
      ) as params
    from ${debtorsOf(dues)} as owed join buildings on buildings.id = owed.building_id
    group by user_id`;
}

/**
 * A row for each due and each person whom it concerns: those on its holding, and the members of its account, who may
 * have sold the lot.
 * @param {Dues} dues
 */
export const debtorsOf = (dues) => sql`(
  with due as ${dues}
  select * from (
    select user_id, holding_id, call_id, building_id, amount_cents from due join holding_owners using (holding_id)
    for key share of holding_owners
  ) as on_holding
  union all
  select * from (
    select user_id, null::uuid, call_id, building_id, amount_cents from due join account_members using (owner_account_id)
    where not exists (select from holding_owners where (holding_id, user_id) = (due.holding_id, account_members.user_id))
    for key share of account_members
  ) as on_account)`;

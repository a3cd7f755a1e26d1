import { sql } from 'kysely';

/**
 * Notices of calls gain their building and the calls that they cover, so that they open them all and follow a withdrawal.
 * @param {import('kysely').Kysely<unknown>} db
 */
export async function up(db) {
  await sql`
    with covered as (
      select
        notifications.id,
        jsonb_agg(calls.id) as call_ids,
        string_agg(distinct buildings.name, ', ') as building_name,
        bool_or(calls.status = 'cancelled') as has_withdrawn,
        count(*) filter (where calls.status not in ('paid', 'cancelled')) as unpaid_count,
        sum(calls.amount_cents) filter (where calls.status not in ('paid', 'cancelled')) as unpaid_cents
      from notifications
      join calls as target on target.id = notifications.target_id
      cross join lateral (
        select target.id
        union
        select calls.id from holding_owners join calls using (holding_id)
        where holding_owners.user_id = notifications.user_id and calls.due_date = target.due_date
          and (notifications.params ->> 'count')::int > 1
          and case notifications.kind
            when 'callIssued' then calls.batch_id = target.batch_id
            else calls.created_at <= notifications.created_at
              and coalesce(calls.paid_at, calls.withdrawn_at, 'infinity') >= notifications.created_at
          end
      ) as told
      join calls on calls.id = told.id
      join buildings on buildings.id = calls.building_id
      where notifications.kind in ('callIssued', 'callReminder')
      group by notifications.id
    )
    update notifications set
      target_type = case when call_ids -> 1 is null then 'call' else 'callGroup' end,
      target_id = case when call_ids -> 1 is null then target_id else notifications.id end,
      params = params || jsonb_build_object('callIds', call_ids, 'buildingName', building_name) || case
        when not has_withdrawn then '{}'::jsonb
        when unpaid_count = 0 then '{"status": "withdrawn"}'::jsonb
        else jsonb_build_object('count', unpaid_count, 'amountCents', unpaid_cents)
      end
    from covered where covered.id = notifications.id`.execute(db);
}

import { sql } from 'kysely';
import { PARIS } from '#domain/dates.js';
import { accountsOfMember, holdingsOwnedBy, lotFields, seatGrantsOf } from '#server/features/buildings/index.js';
import { openRequestCountOf } from '#server/features/documents/index.js';
import { openIncidentCountOf } from '#server/features/incidents/index.js';
import { nextMeetingOf } from '#server/features/meetings/index.js';
import { balanceOfHolding, selectOwnStandings } from '#server/features/money/index.js';
import { headlinesOf } from '#server/features/news/index.js';
import { unreadCountOf } from '#server/features/notifications/index.js';
import { userJson } from '#server/features/users/index.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { PortalFacts } from '#domain/schemas/users.js' */

const holdingId = sql.ref('holdings.id');
const today = sql`own.today`;
const owner = { id: sql.ref('users.id'), holdingIds: sql`own.holding_ids`, accountIds: sql`own.account_ids` };

/**
 * Every right that opens records to a co-owner must be listed, since a device drops its copies only when one goes.
 * @param {RawBuilder<unknown>} userId
 */
const grantsOf = (userId) => sql`(own.holding_ids || own.account_ids)::text[] || ${seatGrantsOf(userId, today)}`;

/**
 * All of Home in one statement, as JSON text that the server passes on without parsing.
 * @param {RawBuilder<string>} userId
 * @param {RawBuilder<Date>} now
 * @param {PortalFacts} portalFacts
 * @returns {RawBuilder<{ home: string }>}
 */
export const selectHome = (userId, now, portalFacts) => sql`
  select json_build_object(
    'user', ${userJson},
    'portal', ${JSON.stringify(portalFacts)}::json,
    'lots', coalesce(owned.lots, '[]'),
    'grants', ${grantsOf(sql.ref('users.id'))},
    'balanceCents', coalesce(money.due_cents, 0),
    'processingCents', coalesce(money.processing_cents, 0),
    'nextDueDate', money.next_due_date,
    'accounts', coalesce(money.accounts, '[]'),
    'dueNowCents', coalesce(money.due_now_cents, 0),
    'hasStatement', own.account_ids <> '{}',
    'openRequests', coalesce(owned.requests, 0),
    'openIncidents', coalesce(owned.incidents, 0),
    'nextMeeting', owned.next_meeting,
    'news', ${headlinesOf(sql`owned.building_ids`, today)},
    'unreadNotifications', ${unreadCountOf(sql.ref('users.id'))}
  )::text as home
  from users, lateral (
    -- "offset 0" has each worked out once, however often it is used.
    select ${holdingsOwnedBy(sql.ref('users.id'))} as holding_ids, ${accountsOfMember(sql.ref('users.id'))} as account_ids,
      (${now}::timestamptz at time zone ${sql.lit(PARIS)})::date as today
    offset 0
  ) as own, lateral (
    select
      json_agg(
        json_build_object(
          ${lotFields}, 'balanceCents', balance.due_cents, 'processingCents', balance.processing_cents,
          'nextDueDate', balance.next_due_date, 'openRequests', open.requests, 'openIncidents', open.incidents,
          'nextMeeting', next.meeting
        )
        order by buildings.name, buildings.id, lots.position
      ) as lots,
      (array_agg(next.meeting order by next.starts_at))[1] as next_meeting,
      array_agg(lots.building_id) as building_ids,
      sum(open.requests) as requests,
      sum(open.incidents) as incidents
    from holdings
    join lots on lots.id = holdings.lot_id
    join buildings on buildings.id = lots.building_id
    cross join lateral ${balanceOfHolding(holdingId)} as balance
    left join lateral ${nextMeetingOf(sql.ref('lots.buildingId'), now)} as next on true
    -- "offset 0" stops the planner from counting once for the lot and again for the total.
    cross join lateral (
      select ${openRequestCountOf(holdingId)} as requests, ${openIncidentCountOf(holdingId)} as incidents offset 0
    ) as open
    where holdings.id = any(own.holding_ids)
  ) as owned, lateral (
    select
      json_agg(json_build_object(
        'ownerAccountId', owner_account_id, 'dueNowCents', due_now_cents, 'creditCents', credit_cents, 'calls', calls,
        'dueCents', due_cents, 'processingCents', processing_cents, 'nextDueDate', next_due_date
      )) as accounts,
      sum(due_now_cents) as due_now_cents,
      sum(due_cents) as due_cents,
      sum(processing_cents) as processing_cents,
      min(next_due_date) as next_due_date
    from ${selectOwnStandings(owner, today)} as standing
  ) as money
  where users.id = ${userId}::uuid`;

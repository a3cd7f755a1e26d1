import { sql } from 'kysely';
import { instantJson } from '#server/db/instantJson.js';
import { selectAccountsWithFigures } from '#server/features/money/index.js';
import { notFound } from '#server/http/errors.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { OwnerRecord, StaffOwner } from '#domain/schemas/owners/ownerRecord.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

const CHANGES_SHOWN = 20;

/** Of the `owner_accounts` row in scope, like those below. @type {RawBuilder<OwnerRecord['people']>} */
export const PEOPLE = sql`(
  select coalesce(json_agg(json_build_object(
    'name', name, 'capacity', capacity, 'email', email, 'phone', phone) order by position), '[]')
  from owner_people where owner_account_id = owner_accounts.id)`;

/** @type {RawBuilder<StaffOwner['lots']>} */
const LOTS = sql`(
  select coalesce(json_agg(json_build_object(
    'id', lots.id, 'holdingId', holdings.id, 'number', number, 'type', type, 'ownedSince', started_on, 'soldOn', ended_on,
    'hasTenants', ended_on is null and (select true from tenants where holding_id = holdings.id limit 1) is not null
  ) order by ended_on desc nulls first, position), '[]')
  from holdings join lots on lots.id = lot_id where owner_account_id = owner_accounts.id)`;

/** @type {RawBuilder<StaffOwner['users']>} */
const USERS = sql`(
  select coalesce(json_agg(json_build_object(
    'id', users.id, 'email', users.email, 'displayName', display_name, 'phone', users.phone, 'isMember', is_member,
    'lotNumbers', lot_numbers) order by display_name, users.id), '[]')
  from (
    select user_id, bool_or(number is null) as is_member, array_remove(array_agg(number order by position), null) as lot_numbers
    from (
      select user_id, number, position
      from holdings join holding_owners on holding_id = holdings.id join lots on lots.id = lot_id
      where owner_account_id = owner_accounts.id
      union all
      select user_id, null, null from account_members where owner_account_id = owner_accounts.id
    ) as rights group by user_id
  ) as access join users on users.id = user_id)`;

/** @type {RawBuilder<StaffOwner['changes']>} */
const CHANGES = sql`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'changedAt', ${instantJson('changedAt')}, 'isByStaff', is_by_staff, 'before', before, 'after', after,
    'changedByName', (select display_name from users where users.id = changed_by)) order by changed_at desc), '[]')
  from (
    select * from owner_changes where owner_account_id = owner_accounts.id
    order by changed_at desc limit ${sql.lit(CHANGES_SHOWN)}) as latest)`;

/**
 * The account that this one has become, through any number of merges.
 * @param {unknown} id A value, or a column named with its table.
 * @returns {RawBuilder<string>}
 */
export const survivorOf = (id) => sql`(
  with recursive chain as (
    select first.id, first.merged_into from owner_accounts as first where first.id = ${id}
    union all
    select next.* from chain,
      lateral (select id, merged_into from owner_accounts where id = chain.merged_into and id <> chain.id limit 1) as next)
  select id from chain where merged_into is null)`;

/**
 * An owner's record, for its members and for staff, who alone are given the notes, the history and who has access.
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export const getOwner = (portal, user, id) =>
  selectAccountsWithFigures(portal, user)
    .select(['addressee', 'ownerAccounts.address', 'email', 'phone', 'delivery', PEOPLE.as('people')])
    .$if(user.role === 'staff', (query) =>
      query.select(['notes', LOTS.as('lots'), USERS.as('users'), CHANGES.as('changes')]),
    )
    .where('ownerAccounts.id', '=', survivorOf(id))
    .executeTakeFirstOrThrow(() => notFound('owner account'));

import { sql } from 'kysely';
import { selectAccountsWithFigures } from '#server/features/money/index.js';
import { notFound } from '#server/http/errors.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { OwnerRecord, StaffOwner } from '#domain/schemas/ownerRecord.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @type {RawBuilder<OwnerRecord['people']>} */
const PEOPLE = sql`(
  select coalesce(json_agg(json_build_object(
    'name', name, 'capacity', capacity, 'email', email, 'phone', phone) order by position), '[]')
  from owner_people where owner_account_id = owner_accounts.id)`;

/** @type {RawBuilder<StaffOwner['lots']>} */
const LOTS = sql`(
  select coalesce(json_agg(json_build_object(
    'id', lots.id, 'holdingId', holdings.id, 'number', number, 'type', type, 'ownedSince', started_on, 'soldOn', ended_on,
    'hasTenants', ended_on is null and exists (select from tenants where holding_id = holdings.id)
  ) order by ended_on desc nulls first, position), '[]')
  from holdings join lots on lots.id = lot_id where owner_account_id = owner_accounts.id)`;

/**
 * The account that this one has become, through any number of merges.
 * @param {string} id
 * @returns {RawBuilder<string>}
 */
const survivorOf = (id) => sql`(
  with recursive chain as (
    select id, merged_into from owner_accounts where id = ${id}
    union select next.id, next.merged_into from chain join owner_accounts as next on next.id = chain.merged_into)
  select id from chain where merged_into is null)`;

/**
 * An owner's record, for its members and for staff, who alone are given the notes and the lots' history.
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export const getOwner = (portal, user, id) =>
  selectAccountsWithFigures(portal, user)
    .select(['addressee', 'ownerAccounts.address', 'email', 'phone', 'delivery', PEOPLE.as('people')])
    .$if(user.role === 'staff', (query) => query.select(['notes', LOTS.as('lots')]))
    .where('ownerAccounts.id', '=', survivorOf(id))
    .executeTakeFirstOrThrow(() => notFound('owner account'));

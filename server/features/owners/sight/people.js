import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/**
 * Someone who is signed in, or an address with pending invitations.
 * @typedef {object} Person
 * @property {string | null} userId
 * @property {string | null} invitationId The latest of an address.
 * @property {string} email
 * @property {string | null} name
 * @property {string[]} holdingIds All those that they have in the building.
 * @property {string[]} accountIds Those of which they are a member.
 */

/** @typedef {Awaited<ReturnType<typeof findLots>>[number]} Lot */

/**
 * The current lots of these accounts, with how much there is to see in each.
 * @param {Db} db
 * @param {string[]} accountIds
 */
export function findLots(db, accountIds) {
  /** @param {string} table @returns {RawBuilder<number>} */
  const countOf = (table) => sql`(select count(*) from ${sql.table(table)} where holding_id = holdings.id)`;
  return db
    .selectFrom('holdings')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select(['lots.id', 'number', 'holdings.id as holdingId', 'ownerAccountId', 'startedOn'])
    .select([countOf('tenants').as('tenantCount'), countOf('documents').as('documentCount')])
    .where('ownerAccountId', '=', anyOf(accountIds))
    .where('endedOn', 'is', null)
    .orderBy('position')
    .orderBy('lots.id')
    .execute();
}

/**
 * Waits for whatever is being added to these accounts' lots this instant, access included, and keeps the rest waiting.
 * The caller holds the building's lock.
 * @param {Db} trx
 * @param {string[]} accountIds
 */
export const lockLotsOf = (trx, accountIds) =>
  trx
    .selectFrom('holdings')
    .select('id')
    .where('ownerAccountId', '=', anyOf(accountIds))
    .orderBy('id')
    .forUpdate()
    .execute();

/**
 * Everyone who has, or is invited to, something of these accounts.
 * @param {Db} db
 * @param {{ buildingId: string, accountIds: string[], alsoUserIds?: string[] }} scope
 * @returns {Promise<Person[]>}
 */
export async function findPeople(db, { buildingId, accountIds, alsoUserIds = [] }) {
  /** @type {RawBuilder<Person>} */
  const query = sql`
    with held as (
      select holdings.id, owner_account_id = any(${accountIds}::uuid[]) as is_concerned
      from lots join holdings on lot_id = lots.id where building_id = ${buildingId} and ended_on is null
    )
    select id as user_id, null::uuid as invitation_id, email, display_name as name,
      array(select holding_id from holding_owners join held on held.id = holding_id where user_id = users.id) as holding_ids,
      array(select owner_account_id from account_members where user_id = users.id) as account_ids
    from users
    where role = 'coowner' and id = any(${alsoUserIds}::uuid[] || array(
      select user_id from holding_owners join held on held.id = holding_id where is_concerned
      union select user_id from account_members where owner_account_id = any(${accountIds}::uuid[])))
    union all
    select null, (array_agg(invitations.id order by created_at desc))[1], email, null, array_agg(holding_id), '{}'
    from held join invitation_holdings on holding_id = held.id join invitations on invitations.id = invitation_id
    where status = 'pending' group by email having bool_or(is_concerned)
    order by email, user_id`;
  return (await query.execute(db)).rows;
}

/** Someone whom the change itself invites. @param {string} email @returns {Person} */
export const newcomer = (email) => ({
  userId: null,
  invitationId: null,
  email,
  name: null,
  holdingIds: [],
  accountIds: [],
});

/** @param {Person} person @returns {(lot: { holdingId: string }) => boolean} */
export const isHeldBy = ({ holdingIds }) => {
  const held = new Set(holdingIds);
  return ({ holdingId }) => held.has(holdingId);
};

/**
 * True for a member of the account, and for someone who will be one on accepting their invitations.
 * @param {Person} person
 * @param {string} accountId
 * @param {Lot[]} lots They include all those of the account.
 */
export function hasWhole(person, accountId, lots) {
  if (person.userId) return person.accountIds.includes(accountId);
  const own = lots.filter(({ ownerAccountId }) => ownerAccountId === accountId);
  return own.length > 0 && own.every(isHeldBy(person));
}

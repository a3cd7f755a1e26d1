import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Reader } from '#server/features/buildings/lots/ownership.js' */

// Access is by lot. What covers a whole owner account is for its members: those who were given every lot of it. A sale
// changes no membership, so a seller keeps their account and nobody gains one by it.

/**
 * @param {unknown} userId
 * @returns {RawBuilder<string[]>}
 */
export const accountsOfMember = (userId) =>
  sql`array(select owner_account_id from account_members where user_id = ${userId})`;

/**
 * Staff see every owner account; a co-owner sees those of which they are a member.
 * @param {Reader} user
 * @param {string} column Holds an owner account's id.
 * @returns {RawBuilder<SqlBool>}
 */
export const accountVisibleTo = (user, column) =>
  user.role === 'staff' ? sql`true` : sql`${sql.ref(column)} = any(${user.accountIds ?? accountsOfMember(user.id)})`;

/**
 * Puts the changes to an account's lots and members in a row. Lock holdings first.
 * @param {Db} trx
 * @param {string[]} ids
 */
export const lockOwnerAccounts = (trx, ids) =>
  trx.selectFrom('ownerAccounts').selectAll().where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate().execute();

/**
 * Whether a person was invited to only a part of an account, and a sale has since taken the rest.
 * @param {RawBuilder<unknown>} accountId
 * @param {RawBuilder<unknown>} emails An array: the addresses at which they were invited.
 * @returns {RawBuilder<SqlBool>}
 */
export const lackedSoldLot = (accountId, emails) => sql`exists (
  select from sales join sale_holdings on sale_id = sales.id
  where seller_id = ${accountId} and cancelled_at is null
    and recorded_at > (
      select max(theirs.created_at) from holdings as kept
      join invitation_holdings as given on given.holding_id = kept.id join invitations as theirs on theirs.id = given.invitation_id
      where kept.owner_account_id = seller_id and kept.ended_on is null
        and theirs.status <> 'revoked' and theirs.email = any(${emails}))
    and not exists (
      select from invitations_set_aside as aside join invitations as theirs on theirs.id = aside.invitation_id
      where aside.holding_id = sold_id and theirs.email = any(${emails})))`;

/**
 * Makes members of those among these users who now have every lot of one of these accounts.
 * @param {Db} trx
 * @param {{ ownerAccountId: string, userId: string }[]} candidates
 */
export async function admitMembers(trx, candidates) {
  const accountIds = candidates.map(({ ownerAccountId }) => ownerAccountId);
  const theirEmails = sql`array(select email from invitations where accepted_by = candidate_id)`;
  // Two lots given at the same instant would each miss the other.
  await lockOwnerAccounts(trx, accountIds);
  await sql`
    insert into account_members (owner_account_id, user_id)
    select * from (
      select distinct * from unnest(${accountIds}::uuid[], ${candidates.map(({ userId }) => userId)}::uuid[])
    ) as candidates (account_id, candidate_id)
    where (
      select bool_and(exists (select from holding_owners where holding_id = holdings.id and user_id = candidate_id))
      from holdings where owner_account_id = account_id and ended_on is null)
      and not ${lackedSoldLot(sql`account_id`, theirEmails)}
    on conflict do nothing`.execute(trx);
}

/**
 * Call it when lots have joined these accounts: their members are given them, and so stay members.
 * @param {Db} trx
 * @param {string[]} accountIds
 */
export async function giveLotsToMembers(trx, accountIds) {
  await lockOwnerAccounts(trx, accountIds);
  await sql`
    insert into holding_owners (holding_id, user_id)
    select holdings.id, user_id from account_members join holdings using (owner_account_id)
    where owner_account_id = any(${accountIds}::uuid[]) and ended_on is null
    on conflict do nothing`.execute(trx);
}

/**
 * Call it when a user has lost a lot of this account, or is to lose the account itself.
 * @param {Db} trx
 * @param {{ ownerAccountId: string, userId: string }} member
 * @returns {Promise<boolean>} Whether they were one.
 */
export async function removeMember(trx, member) {
  await lockOwnerAccounts(trx, [member.ownerAccountId]);
  const { numDeletedRows } = await trx
    .deleteFrom('accountMembers')
    .where((eb) => eb.and(member))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

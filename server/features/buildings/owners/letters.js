import { sql } from 'kysely';
import { addressLinesOf } from '#domain/property/postalAddress.js';
import { lackedSoldLot } from './members.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { PostalAddress } from '#domain/schemas/owners/owners.js' */

/**
 * Where an owner's letters go: the account's e-mail, or else the verified addresses of its members and those invited to
 * every one of its lots. Empty means the pile to post: they chose it, have no address, or the portal sends no mail.
 * @param {Pick<import('#server/portal.js').Portal, 'mail'>} portal
 * @param {Expression<unknown>} accountId
 * @returns {RawBuilder<string[]>}
 */
export const letterEmailsOf = ({ mail }, accountId) =>
  mail
    ? sql`(
      select case when delivery = 'post' then '{}' when account.email is not null then array[lower(account.email)] else array(
        select lower(users.email) from account_members join users on users.id = account_members.user_id
        where account_members.owner_account_id = account.id and users.is_email_verified
        union
        select lower(invited.email) from holdings as held
        join invitation_holdings on invitation_holdings.holding_id = held.id
        cross join lateral (select email, status from invitations where id = invitation_id limit 1) as invited
        where held.owner_account_id = account.id and held.ended_on is null and invited.status = 'pending'
          and not ${lackedSoldLot(sql`account.id`, sql`array[invited.email]`)}
        group by 1 having count(distinct held.id) = (
          select count(*) from holdings as every_lot
          where every_lot.owner_account_id = account.id and every_lot.ended_on is null)
        order by 1) end
      from owner_accounts as account where account.id = ${accountId})`
    : sql`'{}'::text[]`;

/**
 * Takes an address that staff have shut out off these accounts' records, or their letters would still go to it.
 * @param {import('#server/db/database.js').Db} trx
 * @param {{ accountIds: Expression<unknown>, emails: Expression<unknown>, staffId: string, now: Date }} revocation The
 *   first two are arrays.
 */
export const stopLettersTo = (trx, { accountIds, emails, staffId, now }) =>
  sql`
    with stopped as (
      update owner_accounts set email = null from owner_accounts as former
      where former.id = owner_accounts.id and owner_accounts.id = any(${accountIds})
        and lower(owner_accounts.email) = any(${emails})
      returning former.id, former.email)
    insert into owner_changes (owner_account_id, changed_at, changed_by, is_by_staff, before, after)
    select id, ${now}::timestamptz, ${staffId}::uuid, true, jsonb_build_object('email', email), '{"email": null}'
    from stopped`.execute(trx);

/**
 * What the window of an envelope shows: a letter's `to`. With no postal address, the name alone.
 * @param {{ name: string, addressee: string | null, address: PostalAddress | null }} account
 */
export const addresseeOf = ({ name, addressee, address }) => [
  addressee ?? name,
  ...(address ? addressLinesOf(address) : []),
];

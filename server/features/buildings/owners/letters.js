import { sql } from 'kysely';
import { addressLinesOf } from '#domain/postalAddress.js';
import { lackedSoldLot } from './members.js';

/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { PostalAddress } from '#domain/schemas/owners.js' */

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
 * What the window of an envelope shows: a letter's `to`. With no postal address, the name alone.
 * @param {{ name: string, addressee: string | null, address: PostalAddress | null }} account
 */
export const addresseeOf = ({ name, addressee, address }) => [
  addressee ?? name,
  ...(address ? addressLinesOf(address) : []),
];

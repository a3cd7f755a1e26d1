import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table invitations add column mail_problem text check (mail_problem in ('refused', 'delayed'));
    create index invitations_unmailed on invitations (created_at, id) where mail_problem is not null;

    -- A spare is a pending invitation that was already there when another, for the same address, was made or accepted.
    create temporary view overtaken as
      select spare.id, other.id as other_id
      from invitations as spare
      join invitations as other on other.email = spare.email and other.role = spare.role and other.id <> spare.id
      where spare.status = 'pending'
        and ((other.created_at, other.id) > (spare.created_at, spare.id) or other.accepted_at >= spare.created_at);
    create temporary table spare_links as
      select distinct own.invitation_id, own.holding_id
      from overtaken
      join invitation_holdings as own on own.invitation_id = overtaken.id
      join invitation_holdings as other on other.invitation_id = other_id and other.holding_id = own.holding_id;
    update invitations set status = 'revoked', link_token = null, link_expires_at = null
    where id in (select id from overtaken) and id not in (
      select invitation_id
      from (select invitation_id, holding_id from invitation_holdings except select * from spare_links) as kept);
    delete from invitation_holdings
    where (invitation_id, holding_id) in (select * from spare_links)
      and invitation_id in (select id from invitations where status = 'pending');
    drop table spare_links;
    drop view overtaken;

    -- The addresses of deleted accounts, which an import must not write to again.
    create table erased_addresses (email_hash text primary key);

    alter table deleted_sessions
      add column reason text not null default 'deleted' check (reason in ('deleted', 'removed'))`.execute(db);
}

import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- "CP", a serial number and its remainder by 97, which no single wrong or swapped digit leaves right.
    create sequence owner_references start 100001;
    create function next_owner_reference() returns text language sql volatile
      return (select 'CP' || serial || lpad((97 - serial % 97)::text, 2, '0') from nextval('owner_references') as serial);

    -- One legal owner in one building.
    create table owner_accounts (
      id uuid primary key default gen_random_uuid(),
      building_id uuid not null references buildings,
      -- Empty while the owner is unknown.
      name text not null,
      code text,
      reference text not null unique default next_owner_reference(),
      -- The name on the envelope, when it is not the account's.
      addressee text,
      address jsonb,
      email text,
      phone text,
      delivery text not null default 'email' check (delivery in ('email', 'post')),
      notes text,
      -- A merged account has no lot, and stays so that its reference still leads to the owner.
      merged_into uuid references owner_accounts
    );

    create table owner_people (
      owner_account_id uuid not null references owner_accounts on delete cascade,
      position integer not null,
      name text not null,
      capacity text not null check (capacity in ('owner', 'joint', 'usufructuary', 'bareOwner', 'representative')),
      email text,
      phone text,
      primary key (owner_account_id, position)
    );

    -- The sign-ins that were given every lot of an account. A sale leaves them here.
    create table account_members (
      owner_account_id uuid not null references owner_accounts on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (owner_account_id, user_id)
    );

    -- Lots are one owner's where the name and the people are the same: those signed in, or else those invited. A name
    -- alone proves nothing, and a sold lot joins no current one, whose people would see it again.
    create temp table grouped on commit drop as
    select holding_id, building_id, owner_name, position,
      first_value(holding_id) over (partition by building_id, owner_name, is_past, people order by position, holding_id)
        as account_id
    from (
      select holdings.id as holding_id, building_id, owner_name, position, ended_on is not null as is_past,
        coalesce(
          case when owner_name <> '' then coalesce(signed_in.people, invited.people) end, holdings.id::text
        ) as people
      from holdings
      join lots on lots.id = holdings.lot_id
      left join (
        select holding_id, string_agg(user_id::text, ' ' order by user_id) as people from holding_owners group by 1
      ) as signed_in on signed_in.holding_id = holdings.id
      left join (
        select holding_id, status, string_agg(distinct email, ' ' order by email) as people
        from invitation_holdings join invitations on invitations.id = invitation_id group by 1, 2
      ) as invited on invited.holding_id = holdings.id
        and invited.status = case when ended_on is null then 'pending' else 'accepted' end
    ) as described;
    analyze grouped;

    insert into owner_accounts (id, building_id, name)
    select account_id, building_id, owner_name from grouped where holding_id = account_id order by building_id, position;

    alter table holdings add column owner_account_id uuid, drop column owner_name;
    update holdings set owner_account_id = account_id from grouped where holding_id = holdings.id;
    alter table holdings alter column owner_account_id set not null,
      add foreign key (owner_account_id) references owner_accounts;

    insert into account_members
    select distinct owner_account_id, user_id from holding_owners join holdings on holdings.id = holding_id;

    create index holdings_of_account on holdings (owner_account_id);
    create index account_members_by_user on account_members (user_id, owner_account_id);
    create index owner_accounts_by_name on owner_accounts (building_id, fold_text(name), id);
    create unique index owner_accounts_code on owner_accounts (lower(code), building_id)
      where code is not null and merged_into is null;
    create index owner_accounts_merged on owner_accounts (merged_into) where merged_into is not null;
    create index owner_accounts_search on owner_accounts using gin (search_words(name)) with (fastupdate = off);
  `.execute(db);
}

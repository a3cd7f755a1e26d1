import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- Sales recorded before this table kept nothing of what they took away, and cannot be cancelled.
    create table sales (
      id uuid primary key,
      seller_id uuid not null references owner_accounts on delete cascade,
      buyer_id uuid not null references owner_accounts on delete cascade,
      is_new_buyer boolean not null,
      sale_date date not null,
      -- Of the tenants as they passed. It tells whether the buyer has changed any.
      tenants_digest text not null,
      recorded_at timestamptz not null,
      cancelled_at timestamptz
    );
    create index sales_by_seller on sales (seller_id);
    create index sales_by_buyer on sales (buyer_id);

    create table sale_holdings (
      sale_id uuid not null references sales on delete cascade,
      sold_id uuid not null references holdings on delete cascade,
      -- Null once the sale is cancelled.
      bought_id uuid references holdings on delete set null,
      primary key (sale_id, sold_id)
    );
    create index sale_holdings_sold on sale_holdings (sold_id);
    create index sale_holdings_bought on sale_holdings (bought_id);

    -- The members of each side who do not owe it to the sale.
    create table sale_members (
      sale_id uuid not null references sales on delete cascade,
      side text not null check (side in ('seller', 'buyer')),
      user_id uuid not null references users on delete cascade,
      primary key (sale_id, side, user_id)
    );
    create index sale_members_by_user on sale_members (user_id);

    -- What a sale took from a holding, for its cancellation to give back. Each row goes with the person that it is about.
    create table owners_set_aside (
      holding_id uuid not null references holdings on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (holding_id, user_id)
    );
    create index owners_set_aside_by_user on owners_set_aside (user_id);

    create table invitations_set_aside (
      holding_id uuid not null references holdings on delete cascade,
      invitation_id uuid not null references invitations on delete cascade,
      link_token text,
      link_expires_at timestamptz,
      mail_problem text,
      primary key (holding_id, invitation_id)
    );
    create index invitations_set_aside_by_invitation on invitations_set_aside (invitation_id);

    create table tenant_notes_set_aside (
      holding_id uuid not null references holdings on delete cascade,
      tenant_id uuid not null references tenants on delete cascade,
      note text,
      note_author_id uuid references users on delete cascade,
      created_by uuid references users on delete set null,
      primary key (holding_id, tenant_id)
    );
    create index tenant_notes_set_aside_by_tenant on tenant_notes_set_aside (tenant_id);
    create index tenant_notes_set_aside_by_author on tenant_notes_set_aside (note_author_id);
    create index tenant_notes_set_aside_by_creator on tenant_notes_set_aside (created_by);

    -- The accounts of one set look alike, and staff have said that they are different owners.
    create table distinct_owners (
      set_id uuid not null,
      owner_account_id uuid not null references owner_accounts on delete cascade,
      primary key (owner_account_id, set_id)
    );
  `.execute(db);
}

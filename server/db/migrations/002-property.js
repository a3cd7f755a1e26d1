import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table buildings (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      address text not null,
      manager_name text not null,
      manager_phone text not null,
      iban text,
      card_payee text not null default 'none' check (card_payee in ('none', 'firm', 'connected')),
      stripe_account_id text,
      created_by uuid references users on delete set null,
      check ((card_payee = 'connected') = (stripe_account_id is not null))
    )`.execute(db);

  await sql`
    create table lots (
      id uuid primary key default gen_random_uuid(),
      building_id uuid not null references buildings,
      number text not null,
      -- The order of the building's lots in lists, and who wins a tie when a call is split.
      position integer not null,
      type text not null check (type in ('apartment', 'parking', 'cellar', 'commercial')),
      floor integer,
      surface_m2 double precision,
      shares integer not null check (shares >= 0),
      keys jsonb not null default '{}',
      created_by uuid references users on delete set null,
      unique (building_id, number)
    )`.execute(db);
  await sql`create index lots_creator on lots (created_by) where created_by is not null`.execute(db);
  await sql`create index buildings_creator on buildings (created_by) where created_by is not null`.execute(db);
  await sql`create index lots_in_order on lots (building_id, position, id)`.execute(db);

  await sql`
    create table holdings (
      id uuid primary key default gen_random_uuid(),
      lot_id uuid not null references lots,
      owner_name text not null,
      started_on date,
      ended_on date
    )`.execute(db);
  await sql`create unique index holdings_current on holdings (lot_id) where ended_on is null`.execute(db);
  await sql`create index holdings_lot on holdings (lot_id)`.execute(db);

  // Only current holdings have rows here: a sale removes the seller's.
  await sql`
    create table holding_owners (
      holding_id uuid not null references holdings,
      user_id uuid not null references users on delete cascade,
      primary key (holding_id, user_id)
    )`.execute(db);
  await sql`create index holding_owners_user on holding_owners (user_id, holding_id)`.execute(db);
}

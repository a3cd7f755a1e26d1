import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table invitations (
      id uuid primary key default gen_random_uuid(),
      email text not null,
      role text not null check (role in ('coowner', 'staff')),
      status text not null default 'pending' check (status in ('pending', 'accepted', 'revoked')),
      -- Kept readable while the invitation is pending, so that staff can copy the link.
      link_token text unique,
      link_expires_at timestamptz,
      created_by uuid references users on delete set null,
      created_at timestamptz not null,
      accepted_by uuid references users on delete cascade,
      accepted_at timestamptz
    )`.execute(db);
  await sql`create index invitations_email on invitations (email text_pattern_ops)`.execute(db);
  await sql`create index invitations_newest on invitations (created_at, id)`.execute(db);
  await sql`create index invitations_by_status on invitations (status, created_at, id)`.execute(db);
  await sql`create index invitations_staff on invitations (created_at, id) where role = 'staff'`.execute(db);
  await sql`create index invitations_accepted_by on invitations (accepted_by)`.execute(db);
  await sql`create index invitations_created_by on invitations (created_by)`.execute(db);

  await sql`
    create table invitation_holdings (
      invitation_id uuid not null references invitations on delete cascade,
      holding_id uuid not null references holdings,
      primary key (invitation_id, holding_id)
    )`.execute(db);
  await sql`create index invitation_holdings_holding on invitation_holdings (holding_id)`.execute(db);
}

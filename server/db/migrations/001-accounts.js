import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      issuer text not null,
      subject text not null,
      email text not null,
      -- Only an address that the provider vouched for receives the lots of later invitations.
      is_email_verified boolean not null default true,
      display_name text not null,
      phone text,
      role text not null check (role in ('coowner', 'staff')),
      locale text not null default 'fr' check (locale in ('fr', 'en')),
      notif_prefs jsonb not null default '{"payments": true, "meetings": true, "requests": true, "incidents": true}',
      deletion_requested_at timestamptz,
      unique (issuer, subject)
    )`.execute(db);
  await sql`create index users_email on users (email)`.execute(db);
  await sql`create index users_staff on users (display_name, id) where role = 'staff'`.execute(db);

  await sql`
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash text not null unique,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    )`.execute(db);
  await sql`create index sessions_user on sessions (user_id)`.execute(db);

  // Sign-ins under way. One that finds no account keeps nothing of who tried.
  await sql`
    create table sign_ins (
      state_hash text primary key,
      provider text not null,
      checks jsonb not null,
      app_redirect text not null,
      app_state text not null,
      app_challenge text not null,
      invitation_token text,
      is_answered boolean not null default false,
      code_hash text unique,
      user_id uuid references users on delete cascade,
      is_new_user boolean not null default false,
      expires_at timestamptz not null
    )`.execute(db);
}

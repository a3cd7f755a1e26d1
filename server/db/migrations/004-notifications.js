/** @import { Kysely } from 'kysely' */
import { sql } from 'kysely';

/** @param {Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      -- The holding that entitles an owner to the notice: a sale or an unlinking takes it away.
      holding_id uuid,
      -- Whose words the notice quotes, so that it is erased with them.
      quoted_user_id uuid references users on delete cascade,
      kind text not null,
      target_type text not null,
      target_id uuid not null,
      params jsonb not null,
      dedupe_key text,
      read boolean not null default false,
      delivered boolean not null default false,
      -- The sessions whose phone already has it, so that a retry reaches only the others.
      pushed_to uuid[] not null default '{}',
      created_at timestamptz not null,
      foreign key (holding_id, user_id) references holding_owners (holding_id, user_id) on delete cascade
    )
  `.execute(db);
  await sql`create index notifications_by_user on notifications (user_id, created_at desc, id desc)`.execute(db);
  await sql`create index notifications_unread on notifications (user_id) where not read`.execute(db);
  await sql`
    create index notifications_by_holding on notifications (holding_id, user_id) where holding_id is not null
  `.execute(db);
  await sql`
    create index notifications_by_quoted_user on notifications (quoted_user_id) where quoted_user_id is not null
  `.execute(db);
  await sql`
    create index notifications_withdrawable on notifications (target_id)
    where target_type in ('document', 'documentRequest')
  `.execute(db);
  await sql`
    create unique index notifications_once on notifications (user_id, kind, dedupe_key) where dedupe_key is not null
  `.execute(db);

  await sql`
    create table push_tokens (
      session_id uuid primary key references sessions on delete cascade,
      user_id uuid not null references users on delete cascade,
      token text not null unique,
      platform text check (platform in ('android', 'ios'))
    )
  `.execute(db);
  await sql`create index push_tokens_by_user on push_tokens (user_id)`.execute(db);

  await sql`create table reminder_rounds (day date primary key)`.execute(db);
}

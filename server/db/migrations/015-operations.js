import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table installation (
      is_only_row boolean primary key default true check (is_only_row),
      is_demo boolean not null,
      created_at timestamptz not null default now()
    );

    create table backup_runs (
      id uuid primary key default gen_random_uuid(),
      -- While a backup copies files, none is removed. It renews this, so a crash frees them by itself.
      holds_files_until timestamptz,
      finished_at timestamptz
    );
  `.execute(db);
}

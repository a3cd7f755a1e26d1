import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table imports (
      id uuid primary key,
      building_id uuid not null references buildings on delete cascade,
      position integer not null,
      kind text not null check (kind in ('lots', 'balances', 'adjustment')),
      file_name text not null,
      file_digest text not null,
      counts jsonb not null,
      -- The day of its entries, if it posted any.
      date date,
      -- Those that it posted, and those that its undoing did.
      entry_ids uuid[] not null,
      -- What undoing it needs, as JSON. Null once it is undone or forgotten.
      journal text,
      created_at timestamptz not null,
      undone_at timestamptz,
      unique (building_id, position)
    )`.execute(db);
}

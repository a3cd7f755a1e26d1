import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table call_batches (
      id uuid primary key default gen_random_uuid(),
      building_id uuid not null references buildings,
      label text not null,
      due_date date not null,
      lines jsonb not null,
      total_cents bigint not null,
      call_count integer not null,
      created_by uuid references users on delete set null,
      created_at timestamptz not null
    )`.execute(db);
  await sql`create index call_batches_creator on call_batches (created_by)`.execute(db);
  await sql`create index call_batches_newest on call_batches (created_at, id)`.execute(db);
  await sql`create index call_batches_building on call_batches (building_id, created_at, id)`.execute(db);
}

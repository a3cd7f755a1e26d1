import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  // No account, address or time of day: a row cannot be traced to whoever sent it.
  await sql`
    create table performance_events (
      day date not null,
      kind text not null check (kind in ('startup', 'page', 'error')),
      page text not null,
      duration_ms integer,
      error_type text,
      error_place text,
      platform text not null,
      app_version text not null,
      system_version text not null,
      model text not null
    )`.execute(db);
  await sql`create index performance_events_by_day on performance_events (day)`.execute(db);
}

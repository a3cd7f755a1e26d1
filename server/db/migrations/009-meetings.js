import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table meetings (
      id uuid primary key,
      building_id uuid not null references buildings,
      kind text not null check (kind in ('ordinary', 'extraordinary')),
      starts_at timestamptz not null,
      location text,
      video_url text,
      agenda text[] not null,
      -- Counts corrections: a calendar replaces its copy of an event only with a later one.
      revision integer not null default 0,
      published_at timestamptz not null,
      published_by uuid references users on delete set null,
      cancelled_at timestamptz,
      check (location is not null or video_url is not null)
    );
    create index meetings_by_date on meetings (starts_at, id);
    create index meetings_of_building on meetings (building_id, starts_at, id);
    create index meetings_by_publisher on meetings (published_by);

    alter table documents add column meeting_id uuid references meetings;
    create index documents_of_meeting on documents (meeting_id, published_at, id)
      where meeting_id is not null;
  `.execute(db);
}

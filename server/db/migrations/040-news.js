import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- A file is sent before its announcement, so that nobody is told of one without the other.
    create table announcement_files (
      id uuid primary key default gen_random_uuid(),
      file_key text not null,
      file_name text not null,
      content_type text not null,
      size_bytes integer not null,
      uploaded_at timestamptz not null
    );

    create table announcements (
      id uuid primary key,
      title text not null,
      body text not null,
      starts_on date,
      ends_on date check (ends_on >= starts_on),
      file_id uuid unique references announcement_files,
      shown_until date not null,
      published_at timestamptz not null,
      corrected_at timestamptz
    );
    create index announcements_newest on announcements (published_at, id);

    -- The last three columns repeat the announcement, so that Home reads one index and joins nothing.
    create table announcement_buildings (
      announcement_id uuid not null references announcements on delete cascade,
      building_id uuid not null references buildings,
      published_at timestamptz not null,
      shown_until date not null,
      headline json not null,
      primary key (announcement_id, building_id)
    );
    create index announcement_buildings_current on announcement_buildings (building_id, shown_until);

    create index notifications_of_announcements on notifications (target_id) where target_type = 'announcement';

    create table building_photos (
      building_id uuid primary key references buildings on delete cascade,
      -- In the photo's address, so that no device keeps showing the one before.
      version uuid not null,
      file_key text not null
    );
  `.execute(db);
}

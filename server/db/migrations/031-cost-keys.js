import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- The keys other than the general one. A lot holds its shares in them by name, in lots.keys.
    create table cost_keys (
      id uuid primary key default gen_random_uuid(),
      building_id uuid not null references buildings on delete cascade,
      name text not null,
      unique (building_id, name)
    );
    insert into cost_keys (building_id, name) select distinct building_id, jsonb_object_keys(keys) from lots;

    alter table lots alter column shares type numeric(14, 4);

    alter table buildings add column archived_at timestamptz;
    create index buildings_archived on buildings (id) where archived_at is not null;
    create index notifications_about_buildings on notifications (target_id) where target_type = 'building';
  `.execute(db);
}

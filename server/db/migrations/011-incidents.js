import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table incidents (
      id uuid primary key,
      holding_id uuid not null references holdings,
      building_id uuid not null references buildings,
      user_id uuid references users on delete set null,
      category text not null check (category in ('leak', 'electrical', 'lift', 'access', 'common_areas', 'other')),
      urgency text not null check (urgency in ('normal', 'urgent')),
      description text,
      status text not null check (status in ('open', 'acknowledged', 'in_progress', 'resolved', 'closed')),
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index incidents_of_holding on incidents (holding_id, status);
    create index incidents_in_building on incidents (building_id, status);
    create index incidents_by_user on incidents (user_id);
    create index incidents_queue on incidents ((urgency = 'normal'), created_at, id)
      where status in ('open', 'acknowledged', 'in_progress');
    create index incidents_queue_by_status on incidents (status, (urgency = 'normal'), created_at, id)
      where status in ('open', 'acknowledged', 'in_progress');
    create index incidents_done on incidents (status, updated_at, id) where status in ('resolved', 'closed');

    create table incident_photos (
      incident_id uuid not null references incidents,
      id uuid not null,
      position integer not null,
      file_key text not null,
      thumbnail_file_key text not null,
      primary key (incident_id, id),
      unique (incident_id, position)
    );

    create table chat_users (
      user_id uuid primary key references users on delete cascade,
      chat_user_id text not null unique
    );

    create table chat_rooms (
      incident_id uuid primary key references incidents,
      holding_id uuid not null references holdings,
      -- Random, so that a room awaiting deletion is never taken for a later one.
      name text not null default 'incident-' || gen_random_uuid(),
      -- Null until Rocket.Chat has made the room.
      room_id text unique
    );
    create index chat_rooms_of_holding on chat_rooms (holding_id);
    create index chat_rooms_to_make on chat_rooms (incident_id) where room_id is null;

    -- A row stays when its member leaves, to name the author of their messages.
    create table chat_members (
      incident_id uuid not null references chat_rooms on delete cascade,
      user_id uuid not null references chat_users on delete cascade,
      -- The side that they spoke for: a removed staff member's account changes role.
      role text not null check (role in ('coowner', 'staff')),
      primary key (incident_id, user_id)
    );
    create index chat_members_by_user on chat_members (user_id);

    create table messages (
      id text primary key,
      incident_id uuid not null references chat_rooms on delete cascade,
      author_id uuid not null references users on delete cascade,
      author_role text not null check (author_role in ('coowner', 'staff')),
      body text not null,
      sent_at timestamptz not null
    );
    create index messages_in_thread on messages (incident_id, sent_at, id);
    create index messages_by_author on messages (author_id);

    -- One row: how far, by Rocket.Chat's clock, the sweep for lost webhooks has read.
    create table chat_sweep (read_until timestamptz not null);
    insert into chat_sweep values ('2000-01-01T00:00:00Z');
  `.execute(db);
}

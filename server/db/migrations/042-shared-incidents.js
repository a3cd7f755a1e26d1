import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table incidents
      -- Null for the common parts.
      alter column holding_id drop not null,
      add column kind text not null default 'incident' check (kind in ('incident', 'question')),
      -- Apart from user_id, whose erasure takes the description along.
      add column is_entered_by_staff boolean not null default false,
      add column entered_by uuid references users on delete set null,
      add column reported_by text,
      add column assignee_id uuid references users on delete set null,
      -- An incident with a title is shared. It is on no holding, so that no sale or erasure takes it away.
      add column title text,
      add column shared_incident_id uuid references incidents,
      add constraint incidents_shared_alone check (title is null or (holding_id is null and shared_incident_id is null));
    create index incidents_by_typist on incidents (entered_by) where entered_by is not null;
    create index incidents_by_assignee on incidents (assignee_id, status) where assignee_id is not null;
    create index incidents_attached on incidents (shared_incident_id) where shared_incident_id is not null;
    create index incidents_shared on incidents (building_id, updated_at) where title is not null;

    create table incident_updates (
      id uuid primary key,
      incident_id uuid not null references incidents on delete cascade,
      body text not null,
      created_at timestamptz not null,
      corrected_at timestamptz
    );
    create index incident_updates_in_order on incident_updates (incident_id, created_at);

    -- Who said "Moi aussi". A row counts only while its user has a lot in the building.
    create table incident_followers (
      incident_id uuid not null references incidents on delete cascade,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (incident_id, user_id)
    );
    create index incident_followers_by_user on incident_followers (user_id);

    create table incident_notes (
      id uuid primary key,
      incident_id uuid not null references incidents,
      author_id uuid references users on delete set null,
      body text not null,
      created_at timestamptz not null
    );
    create index incident_notes_in_order on incident_notes (incident_id, created_at, id);
    create index incident_notes_by_author on incident_notes (author_id);

    create index notifications_of_incident on notifications (target_id) where target_type in ('incident', 'sharedIncident');

    -- A request is delivered with a document or with an answer in words.
    alter table document_requests
      drop constraint document_requests_check,
      drop constraint document_requests_check1,
      add constraint document_requests_answer check (case status
        when 'delivered' then (document_id is null) <> (staff_message is null)
        when 'rejected' then document_id is null and staff_message is not null
        else document_id is null and staff_message is null end);
  `.execute(db);
}

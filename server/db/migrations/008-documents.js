import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table documents (
      id uuid primary key,
      building_id uuid not null references buildings,
      -- Null for a document of the whole building.
      holding_id uuid references holdings,
      title text not null,
      kind text not null
        check (kind in ('statement', 'minutes', 'rules', 'insurance', 'other')),
      file_key text not null,
      file_name text not null,
      content_type text not null,
      size_bytes integer not null,
      published_at timestamptz not null,
      published_by uuid references users on delete set null
    );
    create index documents_by_date on documents (published_at, id);
    create index documents_by_kind on documents (kind, published_at, id);
    create index documents_in_building on documents (building_id, published_at, id);
    create index documents_of_whole_building on documents (building_id, published_at, id)
      where holding_id is null;
    create index documents_of_holding on documents (holding_id, published_at, id);
    create index documents_by_publisher on documents (published_by);

    create table document_requests (
      id uuid primary key,
      holding_id uuid not null references holdings,
      user_id uuid references users on delete set null,
      type text not null
        check (type in ('statement', 'minutes', 'rules', 'insurance', 'other')),
      note text,
      status text not null check (status in ('submitted', 'in_progress', 'delivered', 'rejected')),
      document_id uuid unique references documents,
      staff_message text,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      check ((status = 'delivered') = (document_id is not null)),
      check ((status = 'rejected') = (staff_message is not null))
    );
    create index document_requests_by_date on document_requests (created_at, id);
    create index document_requests_of_holding on document_requests (holding_id, created_at, id);
    create index document_requests_by_user on document_requests (user_id);
    create index document_requests_queue on document_requests (created_at, id)
      where status in ('submitted', 'in_progress');
    create index document_requests_open on document_requests (holding_id)
      where status in ('submitted', 'in_progress');
  `.execute(db);
}

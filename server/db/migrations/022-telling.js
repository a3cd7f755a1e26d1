import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table meetings add column former_starts_at timestamptz;

    -- By Rocket.Chat's clock: the time of the last message that was on the member's screen.
    alter table chat_members add column read_until timestamptz;

    -- The co-owner who caused the notice. Their name is looked up when it is read, so that none is stored.
    alter table notifications add column sender_id uuid references users on delete set null;
    create index notifications_by_sender on notifications (sender_id) where sender_id is not null;

    -- Earlier notices get the building, the lot and the sender that their texts now give.
    update notifications set
      params = jsonb_build_object('buildingName', buildings.name, 'lotNumber', lots.number) || params,
      sender_id = case
        when notifications.kind in ('incidentReported', 'urgentIncidentReported', 'requestSubmitted') then subject.user_id
        else (select author_id from messages
          where incident_id = subject.id and author_id = quoted_user_id and author_role = 'coowner' limit 1)
      end
    from (
      select id, holding_id, user_id, 'incident' as type from incidents
      union all select id, holding_id, user_id, 'documentRequest' from document_requests
    ) as subject
    join holdings on holdings.id = subject.holding_id
    join lots on lots.id = holdings.lot_id
    join buildings on buildings.id = lots.building_id
    where target_type = subject.type and target_id = subject.id;

    update notifications set params = params || jsonb_build_object('buildingName', buildings.name)
    from documents join buildings on buildings.id = documents.building_id
    where target_type = 'document' and target_id = documents.id;
  `.execute(db);
}

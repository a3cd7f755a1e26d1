import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table documents
      -- Null for the firm's own papers, which every council reads.
      alter building_id drop not null,
      add audience text,
      add heading text,
      add dated_on date,
      add expires_on date,
      add is_draft boolean not null default false,
      -- Shared by the documents that were published together.
      add publication_id uuid,
      -- Counts the replacements of the file. Its digest tells one that is sent again.
      add revision integer not null default 0,
      add file_digest text,
      -- For looking through a few documents. It has no index, which the planner would read for a common word too.
      add title_words tsvector generated always as (search_words(title)) stored;

    update documents set
      audience = case when holding_id is null then 'building' else 'owner' end,
      heading = case
        when kind in ('minutes', 'rules', 'insurance') then kind
        when meeting_id is not null then 'meetingPapers'
        when kind = 'statement' and holding_id is not null then 'account'
        else 'other' end,
      dated_on = (coalesce((select starts_at from meetings where id = meeting_id), published_at)
        at time zone 'Europe/Paris')::date;

    alter table documents
      alter audience set not null,
      alter heading set not null,
      alter dated_on set not null,
      add check (audience in ('building', 'owner', 'council')),
      add check ((audience = 'owner') = (holding_id is not null)),
      add check (audience = 'owner' or heading not in ('account', 'charges', 'worksFund', 'notices')),
      add check (audience = 'council' or heading not in
        ('accounts', 'bankStatements', 'lawsuits', 'ownerList', 'firmLicence', 'firmInsurance', 'firmGuarantee')),
      add check ((building_id is null) = (heading in ('firmLicence', 'firmInsurance', 'firmGuarantee'))),
      -- A meeting shows its attachments to every owner.
      add check (meeting_id is null or (audience = 'building' and not is_draft));

    create index documents_by_heading on documents (heading, published_at, id);
    create index documents_by_own_date on documents (dated_on, id);
    create index documents_under_heading on documents (building_id, heading, dated_on) where holding_id is null;
    create index documents_of_councils on documents (published_at, id) where audience = 'council';
    create index documents_in_draft on documents (published_at, id) where is_draft;
    create index documents_expiring on documents (expires_on) where expires_on is not null;
    create index documents_of_publication on documents (publication_id) where publication_id is not null;
    create index documents_search on documents using gin (search_words(title)) with (fastupdate = off);
    create index notifications_of_publication on notifications (target_id) where target_type = 'documentGroup';

    create table heading_exemptions (
      building_id uuid not null references buildings on delete cascade,
      heading text not null,
      reason text not null,
      primary key (building_id, heading)
    );
  `.execute(db);
}

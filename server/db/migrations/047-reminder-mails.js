import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- Reminders are e-mailed as notices are.
    alter table notice_mails
      alter column notice_id drop not null,
      add column chase_letter_id uuid references chase_letters on delete cascade,
      add check (num_nonnulls(notice_id, chase_letter_id) = 1);
    create index notice_mails_of_chase_letter on notice_mails (chase_letter_id) where chase_letter_id is not null;
    create index chase_letters_not_gone on chase_letters (status) where status in ('sending', 'toPost');
  `.execute(db);
}

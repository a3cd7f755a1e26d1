import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table buildings add column account_holder text;
    update payee_changes set before = before || '{"accountHolder": null}', after = after || '{"accountHolder": null}';

    -- A change adds a version, so that a letter keeps the one that it was sent on.
    create table letterheads (
      version integer primary key,
      address text not null,
      licence text not null,
      logo_file_key text
    );

    -- One for each owner account and each act. The figures are those of the act; the content is written just after.
    create table notices (
      id uuid primary key default gen_random_uuid(),
      owner_account_id uuid not null references owner_accounts,
      batch_id uuid references call_batches,
      kind text not null,
      label text not null,
      due_date date not null,
      call_ids uuid[] not null,
      amount_cents bigint not null,
      previous_cents bigint not null,
      processing_cents bigint not null,
      content jsonb,
      status text not null check (status in ('sending', 'emailed', 'toPost', 'posted')),
      created_at timestamptz not null,
      printed_at timestamptz,
      posted_at timestamptz
    );
    create index notices_of_account on notices (owner_account_id, created_at, id);
    create index notices_of_batch on notices (batch_id) where batch_id is not null;
    create index notices_newest on notices (created_at, id);
    create index notices_not_gone on notices (status, created_at, id) where status in ('sending', 'toPost');

    create table notice_mails (
      id uuid primary key default gen_random_uuid(),
      notice_id uuid not null references notices,
      email text,
      status text not null default 'waiting' check (status in ('waiting', 'sending', 'sent', 'refused', 'failed')),
      tried_at timestamptz
    );
    create index notice_mails_of_notice on notice_mails (notice_id);
    create index notice_mails_by_email on notice_mails (email);
    create index notice_mails_not_gone on notice_mails (notice_id) where status in ('waiting', 'sending');

    -- Its reader gets a notice by e-mail about the same thing.
    alter table notifications add column skips_mail boolean not null default false;
  `.execute(db);
}

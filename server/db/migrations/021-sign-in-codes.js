import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- One row a request, whether or not the address is known, so that the limits treat all addresses alike.
    create table email_codes (
      id uuid primary key default gen_random_uuid(),
      email_hash text not null,
      -- Only until it has been written to.
      email text,
      locale text not null,
      invitation_id uuid references invitations on delete set null,
      code_hash text,
      tries_left integer not null,
      created_at timestamptz not null
    );
    create index email_codes_address on email_codes (email_hash, created_at);
    create index email_codes_invitation on email_codes (invitation_id) where invitation_id is not null;

    alter table sessions add column is_by_code boolean not null default false;

    -- What a provider wants revoked when an account is deleted. A row outlives its account until that is done.
    create table provider_tokens (
      id uuid primary key default gen_random_uuid(),
      user_id uuid unique references users on delete set null,
      provider text not null,
      token text not null
    )`.execute(db);
}

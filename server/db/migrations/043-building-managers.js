import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table building_managers (
      building_id uuid not null references buildings on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (building_id, user_id)
    );
    create index building_managers_by_user on building_managers (user_id);

    create table absences (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      starts_on date not null,
      -- The last day away.
      ends_on date not null check (ends_on >= starts_on),
      stand_in_id uuid references users on delete set null check (stand_in_id <> user_id)
    );
    create index absences_by_user on absences (user_id);
    create index absences_by_stand_in on absences (stand_in_id);
  `.execute(db);
}

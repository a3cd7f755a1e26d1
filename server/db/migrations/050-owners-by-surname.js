import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- "M. et Mme KERVADEC" is looked for under K.
    create function owner_order(text) returns text language sql immutable strict parallel safe
      return regexp_replace(fold_text($1),
        '^((m|mm|mr|mme|mmes|mlle|monsieur|madame|mademoiselle|mrs|ms|miss)[. ]+((et|ou|and|&) +)?)+', '');

    drop index owner_accounts_by_name;
    create index owner_accounts_by_name on owner_accounts (building_id, owner_order(name), id);
  `.execute(db);
}

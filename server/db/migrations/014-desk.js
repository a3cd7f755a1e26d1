import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table payee_changes (
      id uuid primary key default gen_random_uuid(),
      building_id uuid not null references buildings,
      changed_at timestamptz not null,
      changed_by uuid references users on delete set null,
      before jsonb not null,
      after jsonb not null
    );
    create index payee_changes_of_building on payee_changes (building_id, changed_at);
    create index payee_changes_by_author on payee_changes (changed_by);

    -- Built from core functions, so that search needs no extension and no rights to install one.
    create function fold_text(text) returns text language sql immutable strict parallel safe
      return replace(replace(replace(
        translate(lower(regexp_replace(normalize($1, nfkd), '[\\u0300-\\u036f]', '', 'g')), 'ŒÆØøŁłĐđ', 'œæoolldd'),
        'œ', 'oe'), 'æ', 'ae'), 'ß', 'ss');

    -- The high cost keeps the planner on the indexes below, however common it believes a word to be.
    create function search_words(text) returns tsvector language sql immutable strict parallel safe cost 10000
      return (select array_to_tsvector(array_remove(
        regexp_split_to_array(fold_text($1), '[^a-z0-9\\u00c0-\\u1fff\\u3040-\\ud7ff]+'), '')));

    create function search_query(text) returns tsquery language sql immutable strict parallel safe
      return (select string_agg(quote_literal(word) || ':*', ' & ')::tsquery
        from unnest(tsvector_to_array(search_words($1))) as word);

    create index buildings_by_name on buildings (fold_text(name), id);
    create index buildings_search on buildings using gin (search_words(name || ' ' || address)) with (fastupdate = off);
    create index holdings_search on holdings using gin (search_words(owner_name)) with (fastupdate = off)
      where ended_on is null;
    create index users_search on users using gin (search_words(display_name || ' ' || split_part(email, '@', 1)))
      with (fastupdate = off);
    create index users_by_email_start on users (email text_pattern_ops);
    create index lots_by_number on lots (ltrim(lower(replace(number, ' ', '')), '0'), building_id);
  `.execute(db);
}

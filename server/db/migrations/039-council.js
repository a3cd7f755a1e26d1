import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table council_seats (
      id uuid primary key,
      building_id uuid not null references buildings on delete cascade,
      user_id uuid not null references users on delete cascade,
      starts_on date not null,
      -- The term's last day.
      ends_on date not null check (ends_on >= starts_on),
      is_chair boolean not null,
      cut_short_by text check (cut_short_by in ('staff', 'lastLot')),
      -- The holdings that the member had sold when their last lot went. Cancelling one of those sales restores the seat.
      sold_holding_ids uuid[] not null default '{}'
    );
    create index council_seats_by_user on council_seats (user_id);
    create index council_seats_by_building on council_seats (building_id);

    -- A trigger, so that no way of losing a lot can forget it. It waits for the commit, since one act may take a lot and
    -- give another.
    create function end_seats_without_lot() returns trigger language plpgsql as $$
    begin
      update council_seats set
        cut_short_by = 'lastLot',
        sold_holding_ids = array(select holding_id from owners_set_aside where user_id = old.user_id)
      where user_id = old.user_id and cut_short_by is null and not exists (
        select from holding_owners
        join holdings on holdings.id = holding_id
        join lots on lots.id = holdings.lot_id
        where holding_owners.user_id = old.user_id and lots.building_id = council_seats.building_id);
      return null;
    end $$;
    create constraint trigger seats_need_a_lot after delete on holding_owners
      deferrable initially deferred for each row execute function end_seats_without_lot();
  `.execute(db);
}

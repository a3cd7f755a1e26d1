import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */

/**
 * Makes users owners of holdings. A holding that a sale has ended, even one committed this instant, is passed over.
 * @param {Db} trx
 * @param {{ holdingId: string, userId: string }[]} links
 */
export async function linkOwners(trx, links) {
  await sql`
    insert into holding_owners (holding_id, user_id)
    select holdings.id, links.user_id
    from unnest(${links.map((link) => link.holdingId)}::uuid[], ${links.map((link) => link.userId)}::uuid[])
      as links (holding_id, user_id)
    join holdings on holdings.id = links.holding_id and holdings.ended_on is null
    for key share of holdings
    on conflict do nothing`.execute(trx);
}

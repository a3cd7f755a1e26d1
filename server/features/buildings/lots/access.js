import { sql } from 'kysely';
import { admitMembers } from '#server/features/buildings/owners/members.js';

/** @import { Db } from '#server/db/database.js' */

/**
 * Makes users owners of holdings. A holding that a sale has ended, even one committed this instant, is passed over.
 * @param {Db} trx
 * @param {{ holdingId: string, userId: string }[]} links
 */
export async function linkOwners(trx, links) {
  /** @type {import('kysely').RawBuilder<{ ownerAccountId: string, userId: string }>} */
  const link = sql`
    with given as (
      select holdings.id, holdings.owner_account_id, links.user_id
      from unnest(${links.map(({ holdingId }) => holdingId)}::uuid[], ${links.map(({ userId }) => userId)}::uuid[])
        as links (holding_id, user_id)
      join holdings on holdings.id = links.holding_id and holdings.ended_on is null
      for key share of holdings
    ), linked as (insert into holding_owners (holding_id, user_id) select id, user_id from given on conflict do nothing)
    select distinct owner_account_id, user_id from given`;
  const { rows } = await link.execute(trx);
  if (rows.length > 0) await admitMembers(trx, rows);
}

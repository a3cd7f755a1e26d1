import { sql } from 'kysely';

/**
 * Notes who is a member of each side of these sales, so that a cancellation leaves them so.
 * @param {import('#server/db/database.js').Db} trx
 * @param {import('kysely').Expression<unknown>} which A condition on `sales` and `owner_account_id`.
 */
export const noteMembers = (trx, which) =>
  sql`
    insert into sale_members (sale_id, side, user_id)
    select sales.id, side, user_id
    from sales, lateral (values ('seller', seller_id), ('buyer', buyer_id)) as sides (side, owner_account_id)
    join account_members using (owner_account_id)
    where cancelled_at is null and ${which}
    on conflict do nothing`.execute(trx);

import { sql } from 'kysely';
import { syncRoomMembers } from '#server/features/incidents/index.js';
import { revokeInvitationsOf } from './invitations/revoke.js';

/**
 * Takes lots from addresses in bulk, with their owner accounts and the invitations that would give them back. The caller
 * holds the building's lock.
 * @param {import('#server/db/database.js').Db} trx
 * @param {import('#server/portal.js').Portal} portal
 * @param {{ holdingId: string, email: string, userId: string | null }[]} access No user yet: only an invitation.
 */
export async function revokeAccess(trx, portal, access) {
  if (access.length === 0) return;
  const holdingIds = access.map(({ holdingId }) => holdingId);
  const given = sql`jsonb_to_recordset(${JSON.stringify(access)}::jsonb) as given ("holdingId" uuid, email text, "userId" uuid)`;
  await revokeInvitationsOf(
    trx,
    holdingIds,
    sql`(email, holding_id) in (select given.email, "holdingId" from ${given})`,
  );
  await sql`
    with given as (select * from ${given}),
    unlinked as (delete from holding_owners using given where holding_id = "holdingId" and user_id = "userId")
    delete from account_members using given join holdings on holdings.id = "holdingId"
    where account_members.owner_account_id = holdings.owner_account_id and user_id = "userId"`.execute(trx);
  await syncRoomMembers(trx, portal, { holdingIds });
}

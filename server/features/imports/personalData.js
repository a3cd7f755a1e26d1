import { sql } from 'kysely';

/**
 * Undoing an import must bring back neither the access nor the address of someone whose account is deleted. Call it
 * while their invitations still exist.
 * @param {import('#server/db/database.js').Db} trx
 * @param {import('#server/portal.js').Portal} _portal
 * @param {{ userId: string }} who
 */
export async function erasePersonalData(trx, _portal, { userId }) {
  await sql`
    update imports set journal = null
    where journal is not null and exists (
      select from (
        select id::text from users where id = ${userId}
        union select email from users where id = ${userId}
        union select email from invitations where accepted_by = ${userId}
      ) as traces (trace) where strpos(journal, '"' || trace || '"') > 0)`.execute(trx);
}

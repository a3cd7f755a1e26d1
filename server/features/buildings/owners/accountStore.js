import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */

/**
 * @param {Db} trx
 * @param {string} buildingId
 * @param {{ id: string, name: string }[]} accounts
 */
export async function insertOwnerAccounts(trx, buildingId, accounts) {
  await sql`
    insert into owner_accounts (id, building_id, name)
    select id, ${buildingId}, name
    from jsonb_to_recordset(${JSON.stringify(accounts)}::jsonb) as (id uuid, name text)`.execute(trx);
}

/**
 * Corrects a spelling, for every lot of the account.
 * @param {Db} trx
 * @param {{ id: string, name: string }[]} accounts
 */
export async function renameOwnerAccounts(trx, accounts) {
  await sql`
    update owner_accounts set name = given.name
    from jsonb_to_recordset(${JSON.stringify(accounts)}::jsonb) as given (id uuid, name text)
    where owner_accounts.id = given.id and owner_accounts.name <> given.name`.execute(trx);
}

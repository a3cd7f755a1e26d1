import { sql } from 'kysely';
import { lockBuildings } from '#server/features/buildings/locks.js';
import { notFound } from '#server/http/errors.js';
import { accountVisibleTo } from './members.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/lots/ownership.js' */

/** The name of the owner of the `holdings` row in scope. @type {RawBuilder<string>} */
export const OWNER_NAME = sql`(select name from owner_accounts where id = holdings.owner_account_id)`;

/**
 * The rows of an account's holdings, past ones too.
 * @param {string} column Holds a holding's id.
 * @param {string} accountId
 * @returns {RawBuilder<import('kysely').SqlBool>}
 */
export const isOfAccount = (column, accountId) =>
  sql`${sql.ref(column)} = any(array(select id from holdings where owner_account_id = ${accountId}))`;

/** @param {string} column @returns {RawBuilder<string[]>} */
const ofCurrentLots = (column) => sql`array(
  select ${sql.ref(column)} from holdings join lots on lots.id = holdings.lot_id
  where holdings.owner_account_id = owner_accounts.id and holdings.ended_on is null order by lots.position)`;

/**
 * Owner accounts with their current lots, as far as this user may see them.
 * @param {Db} db
 * @param {Viewer} user
 */
export const selectOwnerAccounts = (db, user) =>
  db
    .selectFrom('ownerAccounts')
    .innerJoin('buildings', 'buildings.id', 'ownerAccounts.buildingId')
    .select(['ownerAccounts.id', 'ownerAccounts.buildingId', 'buildings.name as buildingName'])
    .select(['ownerAccounts.name', 'ownerAccounts.code', 'ownerAccounts.reference'])
    .select([ofCurrentLots('lots.id').as('lotIds'), ofCurrentLots('lots.number').as('lotNumbers')])
    .where('ownerAccounts.mergedInto', 'is', null)
    .where(accountVisibleTo(user, 'ownerAccounts.id'));

/**
 * The account, or 404. One that was merged into another is gone.
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 */
export const requireOwnerAccount = (db, user, id) =>
  selectOwnerAccounts(db, user)
    .where('ownerAccounts.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('owner account'));

/**
 * Takes the lock of the account's building, then gives the account as the last change left it.
 * @param {Db} trx
 * @param {string} id
 */
export async function lockOwnerAccount(trx, id) {
  const account = trx.selectFrom('ownerAccounts').where('id', '=', id);
  await lockBuildings(trx, account.select('buildingId'));
  return account
    .selectAll()
    .where('mergedInto', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('owner account'));
}

import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { selectOwnerAccounts } from '#server/features/buildings/index.js';
import { PEOPLE } from './queries.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * The firm's legal list of owners stays: names, capacities, postal addresses and lots. The sign-in's own e-mail and
 * phone leave it, and so do staff's notes on an account that nobody else shares. Runs before the invitations go.
 * @param {Db} trx
 * @param {Portal} _portal
 * @param {{ userId: string, pastAndPresentHoldingIds: string[] }} who
 */
export async function erasePersonalData(trx, _portal, { userId, pastAndPresentHoldingIds }) {
  const memberships = trx.selectFrom('accountMembers').select('ownerAccountId').where('userId', '=', userId);
  const own = memberships.union(
    trx.selectFrom('holdings').select('ownerAccountId').where('id', '=', anyOf(pastAndPresentHoldingIds)),
  );
  const ownIds = sql`array${own}`;
  const user = trx.selectFrom('users').where('id', '=', userId);
  const proven = user.select('email').where('isEmailVerified', '=', true);
  const invited = trx.selectFrom('invitations').select('email').where('acceptedBy', '=', userId);

  /**
   * Anywhere for a proven address. Any other, like a phone number, may be someone else's outside their own accounts.
   * @param {string} accountColumn
   * @param {RawBuilder<unknown>} email
   * @returns {RawBuilder<SqlBool>}
   */
  const isTheirEmail = (accountColumn, email) =>
    sql`(${email} = ${proven} or (${sql.ref(accountColumn)} = any(${ownIds}) and ${email} = any(array${invited})))`;

  for (const [table, accountColumn] of /** @type {const} */ ([
    ['ownerAccounts', 'id'],
    ['ownerPeople', 'ownerAccountId'],
  ])) {
    const hasTheirEmail = isTheirEmail(accountColumn, sql`email`);
    await sql`
      update ${sql.table(table)} set email = case when ${hasTheirEmail} then null else email end, phone = null
      where ${hasTheirEmail} or (${sql.ref(accountColumn)} = any(${ownIds}) and phone = ${user.select('phone')})`.execute(
      trx,
    );
  }

  const quotesTheirEmail = sql.join(
    [sql`before ->> 'email'`, sql`after ->> 'email'`].map((email) => isTheirEmail('ownerAccountId', email)),
    sql` or `,
  );
  await sql`delete from owner_changes where after - 'email' = '{}' and (${quotesTheirEmail})`.execute(trx);
  await sql`
    update owner_changes set before = before - 'email', after = after - 'email' where ${quotesTheirEmail}`.execute(trx);

  await sql`
    update owner_accounts set notes = null
    where id = any(array${memberships}) and notes is not null
      and not exists (select from account_members where owner_account_id = id and user_id <> ${userId})`.execute(trx);
}

/**
 * The records that the user reads in Profile, and the changes that they made to any.
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  return {
    ownerAccounts: await selectOwnerAccounts(db, { id: userId, role: 'coowner' })
      .select(['addressee', 'ownerAccounts.address', 'email', 'phone', 'delivery', PEOPLE.as('people')])
      .orderBy('buildings.name')
      .execute(),
    ownerAccountChanges: await db
      .selectFrom('ownerChanges')
      .select(['ownerAccountId', 'changedAt', 'after'])
      .where('changedBy', '=', userId)
      .where('isByStaff', '=', false)
      .orderBy('changedAt')
      .execute(),
  };
}

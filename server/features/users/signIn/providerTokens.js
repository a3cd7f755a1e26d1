// Apple requires that deleting an account also ends the portal's place in the person's Apple account.

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

export const REVOKE_JOB = 'providerTokens.revoke';

/**
 * @param {Db} trx
 * @param {{ userId: string, provider: string, token: string }} row
 */
export const keepProviderToken = (trx, row) =>
  trx
    .insertInto('providerTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} userId
 */
export async function queueRevocation(trx, { jobs }, userId) {
  const tokens = await trx.selectFrom('providerTokens').select('id').where('userId', '=', userId).execute();
  await jobs.enqueueMany(trx, REVOKE_JOB, tokens);
}

/**
 * @param {Portal} portal
 * @param {{ id: string }} job
 */
export async function revokeProviderToken({ db, openId }, { id }) {
  const row = await db.selectFrom('providerTokens').selectAll().where('id', '=', id).executeTakeFirst();
  // A provider that is no longer set up cannot be asked.
  if (row && openId.providers.some((provider) => provider.id === row.provider)) {
    await openId.revoke(row.provider, row.token);
  }
  await db.deleteFrom('providerTokens').where('id', '=', id).execute();
}

// Whoever had their account deleted stays in the firm's own files, which must not bring them a new invitation.
import { anyOf } from '#server/db/anyOf.js';
import { hashEmail } from '#server/features/users/secrets.js';

/** @import { Db } from '#server/db/database.js' */

/**
 * @param {Db} trx
 * @param {string[]} emails
 */
export async function noteErasedAddresses(trx, emails) {
  if (emails.length === 0) return;
  await trx
    .insertInto('erasedAddresses')
    .values(emails.map((email) => ({ emailHash: hashEmail(email) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * For addresses that staff have chosen to invite again.
 * @param {Db} trx
 * @param {string[]} emails
 */
export const forgetErasedAddresses = (trx, emails) =>
  trx
    .deleteFrom('erasedAddresses')
    .where('emailHash', '=', anyOf(emails.map(hashEmail)))
    .execute();

/**
 * @template {{ email: string }} Invitation
 * @param {Db} db
 * @param {Invitation[]} invitations Those that a file would make.
 */
export async function withoutErasedAddresses(db, invitations) {
  const hashes = invitations.map(({ email }) => hashEmail(email));
  const rows = await db.selectFrom('erasedAddresses').selectAll().where('emailHash', '=', anyOf(hashes)).execute();
  const erased = new Set(rows.map(({ emailHash }) => emailHash));
  return invitations.filter((_, index) => !erased.has(hashes[index]));
}

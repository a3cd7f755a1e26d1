import { invalidFields } from '#server/http/errors.js';

/**
 * The owner whom a sale or a move gives lots to: another of the same building, or one that is yet to be made.
 * @param {import('#server/db/database.js').Db} db
 * @param {{ id: string, buildingId: string }} giver
 * @param {{ ownerAccountId?: string | null, ownerName?: string }} named
 * @param {string} newId
 */
export async function findReceiver(db, giver, { ownerAccountId, ownerName = '' }, newId) {
  if (!ownerAccountId) return { id: newId, name: ownerName.trim(), isNew: true };
  const account = await db
    .selectFrom('ownerAccounts')
    .select(['id', 'name'])
    .where((eb) => eb.and({ id: ownerAccountId, buildingId: giver.buildingId }))
    .where('mergedInto', 'is', null)
    .executeTakeFirstOrThrow(() => invalidFields({ ownerAccountId: 'owner_not_in_building' }));
  if (account.id === giver.id) throw invalidFields({ ownerAccountId: 'same_owner' });
  return { ...account, isNew: false };
}

import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf, readByIds } from '#server/db/anyOf.js';
import { findCostKeys, findHeldLots, findKeysInUse } from '#server/features/buildings/index.js';
import { findAccounts } from '#server/features/imports/accounts.js';
import { findAccountsWithEntries } from '#server/features/money/index.js';
import { findInvitations } from '#server/features/users/index.js';

/** @typedef {Awaited<ReturnType<typeof readBuilding>>} Building */

/**
 * All that a list of lots is compared with.
 * @param {import('#server/db/database.js').Db} db
 * @param {string} buildingId
 */
export async function readBuilding(db, buildingId) {
  const lots = await findHeldLots(db, buildingId);
  const accounts = await findAccounts(db, buildingId);
  const keys = await findCostKeys(db, buildingId);
  const keysInUse = await findKeysInUse(
    db,
    keys.map(({ id }) => id),
  );
  const accountIds = accounts.map(({ id }) => id);
  const holdingIds = lots.map(({ holdingId }) => holdingId);
  const withEntries = new Set(await readByIds(accountIds, (ids) => findAccountsWithEntries(db, ids)));
  const invitations = await readByIds(holdingIds, (ids) => findInvitations(db, ids));
  const links = await readByIds(holdingIds, (ids) =>
    db
      .selectFrom('holdingOwners')
      .innerJoin('users', 'users.id', 'userId')
      .select(['holdingId', 'userId', 'email'])
      .where('holdingId', '=', anyOf(ids))
      .orderBy('email')
      .execute(),
  );
  const members = await readByIds(accountIds, (ids) =>
    db
      .selectFrom('accountMembers')
      .innerJoin('users', 'users.id', 'userId')
      .select(['ownerAccountId', 'email'])
      .where('ownerAccountId', '=', anyOf(ids))
      .orderBy('email')
      .execute(),
  );

  const accountOf = Object.fromEntries(lots.map(({ holdingId, ownerAccountId }) => [holdingId, ownerAccountId]));
  const invitationsByHolding = groupBy(invitations, 'holdingId');
  const waiting = invitations.filter(({ status }) => status === 'pending').map((some) => ({ ...some, userId: null }));
  /** Those who have a lot, and those who would on signing in. An invitation's link works with any address. */
  const access = [...links, ...waiting].map(({ holdingId, userId, email }) => ({
    holdingId,
    ownerAccountId: accountOf[holdingId],
    userId,
    email,
    invitedAs: (invitationsByHolding[holdingId] ?? []).flatMap((some) =>
      userId && some.acceptedBy === userId ? some.email : [],
    ),
  }));
  const accessByHolding = groupBy(access, 'holdingId');
  const known = groupBy([...links, ...invitations], 'holdingId');
  const membersByAccount = groupBy(members, 'ownerAccountId');
  const emailsOf = (/** @type {{ email: string }[]} */ rows = []) => uniq(rows.map(({ email }) => email));

  return {
    lots,
    accounts,
    access,
    removableKeys: keys.filter(({ id }) => !keysInUse.includes(id)),
    hasEntries: (/** @type {string} */ accountId) => withEntries.has(accountId),
    accessTo: (/** @type {string} */ holdingId) => accessByHolding[holdingId] ?? [],
    /** Those ever invited to a holding, even if that was revoked, or linked to it. */
    knownEmailsOf: (holdingId = '') => emailsOf(known[holdingId]),
    membersOf: (accountId = '') => emailsOf(membersByAccount[accountId]),
  };
}

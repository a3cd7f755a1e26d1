import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { MAX_OWNERS_AT_ONCE } from '#domain/schemas/owners/merging.js';
import { anyOf } from '#server/db/anyOf.js';
import { requireBuilding, selectOwnerAccounts } from '#server/features/buildings/index.js';
import { invalidFields } from '#server/http/errors.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { LikelyDuplicates } from '#domain/schemas/owners/merging.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

const SUGGESTIONS_SHOWN = 50;

/** @typedef {{ id: string, reason: LikelyDuplicates['reasons'][number], value: string }} Trait */

/**
 * The addresses, phones and sign-ins of a building's accounts.
 * @param {Db} db
 * @param {string} buildingId
 */
async function findTraits(db, buildingId) {
  /** @type {RawBuilder<Trait>} */
  const query = sql`
    with accounts as (
      select id, email, phone from owner_accounts where building_id = ${buildingId} and merged_into is null
    ), held as (
      select accounts.id, holdings.id as holding_id from accounts join holdings on owner_account_id = accounts.id
    ), signed_in as (
      select id, user_id from held join holding_owners using (holding_id)
      union select id, user_id from accounts join account_members on owner_account_id = id
    ), contacts as (
      select id, email, phone from accounts
      union all select id, owner_people.email, owner_people.phone from accounts join owner_people on owner_account_id = id
      union all select signed_in.id, email, phone from signed_in join users on users.id = user_id
      union all select held.id, email, null from held join invitation_holdings using (holding_id)
        join invitations on invitations.id = invitation_id where status = 'pending'
    )
    select id, 'signIn' as reason, user_id::text as value from signed_in
    union select id, 'email', lower(email) from contacts where email <> ''
    union select id, 'phone', phone from contacts where phone <> ''`;
  return (await query.execute(db)).rows;
}

/**
 * Accounts that have one trait in common make a suggestion. Traits are not chained: a notary's address on two records
 * says nothing of a third that has the phone of one.
 * @param {Db} db
 * @param {Viewer} staff
 * @param {string} buildingId
 * @param {string} [ownerAccountId]
 */
export async function suggestDuplicates(db, staff, buildingId, ownerAccountId) {
  await requireBuilding(db, buildingId);
  /** @type {RawBuilder<string[]>} */
  const setIds = sql`array(select set_id from distinct_owners where owner_account_id = owner_accounts.id)`;
  const accounts = await selectOwnerAccounts(db, staff)
    .select(setIds.as('setIds'))
    .where('ownerAccounts.buildingId', '=', buildingId)
    .execute();
  const accountOf = new Map(accounts.map((account) => [account.id, account]));
  /** @type {Trait[]} */
  const names = accounts.map(({ id, name }) => ({ id, reason: 'name', value: ownerNameKey(name) }));
  const traits = [...names, ...(await findTraits(db, buildingId))].filter(({ value }) => value);

  const alike = Object.values(groupBy(traits, ({ reason, value }) => `${reason} ${value}`))
    .map((group) => ({ reason: group[0].reason, ids: group.map(({ id }) => id).sort() }))
    .filter(({ ids }) => ids.length > 1 && (!ownerAccountId || ids.includes(ownerAccountId.toLowerCase())));
  const suggestions = Object.values(groupBy(alike, ({ ids }) => ids.join())).flatMap((same) => {
    const found = same[0].ids.flatMap((id) => accountOf.get(id) ?? []);
    const owners = sortBy(found, [({ code }) => !code, ({ lotIds }) => -lotIds.length, 'reference']).slice(
      0,
      MAX_OWNERS_AT_ONCE,
    );
    if (owners.length < 2 || intersection(...owners.map((owner) => owner.setIds)).length > 0) return [];
    const reasons = uniq(same.map(({ reason }) => reason)).sort();
    // One sign-in has one address and one phone.
    const isImplied = (/** @type {string} */ reason) =>
      reasons.includes('signIn') && ['email', 'phone'].includes(reason);
    return [{ owners, reasons: reasons.filter((reason) => !isImplied(reason)) }];
  });
  const ranked = sortBy(suggestions, [({ reasons }) => -reasons.length, 'owners.0.name', 'owners.0.reference']);
  return { items: ranked.slice(0, SUGGESTIONS_SHOWN), total: ranked.length };
}

/**
 * These accounts are no longer suggested together, until another comes to look like them.
 * @param {Db} db
 * @param {string} buildingId
 * @param {string[]} ownerAccountIds
 */
export const dismissDuplicates = (db, buildingId, ownerAccountIds) =>
  db.transaction().execute(async (trx) => {
    await requireBuilding(trx, buildingId, { lock: true });
    const ids = uniq(ownerAccountIds.map((id) => id.toLowerCase())).sort();
    const accounts = await trx
      .selectFrom('ownerAccounts')
      .select('id')
      .where('id', '=', anyOf(ids))
      .where('buildingId', '=', buildingId)
      .where('mergedInto', 'is', null)
      .execute();
    if (accounts.length < ids.length) throw invalidFields({ ownerAccountIds: 'owner_not_in_building' });
    // The same accounts give the same set, so that this can be sent again.
    const setId = createHash('sha256').update(ids.join()).digest('hex').slice(0, 32);
    await trx
      .insertInto('distinctOwners')
      .values(ids.map((ownerAccountId) => ({ setId, ownerAccountId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

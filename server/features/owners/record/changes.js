import { sql } from 'kysely';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { checkOwnerChanges, OWN_FIELDS, tidyOwnerChanges } from '#domain/property/ownerRules.js';
import { MAILING_FIELDS } from '#domain/schemas/owners/ownerRecord.js';
import { lockOwnerAccount, requireOwnerAccount } from '#server/features/buildings/index.js';
import { ApiError, invalidFields } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { getOwner } from './queries.js';

/** @import { OwnerChanges, OwnerFields } from '#domain/schemas/owners/ownerRecord.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} trx
 * @param {{ id: string, buildingId: string }} owner
 * @param {string} code
 */
async function assertCodeIsFree(trx, { id, buildingId }, code) {
  const holder = await trx
    .selectFrom('ownerAccounts')
    .select('id')
    .where(sql`lower(code)`, '=', sql`lower(${code})`)
    .where('buildingId', '=', buildingId)
    .where('mergedInto', 'is', null)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (holder) {
    throw new ApiError(409, 'owner_code_taken', 'Another owner of the building has this code.', {
      code: 'owner_code_taken',
    });
  }
}

/**
 * @param {Db} trx
 * @param {string} ownerAccountId
 * @param {OwnerFields['people']} people
 */
async function replacePeople(trx, ownerAccountId, people) {
  await trx.deleteFrom('ownerPeople').where('ownerAccountId', '=', ownerAccountId).execute();
  if (people.length === 0) return;
  await trx
    .insertInto('ownerPeople')
    .values(people.map((person, position) => ({ ...person, ownerAccountId, position })))
    .execute();
}

/**
 * Staff change any field of an owner's record; its members, the address and the choice of post or e-mail.
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 * @param {OwnerChanges} body
 */
export const updateOwner = (portal, user, id, { seen, ...changes }) =>
  portal.db.transaction().execute(async (trx) => {
    const isByStaff = user.role === 'staff';
    // Before the lock, which a stranger must not be able to hold.
    await requireOwnerAccount(trx, user, id);
    if (!isByStaff && Object.keys(omit(changes, OWN_FIELDS)).length > 0) {
      throw new ApiError(403, 'not_staff', `An owner may change only: ${OWN_FIELDS.join(', ')}.`);
    }
    await lockOwnerAccount(trx, id);
    const read = () => getOwner({ ...portal, db: trx }, user, id);
    const owner = await read();
    const errors = checkOwnerChanges(changes, owner);
    if (errors) throw invalidFields(errors);
    const wanted = tidyOwnerChanges(changes);
    assertAsSeen(owner, seen, { wanted });

    const { people, ...fields } = wanted;
    if (fields.code) await assertCodeIsFree(trx, owner, fields.code);
    if (people) await replacePeople(trx, id, people);
    if (Object.keys(fields).length > 0)
      await trx.updateTable('ownerAccounts').set(fields).where('id', '=', id).execute();

    const moved = MAILING_FIELDS.filter((name) => name in fields && !isEqual(fields[name], owner[name]));
    if (moved.length > 0) {
      const values = { before: pick(owner, moved), after: pick(fields, moved) };
      await trx
        .insertInto('ownerChanges')
        .values({ ...values, ownerAccountId: id, changedAt: portal.now(), changedBy: user.id, isByStaff })
        .execute();
    }
    return read();
  });

import { randomUUID } from 'node:crypto';
import { contactRules, parseContactPhone } from '#domain/property/contactRules.js';
import { blankToNull } from '#domain/text.js';
import { requireBuilding } from '#server/features/buildings/queries.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { requireContact } from './queries.js';

/** @import { ContactChanges, ContactFields, NewContact } from '#domain/schemas/contacts.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/lots/ownership.js' */

/**
 * @param {Db} trx
 * @param {ContactFields} fields
 */
async function toColumns(trx, fields) {
  assertValid(fields, contactRules);
  if (fields.buildingId) await requireBuilding(trx, fields.buildingId);
  return {
    buildingId: fields.buildingId ?? null,
    category: fields.category,
    label: fields.label,
    phone: /** @type {string} */ (parseContactPhone(fields.phone)),
    hours: blankToNull(fields.hours),
  };
}

/**
 * @param {Db} trx
 * @param {Viewer} user
 * @param {NewContact} contact
 */
export async function addContact(trx, user, { id = randomUUID(), ...fields }) {
  const columns = await toColumns(trx, fields);
  const read = () => requireContact(trx, user, id);
  const creation = { id, userId: user.id, content: columns, read };
  if (!(await isAlreadyCreated(trx, { table: 'contacts', creatorColumn: 'createdBy', ...creation }))) {
    await trx
      .insertInto('contacts')
      .values({ id, ...columns, createdBy: user.id })
      .execute();
  }
  return read();
}

/**
 * @param {Db} trx
 * @param {Viewer} user
 * @param {string} id
 * @param {ContactChanges} changes
 */
export async function changeContact(trx, user, id, { seen, ...changes }) {
  const contact = await requireContact(trx, user, id, { lock: true });
  const columns = await toColumns(trx, { ...contact, ...changes });
  assertAsSeen(contact, seen, { wanted: columns });
  await trx.updateTable('contacts').set(columns).where('id', '=', id).execute();
  return requireContact(trx, user, id);
}

/**
 * @param {Db} db
 * @param {string} id
 */
export async function removeContact(db, id) {
  await db
    .deleteFrom('contacts')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('contact'));
}

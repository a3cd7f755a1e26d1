import { formatPhone } from '#domain/phone.js';
import { isListedFor } from '#server/features/buildings/archive.js';
import { buildingVisibleTo } from '#server/features/buildings/lots/ownership.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { Contact, ContactQuery } from '#domain/schemas/contacts.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/lots/ownership.js' */

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} [buildingId] Keeps that building's numbers and the firm-wide ones.
 */
const selectVisibleContacts = (db, user, buildingId) =>
  db
    .selectFrom('contacts')
    .leftJoin('buildings', 'buildings.id', 'contacts.buildingId')
    .select(['contacts.id', 'buildingId', 'buildings.name as buildingName', 'category', 'label', 'phone', 'hours'])
    .where((eb) => eb('buildingId', 'is', null).or(buildingVisibleTo(user, 'contacts.buildingId')))
    .$call((query) =>
      buildingId ? query.where((eb) => eb('buildingId', 'is', null).or('buildingId', '=', buildingId)) : query,
    );

/**
 * Formatted here, so that the app can show numbers without loading the phone-number metadata.
 * @param {Omit<Contact, 'displayPhone'>} contact
 * @returns {Contact}
 */
const withDisplayPhone = (contact) => ({ ...contact, displayPhone: formatPhone(contact.phone) });

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {ContactQuery} query
 */
export async function listContacts(db, user, query) {
  const contacts = selectVisibleContacts(db, user, query.buildingId).$if(!query.buildingId, (all) =>
    all.where((eb) => eb('buildingId', 'is', null).or(isListedFor(user, 'contacts.buildingId'))),
  );
  const { items, next } = await paginate(contacts, query, { by: ['contacts.position'] });
  return { items: items.map(withDisplayPhone), next };
}

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 * @param {{ lock?: boolean }} [options]
 */
export async function requireContact(db, user, id, { lock = false } = {}) {
  const contact = await selectVisibleContacts(db, user)
    .where('contacts.id', '=', id)
    .$if(lock, (query) => query.forUpdate('contacts'))
    .executeTakeFirstOrThrow(() => notFound('contact'));
  return withDisplayPhone(contact);
}

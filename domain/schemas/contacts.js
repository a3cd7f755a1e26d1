import { Type } from 'typebox';
import { CONTACT_CATEGORIES } from '#domain/property/contacts.js';
import { ChangesTo, Field, Id, Nullable, OneOf, PageQuery } from './common.js';

/** @import { Static } from 'typebox' */

export const ContactCategory = OneOf(CONTACT_CATEGORIES);
/** @typedef {Static<typeof ContactCategory>} ContactCategory */

export const Contact = Type.Object({
  id: Id,
  buildingId: Nullable(Id),
  buildingName: Nullable(Type.String({ description: 'Null for a number that serves every building.' })),
  category: ContactCategory,
  label: Type.String(),
  phone: Type.String({ description: 'E.164, or the digits of a short number such as 18.' }),
  displayPhone: Type.String({ description: 'As people write it.' }),
  hours: Nullable(Type.String()),
});
/** @typedef {Static<typeof Contact>} Contact */

const ContactFields = Type.Object({
  buildingId: Type.Optional(Nullable(Id)),
  category: ContactCategory,
  label: Field,
  phone: Field,
  hours: Type.Optional(Nullable(Field)),
});
/** @typedef {Static<typeof ContactFields>} ContactFields */

export const NewContact = Type.Object({ id: Type.Optional(Id), ...ContactFields.properties });
/** @typedef {Static<typeof NewContact>} NewContact */

export const ContactChanges = ChangesTo(ContactFields, Contact);
/** @typedef {Static<typeof ContactChanges>} ContactChanges */

export const ContactQuery = PageQuery({ buildingId: Type.Optional(Id) });
/** @typedef {Static<typeof ContactQuery>} ContactQuery */

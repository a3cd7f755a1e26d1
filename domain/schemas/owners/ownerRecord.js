import { Type } from 'typebox';
import { OWNER_LIMITS } from '#domain/property/ownerRules.js';
import { DELIVERIES } from '#domain/property/owners.js';
import { CalendarDate, ChangesTo, Id, Instant, Nullable, OneOf } from '#domain/schemas/common.js';
import { LotType } from '#domain/schemas/lots.js';
import { OwnerAccount, OwnerPerson, PostalAddress } from './owners.js';
import { Person } from '#domain/schemas/users.js';

/** @import { Static } from 'typebox' */

const mailingFields = {
  addressee: Nullable(Type.String({ description: "The name on the envelope, when it is not the account's." })),
  address: Nullable(PostalAddress),
  email: Nullable(Type.String()),
  delivery: OneOf(DELIVERIES),
};

/** The fields that say where an owner's notices go. Each change to them is kept. */
export const MAILING_FIELDS = /** @type {(keyof typeof mailingFields)[]} */ (Object.keys(mailingFields));

const OwnerRecord = Type.Object({
  ...OwnerAccount.properties,
  ...mailingFields,
  phone: Nullable(Type.String()),
  people: Type.Array(OwnerPerson, { maxItems: OWNER_LIMITS.people }),
});
/** @typedef {Static<typeof OwnerRecord>} OwnerRecord */

const OwnerLot = Type.Object({
  id: Id,
  holdingId: Id,
  number: Type.String(),
  type: LotType,
  ownedSince: Nullable(CalendarDate),
  soldOn: Nullable(CalendarDate),
  hasTenants: Type.Boolean(),
});
/** @typedef {Static<typeof OwnerLot>} OwnerLot */

const OwnerUser = Type.Object({
  ...Person.properties,
  phone: Nullable(Type.String()),
  isMember: Type.Boolean({ description: 'Sees what covers the whole account, such as its statement.' }),
  lotNumbers: Type.Array(Type.String()),
});
/** @typedef {Static<typeof OwnerUser>} OwnerUser */

const MailingChange = Type.Object({
  id: Id,
  changedAt: Instant,
  changedByName: Nullable(Type.String({ description: 'Null once that sign-in is deleted.' })),
  isByStaff: Type.Boolean(),
  before: Type.Partial(Type.Object(mailingFields)),
  after: Type.Partial(Type.Object(mailingFields)),
});
/** @typedef {Static<typeof MailingChange>} MailingChange */

const StaffFields = Type.Object({
  notes: Nullable(Type.String()),
  lots: Type.Array(OwnerLot, { description: 'Current ones first, then those sold.' }),
  users: Type.Array(OwnerUser, { description: 'The sign-ins that see the account or one of its lots.' }),
  changes: Type.Array(MailingChange, { description: 'The latest 20, newest first.' }),
});
/** @typedef {OwnerRecord & Static<typeof StaffFields>} StaffOwner */

export const OwnerReply = Type.Object(
  { ...OwnerRecord.properties, ...Type.Partial(StaffFields).properties },
  { description: 'Only staff are given the optional fields.' },
);

const OwnerFields = Type.Object({
  ...Type.Pick(OwnerRecord, ['name', 'code', 'phone', 'people']).properties,
  ...mailingFields,
  notes: StaffFields.properties.notes,
});
/** @typedef {Static<typeof OwnerFields>} OwnerFields */

export const OwnerChanges = ChangesTo(OwnerFields, OwnerFields);
/** @typedef {Static<typeof OwnerChanges>} OwnerChanges */

import { Type } from 'typebox';
import { DELIVERIES } from '#domain/owners.js';
import { CalendarDate, Id, Nullable, OneOf } from './common.js';
import { LotType } from './lots.js';
import { OwnerAccount, OwnerPerson, PostalAddress } from './owners.js';

/** @import { Static } from 'typebox' */

const OwnerRecord = Type.Object({
  ...OwnerAccount.properties,
  people: Type.Array(OwnerPerson),
  addressee: Nullable(Type.String({ description: "The name on the envelope, when it is not the account's." })),
  address: Nullable(PostalAddress),
  email: Nullable(Type.String()),
  phone: Nullable(Type.String()),
  delivery: OneOf(DELIVERIES),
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

const StaffFields = Type.Object({
  notes: Nullable(Type.String()),
  lots: Type.Array(OwnerLot, { description: 'Current ones first, then those sold.' }),
});
/** @typedef {OwnerRecord & Static<typeof StaffFields>} StaffOwner */

export const OwnerReply = Type.Object(
  { ...OwnerRecord.properties, ...Type.Partial(StaffFields).properties },
  { description: 'Only staff are given the optional fields.' },
);

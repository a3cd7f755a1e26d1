import { Type } from 'typebox';
import { CAPACITIES } from '#domain/property/owners.js';
import { SearchText } from '#domain/schemas/buildings.js';
import { Standing } from '#domain/schemas/money/calls.js';
import { Id, Nullable, OneOf, PageQuery } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

export const PostalAddress = Type.Object({
  lines: Type.Array(Type.String()),
  postcode: Nullable(Type.String()),
  city: Nullable(Type.String()),
  country: Nullable(Type.String({ description: 'Null for France.' })),
});
/** @typedef {Static<typeof PostalAddress>} PostalAddress */

export const OwnerPerson = Type.Object({
  name: Type.String(),
  capacity: OneOf(CAPACITIES),
  email: Nullable(Type.String()),
  phone: Nullable(Type.String()),
});
/** @typedef {Static<typeof OwnerPerson>} OwnerPerson */

export const AccountFigures = Type.Object({
  balanceCents: Type.Integer({ description: 'The sum of its entries, later calls included. Owed is positive.' }),
  dueNowCents: Standing.properties.dueNowCents,
  creditCents: Standing.properties.creditCents,
});
/** @typedef {Static<typeof AccountFigures>} AccountFigures */

export const OwnerAccount = Type.Object({
  id: Id,
  buildingId: Id,
  buildingName: Type.String(),
  name: Type.String({ description: 'Empty while the owner is unknown.' }),
  code: Nullable(Type.String({ description: "The firm's own, from its accounting package." })),
  reference: Type.String({ description: 'What to write on a transfer. It never changes.' }),
  lotIds: Type.Array(Id, { description: 'Its current lots: none once all are sold.' }),
  lotNumbers: Type.Array(Type.String()),
  ...AccountFigures.properties,
});
/** @typedef {Static<typeof OwnerAccount>} OwnerAccount */

export const OwnerAccountQuery = PageQuery({
  buildingId: Type.Optional(Id),
  q: Type.Optional(
    Type.String({ ...SearchText, description: 'Starts of words of the name, a code, or a lot number.' }),
  ),
});
/** @typedef {Static<typeof OwnerAccountQuery>} OwnerAccountQuery */

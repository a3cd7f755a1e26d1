import { Type } from 'typebox';
import { LOT_LIMITS } from '#domain/buildings.js';
import { CalendarDate, ChangesTo, Id, Instant, Nullable, OneOf, PageQuery, Text } from './common.js';
import { Building, CardPayee, LotType } from './lots.js';
import { Person } from './users.js';

/** @import { Static } from 'typebox' */

export const SearchText = Type.String({
  maxLength: 100,
  description: 'Starts of words; case and accents are ignored.',
});
export const SearchedPageQuery = PageQuery({ q: Type.Optional(SearchText) });
/** @typedef {Static<typeof SearchedPageQuery>} SearchedPageQuery */

export const BuildingRow = Type.Object({ ...Building.properties, lotCount: Type.Integer() });
/** @typedef {Static<typeof BuildingRow>} BuildingRow */

export const Payee = Type.Object({
  iban: Nullable(Type.String()),
  cardPayee: CardPayee,
  stripeAccountId: Nullable(Type.String()),
});
/** @typedef {Static<typeof Payee>} Payee */

export const PayeeChange = Type.Object({
  id: Id,
  changedAt: Instant,
  changedByName: Nullable(Type.String({ description: 'Null once that account is deleted.' })),
  before: Payee,
  after: Payee,
});
/** @typedef {Static<typeof PayeeChange>} PayeeChange */

export const BuildingDetail = Type.Object({
  ...BuildingRow.properties,
  ...Payee.properties,
  linkedLotCount: Type.Integer({ description: 'Lots with at least one owner who has an account.' }),
  totalShares: Type.Integer(),
  keys: Type.Array(Type.Object({ name: Type.String(), totalShares: Type.Integer() })),
  payeeChanges: Type.Array(PayeeChange, { description: 'The latest 20, newest first.' }),
});
/** @typedef {Static<typeof BuildingDetail>} BuildingDetail */

const buildingFields = {
  name: Text(1000),
  address: Text(1000),
  managerName: Text(1000),
  managerPhone: Text(100),
  iban: Type.Optional(Nullable(Text(100))),
  cardPayee: CardPayee,
  stripeAccountId: Type.Optional(Nullable(Text(100))),
};
export const NewBuilding = Type.Object({ id: Type.Optional(Id), ...buildingFields });
/** @typedef {Static<typeof NewBuilding>} NewBuilding */
export const BuildingChanges = ChangesTo(Type.Object(buildingFields), BuildingDetail);
/** @typedef {Static<typeof BuildingChanges>} BuildingChanges */

export const LotRow = Type.Object({
  id: Id,
  buildingId: Id,
  buildingName: Type.String(),
  number: Type.String(),
  type: LotType,
  floor: Nullable(Type.Integer()),
  shares: Type.Integer(),
  ownerAccountId: Id,
  ownerName: Type.String({ description: 'Empty while the owner is unknown.' }),
  access: OneOf(/** @type {const} */ (['linked', 'invited', 'refused', 'delayed', 'none'])),
});
/** @typedef {Static<typeof LotRow>} LotRow */

export const StaffLot = Type.Object({
  ...LotRow.properties,
  surfaceM2: Nullable(Type.Number()),
  keys: Type.Record(Type.String(), Type.Integer()),
  holdingId: Id,
  ownedSince: Nullable(CalendarDate),
  owners: Type.Array(Type.Object({ ...Person.properties, phone: Nullable(Type.String()) })),
  pastOwners: Type.Array(Type.Object({ id: Id, ownerAccountId: Id, ownerName: Type.String(), endedOn: CalendarDate })),
});
/** @typedef {Static<typeof StaffLot>} StaffLot */

const lotFields = {
  number: Text(1000),
  type: LotType,
  floor: Type.Optional(Nullable(Type.Integer())),
  surfaceM2: Type.Optional(Nullable(Type.Number())),
  shares: Type.Integer(),
  keys: Type.Optional(
    Type.Array(Type.Object({ name: Text(1000), shares: Type.Integer() }), {
      maxItems: LOT_LIMITS.keys,
      description: "Replaces the lot's shares in the keys other than the general one.",
    }),
  ),
  ownerName: Type.Optional(Text(1000)),
};
export const NewLot = Type.Object({ id: Type.Optional(Id), ...lotFields });
/** @typedef {Static<typeof NewLot>} NewLot */
export const LotChanges = ChangesTo(Type.Object(lotFields), StaffLot);
/** @typedef {Static<typeof LotChanges>} LotChanges */

export const OwnerParams = Type.Object({ id: Id, userId: Id });

import { Type } from 'typebox';
import { LOT_LIMITS } from '#domain/property/buildings.js';
import { CalendarDate, ChangesTo, Field, Id, Instant, Nullable, OneOf, PageQuery, Seen } from './common.js';
import { Building, CardPayee, LotType } from './lots.js';
import { Person } from './users.js';

/** @import { Static } from 'typebox' */

export const SearchText = Type.String({
  maxLength: 100,
  description: 'Starts of words; case and accents are ignored.',
});
export const SearchedPageQuery = PageQuery({ q: Type.Optional(SearchText) });
/** @typedef {Static<typeof SearchedPageQuery>} SearchedPageQuery */

export const BuildingQuery = PageQuery({
  q: Type.Optional(SearchText),
  archived: Type.Optional(Type.Boolean({ description: 'The archived buildings, instead of the others.' })),
});
/** @typedef {Static<typeof BuildingQuery>} BuildingQuery */

export const BuildingRow = Type.Object({
  ...Building.properties,
  lotCount: Type.Integer(),
  archivedAt: Nullable(Instant),
});
/** @typedef {Static<typeof BuildingRow>} BuildingRow */

export const Payee = Type.Object({
  iban: Nullable(Type.String()),
  accountHolder: Building.properties.accountHolder,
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

/** `shared`: several buildings use the portal's own Stripe account. `noSecret`: the Connect webhook is not set up. */
export const CardAlert = OneOf(/** @type {const} */ (['unknown', 'inactive', 'own', 'shared', 'noSecret']));
/** @typedef {Static<typeof CardAlert>} CardAlert */
/** @typedef {Exclude<CardAlert, 'shared' | 'noSecret'>} CardProblem Why a connected account takes no card. */

export const CostKey = Type.Object({
  id: Id,
  name: Type.String(),
  totalShares: Type.Number(),
  lotCount: Type.Integer({ description: 'Lots with shares in it.' }),
});
/** @typedef {Static<typeof CostKey>} CostKey */

export const CostKeyDetail = Type.Object({
  ...CostKey.properties,
  buildingId: Id,
  isInUse: Type.Boolean({ description: 'A budget is split by it, so it cannot be removed.' }),
});
/** @typedef {Static<typeof CostKeyDetail>} CostKeyDetail */
export const CostKeyChanges = ChangesTo(Type.Object({ name: Field }), CostKey);
/** @typedef {Static<typeof CostKeyChanges>} CostKeyChanges */
export const KeyRemovalQuery = Type.Object({
  seenTotalShares: Type.Optional(Type.Number({ description: 'The removal is 409 if it has changed.' })),
});

export const BuildingDetail = Type.Object({
  ...BuildingRow.properties,
  ...Payee.properties,
  cardAlert: Nullable(CardAlert),
  linkedLotCount: Type.Integer({ description: 'Lots with at least one owner who has an account.' }),
  totalShares: Type.Number(),
  keys: Type.Array(CostKey, { description: 'Those other than the general one.' }),
  twinId: Nullable(Type.String({ description: 'Another building with the same name and address.' })),
  payeeChanges: Type.Array(PayeeChange, { description: 'The latest 20, newest first.' }),
});
/** @typedef {Static<typeof BuildingDetail>} BuildingDetail */

const buildingFields = {
  name: Field,
  address: Field,
  managerName: Field,
  managerPhone: Field,
  iban: Type.Optional(Nullable(Field)),
  accountHolder: Type.Optional(Nullable(Field)),
  cardPayee: CardPayee,
  stripeAccountId: Type.Optional(Nullable(Field)),
};
export const NewBuilding = Type.Object({
  id: Type.Optional(Id),
  ...buildingFields,
  refuseTwin: Type.Optional(Type.Boolean({ description: '409 if a building has this name and address.' })),
});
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
  shares: Type.Number(),
  ownerAccountId: Id,
  ownerName: Type.String({ description: 'Empty while the owner is unknown.' }),
  access: OneOf(/** @type {const} */ (['linked', 'invited', 'refused', 'delayed', 'none'])),
});
/** @typedef {Static<typeof LotRow>} LotRow */

export const StaffLot = Type.Object({
  ...LotRow.properties,
  surfaceM2: Nullable(Type.Number()),
  keys: Type.Record(Type.String(), Type.Number()),
  holdingId: Id,
  ownedSince: Nullable(CalendarDate),
  owners: Type.Array(Type.Object({ ...Person.properties, phone: Nullable(Type.String()) })),
  pastOwners: Type.Array(Type.Object({ id: Id, ownerAccountId: Id, ownerName: Type.String(), endedOn: CalendarDate })),
});
/** @typedef {Static<typeof StaffLot>} StaffLot */

const lotFields = {
  number: Field,
  type: LotType,
  floor: Type.Optional(Nullable(Type.Integer())),
  surfaceM2: Type.Optional(Nullable(Type.Number())),
  shares: Type.Number(),
  keys: Type.Optional(
    Type.Array(Type.Object({ id: Type.Optional(Id), name: Field, shares: Type.Number() }), {
      maxItems: LOT_LIMITS.keys,
      description: "Replaces the lot's shares in the keys other than the general one. A key's `id` outranks its name.",
    }),
  ),
  ownerName: Type.Optional(Field),
};
export const NewLot = Type.Object({
  id: Type.Optional(Id),
  ...lotFields,
  ownerAccountId: Type.Optional(
    Type.String({
      ...Id,
      description:
        "One of the building's owners, in place of `ownerName`. Its members, and pending invitations to all its lots, are given the lot.",
    }),
  ),
  seen: Seen(Type.Object({ memberIds: Type.Array(Id), invitationIds: Type.Array(Id) }), ['memberIds', 'invitationIds']),
});
/** @typedef {Static<typeof NewLot>} NewLot */
export const LotChanges = ChangesTo(Type.Object(lotFields), StaffLot);
/** @typedef {Static<typeof LotChanges>} LotChanges */

export const OwnerParams = Type.Object({ id: Id, userId: Id });

import { Type } from 'typebox';
import { CARD_PAYEES, LOT_TYPES } from '#domain/property/lots.js';
import { Id, Nullable, OneOf } from './common.js';

/** @import { Static } from 'typebox' */

export const LotType = OneOf(LOT_TYPES);
/** @typedef {Static<typeof LotType>} LotType */

export const CardPayee = OneOf(CARD_PAYEES);
/** @typedef {Static<typeof CardPayee>} CardPayee */

export const Building = Type.Object({
  id: Id,
  name: Type.String(),
  address: Type.String(),
  managerName: Type.String(),
  managerPhone: Type.String(),
  iban: Nullable(Type.String()),
  accountHolder: Nullable(Type.String({ description: 'The name on that bank account, as staff entered it.' })),
  cardPayee: CardPayee,
});

export const Lot = Type.Object({
  id: Id,
  buildingId: Id,
  number: Type.String(),
  type: LotType,
  floor: Nullable(Type.Integer()),
  surfaceM2: Nullable(Type.Number()),
  shares: Type.Number(),
  keys: Type.Record(Type.String(), Type.Number(), { description: 'Shares in the keys other than the general one.' }),
  ownerAccountId: Id,
  ownerName: Type.String(),
  ownerIds: Type.Array(Id),
  building: Building,
});
/** @typedef {Static<typeof Lot>} Lot */

/** How a record names the lot that it is about. */
export const lotLabelFields = {
  lotId: Id,
  lotNumber: Type.String(),
  buildingId: Id,
  buildingName: Type.String(),
  ownerName: Type.String(),
};

/** The same for money, which has no lot when it is about a whole account. */
export const moneyLabelFields = {
  ...lotLabelFields,
  ownerAccountId: Id,
  lotId: Nullable(Id),
  lotNumber: Nullable(Type.String()),
};

export const LotDetail = Type.Object({
  ...Lot.properties,
  totalShares: Type.Number({ description: "The building's total on the general key." }),
});
/** @typedef {Static<typeof LotDetail>} LotDetail */

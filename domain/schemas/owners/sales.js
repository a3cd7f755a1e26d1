import { Type } from 'typebox';
import { MAX_LOTS_PER_SALE, SALE_OBSTACLES } from '#domain/property/sales.js';
import { StaffLot } from '#domain/schemas/buildings.js';
import { CalendarDate, Field, Id, Instant, Nullable, OneOf, PageQuery, Seen } from '#domain/schemas/common.js';
import { CallLine, Summary } from './sight.js';

/** @import { Static } from 'typebox' */

export const HandOverQuery = Type.Object({ saleDate: CalendarDate });

export const HandOver = Type.Object({
  passing: Type.Array(CallLine, { description: 'Unpaid calls that pass to the buyer.' }),
  passingCents: Type.Integer(),
  staying: Type.Array(CallLine, { description: "Unpaid calls that stay the seller's debt." }),
  stayingCents: Type.Integer(),
  isProcessing: Type.Boolean({ description: 'A card payment is under way, and the sale must wait for it.' }),
  tenants: Type.Array(Type.Object({ id: Id, firstName: Type.String(), lastName: Type.String() })),
});

export const LotSale = Type.Object({
  id: Type.Optional(Id),
  saleDate: CalendarDate,
  ownerName: Field,
  email: Type.Optional(Nullable(Field)),
  seen: Seen(StaffLot, ['holdingId']),
});
/** @typedef {Static<typeof LotSale>} LotSale */

export const SaleDraft = Type.Object({
  lotIds: Type.Array(Id, { minItems: 1, maxItems: MAX_LOTS_PER_SALE }),
  saleDate: CalendarDate,
  ownerAccountId: Type.Optional(
    Nullable(Type.String({ ...Id, description: 'A buyer whom the building has already.' })),
  ),
  ownerName: Type.Optional(Type.String({ maxLength: 1000, description: 'For a new owner, with no `ownerAccountId`.' })),
  email: Type.Optional(Nullable(Type.String({ maxLength: 1000, description: 'Someone to invite to the lots.' }))),
});
/** @typedef {Static<typeof SaleDraft>} SaleDraft */

export const NewSale = Type.Object({
  ...SaleDraft.properties,
  id: Type.Optional(Id),
  seen: Seen(Summary, ['fingerprint']),
});
/** @typedef {Static<typeof NewSale>} NewSale */

const terms = {
  sellerName: Type.String(),
  buyerName: Type.String(),
  lotNumbers: Type.Array(Type.String()),
  saleDate: CalendarDate,
};

export const SaleSummary = Type.Object({ ...terms, ...HandOver.properties, ...Summary.properties });
/** @typedef {Static<typeof SaleSummary>} SaleSummary */

export const Sale = Type.Object({
  id: Id,
  sellerId: Id,
  buyerId: Id,
  ...terms,
  recordedAt: Instant,
  cancelledAt: Nullable(Instant),
});
/** @typedef {Static<typeof Sale>} Sale */

export const SaleQuery = PageQuery({ ownerAccountId: Type.Optional(Id), lotId: Type.Optional(Id) });
/** @typedef {Static<typeof SaleQuery>} SaleQuery */

export const CancellationSummary = Type.Object({
  sale: Sale,
  obstacles: Type.Array(OneOf(SALE_OBSTACLES), { description: 'With any, the other lists are empty.' }),
  returning: Type.Array(CallLine, { description: 'Calls that go to the seller, those issued since included.' }),
  ...Summary.properties,
});
/** @typedef {Static<typeof CancellationSummary>} CancellationSummary */

export const Cancellation = Type.Object({ seen: Seen(Summary, ['fingerprint']) });

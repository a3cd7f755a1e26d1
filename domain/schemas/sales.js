import { Type } from 'typebox';
import { StaffLot } from './buildings.js';
import { CalendarDate, Id, Nullable, Seen, Text } from './common.js';

/** @import { Static } from 'typebox' */

export const SalePreviewQuery = Type.Object({ saleDate: CalendarDate });

const UnpaidCall = Type.Object({ id: Id, label: Type.String(), amountCents: Type.Integer(), dueDate: CalendarDate });

export const SalePreview = Type.Object({
  passing: Type.Array(UnpaidCall, { description: 'Unpaid calls that pass to the buyer.' }),
  passingCents: Type.Integer(),
  staying: Type.Array(UnpaidCall, { description: "Unpaid calls that stay the seller's debt." }),
  stayingCents: Type.Integer(),
  isProcessing: Type.Boolean({ description: 'A card payment is under way, and the sale must wait for it.' }),
  tenants: Type.Array(Type.Object({ id: Id, firstName: Type.String(), lastName: Type.String() })),
});
/** @typedef {Static<typeof SalePreview>} SalePreview */

export const NewSale = Type.Object({
  id: Type.Optional(Id),
  saleDate: CalendarDate,
  ownerName: Text(1000),
  email: Type.Optional(Nullable(Text(1000))),
  seen: Seen(StaffLot, ['holdingId']),
});
/** @typedef {Static<typeof NewSale>} NewSale */

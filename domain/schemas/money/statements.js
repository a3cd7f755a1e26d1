import { Type } from 'typebox';
import { NATURES } from '#domain/accounting/calls.js';
import { CalendarDate, Id, OneOf } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

export const AccountYear = Type.Object({
  year: Type.Integer(),
  natures: Type.Array(
    Type.Object({
      nature: OneOf(NATURES),
      calledCents: Type.Integer({ description: 'The calls due that year, unless cancelled.' }),
      paidCents: Type.Integer({ description: 'Those of them that are settled today.' }),
    }),
  ),
  worksFundDate: Type.String({ ...CalendarDate, description: "The year's last day, or today if that is earlier." }),
  worksFund: Type.Array(Type.Object({ lotId: Id, lotNumber: Type.String(), amountCents: Type.Integer() }), {
    description: 'For each lot held that day, all that its successive owners had paid in. Empty if that is nothing.',
  }),
});
/** @typedef {Static<typeof AccountYear>} AccountYear */

export const StatementPeriod = Type.Object({
  from: Type.Optional(Type.String({ ...CalendarDate, description: 'By default, the first entry.' })),
  to: Type.Optional(Type.String({ ...CalendarDate, description: 'By default, today.' })),
});
/** @typedef {Static<typeof StatementPeriod>} StatementPeriod */

export const NotaryQuery = Type.Object({ date: CalendarDate });

import { Type } from 'typebox';
import { SEAT_STATUSES } from '#domain/property/council.js';
import { CalendarDate, Id, OneOf } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

export const Seat = Type.Object({
  id: Id,
  buildingId: Id,
  userId: Id,
  name: Type.String(),
  email: Type.String(),
  startsOn: CalendarDate,
  endsOn: CalendarDate,
  isChair: Type.Boolean(),
  status: OneOf(SEAT_STATUSES),
});
/** @typedef {Static<typeof Seat>} Seat */

const Term = Type.Object({
  startsOn: Type.Optional({ ...CalendarDate, description: 'Today by default.' }),
  endsOn: Type.Optional({ ...CalendarDate, description: 'The last day of the term. Three years by default.' }),
  isChair: Type.Optional(Type.Boolean({ description: 'Takes the chair from whoever has it over the same days.' })),
});

export const NewSeat = Type.Object({ id: Type.Optional(Id), userId: Id, ...Term.properties });
/** @typedef {Static<typeof NewSeat>} NewSeat */

import { Type } from 'typebox';
import { SEAT_STATUSES } from '#domain/property/council.js';
import { CalendarDate, ChangesTo, Id, OneOf } from '#domain/schemas/common.js';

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
  isCutShort: Type.Boolean({ description: 'Ended by staff or with the last lot. It can no longer be changed.' }),
});
/** @typedef {Static<typeof Seat>} Seat */

const Term = Type.Object({
  startsOn: Type.Optional({ ...CalendarDate, description: 'Today by default.' }),
  endsOn: Type.Optional({ ...CalendarDate, description: 'The last day of the term. Three years by default.' }),
  isChair: Type.Optional(Type.Boolean({ description: 'A council has one chair at a time.' })),
});

export const NewSeat = Type.Object({ id: Type.Optional(Id), userId: Id, ...Term.properties });
/** @typedef {Static<typeof NewSeat>} NewSeat */

export const SeatChanges = ChangesTo(Term, Seat);
/** @typedef {Static<typeof SeatChanges>} SeatChanges */

export const Candidate = Type.Object({
  userId: Id,
  name: Type.String(),
  email: Type.String(),
  lotNumbers: Type.Array(Type.String()),
});
/** @typedef {Static<typeof Candidate>} Candidate */

export const CouncilFigures = Type.Object({
  arrearsCents: Type.Integer({ description: 'The whole building’s, as staff see it.' }),
  budgets: Type.Array(
    Type.Object({
      id: Id,
      label: Type.String(),
      totalCents: Type.Integer(),
      calledCents: Type.Integer(),
      lines: Type.Array(Type.Object({ id: Id, label: Type.String(), amountCents: Type.Integer() })),
    }),
    { description: 'The latest, newest first.' },
  ),
});
/** @typedef {Static<typeof CouncilFigures>} CouncilFigures */

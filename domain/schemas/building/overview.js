import { Type } from 'typebox';
import { CalendarDate, Id, Nullable } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

export const BuildingOverview = Type.Object({
  id: Id,
  name: Type.String(),
  address: Type.String(),
  managerName: Type.String(),
  managerPhone: Type.String(),
  photoUrl: Nullable(Type.String()),
  council: Type.Array(Type.Object({ name: Type.String(), isChair: Type.Boolean() }), {
    description: 'Who sits today, the chair first.',
  }),
  ownSeatEndsOn: Nullable({ ...CalendarDate, description: 'Null unless the caller sits.' }),
});
/** @typedef {Static<typeof BuildingOverview>} BuildingOverview */

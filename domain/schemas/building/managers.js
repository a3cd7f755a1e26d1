import { Type } from 'typebox';
import { MAX_BUILDINGS_HANDED_OVER, MAX_MANAGERS_AT_ONCE } from '#domain/property/desk.js';
import { CalendarDate, Field, Id, Nullable, PageQuery } from '#domain/schemas/common.js';
import { Person } from '#domain/schemas/users.js';

/** @import { Static } from 'typebox' */

export const ManagedBuilding = Type.Object({
  id: Id,
  name: Type.String(),
  managerName: Type.String({ description: 'What owners see.' }),
  managers: Type.Array(Type.Pick(Person, ['id', 'displayName']), { description: 'With none, it is everyone’s.' }),
});
/** @typedef {Static<typeof ManagedBuilding>} ManagedBuilding */

export const ManagedBuildingQuery = PageQuery({ buildingId: Type.Optional(Id) });
/** @typedef {Static<typeof ManagedBuildingQuery>} ManagedBuildingQuery */

const StaffIds = Type.Optional(Type.Array(Id, { maxItems: MAX_MANAGERS_AT_ONCE }));

export const ManagerChanges = Type.Object({
  buildingIds: Type.Array(Id, { minItems: 1, maxItems: MAX_BUILDINGS_HANDED_OVER }),
  addIds: StaffIds,
  removeIds: StaffIds,
  shown: Type.Optional(
    Type.Object({ managerName: Field, managerPhone: Field }, { description: 'What owners are to see from now on.' }),
  ),
});
/** @typedef {Static<typeof ManagerChanges>} ManagerChanges */

const period = { startsOn: CalendarDate, endsOn: CalendarDate };

export const NewAbsence = Type.Object({
  id: Type.Optional(Id),
  userId: Id,
  ...period,
  standInId: Type.Optional(Nullable(Id)),
});
/** @typedef {Static<typeof NewAbsence>} NewAbsence */

export const Absence = Type.Object({ id: Id, userId: Id, ...period, standInId: Nullable(Id) });
/** @typedef {Static<typeof Absence>} Absence */

export const StaffMember = Type.Object({
  ...Person.properties,
  buildingCount: Type.Integer(),
  absences: Type.Array(Type.Object({ ...Absence.properties, standInName: Nullable(Type.String()) }), {
    description: 'Those that are not over, the earliest first.',
  }),
  actingName: Nullable(Type.String({ description: 'Who does their work today: themselves, a stand-in, or nobody.' })),
});
/** @typedef {Static<typeof StaffMember>} StaffMember */

import { Type } from 'typebox';
import { INCIDENT_CATEGORIES, INCIDENT_STATUSES, MAX_ATTACHED_AT_ONCE } from '#domain/incidents.js';
import { Field, Id, Instant, Nullable, OneOf, PageQuery, Seen } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

const IncidentUpdate = Type.Object({
  id: Id,
  body: Type.String(),
  createdAt: Instant,
  correctedAt: Nullable(Instant),
});
/** @typedef {Static<typeof IncidentUpdate>} IncidentUpdate */

/** All that a building's owners see of a shared incident. Nothing in it comes from an owner. */
export const SharedIncident = Type.Object({
  id: Id,
  buildingId: Id,
  buildingName: Type.String(),
  title: Type.String(),
  category: OneOf(INCIDENT_CATEGORIES),
  status: OneOf(INCIDENT_STATUSES),
  updates: Type.Array(IncidentUpdate, { description: 'Newest first.' }),
  isFollowing: Type.Boolean({ description: 'You said "Moi aussi", or a request of yours is attached.' }),
  ownIncidentId: Nullable(Id),
  createdAt: Instant,
  updatedAt: Instant,
});
/** @typedef {Static<typeof SharedIncident>} SharedIncident */

export const SharedIncidentQuery = PageQuery({ buildingId: Type.Optional(Id) });
/** @typedef {Static<typeof SharedIncidentQuery>} SharedIncidentQuery */

const IncidentIds = Type.Array(Id, { maxItems: MAX_ATTACHED_AT_ONCE });

export const Sharing = Type.Object({ title: Field, incidentIds: Type.Optional(IncidentIds) });
/** @typedef {Static<typeof Sharing>} Sharing */

export const Attaching = Type.Object({ incidentIds: IncidentIds });
export const AttachedParams = Type.Object({ id: Id, incidentId: Id });

export const Retitling = Type.Object({ title: Field, seen: Seen(SharedIncident, ['title']) });
/** @typedef {Static<typeof Retitling>} Retitling */

export const NewUpdate = Type.Object({
  id: Type.Optional(Id),
  body: Field,
  resolves: Type.Optional(Type.Boolean({ description: 'Also resolves the incident, in the same notification.' })),
});
/** @typedef {Static<typeof NewUpdate>} NewUpdate */

export const UpdateCorrection = Type.Object({ body: Field, seen: Seen(IncidentUpdate, ['body']) });
/** @typedef {Static<typeof UpdateCorrection>} UpdateCorrection */

export const UpdateParams = Type.Object({ id: Id, updateId: Id });

export const Follower = Type.Object({ id: Id, name: Type.String(), lotNumber: Type.String() });
/** @typedef {Static<typeof Follower>} Follower */

import { Type } from 'typebox';
import { INCIDENT_CATEGORIES, INCIDENT_KINDS, INCIDENT_STATUSES, INCIDENT_URGENCIES } from '#domain/incidents.js';
import { Field, Id, Instant, Nullable, OneOf, PageQuery, ScopeQuery, Seen } from './common.js';
import { lotLabelFields } from './lots.js';
import { Role } from './users.js';

/** @import { Static } from 'typebox' */

const Kind = OneOf(INCIDENT_KINDS);
const ForStaff = Nullable(Type.String({ description: 'For staff only.' }));
const Category = OneOf(INCIDENT_CATEGORIES);
const Urgency = OneOf(INCIDENT_URGENCIES);
const Status = OneOf(INCIDENT_STATUSES);

export const Incident = Type.Object({
  id: Id,
  ...lotLabelFields,
  // These four are null for the common parts, whose incidents only staff read here.
  lotId: Nullable(Id),
  lotNumber: Nullable(Type.String()),
  ownerName: Nullable(Type.String()),
  ownerAccountId: Nullable(Id),
  kind: Kind,
  title: Nullable(Type.String({ description: 'A shared incident has one.' })),
  sharedIncidentId: Nullable(Id),
  sharedTitle: Nullable(Type.String({ description: 'Of the shared incident to which this one is attached.' })),
  isEnteredByStaff: Type.Boolean(),
  enteredByName: ForStaff,
  reportedBy: ForStaff,
  assigneeId: Nullable(Id),
  assigneeName: ForStaff,
  noteCount: Nullable(Type.Integer({ description: 'For staff only.' })),
  userId: Nullable(Id),
  reporterName: Nullable(Type.String()),
  reporterPhone: ForStaff,
  reporterDisplayPhone: Nullable(Type.String({ description: 'As people write it.' })),
  category: Category,
  urgency: Urgency,
  description: Nullable(Type.String({ description: "Null once its author's data has been deleted." })),
  photoUrls: Type.Array(Type.String(), { description: 'Paths on this server. They need the session, like any other.' }),
  thumbnailUrls: Type.Array(Type.String()),
  status: Status,
  isUnanswered: Type.Boolean({ description: 'It is in the queue, and a co-owner wrote the last message.' }),
  createdAt: Instant,
  updatedAt: Instant,
});
/** @typedef {Static<typeof Incident>} Incident */

/** A question takes no category and no urgency. `buildingId`, for the common parts, and `reportedBy` are staff's. */
export const NewIncident = Type.Object({
  id: Type.Optional(Id),
  lotId: Type.Optional(Id),
  buildingId: Type.Optional(Id),
  kind: Type.Optional(Kind),
  category: Type.Optional(Category),
  urgency: Type.Optional(Urgency),
  description: Field,
  reportedBy: Type.Optional(Nullable(Field)),
});
/** @typedef {Static<typeof NewIncident>} NewIncident */

export const IncidentChanges = Type.Object({ status: Status, seen: Seen(Incident, ['status']) });
/** @typedef {Static<typeof IncidentChanges>} IncidentChanges */

export const EntryCorrection = Type.Object({
  category: Type.Optional(Category),
  urgency: Type.Optional(Urgency),
  description: Type.Optional(Field),
  reportedBy: Type.Optional(Nullable(Field)),
  seen: Seen(Incident, ['category', 'urgency', 'description', 'reportedBy']),
});
/** @typedef {Static<typeof EntryCorrection>} EntryCorrection */

export const IncidentQuery = PageQuery({
  ...ScopeQuery.properties,
  unanswered: Type.Optional(Type.Boolean({ description: 'Only those whose last message is a co-owner’s.' })),
  status: Type.Optional(Status),
  buildingId: Type.Optional(Id),
  lotId: Type.Optional(Id),
  ownerAccountId: Type.Optional(Id),
  sharedIncidentId: Type.Optional(Id),
  assigneeId: Type.Optional(Id),
});
/** @typedef {Static<typeof IncidentQuery>} IncidentQuery */

export const Assignment = Type.Object({ assigneeId: Nullable(Id), seen: Seen(Incident, ['assigneeId']) });
/** @typedef {Static<typeof Assignment>} Assignment */

export const IncidentNote = Type.Object({
  id: Id,
  authorName: Nullable(Type.String()),
  body: Type.String(),
  createdAt: Instant,
});
/** @typedef {Static<typeof IncidentNote>} IncidentNote */

export const NewNote = Type.Object({ id: Type.Optional(Id), body: Field });
/** @typedef {Static<typeof NewNote>} NewNote */

export const NoteParams = Type.Object({ id: Id, noteId: Id });

export const NewPhoto = Type.Object({ id: Type.Optional(Id) });
export const PhotoParams = Type.Object({ id: Id, photoId: Id });
export const PhotoQuery = Type.Object({ size: Type.Optional(OneOf(/** @type {const} */ (['full', 'thumbnail']))) });

export const Message = Type.Object({
  id: Type.String(),
  incidentId: Id,
  authorId: Id,
  authorName: Type.String(),
  authorRole: Role,
  body: Type.String(),
  sentAt: Instant,
});
/** @typedef {Static<typeof Message>} Message */

export const ThreadRequest = Type.Object({
  hasToken: Type.Optional(
    Type.Boolean({ description: 'True when the device still holds a token from an earlier call.' }),
  ),
});

export const ThreadReading = Type.Object({ lastMessageAt: Type.Optional(Instant) });

const Participant = Type.Object({ chatUserId: Type.String(), userId: Id, name: Type.String(), role: Role });
/** @typedef {Static<typeof Participant>} Participant */

export const ThreadAccess = Type.Object({
  url: Type.String({ description: "Rocket.Chat's address." }),
  roomId: Type.String(),
  chatUserId: Type.String(),
  token: Nullable(Type.String()),
  participants: Type.Array(Participant, {
    description: 'Who is behind each chat user, which Rocket.Chat does not know.',
  }),
});
/** @typedef {Static<typeof ThreadAccess>} ThreadAccess */

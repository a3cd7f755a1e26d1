import { Type } from 'typebox';
import { MEETING_KINDS } from '#domain/meetings.js';
import { ChangesTo, Field, Id, Instant, Nullable, OneOf, PageQuery, ScopeQuery, Seen } from './common.js';
import { DocumentFile } from './documents.js';

/** @import { Static } from 'typebox' */

export const MeetingKind = OneOf(MEETING_KINDS);
/** @typedef {Static<typeof MeetingKind>} MeetingKind */

export const Meeting = Type.Object({
  id: Id,
  buildingId: Id,
  buildingName: Type.String(),
  kind: MeetingKind,
  startsAt: Instant,
  formerStartsAt: Nullable(Instant),
  location: Nullable(Type.String({ description: 'Null for a meeting held by video only.' })),
  videoUrl: Nullable(Type.String()),
  agenda: Type.Array(Type.String({ description: 'Its first line is the item; any further lines are its sub-points.' })),
  documentIds: Type.Array(Id),
  documents: Type.Array(DocumentFile),
  revision: Type.Integer({ description: 'Grows with each correction.' }),
  publishedAt: Instant,
  cancelledAt: Nullable(Instant),
});
/** @typedef {Static<typeof Meeting>} Meeting */

const MeetingFields = Type.Object({
  kind: MeetingKind,
  startsAt: Instant,
  location: Type.Optional(Nullable(Field)),
  videoUrl: Type.Optional(Nullable(Field)),
  agenda: Type.Array(Field, { maxItems: 1000 }),
});
/** @typedef {Static<typeof MeetingFields>} MeetingFields */

export const NewMeeting = Type.Object({ id: Type.Optional(Id), buildingId: Id, ...MeetingFields.properties });
/** @typedef {Static<typeof NewMeeting>} NewMeeting */

export const MeetingChanges = ChangesTo(MeetingFields, Meeting);
/** @typedef {Static<typeof MeetingChanges>} MeetingChanges */

export const Cancellation = Type.Object({ seen: Seen(Meeting, ['revision']) });
/** @typedef {Static<typeof Cancellation>} Cancellation */

export const MeetingQuery = PageQuery({
  ...ScopeQuery.properties,
  isNear: Type.Optional(Type.Boolean({ description: 'Only those to be held within 30 days.' })),
  when: Type.Optional(OneOf(['upcoming', 'past'])),
  buildingId: Type.Optional(Id),
});
/** @typedef {Static<typeof MeetingQuery>} MeetingQuery */

import { Type } from 'typebox';
import { MAX_NEWS_BUILDINGS } from '#domain/property/news.js';
import { CalendarDate, ChangesTo, Field, Id, Instant, Nullable, PageQuery } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

const shownUntil = { ...CalendarDate, description: 'Its last day on Home.' };

/** What Home says of an announcement. A date that it lacks is left out. */
export const Headline = Type.Object({
  id: Id,
  buildingId: Id,
  title: Type.String(),
  startsOn: Type.Optional(CalendarDate),
  endsOn: Type.Optional(CalendarDate),
  shownUntil,
});
/** @typedef {Static<typeof Headline>} Headline */

export const AnnouncementFile = Type.Object({ id: Id, fileName: Type.String(), sizeBytes: Type.Integer() });
/** @typedef {Static<typeof AnnouncementFile>} AnnouncementFile */

export const Announcement = Type.Object({
  id: Id,
  buildingIds: Type.Array(Id, { description: 'Sorted. A co-owner gets only those where they have a lot.' }),
  buildings: Type.Array(Type.Object({ id: Id, name: Type.String() }), { description: 'The same, by name.' }),
  title: Type.String(),
  body: Type.String(),
  startsOn: Nullable(CalendarDate),
  endsOn: Nullable(CalendarDate),
  shownUntil,
  fileId: Nullable(Id),
  file: Nullable(AnnouncementFile),
  publishedAt: Instant,
  correctedAt: Nullable(Instant),
});
/** @typedef {Static<typeof Announcement>} Announcement */

const AnnouncementFields = Type.Object({
  title: Field,
  body: Field,
  startsOn: Type.Optional(Nullable({ ...CalendarDate, description: 'Of what is announced. Owners are told at once.' })),
  endsOn: Type.Optional(Nullable(CalendarDate)),
  fileId: Type.Optional(Nullable({ ...Id, description: 'From POST /announcement-files.' })),
});
/** @typedef {Static<typeof AnnouncementFields>} AnnouncementFields */

export const NewAnnouncement = Type.Object({
  id: Type.Optional(Id),
  buildingId: Type.Optional(Id),
  buildingIds: Type.Optional(Type.Array(Id, { maxItems: MAX_NEWS_BUILDINGS, description: 'For several buildings.' })),
  ...AnnouncementFields.properties,
});
/** @typedef {Static<typeof NewAnnouncement>} NewAnnouncement */

export const AnnouncementChanges = ChangesTo(AnnouncementFields, Announcement);
/** @typedef {Static<typeof AnnouncementChanges>} AnnouncementChanges */

export const AnnouncementQuery = PageQuery({ buildingId: Type.Optional(Id) });
/** @typedef {Static<typeof AnnouncementQuery>} AnnouncementQuery */

import { Type } from 'typebox';
import { Headline } from './building/news.js';
import { Standing } from './money/calls.js';
import { CalendarDate, Id, Instant, Nullable } from './common.js';
import { Lot } from './lots.js';
import { PortalFacts, User } from './users.js';

/** @import { Static } from 'typebox' */

/** Given for each lot, and for all of them together. */
const summary = {
  balanceCents: Type.Integer({ description: 'Open, overdue and failed calls.' }),
  processingCents: Type.Integer(),
  nextDueDate: Nullable(CalendarDate),
  openRequests: Type.Integer({ description: 'Document requests not yet answered.' }),
  openIncidents: Type.Integer(),
  nextMeeting: Nullable(
    Type.Object({ id: Id, buildingId: Id, kind: Type.String(), startsAt: Instant, location: Nullable(Type.String()) }),
  ),
};

export const HomeLot = Type.Object({ ...Lot.properties, ...summary });
/** @typedef {Static<typeof HomeLot>} HomeLot */

export const Home = Type.Object({
  user: User,
  portal: PortalFacts,
  lots: Type.Array(HomeLot),
  accounts: Type.Array(Type.Object({ ownerAccountId: Id, ...Standing.properties }), {
    description: 'Those with an unpaid call or credit, sold ones included.',
  }),
  dueNowCents: Type.Integer({ description: 'Over all the accounts.' }),
  hasStatement: Type.Boolean({ description: 'A member of an owner account, even with no lot left.' }),
  grants: Type.Array(Type.String(), {
    description:
      'One opaque entry for each right that opens records to this account. When one goes, drop every copy. One that ends in `@YYYY-MM-DD` goes after that day.',
  }),
  ...summary,
  news: Type.Array(Headline, {
    description: 'What matters today, newest first: once for each building that it is for.',
  }),
  unreadNotifications: Type.Integer(),
});
/** @typedef {Static<typeof Home>} Home */

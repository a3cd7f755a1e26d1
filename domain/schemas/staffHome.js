import { Type } from 'typebox';
import { HEADINGS } from '#domain/filing/headings.js';
import { BuildingRow, CardAlert, LotRow, SearchText } from './buildings.js';
import { CalendarDate, Id, Nullable, OneOf } from './common.js';
import { AccountFigures, OwnerAccount } from './owners/owners.js';

/** @import { Static } from 'typebox' */

export const StaffCounts = Type.Object({
  hasBuildings: Type.Boolean(),
  isDivided: Type.Boolean({
    description: 'False while no building or incident was given to anyone: all is everyone’s.',
  }),
  absences: Type.Array(Type.Object({ userId: Id, displayName: Type.String(), endsOn: CalendarDate }), {
    description: 'Today’s: one’s own, or those of the colleagues for whom one stands in.',
  }),
  openRequests: Type.Integer(),
  openIncidents: Type.Integer(),
  urgentIncidents: Type.Integer(),
  unansweredThreads: Type.Integer(),
  deletionRequests: Type.Integer(),
  cardAlerts: Type.Array(
    Type.Object({ kind: CardAlert, count: Type.Integer(), buildingId: Id, buildingName: Type.String() }),
    { description: 'Each with the first of the buildings that it concerns.' },
  ),
  paymentFlags: Type.Integer(),
  stuckInstalments: Type.Integer(),
  noticesToPost: Type.Integer(),
  lettersToPost: Type.Integer({ description: 'Reminders and formal demands.' }),
  bankLines: Type.Integer(),
  debitRuns: Type.Integer({ description: 'To prepare or to confirm.' }),
  budgetsNear: Type.Integer({ description: 'With an instalment that goes out within 7 days.' }),
  buildingsInArrears: Type.Integer(),
  meetingsNear: Type.Integer({ description: 'Within 30 days.' }),
  expiringPapers: Type.Integer(),
});
/** @typedef {Static<typeof StaffCounts>} StaffCounts */

export const ExpiringPaper = Type.Object({
  id: Id,
  title: Type.String(),
  heading: OneOf(HEADINGS),
  expiresOn: CalendarDate,
  buildingId: Nullable(Id),
  buildingName: Nullable(Type.String({ description: 'Null for the firm’s own.' })),
});
/** @typedef {Static<typeof ExpiringPaper>} ExpiringPaper */

export const SearchQuery = Type.Object({ q: SearchText });

export const SearchResults = Type.Object({
  owners: Type.Array(Type.Omit(OwnerAccount, Type.KeyOf(AccountFigures))),
  buildings: Type.Array(BuildingRow),
  lots: Type.Array(LotRow),
  hasMore: Type.Boolean({ description: 'More match than are listed: add a word.' }),
});
/** @typedef {Static<typeof SearchResults>} SearchResults */

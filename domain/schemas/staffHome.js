import { Type } from 'typebox';
import { BuildingRow, CardAlert, LotRow, SearchText } from './buildings.js';
import { Id } from './common.js';
import { AccountFigures, OwnerAccount } from './owners/owners.js';

/** @import { Static } from 'typebox' */

export const StaffCounts = Type.Object({
  hasBuildings: Type.Boolean(),
  openRequests: Type.Integer(),
  openIncidents: Type.Integer(),
  urgentIncidents: Type.Integer(),
  deletionRequests: Type.Integer(),
  cardAlerts: Type.Array(
    Type.Object({ kind: CardAlert, count: Type.Integer(), buildingId: Id, buildingName: Type.String() }),
    { description: 'Each with the first of the buildings that it concerns.' },
  ),
  paymentFlags: Type.Integer(),
  stuckInstalments: Type.Integer(),
  noticesToPost: Type.Integer(),
  lettersToPost: Type.Integer({ description: 'Reminders and formal demands.' }),
});
/** @typedef {Static<typeof StaffCounts>} StaffCounts */

export const SearchQuery = Type.Object({ q: SearchText });

export const SearchResults = Type.Object({
  owners: Type.Array(Type.Omit(OwnerAccount, Type.KeyOf(AccountFigures))),
  buildings: Type.Array(BuildingRow),
  lots: Type.Array(LotRow),
  hasMore: Type.Boolean({ description: 'More match than are listed: add a word.' }),
});
/** @typedef {Static<typeof SearchResults>} SearchResults */

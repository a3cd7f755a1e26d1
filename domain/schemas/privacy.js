import { Type } from 'typebox';
import { CalendarDate, Instant } from './common.js';
import { Person, Role } from './users.js';

/** @import { Static } from 'typebox' */

export const OwnDeletionRequest = Type.Object({ deletionRequestedAt: Instant, dueDate: CalendarDate });
/** @typedef {Static<typeof OwnDeletionRequest>} OwnDeletionRequest */

/** A request has the id of the account that made it. */
export const DeletionRequest = Type.Object({
  ...Person.properties,
  ...OwnDeletionRequest.properties,
  role: Role,
  daysLeft: Type.Integer({ description: 'Negative once the request is late.' }),
  lotCount: Type.Integer(),
  sharedLotCount: Type.Integer({ description: 'Lots that another account also owns.' }),
});
/** @typedef {Static<typeof DeletionRequest>} DeletionRequest */

import { Type } from 'typebox';
import {
  CHASE_OBSTACLES,
  CHASE_STATUSES,
  CHASE_STEPS,
  HOLD_REASONS,
  MAX_OWNERS_CHASED,
} from '#domain/accounting/chasing.js';
import { CalendarDate, Id, Instant, Nullable, OneOf, PageQuery, ScopeQuery } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

export const ChaseStep = OneOf(CHASE_STEPS);
/** @typedef {Static<typeof ChaseStep>} ChaseStep */

const progress = { step: ChaseStep, status: OneOf(CHASE_STATUSES), sentOn: Nullable(CalendarDate) };

export const ReachedStep = Type.Object(
  { id: Id, ...progress, hasDemand: Type.Boolean({ description: 'It is a formal demand, or follows one.' }) },
  { description: 'The last letter about the present debt.' },
);
/** @typedef {Static<typeof ReachedStep>} ReachedStep */

export const ChaseHold = Type.Object({ reason: OneOf(HOLD_REASONS), since: CalendarDate });
/** @typedef {Static<typeof ChaseHold>} ChaseHold */

export const HoldReply = Type.Object({ hold: Nullable(ChaseHold) });
/** @typedef {Static<typeof HoldReply>} HoldReply */

const holdReason = Nullable(OneOf(HOLD_REASONS));
export const HoldChange = Type.Object({ reason: holdReason, seen: Type.Optional(Type.Object({ reason: holdReason })) });
/** @typedef {Static<typeof HoldChange>} HoldChange */

export const ChaseQuery = Type.Object({ step: ChaseStep });

export const LatePayer = Type.Object({
  id: Id,
  name: Type.String(),
  totalCents: Type.Integer({ description: 'Late calls less credit.' }),
  reached: Nullable(ReachedStep),
  isByEmail: Type.Boolean(),
  obstacle: Nullable(OneOf(CHASE_OBSTACLES)),
  isProposed: Type.Boolean(),
});
/** @typedef {Static<typeof LatePayer>} LatePayer */

export const LatePayers = Type.Object({
  buildingName: Type.String(),
  yearStart: CalendarDate,
  items: Type.Array(LatePayer),
});
/** @typedef {Static<typeof LatePayers>} LatePayers */

export const NewChase = Type.Object({
  id: Type.Optional(Id),
  step: ChaseStep,
  yearStart: Type.Optional(
    Type.String({
      ...CalendarDate,
      description: 'Of the financial year; by default, as the list of late payers gives it. Older debts stand apart.',
    }),
  ),
  owners: Type.Array(
    Type.Object({
      id: Id,
      seen: Type.Optional(Type.Object({ totalCents: Type.Integer(), lastLetterId: Nullable(Id) })),
    }),
    { minItems: 1, maxItems: MAX_OWNERS_CHASED },
  ),
});
/** @typedef {Static<typeof NewChase>} NewChase */

export const ChaseRound = Type.Object({ emailCount: Type.Integer(), postCount: Type.Integer() });
/** @typedef {Static<typeof ChaseRound>} ChaseRound */

export const ChaseLetter = Type.Object({
  id: Id,
  ownerAccountId: Id,
  ownerName: Type.String(),
  buildingName: Type.String(),
  ...progress,
  amountCents: Type.Integer(),
  createdAt: Instant,
  isOutdated: Type.Boolean({ description: 'It waits to be posted, but the owner has paid some or is on hold since.' }),
});
/** @typedef {Static<typeof ChaseLetter>} ChaseLetter */

export const PileQuery = Type.Object({ ...ScopeQuery.properties, buildingId: Type.Optional(Id) });

export const ChaseLetterQuery = PageQuery({
  ...PileQuery.properties,
  ownerAccountId: Type.Optional(Id),
  toPost: Type.Optional(Type.Boolean()),
});
/** @typedef {Static<typeof ChaseLetterQuery>} ChaseLetterQuery */

export const Posting = Type.Object({
  ids: Type.Array(Id, { minItems: 1, maxItems: MAX_OWNERS_CHASED }),
  date: CalendarDate,
});
/** @typedef {Static<typeof Posting>} Posting */

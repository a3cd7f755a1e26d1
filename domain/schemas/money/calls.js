import { Type } from 'typebox';
import { CALL_KINDS, CALL_STATUSES, NATURES } from '#domain/accounting/calls.js';
import { LatePayer, ReachedStep } from './chasing.js';
import {
  CalendarDate,
  Field,
  Id,
  Instant,
  Nullable,
  OneOf,
  PageOf,
  PageQuery,
  ScopeQuery,
} from '#domain/schemas/common.js';
import { Building, moneyLabelFields, LotType } from '#domain/schemas/lots.js';

/** @import { Static } from 'typebox' */

const Currency = OneOf(['EUR']);

export const BreakdownLine = Type.Object({
  label: Type.String(),
  key: Type.String(),
  // Where it is missing, the call's own applies.
  nature: Type.Optional(OneOf(NATURES)),
  totalCents: Type.Integer(),
  shares: Type.Number(),
  totalShares: Type.Number(),
  amountCents: Type.Integer(),
});
/** @typedef {Static<typeof BreakdownLine>} BreakdownLine */

export const Decline = Type.Object(
  {
    code: Type.String({ description: "Stripe's decline code, or else its error code." }),
    message: Nullable(Type.String()),
  },
  { description: 'Given to the payer alone.' },
);
/** @typedef {Static<typeof Decline>} Decline */

/** Who did something, when and why. Owners are told only when. */
export const StaffAction = Type.Object({ at: Instant, by: Nullable(Type.String()), reason: Nullable(Type.String()) });

const OwnerReference = Type.String({ description: "The owner's permanent one, to write on a transfer." });

const payee = {
  buildingId: Id,
  buildingName: Type.String(),
  iban: Nullable(Type.String()),
  accountHolder: Building.properties.accountHolder,
  acceptsCards: Type.Boolean(),
};

export const Call = Type.Object({
  id: Id,
  ...moneyLabelFields,
  label: Type.String(),
  amountCents: Type.Integer(),
  currency: Currency,
  dueDate: CalendarDate,
  status: OneOf(CALL_STATUSES),
  debitOn: Nullable(Type.String({ ...CalendarDate, description: 'The day of the direct debit that will pay it.' })),
  paidAt: Nullable(Instant),
  paymentRef: Nullable(Type.String()),
  paymentId: Nullable(Id),
  reference: Type.String({ description: "The call's own, by which staff can search." }),
  ownerReference: OwnerReference,
  breakdown: Type.Array(BreakdownLine),
  decline: Nullable(Decline),
  withdrawal: Nullable(StaffAction),
  canRelease: Type.Boolean({ description: 'The card payment under way is your own.' }),
  batchId: Nullable(Id),
  kind: OneOf(CALL_KINDS),
  nature: OneOf(NATURES),
  lotType: Nullable(LotType),
  ...payee,
});
/** @typedef {Static<typeof Call>} Call */

const groupId = Type.Optional(Type.String({ ...Id, description: 'The target of a notification about several calls.' }));

export const CallQuery = PageQuery({
  unpaid: Type.Optional(Type.Boolean({ description: 'Only calls still to be paid, the earliest due first.' })),
  lotId: Type.Optional(Id),
  buildingId: Type.Optional(Id),
  batchId: Type.Optional(Id),
  ownerOf: Type.Optional(Type.String({ ...Id, description: "An owner account, as in a row of a building's arrears." })),
  groupId,
  search: Type.Optional(
    Type.String({
      maxLength: 200,
      description: "References, or words of an owner's name; within a building or batch, also a lot.",
    }),
  ),
});
/** @typedef {Static<typeof CallQuery>} CallQuery */

export const Calls = Type.Object({
  ...PageOf(Call).properties,
  isTooBroad: Type.Optional(Type.Boolean({ description: 'Too many lots have an owner of that name to list any.' })),
});
/** @typedef {Static<typeof Calls>} Calls */

export const NewCall = Type.Object({
  id: Type.Optional(Id),
  lotId: Id,
  label: Field,
  amountCents: Type.Integer(),
  currency: Type.Optional(Currency),
  nature: Type.Optional(OneOf(NATURES)),
  dueDate: CalendarDate,
});
/** @typedef {Static<typeof NewCall>} NewCall */

export const Reason = Type.Object({ reason: Field });

const UnpaidCall = Type.Object({
  id: Id,
  lotId: Nullable(Id),
  dueDate: CalendarDate,
  amountCents: Type.Integer({ description: 'While it is processing, what the card or the debit is taking.' }),
  isProcessing: Type.Boolean(),
  debitOn: Type.Optional(Nullable(CalendarDate)),
});

export const Standing = Type.Object({
  dueNowCents: Type.Integer({ description: 'The calls whose date has come, less credit, and never below zero.' }),
  creditCents: Type.Integer({ description: 'Money that waits for a call that it can cover.' }),
  calls: Type.Array(UnpaidCall, { description: 'The earliest due first.' }),
  dueCents: Type.Integer({ description: 'Open, overdue and failed calls, later ones included.' }),
  processingCents: Type.Integer({ description: 'What cards, and debits that are with the bank, are taking.' }),
  nextDueDate: Nullable(Type.String({ ...CalendarDate, description: 'The earliest, even if it has passed.' })),
});
/** @typedef {Static<typeof Standing>} Standing */

export const Balance = Type.Object({
  ownerAccountId: Id,
  ownerName: Type.String(),
  reference: OwnerReference,
  isMember: Type.Boolean({
    description: "False for someone with only some of the account's lots, who sees no credit.",
  }),
  ...payee,
  ...Standing.properties,
  attemptedCents: Type.Integer({ description: 'What a card may yet be charged for, a declined try included.' }),
  payableCallIds: Type.Array(Id, { description: 'As many as one payment can settle, the earliest due first.' }),
  payableCents: Type.Integer({ description: 'What a card would be charged for them: their total less credit.' }),
});
/** @typedef {Static<typeof Balance>} Balance */

export const BalanceQuery = Type.Object({ lotId: Type.Optional(Id), groupId });
/** @typedef {Static<typeof BalanceQuery>} BalanceQuery */

const arrearsTotals = { totalCents: Type.Integer(), callCount: Type.Integer() };

export const ArrearsRow = Type.Object({
  id: Type.String({ description: "The building's id, or within a building the owner account's." }),
  name: Type.String(),
  oldestDueDate: CalendarDate,
  lotNumbers: Type.Array(Type.String()),
  isFormerOwner: Type.Boolean(),
  reached: Nullable(ReachedStep),
  obstacle: LatePayer.properties.obstacle,
  ...arrearsTotals,
});
/** @typedef {Static<typeof ArrearsRow>} ArrearsRow */

export const ArrearsFilter = Type.Object({ ...ScopeQuery.properties, buildingId: Type.Optional(Id) });
export const Arrears = Type.Object({ ...PageOf(ArrearsRow).properties, ...arrearsTotals });
/** @typedef {Static<typeof Arrears>} Arrears */

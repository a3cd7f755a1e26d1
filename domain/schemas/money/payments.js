import { Type } from 'typebox';
import {
  FLAG_KINDS,
  MAX_CALLS_PER_PAYMENT,
  MAX_WORDING_LENGTH,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  RECORDED_METHODS,
} from '#domain/accounting/payments.js';
import { Call, Decline, Reason, StaffAction } from './calls.js';
import { CalendarDate, Field, Id, Instant, Nullable, OneOf, PageQuery } from '#domain/schemas/common.js';
import { moneyLabelFields } from '#domain/schemas/lots.js';
import { OwnerAccount } from '#domain/schemas/owners/owners.js';

/** @import { Static } from 'typebox' */

export const Payment = Type.Object({
  id: Id,
  callId: Nullable(Type.String({ ...Id, description: 'Null for a part that waits as credit, or was refunded.' })),
  userId: Nullable(Id),
  amountCents: Type.Integer(),
  processorIntentId: Nullable(Type.String()),
  status: OneOf(PAYMENT_STATUSES),
  createdAt: Instant,
  method: OneOf(PAYMENT_METHODS),
  date: CalendarDate,
  reference: Nullable(Type.String()),
  decline: Nullable(Decline),
  isUnderWay: Type.Boolean({ description: 'The card may yet be charged, even after a declined try.' }),
  isSurplus: Type.Boolean({ description: 'This part waits as credit.' }),
  isRefunded: Type.Boolean(),
  recording: Nullable(StaffAction),
  reversal: Nullable(StaffAction),
  label: Nullable(Type.String({ description: "The call's." })),
  callReference: Nullable(Type.String()),
  ...moneyLabelFields,
});
/** @typedef {Static<typeof Payment>} Payment */

export const PaymentQuery = PageQuery({
  lotId: Type.Optional(Id),
  buildingId: Type.Optional(Id),
  from: Type.Optional(CalendarDate),
  to: Type.Optional(CalendarDate),
});
/** @typedef {Static<typeof PaymentQuery>} PaymentQuery */

export const Receipt = Type.Object({
  payment: Payment,
  lines: Type.Array(Payment, { description: 'Every call settled by the same card payment, transfer or cheque.' }),
  totalCents: Type.Integer({ description: 'Of the lines that have the same status as this payment.' }),
  dueCents: Type.Integer({ description: 'What is still unpaid of those calls, by whatever means.' }),
  hasExpired: Type.Boolean({ description: 'The card sheet stayed open too long, and the card was not charged.' }),
  buildingAddress: Type.String(),
});
/** @typedef {Static<typeof Receipt>} Receipt */

export const PayRequest = Type.Object({
  callIds: Type.Optional(
    Type.Array(Id, { maxItems: MAX_CALLS_PER_PAYMENT, description: 'Further calls of the same building.' }),
  ),
  seen: Type.Optional(
    Type.Object(
      { amountCents: Type.Optional(Type.Integer()) },
      { description: 'The amount to charge, as it was shown.' },
    ),
  ),
});

export const StartedPayment = Type.Object({
  clientSecret: Type.String(),
  stripeAccountId: Nullable(Type.String({ description: 'The connected account to start the card sheet with.' })),
  paymentId: Id,
  amountCents: Type.Integer(),
  callIds: Type.Array(Id),
});
/** @typedef {Static<typeof StartedPayment>} StartedPayment */

export const ReleaseRequest = Type.Object({
  paymentId: Type.Optional(Id),
});

export const RecordedPayment = Type.Object({
  id: Type.Optional(Id),
  callIds: Type.Array(Id, { minItems: 1, maxItems: MAX_CALLS_PER_PAYMENT }),
  method: OneOf(RECORDED_METHODS),
  date: Type.Optional(CalendarDate),
  reference: Type.Optional(Nullable(Field)),
  note: Type.Optional(Nullable(Field)),
});
/** @typedef {Static<typeof RecordedPayment>} RecordedPayment */

export const CallWithdrawal = Type.Object({
  ...Reason.properties,
  isPaidToo: Type.Optional(Type.Boolean({ description: 'Also if it is paid: its money then becomes credit.' })),
});
/** @typedef {Static<typeof CallWithdrawal>} CallWithdrawal */

export const Reversal = Type.Object({
  ...Reason.properties,
  isThisCallOnly: Type.Optional(Type.Boolean({ description: 'Leaves paid the other calls settled with it.' })),
});
/** @typedef {Static<typeof Reversal>} Reversal */

export const ReversalPreview = Type.Object({
  reopened: Type.Array(Call, { description: 'The calls that would be due again, as they would then be.' }),
});
/** @typedef {Static<typeof ReversalPreview>} ReversalPreview */

export const Period = Type.Object({ from: CalendarDate, to: CalendarDate, buildingId: Type.Optional(Id) });
/** @typedef {Static<typeof Period>} Period */

export const PeriodTotals = Type.Object({
  receivedCents: Type.Integer(),
  reversedCents: Type.Integer({ description: 'Reversed during the period, whenever it was received.' }),
  refundedCents: Type.Integer({ description: 'Credit paid back, less the refunds that were reversed.' }),
});
/** @typedef {Static<typeof PeriodTotals>} PeriodTotals */

export const JournalQuery = PageQuery({
  ...Type.Partial(Period).properties,
  ownerAccountId: Type.Optional(Type.String({ ...Id, description: 'The last entered then comes first.' })),
});
/** @typedef {Static<typeof JournalQuery>} JournalQuery */

export const Movement = Type.Object({
  id: Id,
  date: CalendarDate,
  kind: OneOf(/** @type {const} */ (['receipt', 'reversal', 'refund', 'refundReversal'])),
  method: OneOf(PAYMENT_METHODS),
  label: Type.String({ description: "A cheque's number, a transfer's wording, or a refund's reason." }),
  amountCents: Type.Integer({ description: 'Money in is positive.' }),
  isReversed: Type.Boolean({ description: 'All of it has been taken back since.' }),
  by: Nullable(Type.String()),
  paymentId: Nullable(Id),
  ownerAccountId: Id,
  ownerName: Type.String(),
  ownerCode: Nullable(Type.String()),
  buildingName: Type.String(),
});
/** @typedef {Static<typeof Movement>} Movement */

export const PayerQuery = Type.Object({
  q: Type.String({ maxLength: MAX_WORDING_LENGTH, description: "A name, code or reference, or a bank's wording." }),
});

export const Payers = Type.Object({
  items: Type.Array(
    Type.Object({
      ...OwnerAccount.properties,
      callIds: Type.Array(Id, { description: 'Its calls that the text names.' }),
    }),
  ),
  hasMore: Type.Boolean(),
});
/** @typedef {Static<typeof Payers>} Payers */

export const Flag = Type.Object({
  id: Id,
  kind: OneOf(FLAG_KINDS),
  amountCents: Type.Integer(),
  processorIntentId: Type.String(),
  raisedAt: Instant,
  isRecorded: Type.Boolean({ description: "The owner's account already shows it." }),
  ownerAccountId: Nullable(Id),
  paymentId: Nullable(Id),
  ownerName: Nullable(Type.String()),
  buildingName: Nullable(Type.String()),
});
/** @typedef {Static<typeof Flag>} Flag */

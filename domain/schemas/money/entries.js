import { Type } from 'typebox';
import { ENTRY_KINDS } from '#domain/accounting/entries.js';
import { MAX_CALLS_PER_PAYMENT, RECORDED_METHODS } from '#domain/accounting/payments.js';
import { Call } from './calls.js';
import { CalendarDate, Field, Id, Nullable, OneOf, PageQuery } from '#domain/schemas/common.js';
import { RecordedPayment } from './payments.js';

/** @import { Static } from 'typebox' */

export const Entry = Type.Object({
  id: Id,
  date: CalendarDate,
  kind: OneOf(ENTRY_KINDS),
  label: Type.String({ description: "In the reader's language." }),
  amountCents: Type.Integer({ description: 'Owed is positive, and credit negative.' }),
  balanceCents: Type.Integer({ description: 'The balance after it.' }),
  lotNumber: Nullable(Type.String()),
  callId: Nullable(Id),
  paymentId: Nullable(Id),
  isStandingRefund: Type.Boolean({ description: 'A refund that staff have not reversed.' }),
});
/** @typedef {Static<typeof Entry>} Entry */

export const EntryQuery = PageQuery({ from: Type.Optional(CalendarDate), to: Type.Optional(CalendarDate) });
/** @typedef {Static<typeof EntryQuery>} EntryQuery */

export const ReceiptDraft = Type.Object({
  amountCents: Type.Integer(),
  callIds: Type.Optional(
    Type.Array(Id, { maxItems: MAX_CALLS_PER_PAYMENT, description: 'The calls that the payer named, if any.' }),
  ),
});
/** @typedef {Static<typeof ReceiptDraft>} ReceiptDraft */

const seen = Type.Optional(
  Type.Object({ balanceCents: Type.Optional(Type.Integer()) }, { description: "The account's, as it was shown." }),
);

export const NewReceipt = Type.Object({ ...RecordedPayment.properties, ...ReceiptDraft.properties, seen });
/** @typedef {Static<typeof NewReceipt>} NewReceipt */

export const ReceiptPreview = Type.Object({
  settled: Type.Array(Call, { description: "The calls that it would settle, with the account's credit." }),
  creditCents: Type.Integer({ description: 'What would then wait as credit.' }),
  dueNowCents: Type.Integer({ description: 'What would then be due now.' }),
  sameAmountOn: Nullable(CalendarDate),
});
/** @typedef {Static<typeof ReceiptPreview>} ReceiptPreview */

const correction = { id: Type.Optional(Id), amountCents: Type.Integer(), reason: Field, seen };

export const NewCreditNote = Type.Object({ ...correction, date: Type.Optional(CalendarDate) });
/** @typedef {Static<typeof NewCreditNote>} NewCreditNote */

export const NewRefund = Type.Object({ ...NewCreditNote.properties, method: OneOf(RECORDED_METHODS) });
/** @typedef {Static<typeof NewRefund>} NewRefund */

export const NewFee = Type.Object({
  ...correction,
  dueDate: Type.Optional(CalendarDate),
  isRecovery: Type.Optional(
    Type.Boolean({ description: 'For chasing a debt. Refused until a formal demand has been posted.' }),
  ),
});
/** @typedef {Static<typeof NewFee>} NewFee */

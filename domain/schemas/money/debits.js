import { Type } from 'typebox';
import { DEBIT_STATUSES, MANDATE_ENDINGS, REJECTION_CODES } from '#domain/accounting/debits.js';
import { CalendarDate, Field, Id, Instant, Nullable, OneOf, Seen } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

const Creditor = Type.Object({ creditorId: Type.String(), name: Type.String(), address: Type.String() });
/** @typedef {Static<typeof Creditor>} Creditor */

export const Mandate = Type.Object({
  id: Id,
  ownerAccountId: Id,
  reference: Type.String({ description: 'The RUM.' }),
  debtorName: Type.String(),
  maskedIban: Type.String(),
  signedOn: CalendarDate,
  isPaper: Type.Boolean(),
  isErased: Type.Boolean({ description: 'Its bank details are gone, and so is its PDF.' }),
  endedAt: Nullable(Instant),
  ending: Nullable(OneOf(MANDATE_ENDINGS)),
});
/** @typedef {Static<typeof Mandate>} Mandate */

export const Debit = Type.Object({
  id: Id,
  ownerAccountId: Id,
  ownerName: Type.String(),
  runId: Nullable(Id),
  mandateReference: Type.String(),
  maskedIban: Type.String(),
  isMandateEnded: Type.Boolean(),
  date: CalendarDate,
  amountCents: Type.Integer(),
  status: OneOf(DEBIT_STATUSES),
  reason: Nullable(OneOf(REJECTION_CODES)),
});
/** @typedef {Static<typeof Debit>} Debit */

export const AccountDebits = Type.Object({
  ownerAccountId: Id,
  ownerName: Type.String(),
  buildingId: Id,
  buildingName: Type.String(),
  creditor: Nullable(Creditor),
  canSign: Type.Boolean({ description: 'The building takes direct debits, and the account has a lot.' }),
  mandate: Nullable(Mandate),
  formerMandates: Type.Array(Mandate, { description: 'The latest first.' }),
  debits: Type.Array(Debit, { description: 'The last twelve, the latest first.' }),
});
/** @typedef {Static<typeof AccountDebits>} AccountDebits */

export const MandateQuery = Type.Object({
  ownerAccountId: Type.Optional(Type.String({ ...Id, description: 'Staff must give it.' })),
});

const seenMandate = { mandateId: Type.Optional(Nullable(Id)), creditorId: Type.Optional(Type.String()) };
export const NewMandate = Type.Object({
  id: Type.Optional(Id),
  debtorName: Field,
  iban: Field,
  bic: Type.Optional(Field),
  street: Type.Optional(Field),
  city: Type.Optional(Field),
  country: Type.Optional(Field),
  isAccepted: Type.Optional(Type.Boolean({ description: "A co-owner's signature." })),
  signedOn: Type.Optional(Type.String({ ...CalendarDate, description: 'Staff only, as are the next two.' })),
  reference: Type.Optional(Field),
  lastUsedOn: Type.Optional(CalendarDate),
  seen: Type.Optional(
    Type.Object(seenMandate, { description: 'The mandate in force, and the creditor that was read.' }),
  ),
});
/** @typedef {Static<typeof NewMandate>} NewMandate */

const totals = { count: Type.Integer(), totalCents: Type.Integer() };

const RunSummary = Type.Object({
  id: Id,
  buildingId: Id,
  buildingName: Type.String(),
  date: CalendarDate,
  createdAt: Instant,
  status: OneOf(['prepared', 'confirmed', 'cancelled']),
  ...totals,
  rejectedCount: Type.Integer(),
});
/** @typedef {Static<typeof RunSummary>} RunSummary */

export const DebitRun = Type.Object({ ...RunSummary.properties, debits: Type.Array(Debit) });
/** @typedef {Static<typeof DebitRun>} DebitRun */

const UpcomingRun = Type.Object({
  date: CalendarDate,
  ...totals,
  unsentCount: Type.Integer({ description: 'Left out, until their notice has gone.' }),
  opensOn: CalendarDate,
});
/** @typedef {Static<typeof UpcomingRun>} UpcomingRun */

export const BuildingDebits = Type.Object({
  buildingName: Type.String(),
  creditorId: Nullable(Type.String()),
  hasBankDetails: Type.Boolean({ description: "The building's IBAN and its holder's name are entered." }),
  mandateCount: Type.Integer(),
  upcoming: Type.Array(UpcomingRun),
  runs: Type.Array(RunSummary, { description: 'The last hundred, the latest first.' }),
});
/** @typedef {Static<typeof BuildingDebits>} BuildingDebits */

export const CreditorChange = Type.Object({ creditorId: Nullable(Field), seen: Seen(BuildingDebits, ['creditorId']) });
/** @typedef {Static<typeof CreditorChange>} CreditorChange */

export const NewDebitRun = Type.Object({
  id: Type.Optional(Id),
  date: CalendarDate,
  seen: Seen(UpcomingRun, ['count', 'totalCents']),
});
/** @typedef {Static<typeof NewDebitRun>} NewDebitRun */

export const Rejection = Type.Object({ reason: OneOf(REJECTION_CODES) });

export const DebitWork = Type.Object({
  buildingId: Id,
  buildingName: Type.String(),
  toPrepare: Type.Integer(),
  toConfirm: Type.Integer(),
});
/** @typedef {Static<typeof DebitWork>} DebitWork */

import { Type } from 'typebox';
import { LINE_STATUSES, REVIEW_LIMITS } from '#domain/accounting/bankLines.js';
import { MAX_CALLS_PER_PAYMENT } from '#domain/accounting/payments.js';
import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { CalendarDate, Id, Instant, Nullable, OneOf, PageQuery } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

const Movement = { date: CalendarDate, amountCents: Type.Integer({ description: 'Money in is positive.' }) };
const ErasableText = Nullable(Type.String({ description: 'Null once the payer’s details are erased.' }));

/** @typedef {Static<typeof Share>} Share */
const Share = Type.Object({
  ownerAccountId: Id,
  amountCents: Type.Integer({ minimum: 1, maximum: MAX_AMOUNT_CENTS }),
  callIds: Type.Optional(Type.Array(Id, { maxItems: MAX_CALLS_PER_PAYMENT })),
});

/** What a line is. @typedef {Static<typeof Allocation>} Allocation */
const Allocation = Type.Object({
  shares: Type.Optional(Type.Array(Share, { maxItems: REVIEW_LIMITS.partsOfLine, description: 'Receipts to create.' })),
  receiptIds: Type.Optional(
    Type.Array(Id, {
      maxItems: REVIEW_LIMITS.partsOfLine,
      uniqueItems: true,
      description: 'Receipts already entered.',
    }),
  ),
  debitIds: Type.Optional(
    Type.Array(Id, {
      maxItems: REVIEW_LIMITS.lines,
      uniqueItems: true,
      description: 'Instead of those, the direct debits that it pays or, as money out, returns.',
    }),
  ),
});

/** @typedef {Static<typeof EnteredReceipt>} EnteredReceipt */
const EnteredReceipt = Type.Object({
  id: Id,
  ...Movement,
  method: Type.String(),
  reference: Nullable(Type.String()),
  ownerAccountIds: Type.Array(Id),
});

/** @typedef {Static<typeof ReviewedLine>} ReviewedLine */
const ReviewedLine = Type.Object({
  id: Id,
  ...Movement,
  text: ErasableText,
  kind: Type.String(),
  proposal: Nullable(Allocation),
  ownerAccountId: Nullable(Id),
  isSure: Type.Boolean(),
  reason: Type.Object({
    code: Type.String({ description: 'The strongest evidence, or why nobody is proposed.' }),
    value: Nullable(Type.String()),
    hasAmount: Type.Boolean(),
    doubt: Nullable(Type.String({ description: 'Why the proposal is not sure.' })),
  }),
  caution: Nullable(OneOf(/** @type {const} */ (['twin', 'beforeBalances']))),
  twinText: Nullable(Type.String()),
  otherIds: Type.Array(Id),
  debits: Type.Array(Type.Object({ id: Id, ownerAccountId: Id, date: CalendarDate }), {
    description: 'The single direct debits that it could be.',
  }),
});

export const ReviewQuery = Type.Object({
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: REVIEW_LIMITS.lines, default: REVIEW_LIMITS.shownLines })),
});

/** @typedef {Static<typeof Review>} Review */
export const Review = Type.Object({
  lineCount: Type.Integer({ description: 'All that await review. The oldest are listed.' }),
  lines: Type.Array(ReviewedLine),
  owners: Type.Array(
    Type.Object({ id: Id, name: Type.String(), lotNumbers: Type.Array(Type.String()), dueNowCents: Type.Integer() }),
  ),
  receipts: Type.Array(EnteredReceipt),
});

/** @typedef {Static<typeof Confirmation>} Confirmation */
/** @typedef {Confirmation['lines'][number]} Decision */
export const Confirmation = Type.Object({
  lines: Type.Array(Type.Object({ id: Id, ...Allocation.properties }), { minItems: 1, maxItems: REVIEW_LIMITS.lines }),
  seen: Type.Optional(
    Type.Object({
      receiptIds: Type.Array(Id, {
        description: 'The review’s `receipts`. A line that would repeat any other receipt is left for review.',
      }),
    }),
  ),
});

/** @typedef {Static<typeof Refusal>} Refusal */
const Refusal = OneOf(
  /** @type {const} */ (['lineGone', 'decidedOtherwise', 'ownerGone', 'receiptGone', 'receiptEntered', 'debitChanged']),
);

/** @typedef {Static<typeof Confirmed>} Confirmed */
export const Confirmed = Type.Object({
  confirmedCount: Type.Integer(),
  repeatedCount: Type.Integer({ description: 'Lines that had already been confirmed in the same way.' }),
  refused: Type.Array(Type.Object({ id: Id, reason: Refusal })),
});

const LineStatus = OneOf(LINE_STATUSES);

/** @typedef {Static<typeof LineQuery>} LineQuery */
export const LineQuery = PageQuery({ status: LineStatus });

/** @typedef {Static<typeof BankLine>} BankLine */
export const BankLine = Type.Object({
  id: Id,
  ...Movement,
  text: ErasableText,
  status: LineStatus,
  decidedAt: Nullable(Instant),
  receipts: Type.Array(
    Type.Object({
      ownerName: Type.String(),
      lotNumbers: Type.Array(Type.String()),
      amountCents: Type.Integer(),
      effect: OneOf(/** @type {const} */ (['created', 'recognised', 'collected', 'rejected'])),
      isReversed: Type.Boolean(),
    }),
  ),
});

/** @typedef {Static<typeof LineChange>} LineChange */
export const LineChange = Type.Object({
  seen: Type.Optional(Type.Object({ status: LineStatus, decidedAt: Type.Optional(Nullable(Instant)) })),
});

/** @typedef {Static<typeof BankImport>} BankImport */
export const BankImport = Type.Object({
  id: Id,
  buildingId: Id,
  buildingName: Type.String(),
  fileName: Type.String(),
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  createdAt: Instant,
  undoneAt: Nullable(Instant),
  isComplete: Type.Boolean({ description: 'False if it was cut off. Importing the file again adds the rest.' }),
  lineCount: Type.Integer(),
  openCount: Type.Integer(),
  confirmedCount: Type.Integer(),
});

export const BankImportQuery = PageQuery({ buildingId: Type.Optional(Id) });
export const ImportUndoing = Type.Object({ seen: Type.Optional(Type.Object({ confirmedCount: Type.Integer() })) });

/** @typedef {Static<typeof LinesToReview>} LinesToReview */
export const LinesToReview = Type.Object({
  items: Type.Array(
    Type.Object({ buildingId: Id, buildingName: Type.String(), lineCount: Type.Integer(), oldestDate: CalendarDate }),
  ),
});

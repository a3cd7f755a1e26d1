import { Type } from 'typebox';
import { ADJUSTMENT_NATURES, MAX_BATCH_LINES } from '#domain/accounting/callBatches.js';
import { NATURES } from '#domain/accounting/calls.js';
import { Reason } from './calls.js';
import { CalendarDate, Field, Id, Instant, Nullable, OneOf, PageQuery } from '#domain/schemas/common.js';
import { LotType } from '#domain/schemas/lots.js';

/** @import { Static } from 'typebox' */

export const BatchLine = Type.Object({
  label: Type.Optional(Nullable(Field)),
  key: Type.String({ maxLength: 200, description: '"general", or the name of one of the building\'s other keys.' }),
  nature: Type.Optional(OneOf(NATURES)),
  amountCents: Type.Integer(),
  budgetLineId: Type.Optional(
    Type.String({ ...Id, description: "In a budget's instalment. Keep it in a correction." }),
  ),
});
/** @typedef {Static<typeof BatchLine>} BatchLine */

export const BatchDraft = Type.Object({
  buildingId: Id,
  label: Field,
  dueDate: CalendarDate,
  lines: Type.Array(BatchLine, { maxItems: MAX_BATCH_LINES }),
});
/** @typedef {Static<typeof BatchDraft>} BatchDraft */

export const NewCallBatch = Type.Object({
  id: Type.Optional(Id),
  ...BatchDraft.properties,
  fingerprint: Type.Optional(
    Type.String({ maxLength: 100, description: "The preview's. If the split has changed since, nothing is issued." }),
  ),
});
/** @typedef {Static<typeof NewCallBatch>} NewCallBatch */

export const BatchPreview = Type.Object({
  lots: Type.Array(
    Type.Object({
      id: Id,
      number: Type.String(),
      type: LotType,
      ownerName: Type.String(),
      parts: Type.Array(Type.Integer(), { description: 'Cents, line by line.' }),
      amountCents: Type.Integer(),
    }),
  ),
  totalCents: Type.Integer(),
  callCount: Type.Integer(),
  hasTwin: Type.Boolean({ description: 'The building already has a call with this label and due date.' }),
  fingerprint: Type.String(),
});
/** @typedef {Static<typeof BatchPreview>} BatchPreview */

const { id, fingerprint } = NewCallBatch.properties;

const ownerFields = {
  id: Id,
  name: Type.String(),
  lotNumbers: Type.Array(Type.String()),
  hasSold: Type.Boolean({ description: 'One of these lots has been sold since.' }),
  amountCents: Type.Integer(),
};
const previewFields = { totalCents: Type.Integer(), callCount: Type.Integer(), fingerprint: Type.String() };

export const CorrectionDraft = Type.Omit(BatchDraft, ['buildingId']);
/** @typedef {Static<typeof CorrectionDraft>} CorrectionDraft */

export const NewCorrection = Type.Object({ id, ...CorrectionDraft.properties, ...Reason.properties, fingerprint });
/** @typedef {Static<typeof NewCorrection>} NewCorrection */

export const CorrectionPreview = Type.Object({
  owners: Type.Array(Type.Object({ ...ownerFields, beforeCents: Type.Integer(), paidCents: Type.Integer() })),
  ...previewFields,
});
/** @typedef {Static<typeof CorrectionPreview>} CorrectionPreview */

export const AdjustmentDraft = Type.Object({
  ...BatchDraft.properties,
  approvedOn: Type.String({ ...CalendarDate, description: 'It goes to whoever owned each lot on that day.' }),
  lines: Type.Array(
    Type.Object({
      ...Type.Pick(BatchLine, ['label', 'key']).properties,
      nature: Type.Optional(OneOf(ADJUSTMENT_NATURES)),
      amountCents: Type.Integer({ description: 'Positive to call, negative to give back.' }),
    }),
    { maxItems: MAX_BATCH_LINES },
  ),
});
/** @typedef {Static<typeof AdjustmentDraft>} AdjustmentDraft */

export const NewAdjustment = Type.Object({ id, ...AdjustmentDraft.properties, fingerprint });
/** @typedef {Static<typeof NewAdjustment>} NewAdjustment */

export const AdjustmentPreview = Type.Object({
  owners: Type.Array(Type.Object(ownerFields)),
  ...previewFields,
  creditCents: Type.Integer(),
  hasTwin: Type.Boolean({ description: 'The building already has an adjustment approved on this day.' }),
});
/** @typedef {Static<typeof AdjustmentPreview>} AdjustmentPreview */

export const BatchCancellation = Type.Object({
  ...Reason.properties,
  freesPaid: Type.Optional(Type.Boolean({ description: 'Cancels the paid calls too. Their money becomes credit.' })),
});
/** @typedef {Static<typeof BatchCancellation>} BatchCancellation */

export const BatchWithdrawal = Type.Object({
  withdrawnCount: Type.Integer(),
  paidCount: Type.Integer({ description: 'Calls left as they are because they are paid.' }),
  freedCents: Type.Integer({ description: 'What had been paid on the cancelled calls, and is now credit.' }),
});
/** @typedef {Static<typeof BatchWithdrawal>} BatchWithdrawal */

export const CallBatch = Type.Object({
  id: Id,
  ...BatchDraft.properties,
  buildingName: Type.String(),
  totalCents: Type.Integer(),
  callCount: Type.Integer(),
  paidCents: Type.Integer(),
  unpaidCents: Type.Integer({ description: 'What is neither paid nor withdrawn.' }),
  coveredCents: Type.Integer({ description: "The part of that which the owners' credit already covers." }),
  createdAt: Instant,
  createdByName: Nullable(Type.String()),
  budgetId: Nullable(Id),
  replacesId: Nullable(Id),
  replacedById: Nullable(Id),
  cancelledAt: Nullable(Instant),
  approvedOn: Nullable(Type.String({ ...CalendarDate, description: "Set for a year's adjustment." })),
  creditCents: Type.Integer({ description: 'What an adjustment gives back.' }),
});
/** @typedef {Static<typeof CallBatch>} CallBatch */

export const CallBatchQuery = PageQuery({ buildingId: Type.Optional(Id) });
/** @typedef {Static<typeof CallBatchQuery>} CallBatchQuery */

export const NoticesQuery = Type.Object({
  byPost: Type.Optional(Type.Boolean({ description: 'Only those that go by post.' })),
});

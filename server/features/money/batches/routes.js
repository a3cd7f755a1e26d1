import {
  AdjustmentDraft,
  AdjustmentPreview,
  BatchCancellation,
  BatchDraft,
  BatchPreview,
  BatchWithdrawal,
  CallBatch,
  CallBatchQuery,
  CorrectionDraft,
  CorrectionPreview,
  NewAdjustment,
  NewCallBatch,
  NewCorrection,
} from '#domain/schemas/money/callBatches.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import { issueAdjustment, previewAdjustment } from './adjustment.js';
import { getBatch, issueBatch, listBatches, previewBatch } from './batches.js';
import { cancelBatch } from './cancel.js';
import { correctBatch, previewCorrection } from './correction.js';

/** @type {import('#server/features/index.js').Routes} */
export function batchRoutes(app, portal) {
  const config = /** @type {const} */ ({ access: 'staff' });

  app.post(
    '/call-batches/preview',
    {
      config,
      schema: { summary: 'What each lot would be asked for', body: BatchDraft, response: { 200: BatchPreview } },
    },
    ({ body }) => previewBatch(portal.db, body),
  );

  app.post(
    '/call-batches',
    {
      config,
      schema: { summary: 'Call for funds from a whole building', body: NewCallBatch, response: { 201: CallBatch } },
    },
    async ({ user, body }, reply) => reply.status(201).send(await issueBatch(portal, user, body)),
  );

  app.get(
    '/call-batches',
    {
      config,
      schema: {
        summary: "Buildings' calls, newest first",
        querystring: CallBatchQuery,
        response: { 200: PageOf(CallBatch) },
      },
    },
    ({ query }) => listBatches(portal.db, query),
  );

  app.get(
    '/call-batches/:id',
    { config, schema: { summary: "One building's call", params: IdParams, response: { 200: CallBatch } } },
    ({ params }) => getBatch(portal.db, params.id),
  );

  app.post(
    '/call-batches/:id/withdraw',
    {
      config,
      schema: {
        summary: 'Cancel a batch or an adjustment',
        params: IdParams,
        body: BatchCancellation,
        response: { 200: BatchWithdrawal },
      },
    },
    ({ user, params, body }) => cancelBatch(portal, user, params.id, body),
  );

  app.post(
    '/call-batches/:id/correction/preview',
    {
      config,
      schema: {
        summary: 'What a correction would change for each owner',
        params: IdParams,
        body: CorrectionDraft,
        response: { 200: CorrectionPreview },
      },
    },
    ({ params, body }) => previewCorrection(portal.db, params.id, body),
  );

  app.post(
    '/call-batches/:id/correction',
    {
      config,
      schema: {
        summary: 'Replace a batch, keeping what was paid on it',
        params: IdParams,
        body: NewCorrection,
        response: { 201: CallBatch },
      },
    },
    async ({ user, params, body }, reply) => reply.status(201).send(await correctBatch(portal, user, params.id, body)),
  );

  app.post(
    '/adjustments/preview',
    {
      config,
      schema: {
        summary: "Each owner's part of a year's adjustment",
        body: AdjustmentDraft,
        response: { 200: AdjustmentPreview },
      },
    },
    ({ body }) => previewAdjustment(portal, body),
  );

  app.post(
    '/adjustments',
    {
      config,
      schema: {
        summary: "Issue a year's adjustment, as a batch of calls and credits",
        body: NewAdjustment,
        response: { 201: CallBatch },
      },
    },
    async ({ user, body }, reply) => reply.status(201).send(await issueAdjustment(portal, user, body)),
  );
}

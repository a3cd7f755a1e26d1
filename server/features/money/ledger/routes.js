import { Call, Reason } from '#domain/schemas/money/calls.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import {
  Entry,
  EntryQuery,
  NewCreditNote,
  NewFee,
  NewReceipt,
  NewRefund,
  ReceiptDraft,
  ReceiptPreview,
} from '#domain/schemas/money/entries.js';
import { Receipt } from '#domain/schemas/money/payments.js';
import { chargeFee, grantCredit, recordRefund } from './corrections.js';
import { previewReceipt, recordReceipt } from './receipts.js';
import { reverseRefund } from './reverseRefund.js';
import { listEntries } from './statement.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function ledgerRoutes(app, portal) {
  app.get(
    '/owner-accounts/:id/entries',
    {
      schema: {
        summary: "An account's statement, the latest entry first",
        params: IdParams,
        querystring: EntryQuery,
        response: { 200: PageOf(Entry) },
      },
    },
    ({ user, params, query }) => listEntries(portal.db, user, params.id, query),
  );

  app.post(
    '/owner-accounts/:id/receipts/preview',
    {
      config,
      schema: {
        summary: 'What an amount would settle',
        params: IdParams,
        body: ReceiptDraft,
        response: { 200: ReceiptPreview },
      },
    },
    ({ user, params, body }) => previewReceipt(portal, user, params.id, body),
  );

  app.post(
    '/owner-accounts/:id/receipts',
    {
      config,
      schema: { summary: 'Record any amount received', params: IdParams, body: NewReceipt, response: { 201: Receipt } },
    },
    async ({ user, params, body }, reply) => reply.status(201).send(await recordReceipt(portal, user, params.id, body)),
  );

  app.post(
    '/owner-accounts/:id/credit-notes',
    {
      config,
      schema: { summary: 'Grant a credit note', params: IdParams, body: NewCreditNote, response: { 201: Receipt } },
    },
    async ({ user, params, body }, reply) => reply.status(201).send(await grantCredit(portal, user, params.id, body)),
  );

  app.post(
    '/owner-accounts/:id/refunds',
    {
      config,
      schema: { summary: 'Record credit paid back', params: IdParams, body: NewRefund, response: { 201: Entry } },
    },
    async ({ user, params, body }, reply) => reply.status(201).send(await recordRefund(portal, user, params.id, body)),
  );

  app.post(
    '/refunds/:id/reverse',
    { config, schema: { summary: 'Take back a refund', params: IdParams, body: Reason, response: { 200: Entry } } },
    ({ user, params, body }) => reverseRefund(portal, user, params.id, body),
  );

  app.post(
    '/owner-accounts/:id/fees',
    { config, schema: { summary: 'Charge a fee', params: IdParams, body: NewFee, response: { 201: Call } } },
    async ({ user, params, body }, reply) => reply.status(201).send(await chargeFee(portal, user, params.id, body)),
  );
}

import { Call } from '#domain/schemas/money/calls.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import {
  Payment,
  PaymentQuery,
  PayRequest,
  Receipt,
  ReleaseRequest,
  StartedPayment,
} from '#domain/schemas/money/payments.js';
import { releaseCall, startCardPayment } from '#server/features/money/cards/pay.js';
import { sendFile } from '#server/http/files.js';
import { isOutdatedTab, reloadFirst } from '#server/http/outdatedTab.js';
import { findReceipt, listPayments } from './queries.js';
import { printReceipt } from './receiptPdf.js';

/** @import { App } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {App} app @param {Portal} portal */
export function ownerRoutes(app, portal) {
  app.post(
    '/calls/:id/pay',
    {
      config: { access: 'coowner' },
      schema: {
        summary: 'Start a card payment',
        params: IdParams,
        body: PayRequest,
        response: { 200: StartedPayment },
      },
    },
    (request) => {
      // Its card sheet would look for the payment on the wrong Stripe account, and fail at every try.
      if (isOutdatedTab(request)) throw reloadFirst();
      const { user, params, body } = request;
      return startCardPayment(portal, user, [params.id, ...(body.callIds ?? [])], body.seen);
    },
  );

  app.post(
    '/calls/:id/release',
    {
      config: { access: 'coowner' },
      schema: {
        summary: 'Say that the card sheet was closed',
        params: IdParams,
        body: ReleaseRequest,
        response: { 200: Call },
      },
    },
    ({ user, params, body }) => releaseCall(portal, user, params.id, body.paymentId),
  );

  app.get(
    '/payments',
    {
      schema: { summary: 'Payments, the latest first', querystring: PaymentQuery, response: { 200: PageOf(Payment) } },
    },
    ({ user, query }) => listPayments(portal, user, query),
  );

  app.get(
    '/payments/:id',
    {
      schema: {
        summary: 'A payment, with the others made together with it',
        params: IdParams,
        response: { 200: Receipt },
      },
    },
    ({ user, params }) => findReceipt(portal, user, params.id),
  );

  app.get(
    '/payments/:id/receipt',
    { schema: { summary: "A payment's receipt, as a PDF", params: IdParams } },
    async ({ user, params }, reply) => sendFile(reply, await printReceipt(portal, user, params.id)),
  );
}

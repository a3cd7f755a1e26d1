import { Type } from 'typebox';
import { periodRules } from '#domain/accounting/payments.js';
import { Call } from '#domain/schemas/money/calls.js';
import { IdParams, NoContent, PageOf, PageQuery, ScopeQuery } from '#domain/schemas/common.js';
import {
  CallWithdrawal,
  Flag,
  JournalQuery,
  Movement,
  Period,
  PeriodTotals,
  Receipt,
  RecordedPayment,
  Reversal,
  ReversalPreview,
} from '#domain/schemas/money/payments.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { withdrawCall } from '#server/features/money/calls/withdraw.js';
import { closeFlag, listOpenFlags } from '#server/features/money/cards/flags.js';
import { recordPayment } from '#server/features/money/ledger/receipts.js';
import { sendSpreadsheet } from '#server/features/money/spreadsheet.js';
import { assertValid } from '#server/http/errors.js';
import { textsIn } from '#server/texts/index.js';
import { journalRows, listMovements, sumPeriod } from './journal.js';
import { previewReversal, reversePayment } from './reverse.js';

/** @import { App } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const config = /** @type {const} */ ({ access: 'staff' });

/** @param {App} app @param {Portal} portal */
export function staffRoutes(app, portal) {
  app.post(
    '/payments',
    { config, schema: { summary: 'Record a transfer or cheque', body: RecordedPayment, response: { 201: Receipt } } },
    async ({ user, body }, reply) => reply.status(201).send(await recordPayment(portal, user, body)),
  );

  app.post(
    '/payments/:id/reverse',
    { config, schema: { summary: 'Reverse a payment', params: IdParams, body: Reversal, response: { 200: Receipt } } },
    ({ user, params, body }) => reversePayment(portal, user, params.id, body),
  );

  app.post(
    '/payments/:id/reverse/preview',
    {
      config,
      schema: {
        summary: 'What reversing a payment would reopen',
        params: IdParams,
        body: Type.Omit(Reversal, ['reason']),
        response: { 200: ReversalPreview },
      },
    },
    ({ user, params, body }) => previewReversal(portal, user, params.id, body),
  );

  app.post(
    '/calls/:id/withdraw',
    { config, schema: { summary: 'Withdraw a call', params: IdParams, body: CallWithdrawal, response: { 200: Call } } },
    ({ user, params, body }) => withdrawCall(portal, user, params.id, body),
  );

  app.get(
    '/staff/journal',
    {
      config,
      schema: {
        summary: 'Money in and out, the latest first',
        querystring: JournalQuery,
        response: { 200: PageOf(Movement) },
      },
    },
    ({ query }) => listMovements(portal.db, query),
  );

  app.get(
    '/staff/payments/totals',
    {
      config,
      schema: {
        summary: 'What was received, reversed and refunded in a period',
        querystring: Period,
        response: { 200: PeriodTotals },
      },
    },
    async ({ query }) => {
      assertValid(query, periodRules);
      return sumPeriod(portal.db, query);
    },
  );

  app.get(
    '/staff/payments/export',
    { config, schema: { summary: "A period's cash journal, as CSV for French Excel", querystring: Period } },
    async ({ user, query }, reply) => {
      assertValid(query, periodRules);
      const t = textsIn(user.locale);
      const name = t('payments.files.period', { from: query.from, to: query.to });
      return sendSpreadsheet(reply, name, journalRows(portal.db, t, query));
    },
  );

  app.get(
    '/staff/payment-flags',
    {
      config,
      schema: {
        summary: 'Refunds, disputes and stray money to look at',
        querystring: PageQuery(ScopeQuery.properties),
        response: { 200: PageOf(Flag) },
      },
    },
    ({ user, query }) => listOpenFlags(portal.db, query, scopeOf(portal, user, query)),
  );

  app.post(
    '/staff/payment-flags/:id/close',
    { config, schema: { summary: 'Mark a flag as dealt with', params: IdParams, response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await closeFlag(portal, user, params.id);
      return reply.status(204).send(null);
    },
  );
}

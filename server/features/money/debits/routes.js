import { parisDateOf } from '#domain/dates.js';
import { IdParams, PageOf, ScopeQuery } from '#domain/schemas/common.js';
import {
  AccountDebits,
  BuildingDebits,
  CreditorChange,
  Debit,
  DebitRun,
  DebitWork,
  Mandate,
  MandateQuery,
  NewDebitRun,
  NewMandate,
  Rejection,
} from '#domain/schemas/money/debits.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { ApiError } from '#server/http/errors.js';
import { sendFile } from '#server/http/files.js';
import { writeBankFile } from './bankFile.js';
import { changeCreditor } from './creditor.js';
import { printMandate } from './mandatePdf.js';
import { giveMandate, listMandates, stopMandate } from './mandates.js';
import { confirmDebits, rejectDebit, unconfirmDebits, unrejectDebit } from './outcomes.js';
import { selectDebits } from './queries.js';
import { cancelRun, countDebitWork, getBuildingDebits, getRun, lockRun, prepareRun } from './runs.js';

/** @import { Db } from '#server/db/database.js' */

const params = IdParams;

/** @type {import('#server/features/index.js').Routes} */
export function mandateRoutes(app, portal) {
  const config = /** @type {const} */ ({ access: 'user' });

  app.get(
    '/mandates',
    {
      config,
      schema: {
        summary: "Owner accounts' mandates and last debits",
        querystring: MandateQuery,
        response: { 200: PageOf(AccountDebits) },
      },
    },
    ({ user, query }) => listMandates(portal.db, user, query.ownerAccountId),
  );

  app.post(
    '/owner-accounts/:id/mandates',
    {
      config,
      schema: { summary: 'Sign a mandate, or enter a paper one', params, body: NewMandate, response: { 201: Mandate } },
    },
    async (request, reply) =>
      reply.status(201).send(await giveMandate(portal, request.user, request.params.id, request.body)),
  );

  app.post(
    '/mandates/:id/end',
    { config, schema: { summary: 'End a mandate', params, response: { 200: Mandate } } },
    (request) => stopMandate(portal, request.user, request.params.id),
  );

  app.get(
    '/mandates/:id/file',
    { config, schema: { summary: 'A mandate, as a PDF', params } },
    async (request, reply) => sendFile(reply, await printMandate(portal, request.user, request.params.id)),
  );
}

/** @type {import('#server/features/index.js').Routes} */
export function debitRunRoutes(app, portal) {
  const config = /** @type {const} */ ({ access: 'staff' });
  const { db } = portal;
  const aboutRun = (/** @type {string} */ summary) => ({
    config,
    schema: { summary, params, response: { 200: DebitRun } },
  });

  /** @param {string} id @param {(trx: Db, run: Awaited<ReturnType<typeof getRun>>) => Promise<unknown>} change */
  const changeRun = (id, change) =>
    db.transaction().execute(async (trx) => {
      const run = await lockRun(trx, id);
      if (run.status === 'cancelled') throw new ApiError(409, 'run_closed', 'This run is cancelled.');
      await change(trx, run);
      return getRun(trx, id);
    });

  /** @param {string} id @param {(trx: Db) => Promise<unknown>} change */
  const changeDebit = (id, change) =>
    db.transaction().execute(async (trx) => {
      await change(trx);
      return selectDebits(trx).where('debits.id', '=', id).executeTakeFirstOrThrow();
    });

  app.get(
    '/staff/debits',
    {
      config,
      schema: {
        summary: 'The runs to prepare or confirm, by building',
        querystring: ScopeQuery,
        response: { 200: PageOf(DebitWork) },
      },
    },
    async ({ user, query }) => ({ items: await countDebitWork(portal, scopeOf(portal, user, query)), next: null }),
  );

  app.get(
    '/buildings/:id/debits',
    { config, schema: { summary: "A building's creditor id and runs", params, response: { 200: BuildingDebits } } },
    (request) => getBuildingDebits(db, request.params.id),
  );

  app.put(
    '/buildings/:id/creditor',
    {
      config,
      schema: {
        summary: "Set a building's creditor id",
        params,
        body: CreditorChange,
        response: { 200: BuildingDebits },
      },
    },
    async (request) => {
      await changeCreditor(portal, request.params.id, request.body);
      return getBuildingDebits(db, request.params.id);
    },
  );

  app.post(
    '/buildings/:id/debit-runs',
    {
      config,
      schema: { summary: 'Prepare the debits of one date', params, body: NewDebitRun, response: { 201: DebitRun } },
    },
    async (request, reply) =>
      reply.status(201).send(await prepareRun(portal, request.user.id, request.params.id, request.body)),
  );

  app.get('/debit-runs/:id', aboutRun('A run and its debits'), (request) => getRun(db, request.params.id));

  app.get(
    '/debit-runs/:id/file',
    { config, schema: { summary: "A run's pain.008.001.08, until it is confirmed or cancelled", params } },
    async (request, reply) => sendFile(reply, await writeBankFile(db, request.params.id)),
  );

  app.post('/debit-runs/:id/cancel', aboutRun('Cancel a run that the bank never had'), (request) =>
    cancelRun(portal, request.params.id),
  );

  app.post('/debit-runs/:id/confirm', aboutRun('Record that the money has come'), (request) =>
    changeRun(request.params.id, (trx, { date, debits }) => {
      if (parisDateOf(portal.now()) < date) throw new ApiError(409, 'run_not_due', `The bank collects on ${date}.`);
      return confirmDebits(trx, portal, { debitIds: idsOf(debits), date, staffId: request.user.id });
    }),
  );

  app.post('/debit-runs/:id/unconfirm', aboutRun('Take back a confirmation'), (request) =>
    changeRun(request.params.id, (trx, { debits }) =>
      unconfirmDebits(trx, portal, { debitIds: idsOf(debits), staffId: request.user.id }),
    ),
  );

  app.post(
    '/debits/:id/reject',
    { config, schema: { summary: "Record the bank's rejection", params, body: Rejection, response: { 200: Debit } } },
    ({ user, params: { id }, body }) =>
      changeDebit(id, async (trx) => {
        if (await rejectDebit(trx, portal, { debitId: id, reason: body.reason, staffId: user.id })) return;
        // The owner has been told the first reason, which may also have ended the mandate.
        const { reason } = await trx
          .selectFrom('debits')
          .select('reason')
          .where('id', '=', id)
          .executeTakeFirstOrThrow();
        if (reason !== body.reason)
          throw new ApiError(409, 'rejected_otherwise', `This debit is already rejected, for ${reason}.`);
      }),
  );

  app.post(
    '/debits/:id/unreject',
    { config, schema: { summary: 'Take back a rejection', params, response: { 200: Debit } } },
    ({ user, params: { id } }) =>
      changeDebit(id, (trx) => unrejectDebit(trx, portal, { debitId: id, staffId: user.id })),
  );
}

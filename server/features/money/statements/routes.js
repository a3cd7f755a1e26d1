import { parisDateOf } from '#domain/dates.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import { AccountYear, NotaryQuery, StatementPeriod } from '#domain/schemas/money/statements.js';
import { requireOwnerAccount } from '#server/features/buildings/index.js';
import { sendFile } from '#server/http/files.js';
import { printNotaryStatement } from './notaryPdf.js';
import { printStatement } from './statementPdf.js';
import { listYears } from './years.js';

/** @type {import('#server/features/index.js').Routes} */
export function statementRoutes(app, portal) {
  app.get(
    '/owner-accounts/:id/years',
    {
      schema: {
        summary: "Each year's calls by nature, and each lot's share of the works fund",
        params: IdParams,
        response: { 200: PageOf(AccountYear) },
      },
    },
    async ({ user, params }) => {
      const { id } = await requireOwnerAccount(portal.db, user, params.id);
      return { items: await listYears(portal.db, id, parisDateOf(portal.now())), next: null };
    },
  );

  app.get(
    '/owner-accounts/:id/statement',
    {
      schema: {
        summary: "An account's statement for a period, as a PDF",
        params: IdParams,
        querystring: StatementPeriod,
      },
    },
    async ({ user, params, query }, reply) => sendFile(reply, await printStatement(portal, user, params.id, query)),
  );

  app.get(
    '/owner-accounts/:id/notary-statement',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'What an owner owes and has in the works fund at a date, as a PDF',
        params: IdParams,
        querystring: NotaryQuery,
      },
    },
    async ({ user, params, query }, reply) =>
      sendFile(reply, await printNotaryStatement(portal, user, params.id, query)),
  );
}

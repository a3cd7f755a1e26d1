import { Balance, BalanceQuery, Call, CallQuery, Calls, NewCall } from '#domain/schemas/money/calls.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import { assertNoCredit, isOutdatedTab } from '#server/http/outdatedTab.js';
import { listBalances } from './balances.js';
import { issueCall } from './issue.js';
import { findCall, listCalls } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function callRoutes(app, portal) {
  app.get(
    '/calls',
    {
      schema: {
        summary: 'Calls for funds, the latest due first',
        querystring: CallQuery,
        response: { 200: Calls },
      },
    },
    ({ user, query }) => listCalls(portal, user, query),
  );

  app.get(
    '/calls/:id',
    { schema: { summary: 'One call for funds', params: IdParams, response: { 200: Call } } },
    ({ user, params }) => findCall(portal, user, params.id),
  );

  app.post(
    '/calls',
    {
      config: { access: 'staff' },
      schema: { summary: 'Issue a call to one lot', body: NewCall, response: { 201: Call } },
    },
    async ({ user, body }, reply) => reply.status(201).send(await issueCall(portal, user, body)),
  );

  app.get(
    '/balances',
    {
      config: { access: 'coowner' },
      schema: {
        summary: 'Where one stands on each owner account',
        querystring: BalanceQuery,
        response: { 200: PageOf(Balance) },
      },
    },
    async (request) => {
      const balances = await listBalances(portal, request.user, request.query);
      if (isOutdatedTab(request)) assertNoCredit(balances.items);
      return balances;
    },
  );
}

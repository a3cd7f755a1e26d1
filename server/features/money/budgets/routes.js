import { Type } from 'typebox';
import { Budget, BudgetChanges, BudgetQuery, InstalmentIssue, NewBudget } from '#domain/schemas/money/budgets.js';
import { Id, IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { changeBudget, createBudget, deleteBudget, stopBudget } from './changes.js';
import { issueInstalmentNow } from './instalments.js';
import { getBudget, listBudgets } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function budgetRoutes(app, portal) {
  const config = /** @type {const} */ ({ access: 'staff' });
  const ofBudget = { params: IdParams, response: { 200: Budget } };

  app.get(
    '/budgets',
    {
      config,
      schema: { summary: 'Budgets, newest first', querystring: BudgetQuery, response: { 200: PageOf(Budget) } },
    },
    ({ user, query }) => listBudgets(portal, query, scopeOf(portal, user, query)),
  );

  app.post(
    '/budgets',
    { config, schema: { summary: 'Enter a budget and its instalments', body: NewBudget, response: { 201: Budget } } },
    async ({ user, body }, reply) => reply.status(201).send(await createBudget(portal, user, body)),
  );

  app.get('/budgets/:id', { config, schema: { summary: 'One budget', ...ofBudget } }, ({ params }) =>
    getBudget(portal, params.id),
  );

  app.put(
    '/budgets/:id',
    {
      config,
      schema: { summary: 'Change a budget, and start it again if it was stopped', body: BudgetChanges, ...ofBudget },
    },
    ({ user, params, body }) => changeBudget(portal, user, params.id, body),
  );

  app.post(
    '/budgets/:id/stop',
    { config, schema: { summary: 'Stop the instalments to come', ...ofBudget } },
    ({ params }) => stopBudget(portal, params.id),
  );

  app.post(
    '/budgets/:id/instalments/:instalmentId/issue',
    {
      config,
      schema: {
        summary: 'Issue an instalment now',
        params: Type.Object({ id: Id, instalmentId: Id }),
        body: InstalmentIssue,
        response: { 200: Budget },
      },
    },
    ({ user, params, body }) => issueInstalmentNow(portal, user, params, body),
  );

  app.delete(
    '/budgets/:id',
    {
      config,
      schema: { summary: 'Delete a budget that has issued nothing', params: IdParams, response: { 204: NoContent } },
    },
    async ({ params }, reply) => {
      await deleteBudget(portal, params.id);
      return reply.status(204).send(null);
    },
  );
}

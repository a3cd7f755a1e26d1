import { CostKeyChanges, CostKeyDetail, KeyRemovalQuery } from '#domain/schemas/buildings.js';
import { IdParams, NoContent } from '#domain/schemas/common.js';
import { getCostKey, removeCostKey, renameCostKey } from './changes.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function costKeyRoutes(app, { db }) {
  app.get(
    '/cost-keys/:id',
    {
      config,
      schema: {
        summary: 'A cost key, and what removing it would affect',
        params: IdParams,
        response: { 200: CostKeyDetail },
      },
    },
    ({ params }) => getCostKey(db, params.id),
  );

  app.patch(
    '/cost-keys/:id',
    {
      config,
      schema: {
        summary: 'Rename a cost key; issued calls keep the name that they had',
        params: IdParams,
        body: CostKeyChanges,
        response: { 200: CostKeyDetail },
      },
    },
    async ({ params, body }) => {
      await db.transaction().execute((trx) => renameCostKey(trx, params.id, body));
      return getCostKey(db, params.id);
    },
  );

  app.delete(
    '/cost-keys/:id',
    {
      config,
      schema: {
        summary: "Remove a cost key and the lots' shares in it; 409 while a budget uses it",
        params: IdParams,
        querystring: KeyRemovalQuery,
        response: { 204: NoContent },
      },
    },
    async ({ params, query }, reply) => {
      await db.transaction().execute((trx) => removeCostKey(trx, params.id, { totalShares: query.seenTotalShares }));
      return reply.status(204).send(null);
    },
  );
}

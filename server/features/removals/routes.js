import { IdParams, NoContent } from '#domain/schemas/common.js';
import { BuildingRemovalQuery, RemovalPreview } from '#domain/schemas/removals.js';
import { anyOf } from '#server/db/anyOf.js';
import { requireBuilding, requireCurrentHolding } from '#server/features/buildings/index.js';
import { deleteBuilding, deleteLot } from './deletion.js';
import { findHistoryOfBuilding, findHistoryOfLots, idsIn } from './history.js';

const config = /** @type {const} */ ({ access: 'staff' });

/**
 * @param {import('#server/db/database.js').Db} db
 * @param {string[]} lotIds
 */
async function countLosses(db, lotIds) {
  const people = await db
    .selectFrom('holdings')
    .innerJoin('holdingOwners', 'holdingId', 'holdings.id')
    .select('userId')
    .distinct()
    .where('lotId', '=', anyOf(lotIds))
    .execute();
  return { lotCount: lotIds.length, personCount: people.length };
}

/** @type {import('#server/features/index.js').Routes} */
export function removalRoutes(app, { db }) {
  const preview = { params: IdParams, response: { 200: RemovalPreview } };
  const deletion = { params: IdParams, response: { 204: NoContent } };

  app.get(
    '/lots/:id/removal-preview',
    { config, schema: { summary: 'Whether a lot can be deleted, and who would lose it', ...preview } },
    async ({ params: { id } }) => {
      await requireCurrentHolding(db, id);
      const [history = []] = (await findHistoryOfLots(db, [id])).values();
      return { history, ...(await countLosses(db, [id])) };
    },
  );

  app.delete(
    '/lots/:id',
    { config, schema: { summary: 'Delete a lot; 409 once it has history', ...deletion } },
    async ({ params }, reply) => {
      await db.transaction().execute((trx) => deleteLot(trx, params.id));
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/buildings/:id/removal-preview',
    { config, schema: { summary: 'Whether a building can be deleted, and what would go with it', ...preview } },
    async ({ params: { id } }) => {
      await requireBuilding(db, id);
      return { history: await findHistoryOfBuilding(db, id), ...(await countLosses(db, await idsIn(db, 'lots', id))) };
    },
  );

  app.delete(
    '/buildings/:id',
    {
      config,
      schema: {
        summary: 'Delete a building with its lots, owners and contacts; 409 once it has history',
        querystring: BuildingRemovalQuery,
        ...deletion,
      },
    },
    async ({ params, query }, reply) => {
      await db.transaction().execute((trx) => deleteBuilding(trx, params.id, { lotCount: query.seenLotCount }));
      return reply.status(204).send(null);
    },
  );
}

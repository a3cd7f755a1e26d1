import { parisDateOf } from '#domain/dates.js';
import { CouncilFigures } from '#domain/schemas/building/council.js';
import { IdParams } from '#domain/schemas/common.js';
import { councilVisibleTo } from '#server/features/buildings/index.js';
import { listArrears } from '#server/features/money/arrears/arrears.js';
import { listBudgets } from '#server/features/money/budgets/queries.js';
import { notFound } from '#server/http/errors.js';

const BUDGETS_SHOWN = 4;

/** @type {import('#server/features/index.js').Routes} */
export function councilFigureRoutes(app, portal) {
  app.get(
    '/buildings/:id/council/figures',
    {
      schema: {
        summary: 'For the council: the building’s budgets and total arrears, with no name',
        params: IdParams,
        response: { 200: CouncilFigures },
      },
    },
    async ({ user, params }) => {
      const { id: buildingId } = await portal.db
        .selectFrom('buildings')
        .select('id')
        .where('id', '=', params.id)
        .where(councilVisibleTo(user, 'buildings.id', parisDateOf(portal.now())))
        .executeTakeFirstOrThrow(() => notFound('building'));
      const { totalCents } = await listArrears(portal, { buildingId, limit: 1 });
      const { items } = await listBudgets(portal, { buildingId, limit: BUDGETS_SHOWN });
      return { arrearsCents: totalCents, budgets: items };
    },
  );
}

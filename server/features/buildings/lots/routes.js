import { Type } from 'typebox';
import { Id, IdParams, PageOf, PageQuery } from '#domain/schemas/common.js';
import { Lot, LotDetail } from '#domain/schemas/lots.js';
import { getLot, listLots } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function lotRoutes(app, { db }) {
  app.get(
    '/lots',
    {
      schema: {
        summary: "A co-owner's lots; for staff, all lots",
        querystring: PageQuery({ buildingId: Type.Optional(Id) }),
        response: { 200: PageOf(Lot) },
      },
    },
    ({ user, query }) => listLots(db, user, query),
  );

  app.get(
    '/lots/:id',
    { schema: { summary: 'One lot', params: IdParams, response: { 200: LotDetail } } },
    ({ user, params }) => getLot(db, user, params.id),
  );
}

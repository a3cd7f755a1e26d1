import { StaffLot } from '#domain/schemas/buildings.js';
import { IdParams } from '#domain/schemas/common.js';
import { NewSale, SalePreview, SalePreviewQuery } from '#domain/schemas/sales.js';
import { getStaffLot } from '#server/features/buildings/index.js';
import { previewSale, recordSale } from './sale.js';

/** @type {import('#server/features/index.js').Routes} */
export function saleRoutes(app, portal) {
  app.get(
    '/lots/:id/sale-preview',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'What a sale on this date would pass to the buyer',
        params: IdParams,
        querystring: SalePreviewQuery,
        response: { 200: SalePreview },
      },
    },
    ({ params, query }) => previewSale(portal.db, params.id, query.saleDate),
  );

  app.post(
    '/lots/:id/sales',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Record the sale of a lot, and invite the buyer',
        params: IdParams,
        body: NewSale,
        response: { 201: StaffLot },
      },
    },
    async ({ user, params, body }, reply) => {
      await recordSale(portal, user.id, params.id, body);
      return reply.status(201).send(await getStaffLot(portal.db, params.id));
    },
  );
}

import { StaffLot } from '#domain/schemas/buildings.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import {
  Cancellation,
  CancellationSummary,
  HandOver,
  HandOverQuery,
  LotSale,
  NewSale,
  Sale,
  SaleDraft,
  SaleQuery,
  SaleSummary,
} from '#domain/schemas/owners/sales.js';
import { cancelSale, previewCancellation } from './cancel.js';
import { previewLotSale, sellLot } from './oneLot.js';
import { listSales } from './queries.js';
import { previewSale, sellLots } from './sale.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function saleRoutes(app, portal) {
  app.get(
    '/lots/:id/sale-preview',
    {
      config,
      schema: {
        summary: 'What a sale on this date would pass to the buyer',
        params: IdParams,
        querystring: HandOverQuery,
        response: { 200: HandOver },
      },
    },
    ({ params, query }) => previewLotSale(portal.db, params.id, query.saleDate),
  );

  app.post(
    '/lots/:id/sales',
    {
      config,
      schema: {
        summary: 'Record the sale of a lot, and invite the buyer',
        params: IdParams,
        body: LotSale,
        response: { 201: StaffLot },
      },
    },
    async ({ user, params, body }, reply) => reply.status(201).send(await sellLot(portal, user.id, params.id, body)),
  );

  app.post(
    '/owner-accounts/:id/sales/preview',
    {
      config,
      schema: { summary: 'What a sale would do', params: IdParams, body: SaleDraft, response: { 200: SaleSummary } },
    },
    ({ user, params, body }) => previewSale(portal, user, params.id, body),
  );

  app.post(
    '/owner-accounts/:id/sales',
    {
      config,
      schema: {
        summary: "Record a sale of this owner's lots",
        params: IdParams,
        body: NewSale,
        response: { 201: Sale },
      },
    },
    async ({ user, params, body }, reply) => reply.status(201).send(await sellLots(portal, user.id, params.id, body)),
  );

  app.get(
    '/sales',
    { config, schema: { summary: 'Sales, the latest first', querystring: SaleQuery, response: { 200: PageOf(Sale) } } },
    ({ query }) => listSales(portal.db, query),
  );

  app.get(
    '/sales/:id/cancellation',
    {
      config,
      schema: {
        summary: 'What cancelling a sale would do, or what stands in the way',
        params: IdParams,
        response: { 200: CancellationSummary },
      },
    },
    ({ params }) => previewCancellation(portal.db, params.id),
  );

  app.post(
    '/sales/:id/cancellation',
    { config, schema: { summary: 'Cancel a sale', params: IdParams, body: Cancellation, response: { 200: Sale } } },
    ({ params, body }) => cancelSale(portal, params.id, body.seen),
  );
}

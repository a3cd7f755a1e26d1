import { NewSeat, Seat } from '#domain/schemas/building/council.js';
import { IdParams } from '#domain/schemas/common.js';
import { addSeat } from './changes.js';

/** @type {import('#server/features/index.js').Routes} */
export function councilRoutes(app, portal) {
  const { db } = portal;

  app.post(
    '/buildings/:id/council',
    {
      config: { access: 'staff' },
      schema: { summary: 'Seat a co-owner on the council', params: IdParams, body: NewSeat, response: { 201: Seat } },
    },
    async ({ user, params, body }, reply) => {
      const context = { staffId: user.id, buildingId: params.id };
      return reply.status(201).send(await db.transaction().execute((trx) => addSeat(trx, portal, context, body)));
    },
  );
}

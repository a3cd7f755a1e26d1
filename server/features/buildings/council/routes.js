import { parisDateOf } from '#domain/dates.js';
import { Candidate, NewSeat, Seat, SeatChanges } from '#domain/schemas/building/council.js';
import { SearchedPageQuery } from '#domain/schemas/buildings.js';
import { IdParams, NoContent, PageOf, PageQuery } from '#domain/schemas/common.js';
import { addSeat, changeSeat, endSeat, removeSeat } from './changes.js';
import { listCandidates, listSeats } from './queries.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function councilRoutes(app, portal) {
  const { db } = portal;

  app.get(
    '/buildings/:id/council',
    {
      config,
      schema: {
        summary: 'List the council’s seats, past ones last',
        params: IdParams,
        querystring: PageQuery({}),
        response: { 200: PageOf(Seat) },
      },
    },
    ({ params, query }) => listSeats(db, params.id, query, parisDateOf(portal.now())),
  );

  app.get(
    '/buildings/:id/council/candidates',
    {
      config,
      schema: {
        summary: 'List the co-owners who may be seated',
        params: IdParams,
        querystring: SearchedPageQuery,
        response: { 200: PageOf(Candidate) },
      },
    },
    ({ params, query }) => listCandidates(db, params.id, query),
  );

  app.post(
    '/buildings/:id/council',
    {
      config,
      schema: { summary: 'Seat a co-owner on the council', params: IdParams, body: NewSeat, response: { 201: Seat } },
    },
    async ({ user, params, body }, reply) => {
      const context = { staffId: user.id, buildingId: params.id };
      return reply.status(201).send(await db.transaction().execute((trx) => addSeat(trx, portal, context, body)));
    },
  );

  app.patch(
    '/council-seats/:id',
    {
      config,
      schema: {
        summary: 'Change a seat’s term or its chair',
        params: IdParams,
        body: SeatChanges,
        response: { 200: Seat },
      },
    },
    ({ params, body }) => db.transaction().execute((trx) => changeSeat(trx, portal, params.id, body)),
  );

  app.post(
    '/council-seats/:id/end',
    { config, schema: { summary: 'End a seat at once', params: IdParams, response: { 200: Seat } } },
    ({ params }) => db.transaction().execute((trx) => endSeat(trx, portal, params.id)),
  );

  app.delete(
    '/council-seats/:id',
    {
      config,
      schema: { summary: 'Remove a seat that was given by mistake', params: IdParams, response: { 204: NoContent } },
    },
    async ({ params }, reply) => {
      await db.transaction().execute((trx) => removeSeat(trx, portal, params.id));
      return reply.status(204).send(null);
    },
  );
}

import {
  AttachedParams,
  Attaching,
  Follower,
  NewUpdate,
  Retitling,
  SharedIncident,
  SharedIncidentQuery,
  Sharing,
  UpdateCorrection,
  UpdateParams,
} from '#domain/schemas/building/sharedIncidents.js';
import { IdParams, NoContent, PageOf, PageQuery } from '#domain/schemas/common.js';
import { Incident } from '#domain/schemas/incidents.js';
import { follow, listJoiners, unfollow } from './followers.js';
import { listShared, lockShared, requireShared } from './queries.js';
import { attach, detach, retitle, share, unshare } from './sharing.js';
import { correctUpdate, postUpdate, withdrawUpdate } from './updates.js';

/** @type {import('#server/features/index.js').Routes} */
export function sharedIncidentRoutes(app, portal) {
  const { db } = portal;
  const forStaff = /** @type {const} */ ({ access: 'staff' });
  const one = { params: IdParams, response: { 200: SharedIncident } };
  const done = { response: { 204: NoContent } };

  app.get(
    '/shared-incidents',
    {
      schema: {
        summary: "Your buildings' shared incidents: under way, then lately resolved",
        querystring: SharedIncidentQuery,
        response: { 200: PageOf(SharedIncident) },
      },
    },
    ({ user, query }) => listShared(portal, user, query),
  );

  app.get('/shared-incidents/:id', { schema: { summary: 'One shared incident', ...one } }, ({ user, params }) =>
    requireShared(db, user, params.id),
  );

  app.post(
    '/shared-incidents/:id/following',
    { config: { access: 'coowner' }, schema: { summary: 'Say "Moi aussi"', ...one } },
    ({ user, params }) => db.transaction().execute((trx) => follow(trx, portal, user, params.id)),
  );

  app.delete(
    '/shared-incidents/:id/following',
    { config: { access: 'coowner' }, schema: { summary: 'Take "Moi aussi" back', ...one } },
    ({ user, params }) => db.transaction().execute((trx) => unfollow(trx, user, params.id)),
  );

  app.get(
    '/shared-incidents/:id/followers',
    {
      config: forStaff,
      schema: {
        summary: 'Who said "Moi aussi"',
        params: IdParams,
        querystring: PageQuery({}),
        response: { 200: PageOf(Follower) },
      },
    },
    async ({ user, params, query }) => listJoiners(db, await requireShared(db, user, params.id), query),
  );

  app.post(
    '/incidents/:id/share',
    {
      config: forStaff,
      schema: {
        summary: 'Share an incident with its building, attach its duplicates, and get the shared incident',
        params: IdParams,
        body: Sharing,
        response: { 200: Incident },
      },
    },
    ({ user, params, body }) => db.transaction().execute((trx) => share(trx, portal, user, { ...body, id: params.id })),
  );

  app.patch(
    '/shared-incidents/:id',
    { config: forStaff, schema: { summary: 'Change its title', body: Retitling, ...one } },
    ({ user, params, body }) => db.transaction().execute((trx) => retitle(trx, user, { ...body, id: params.id })),
  );

  app.delete(
    '/shared-incidents/:id',
    { config: forStaff, schema: { summary: 'Stop sharing it, and detach all', params: IdParams, ...done } },
    async ({ user, params }, reply) => {
      await db.transaction().execute((trx) => unshare(trx, portal, user, params.id));
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/shared-incidents/:id/incidents',
    { config: forStaff, schema: { summary: 'Attach duplicates, all or none', body: Attaching, ...one } },
    ({ user, params, body }) =>
      db.transaction().execute(async (trx) => {
        await attach(trx, portal, await lockShared(trx, user, params.id), body.incidentIds);
        return requireShared(trx, user, params.id);
      }),
  );

  app.delete(
    '/shared-incidents/:id/incidents/:incidentId',
    { config: forStaff, schema: { summary: 'Detach an incident', params: AttachedParams, ...done } },
    async ({ user, params }, reply) => {
      await db.transaction().execute((trx) => detach(trx, portal, user, params));
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/shared-incidents/:id/updates',
    {
      config: forStaff,
      schema: {
        summary: 'Tell everyone who follows it',
        params: IdParams,
        body: NewUpdate,
        response: { 201: SharedIncident },
      },
    },
    async ({ user, params, body }, reply) =>
      reply.status(201).send(await db.transaction().execute((trx) => postUpdate(trx, portal, user, params.id, body))),
  );

  app.patch(
    '/shared-incidents/:id/updates/:updateId',
    {
      config: forStaff,
      schema: { summary: 'Correct an update', ...one, params: UpdateParams, body: UpdateCorrection },
    },
    ({ user, params: { id: incidentId, updateId }, body }) =>
      db.transaction().execute((trx) => correctUpdate(trx, portal, user, { ...body, incidentId, updateId })),
  );

  app.delete(
    '/shared-incidents/:id/updates/:updateId',
    { config: forStaff, schema: { summary: 'Withdraw an update', ...one, params: UpdateParams } },
    ({ user, params: { id: incidentId, updateId } }) =>
      db.transaction().execute((trx) => withdrawUpdate(trx, portal, user, { incidentId, updateId })),
  );
}

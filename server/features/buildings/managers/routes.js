import {
  Absence,
  ManagedBuilding,
  ManagedBuildingQuery,
  ManagerChanges,
  NewAbsence,
} from '#domain/schemas/building/managers.js';
import { IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import { addAbsence, changeManagers, removeAbsence } from './changes.js';
import { listManagedBuildings } from './queries.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function managerRoutes(app, portal) {
  const { db } = portal;

  app.get(
    '/staff/managers',
    {
      config,
      schema: {
        summary: 'Buildings with their managers, by name',
        querystring: ManagedBuildingQuery,
        response: { 200: PageOf(ManagedBuilding) },
      },
    },
    ({ query }) => listManagedBuildings(db, query),
  );

  app.post(
    '/staff/managers',
    {
      config,
      schema: {
        summary: 'Add managers to buildings, or take them off',
        body: ManagerChanges,
        response: { 204: NoContent },
      },
    },
    async ({ body }, reply) => {
      await changeManagers(db, body);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/staff/absences',
    { config, schema: { summary: 'Plan an absence, with its stand-in', body: NewAbsence, response: { 201: Absence } } },
    async ({ user, body }, reply) => reply.status(201).send(await addAbsence(portal, user.id, body)),
  );

  app.delete(
    '/staff/absences/:id',
    {
      config,
      schema: { summary: 'Cancel an absence, or end it early', params: IdParams, response: { 204: NoContent } },
    },
    async ({ params }, reply) => {
      await removeAbsence(db, params.id);
      return reply.status(204).send(null);
    },
  );
}

import {
  BuildingChanges,
  BuildingDetail,
  BuildingQuery,
  BuildingRow,
  LotChanges,
  LotRow,
  NewBuilding,
  NewLot,
  SearchedPageQuery,
  StaffLot,
} from '#domain/schemas/buildings.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import { setArchived } from './archive.js';
import { createBuilding, updateBuilding } from './buildings.js';
import { offerCardPayees } from './cardAccounts.js';
import { createLot, updateLot } from './lots/changes.js';
import { getBuilding, getStaffLot, listBuildings, listLotsOf } from './queries.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function buildingRoutes(app, portal) {
  const { db } = portal;
  app.addHook('onReady', async () => offerCardPayees(portal));

  app.get(
    '/buildings',
    {
      config,
      schema: { summary: 'Buildings, by name', querystring: BuildingQuery, response: { 200: PageOf(BuildingRow) } },
    },
    ({ query }) => listBuildings(db, query),
  );

  app.post(
    '/buildings',
    { config, schema: { summary: 'Add a building', body: NewBuilding, response: { 201: BuildingDetail } } },
    async ({ user, body }, reply) => {
      const id = await createBuilding(portal, user.id, body);
      return reply.status(201).send(await getBuilding(db, id));
    },
  );

  app.get(
    '/buildings/:id',
    {
      config,
      schema: {
        summary: 'A building, its keys and its changes of payee',
        params: IdParams,
        response: { 200: BuildingDetail },
      },
    },
    ({ params }) => getBuilding(db, params.id),
  );

  app.patch(
    '/buildings/:id',
    {
      config,
      schema: {
        summary: 'Edit a building; a change of payee is recorded and notified to all staff',
        params: IdParams,
        body: BuildingChanges,
        response: { 200: BuildingDetail },
      },
    },
    async ({ user, params, body }) => {
      await updateBuilding(portal, user.id, params.id, body);
      return getBuilding(db, params.id);
    },
  );

  app.put(
    '/buildings/:id/archive',
    {
      config,
      schema: {
        summary: "Archive a building: no more calls or reminders, and out of the firm's lists",
        params: IdParams,
        response: { 200: BuildingDetail },
      },
    },
    async ({ params }) => {
      await setArchived(db, params.id, portal.now());
      return getBuilding(db, params.id);
    },
  );

  app.delete(
    '/buildings/:id/archive',
    {
      config,
      schema: { summary: 'Bring an archived building back', params: IdParams, response: { 200: BuildingDetail } },
    },
    async ({ params }) => {
      await setArchived(db, params.id, null);
      return getBuilding(db, params.id);
    },
  );

  app.get(
    '/buildings/:id/lots',
    {
      config,
      schema: {
        summary: "A building's lots, in order; `q` is a lot number or an owner",
        params: IdParams,
        querystring: SearchedPageQuery,
        response: { 200: PageOf(LotRow) },
      },
    },
    ({ params, query }) => listLotsOf(db, params.id, query),
  );

  app.post(
    '/buildings/:id/lots',
    { config, schema: { summary: 'Add a lot', params: IdParams, body: NewLot, response: { 201: StaffLot } } },
    async ({ user, params, body }, reply) => {
      const id = await createLot(portal, user.id, params.id, body);
      return reply.status(201).send(await getStaffLot(db, id));
    },
  );

  app.get(
    '/staff/lots/:id',
    {
      config,
      schema: { summary: 'A lot with its present and past owners', params: IdParams, response: { 200: StaffLot } },
    },
    ({ params }) => getStaffLot(db, params.id),
  );

  app.patch(
    '/lots/:id',
    { config, schema: { summary: 'Edit a lot', params: IdParams, body: LotChanges, response: { 200: StaffLot } } },
    async ({ params, body }) => {
      await updateLot(portal, params.id, body);
      return getStaffLot(db, params.id);
    },
  );
}

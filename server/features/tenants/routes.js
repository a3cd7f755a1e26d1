import { IdParams, NoContent, PageOf, PageQuery } from '#domain/schemas/common.js';
import { NewTenant, Tenant, TenantChanges } from '#domain/schemas/tenants.js';
import { requireHolding } from '#server/features/buildings/index.js';
import { addTenant, changeTenant, removeTenant } from './changes.js';
import { listOwnTenants, listTenants, requireTenant, withStatus } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function routes(app, portal) {
  const { db } = portal;
  /** @param {Omit<Tenant, 'status'>} tenant */
  const present = (tenant) => withStatus(tenant, portal.now());

  app.get(
    '/tenants',
    {
      config: { access: 'coowner' },
      schema: {
        summary: 'List the tenants of all your lots',
        querystring: PageQuery({}),
        response: { 200: PageOf(Tenant) },
      },
    },
    async ({ user, query }) => {
      const { items, next } = await listOwnTenants(db, user, query);
      return { items: items.map(present), next };
    },
  );

  app.get(
    '/lots/:id/tenants',
    {
      schema: {
        summary: "List a lot's tenants",
        params: IdParams,
        querystring: PageQuery({}),
        response: { 200: PageOf(Tenant) },
      },
    },
    async ({ user, params, query }) => {
      const { holdingId } = await requireHolding(db, user, params.id);
      const { items, next } = await listTenants(db, holdingId, query);
      return { items: items.map(present), next };
    },
  );

  app.post(
    '/lots/:id/tenants',
    {
      config: { access: 'coowner' },
      schema: { summary: 'Add a tenant', params: IdParams, body: NewTenant, response: { 201: Tenant } },
    },
    async ({ user, params, body }, reply) => {
      const tenant = await db.transaction().execute((trx) => addTenant(trx, portal, user, params.id, body));
      return reply.status(201).send(tenant);
    },
  );

  app.get(
    '/tenants/:id',
    { schema: { summary: 'Read a tenant', params: IdParams, response: { 200: Tenant } } },
    async ({ user, params }) => present(await requireTenant(db, user, params.id)),
  );

  app.patch(
    '/tenants/:id',
    {
      config: { access: 'coowner' },
      schema: {
        summary: 'Change the given fields of a tenant',
        params: IdParams,
        body: TenantChanges,
        response: { 200: Tenant },
      },
    },
    async ({ user, params, body }) =>
      present(await db.transaction().execute((trx) => changeTenant(trx, user, params.id, body))),
  );

  app.delete(
    '/tenants/:id',
    {
      config: { access: 'coowner' },
      schema: { summary: 'Delete a tenant', params: IdParams, response: { 204: NoContent } },
    },
    async ({ user, params }, reply) => {
      await db.transaction().execute((trx) => removeTenant(trx, user, params.id));
      return reply.status(204).send(null);
    },
  );
}

import { StaffMember } from '#domain/schemas/building/managers.js';
import { OwnerParams } from '#domain/schemas/buildings.js';
import { IdParams, NoContent, PageOf, PageQuery } from '#domain/schemas/common.js';
import { ProfileChanges, User } from '#domain/schemas/users.js';
import { unlinkFromAccount, unlinkOwner } from './lotAccess.js';
import { listStaff, removeStaff } from './team.js';
import { getUser, updateProfile } from './users.js';

/** @type {import('#server/features/index.js').Routes} */
export function userRoutes(app, portal) {
  app.get('/me', { schema: { summary: 'The signed-in user', response: { 200: User } } }, ({ user }) =>
    getUser(portal.db, user.id),
  );

  app.patch(
    '/me',
    { schema: { summary: "Change one's profile", body: ProfileChanges, response: { 200: User } } },
    ({ user, body }) => updateProfile(portal.db, user.id, body),
  );

  app.get(
    '/staff/members',
    {
      config: { access: 'staff' },
      schema: { summary: "The firm's staff", querystring: PageQuery({}), response: { 200: PageOf(StaffMember) } },
    },
    ({ query }) => listStaff(portal, query),
  );

  app.delete(
    '/staff/members/:id',
    {
      config: { access: 'staff' },
      schema: { summary: 'Remove a staff member', params: IdParams, response: { 204: NoContent } },
    },
    async ({ params }, reply) => {
      await removeStaff(portal, params.id);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/lots/:id/owners/:userId',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Unlink an owner; an invitation links one',
        params: OwnerParams,
        response: { 204: NoContent },
      },
    },
    async ({ user, params }, reply) => {
      await unlinkOwner(portal, user.id, params.id, params.userId);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/owner-accounts/:id/users/:userId',
    {
      config: { access: 'staff' },
      schema: {
        summary: "Take an owner account and all its lots from a sign-in, a seller's too",
        params: OwnerParams,
        response: { 204: NoContent },
      },
    },
    async ({ user, params }, reply) => {
      await unlinkFromAccount(portal, user.id, params.id, params.userId);
      return reply.status(204).send(null);
    },
  );
}

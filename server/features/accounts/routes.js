import { Person, ProfileChanges, User } from '../../../domain/schemas/accounts.js';
import { IdParams, NoContent, PageOf, PageQuery } from '../../../domain/schemas/common.js';
import { signInRoutes } from './signInRoutes.js';
import { listStaff, removeStaff } from './team.js';
import { getUser, updateProfile } from './users.js';

/** @type {import('../index.js').Routes} */
export function routes(app, portal) {
  app.register(async (/** @type {typeof app} */ scope) => signInRoutes(scope, portal));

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
      schema: { summary: "The firm's staff", querystring: PageQuery({}), response: { 200: PageOf(Person) } },
    },
    ({ query }) => listStaff(portal.db, query),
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
}

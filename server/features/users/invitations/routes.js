import { IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import { Invitation, InvitationLink, InvitationQuery, LinkState, NewInvitation } from '#domain/schemas/invitations.js';
import { acceptLink, findLiveLink } from './accept.js';
import { createInvitation, resendInvitation, revokeInvitation } from './manage.js';
import { listInvitations } from './queries.js';
import { inviteFirstStaff } from './staff.js';

/** @type {import('#server/features/index.js').Routes} */
export function invitationRoutes(app, portal) {
  const config = /** @type {const} */ ({ access: 'staff' });
  app.addHook('onReady', () => inviteFirstStaff(portal));

  app.get(
    '/invitations',
    {
      config,
      schema: {
        summary: 'Invitations, newest first',
        querystring: InvitationQuery,
        response: { 200: PageOf(Invitation) },
      },
    },
    ({ user, query }) => listInvitations(portal, user, query),
  );

  app.post(
    '/invitations',
    {
      config,
      schema: {
        summary: 'Invite a co-owner to lots, or a staff member',
        body: NewInvitation,
        response: { 201: Invitation },
      },
    },
    async ({ user, body }, reply) => reply.status(201).send(await createInvitation(portal, user, body)),
  );

  app.post(
    '/invitations/:id/resend',
    { config, schema: { summary: 'Send an invitation again', params: IdParams, response: { 200: Invitation } } },
    ({ user, params }) => resendInvitation(portal, user, params.id),
  );

  app.post(
    '/invitations/:id/revoke',
    { config, schema: { summary: 'Revoke a pending invitation', params: IdParams, response: { 200: Invitation } } },
    ({ user, params }) => revokeInvitation(portal, user, params.id),
  );

  // A POST, so that the token stays out of proxies' logs.
  app.post(
    '/invitations/check',
    {
      config: { access: 'public' },
      schema: {
        summary: "Whether an invitation's link still works",
        body: InvitationLink,
        response: { 200: LinkState },
      },
    },
    async ({ body }) => ({ isLive: Boolean(await findLiveLink(portal, body.token)) }),
  );

  app.post(
    '/invitations/accept',
    {
      config: { access: 'coowner' },
      schema: {
        summary: "Add the lots of an invitation's link to one's account",
        body: InvitationLink,
        response: { 204: NoContent },
      },
    },
    async ({ user, body }, reply) => {
      await acceptLink(portal, user, body.token);
      return reply.status(204).send(null);
    },
  );
}

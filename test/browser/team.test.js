import { check } from '../harness/check.js';

check('the team’s page says so when its pending invitations could not be loaded', async ({ server, openApp }) => {
  await server.staff.ok.post('/invitations', { email: 'thomas@example.com', role: 'staff' });
  const app = await openApp({ as: server.staff.user.email, width: 'desk' });
  const isInvitations = ({ pathname }) => pathname === '/invitations';
  const context = app.page().context();
  await context.route(isInvitations, (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));
  await app.tap('Équipe');
  await app.see('L’actualisation a échoué');

  await context.unroute(isInvitations);
  await app.tap('Réessayer');
  await app.see('thomas@example.com');
});

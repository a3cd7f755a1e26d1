import { check } from '#test/harness/check.js';

check('the team’s page says so when its pending invitations could not be loaded', async ({ server, openApp }) => {
  await server.staff.ok.post('/invitations', { email: 'thomas@example.com', role: 'staff' });
  const app = await openApp({ as: server.staff.user.email, width: 'desk' });
  const failure = app.failRequests('/invitations');
  await app.tap('Cabinet');
  await app.tap(/^Équipe/);
  await app.see('L’actualisation a échoué');

  failure.end();
  await app.tap('Réessayer');
  await app.see('thomas@example.com');
});

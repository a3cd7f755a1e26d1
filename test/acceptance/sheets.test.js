import { check, expect } from '../harness/check.js';

check('closing a sheet asks first only if something was typed in its form', async ({ server, openApp }) => {
  const app = await openApp({ as: server.staff.user.email, path: 'staff/team' });
  const formText = 'aura accès à tous les immeubles';
  await app.tap('Inviter un collègue');
  await app.see(formText);
  await app.tap('Fermer');
  await app.notSee(formText);

  await app.tap('Inviter un collègue');
  await app.type(/mail/i, 'collegue@example.com');
  await app.tap('Fermer');
  await app.tap('Continuer la saisie');
  expect(await app.valueOf(/mail/i)).toBe('collegue@example.com');

  await app.tap('Fermer');
  await app.tap('Quitter sans enregistrer');
  await app.notSee(formText);
  await app.see('Membres');
});

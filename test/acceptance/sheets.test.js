import { check, eventually, expect } from '#test/harness/check.js';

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

check('a sheet goes with its page, and a card payment left that way is released', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const call = { lotId: owner.lot.id, label: 'Ravalement', amountCents: 45_000, dueDate: '2090-01-01' };
  const { id } = await server.staff.ok.post('/calls', call);
  const app = await openApp({ as: owner.user.email });
  const leave = () => (app.platform === 'web' ? app.page().goBack() : app.openLink('meetings'));

  for (const isPaying of [false, true]) {
    await app.tap('Paiements', { role: 'tab' });
    await app.tap('Ravalement');
    await app.seeEnabled('par carte');
    if (isPaying) {
      await app.tap('par carte');
      await app.see('Carte de test');
    }
    await leave();
    await app.seeEnabled('Assistance', { role: 'tab' });
    await eventually(async () => expect(await owner.ok.get(`/calls/${id}`)).toMatchObject({ status: 'open' }));
  }
});

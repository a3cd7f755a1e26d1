import { check, expect } from '#test/harness/check.js';

check('a previewed call is not dropped without a question', async ({ server, openApp }) => {
  const { buildingId } = await server.createLot();
  const path = `staff/call-batches/new?buildingId=${buildingId}`;
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path });
  await app.type('Libellé', 'Ravalement');
  await app.setDate('Échéance', '2090-01-01');
  await app.type('Montant 1', '1200');
  await app.tap('Voir la répartition');
  await app.see('Répartition par lot');
  await app.tap('Immeubles');
  await app.tap('Continuer la saisie');

  await app.tap('Retour');
  expect(await app.valueOf('Libellé')).toBe('Ravalement');
  await app.tap('Retour');
  await app.tap('Quitter sans enregistrer');
  await app.notSee('Voir la répartition');
});

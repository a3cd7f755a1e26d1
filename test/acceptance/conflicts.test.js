import { check, expect } from '#test/harness/check.js';

check('a corrected retry and a stale edit each show what is saved, and keep what was typed', async (world) => {
  const owner = await world.server.createOwner();
  const app = await world.openApp({ as: owner.user.email });
  const listTenants = async () => (await owner.ok.get(`/lots/${owner.lot.id}/tenants`)).items;
  await app.tap(`Lot ${owner.lot.number}`);
  await app.tap('Locataires');
  await app.tap('Ajouter un locataire');
  await app.type('Prénom', 'Lae');
  await app.type('Nom', 'Exemple');
  await app.type('Téléphone', '0612345678');
  await app.setDate('Début du bail', '2024-09-01');
  await saveUnanswered(app, 'POST', '/tenants');
  await app.type('Prénom', 'Léa');
  await app.tap('Enregistrer');
  await app.see('Votre premier envoi avait été enregistré');
  await app.see('Actuellement enregistré : Lae');
  await app.tap('Enregistrer');
  await app.tap('Modifier Léa Exemple');
  const [tenant, ...others] = await listTenants();
  expect(others).toEqual([]);

  await app.type('Nom', 'Martin');
  await owner.ok.patch(`/tenants/${tenant.id}`, { lastName: 'Durand', note: 'Autre appareil' });
  await app.tap('Enregistrer');
  await app.see('Actuellement enregistré : Durand');
  expect(await app.valueOf('Nom')).toBe('Martin');

  // One's own change, saved unbeknown, is nobody else's.
  await saveUnanswered(app, 'PATCH', '/tenants/');
  await app.type('Nom', 'Durand');
  await app.tap('Enregistrer');
  await app.see('Modifications enregistrées');
  expect(await listTenants()).toMatchObject([{ lastName: 'Durand', note: 'Autre appareil' }]);
});

async function saveUnanswered(app, method, path, button = 'Enregistrer') {
  const lost = app.loseReply(method, path);
  await app.tap(button);
  await lost.happened();
}

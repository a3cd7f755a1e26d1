import { check, eventually, expect } from '#test/harness/check.js';
import { moneySteps } from '#test/support/money.js';

const openAsStaff = ({ server, openApp }, path) => openApp({ as: server.staff.user.email, path });

check(
  'staff give a lot decimal shares, rename and remove a key, then delete the lot and its building',
  async (world) => {
    const { staff, createLot } = world.server;
    const { id, buildingId } = await createLot({ number: '7', keys: { Ascenceur: 10.25, Eau: 3 } });
    const app = await openAsStaff(world, `staff/buildings/${buildingId}`);
    await app.tap(/^Clés de répartition/);
    await app.tap('Renommer la clé Ascenceur');
    await app.type('Nom de la clé', 'Ascenseur');
    await app.tap('Enregistrer');
    await app.tap('Supprimer la clé Eau');
    await app.see('Les tantièmes d’un lot dans cette clé (3) seront effacés');
    await app.tap('Supprimer définitivement');
    await app.see('Clé supprimée');
    expect((await staff.ok.get(`/lots/${id}`)).keys).toEqual({ Ascenseur: 10.25 });

    await app.tap('Retour');
    await app.tap(/M\. et Mme Exemple/);
    await app.tap('Modifier le lot');
    await app.type('Tantièmes généraux', '12,06251');
    await app.see('4 décimales au plus.');
    await app.type('Tantièmes généraux', '12,0625');
    await app.tap('Enregistrer');
    await app.see('Tantièmes généraux 12,0625');
    await app.tap('Supprimer le lot');
    await app.tap('Supprimer définitivement');
    await app.see('Aucun lot pour l’instant');

    await app.tap('Archiver ou supprimer l’immeuble');
    await app.tap('Supprimer définitivement');
    await app.see('Immeuble supprimé');
    expect((await staff.get(`/buildings/${buildingId}`)).status).toBe(404);
  },
);

check('a building that gets history meanwhile is archived instead, found again and brought back', async (world) => {
  const { staff, createLot, createBuilding } = world.server;
  const { id: buildingId } = await createBuilding({ name: 'Villa Ancienne' });
  const lot = await createLot({ buildingId });
  const app = await openAsStaff(world, 'staff/buildings');
  await app.tap(/Villa Ancienne/);
  await app.tap('Archiver ou supprimer l’immeuble');
  await app.see('Son lot, ses copropriétaires');
  await moneySteps(world.server).issue(lot);
  await app.tap('Supprimer définitivement');
  await app.see('La suppression n’est plus possible');
  await app.see('Il a un historique (appels de fonds)');
  await app.tap(/^Archiver$/);
  await app.see('Archivé le');
  await app.tap('Transmettre l’immeuble');
  await app.tap('Télécharger le dossier (zip)');
  await eventually(async () => expect((await app.openedFiles())[0]?.name).toMatch(/^Villa Ancienne.*\.zip$/));
  await app.tap('Fermer');

  await app.tap('Retour');
  await app.tap('Archivés');
  await app.tap(/Villa Ancienne/);
  await app.tap('Remettre en gestion');
  await app.see('Immeuble remis en gestion');
  expect((await staff.ok.get(`/buildings/${buildingId}`)).archivedAt).toBe(null);
});

check('a second building of the same name and address is created only if staff insist', async (world) => {
  const { staff, createBuilding } = world.server;
  const { name, address } = await createBuilding({ name: 'Villa Jumelle' });
  const count = async () => (await staff.ok.get('/buildings?q=jumelle')).items.length;
  const app = await openAsStaff(world, 'staff/building-form');
  await app.type('Nom de l’immeuble', name.toUpperCase());
  await app.type('Adresse', address);
  await app.type('Téléphone du gestionnaire', '01 99 00 12 34');
  await app.tap('Virement uniquement');
  await app.tap('Enregistrer');
  await app.see('Cet immeuble existe déjà');
  expect(await count()).toBe(1);

  await app.tap('Créer quand même un second immeuble');
  await app.tap('Enregistrer');
  await app.see('Aucun lot pour l’instant');
  await app.see('Un autre immeuble a le même nom et la même adresse.');
  expect(await count()).toBe(2);
});

import { check } from '#test/harness/check.js';
import { pdfFile } from '#test/support/records.js';

check('a list’s filters give way to what is added outside them', async ({ server, openApp }) => {
  const [here, there] = await Promise.all(
    ['Clos Ici', 'Villa Ailleurs'].map((name) => server.createBuilding({ name })),
  );
  const lot = await server.createLot({ buildingId: there.id });
  const app = await openApp({ as: server.staff.user.email, path: `staff/contacts?buildingId=${here.id}` });
  await app.tap('Ajouter un numéro');
  await app.type('Nom', 'Ascensoriste');
  await app.type('Téléphone', '39 39');
  await app.choose('Catégorie', 'Services de l’immeuble');
  await app.tap('Immeuble : Clos Ici');
  await app.tap('Villa Ailleurs');
  await app.tap('Enregistrer');
  await app.seeEnabled('Modifier Ascensoriste');

  await app.openLink(`staff/documents?lotId=${lot.id}`);
  await app.choose('Rubrique', 'Procès-verbaux');
  await app.tap('Déposer des documents');
  const { name, type, content } = pdfFile('Ravalement.pdf');
  await app.pick('Choisir des fichiers', [{ name, mimeType: type, buffer: content }]);
  await app.tap('Publier le document');
  await app.see('Toutes les rubriques');
  await app.seeEnabled('Ravalement');

  await app.openLink('staff/buildings');
  await app.type('Nom ou adresse', 'Ici');
  await app.notSee('Villa Ailleurs');
  await app.tap('Ajouter un immeuble');
  await app.type('Nom', 'Cour Neuve');
  await app.type('Adresse', '1 rue des Exemples, 75011 Paris');
  await app.type('Téléphone', '01 99 00 12 34');
  await app.tap('Virement uniquement');
  await app.tap('Enregistrer');
  await app.seeEnabled('Modifier l’immeuble');
  await app.tap('Retour');
  await app.see('Villa Ailleurs');
  await app.see('Cour Neuve');
});

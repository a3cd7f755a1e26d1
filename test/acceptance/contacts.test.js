import { check, eventually, expect } from '#test/harness/check.js';
import { seeSaved } from '#test/harness/saved.js';
import { AWKWARD_TEXT, contactFields, meetingFields } from '#test/support/records.js';

const PAST_DEFAULT_CACHE_EXPIRY_MS = 5 * 60_000;

check('check 10: offline after a restart, Contacts still lists the numbers and dials', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const { buildingId } = owner.lot;
  await server.staff.ok.post('/contacts', contactFields({ buildingId, hours: AWKWARD_TEXT }));
  await server.staff.ok.post('/contacts', contactFields({ category: 'emergency', label: 'Pompiers', phone: '18' }));
  await server.staff.ok.post('/meetings', meetingFields(server, buildingId));

  // Neither Contacts nor Meetings is opened while there is a network.
  const app = await openApp({ as: owner.user.email });
  const seeDialled = (...urls) => eventually(async () => expect(await app.openedUrls()).toEqual(urls));
  await seeSaved(app, /^(?=.*Pompiers)(?=.*Vote du budget)/s);
  await app.goOffline();
  await app.restart();
  await app.see('Hors ligne');
  await app.wait(PAST_DEFAULT_CACHE_EXPIRY_MS);

  await app.tap('Numéros utiles');
  await app.see(/Urgences.*Pompiers.*Gardien.*Loge de la gardienne.*01 99 00 12 34/);
  await app.see(AWKWARD_TEXT);
  await app.tap('Appeler le 01 99 00 12 34');
  await seeDialled('tel:+33199001234');

  // A browser stays behind its own question about the call.
  await app.restart();
  await app.tap('Numéros utiles');
  await app.tap('Appeler le 18');
  await seeDialled('tel:+33199001234', 'tel:18');

  await app.restart();
  await app.tap('Assemblées');
  await app.tap('Assemblée générale ordinaire');
  await app.see('Vote du budget');
});

check('staff add a short number, change it and delete it', async ({ server, openApp }) => {
  const contacts = async () => (await server.staff.ok.get('/contacts')).items;
  const app = await openApp({ as: server.staff.user.email, path: 'staff/contacts' });
  await app.tap('Ajouter un numéro');
  await app.type('Nom', 'Ascensoriste');
  await app.type('Téléphone', '39 39');
  await app.choose('Catégorie', 'Services de l’immeuble');
  await app.tap('Enregistrer');

  await app.tap('Modifier Ascensoriste');
  await app.type('Horaires', '24 h/24');
  await app.tap('Enregistrer');
  await app.seeEnabled('Supprimer Ascensoriste');
  expect(await contacts()).toMatchObject([{ phone: '3939', category: 'services', buildingId: null, hours: '24 h/24' }]);

  await app.tap('Supprimer Ascensoriste');
  await app.tap('Supprimer le numéro');
  await app.see('Aucun numéro');
  expect(await contacts()).toEqual([]);
});

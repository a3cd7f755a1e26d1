import { Buffer } from 'node:buffer';
import { check, eventually, expect } from '#test/harness/check.js';
import { seeSaved } from '#test/harness/saved.js';

const DESCRIPTION = 'De l’eau coule du plafond <b>de la "cuisine"</b> 💧';
const PICTURE =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWNgaGjAjgZSAgD5WTAB5jQfiAAAAABJRU5ErkJggg==';
const TRANSPARENT_PICTURE =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAYAAAD+Bd/7AAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgGA4AAADGAAGVHepQAAAAAElFTkSuQmCC';

const photos = (count) =>
  Array.from({ length: count }, (_, index) => ({
    name: `plafond-${index}.png`,
    mimeType: 'image/png',
    buffer: Buffer.from(PICTURE, 'base64'),
  }));

/** An owner on the Assistance tab, in a building that has its own emergency number beside the firm's. */
async function openAssistance({ server, openApp }, { lotCount = 1 } = {}) {
  const lots = await Promise.all(Array.from({ length: lotCount }, () => server.createLot()));
  const owner = await server.createOwner({ lots });
  await server.staff.ok.post('/contacts', { category: 'emergency', label: 'Astreinte', phone: '01 99 00 10 99' });
  const { buildingId } = lots[0];
  await server.staff.ok.post('/contacts', {
    buildingId,
    category: 'emergency',
    label: 'Plombier',
    phone: '01 99 00 12 12',
  });

  const app = await openApp({ as: owner.user.email });
  await app.tap('Assistance');
  await app.see('Aucune demande');
  await seeSaved(app, /^(?=.*getHome)(?=.*Plombier)/s);
  return { app, owner, lots };
}

async function fillReport(app, { isUrgent, photoCount = 0, lot } = {}) {
  await app.tap('Nouvelle demande');
  if (lot) await app.choose('Lot', `Lot ${lot.number} `);
  await app.choose('Catégorie', 'Fuite d’eau');
  if (isUrgent) await app.tap('Urgent', { role: 'radio' });
  await app.type('Description', DESCRIPTION);
  if (photoCount === 0) return;
  await app.pick('Choisir des photos', photos(photoCount));
  await app.seeEnabled(`Retirer la photo ${photoCount}`);
}

const submit = (app) => app.tap('Envoyer la demande');

/** Waits until staff have exactly one incident, with all its photos, and were told of it once. */
async function expectOneIncident({ staff }, photoCount) {
  const queue = async () => (await staff.ok.get('/incidents')).items;
  await eventually(async () => expect((await queue()).map(({ photoUrls }) => photoUrls.length)).toEqual([photoCount]));
  expect((await queue())[0].description).toBe(DESCRIPTION);
  expect(
    (await staff.ok.get('/notifications')).items.filter(({ targetType }) => targetType === 'incident'),
  ).toHaveLength(1);
}

async function signOut(app) {
  await app.tap('Profil');
  await app.tap('Se déconnecter');
}

const keptPhotos = (app) => [...(app.device?.files.keys() ?? [])].filter((path) => path.includes('draft-photos'));

check('check 8: an urgent incident shows the emergency number, and staff see it in their queue', async (world) => {
  const { server } = world;
  const { app } = await openAssistance(world);
  await fillReport(app, { isUrgent: true, photoCount: 1 });
  await submit(app);

  await app.see('Demande envoyée');
  await app.see('01 99 00 12 12');
  await app.tap('Appeler le numéro d’urgence');
  await eventually(async () => expect(await app.openedUrls()).toEqual(['tel:+33199001212']));
  await expectOneIncident(server, 1);

  // A browser stays behind its own question about the call.
  await app.restart();
  await signOut(app);
  await app.signIn(server.staff.user.email);
  await app.tap(/Incidents/);
  await app.see('Urgent');
  await app.tap(/Fuite d’eau/);
  await app.see(DESCRIPTION);
  await app.seeEnabled('Agrandir la photo 1');
});

check('check 9: an incident submitted offline is kept as a draft, then sent by itself', async (world) => {
  const { app } = await openAssistance(world);
  await app.goOffline();
  await fillReport(app, { isUrgent: true, photoCount: 3 });
  await submit(app);

  await app.see('Demande pas encore envoyée');
  await app.see('Le syndic n’est pas prévenu');
  await app.see('01 99 00 12 12');

  await app.restart();
  await app.tap('1 en attente d’envoi');
  await app.see('En attente d’envoi');
  await app.see(DESCRIPTION);
  expect((await world.server.staff.ok.get('/incidents')).items).toEqual([]);

  await app.goOnline();
  await expectOneIncident(world.server, 3);
  await app.see('Signalé');
  await app.notSee('Sur cet appareil');
  expect(keptPhotos(app)).toEqual([]);
});

check('check 9: the app is killed in the middle of an upload', async (world) => {
  const { app } = await openAssistance(world);
  await fillReport(app, { photoCount: 3 });
  const firstPhoto = app.loseReply('POST', /photos$/);
  const secondPhoto = app.hangRequest('POST', /photos$/);
  await submit(app);
  await firstPhoto.happened();
  await secondPhoto.happened();
  await app.see('Il reste 2 photos');

  await app.restart();
  await expectOneIncident(world.server, 3);
});

check("check 9: the server's replies are lost", async (world) => {
  const { app } = await openAssistance(world);
  await fillReport(app, { photoCount: 2 });
  const cuts = [app.loseReply('POST', /incidents$/), app.loseReply('POST', /photos$/)];
  await submit(app);

  for (const cut of cuts) await cut.happened();
  await app.see('Demande envoyée');
  await expectOneIncident(world.server, 2);
});

check('check 9: a draft outlives an expired session, for its own account alone', async (world) => {
  const { server } = world;
  const { app, owner } = await openAssistance(world);
  const neighbour = await server.createOwner();
  await app.goOffline();
  await fillReport(app, { photoCount: 1 });
  await submit(app);
  await app.see('Demande pas encore envoyée');
  await server.db.deleteFrom('sessions').where('userId', '=', owner.user.id).execute();
  await app.goOnline();

  await app.signIn(neighbour.user.email);
  await app.see(/Assistance|Élément introuvable/);
  await app.openLink('assistance');
  await app.see('Aucune demande');
  await app.tap('Accueil');
  await signOut(app);

  await app.signIn(owner.user.email);
  await expectOneIncident(server, 1);
});

check('a draft that the server refuses stays, with the reason, and can be corrected', async (world) => {
  const { server } = world;
  const { app, lots } = await openAssistance(world, { lotCount: 2 });
  await app.goOffline();
  await fillReport(app, { lot: lots[0], photoCount: 1 });
  await submit(app);
  await app.see('Demande pas encore envoyée');
  await server.db.deleteFrom('holdingOwners').where('holdingId', '=', lots[0].holdingId).execute();
  await app.goOnline();
  await app.see('Ce lot n’est plus rattaché à votre compte.');

  await app.restart();
  await app.openLink('');
  await app.tap(/1 envoi refusé, à corriger/);
  await app.tap(/Envoi refusé/);
  await app.tap('Modifier');
  expect(await app.valueOf('Description')).toBe(DESCRIPTION);
  await app.choose('Lot', `Lot ${lots[1].number} `);
  await submit(app);
  await app.see('Demande envoyée');
  await expectOneIncident(server, 1);
});

/** As when the system runs short of space. */
async function loseKeptPhotos(app) {
  if (app.device) return keptPhotos(app).forEach((path) => app.device.files.delete(path));
  return app.page().evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(globalThis.indexedDB.open('copro-draft-photos'));
    await done(database.transaction('photos', 'readwrite').objectStore('photos').clear());
  });
}

check('a photo that cannot be sent never holds back the report, and can be replaced', async (world) => {
  const { app } = await openAssistance(world);
  await app.goOffline();
  await fillReport(app, { photoCount: 1 });
  await submit(app);
  await app.see('Demande pas encore envoyée');
  await loseKeptPhotos(app);
  await app.goOnline();
  await app.see('Une photo n’est plus sur cet appareil.');
  await expectOneIncident(world.server, 0);

  await app.tap('Modifier');
  await app.tap('Retirer la photo 1');
  await app.pick('Choisir des photos', photos(2));
  await app.seeEnabled('Retirer la photo 2');
  await submit(app);
  await app.see('Demande envoyée');
  await expectOneIncident(world.server, 2);
});

check('a discarded draft is never sent', async (world) => {
  const { app } = await openAssistance(world);
  await app.goOffline();
  await fillReport(app, { photoCount: 1 });
  await submit(app);
  await app.tap('Supprimer le brouillon');
  await app.tap('Supprimer');
  await app.see('Aucune demande');

  await app.goOnline();
  await fillReport(app);
  await submit(app);
  await app.see('Demande envoyée');
  await expectOneIncident(world.server, 0);
  expect(keptPhotos(app)).toEqual([]);
});

check('signing out asks first about an unsent draft, then drops it with its photos', async (world) => {
  const { app, owner } = await openAssistance(world);
  await app.goOffline();
  await fillReport(app, { photoCount: 1 });
  await submit(app);
  await app.see('Demande pas encore envoyée');
  await app.restart();

  await signOut(app);
  await app.see('attend d’être envoyé, et sera perdu');
  await app.tap('Rester connecté');
  await app.tap('Retour');
  await app.tap('Assistance', { role: 'tab' });
  await app.see(DESCRIPTION);

  await app.tap('Accueil');
  await signOut(app);
  await app.tap('Se déconnecter quand même');
  await app.see('Bienvenue');
  await eventually(() => expect(keptPhotos(app)).toEqual([]));
  await app.goOnline();
  await app.signIn(owner.user.email);
  await app.tap('Assistance', { role: 'tab' });
  await app.see('Aucune demande');
  expect((await world.server.staff.ok.get('/incidents')).items).toEqual([]);
});

check('a report needs a category and ten characters, but no photo', async (world) => {
  const { app } = await openAssistance(world);
  await app.tap('Nouvelle demande');
  await app.type('Description', 'Fuite');
  await submit(app);
  await app.see('10 caractères au minimum.');
  await app.see('Ce champ est obligatoire.');

  // A browser has no permission to refuse, and a phone's picker gives only pictures.
  if (app.device) {
    app.device.refused.add('camera').add('photos');
    await app.tap('Prendre une photo');
    await app.see('L’accès à l’appareil photo est refusé');
    await app.tap('Choisir des photos');
    await app.see('ne sont pas accessibles');
  } else {
    await app.pick('Choisir des photos', [{ name: 'faux.png', mimeType: 'image/png', buffer: Buffer.from('texte') }]);
    await app.see('Un fichier n’est pas une photo lisible');
  }
  await app.see('Vous pouvez envoyer la demande sans photo.');
  await app.choose('Catégorie', 'Fuite d’eau');
  await app.type('Description', DESCRIPTION);
  await submit(app);
  await expectOneIncident(world.server, 0);
});

check('photos that are left out are counted, the others kept, and the manager stands in for 18', async (world) => {
  const { server, openApp } = world;
  const owner = await server.createOwner();
  for (const phone of ['18', '112'])
    await server.staff.ok.post('/contacts', { category: 'emergency', label: 'Pompiers', phone });
  const app = await openApp({ as: owner.user.email });
  await seeSaved(app, /Pompiers/);
  await app.tap('Assistance');
  await fillReport(app, { isUrgent: true });
  const unreadable = { name: 'devis.pdf', mimeType: 'application/pdf', buffer: Buffer.from('texte') };
  const transparent = { name: 'plan.png', mimeType: 'image/png', buffer: Buffer.from(TRANSPARENT_PICTURE, 'base64') };
  await app.pick('Choisir des photos', [transparent, unreadable, ...photos(3)]);
  await app.see(
    'Un fichier n’est pas une photo lisible : il n’a pas été ajouté. Une photo de trop n’a pas été ajoutée.',
  );
  await submit(app);
  await app.see('gestionnaire de l’immeuble');
  await app.notSee('Pompiers');
  await expectOneIncident(server, 3);

  if (app.device) {
    const shrunk = [...app.device.files.keys()].filter((path) => path.includes('ImageManipulator'));
    expect(shrunk.map((path) => path.split('.').pop())).toEqual(['webp', 'webp', 'webp']);
  } else {
    const [{ photoUrls }] = (await owner.ok.get('/incidents')).items;
    const brightness = await app.page().evaluate(async (url) => {
      const context = new globalThis.OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await globalThis.createImageBitmap(await (await fetch(url)).blob()), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data];
    }, photoUrls[0]);
    expect(brightness).toEqual([255, 255, 255, 255]);
  }
});

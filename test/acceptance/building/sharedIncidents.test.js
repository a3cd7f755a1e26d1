import { check, expect } from '#test/harness/check.js';
import { seeSaved } from '#test/harness/saved.js';

const report = (owner, category = 'lift') =>
  owner.ok.post('/incidents', { lotId: owner.lot.id, category, urgency: 'normal', description: 'Il ne marche plus.' });

const neighbourOf = async (server, { lot }) =>
  server.createOwner({ lots: [await server.createLot({ buildingId: lot.buildingId })] });

const updatesFor = async (owner) =>
  (await owner.ok.get('/notifications')).items.filter(({ kind }) => kind === 'sharedIncidentUpdated');

check('twelve reports become one incident, and an update reaches them all in four actions', async (world) => {
  const { server, openApp } = world;
  const owners = [await server.createOwner()];
  while (owners.length < 12) owners.push(await neighbourOf(server, owners[0]));
  const reports = await Promise.all(owners.map((owner) => report(owner)));
  const leak = await report(owners[0], 'leak');

  const app = await openApp({ as: server.staff.user.email });
  await app.openLink(`incidents/${reports[0].id}`);
  await app.tap('Partager avec l’immeuble');
  await app.type('Titre', 'Ascenseur en panne');
  await app.tap('Partager et rattacher 11 autres demandes');
  await app.see('Demandes rattachées');
  expect((await server.staff.ok.get(`/incidents/${leak.id}`)).sharedIncidentId).toBe(null);

  await app.openLink('staff');
  await app.tap(/Incidents$/);
  await app.tap(/Ascenseur en panne/);
  await app.type('Donner des nouvelles', 'Réparé lundi.');
  await app.tap('Envoyer à tous');
  await app.see('Nouvelle envoyée.');
  for (const owner of owners) expect(await updatesFor(owner)).toHaveLength(1);
  expect(await app.valueOf('Donner des nouvelles')).toBe('');

  await app.tap(/^Corriger la nouvelle du/);
  await app.type('Texte corrigé', 'Réparé mardi.');
  await app.tap('Envoyer la correction');
  await app.see('corrigée depuis');
  await app.tap('Ne plus partager');
  await app.tap('Oui, ne plus partager');
  await app.see('L’incident n’est plus partagé.');
  expect((await server.staff.ok.get('/incidents')).items).toHaveLength(13);
});

check('an owner is shown what is known before reporting it, offline too, and says "Moi aussi"', async (world) => {
  const { server, openApp } = world;
  const first = await server.createOwner();
  const owner = await neighbourOf(server, first);
  const shared = await server.staff.ok.post(`/incidents/${(await report(first)).id}/share`, {
    title: 'Cabine bloquée',
  });
  await server.staff.ok.post(`/shared-incidents/${shared.id}/updates`, { body: 'Pièce commandée.' });
  const followers = async () => (await server.staff.ok.get(`/shared-incidents/${shared.id}/followers`)).items;

  const app = await openApp({ as: owner.user.email });
  await seeSaved(app, /^(?=.*getHome)(?=.*Pièce commandée)(?!.*marche plus)/s);
  await app.goOffline();
  await app.restart();
  await app.tap('Assistance');
  await app.tap('Nouvelle demande');
  await app.choose('Catégorie', 'Fuite d’eau');
  await app.notSee('Déjà signalé');
  await app.choose('Catégorie', 'Ascenseur');
  await app.see('Déjà signalé : Cabine bloquée');
  await app.seeDisabled('Moi aussi');

  await app.goOnline();
  await app.seeEnabled('Moi aussi');
  const lost = app.loseReply('POST', '/following');
  await app.tap('Moi aussi');
  await lost.happened();
  await app.see('Vous suivez cet incident');
  await app.seeEnabled('Ne plus suivre');
  expect(await app.text()).not.toContain('réessayez');
  expect(await followers()).toHaveLength(1);
  await app.tap('Ne plus suivre');
  await app.seeEnabled('Moi aussi');
  expect(await followers()).toHaveLength(0);
});

check('an owner asks a question, with no lot, category or urgency to choose', async ({ server, openApp }) => {
  const flat = await server.createLot();
  const owner = await server.createOwner({ lots: [flat, await server.createLot({ sameOwnerAs: flat })] });
  const app = await openApp({ as: owner.user.email });
  await app.tap('Assistance');
  await app.tap(/Poser une question/);
  await app.type('Votre question', 'Puis-je poser un store ?');
  await app.notSee('Catégorie');
  await app.tap('Envoyer la question');
  await app.tap('Suivre la demande');
  await app.see('Posée par');
  expect((await server.staff.ok.get('/incidents')).items.map(({ kind }) => kind)).toEqual(['question']);
});

check('staff enter a leak that was phoned in, take it, and answer a request in words', async ({ server, openApp }) => {
  const { staff } = server;
  const owner = await server.createOwner();
  const app = await openApp({ as: staff.user.email });
  await app.openLink(`staff/incidents?buildingId=${owner.lot.buildingId}`);
  await app.tap('Saisir un incident');
  await app.choose('Catégorie', 'Fuite d’eau');
  await app.type('Description', 'De l’eau dans la cave.');
  await app.type(/^Signalé par/, 'le gardien');
  await app.tap('Enregistrer l’incident');
  await app.see('Signalé par le gardien');
  await app.tap('Corriger la saisie');
  await app.type('Description', 'De l’eau dans le local à vélos.');
  await app.type(/^Signalé par/, '');
  await app.tap('Enregistrer');
  await app.see('Saisie corrigée');
  await app.notSee('le gardien');
  await app.see('local à vélos');

  await app.tap('Confier à…');
  await app.tap(new RegExp(staff.user.displayName), { role: 'radio' });
  await app.tap('Enregistrer');
  await app.see(`Suivi par ${staff.user.displayName}`);
  await app.tap('Notes internes');
  await app.type('Nouvelle note', 'Devis demandé');
  await app.tap('Ajouter la note');
  await app.seeEnabled(/^Supprimer la note/);
  await app.tap('Fermer');
  await app.see('Notes internes (1)');

  const { id } = await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'other' });
  await app.openLink(`staff/requests/${id}`);
  await app.tap('Répondre par écrit', { role: 'radio' });
  await app.type('Votre réponse', 'Voyez votre notaire.');
  await app.tap('Envoyer la réponse');
  await app.see('Réponse donnée');
  await app.tap('Retirer la réponse');
  await app.tap('Oui, la retirer');
  await app.notSee('Réponse donnée');
});

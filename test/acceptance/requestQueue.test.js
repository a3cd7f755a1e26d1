import { parisDateOf } from '#domain/dates.js';
import { check, expect } from '#test/harness/check.js';

check('staff learn that a request’s lot was sold before they upload a file for it', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const request = await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'statement' });
  const sale = { ownerName: 'Acheteur Exemple', saleDate: parisDateOf(server.clock.now()) };
  await server.staff.ok.post(`/lots/${owner.lot.id}/sales`, sale);

  const app = await openApp({ as: server.staff.user.email, path: `staff/requests/${request.id}` });
  await app.see('Ce lot a été vendu');
  await app.notSee('Choisir un fichier');
  await app.type('Motif du refus', 'Envoyé par courrier');
  await app.tap('Refuser la demande');
  await app.see('Demande refusée');
  expect((await server.staff.ok.get(`/document-requests/${request.id}`)).status).toBe('rejected');
});

check('changing the answer to a request asks before it drops what was typed', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const request = await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'statement' });
  const app = await openApp({ as: server.staff.user.email, path: `staff/requests/${request.id}` });
  await app.tap('Refuser', { role: 'radio' });
  await app.type('Motif du refus', 'Envoyé par courrier');
  await app.tap('Transmettre un fichier', { role: 'radio' });
  await app.tap('Continuer la saisie');
  expect(await app.valueOf('Motif du refus')).toBe('Envoyé par courrier');

  await app.tap('Transmettre un fichier', { role: 'radio' });
  await app.tap('Quitter sans enregistrer');
  await app.see('Choisir un fichier');
});

import { check, eventually, expect } from '#test/harness/check.js';
import { AWKWARD_TEXT, pdfFile } from '#test/support/records.js';

const file = pdfFile('Relevé d’été.pdf');
const picked = { name: file.name, mimeType: file.type, buffer: file.content };

check('check 7: a requested document is delivered, announced and opened', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  await app.tap(/^Documents/);
  await app.tap('Demander un document');
  await app.choose('Type de document', 'Relevé de compte');
  await app.type('Précisions', AWKWARD_TEXT);
  await app.tap('Envoyer la demande');
  await app.see('En attente');

  const [request] = (await server.staff.ok.get('/document-requests?open=true')).items;
  expect(request).toMatchObject({ lotId: owner.lot.id, type: 'statement', note: AWKWARD_TEXT });
  await server.staff.ok.upload(`/document-requests/${request.id}/deliver`, file);

  await app.restart();
  await app.tap('1 notification non lue');
  await app.tap(/Relevé de compte/);
  await app.see(AWKWARD_TEXT);
  await app.tap(/Relevé d’été.*PDF/);
  await eventually(async () => expect(await app.openedFiles()).toEqual([{ name: file.name, buffer: file.content }]));
});

check(
  'staff take a request, deliver the wrong file, withdraw it and reject with a reason',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const { id } = await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'insurance' });
    const read = () => owner.ok.get(`/document-requests/${id}`);
    const app = await openApp({ as: server.staff.user.email, path: 'staff/requests' });
    await app.tap('Attestation d’assurance');
    await app.tap('Prendre en charge');
    await app.see('En cours');

    await app.pick('Choisir un fichier', [{ ...picked, buffer: Buffer.from('<html></html>') }]);
    await app.tap('Envoyer au copropriétaire');
    await app.see('Ce fichier n’est pas dans un format accepté.');
    await app.pick('Choisir un autre fichier', [picked]);
    await app.tap('Envoyer au copropriétaire');
    await app.seeEnabled(/Relevé d’été.*PDF/);
    expect(await owner.ok.get((await read()).document.fileUrl)).toEqual(file.content);

    await app.tap('Retirer Relevé d’été');
    await app.tap('Retirer le document');
    await app.tap('Refuser', { role: 'radio' });
    await app.tap('Refuser la demande');
    await app.see('Ce champ est obligatoire.');
    await app.type('Motif du refus', AWKWARD_TEXT);
    await app.tap('Refuser la demande');
    await app.see('Refusée');
    expect(await read()).toMatchObject({ status: 'rejected', staffMessage: AWKWARD_TEXT, document: null });
  },
);

check('staff publish a document to one lot', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: server.staff.user.email, path: `staff/documents?lotId=${owner.lot.id}` });
  await app.tap('Déposer des documents');
  await app.pick('Choisir des fichiers', [picked]);
  await app.tap(/^Relevé d’été/);
  await app.type('Titre', 'Charges & travaux + 10 %');
  await app.choose('Rubrique', 'Compte individuel');
  await app.tap('Valider');
  await app.tap('Publier le document');
  await app.seeEnabled('Ouvrir Charges & travaux + 10 %');
  expect((await owner.ok.get('/documents')).items).toMatchObject([
    { title: 'Charges & travaux + 10 %', kind: 'statement', lotId: owner.lot.id, fileName: file.name },
  ]);
});

check('an owner edits a request, withdraws it, and is told of the limit of five', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  for (const type of ['other', 'other', 'other', 'other', 'rules']) {
    await owner.ok.post('/document-requests', { lotId: owner.lot.id, type });
  }
  const app = await openApp({ as: owner.user.email, path: 'requests' });
  await app.tap('Règlement de copropriété');
  await app.tap('Modifier la demande');
  await app.type('Précisions', 'Avec ses modificatifs');
  await app.tap('Enregistrer');
  await app.seeEnabled('Retirer la demande');
  await app.see('Avec ses modificatifs');
  await app.tap('Retirer la demande');
  await app.tap('Oui, la retirer');
  await app.see('Mes demandes');
  await app.notSee('Règlement de copropriété');
  expect((await owner.ok.get('/document-requests')).items).toHaveLength(4);

  await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'other' });
  await app.openLink('requests/form');
  await app.choose('Type de document', 'Relevé de compte');
  await app.tap('Envoyer la demande');
  await app.see('Ce lot a déjà 5 demandes en cours.');
});

check('no button offers a document that cannot be had: with no lot, or offline', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const { id } = await server.staff.ok.upload(`/documents?lotId=${owner.lot.id}&kind=other`, file);
  const app = await openApp({ as: owner.user.email, path: `documents/${id}` });
  await app.seeEnabled('Ouvrir le document');
  await app.goOffline();
  await app.seeDisabled('Ouvrir le document');

  await server.staff.ok.delete(`/lots/${owner.lot.id}/owners/${owner.user.id}`);
  await app.goOnline();
  for (const [path, title] of [
    ['documents', 'Documents'],
    ['requests', 'Mes demandes'],
  ]) {
    await app.openLink(path);
    await app.see(title);
    await app.see('dès qu’un lot sera rattaché');
    await app.notSee('Demander un document');
  }
});

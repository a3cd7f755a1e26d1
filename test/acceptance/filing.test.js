import { check, eventually, expect } from '#test/harness/check.js';
import { savedBy, seeSaved } from '#test/harness/saved.js';
import { createCouncilMember } from '#test/support/council.js';
import { pdfFile } from '#test/support/records.js';

const picked = (name) => ({ name, mimeType: 'application/pdf', buffer: pdfFile(name, name).content });
const file = (server, details) => server.staff.ok.upload(`/documents?${new URLSearchParams(details)}`, pdfFile());
const itemsOf = async (person, path) => (await person.ok.get(path)).items;
const noticesOf = async (person) =>
  (await itemsOf(person, '/notifications')).filter(({ kind }) => kind.startsWith('document')).map(({ body }) => body);

const STATUTORY_FILES = [
  'Règlement de copropriété.pdf',
  'fiche-synthetique-2026.pdf',
  'Carnet entretien.pdf',
  'DTA amiante 2019.pdf',
  'Assurance multirisque 2026.pdf',
  'Contrat nettoyage.pdf',
  'Contrat entretien ascenseur.pdf',
  'PV AG 2026-06-15.pdf',
  'Contrat de syndic.pdf',
  'Balance générale 2025.pdf',
  'Relevé bancaire 2026-11.pdf',
  'Jugement 2026.pdf',
];

check(
  'twelve statutory files take four actions and tell each person once, despite lost replies',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const { buildingId } = owner.lot;
    const member = await createCouncilMember(server, buildingId);
    const app = await openApp({ as: server.staff.user.email, path: `staff/buildings/${buildingId}` });
    await app.tap(/Documents obligatoires.*5 sur 18/);
    await app.tap('Déposer des documents');
    await app.pick('Choisir des fichiers', STATUTORY_FILES.map(picked));
    const lost = [app.loseReply('POST', /^\/documents(\?|$)/), app.loseReply('POST', '/documents/publish')];
    await app.tap('Publier les 12 documents');
    await app.see('17 sur 18');

    for (const reply of lost) await reply.happened();
    expect(await itemsOf(server.staff, '/documents')).toHaveLength(12);
    expect(await noticesOf(owner)).toEqual(['Le syndic a publié 9 documents.']);
    expect(await noticesOf(member)).toEqual(['Le syndic a publié 12 documents.']);
  },
);

check(
  'an unclear or refused file holds the batch back; drafts are then published and moved',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const { buildingId } = owner.lot;
    const app = await openApp({ as: server.staff.user.email, path: `staff/documents/form?buildingId=${buildingId}` });
    const broken = { ...picked('Diagnostic.pdf'), buffer: Buffer.from('<html></html>') };
    await app.pick('Choisir des fichiers', [picked('scan1.pdf'), picked('Contrat eau.pdf'), broken]);
    await app.tap('Garder en brouillon');
    await app.tap('Enregistrer les 3 brouillons');
    await app.see('Rien n’a été envoyé');
    await app.tap(/^Scan1/);
    await app.choose('Rubrique', 'Carnet d’entretien');
    await app.tap('Valider');
    await app.notSee('Choisissez sa rubrique');
    await app.tap('Enregistrer les 3 brouillons');
    await app.see('Ce fichier n’est pas dans un format accepté.');
    await app.tap(/^Retirer.*Diagnostic/);
    await app.tap('Enregistrer les 2 brouillons');

    await app.tap('Tout cocher');
    await app.tap('Publier les 2 brouillons');
    expect(await itemsOf(owner, '/documents')).toEqual([]);
    await app.tap('Oui, publier');
    await eventually(async () => expect(await noticesOf(owner)).toEqual(['Le syndic a publié 2 documents.']));

    await app.tap('Modifier Scan1');
    await app.tap('Remplacer le fichier');
    await app.pick('Choisir un fichier', [picked('Novembre.pdf')]);
    await app.tap('Envoyer le nouveau fichier');
    await app.see('Fichier remplacé');
    await app.type('Titre', 'Relevé de novembre');
    await app.choose('Rubrique', 'Relevés bancaires');
    await app.tap('Enregistrer');
    await app.seeEnabled('Modifier Relevé de novembre');
    expect(await itemsOf(owner, '/documents')).toMatchObject([{ title: 'Contrat eau' }]);
    expect(await itemsOf(server.staff, '/documents?audience=council')).toMatchObject([{ fileName: 'Novembre.pdf' }]);

    await app.tap(/Documents obligatoires/);
    await app.tap(/Sans objet.*Assignations/);
    await app.type(/Pourquoi/, 'Aucune procédure');
    await app.tap('Marquer sans objet');
    await app.see('8 sur 18');
    await app.see('Aucune procédure');
  },
);

check(
  'a member browses and searches, offline too, and keeps nothing of the council once the seat ends',
  async ({ server, openApp }) => {
    const { buildingId } = await server.createLot();
    const member = await createCouncilMember(server, buildingId);
    await file(server, { buildingId, heading: 'minutes', title: 'Séance d’été', datedOn: '2024-06-01' });
    await file(server, { buildingId, heading: 'minutes', title: 'Séance d’hiver', datedOn: '2025-12-01' });
    await file(server, { buildingId, heading: 'bankStatements', title: 'Novembre secret' });
    await file(server, { buildingId, heading: 'surveys', title: 'Brouillon', draft: true });
    const app = await openApp({ as: member.user.email, path: 'documents' });
    await app.tap(/Novembre secret.*Nouveau/);
    await eventually(async () => expect(await app.openedFiles()).toHaveLength(1));
    await app.tap('Mes charges, année par année');
    await app.see('Relevé de compte');
    await app.tap('Retour');
    await app.tap(/^Liste des copropriétaires/);
    await app.see(`Lot ${member.lot.number}`);
    await app.see(/Liste des copropriétaires ?Résidence Exemple \d+ ?Réservée/);
    await app.tap('Retour');
    await seeSaved(app, 'Novembre secret');
    expect(await savedBy(app)).not.toMatch(/Brouillon|getOwnerList/);

    await app.goOffline();
    await app.restart({ at: 'documents' });
    await app.tap(/Procès-verbaux.*2 documents/);
    await app.choose('Année', '2024');
    await app.notSee('Séance d’hiver');
    await app.see('Séance d’été');
    await app.tap('Retour');
    await app.type('Chercher un document', 'seance ETE');
    await app.notSee('Séance d’hiver');
    await app.see('Séance d’été');

    await server.staff.ok.post(`/council-seats/${member.seat.id}/end`);
    await app.goOnline();
    await eventually(async () => expect(await savedBy(app)).not.toMatch(/Novembre secret|inOrderCount/));
    if (app.device) await eventually(() => expect([...app.device.files.keys()].join()).not.toContain('downloads'));
  },
);

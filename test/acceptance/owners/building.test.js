import { check, eventually, expect } from '#test/harness/check.js';
import { savedBy, seeSaved } from '#test/harness/saved.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { createCouncilMember } from '#test/support/council.js';
import { AWKWARD_TEXT, contactFields, pdfFile } from '#test/support/records.js';

const DAY_MS = 86_400_000;
const inDays = (days) => addDays(parisDateOf(new Date()), days);

check(
  'staff announce to two buildings though a reply is lost, then correct and withdraw',
  async ({ server, openApp }) => {
    const [lilas] = [
      await server.createBuilding({ name: 'Les Lilas' }),
      await server.createBuilding({ name: 'Les Pins' }),
    ];
    const published = async () => (await server.staff.ok.get('/announcements')).items;
    const app = await openApp({ as: server.staff.user.email, path: `staff/buildings/${lilas.id}` });
    await app.tap('Annonces, Les Lilas');
    await app.tap('Publier une annonce');
    await app.tap(/Ajouter un immeuble/);
    await app.tap(/^Les Pins/);
    await app.type('Titre', 'Coupure d’eau');
    await app.type('Message', 'Fermez vos robinets.');
    await app.setDate(/^Dernier jour/, inDays(3));
    const { name, type, content } = pdfFile('Plan.pdf');
    await app.pick('Choisir un fichier', [{ name, mimeType: type, buffer: content }]);
    await app.see('Plan.pdf');

    const lost = app.loseReply('POST', '/announcements');
    await app.tap('Publier et prévenir');
    await lost.happened();
    await app.see('Votre envoi lui est peut-être parvenu');
    await app.tap('Publier et prévenir');
    await app.tap('2 affiches pour les halls (PDF)');
    await eventually(async () => expect(await app.openedFiles()).toHaveLength(1));
    expect(await published()).toMatchObject([{ endsOn: inDays(3), file: { fileName: 'Plan.pdf' } }]);

    await app.tap('Corriger');
    await app.type('Titre', 'Coupure de gaz');
    await app.tap('Retirer la pièce jointe');
    await app.tap('Enregistrer');
    await app.see('Corrigée le');
    expect(await published()).toMatchObject([{ title: 'Coupure de gaz', file: null }]);

    await app.tap('Retirer l’annonce');
    await app.tap(/^Retirer$/);
    await app.see('Aucune annonce');
    expect(await published()).toEqual([]);
  },
);

check('staff seat an owner, make them chair and end their term', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  await owner.ok.patch('/me', { displayName: 'Zoé Exemple' });
  const { buildingId } = owner.lot;
  const council = async () => (await owner.ok.get(`/buildings/${buildingId}/overview`)).council;
  const app = await openApp({ as: server.staff.user.email, path: `staff/buildings/${buildingId}` });
  await app.tap(/^Conseil syndical/);
  await app.tap('Ajouter un membre');
  await app.tap(/^Copropriétaire/);
  await app.tap(/^Zoé Exemple/);
  await app.tap('Enregistrer');

  await app.tap('Modifier le mandat de Zoé Exemple');
  await app.tap('Préside le conseil');
  await app.tap('Enregistrer');
  await app.see('Présidence');
  expect(await council()).toEqual([{ name: 'Zoé Exemple', isChair: true }]);

  await app.tap('Mettre fin au mandat de Zoé Exemple');
  await app.tap(/^Mettre fin au mandat$/);
  await app.see('Terminé');
  expect(await council()).toEqual([]);
});

check(
  'offline, news is read until it is over, and the council’s papers go with the term',
  async ({ server, openApp }) => {
    const { id: buildingId } = await server.createBuilding();
    const member = await createCouncilMember(server, buildingId, { endsOn: inDays(1) });
    await server.staff.ok.post('/contacts', contactFields());
    await server.staff.ok.upload(
      `/documents?buildingId=${buildingId}&audience=council`,
      pdfFile('Relevé bancaire.pdf'),
    );
    await server.staff.ok.post('/announcements', {
      buildingId,
      title: 'Coupure d’eau',
      body: AWKWARD_TEXT,
      endsOn: inDays(1),
    });

    const app = await openApp({ as: member.user.email });
    await seeSaved(app, /^(?=.*second line)(?=.*Relevé bancaire)(?=.*Loge de la gardienne)/s);
    await app.tap(/^Mon immeuble/);
    await app.tap(/^Espace du conseil syndical/);
    await app.see(/Impayés de l’immeuble/i);
    await app.tap(/^Documents du conseil/);
    await app.see('Relevé bancaire');

    await app.goOffline();
    await app.restart({ at: '' });
    await app.tap(/^Coupure d’eau/);
    await app.see(AWKWARD_TEXT);

    await app.restart({ afterMs: 3 * DAY_MS, at: '' });
    await app.see('Hors ligne');
    await eventually(async () => expect(await savedBy(app)).not.toContain('Relevé bancaire'));
    expect(await savedBy(app)).toContain('Loge de la gardienne');
    await app.notSee('Coupure d’eau');
    await app.tap(/^Mon immeuble/);
    await app.see(/Passée.*Claire Exemple/s);
    await app.notSee('Espace du conseil syndical');

    await server.staff.ok.post(`/council-seats/${member.seat.id}/end`, {});
    await app.goOnline();
    await app.openLink(`buildings/${buildingId}/council`);
    await app.see('Vous ne siégez pas au conseil');
    await app.notSee('Documents du conseil');
  },
);

import { addDays, parisDateOf } from '#domain/dates.js';
import { check, eventually, expect } from '#test/harness/check.js';
import { AWKWARD_TEXT, meetingFields, pdfFile } from '#test/support/records.js';

const FAR_FROM_PARIS = { timezoneId: 'Pacific/Tahiti' };

const nextYear = (server) => server.clock.now().getFullYear() + 1;

check('check 11: "Add to calendar" creates one event, at the right time', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const year = nextYear(server);
  const fields = { startsAt: `${year}-06-15T18:30:00+02:00`, location: AWKWARD_TEXT };
  const meeting = await server.staff.ok.post('/meetings', meetingFields(server, owner.lot.buildingId, fields));
  const event = {
    title: `Assemblée générale ordinaire – ${meeting.buildingName}`,
    startsAt: `${year}-06-15T16:30:00.000Z`,
  };
  const app = await openApp({ as: owner.user.email, profile: FAR_FROM_PARIS });
  await app.tap('Assemblées');
  await app.see(`15 juin ${year} 18 h 30, heure de Paris`);

  // A browser asks no permission, and leaves it to the calendar to merge files by the event's id.
  const isPhone = app.platform !== 'web';
  if (isPhone) {
    app.device.refused.add('calendar');
    await app.tap('Ajouter au calendrier');
    await app.see('L’accès au calendrier est refusé');
    expect(await app.calendarEvents()).toEqual([]);
    app.device.refused.clear();
  }
  await app.tap('Ajouter au calendrier');
  await eventually(async () => expect(await app.calendarEvents()).toMatchObject([event]));
  if (!isPhone) return;

  await app.tap('Ajouter au calendrier');
  await app.see('déjà dans votre calendrier');
  await server.staff.ok.patch(`/meetings/${meeting.id}`, { startsAt: `${year}-11-02T19:00:00+01:00` });
  await app.tap('Assemblée générale ordinaire');
  await app.see(`2 novembre ${year} 19 h 00`);
  await app.see(`Assemblée reportée Elle était prévue le 15 juin ${year}`);
  await app.see(AWKWARD_TEXT);
  await app.tap('Ajouter au calendrier');
  await app.see('mise à jour dans votre calendrier');
  expect(await app.calendarEvents()).toMatchObject([
    { ...event, startsAt: `${year}-11-02T18:00:00.000Z`, location: AWKWARD_TEXT },
  ]);
});

check('staff publish a meeting in Paris time, correct it, attach a file and cancel it', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const read = async () => (await owner.ok.get('/meetings')).items;
  const year = nextYear(server);
  const app = await openApp({
    as: server.staff.user.email,
    profile: FAR_FROM_PARIS,
    path: `staff/meetings?buildingId=${owner.lot.buildingId}`,
  });
  await app.tap('Publier une assemblée');
  await app.see('ne remplace pas la convocation officielle');
  const inDays = (days) => `${addDays(parisDateOf(server.clock.now()), days)}T18:30`;
  await app.setDate('Date et heure', inDays(20));
  await app.see('Il ne reste que 20 jours');
  await app.setDate('Date et heure', inDays(21));
  await app.notSee('Il ne reste que');

  await app.setDate('Date et heure', `${year}-06-15T18:30`);
  await app.type('Lien de visioconférence', 'javascript:alert(1)');
  await app.see('Saisissez un lien complet');
  await app.type('Lien de visioconférence', 'https://visio.example.com/ag');
  await app.type('Ordre du jour', '1. Comptes\n\n2. Travaux\n- toiture\n3. Budget\n');
  await app.see('Ce que liront les copropriétaires 1 Comptes 2 Travaux – toiture 3 Budget');
  await app.tap('Publier');

  await app.tap('Modifier');
  await app.type('Lieu', 'Salle des fêtes');
  await app.tap('Enregistrer');
  await app.tap('Joindre un document');
  const { name, type, content } = pdfFile('Devis.pdf');
  await app.pick('Choisir un fichier', [{ name, mimeType: type, buffer: content }]);
  await app.tap('Joindre');
  await app.seeEnabled(/Devis.*PDF/);
  await app.tap('Annuler l’assemblée');
  await app.tap('Oui, l’annuler');
  await app.see('Cette assemblée est annulée');

  expect(await read()).toMatchObject([
    {
      startsAt: `${year}-06-15T16:30:00.000Z`,
      location: 'Salle des fêtes',
      videoUrl: 'https://visio.example.com/ag',
      agenda: ['Comptes', 'Travaux\n- toiture', 'Budget'],
      documents: [{ title: 'Devis' }],
      cancelledAt: expect.any(String),
    },
  ]);
});

check('the plate follows a change while past meetings are listed', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const year = nextYear(server);
  const fields = meetingFields(server, owner.lot.buildingId, { startsAt: `${year}-06-15T18:30:00+02:00` });
  const { id } = await server.staff.ok.post('/meetings', fields);
  const app = await openApp({ as: owner.user.email });
  await app.tap('Assemblées');
  await app.tap('Passées');
  await app.see('Aucune assemblée passée');
  await app.tap('Assistance');
  await app.see('Aucune demande');

  await server.staff.ok.patch(`/meetings/${id}`, { startsAt: `${year}-11-02T19:00:00+01:00` });
  await app.tap('Assemblées');
  await app.see(`2 novembre ${year} 19 h 00`);
});

check('someone with no lot is not promised the next meeting', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, path: 'meetings' });
  await app.see('La prochaine apparaîtra ici');

  await server.staff.ok.delete(`/lots/${owner.lot.id}/owners/${owner.user.id}`);
  await app.restart();
  await app.openLink('meetings');
  await app.see('dès qu’un lot sera rattaché');
  await app.notSee('La prochaine apparaîtra ici');
});

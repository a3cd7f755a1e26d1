import { addDays, parisDateOf } from '#domain/dates.js';
import { check, eventually, expect } from '#test/harness/check.js';
import { meetingFields } from '#test/support/records.js';

check('Home adds up what is due, for all lots or for the chosen one', async ({ server, openApp }) => {
  const lots = [await server.createLot({ number: '7' }), await server.createLot({ number: '31', type: 'cellar' })];
  const owner = await server.createOwner({ lots });
  const dueDate = addDays(parisDateOf(server.clock.now()), -2);
  await server.staff.ok.post('/calls', { lotId: lots[0].id, label: 'Charges', amountCents: 120_000, dueDate });
  await server.staff.ok.post('/calls', { lotId: lots[1].id, label: 'Charges', amountCents: 3456, dueDate });

  const app = await openApp({ as: owner.user.email });
  await app.see(/Total à régler 1 234,56 €/i);
  await app.seeEnabled('2 notifications non lues');
  await app.choose('Lot affiché', 'Lot 31');
  await app.see(/Total à régler 34,56 €/i);
  await app.notSee('1 200,00 €');
});

check('Home shows the next meeting of the chosen lot’s building only', async ({ server, openApp }) => {
  const lots = [];
  for (const number of ['7', '31'])
    lots.push(await server.createLot({ number, buildingId: (await server.createBuilding()).id }));
  const owner = await server.createOwner({ lots });
  const startsAt = `${server.clock.now().getFullYear() + 1}-06-15T18:30:00+02:00`;
  await server.staff.ok.post('/meetings', meetingFields(server, lots[0].buildingId, { startsAt }));

  const app = await openApp({ as: owner.user.email });
  await app.see('15 juin');
  await app.choose('Lot affiché', 'Lot 31');
  await app.see('Aucune date n’est fixée');
  await app.choose('Lot affiché', 'Lot 7');
  await app.see('15 juin');
});

check('Home says so when no lot is linked, and leads to the firm’s numbers', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  for (const table of ['holdingOwners', 'accountMembers'])
    await server.db.deleteFrom(table).where('userId', '=', owner.user.id).execute();
  await server.staff.ok.post('/contacts', { category: 'manager', label: 'Standard', phone: '01 99 00 10 00' });
  const app = await openApp({ as: owner.user.email });
  await app.see('Aucun lot rattaché pour le moment.');
  await app.tap('Numéros utiles');
  await app.see('01 99 00 10 00');
});

check('Lot detail shows every field as it was typed, and dials the manager', async ({ server, openApp }) => {
  const name = '<b>L’Étoile</b> & "Cie" 🏠 {{x}} $t(menu.Home)';
  const building = await server.createBuilding({ name, managerName: '$t(menu.Home) {{phone}}' });
  const lot = await server.createLot({
    buildingId: building.id,
    number: 'B12',
    floor: -1,
    shares: 250,
    type: 'parking',
  });
  await server.createLot({ buildingId: building.id, shares: 750 });
  const owner = await server.createOwner({ lots: [lot] });

  const app = await openApp({ as: owner.user.email });
  await app.tap('Lot B12');
  for (const text of [name, building.address, 'Parking', '1er sous-sol', '52,5 m²', '250 / 1 000']) await app.see(text);
  await app.tap('Appeler $t(menu.Home) {{phone}}, 01 99 00 12 34');
  await eventually(async () => expect(await app.openedUrls()).toEqual(['tel:+33199001234']));
});

check(
  'Profile saves details, toggles and language, and asks before typed text is lost',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const saved = (values) => eventually(async () => expect(await owner.ok.get('/me')).toMatchObject(values));
    const app = await openApp({ as: owner.user.email });
    await app.tap('Profil');
    await app.type('Téléphone', '06 12');
    await app.see('Saisissez un numéro valide');
    await app.tap('Retour');
    await app.tap('Continuer la saisie');

    await app.type('Téléphone', '06.12.34.56.78');
    await app.type('Nom', 'Zoé Martin');
    await app.tap('Enregistrer');
    await saved({ displayName: 'Zoé Martin', phone: '+33612345678' });

    await app.tap('Paiements', { role: 'switch' });
    await saved({ notifPrefs: { payments: false, meetings: true, requests: true, incidents: true } });
    await app.tap('English');
    await app.tap('Back');
    await app.see('Hello Zoé Martin');
    await app.goOffline();
    await app.restart();
    await app.see('Hello Zoé Martin');
  },
);

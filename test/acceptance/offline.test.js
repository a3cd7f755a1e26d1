import { addDays, parisDateOf } from '#domain/dates.js';
import { check, eventually, expect } from '#test/harness/check.js';
import { seeSaved } from '#test/harness/saved.js';
import { meetingFields, pdfFile, tenantFields } from '#test/support/records.js';

const rename = (server, { buildingId }, name) =>
  server.db.updateTable('buildings').set({ name }).where('id', '=', buildingId).execute();

check(
  'offline, Home and a lot never opened come from the device, and refresh on return',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    await rename(server, owner.lot, 'Ancien Nom');
    const app = await openApp({ as: owner.user.email });
    await app.see('Ancien Nom');
    await app.goOffline();
    await app.restart();
    await app.see('Hors ligne');
    await app.wait(10 * 60_000);
    await app.tap(`Lot ${owner.lot.number}`);
    await app.see('12 rue des Exemples');

    await rename(server, owner.lot, 'Nouveau Nom');
    await app.goOnline();
    await app.see('Nouveau Nom');
    await app.notSee('Hors ligne');
  },
);

check(
  'a timeout raises the banner although the network is up, until the portal answers',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const app = await openApp({ as: owner.user.email });
    await app.tap('Profil');
    await app.see('Ma fiche');
    await app.type('Nom', 'Zoé Patiente');
    const saving = app.hangRequest('PATCH', '/me');
    // An answer to either would rightly lower the banner.
    app.hangRequest('GET', '/health');
    app.hangRequest('GET', '/notifications');
    await app.tap('Enregistrer');
    await saving.happened();
    await app.wait(16_000);
    await app.see('Hors ligne');
    await app.see('n’a pas répondu à temps');
    await app.seeDisabled('Enregistrer');

    await app.wait(30_000);
    await app.tap('Enregistrer');
    await eventually(async () => expect((await owner.ok.get('/me')).displayName).toBe('Zoé Patiente'));
  },
);

check('offline, filters and a lot’s pages come from the saved lists, as of today', async ({ server, openApp }) => {
  const dayFromNow = (days) => addDays(parisDateOf(server.clock.now()), days);
  const lot = await server.createLot();
  const { buildingId } = lot;
  const other = await server.createLot({ buildingId });
  const owner = await server.createOwner({ lots: [lot, other] });
  const issue = ({ id }, amountCents) =>
    server.staff.ok.post('/calls', { lotId: id, label: 'Charges', amountCents, dueDate: dayFromNow(20) });
  await issue(lot, 45_000);
  await issue(other, 12_300);
  const addTenant = ({ id }, fields) => owner.ok.post(`/lots/${id}/tenants`, tenantFields(fields));
  await addTenant(lot, { lastName: 'Sortante', leaseEnd: dayFromNow(10) });
  await addTenant(lot, { lastName: 'Entrante', leaseStart: dayFromNow(11) });
  await addTenant(other, { lastName: 'Voisine' });
  const publish = (query) => server.staff.ok.upload(`/documents?${query}`, pdfFile());
  await publish(`lotId=${lot.id}&title=Quittance&kind=statement`);
  await publish(`lotId=${other.id}&title=Voisinage&kind=statement`);
  await publish(`buildingId=${buildingId}&title=Ravalement&kind=minutes`);
  const convene = (location, day) =>
    server.staff.ok.post('/meetings', meetingFields(server, buildingId, { location, startsAt: `${day}T17:00:00Z` }));
  const monthOf = ({ startsAt }) => new Date(startsAt).toLocaleDateString('fr', { month: 'long', year: 'numeric' });
  const held = monthOf(await convene('Salle Tenue', dayFromNow(10)));
  const later = monthOf(await convene('Salle Suivante', dayFromNow(60)));

  const app = await openApp({ as: owner.user.email });
  for (const saved of [
    'Voisine',
    'Voisinage',
    'Salle Suivante',
    /past\\*"\}\)/,
    /getMyCalls\(\{\}\)/,
    /unpaid\\*":true\}\)/,
    'getBalances',
    'getMyPayments',
  ])
    await seeSaved(app, saved);
  await app.goOffline();
  await app.restart({ afterMs: 15 * 86_400_000 });
  await app.see(later);

  await app.openLink(`lots/${lot.id}/tenants`);
  await app.see(/Bail en cours ?Léa Entrante.*Anciens locataires ?Léa Sortante/i);
  await app.notSee('Voisine');

  await app.openLink(`documents?lotId=${lot.id}`);
  await app.see('Quittance');
  await app.see('Ravalement');
  await app.notSee('Voisinage');
  await app.tap(/^Procès-verbaux/);
  await app.notSee('Quittance');
  await app.see('Ravalement');

  await app.openLink('meetings');
  await app.see('Ajouter au calendrier');
  await app.notSee(held);
  await app.tap('Passées');
  await app.see(held);

  await app.openLink(`payments?lotId=${other.id}`);
  await app.seeEnabled(/^(Payer|Régler)/);
  await app.see('123,00 €');
  await app.notSee(/450,00 €|573,00 €/);
  await app.tap('Historique');
  await app.see('Aucun paiement');
});

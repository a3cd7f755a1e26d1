import { check, expect } from '#test/harness/check.js';
import { AWKWARD_TEXT, tenantFields } from '#test/support/records.js';

const tenantsOf = async (owner) => (await owner.ok.get(`/lots/${owner.lot.id}/tenants`)).items;

async function openTenants(openApp, owner) {
  // West of Greenwich, a date read as an instant would slip to the day before.
  const app = await openApp({ as: owner.user.email, profile: { timezoneId: 'Pacific/Tahiti' } });
  await app.tap(`Lot ${owner.lot.number}`);
  await app.tap('Locataires');
  return app;
}

check('check 5: a lease that ends before it starts shows an error and saves nothing', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openTenants(openApp, owner);
  await app.tap('Ajouter un locataire');
  await app.type('Prénom', 'Zoé');
  await app.type('Nom', 'Martin');
  await app.type('Téléphone', '06.12.34.56.78');
  await app.type('Note', AWKWARD_TEXT);
  await app.setDate('Début du bail', '2025-03-30');
  await app.setDate('Fin du bail', '2025-03-29');
  await app.tap('Enregistrer');

  await app.see('La fin du bail ne peut pas précéder son début.');
  expect(await tenantsOf(owner)).toEqual([]);

  await app.setDate('Fin du bail', '2025-10-26');
  await app.tap('Enregistrer');
  await app.see('Anciens locataires');
  await app.see('Du 30 mars 2025 au 26 octobre 2025');
  await app.see(AWKWARD_TEXT);
  expect(await tenantsOf(owner)).toMatchObject([
    { phone: '+33612345678', leaseStart: '2025-03-30', leaseEnd: '2025-10-26', note: AWKWARD_TEXT },
  ]);
});

check(
  "check 6: editing a tenant's phone, then deleting them, updates the list both times",
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const tenant = await owner.ok.post(`/lots/${owner.lot.id}/tenants`, tenantFields({ email: 'lea@example.com' }));
    const app = await openTenants(openApp, owner);
    await app.see('06 12 34 56 78');

    await app.tap('Modifier Léa Exemple');
    await app.type('Téléphone', '+33 (0)7 81 23 45 67');
    await owner.ok.patch(`/tenants/${tenant.id}`, { note: 'Written elsewhere meanwhile' });
    await app.tap('Enregistrer');
    await app.see('07 81 23 45 67');
    await app.notSee('06 12 34 56 78');
    expect(await tenantsOf(owner)).toEqual([{ ...tenant, phone: '+33781234567', note: 'Written elsewhere meanwhile' }]);

    await app.tap('Supprimer Léa Exemple');
    await app.see('Supprimer Léa Exemple ?');
    expect(await tenantsOf(owner)).toHaveLength(1);
    await app.tap('Supprimer le locataire');
    await app.see('Aucun locataire');
    expect(await tenantsOf(owner)).toEqual([]);
  },
);

check('offline, a tenant cannot be saved, and what was typed waits for the connection', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openTenants(openApp, owner);
  await app.tap('Ajouter un locataire');
  await app.type('Prénom', 'Zoé');
  await app.type('Nom', 'Martin');
  await app.type('E-mail', `${'a'.repeat(198)}@!`);
  await app.see('Saisissez une adresse e-mail valide');
  await app.type('E-mail', 'zoe@example.com');
  await app.setDate('Début du bail', '2090-04-01');
  await app.see('1er avril 2090');

  await app.goOffline();
  await app.seeDisabled('Enregistrer');
  await app.see('L’envoi demande une connexion');
  await app.goOnline();
  await app.tap('Enregistrer');
  await app.see('Bail à venir');
  await app.see('Zoé Martin');

  await app.tap('Supprimer Zoé');
  await app.goOffline();
  await app.seeDisabled('Supprimer le locataire');
  await app.tap('Annuler');
  for (const name of ['Ajouter un locataire', 'Modifier Zoé', 'Supprimer Zoé']) await app.seeDisabled(name);
});

check("staff read a lot's tenants on its page, and cannot change them", async ({ server, openApp }) => {
  const owner = await server.createOwner();
  await owner.ok.post(
    `/lots/${owner.lot.id}/tenants`,
    tenantFields({ firstName: 'Zoé', lastName: 'Martin', phone: '0612345678' }),
  );
  const app = await openApp({ as: server.staff.user.email, path: `staff/lots/${owner.lot.id}` });
  await app.see('06 12 34 56 78');
  await app.seeEnabled('Appeler Zoé Martin');
  for (const action of ['Modifier Zoé', 'Supprimer Zoé']) await app.notSee(action);
});

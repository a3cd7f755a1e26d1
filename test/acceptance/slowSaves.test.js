import { check, expect } from '#test/harness/check.js';
import { tenantFields } from '#test/support/records.js';

async function openTenants({ server, openApp }) {
  const owner = await server.createOwner();
  const tenant = await owner.ok.post(`/lots/${owner.lot.id}/tenants`, tenantFields());
  const app = await openApp({ as: owner.user.email });
  await app.tap(`Lot ${owner.lot.number}`);
  await app.tap('Locataires');
  return { app, owner, tenant };
}

/** Saves a new name, and goes back two pages while the server is kept waiting. */
async function saveAndLeave(app, db, meanwhile) {
  await app.tap('Modifier Léa Exemple');
  await app.type('Prénom', 'Zoé');
  await db.transaction().execute(async (trx) => {
    await trx.selectFrom('tenants').select('id').forUpdate().execute();
    await app.tap('Enregistrer');
    await app.tap('Retour');
    await app.seeEnabled('Modifier Léa Exemple');
    await app.tap('Retour');
    await app.see('Détail du lot');
    await meanwhile?.(trx);
  });
}

check('a save that ends after its page was left closes no other page', async (world) => {
  const { app, owner, tenant } = await openTenants(world);
  await saveAndLeave(app, world.server.db);
  await app.see('Modifications enregistrées');
  expect((await owner.ok.get(`/tenants/${tenant.id}`)).firstName).toBe('Zoé');
  await app.see('Détail du lot');
});

check('a save that fails after its page was left says so', async (world) => {
  const { app } = await openTenants(world);
  await saveAndLeave(app, world.server.db, (trx) => trx.deleteFrom('tenants').execute());
  await app.see('Cet élément n’existe plus');
});

check('nothing can be typed during a save, which would leave it out', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, path: 'profile' });
  await app.type('Nom', 'Zoé Patiente');
  await server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').forUpdate().execute();
    await app.tap('Enregistrer');
    await app.seeDisabled('Téléphone');
  });
  await app.seeEnabled('Téléphone');
});

check('a confirmed deletion cannot be dismissed while it is on its way', async (world) => {
  const { app } = await openTenants(world);
  const deleting = app.hangRequest('DELETE', '/tenants/');
  await app.tap('Supprimer Léa Exemple');
  await app.tap('Supprimer le locataire');
  await deleting.happened();
  await app.seeDisabled('Annuler');
  await app.tap('Fermer');
  await app.wait(16_000);
  await app.see('n’a pas répondu à temps');
  await app.tap('Annuler');
  await app.notSee('Supprimer Léa Exemple ?');
});

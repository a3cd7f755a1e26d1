import { check, eventually, expect } from '#test/harness/check.js';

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
    await app.type('Nom', 'Zoé Patiente');
    const saving = app.hangRequest('PATCH', '/me');
    app.hangRequest('GET', '/health');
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

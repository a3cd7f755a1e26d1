import { check, eventually, expect } from '#test/harness/check.js';

check(
  'check 12: requesting data deletion from Profile makes the request appear in the staff queue',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const app = await openApp({ as: owner.user.email });
    await app.tap('Profil');
    await app.tap('Demander la suppression de mes données');
    await app.see('Ce que la loi impose de garder');
    await app.tap('Demander la suppression');
    expect((await server.staff.ok.get('/staff/deletion-requests')).items).toEqual([]);
    await app.tap('Envoyer la demande');
    await app.see('Suppression au plus tard le');
    expect((await owner.ok.get('/me')).deletionRequestedAt).not.toBeNull();

    await app.tap('Retour');
    await app.see('Suppression demandée le');
    await app.tap('Se déconnecter');
    await app.signIn(server.staff.user.email);
    await app.tap('1 Suppressions de données');
    await app.see(owner.user.email);
    await app.see('30 jours restants');

    await app.tap('Supprimer les données de');
    await app.tap('Supprimer définitivement');
    await app.see('Aucune demande en attente');
    expect((await owner.get('/me')).status).toBe(401);
  },
);

check(
  'an owner reads what is collected, downloads their data, withdraws a deletion request, and opens the guide',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    await owner.ok.post('/me/deletion-request');
    const app = await openApp({ as: owner.user.email });
    await app.tap('Profil');
    await app.tap('Données personnelles');
    await app.see('Stripe reçoit vos données de carte');
    await app.tap('Télécharger mes données');
    await eventually(async () => expect(await app.openedFiles()).toHaveLength(1));
    const [{ buffer }] = await app.openedFiles();
    expect(JSON.parse(buffer.toString()).account.email).toBe(owner.user.email);

    await app.tap('Demander la suppression de mes données');
    await app.tap('Annuler ma demande');
    await app.seeEnabled('Demander la suppression');
    await app.see('Votre demande est annulée');
    expect((await server.staff.ok.get('/staff/deletion-requests')).items).toEqual([]);

    await app.tap('Retour');
    await app.see('Ce qui est enregistré');
    await app.tap('Retour');
    await app.tap('Guide du copropriétaire');
    await eventually(async () => expect(await app.openedUrls()).toContain(`${server.url}/app/guide.html`));
  },
);

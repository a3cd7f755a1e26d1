import { check, eventually, expect } from '#test/harness/check.js';
import { savedBy } from '#test/harness/saved.js';

const sessionsOf = (server, { user }) =>
  server.db.selectFrom('sessions').select('id').where('userId', '=', user.id).execute();

async function createOwnerIn(server, name) {
  const building = await server.createBuilding({ name });
  return server.createOwner({ lots: [await server.createLot({ buildingId: building.id })] });
}

async function signOut(app) {
  await app.tap('Profil');
  await app.tap('Se déconnecter');
  await app.see('Bienvenue');
}

check('after sign-out, the next account on the device sees nothing of the last', async ({ server, openApp }) => {
  const first = await createOwnerIn(server, 'Villa des Premiers');
  const second = await createOwnerIn(server, 'Clos des Seconds');
  const app = await openApp({ as: first.user.email });
  await app.see('Villa des Premiers');
  await signOut(app);
  await eventually(async () => expect(await sessionsOf(server, first)).toHaveLength(1));

  await app.signIn(second.user.email);
  await app.see('Clos des Seconds');
  await app.goOffline();
  await app.restart();
  await app.see('Clos des Seconds');
  await app.openLink(`lots/${first.lot.id}`);
  await app.see('Pas de connexion');

  const stored = await savedBy(app);
  expect(stored).toContain('Clos des Seconds');
  for (const trace of ['Villa des Premiers', first.user.email, first.user.id]) expect(stored).not.toContain(trace);
});

check('a sign-out made offline holds, and reaches the server later', async ({ server, openApp }) => {
  const owner = await createOwnerIn(server, 'Villa des Premiers');
  const app = await openApp({ as: owner.user.email });
  await app.see('Villa des Premiers');
  await app.goOffline();
  await app.restart();
  await signOut(app);
  await app.restart();
  await app.see('Bienvenue');
  expect(await sessionsOf(server, owner)).toHaveLength(2);

  await app.goOnline();
  await eventually(async () => expect(await sessionsOf(server, owner)).toHaveLength(1));
  await app.restart();
  await app.see('Bienvenue');
});

check('an expired session returns to Sign-in', async ({ server, openApp }) => {
  const owner = await createOwnerIn(server, 'Villa des Premiers');
  const app = await openApp({ as: owner.user.email });
  await app.see('Villa des Premiers');
  await server.db.deleteFrom('sessions').where('userId', '=', owner.user.id).execute();
  await app.restart();
  await app.see('Votre session a expiré');
  await app.notSee('Villa des Premiers');

  await app.signIn(owner.user.email);
  await app.see('Villa des Premiers');
});

check('a deleted account is told so, even on a device that never knew of the request', async ({ server, openApp }) => {
  const owner = await createOwnerIn(server, 'Villa des Premiers');
  const app = await openApp({ as: owner.user.email });
  await app.see('Villa des Premiers');
  await owner.ok.post('/me/deletion-request');
  await server.staff.ok.post(`/staff/deletion-requests/${owner.user.id}/complete`);
  await app.restart();
  await app.see('Votre compte a été supprimé');
  await app.notSee('Votre session a expiré');
  await app.notSee('Villa des Premiers');
});

check('a link opened while signed out is followed after sign-in', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, path: `lots/${owner.lot.id}` });
  await app.see('Détail du lot');
  await app.tap('Retour');
  await app.see('Total à régler');
});

check('a link opened while the app is starting is followed', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  await app.restart();
  await app.openLink(`lots/${owner.lot.id}`);
  await app.see('Détail du lot');
});

for (const path of ['staff/deletions', 'no/such/page'])
  check(`a co-owner's link to ${path} opens Home`, async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const app = await openApp({ as: owner.user.email, path });
    await app.see('Total à régler');
  });

async function inviteTo(server, name) {
  const lot = await server.createLot({ buildingId: (await server.createBuilding({ name })).id });
  const { link } = await server.staff.ok.post('/invitations', { email: 'invited@example.com', lotIds: [lot.id] });
  return link.split('/app/')[1];
}

check("an invitation's link lets in someone whose provider gives another address", async ({ server, openApp }) => {
  const app = await openApp({ path: await inviteTo(server, 'Cour des Invités') });
  await app.see('Votre syndic vous invite');
  await app.signIn('relay@privaterelay.example.com');
  await app.see('Total à régler');
  await app.see('Cour des Invités');
});

check("an invitation's link adds its lots to the account that is signed in, once", async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const path = await inviteTo(server, 'Cour des Invités');
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  await app.openLink(path);
  await app.tap('Accepter l’invitation');
  await app.see('Cour des Invités');

  await app.openLink(path);
  await app.tap('Accepter l’invitation');
  await app.see('Ce lien d’invitation');
});

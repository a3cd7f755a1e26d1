import { check, expect } from '../harness/check.js';

const NOT_LINKED = 'Compte pas encore rattaché ; contactez votre gestionnaire.';
const LOT_A = 'Lot A12 · Appartement, Résidence des Lilas';

const emailsKnownTo = async ({ db }) =>
  (await db.selectFrom('users').select('email').execute()).map(({ email }) => email);

async function createLots(server) {
  const { id: buildingId } = await server.createBuilding({ name: 'Résidence des Lilas' });
  const lotA = await server.createLot({ buildingId, number: 'A12' });
  await server.createLot({ buildingId, number: 'B34' });
  return lotA;
}

check('check 1: an uninvited sign-in shows "not yet linked" and no data', async ({ server, openApp }) => {
  await server.createOwner({ lots: [await createLots(server)] });

  const app = await openApp({ as: 'stranger@example.com' });
  await app.see(NOT_LINKED);
  expect(await app.text()).not.toMatch(/Lilas|A12|Accueil|Paiements/);
  expect(await emailsKnownTo(server)).not.toContain('stranger@example.com');

  await app.restart();
  await app.see('Se connecter avec');
});

check(
  'check 2: an invited owner signs in, sees the lot, and the invitation is accepted',
  async ({ server, openApp }) => {
    const lotA = await createLots(server);
    await server.staff.ok.post('/invitations', { email: 'zoe.martin@example.com', lotIds: [lotA.id] });
    const statusOfInvitation = async () =>
      (await server.staff.ok.get('/invitations')).items.find(({ email }) => email === 'zoe.martin@example.com').status;
    expect(await statusOfInvitation()).toBe('pending');

    const app = await openApp({ as: 'Zoe.Martin@example.com' });
    await app.see('Bonjour Zoe Martin');
    await app.see(LOT_A);
    await app.notSee('B34');
    expect(await statusOfInvitation()).toBe('accepted');

    await app.restart();
    await app.see(LOT_A);
  },
);

check('an unverified address claims nothing, and the invited person can then sign in', async ({ server, openApp }) => {
  await server.staff.ok.post('/invitations', { email: 'zoe@example.com', lotIds: [(await createLots(server)).id] });

  const app = await openApp();
  await app.signIn('zoe@example.com', { isVerified: false });
  await app.see(NOT_LINKED);

  await app.tap('Utiliser un autre compte');
  await app.signIn('zoe@example.com');
  await app.see(LOT_A);
});

check('an invitation’s link lets in someone whose provider gives another address', async ({ server, openApp }) => {
  const lotIds = [(await createLots(server)).id];
  const { link } = await server.staff.ok.post('/invitations', { email: 'zoe@example.com', lotIds });

  const app = await openApp({ path: link.split('/app/')[1] });
  await app.see('Votre syndic vous a invité');
  await app.signIn('relay-4821@example.com');
  await app.see(LOT_A);
});

check('an ended session returns to Sign-in, with nothing of the owner left on show', async ({ server, openApp }) => {
  const { user } = await server.createOwner({ lots: [await createLots(server)] });
  const app = await openApp({ as: user.email });
  await app.see('Résidence des Lilas');

  await server.db.deleteFrom('sessions').where('userId', '=', user.id).execute();
  await app.restart();
  await app.see('Votre session a expiré');
  await app.notSee('Résidence des Lilas');
});

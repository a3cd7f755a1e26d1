import { check, expect } from '#test/harness/check.js';

const NOT_LINKED = 'Votre compte n’est pas encore rattaché. Contactez votre gestionnaire.';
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

check('check 2: staff invite an owner, who signs in and sees the lot on Home', async ({ server, openApp }) => {
  await createLots(server);
  const statusOfInvitation = async () => (await server.staff.ok.get('/invitations?email=zoe')).items[0].status;

  const app = await openApp({ as: server.staff.user.email });
  await app.tap('Invitation d’un copropriétaire');
  await app.type('E-mail', 'zoe.martin@example.com');
  await app.tap('Ajouter un lot');
  await app.type('Copropriétaire, lot ou immeuble', 'lilas');
  await app.tap('Lot A12');
  await app.tap('Envoyer l’invitation');
  await app.see('Copier le lien de zoe.martin@example.com');
  expect(await statusOfInvitation()).toBe('pending');
  await server.drain();
  expect(server.standIns.mail.messagesTo('zoe.martin@example.com')).toHaveLength(1);
  await app.openLink('profile');
  await app.tap('Se déconnecter');

  await app.signIn('Zoe.Martin@example.com');
  await app.see('Bonjour Zoe Martin');
  await app.see(LOT_A);
  await app.notSee('B34');
  expect(await statusOfInvitation()).toBe('accepted');

  await app.restart();
  await app.see(LOT_A);
});

check('an unverified address claims nothing, and the invited person can then sign in', async ({ server, openApp }) => {
  await server.staff.ok.post('/invitations', { email: 'zoe@example.com', lotIds: [(await createLots(server)).id] });

  const app = await openApp();
  await app.signIn('zoe@example.com', { isVerified: false });
  await app.see(NOT_LINKED);

  await app.tap('Utiliser un autre compte');
  await app.signIn('zoe@example.com');
  await app.see(LOT_A);
});

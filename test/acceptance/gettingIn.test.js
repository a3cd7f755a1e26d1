import { check, expect } from '#test/harness/check.js';
import { codesMailedTo } from '#test/support/emailCodes.js';

check('staff correct a refused address, and the owner gets in with a code', async ({ server, openApp }) => {
  const { mail } = server.standIns;
  const lot = await server.createLot({ number: 'A12' });
  const { link } = await server.staff.ok.post('/invitations', { email: 'jeanne@exmaple.com', lotIds: [lot.id] });
  mail.faults.fail(550);
  await server.drain();
  mail.faults.clear();

  const app = await openApp({ as: server.staff.user.email });
  await app.see('Bonjour');
  await app.openLink(`staff/lots/${lot.id}`);
  await app.see('Adresse refusée');
  await app.tap('Corriger l’adresse jeanne@exmaple.com');
  await app.type('E-mail', 'jeanne@example.com');
  await app.tap('Envoyer l’invitation');
  await app.seeEnabled('Copier le lien de jeanne@example.com');
  await app.notSee('Adresse refusée');
  await app.openLink('profile');
  await app.tap('Se déconnecter');
  await app.see('Bienvenue');

  await app.openLink(`invitation/${link.split('/').at(-1)}`);
  await app.see('Ce lien d’invitation n’est plus valable');
  await app.tap('Recevoir un code par e-mail');
  await app.type('Adresse e-mail', 'Jeanne@example.com ');
  await app.tap('Envoyer le code');
  await app.see('Si jeanne@example.com est connue de votre syndic');
  await app.type('Code à 8 chiffres', '0000 0000');
  await app.tap('Se connecter');
  await app.see('Ce code est incorrect');
  await server.drain();
  await app.type('Code à 8 chiffres', codesMailedTo(mail, 'jeanne@example.com')[0]);
  await app.tap('Se connecter');
  await app.see('Lot A12');
  expect(await app.text()).not.toContain('jeanne@');

  await app.restart();
  await app.see('Lot A12');
});

check('with no account, one reads the privacy policy and can reach the firm', async ({ server, openApp }) => {
  const app = await openApp();
  await app.tap('Politique de confidentialité');
  await app.see('Cabinet Exemple, votre syndic, est responsable');
  await app.tap('Retour à la connexion');
  await app.see('Bienvenue');
  await app.openLink('privacy');
  await app.see('Il supprime votre compte sous 30 jours');
  await app.tap('Retour à la connexion');

  await app.signIn('stranger@example.com');
  await app.see('Accès en attente');
  await app.seeEnabled('portail@example.com');

  await server.staff.ok.post('/invitations', { email: 'hugo@example.com', role: 'staff' });
  await app.tap('Utiliser un autre compte');
  await app.signIn('hugo@example.com');
  await app.see('Bonjour Hugo');
  await server.staff.ok.delete(`/staff/members/${(await server.as('hugo@example.com')).user.id}`);
  await app.restart();
  await app.see('Votre accès gestionnaire a été retiré');
});

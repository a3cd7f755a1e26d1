import { sql } from 'kysely';
import { check, eventually, expect } from '#test/harness/check.js';

check('staff see a task that keeps failing, and try it again once the service is back', async ({ server, openApp }) => {
  const { mail } = server.portal;
  const { send } = mail;
  mail.send = () => Promise.reject(new Error('The mail server refused the connection'));
  await server.staff.ok.post('/invitations', { email: 'zoe@example.com', lotIds: [(await server.createLot()).id] });
  for (let attempt = 0; attempt < 3; attempt += 1) await server.drain();

  const app = await openApp({ as: server.staff.user.email });
  await app.see('Une tâche automatique échoue');
  await app.tap('Voir l’état du service');
  await app.see('The mail server refused the connection');

  mail.send = send;
  await app.tap(/Réessayer.+Envoi des invitations/);
  await app.see('Nouvel essai lancé');
  await eventually(async () => expect(await server.drain()).toEqual([]));
  await app.see('Aucune tâche automatique n’est en échec');
});

check('a saved status does not say that all is well', async ({ server, openApp }) => {
  const app = await openApp({ as: server.staff.user.email, path: 'staff/status' });
  await app.see('Aucune tâche automatique n’est en échec');
  await app.goOffline();
  await app.notSee('Aucune tâche automatique n’est en échec');
  await app.see('Dernière sauvegarde');
  await app.goOnline();
  await app.see('Aucune tâche automatique n’est en échec');
});

check('staff see that the scheduler has stopped, until it runs again', async ({ server, openApp }) => {
  await sql`
    insert into pgboss.schedule (name, cron, updated_on)
    values ('payments.sweep', '* * * * *', now() - interval '1 hour')`.execute(server.db);
  const app = await openApp({ as: server.staff.user.email });
  await app.see('Les tâches automatiques sont à l’arrêt');
  await app.tap('Voir l’état du service');
  await app.see('vérifier l’horloge du serveur');
  await app.notSee('Aucune tâche automatique n’est en échec');

  await server.portal.jobs.enqueue(server.db, 'payments.sweep');
  await server.drain();
  await app.see('Aucune tâche automatique n’est en échec');
});

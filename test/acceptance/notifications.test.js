import { setTimeout as sleep } from 'node:timers/promises';
import { check, eventually, expect } from '#test/harness/check.js';
import { seeSaved } from '#test/harness/saved.js';

const issueCall = ({ staff }, { lot }, label) =>
  staff.ok.post('/calls', { lotId: lot.id, label, amountCents: 45_000, dueDate: '2090-01-01' });

const publishMeeting = ({ staff }, { lot }) =>
  staff.ok.post('/meetings', {
    buildingId: lot.buildingId,
    kind: 'ordinary',
    startsAt: '2090-06-01T16:00:00Z',
    location: 'Salle des fêtes',
    agenda: ['Vote du budget'],
  });

check(
  'notifications are counted, marked read one at a time or all at once, and open their item',
  async ({ server, openApp }) => {
    const owner = await server.createOwner();
    for (const label of ['Toiture', 'Ravalement', 'Chaudière']) await issueCall(server, owner, label);
    await publishMeeting(server, owner);
    const app = await openApp({ as: owner.user.email });

    await app.tap(/4 .*non lues/);
    await app.see('Toiture : 450,00 € à régler pour le 1er janvier 2090');
    await app.tap('Marquer comme lu : Nouvel appel de fonds');
    await app.see('3 non lues');
    await app.tap(/^Nouvelle assemblée générale/);
    await app.see('Vote du budget');
    await app.tap('Retour');
    await app.see('2 non lues');
    await app.tap('Tout marquer comme lu');
    await app.notSee(/non lue/i);
    await app.tap('Retour');
    await app.seeEnabled('Profil');
    await app.notSee(/non lue/i);
  },
);

check('with no push, the bell moves by itself; a notice opened offline is read', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  await seeSaved(app, /getNotifications/);
  await publishMeeting(server, owner);
  await app.wait(10_000);
  await app.tap(/1 .*non lue/);
  await seeSaved(app, /^(?=.*Vote du budget)(?=.*meetingPublished)/s);

  await app.goOffline();
  await app.tap(/^Nouvelle assemblée générale/);
  await app.see('Vote du budget');
  await app.tap('Retour');
  await app.notSee(/non lue/i);
  await seeSaved(app, /noticesRead\W+[\da-f]{8}-/);
  await app.restart();
  expect((await owner.ok.get('/notifications')).unreadCount).toBe(1);
  await app.goOnline();
  await eventually(async () => expect((await owner.ok.get('/notifications')).unreadCount).toBe(0));
});

check('the link in an e-mail opens the item after sign-in', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  await publishMeeting(server, owner);
  await server.drain();
  const { text } = server.standIns.mail
    .messagesTo(owner.user.email)
    .find(({ subject }) => subject.includes('assemblée'));

  const app = await openApp({ as: owner.user.email, path: text.match(/\/app\/(\S+)/)[1] });
  await app.see('Vote du budget');
  await eventually(async () => expect((await owner.ok.get('/notifications')).unreadCount).toBe(0));
});

check('start-up and page timings reach the staff summary', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  await app.tap('Profil');
  await app.tap('Données personnelles');
  await app.see('Ce qui est enregistré');

  await eventually(async () => {
    await app.wait(60_000);
    // Skipping another minute at once would time out the report on its way.
    await sleep(2000);
    const { startup, pages, devices } = await server.staff.ok.get('/staff/performance');
    expect(startup.count).toBe(1);
    expect(pages.map(({ page }) => page)).toContain('Privacy');
    expect(devices).toMatchObject([{ platform: app.platform, appVersion: expect.stringMatching(/^\d+\.\d+/) }]);
  });
});

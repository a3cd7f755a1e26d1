import { check, eventually } from '#test/harness/check.js';
import { pushDevice } from '#test/jest/pushDevice.js';

/** Signs an owner in on a phone that FCM knows, once `prepare` has had its say. */
async function signInOnPhone({ server, openApp }, prepare) {
  const owner = await server.createOwner();
  const app = await openApp();
  const token = server.standIns.push.registerDevice();
  pushDevice().fcmToken = token;
  prepare?.(app);
  await app.signIn(owner.user.email);

  const expectTokens = (tokens) =>
    eventually(async () => expect((await owner.ok.get('/me')).pushTokens).toEqual(tokens));

  /** Publishes a meeting, and gives the message that FCM would deliver. */
  async function pushMeeting(agendaItem) {
    const meeting = { kind: 'ordinary', startsAt: '2090-06-01T16:00:00Z', location: 'Hall', agenda: [agendaItem] };
    await server.staff.ok.post('/meetings', { ...meeting, buildingId: owner.lot.buildingId });
    await server.drain();
    return server.standIns.push.messages.at(-1);
  }
  return { owner, app, token, expectTokens, pushMeeting };
}

check('a tapped push opens its item from the foreground, the background and a cold start', async (world) => {
  const { owner, app, token, expectTokens, pushMeeting } = await signInOnPhone(world);
  await expectTokens([token]);

  const inFront = await pushMeeting('Toiture');
  expect(await pushDevice().handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  app.emit('push:received', inFront);
  await app.seeEnabled(/1 .*non lue/);
  app.emit('push:tapped', inFront);
  await app.see('Toiture');

  app.emit('appState:change', 'background');
  app.emit('push:tapped', await pushMeeting('Ravalement'));
  app.emit('appState:change', 'active');
  await app.see('Ravalement');

  pushDevice().launchTap = await pushMeeting('Chaudière');
  await app.restart();
  await app.see('Chaudière');
  expect(pushDevice().launchTap).toBeNull();
  await eventually(async () => expect((await owner.ok.get('/notifications')).unreadCount).toBe(0));
});

check('a renewed token replaces the old one, and sign-out removes it', async (world) => {
  const { app, token, expectTokens } = await signInOnPhone(world);
  await expectTokens([token]);
  const renewed = world.server.standIns.push.registerDevice();
  pushDevice().fcmToken = renewed;
  app.emit('push:token', renewed);
  await expectTokens([renewed]);

  await app.tap('Profil');
  await app.tap('Se déconnecter');
  await expectTokens([]);
  expect(pushDevice().isRegistered).toBe(false);
});

check(
  'with permission refused, Profile says so and leads to the settings, whose changes are followed',
  async (world) => {
    const { app, token, expectTokens } = await signInOnPhone(world, ({ device }) =>
      device.refused.add('notifications'),
    );
    await app.tap('Profil');
    await app.see('Les notifications sont désactivées sur ce téléphone');
    await app.tap('Activer les notifications');
    await eventually(async () => expect(await app.openedUrls()).toEqual(['app-settings:']));

    pushDevice().permission = 'granted';
    app.emit('appState:change', 'active');
    await expectTokens([token]);
    await app.notSee('Les notifications sont désactivées');

    pushDevice().permission = 'denied';
    app.emit('appState:change', 'active');
    await expectTokens([]);
  },
);

check('permission given while the server is still being told of the refusal is followed', async (world) => {
  const { app, token, expectTokens } = await signInOnPhone(world, ({ device }) => device.refused.add('notifications'));
  await app.tap('Profil');
  await app.see('Les notifications sont désactivées sur ce téléphone');

  const send = globalThis.fetch;
  globalThis.fetch = (request, ...rest) => {
    if (request.method === 'DELETE') pushDevice().permission = 'granted';
    return send(request, ...rest);
  };
  await eventually(() => {
    if (pushDevice().permission !== 'granted') app.emit('appState:change', 'active');
    expect(pushDevice().permission).toBe('granted');
  });
  await expectTokens([token]);
});

check('with no token to be had, Profile says so and can try again', async (world) => {
  const { app, token, expectTokens } = await signInOnPhone(world, () => (pushDevice().fcmToken = null));
  await app.tap('Profil');
  await app.see('Ce téléphone n’a pas pu activer les notifications');
  pushDevice().fcmToken = token;
  await app.tap('Réessayer');
  await expectTokens([token]);
});

import { check, eventually, expect } from '#test/harness/check.js';

check('the service worker lets the owner’s guide open from Profile, offline too', async ({ server, openApp }) => {
  const app = await openApp({ as: (await server.createOwner()).user.email });
  await app.see('Total à régler');
  await eventually(async () =>
    expect(await app.page().evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated'),
  );
  await app.tap('Profil');
  const [guide] = await Promise.all([app.page().context().waitForEvent('page'), app.tap('Guide du copropriétaire')]);
  await guide.getByRole('link', { name: 'Sans connexion' }).click();
  expect(await guide.locator('h2:target').textContent()).toBe('Sans connexion');

  server.intercept((request) => request.socket.destroy());
  expect((await guide.reload()).fromServiceWorker()).toBe(true);
  expect(await guide.locator('h1').textContent()).toBe('Guide du copropriétaire');
});

import { check, eventually } from '#test/harness/check.js';

check('a crash is reported with the phone’s facts before the app ends', async ({ server, openApp }) => {
  const endApp = jest.fn();
  let handler = endApp;
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockImplementation(() => handler);
  jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation((next) => (handler = next));
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  await app.tap('Profil');
  await app.see('Données personnelles');

  const crash = new RangeError(`No room for ${owner.user.email}`);
  await handler(crash, true);
  expect(endApp).toHaveBeenCalledWith(crash, true);
  await eventually(async () => {
    const { errors, devices } = await server.staff.ok.get('/staff/performance');
    expect(errors).toMatchObject([{ page: 'Profile', errorType: 'RangeError', platform: app.platform, count: 1 }]);
    expect(devices[0].model).toBe(app.platform === 'ios' ? 'iPhone SE' : 'moto g(60)');
  });
});

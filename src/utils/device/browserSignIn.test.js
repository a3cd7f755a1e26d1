import { device } from '#test/jest/device';
import { openSignIn, resumeSignIn } from './browserSignIn';

const mockOpenBrowser = jest.fn();
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: (url) => mockOpenBrowser(url) }));

/** Starts a sign-in whose browser never comes back to this run of the app, and gives its state. */
const leaveForBrowser = () =>
  new Promise((resolve) => {
    mockOpenBrowser.mockImplementation((url) => new Promise(() => resolve(new URL(url).searchParams.get('state'))));
    openSignIn({ provider: 'demo' }, { asksAgain: false });
  });

test('an app killed while the browser was open finishes the sign-in, once', async () => {
  device.launchUrl = `copro://auth?code=c0de&state=${await leaveForBrowser()}`;
  expect(await resumeSignIn()).toEqual({ code: 'c0de', verifier: expect.stringMatching(/^.{72}$/) });
  expect(await resumeSignIn()).toBeNull();
});

test('a return that this phone did not ask for is refused', async () => {
  await leaveForBrowser();
  device.launchUrl = 'copro://auth?code=c0de&state=other';
  await expect(resumeSignIn()).rejects.toEqual({ code: 'sign_in_failed' });
});

test('a browser that was closed leaves no secret behind', async () => {
  mockOpenBrowser.mockResolvedValue({ type: 'cancel' });
  expect(await openSignIn({ provider: 'demo' }, { asksAgain: false })).toBeNull();
  expect(device.keychain.size).toBe(0);
});

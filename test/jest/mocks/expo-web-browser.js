import { device } from '#test/jest/device.js';

/** The system browser, in which `device.person` goes through the real sign-in pages. */
export async function openAuthSessionAsync(url, redirectUrl) {
  const { person } = device;
  if (!person || !device.isOnline) return { type: 'cancel' };
  const { href } = await globalThis.outside.walkSignInPages(url, redirectUrl, person);
  device.person = null;
  return { type: 'success', url: href };
}

export async function openBrowserAsync(url) {
  device.openedUrls.push(url);
  return { type: 'opened' };
}

import { device, emit } from '#test/jest/device';

const open = (url) => emit('url', { url });
const firstLinkOf = (links) => new Promise((resolve) => links.watchLinks(resolve));

let links;
beforeEach(() => jest.isolateModules(() => (links = require('./links'))));

test('a link opened while the app starts wins over the one that started it, until sign-out', async () => {
  device.launchUrl = 'copro://meetings';
  open('copro://payments');
  open('copro://auth?code=1');
  expect(await firstLinkOf(links)).toBe('copro://payments');

  device.launchUrl = null;
  links.forgetLink();
  expect(await firstLinkOf(links)).toBeNull();
});

test('a navigator hears once of each link opened since it was drawn, and of no earlier one', () => {
  const heard = [];
  open('copro://meetings');
  links.linksFromNowOn()((url) => heard.push(url))();

  const subscribe = links.linksFromNowOn();
  open('copro://payments');
  subscribe((url) => heard.push(url));
  open('copro://contacts');
  expect(heard).toEqual(['copro://payments', 'copro://contacts']);
});

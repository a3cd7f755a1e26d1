import { readdirSync, readFileSync } from 'node:fs';
import { homeApi } from '#src/redux/home';
import { selectDrafts } from '#src/redux/incidents/drafts';
import { openStore } from '#src/redux/store';
import { selectUser } from '#src/redux/users/session';
import { device } from '#test/jest/device';
import { FORMAT_VERSION, STORAGE_KEY } from './persistence';

/** What each release's app wrote in a browser, with a report unsent. `npm run fixture` adds this release's. */
const FOLDER = 'test/operations/devices';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

test.each(readdirSync(FOLDER))('the state saved as %s opens with its account and its unsent report', async (name) => {
  const text = readFileSync(`${FOLDER}/${name}`, 'utf8');
  const saved = (key) => JSON.parse(JSON.parse(text)[key]);
  device.storage.set(STORAGE_KEY, text);
  const state = (await openStore()).getState();

  expect(selectUser(state)).toMatchObject(saved('session').user);
  expect(selectDrafts(state)).toMatchObject(saved('drafts'));
  expect(selectDrafts(state)[0].report.description).toBe('Fuite restée en attente');
  // A reply of another shape would be misread.
  const home = saved('offlineCopy').queries['getHome(undefined)'].data;
  const isSameFormat = saved('_persist').version === FORMAT_VERSION;
  expect(homeApi.endpoints.getHome.select()(state).data).toEqual(isSameFormat ? home : undefined);
});

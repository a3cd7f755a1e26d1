import { setTimeout as sleep } from 'node:timers/promises';
import { eventually, SAVE_MS } from '#test/harness/driver.js';
import { device, emit, resetDevice } from './device.js';
import { connectApp } from './network.js';
import { phoneScreen } from './phoneScreen.js';

const REAL_CLOCK_PARTS = ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask', 'hrtime'];
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** Well under the app's time-out. */
const LONGEST_SKIP_MS = 5000;

/** In development, React takes a stack trace for each of the first 10,000 elements of a second, to word its warnings. */
function recordNoOwnerStacks({ __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE: internals }) {
  Object.defineProperty(internals, 'recentlyCreatedOwnerStacks', { get: () => Infinity, set() {} });
}

/** Loads every module afresh, as a cold start does: only the device remembers anything. */
function launch(now, launchUrl) {
  jest.resetModules();
  device.launchUrl = launchUrl;
  const react = require('react');
  recordNoOwnerStacks(react);
  const reactNative = require('react-native');
  const library = require('@testing-library/react-native/pure');
  // The testing library resets fake timers as it loads, so they start after it. They run at the real pace.
  jest.useFakeTimers({ now, advanceTimers: 10, doNotFake: REAL_CLOCK_PARTS });
  reactNative.Dimensions.set({ window: SCREEN, screen: SCREEN });
  const App = require('../../App.js').default;
  const network = connectApp();
  // Replies come from a real server at their own pace, so nothing can wrap their updates in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  library.render(react.createElement(App));
  return { library, reactNative, network };
}

async function kill({ library, network }) {
  network.kill();
  library.cleanup();
  await sleep(0);
  jest.clearAllTimers();
  jest.useRealTimers();
  device.listeners.clear();
}

/** The whole app on a pretend phone, as a device for the driver. One phone is open at a time. */
export async function openPhone({ url, now, locale, path }) {
  resetDevice();
  Object.assign(device, { locale, serverUrl: url });
  let run = launch(now.getTime(), path ? `copro://${path}` : null);

  return {
    ...phoneScreen(() => run),
    crashes: [],
    close: () => kill(run),

    async answerProvider(person, start) {
      device.person = person;
      await start();
      await eventually(() => expect(device.person).toBeNull());
    },
    async answerPicker(files, open) {
      device.filesToPick = [...files];
      await open();
      await eventually(() => expect(device.filesToPick).toEqual([]));
    },
    addCut: (rule) => device.cuts.push(rule),

    actions: {
      platform: run.reactNative.Platform.OS,
      device,
      emit,
      async restart({ afterMs = 0, at, saved } = {}) {
        await jest.advanceTimersByTimeAsync(SAVE_MS);
        const time = Date.now();
        await kill(run);
        if (saved) device.storage.set('persist:copro', saved);
        run = launch(time + afterMs, at ? `copro://${at}` : null);
      },
      openLink: async (linkPath) => emit('url', { url: `copro://${linkPath}` }),
      goOffline: async () => run.network.setOnline(false),
      goOnline: async () => run.network.setOnline(true),
      /** The server answers in real time, so one long skip would time out whatever is on its way. */
      async wait(ms) {
        let left = ms;
        for (; left > LONGEST_SKIP_MS; left -= LONGEST_SKIP_MS) {
          await jest.advanceTimersByTimeAsync(LONGEST_SKIP_MS);
          await run.network.allAnswered();
        }
        await jest.advanceTimersByTimeAsync(left);
      },
      openedUrls: async () => [...device.openedUrls],
      openedFiles: async () => [...device.openedFiles],
      calendarEvents: async () => [...device.calendarEvents],
      clipboard: async () => device.clipboard,
    },
  };
}

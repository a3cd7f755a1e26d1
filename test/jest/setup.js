import 'react-native-gesture-handler/jestSetup';
import { resetDevice } from './device.js';
import { connectApp } from './network.js';

// Expo's own fetch needs its native side.
connectApp();
beforeEach(resetDevice);

jest.mock('react-native/Libraries/Linking/Linking', () => {
  const { device, listen } = require('./device.js');
  const Linking = {
    addEventListener: (_type, listener) => ({ remove: listen('url', listener) }),
    getInitialURL: async () => device.launchUrl,
    canOpenURL: async () => true,
    openURL: async (url) => void device.openedUrls.push(url),
    openSettings: async () => void device.openedUrls.push('app-settings:'),
  };
  return { __esModule: true, default: Linking };
});

jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { listen } = require('./device.js');
  const addEventListener = (type, listener) => ({ remove: listen(`appState:${type}`, listener) });
  return { __esModule: true, default: { currentState: 'active', addEventListener } };
});

jest.mock('react-native/Libraries/Share/Share', () => {
  const { device } = require('./device.js');
  async function share({ url }) {
    const path = decodeURIComponent(new URL(url).pathname);
    device.openedFiles.push({ name: path.split('/').at(-1), buffer: device.files.get(path), isShared: true });
  }
  return { __esModule: true, default: { share } };
});

// React Navigation's stack and the dropdown picker read deprecated exports, which would be reported at every start.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key, message) => /^(interaction-manager|safe-area-view)/.test(key) || warnOnce(key, message),
  };
});

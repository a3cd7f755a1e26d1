import { device, listen } from '#test/jest/device.js';

const state = () => ({
  type: device.isOnline ? 'wifi' : 'none',
  isConnected: device.isOnline,
  isInternetReachable: device.isOnline,
});

export default {
  configure() {},
  fetch: async () => state(),
  refresh: async () => state(),
  /** Like the library, tells a new listener the present state. */
  addEventListener(listener) {
    listener(state());
    return listen('connection', () => listener(state()));
  },
};

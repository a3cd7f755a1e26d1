const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');

/** Hands the app's sandbox what only plain Node has: a real network, and the server's ES modules. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.outside = {
      fetch,
      WebSocket,
      startTestPortal: async (options) => (await import('#test/support/portal.js')).startTestPortal(options),
      walkSignInPages: async (...args) => (await import('#demo/signIn.js')).walkSignInPages(...args),
    };
  }
};

import { device } from '#test/jest/device.js';

export const ExecutionEnvironment = { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' };

export default {
  executionEnvironment: ExecutionEnvironment.Standalone,
  get expoConfig() {
    return { scheme: 'copro', version: '1.0.0', extra: { serverUrl: device.serverUrl } };
  },
};

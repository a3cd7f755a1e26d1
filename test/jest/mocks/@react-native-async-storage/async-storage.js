import { device } from '#test/jest/device.js';

export default {
  getItem: async (key) => device.storage.get(key) ?? null,
  setItem: async (key, value) => void device.storage.set(key, value),
  removeItem: async (key) => void device.storage.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
  getAllKeys: async () => [...device.storage.keys()],
  clear: async () => device.storage.clear(),
};

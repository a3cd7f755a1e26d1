import { randomUUID } from 'node:crypto';
import { device, pathOf } from '#test/jest/device.js';

export const SaveFormat = { JPEG: 'jpeg' };

/** Saves the picture to the cache as it is. */
export const ImageManipulator = {
  manipulate(uri) {
    async function saveAsync() {
      const path = `/cache/ImageManipulator/${randomUUID()}.jpg`;
      device.files.set(path, device.files.get(pathOf(uri)));
      return { uri: `file://${path}` };
    }
    return { resize() {}, release() {}, renderAsync: async () => ({ saveAsync, release() {} }) };
  },
};

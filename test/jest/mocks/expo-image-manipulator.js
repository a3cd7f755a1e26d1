import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { device, pathOf } from '#test/jest/device.js';

export const SaveFormat = { JPEG: 'jpeg', WEBP: 'webp' };

/** Saves the picture to the cache as it is, under the format's extension. Plain text is no picture. */
export const ImageManipulator = {
  manipulate(uri) {
    const content = device.files.get(pathOf(uri));
    async function saveAsync({ format }) {
      const path = `/cache/ImageManipulator/${randomUUID()}.${format}`;
      device.files.set(path, content);
      return { uri: `file://${path}` };
    }
    async function renderAsync() {
      if (Buffer.from(content).every((byte) => byte < 0x80)) throw new Error('Could not load the image');
      return { saveAsync, release() {} };
    }
    return { resize() {}, release() {}, renderAsync };
  },
};

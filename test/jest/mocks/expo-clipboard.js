import { device } from '#test/jest/device.js';

export async function setStringAsync(text) {
  device.clipboard = text;
  return true;
}

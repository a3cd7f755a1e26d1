import { device } from '../device.js';

export async function setStringAsync(text) {
  device.clipboard = text;
  return true;
}

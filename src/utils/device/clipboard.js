import { setStringAsync } from 'expo-clipboard';

/** @param {string} text */
export async function copyText(text) {
  if (!(await setStringAsync(text))) throw { code: 'copy_failed' };
}

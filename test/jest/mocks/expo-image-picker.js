import { device, takePickedFiles } from '#test/jest/device.js';

function pick() {
  const assets = takePickedFiles().map(({ uri, name, mimeType }) => ({
    uri,
    fileName: name,
    mimeType,
    width: 4032,
    height: 3024,
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const requestCameraPermissionsAsync = async () => ({ granted: !device.refused.has('camera') });

export async function launchCameraAsync() {
  if (device.refused.has('camera')) throw new Error('Missing camera or camera roll permission');
  return pick();
}

export async function launchImageLibraryAsync() {
  if (device.refused.has('photos')) throw new Error('User rejected permissions');
  return pick();
}

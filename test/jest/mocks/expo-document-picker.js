import { takePickedFiles } from '#test/jest/device.js';

export async function getDocumentAsync() {
  const assets = takePickedFiles();
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

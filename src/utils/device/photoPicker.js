import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openPhotoLibrary, shrinkPhoto } from './photoLibrary';

/**
 * The addresses of temporary pictures, none if the person changes their mind, and how many were left out.
 * @typedef {{ uris: string[], unreadable: number, surplus: number }} PickedPhotos
 */

/** @param {ReturnType<typeof openPhotoLibrary>} picking @param {number} limit */
async function readPicked(picking, limit) {
  const { assets } = await picking.catch(() => Promise.reject({ code: 'photos_unavailable' }));
  /** @type {PickedPhotos} */
  const picked = { uris: [], unreadable: 0, surplus: 0 };
  for (const asset of assets ?? []) {
    // A browser lets people choose more than the limit.
    if (picked.uris.length === limit) picked.surplus += 1;
    else
      await shrinkPhoto(asset).then(
        (uri) => picked.uris.push(uri),
        () => (picked.unreadable += 1),
      );
  }
  return picked;
}

export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw { code: 'camera_refused' };
  return readPicked(launchCameraAsync({ mediaTypes: 'images' }), 1);
}

/** @param {number} limit */
export const choosePhotos = (limit) => readPicked(openPhotoLibrary(limit), limit);

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { PHOTO_SIDE_PIXELS } from '#domain/incidents';

/** @import { ImagePickerAsset, ImagePickerResult } from 'expo-image-picker' */

const JPEG_QUALITY = 0.7;

/**
 * A few hundred kilobytes get through on one bar of signal, and the server does not read HEIC.
 * @param {ImagePickerAsset} asset
 */
async function shrinkToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE_PIXELS) {
    context.resize(width > height ? { width: PHOTO_SIDE_PIXELS } : { height: PHOTO_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return saved.uri;
}

/** @param {Promise<ImagePickerResult>} picking @param {number} limit */
async function readPicked(picking, limit) {
  const { assets } = await picking.catch(() => Promise.reject({ code: 'photos_unavailable' }));
  const uris = [];
  // A browser lets people choose more than the limit.
  for (const asset of assets?.slice(0, limit) ?? []) {
    uris.push(await shrinkToJpeg(asset).catch(() => Promise.reject({ code: 'not_a_photo' })));
  }
  return uris;
}

/** Resolves to the address of a temporary JPEG, or to none if the person changes their mind. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw { code: 'camera_refused' };
  return readPicked(launchCameraAsync({ mediaTypes: 'images' }), 1);
}

/**
 * The system's picker hands over only what is chosen, so it needs no permission to read the whole library.
 * @param {number} limit
 */
export const choosePhotos = (limit) =>
  readPicked(
    launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: limit }),
    limit,
  );
